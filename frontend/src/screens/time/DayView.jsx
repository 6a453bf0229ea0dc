import { queryTicketsRepliedOn } from '@rovedesk/backend/domain/queries/time.js';
import { findOverlappingEntry } from '@rovedesk/backend/domain/timeEntries.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { EntryGroup } from './EntryGroup';
import { NoTimeState } from './NoTimeState';
import { Suggestions } from './Suggestions';
import { useTimer } from './useTimer';

export function DayView({ date, week, onAdd }) {
  const { t } = useTranslation();
  const { running } = useTimer();
  const { records: answeredTickets } = useQuery(queryTicketsRepliedOn({ memberId: useMember().id, date }));
  const isOpen = week.status === 'open';
  const entries = week.entries.filter((entry) => entry.date === date);
  const timedTicketIds = new Set([running?.ticketId, ...entries.map((entry) => entry.ticketId)]);
  const suggestedTickets = isOpen ? answeredTickets.filter((ticket) => !timedTicketIds.has(ticket.id)) : [];

  if (entries.length === 0 && suggestedTickets.length === 0) {
    return <NoTimeState canLog={isOpen} onAdd={onAdd} />;
  }
  return (
    <>
      {entries.some((entry) => findOverlappingEntry(entry, week.entries)) && (
        <Notice tone="amber" message={t('time.overlapWarning')} />
      )}
      <EntryGroup date={date} weekEntries={week.entries} />
      {suggestedTickets.length > 0 && <Suggestions date={date} tickets={suggestedTickets} />}
    </>
  );
}
