import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryGroup, Touchable } from '../../components';
import { TicketSummary } from '../inbox/TicketSummary';

function renderTicket(ticket) {
  return (
    <Touchable key={ticket.id} onPress={() => router.push(`/tickets/${ticket.id}`)}>
      <TicketSummary ticket={ticket} />
    </Touchable>
  );
}

export function TicketGroup(props) {
  const { t } = useTranslation();
  return (
    <QueryGroup
      {...props}
      title={t('clients.tickets')}
      emptyLabel={t('clients.noTickets')}
      renderRow={renderTicket}
    />
  );
}
