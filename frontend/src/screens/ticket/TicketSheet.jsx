import { queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';
import { useSearch } from '../../hooks/useSearch';
import { formatClientName, formatSubject, formatTicketNumber } from './ticketLabels';

function toOption(ticket) {
  return {
    value: ticket.id,
    label: formatSubject(ticket),
    hint: `${formatTicketNumber(ticket)} · ${formatClientName(ticket)}`,
    icon: 'file-tray',
  };
}

/** Calls `onSelect(ticketId)`. Lists my open tickets, then the newest open ones, and searches all. */
export function TicketSheet({ title, ...props }) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const [filter, setFilter] = useState('');
  const mine = useQuery(queryViewTickets({ view: 'mine', memberId }));
  const newest = useQuery(queryViewTickets({ view: 'all' }));
  const search = useSearch({ text: filter, types: ['ticket'] });

  const listedOptions = [...mine.records, ...newest.records]
    .map(toOption)
    .filter(({ label, hint }) => matchesFilter(`${label} ${hint}`, filter));
  const foundOptions = (search.groups[0]?.results ?? []).map(({ record }) => toOption(record));
  const optionsById = new Map([...listedOptions, ...foundOptions].map((option) => [option.value, option]));

  return (
    <OptionSheet
      {...props}
      title={title ?? t('ticket.title')}
      options={[...optionsById.values()]}
      status={filter.trim() ? search.status : newest.status}
      onSearch={setFilter}
    />
  );
}
