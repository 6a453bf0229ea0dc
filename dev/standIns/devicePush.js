import AsyncStorage from '@react-native-async-storage/async-storage';
import { createId } from '@rovedesk/frontend/src/services/ids';
import { postToPushRelay } from './serverPush';

const TOKEN_STORAGE_KEY = 'rovedesk-dev/pushToken';
const RETRY_DELAY_MS = 2000;

async function loadToken() {
  const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? createId();
  await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
  return token;
}

/** The app's PushService. Once registered, it receives from the dev push relay for as long as the app runs. */
export function createDevicePushStandIn() {
  const handlers = new Set();
  let tokenPromise = null;

  async function pollRelay(token, receivedAlertIds = []) {
    try {
      const alerts = await (await postToPushRelay(`/devices/${token}/poll`, { receivedAlertIds })).json();
      for (const alert of alerts) handlers.forEach((handler) => handler(alert));
      pollRelay(
        token,
        alerts.map(({ id }) => id),
      );
    } catch {
      // The device is offline. The relay keeps its pushes until the next successful poll.
      setTimeout(() => pollRelay(token, receivedAlertIds), RETRY_DELAY_MS);
    }
  }

  function register() {
    if (!tokenPromise) {
      tokenPromise = loadToken();
      tokenPromise.then((token) => pollRelay(token));
    }
    return tokenPromise;
  }

  function onReceive(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  }

  async function send(memberId, alert) {
    await postToPushRelay('/', { memberId, alert, deviceTokens: [await register()] });
  }

  return { register, onReceive, send };
}
