import { getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { queryOwnWeekEntries } from '@rovedesk/backend/domain/queries/time.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Touchable } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { formatDuration } from '../../utils/format';
import { ElapsedTime } from '../time/ElapsedTime';
import { formatTicketTitle } from '../time/timeFormat';
import { useTimer } from '../time/useTimer';
import { SummaryContent, SummaryCard } from './SummaryCard';

export function RunningTimerCard() {
  const { t } = useTranslation();
  const { running, stop } = useTimer();
  if (!running) {
    return (
      <SummaryCard
        path="/time"
        icon="stopwatch"
        tone="grey"
        label={t('home.noTimer')}
        hint={t('home.noTimerHint')}
      />
    );
  }
  return (
    <Card gap={12} style={styles.card}>
      <Touchable onPress={() => router.push(`/tickets/${running.ticketId}`)} style={styles.summary}>
        <SummaryContent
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
  return (
    <SummaryCard
      path="/time?view=day&date="
      status={status}
      figure={formatDuration(totals.minutes)}
      icon="time"
      tone="green"
      label={t('home.cards.hours')}
      hint={t('home.hoursHint', {
        billable: formatDuration(totals.billableMinutes),
        week: formatDuration(sumEntries(records).minutes),
      })}
    />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row' },
});
