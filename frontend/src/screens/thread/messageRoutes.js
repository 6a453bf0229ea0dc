import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '../../hooks/useRecord';

export function getMessageRoute(message) {
  return `/tickets/${message.ticketId}/messages/${message.id}`;
}

export function getAttachmentRoute(message, attachment) {
  return `${getMessageRoute(message)}/${attachment.id}`;
}

/** The useRecord result for the message that the current route names. */
export function useRouteMessage() {
  const { id, messageId } = useLocalSearchParams();
  return useRecord(`tickets/${id}/messages/${messageId}`);
}
