import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { AppState } from 'react-native';
import { canReadClipboard, scheduleBackgroundClear } from './clipboardPlatform';

const CLIPBOARD_TTL_MS = 60_000;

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
  }

  return stop;
}

/** Puts `secret` on the clipboard for at most 60 seconds, whichever screen or app is in front by then. */
export function copySecret(secret) {
  return runExclusively(async () => {
    if (!(await setStringAsync(secret))) throw new Error('The system refused the clipboard write');
    stopWatching?.();
    stopWatching = watchSecret(secret);
  });
}
