import { getTimerPath } from '@rovedesk/backend/domain/timers.js';
import { t } from 'i18next';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { startTimer, STOPPED_ENTRY_KEY, stopTimer } from '../../services/timer/timerActions';
import { formatTicketTitle } from './timeFormat';
import { useDefaultWorkType } from './useDefaultWorkType';

/** The member's `running` timer, or `null`, and the actions on it. */
export function useTimer() {
  const session = useSession();
  const toaster = useToaster();
  const { record } = useRecord(getTimerPath(session.memberId));
  const [workType] = useDefaultWorkType();
  const [, setStoppedEntryId] = useDeviceValue(STOPPED_ENTRY_KEY);
  const running = usePermission('desk.work') ? (record?.running ?? null) : null;

  async function switchTimer(ticketId) {
    const previous = await startTimer(session, { ticketId, workType });
    if (!previous) return;
    toaster.show({
      message: t('time.timer.previousSaved', { title: formatTicketTitle(previous) }),
      actions: [{ label: t('common.edit'), onPress: () => setStoppedEntryId(previous.entryId) }],
    });
  }

  return {
    running,
    start: (ticketId) => switchTimer(ticketId).catch(toaster.showError),
    stop: () =>
      stopTimer(session, { entryId: running.entryId, stoppedAt: Date.now() }).catch(toaster.showError),
  };
}
