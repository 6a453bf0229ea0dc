import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { getSlaState } from '@rovedesk/backend/domain/sla.js';
import { filterViewTickets } from '@rovedesk/backend/domain/ticketViews.js';
import { useTranslation } from 'react-i18next';
import { formatCount, MAX_SHOWN_COUNT } from '../../components';
import { useSession } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { SummaryCard } from './SummaryCard';

function useOpenTickets(view) {
  const { memberId } = useSession();
  return useQuery(queryViewTickets({ view, tab: 'open', memberId, limit: MAX_SHOWN_COUNT + 1 }));
}

const getCountValues = ({ length }) => ({ count: length, shownCount: formatCount(length) });

export function MyTicketsCard() {
  const { t } = useTranslation();
  const { records, status } = useOpenTickets('mine');
  return (
    <SummaryCard
      path="/inbox?view=mine"
      status={status}
      figure={formatCount(records.length)}
      icon="file-tray"
      tone="blue"
      label={t('home.cards.myTickets')}
      hint={t('home.needsReplyCount', getCountValues(records.filter((ticket) => ticket.needsReply)))}
    />
  );
}

export function SlaRiskCard() {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const { records, status } = useOpenTickets('slaRisk');
  const tickets = filterViewTickets(records, { view: 'slaRisk', tab: 'open' }, now);
  const breachedTickets = tickets.filter((ticket) => getSlaState(ticket, now) === 'breached');
  return (
    <SummaryCard
      path="/inbox?view=slaRisk"
      status={status}
      figure={formatCount(tickets.length)}
      icon="hourglass"
      tone={tickets.length > 0 ? 'red' : 'grey'}
      label={t('home.cards.slaRisk')}
      hint={tickets.length > 0 ? t('home.breachedCount', getCountValues(breachedTickets)) : t('home.onTrack')}
    />
  );
}
