import { Avatar, Card, Column, Row, Text } from '../../components';
import { formatDateTime } from '../../utils/format';
import { formatSenderName } from '../ticket/ticketLabels';

/** A message's sender and plain text, to read without leaving the composer. */
export function MessagePreview({ message }) {
  const senderName = formatSenderName(message);
  return (
    <Card>
      <Row gap={10}>
        <Avatar name={senderName} size={32} />
        <Column grow>
          <Text variant="smallStrong" numberOfLines={1}>
            {senderName}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatDateTime(message.sentAt)}
          </Text>
        </Column>
      </Row>
      <Text selectable color="textSecondary">
        {message.bodyText}
      </Text>
    </Card>
  );
}
