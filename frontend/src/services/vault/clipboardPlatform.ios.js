import { AppState } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

// iOS suspends an app about 30 seconds after it leaves the screen.
const BACKGROUND_BUDGET_MS = 25_000;

/** iOS prompts the user when an app reads what another app has copied. */
export async function canReadClipboard({ hasLeftApp }) {
  return !hasLeftApp;
}

/** In the background, calls `onClear` at `clearAt` or just before suspension. Returns a cancel function. */
export function scheduleBackgroundClear(clearAt, onClear) {
  let timeoutId = null;

  function endBackgroundTask() {
    BackgroundTimer.clearTimeout(timeoutId);
    BackgroundTimer.stop();
  }

  function handleAppState(state) {
    if (state === 'active') endBackgroundTask();
    if (state !== 'background') return;
    // The timeout's own background task ends as it fires; this one lasts until the write has finished.
    BackgroundTimer.start();
    timeoutId = BackgroundTimer.setTimeout(onClear, Math.min(clearAt - Date.now(), BACKGROUND_BUDGET_MS));
  }

  const subscription = AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);

  return function cancel() {
    subscription.remove();
    endBackgroundTask();
  };
}
