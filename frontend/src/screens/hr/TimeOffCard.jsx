import { countWorkingDays } from '@rovedesk/backend/domain/timeOff.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Card, Column, IconTile, Row, Text } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatDateRange } from '../../utils/format';
import { TIME_OFF_ICONS, TIME_OFF_STATUS_TONES } from './timeOffAppearance';

function StatusBadge({ request: { status, pending } }) {
  const { t } = useTranslation();
  if (pending?.state === 'failed') return <Badge tone="red" label={t('hr.timeOff.notSent')} />;
  return <Badge tone={TIME_OFF_STATUS_TONES[status]} label={t(`hr.timeOff.statuses.${status}`)} />;
}

/** `memberName` is given where the request may be someone else's. */
export function TimeOffCard({ request, memberName, isSelected, onPress }) {
  const { t } = useTranslation();
  const count = countWorkingDays(request, useWorkspace());
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row gap={12}>
        {memberName ? (
          <Avatar size={40} name={memberName} />
        ) : (
          <IconTile size={40} name={TIME_OFF_ICONS[request.type]} />
        )}
        <Column grow gap={3}>
          <Row wrap gap={4} justify="space-between">
            <Text variant="bodyStrong" style={styles.title}>
              {memberName ?? formatDateRange(request)}
            </Text>
            <StatusBadge request={request} />
          </Row>
          {Boolean(memberName) && <Text>{formatDateRange(request)}</Text>}
          <Text variant="small" color="textSecondary">
            {t(`hr.timeOff.types.${request.type}`)} · {t('hr.timeOff.workingDays', { count })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { maxWidth: '100%' } });
