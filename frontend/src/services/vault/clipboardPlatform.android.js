import { t } from 'i18next';
import notifee, { AndroidImportance } from 'react-native-notify-kit';

// Android freezes a cached app and denies exact alarms by default. A short foreground service keeps the
// process and its JS timers running, with or without the notification permission.

const NOTIFICATION_ID = 'clipboard';
const DEADLINE_CHECK_INTERVAL_MS = 1000;
// Android 14 ends a short service after three minutes, and updating its notification does not extend that.
const MAX_SERVICE_DURATION_MS = 170_000;
// stopForegroundService resolves before the service has stopped, and a start that overlaps the stop is lost.
const SERVICE_RESTART_DELAY_MS = 500;

let pendingClear = null;
let serviceEndsAt = null;
let runningTask = null;

const sleepMs = (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs));

function stopService() {
  serviceEndsAt = null;
  return notifee.stopForegroundService();
}

// The deadline is compared with the wall clock, because a timeout does not count time spent in deep sleep.
async function clearAtDeadline() {
  while (pendingClear) {
    const { clearAt, onClear } = pendingClear;
    const delayMs = Math.min(clearAt - Date.now(), DEADLINE_CHECK_INTERVAL_MS);
    if (delayMs > 0) {
      await sleepMs(delayMs);
    } else {
      pendingClear = null;
      await onClear();
    }
  }
  await stopService();
}

// A restarted service joins the task of the previous one.
function runService() {
  runningTask ??= clearAtDeadline().finally(() => (runningTask = null));
  return runningTask;
}

async function startService(clearAt) {
  if (serviceEndsAt !== null && serviceEndsAt < clearAt) {
    await stopService();
    await sleepMs(SERVICE_RESTART_DELAY_MS);
  }
  serviceEndsAt ??= Date.now() + MAX_SERVICE_DURATION_MS;
  notifee.registerForegroundService(runService);
  const channelId = await notifee.createChannel({
    id: NOTIFICATION_ID,
    name: t('vault.clipboardChannel'),
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: NOTIFICATION_ID,
    title: t('vault.clipboardTitle'),
    body: t('vault.clipboardBody'),
    android: {
      channelId,
      asForegroundService: true,
      smallIcon: 'notification_icon',
      timestamp: clearAt,
      showChronometer: true,
      chronometerDirection: 'down',
    },
  });
}

export async function canReadClipboard() {
  return true;
}

/** Calls `onClear` at `clearAt`, also in the background. Returns a cancel function. */
export function scheduleBackgroundClear(clearAt, onClear) {
  pendingClear = { clearAt, onClear };
  startService(clearAt).catch((error) => console.warn('Clipboard foreground service did not start', error));
  return function cancel() {
    pendingClear = null;
  };
}
