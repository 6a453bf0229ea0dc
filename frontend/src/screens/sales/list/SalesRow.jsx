import { getReference } from '@rovedesk/backend/domain/salesDocuments.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Row, Text } from '../../../components';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useWorkspace } from '../../../hooks/useMember';
import { joinParts } from '../../../utils/format';
import { describeRecord } from '../describeRecord';
import { listUnfinishedDeliveries } from '../document/DeliveryNotices';
import { StatusBadge } from '../StatusBadge';

export function RowHeading({ record, figure }) {
  const isLargeText = useIsLargeText();
  return (
    <Row wrap align="flex-start">
      <Column style={[styles.names, isLargeText && styles.fullWidth]}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {record.title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {record.clientName}
        </Text>
      </Column>
      <Text variant="bodyStrong" style={styles.figure}>
        {figure}
      </Text>
    </Row>
  );
}

export const SalesRow = memo(function SalesRow({ type, record, isSelected, onOpen }) {
  const { t } = useTranslation();
  const { figure, caption } = describeRecord(type, record, useWorkspace());
  const hasFailedDelivery = listUnfinishedDeliveries(record).some(({ state }) => state === 'failed');
  return (
    <Card aria-current={isSelected} onPress={() => onOpen(record.id)} isSelected={isSelected}>
      <RowHeading record={record} figure={figure} />
      <Row wrap>
        <StatusBadge status={record.status} />
        {hasFailedDelivery && <Badge tone="red" icon="warning" label={t('sales.delivery.badge')} />}
        <Text variant="caption" color="textMuted">
          {joinParts([getReference(type, record), caption])}
        </Text>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A figure too wide for the rest of the row moves below the names instead of breaking between digits.
  names: { flexBasis: '55%', flexGrow: 1, flexShrink: 1 },
  fullWidth: { flexBasis: '100%' },
  figure: { fontVariant: ['tabular-nums'] },
});
