import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { getSlaState } from '@rovedesk/backend/domain/sla.js';
import { filterViewTickets } from '@rovedesk/backend/domain/ticketViews.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Card, formatCount, Icon, MAX_SHOWN_COUNT, Row, Text } from '../../components';
import { useSession } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';
import { CardSummary } from '../time/HomeCards';

function useOpenTickets(view) {
  const { memberId } = useSession();
  return useQuery(queryViewTickets({ view, tab: 'open', memberId, limit: MAX_SHOWN_COUNT + 1 }));
}

const getCountValues = ({ length }) => ({ count: length, shownCount: formatCount(length) });

function TicketCountCard({ view, status, count, hint, ...summaryProps }) {
  const { t } = useTranslation();
  const isReady = status === 'ready';
  return (
    <Card onPress={() => router.navigate(`/inbox?view=${view}`)}>
      <Row>
        <CardSummary {...summaryProps} hint={isReady ? hint : t(`home.statuses.${status}`)}>
          {isReady && <Text variant="figure">{formatCount(count)}</Text>}
          {status === 'loading' && <ActivityIndicator size={20} aria-label={t('common.loading')} />}
        </CardSummary>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

export function MyTicketsCard() {
  const { t } = useTranslation();
  const { records, status } = useOpenTickets('mine');
  return (
    <TicketCountCard
      view="mine"
      status={status}
      count={records.length}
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
    <TicketCountCard
      view="slaRisk"
      status={status}
      count={tickets.length}
      icon="hourglass"
      tone={tickets.length > 0 ? 'red' : 'grey'}
      label={t('home.cards.slaRisk')}
      hint={tickets.length > 0 ? t('home.breachedCount', getCountValues(breachedTickets)) : t('home.onTrack')}
    />
  );
}
