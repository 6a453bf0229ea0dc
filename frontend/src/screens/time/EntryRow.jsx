import { isOverlong, isRateMissing } from '@rovedesk/backend/domain/timeEntries.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text, Touchable } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useWorkspace } from '../../hooks/useMember';
import { formatDuration, joinParts } from '../../utils/format';
import { formatEntryRange, formatTicketTitle } from './timeFormat';

function getBadges(entry, isOverlapping) {
  const isFailed = entry.pending?.state === 'failed';
  return [
    isFailed && { name: 'failed', tone: 'red', icon: 'alert-circle' },
    entry.pending?.state === 'queued' && { name: 'waiting', tone: 'amber', icon: 'cloud-upload-outline' },
    isOverlong(entry) && { name: 'tooLong', tone: 'red', icon: 'alert-circle' },
    isOverlapping && { name: 'overlap', tone: 'amber', icon: 'warning' },
    entry.needsReview && { name: 'needsReview', tone: 'purple' },
    isRateMissing(entry) && { name: 'noRate', tone: 'amber' },
    !entry.billable && { name: 'notBillable', tone: 'grey' },
    entry.invoiceId && { name: 'invoiced', tone: 'green', icon: 'lock-closed' },
  ].filter(Boolean);
}

/** An entry inside a RowGroup. `title` and `caption` replace the names of its ticket and client. */
export function EntryRow({
  entry,
  title = formatTicketTitle(entry),
  caption = entry.clientName,
  isOverlapping = false,
  isExpanded = false,
  onPress,
}) {
  const { t } = useTranslation();
  const { timeZone } = useWorkspace();
  const isLargeText = useIsLargeText();
  const badges = getBadges(entry, isOverlapping);
  const maxLineCount = isExpanded ? undefined : 3;
  const Container = onPress ? Touchable : View;

  return (
    <Container {...(onPress && { onPress })} style={styles.row}>
      <Row wrap gap={2} align="flex-start">
        <Text
          variant="bodyStrong"
          numberOfLines={maxLineCount}
          style={isLargeText ? styles.fullWidthTitle : styles.title}
        >
          {title}
        </Text>
        <Text variant="bodyStrong" color="primary">
          {formatDuration(entry.minutes)}
        </Text>
      </Row>
      <Row wrap gap={2} justify="space-between">
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {joinParts([caption, entry.workType])}
        </Text>
        {Boolean(entry.end) && (
          <Text variant="caption" color="textMuted">
            {formatEntryRange(entry, timeZone)}
          </Text>
        )}
      </Row>
      {Boolean(entry.note) && (
        <Text variant="small" color="textSecondary" numberOfLines={maxLineCount}>
          {entry.note}
        </Text>
      )}
      {badges.length > 0 && (
        <Row wrap gap={6}>
          {badges.map(({ name, ...badge }) => (
            <Badge key={name} {...badge} label={t(`time.badges.${name}`)} />
          ))}
        </Row>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3, paddingHorizontal: 14, paddingVertical: 12 },
  title: { flex: 1, marginRight: 10 },
  fullWidthTitle: { width: '100%' },
  caption: { marginRight: 10 },
});
