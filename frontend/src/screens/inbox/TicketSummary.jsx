import { getReadMarkPath, isTicketUnread } from '@rovedesk/backend/domain/tickets.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Column, Icon, Row, Text, UnreadDot } from '../../components';
import { useSession } from '../../context/session';
import { useColor } from '../../context/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useCachedRecord } from '../../hooks/useRecord';
import { formatListTime, joinParts } from '../../utils/format';
import { SlaBadge } from '../ticket/SlaBadge';
import {
  formatClientName,
  formatStatus,
  formatSubject,
  formatTicketNumber,
  formatUpcomingTime,
  PRIORITY_APPEARANCE,
  STATUS_APPEARANCE,
} from '../ticket/ticketLabels';

const STRIPE_COLORS_BY_PRIORITY = { low: 'border', normal: 'primary', high: 'accent', urgent: 'red' };

function StatusBadge({ ticket }) {
  const { t } = useTranslation();
  if (ticket.status === 'open') return null;
  const label = ticket.snoozeUntil
    ? t('ticket.until', { time: formatUpcomingTime(ticket.snoozeUntil) })
    : formatStatus(ticket);
  return <Badge {...STATUS_APPEARANCE[ticket.status]} label={label} />;
}

/** The content of a ticket's row. With large text, the subject has the full width and wraps. */
export function TicketSummary({ ticket }) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const assignee = useCachedRecord(ticket.assigneeId && `members/${ticket.assigneeId}`);
  const isUnread = isTicketUnread(ticket, useCachedRecord(getReadMarkPath(memberId, ticket.id)), memberId);
  const { tone } = PRIORITY_APPEARANCE[ticket.priority];
  const stripeColor = useColor(STRIPE_COLORS_BY_PRIORITY[ticket.priority]);
  const isLargeText = useIsLargeText();
  const timeText = formatListTime(ticket.lastMessageAt);

  return (
    <Column gap={2} style={styles.summary}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      <Row gap={6}>
        {isUnread && <UnreadDot label={t('inbox.unread')} />}
        <Text
          variant="bodyStrong"
          numberOfLines={isLargeText ? 3 : 1}
          style={[styles.fill, !isUnread && styles.readSubject]}
        >
          {formatSubject(ticket)}
        </Text>
        {ticket.pinnedBy.includes(memberId) && (
          <View role="img" aria-label={t('inbox.pinned')}>
            <Icon name="pin" size={15} color="primary" />
          </View>
        )}
        {!isLargeText && (
          <Text variant="caption" color="textMuted">
            {timeText}
          </Text>
        )}
      </Row>
      <Text variant="small" color="textMuted" numberOfLines={1}>
        <Text variant="smallStrong" color="textSecondary">
          {formatClientName(ticket)}
        </Text>
        {Boolean(ticket.preview) && ` · ${ticket.preview}`}
      </Text>
      <Row wrap gap={4} style={styles.footer}>
        <Badge tone={tone} label={t(`ticket.priorities.${ticket.priority}`)} />
        <StatusBadge ticket={ticket} />
        <SlaBadge ticket={ticket} />
        <Row gap={6} style={!isLargeText && styles.trailing}>
          <Text variant="caption" color="textMuted">
            {joinParts([isLargeText && timeText, formatTicketNumber(ticket)])}
          </Text>
          {assignee && (
            <View role="img" aria-label={t('inbox.assignedTo', { name: assignee.name })}>
              <Avatar name={assignee.name} size={22} />
            </View>
          )}
        </Row>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: 16, paddingRight: 12, paddingVertical: 9 },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  readSubject: { fontWeight: '500' },
  footer: { minHeight: 22, marginTop: 1 },
  trailing: { marginLeft: 'auto' },
  fill: { flex: 1 },
});
