import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { useServices } from '../../context/services';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useRecord } from '../../hooks/useRecord';
import { addForegroundListener } from '../../services/foregroundListener';
import { STOPPED_ENTRY_KEY } from '../../services/timer/timerActions';
import { StopSheet } from './StopSheet';
import { formatTicketTitle } from './timeFormat';
import { useTimer } from './useTimer';

function toLockScreenContent(running) {
  return {
    entryId: running.entryId,
    startedAt: running.startedAt,
    title: formatTicketTitle(running),
    subtitle: running.clientName ?? t('time.timer.running'),
    path: `/tickets/${running.ticketId}`,
  };
}

function useLockScreenTimer(running) {
  const { lockScreenTimer } = useServices();
  const lastUpdateRef = useRef(Promise.resolve());

  useEffect(() => {
    // Updates run one at a time, so that a slow `show` cannot finish after a later `hide`.
    function enqueueUpdate() {
      lastUpdateRef.current = lastUpdateRef.current
        .then(() => (running ? lockScreenTimer.show(toLockScreenContent(running)) : lockScreenTimer.hide()))
        .catch((error) => console.warn('Lock-screen timer update failed', error));
    }

    enqueueUpdate();
    // iOS starts a Live Activity only in the foreground and ends it after 8 hours; users can dismiss it too.
    return addForegroundListener(enqueueUpdate);
  }, [lockScreenTimer, running]);
}

/** Mirrors the running timer on the lock screen, and shows the stop sheet wherever a timer was stopped. */
export function TimerEffects() {
  const { running } = useTimer();
  const [stoppedEntryId, setStoppedEntryId] = useDeviceValue(STOPPED_ENTRY_KEY, null);
  const { record: entry } = useRecord(stoppedEntryId && `timeEntries/${stoppedEntryId}`);
  useLockScreenTimer(running);

  return entry && <StopSheet key={entry.id} entry={entry} onClose={() => setStoppedEntryId(undefined)} />;
}
