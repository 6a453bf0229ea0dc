import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../components';
import { useRecord } from '../../hooks/useRecord';
import { formatSubject, formatTicketNumber } from './ticketLabels';

export function LinkedTicket({ ticketId }) {
  const { t } = useTranslation();
  const { record: ticket } = useRecord(`tickets/${ticketId}`);
  return (
    <RowGroup title={t('ticket.title')}>
      <ListRow
        icon="file-tray"
        tone="blue"
        label={ticket ? formatSubject(ticket) : t('operations.openTicket')}
        hint={ticket && formatTicketNumber(ticket)}
        onPress={() => router.push(`/tickets/${ticketId}`)}
      />
    </RowGroup>
  );
}
