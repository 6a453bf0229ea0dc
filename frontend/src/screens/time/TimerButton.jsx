import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { usePermission } from '../../hooks/useMember';
import { useTimer } from './useTimer';

export function TimerButton({ ticket }) {
  const { t } = useTranslation();
  const timer = useTimer();
  const isRunning = timer.running?.ticketId === ticket.id;
  const toggleTimer = useDoubleTapGuard(() => (isRunning ? timer.stop() : timer.start(ticket.id)));
  if (!usePermission('desk.work')) return null;
  return isRunning ? (
    <IconButton variant="primary" icon="stop" label={t('time.timer.stopTimer')} onPress={toggleTimer} />
  ) : (
    <IconButton icon="stopwatch-outline" label={t('time.timer.start')} onPress={toggleTimer} />
  );
}
