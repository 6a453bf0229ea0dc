import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Skeleton } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { formatDate, formatDateTime, joinParts } from '../../utils/format';
import { TicketRow } from '../inbox/TicketRow';
import { SalesRow } from '../sales/list/SalesRow';
import { EntryRow } from '../time/EntryRow';

const openTicket = (ticketId) => router.push(`/tickets/${ticketId}`);
const openQuote = (quoteId) => router.push(`/quotes/${quoteId}`);

function LinkedTicketRow({ record }) {
  return <TicketRow ticket={record} onPress={openTicket} />;
}

function EventTicketRow({ record: event }) {
  const { t } = useTranslation();
  const { record: ticket, status } = useRecord(`tickets/${event.ticketId}`);
  if (ticket) return <LinkedTicketRow record={ticket} />;
  if (status === 'loading') return <Skeleton rowCount={1} />;
  return (
    <RowGroup>
      <ListRow
        icon="file-tray-outline"
        tone="grey"
        label={t(`states.${status}.title`)}
        hint={formatDateTime(event.createdAt)}
      />
    </RowGroup>
  );
}

function TimeEntryRow({ record: entry }) {
  const { getMemberName } = useTeam();
  const captionParts = [formatDate(entry.date, 'short'), getMemberName(entry.memberId), entry.clientName];
  return (
    <RowGroup>
      <EntryRow
        entry={entry}
        caption={joinParts(captionParts)}
        onPress={entry.ticketId && (() => openTicket(entry.ticketId))}
      />
    </RowGroup>
  );
}

function QuoteRow({ record }) {
  return <SalesRow type="quote" record={record} onOpen={openQuote} />;
}

export const ROW_COMPONENTS_BY_COLLECTION = {
  tickets: LinkedTicketRow,
  ticketEvents: EventTicketRow,
  timeEntries: TimeEntryRow,
  quotes: QuoteRow,
};
