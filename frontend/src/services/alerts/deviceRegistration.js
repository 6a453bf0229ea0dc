import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { alertCommands } from '@rovedesk/backend/domain/commands/alerts.js';
import { httpsCallable } from 'firebase/functions';
import { createId } from '../ids';
import { createVersionedStorage } from '../versionedStorage';

const REGISTRATION_KEY = 'pushRegistration';
export const REMOVAL_RETRY_DELAY_MS = 30_000;

// Outside any member's keys, so that a removal is still sent after its member has signed out.
const removalStorage = createVersionedStorage(AsyncStorage, 'rovedesk/pushRemovals/');
const endedSessions = new WeakSet();
let lastRequest = Promise.resolve();
let retryTimeoutId = null;

// A removal that overtook its own registration would leave the device registered.
function enqueueRequest(sendRequest) {
  lastRequest = lastRequest.then(sendRequest, sendRequest);
  return lastRequest;
}

function sendRemovals({ functions }) {
  return enqueueRequest(async () => {
    for (const { key, value: registration } of (await removalStorage.loadAll()).entries) {
      await httpsCallable(functions, 'unregisterDevice')(registration);
      await removalStorage.remove([key]);
    }
  });
}

function sendRemovalsWithRetry(firebase) {
  sendRemovals(firebase).catch(() => {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(() => sendRemovalsWithRetry(firebase), REMOVAL_RETRY_DELAY_MS);
  });
}

async function queueRemoval({ deviceValues, firebase }) {
  const registration = deviceValues.getValue(REGISTRATION_KEY);
  if (!registration) return;
  await removalStorage.save(registration.secret, registration);
  await deviceValues.setValue(REGISTRATION_KEY, undefined);
  sendRemovalsWithRetry(firebase);
}

export async function registerDevice(session, push) {
  const { deviceValues, firebase, workspaceId } = session;
  // `push.register` lets iOS show pushes again, so a former member's must have stopped by then.
  await sendRemovals(firebase);
  if (endedSessions.has(session)) return;
  const token = await push.register();
  if (deviceValues.getValue(REGISTRATION_KEY)?.token !== token) await queueRemoval(session);
  if (endedSessions.has(session)) return;

  const registration = deviceValues.getValue(REGISTRATION_KEY) ?? { workspaceId, token, secret: createId() };
  await Promise.all([
    deviceValues.setValue(REGISTRATION_KEY, registration),
    enqueueRequest(() => session.call(alertCommands.registerDevice, registration)),
  ]);
}

/** Saves the removal of the session's registration. It does not wait for the server. */
export function unregisterDevice(session) {
  endedSessions.add(session);
  return queueRemoval(session);
}

/** Sends the saved removals at start and on each change of network, whoever is signed in. */
export function startRemovalDelivery(firebase) {
  NetInfo.addEventListener(() => sendRemovalsWithRetry(firebase));
}
