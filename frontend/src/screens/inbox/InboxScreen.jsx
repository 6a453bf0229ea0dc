import { useSplitSelection } from '../../components';
import { AlertReadMarker } from '../alerts/AlertReadMarker';
import { TicketDetail } from '../ticket/TicketDetail';
import { InboxList } from './InboxList';

export function InboxScreen() {
  const { selectedId, openRecord, clearSelection } = useSplitSelection('/tickets');
  return (
    <>
      <InboxList
        activeTicketId={selectedId}
        detail={
          selectedId && <TicketDetail key={selectedId} ticketId={selectedId} onLeave={clearSelection} />
        }
        onOpenTicket={openRecord}
      />
      {selectedId && <AlertReadMarker path={`/tickets/${selectedId}`} />}
    </>
  );
}
