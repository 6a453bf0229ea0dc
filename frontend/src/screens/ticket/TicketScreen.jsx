import { useLocalSearchParams } from 'expo-router';
import { navigateBack } from '../../utils/navigation';
import { TicketDetail } from './TicketDetail';

export function TicketScreen() {
  const { id, highlight, segment } = useLocalSearchParams();
  return (
    <TicketDetail
      key={`${id}/${segment}`}
      ticketId={id}
      highlightText={highlight?.toString()}
      initialSegment={['team', 'details'].includes(segment) ? segment : 'mail'}
      onLeave={navigateBack}
    />
  );
}
