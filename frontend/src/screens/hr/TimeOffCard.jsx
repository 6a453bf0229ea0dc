import { countWorkingDays } from '@rovedesk/backend/domain/timeOff.js';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, Card, Column, Icon, IconTile, Row, Text } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatDateRange } from '../../utils/format';
import { TIME_OFF_ICONS, TIME_OFF_STATUS_TONES } from './timeOffAppearance';

function StatusBadge({ request: { status, pending } }) {
  const { t } = useTranslation();
  if (pending?.state === 'failed') return <Badge tone="red" label={t('hr.timeOff.notSent')} />;
  return <Badge tone={TIME_OFF_STATUS_TONES[status]} label={t(`hr.timeOff.statuses.${status}`)} />;
}

/** `memberName` is given where the request may be someone else's. */
export function TimeOffCard({ request, memberName, onPress }) {
  const { t } = useTranslation();
  const count = countWorkingDays(request, useWorkspace());
  return (
    <Card onPress={onPress}>
      <Row gap={12}>
        {memberName ? (
          <Avatar size={40} name={memberName} />
        ) : (
          <IconTile size={40} name={TIME_OFF_ICONS[request.type]} />
        )}
        <Column grow gap={3}>
          {Boolean(memberName) && <Text variant="bodyStrong">{memberName}</Text>}
          <Text variant={memberName ? 'body' : 'bodyStrong'}>{formatDateRange(request)}</Text>
          <Row wrap gap={6}>
            <StatusBadge request={request} />
            <Text variant="small" color="textSecondary">
              {t(`hr.timeOff.types.${request.type}`)} · {t('hr.timeOff.workingDays', { count })}
            </Text>
          </Row>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Row>
    </Card>
  );
}
