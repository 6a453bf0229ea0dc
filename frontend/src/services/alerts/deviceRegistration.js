import { alertCommands } from '@rovedesk/backend/domain/commands/alerts.js';

const TOKEN_KEY = 'pushToken';
export const UNREGISTER_TIMEOUT_MS = 3000;

export async function registerDevice(session, push) {
  const token = await push.register();
  await session.deviceValues.setValue(TOKEN_KEY, token);
  await session.call(alertCommands.registerDevice, { token });
}

/** Resolves within UNREGISTER_TIMEOUT_MS, because sign-out waits for it. */
export async function unregisterDevice(session) {
  const token = session.deviceValues.getValue(TOKEN_KEY);
  if (!token || session.connection.isOffline()) return;

  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, UNREGISTER_TIMEOUT_MS);
  });
  try {
    await Promise.race([session.call(alertCommands.unregisterDevice, { token }), timeout]);
  } finally {
    clearTimeout(timeoutId);
  }
}
