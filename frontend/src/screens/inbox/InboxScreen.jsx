import { useTranslation } from 'react-i18next';
import { SplitView, useSplitSelection } from '../../components';
import { AlertReadMarker } from '../alerts/AlertReadMarker';
import { TicketDetail } from '../ticket/TicketDetail';
import { InboxList } from './InboxList';

export function InboxScreen() {
  const { t } = useTranslation();
  const { selectedId, openRecord, clearSelection } = useSplitSelection('/tickets');
  return (
    <SplitView
      detail={selectedId && <TicketDetail key={selectedId} ticketId={selectedId} onLeave={clearSelection} />}
      placeholder={{
        icon: 'mail-open-outline',
        title: t('inbox.placeholderTitle'),
        message: t('inbox.placeholderMessage'),
      }}
    >
      <InboxList activeTicketId={selectedId} onOpenTicket={openRecord} />
      {selectedId && <AlertReadMarker path={`/tickets/${selectedId}`} />}
    </SplitView>
  );
}
