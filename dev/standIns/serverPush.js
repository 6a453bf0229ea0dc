import { FILES_URL } from '../settings.js';

export const PUSH_RELAY_URL = `${FILES_URL}/push`;

export async function postToPushRelay(path, body) {
  const response = await fetch(`${PUSH_RELAY_URL}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Push relay answered ${response.status} to POST ${path}`);
  return response;
}

/** The functions' PushService, which sends through the dev push relay. */
export function createServerPushStandIn() {
  async function send(memberId, alert, deviceTokens) {
    await postToPushRelay('/', { memberId, alert, deviceTokens });
  }

  return { send };
}
