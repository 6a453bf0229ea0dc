import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../components';
import { useTeam } from '../../../hooks/useTeam';
import { formatDateTime } from '../../../utils/format';

const APPEARANCE_BY_EVENT_TYPE = {
  created: { icon: 'document-outline', tone: 'grey' },
  sent: { icon: 'paper-plane-outline', tone: 'blue' },
  reminded: { icon: 'notifications-outline', tone: 'blue' },
  viewed: { icon: 'eye-outline', tone: 'purple' },
  accepted: { icon: 'checkmark-circle-outline', tone: 'green' },
  signed: { icon: 'create-outline', tone: 'green' },
  completed: { icon: 'checkmark-done-outline', tone: 'green' },
  paid: { icon: 'cash-outline', tone: 'green' },
  declined: { icon: 'close-circle-outline', tone: 'red' },
  overdue: { icon: 'alarm-outline', tone: 'red' },
  expired: { icon: 'hourglass-outline', tone: 'amber' },
  unpaid: { icon: 'arrow-undo-outline', tone: 'amber' },
  revised: { icon: 'git-branch-outline', tone: 'grey' },
  withdrawn: { icon: 'ban-outline', tone: 'grey' },
  voided: { icon: 'ban-outline', tone: 'grey' },
};

/** A document's events, newest first. */
export const Timeline = memo(function Timeline({ events }) {
  const { t } = useTranslation();
  const { getMemberName } = useTeam();

  function renderEvent({ type, at, actorId, name, note }, index) {
    const description = t(`sales.events.${type}`, { name });
    const actorKey = ['accepted', 'declined'].includes(type)
      ? 'sales.document.recordedBy'
      : 'sales.document.doneBy';
    const time = formatDateTime(at);
    return (
      <ListRow
        key={index}
        {...APPEARANCE_BY_EVENT_TYPE[type]}
        label={note ? t('sales.document.eventWithNote', { description, note }) : description}
        labelLines={0}
        hint={actorId ? t(actorKey, { time, name: getMemberName(actorId) }) : time}
      />
    );
  }

  return <RowGroup title={t('sales.document.timeline')}>{events.map(renderEvent).reverse()}</RowGroup>;
});
