import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components';
import { TicketSummary } from './TicketSummary';

/** A ticket's card for lists outside the Inbox. Calls `onPress(ticketId)`. */
export const TicketRow = memo(function TicketRow({ ticket, onPress }) {
  return (
    <Card onPress={() => onPress(ticket.id)} style={styles.card}>
      <TicketSummary ticket={ticket} />
    </Card>
  );
});

const styles = StyleSheet.create({ card: { padding: 0 } });
