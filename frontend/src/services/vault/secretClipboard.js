import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';
import { canReadClipboard, scheduleBackgroundClear } from './clipboardPlatform';

const CLIPBOARD_TTL_MS = 60_000;
// Set while a secret may be on the clipboard. The value is a constant: nothing derived from the secret is stored.
const PENDING_CLEAR_KEY = 'clipboardClearPending';

let stopWatching = null;
let lastOperation = Promise.resolve();

// A clear that is in flight must not overwrite a secret that is copied meanwhile.
function runExclusively(operation) {
  lastOperation = lastOperation.then(operation, operation);
  return lastOperation;
}

// A system that hides the clipboard answers with empty text, which is no evidence of a change.
async function hasOtherContent(secret, hasLeftApp) {
  if (AppState.currentState !== 'active') return false;
  try {
    return (await canReadClipboard({ hasLeftApp })) && !['', secret].includes(await getStringAsync());
  } catch (error) {
    console.warn('Clipboard read failed; clearing it unconditionally', error);
    return false;
  }
}

/** Clears `secret` when it expires. Returns a function that cancels that. */
function watchSecret(secret) {
  const clearAt = Date.now() + CLIPBOARD_TTL_MS;
  let isWatching = true;
  let hasLeftApp = false;
  let hasAttemptedClear = false;

  async function clearSecret() {
    if (!isWatching) return;
    hasAttemptedClear = true;
    try {
      if (!(await hasOtherContent(secret, hasLeftApp))) await setStringAsync('');
    } finally {
      // A system can ignore a write from the background, so the watch stays to repeat it on return.
      if (AppState.currentState === 'active') stop();
      else cancelTimers();
    }
  }

  const requestClear = () => runExclusively(clearSecret).catch(console.warn);
  const timeoutId = setTimeout(requestClear, CLIPBOARD_TTL_MS);
  let cancelBackgroundClear = scheduleBackgroundClear(clearAt, requestClear);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') hasLeftApp = true;
    if (state === 'active' && (hasAttemptedClear || Date.now() >= clearAt)) requestClear();
  });

  function cancelTimers() {
    clearTimeout(timeoutId);
    cancelBackgroundClear?.();
    cancelBackgroundClear = null;
  }

  function stop() {
    isWatching = false;
    cancelTimers();
    subscription.remove();
    stopWatching = null;
    AsyncStorage.removeItem(PENDING_CLEAR_KEY).catch(console.warn);
  }

  return stop;
}

async function replaceClipboardText(text) {
  if (!(await setStringAsync(text))) throw new Error('The system refused the clipboard write');
  stopWatching?.();
}

/** Puts `secret` on the clipboard for at most 60 seconds, whichever screen or app is in front by then. */
export function copySecret(secret) {
  return runExclusively(async () => {
    await replaceClipboardText(secret);
    stopWatching = watchSecret(secret);
    await AsyncStorage.setItem(PENDING_CLEAR_KEY, 'true').catch(console.warn);
  });
}

/** Copies `text`, which is not secret, and cancels the clear of any secret that it replaces. */
export function copyPlainText(text) {
  return runExclusively(() => replaceClipboardText(text));
}

/** Call at launch. Clears the clipboard if the previous process ended before it had cleared a secret. */
export function clearAbandonedSecret() {
  return runExclusively(async () => {
    if (stopWatching || !(await AsyncStorage.getItem(PENDING_CLEAR_KEY))) return;
    await replaceClipboardText('');
    await AsyncStorage.removeItem(PENDING_CLEAR_KEY);
  }).catch(console.warn);
}
