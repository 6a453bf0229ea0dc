import { shiftCommands } from '@rovedesk/backend/domain/commands/shifts.js';
import { getWeekStart, getZonedDate, MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { countShiftMinutes } from '@rovedesk/backend/domain/shifts.js';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconTile, Row, Text } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useWorkspace } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { createId } from '../../services/ids';
import { formatDateTime, formatDuration } from '../../utils/format';

function Total({ label, minutes }) {
  return (
    <Column grow>
      <Text variant="figure" maxFontSizeMultiplier={1.4}>
        {formatDuration(minutes)}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

/** `shifts` are the member's latest, newest first. */
export function ClockCard({ shifts }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const now = useNow(MINUTE_MS / 4);
  const today = getZonedDate(now, useWorkspace().timeZone);
  const openShift = shifts.find(({ end }) => end === null);
  const action = openShift ? 'clockOut' : 'clockIn';

  function sumMinutesSince(firstDate) {
    return shifts
      .filter(({ date }) => date >= firstDate)
      .reduce((total, shift) => total + countShiftMinutes(shift, now), 0);
  }

  const handlePress = useDoubleTapGuard(() => {
    const input = { shiftId: openShift?.id ?? createId(), at: Date.now() };
    submit(shiftCommands[action], input, { summary: t(`hr.clock.${action}`) });
  });

  return (
    <Card gap={16}>
      <Row gap={12}>
        <IconTile size={44} name={openShift ? 'briefcase' : 'cafe'} tone={openShift ? 'green' : 'grey'} />
        <Column grow>
          <Text variant="heading">{t(openShift ? 'hr.clock.clockedIn' : 'hr.clock.clockedOut')}</Text>
          <Text variant="small" color="textSecondary">
            {openShift ? t('hr.clock.since', { time: formatDateTime(openShift.start) }) : t('hr.clock.hint')}
          </Text>
        </Column>
      </Row>
      <Row>
        <Total label={t('common.today')} minutes={sumMinutesSince(today)} />
        <Total label={t('hr.clock.thisWeek')} minutes={sumMinutesSince(getWeekStart(today))} />
      </Row>
      <Button
        variant={openShift ? 'secondary' : 'primary'}
        icon={openShift ? 'log-out-outline' : 'log-in-outline'}
        label={t(`hr.clock.${action}`)}
        onPress={handlePress}
      />
    </Card>
  );
}
