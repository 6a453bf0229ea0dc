import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Column, IconTile, Notice, Row, Text } from '../../components';
import { useOutboxActions } from '../../hooks/useOutbox';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatDateTime } from '../../utils/format';

const APPEARANCE_BY_STATE = {
  queued: { icon: 'time-outline', tone: 'amber' },
  sending: { icon: 'cloud-upload-outline', tone: 'blue' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
};

export function OutboxItemCard({ item }) {
  const { t } = useTranslation();
  const { retryItem, discardItem } = useOutboxActions();
  const { icon, tone } = APPEARANCE_BY_STATE[item.state];

  // The editing screen withdraws the item only when it saves, so leaving it loses nothing.
  function openEditor() {
    router.push(`${item.editPath}${item.editPath.includes('?') ? '&' : '?'}outboxItemId=${item.id}`);
  }

  return (
    <Card gap={12}>
      <Row gap={12} align="flex-start">
        <IconTile name={icon} tone={tone} />
        <Column grow gap={4}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {item.summary}
          </Text>
          <Row wrap gap={6}>
            <Badge tone={tone} label={t(`outbox.states.${item.state}`)} />
            <Text variant="caption" color="textMuted">
              {formatDateTime(item.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
      {item.error && <Notice tone="red" message={getErrorMessage(item.error)} />}
      <Row wrap justify="flex-end">
        <Button variant="text" label={t('common.discard')} onPress={() => discardItem(item.id)} />
        {item.editPath && <Button variant="secondary" label={t('common.edit')} onPress={openEditor} />}
        {item.state === 'failed' && <Button label={t('common.retry')} onPress={() => retryItem(item.id)} />}
      </Row>
    </Card>
  );
}
