import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useTimer } from './useTimer';

export function TimerButton({ ticket }) {
  const { t } = useTranslation();
  const timer = useTimer();
  if (!usePermission('desk.work')) return null;
  return timer.running?.ticketId === ticket.id ? (
    <IconButton variant="primary" icon="stop" label={t('time.timer.stopTimer')} onPress={timer.stop} />
  ) : (
    <IconButton
      icon="stopwatch-outline"
      label={t('time.timer.start')}
      onPress={() => timer.start(ticket.id)}
    />
  );
}
