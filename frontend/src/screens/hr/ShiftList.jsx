import { countShiftMinutes, MAX_SHIFT_MS } from '@rovedesk/backend/domain/shifts.js';
import { useTranslation } from 'react-i18next';
import { Badge, Card, RecordList, Row, Text } from '../../components';
import { formatDate, formatDateTime, formatDuration, formatTime, toDeviceDate } from '../../utils/format';

function formatShiftTimes({ start, end }) {
  if (end === null) return formatTime(start);
  const endsSameDay = toDeviceDate(start) === toDeviceDate(end);
  return `${formatTime(start)} – ${endsSameDay ? formatTime(end) : formatDateTime(end)}`;
}

function ShiftRow({ shift, onPress }) {
  const { t } = useTranslation();
  return (
    <Card gap={2} onPress={onPress}>
      <Row wrap gap={4} justify="space-between">
        <Text variant="bodyStrong">{formatDate(shift.start, 'day')}</Text>
        {shift.end === null ? (
          <Badge tone="green" label={t('hr.shifts.inProgress')} />
        ) : (
          <Text variant="bodyStrong" color="primary">
            {formatDuration(countShiftMinutes(shift))}
          </Text>
        )}
      </Row>
      <Row wrap gap={4} justify="space-between">
        <Text variant="small" color="textSecondary">
          {formatShiftTimes(shift)}
        </Text>
        {shift.end > shift.start + MAX_SHIFT_MS && <Badge tone="amber" label={t('hr.shifts.tooLong')} />}
        {shift.correctedAt !== null && <Badge label={t('hr.shifts.corrected')} />}
      </Row>
    </Card>
  );
}

/** With `onEditShift(shift)`, each row is a button. */
export function ShiftList({ result, header, onEditShift }) {
  const { t } = useTranslation();
  return (
    <RecordList
      result={result}
      header={header}
      renderRow={(shift) => (
        <ShiftRow shift={shift} onPress={onEditShift ? () => onEditShift(shift) : undefined} />
      )}
      empty={{
        icon: 'time-outline',
        title: t('hr.shifts.emptyTitle'),
        message: t('hr.shifts.emptyMessage'),
      }}
    />
  );
}
