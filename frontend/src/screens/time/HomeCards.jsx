import { getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { queryOwnWeekEntries } from '@rovedesk/backend/domain/queries/time.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Icon, IconButton, IconTile, Row, Text, Touchable } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { formatDuration } from '../../utils/format';
import { ElapsedTime } from './ElapsedTime';
import { formatTicketTitle } from './timeFormat';
import { useTimer } from './useTimer';
import { useToday } from '../../hooks/useToday';

export function CardSummary({ icon, tone, label, hint, children }) {
  return (
    <Row gap={12} grow>
      <IconTile name={icon} tone={tone} size={44} />
      <Column grow>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="small" color="textMuted" numberOfLines={2}>
          {hint}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function RunningTimerCard() {
  const { t } = useTranslation();
  const { running, stop } = useTimer();
  if (!running) {
    return (
      <Card onPress={() => router.navigate('/time')} style={styles.card}>
        <CardSummary
          icon="stopwatch"
          tone="grey"
          label={t('time.home.idle')}
          hint={t('time.home.idleHint')}
        />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Card>
    );
  }
  return (
    <Card gap={12} style={styles.card}>
      <Touchable onPress={() => router.push(`/tickets/${running.ticketId}`)} style={styles.summary}>
        <CardSummary
          icon="stopwatch"
          tone="green"
          label={<ElapsedTime startedAt={running.startedAt} variant="heading" />}
          hint={formatTicketTitle(running)}
        />
      </Touchable>
      <IconButton variant="primary" icon="stop" label={t('time.timer.stopTimer')} onPress={stop} />
    </Card>
  );
}

export function TodayHoursCard() {
  const { t } = useTranslation();
  const today = useToday();
  const { records, status } = useQuery(
    queryOwnWeekEntries({ memberId: useMember().id, weekStart: getWeekStart(today) }),
  );
  const totals = sumEntries(records.filter((entry) => entry.date === today));
  const hint = t('time.home.todayHint', {
    billable: formatDuration(totals.billableMinutes),
    week: formatDuration(sumEntries(records).minutes),
  });
  const isReady = status === 'ready';

  return (
    <Card onPress={() => router.navigate('/time')} style={styles.card}>
      <CardSummary
        icon="time"
        tone="green"
        label={t('time.home.today')}
        hint={isReady ? hint : t('sectionHints.time')}
      >
        {isReady && <Text variant="figure">{formatDuration(totals.minutes)}</Text>}
      </CardSummary>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row' },
});
