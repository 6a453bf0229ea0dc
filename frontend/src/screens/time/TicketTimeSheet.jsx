import { queryOwnTicketEntries, queryTicketEntries } from '@rovedesk/backend/domain/queries/time.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, ResultState, RowGroup, Sheet } from '../../components';
import { useMember, usePermission } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useTeam } from '../../hooks/useTeam';
import { formatDate } from '../../utils/format';
import { EntryRow } from './EntryRow';
import { NoTimeState } from './NoTimeState';
import { formatTotals } from './timeFormat';

/** The time on a ticket: everyone's for the roles that may read it, else the member's own. */
export function TicketTimeSheet({ ticket, onClose }) {
  const { t } = useTranslation();
  const member = useMember();
  const { getMemberName } = useTeam();
  const canReadAll = usePermission('time.readAll');
  const canWork = usePermission('desk.work');
  const result = useQuery(
    canReadAll
      ? queryTicketEntries({ ticketId: ticket.id })
      : queryOwnTicketEntries({ ticketId: ticket.id, memberId: member.id }),
  );

  function openPath(path) {
    onClose();
    router.push(path);
  }

  const addButton = (
    <Button
      icon="add"
      label={t('time.add')}
      onPress={() => openPath(`/time-entries/new?ticketId=${ticket.id}`)}
    />
  );
  return (
    <Sheet
      title={t(canReadAll ? 'time.ticket.title' : 'time.ticket.ownTitle')}
      footer={canWork && addButton}
      onClose={onClose}
    >
      {result.status !== 'ready' && <ResultState {...result} />}
      {result.status === 'ready' && result.records.length === 0 && <NoTimeState canLog={canWork} />}
      {result.records.length > 0 && (
        <RowGroup title={result.hasMore ? t('time.ticket.latest') : formatTotals(sumEntries(result.records))}>
          {result.records.map((entry) => (
            <EntryRow
              key={entry.id}
              entry={entry}
              title={getMemberName(entry.memberId)}
              caption={formatDate(entry.date, 'day')}
              onPress={() => openPath(`/time-entries/${entry.id}`)}
            />
          ))}
        </RowGroup>
      )}
      {result.hasMore && (
        <Button variant="text" label={t('time.ticket.showOlder')} onPress={result.loadMore} />
      )}
    </Sheet>
  );
}
