import { ALERT_TYPES } from '@rovedesk/backend/domain/alerts.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, IconTile, Row, Text, UnreadDot } from '../../components';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getAlertTypeLabel } from '../../services/alerts/alertDelivery';
import { formatListTime } from '../../utils/format';

// A newer server can send a type that this version of the app does not know.
const UNKNOWN_TYPE = { icon: 'notifications', tone: 'primary' };

export const AlertRow = memo(function AlertRow({ alert, onPress }) {
  const { t } = useTranslation();
  const { icon, tone } = ALERT_TYPES[alert.type] ?? UNKNOWN_TYPE;
  const isUnread = alert.readAt === null;
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;

  return (
    <Card gap={12} onPress={() => onPress(alert)} style={styles.card}>
      {!isLargeText && <IconTile name={icon} tone={isUnread ? tone : 'grey'} size={40} />}
      <Column grow gap={2}>
        <Row gap={6}>
          <Row grow wrap gap={6}>
            <Text variant="captionStrong" color={isUnread ? tone : 'textMuted'}>
              {getAlertTypeLabel(alert.type)}
            </Text>
            {alert.urgent && <Badge tone="red" label={t('alerts.urgent')} />}
          </Row>
          <Text variant="caption" color="textMuted">
            {formatListTime(alert.createdAt)}
          </Text>
          {isUnread && <UnreadDot label={t('alerts.unread')} />}
        </Row>
        <Text variant={isUnread ? 'bodyStrong' : 'body'} numberOfLines={maxLineCount}>
          {alert.title}
        </Text>
        {Boolean(alert.body) && (
          <Text variant="small" color="textSecondary" numberOfLines={maxLineCount}>
            {alert.body}
          </Text>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({ card: { flexDirection: 'row' } });
