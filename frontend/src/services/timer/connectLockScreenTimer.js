import { addSignOutHandler, waitForSession } from '../authState';
import { getRunningTimer, stopTimer } from './timerActions';

/**
 * Sends a lock-screen Stop to the outbox. It runs at start and outside React, because Android delivers a
 * Stop to a closed app without mounting it.
 *
 * A `lockScreenTimer` has `show({ entryId, title, subtitle, startedAt, path })`, `hide()` and
 * `setStopHandler(handler)`; `handler` receives `{ entryId, stoppedAt }`, stamped at the tap.
 */
export function connectLockScreenTimer(lockScreenTimer) {
  addSignOutHandler(() => lockScreenTimer.hide());
  lockScreenTimer.setStopHandler(async (stop) => {
    const session = await waitForSession();
    if (session) await stopTimer(session, stop);
    if (!session || !getRunningTimer(session)) await lockScreenTimer.hide();
    await session?.outbox.drain();
  });
}
