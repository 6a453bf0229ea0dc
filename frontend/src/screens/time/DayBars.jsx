import { listWeekDates } from '@rovedesk/backend/domain/timesheets.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartLegend, Row, Text, Touchable } from '../../components';
import { defineStyles } from '../../context/theme';
import { formatDate, formatDuration } from '../../utils/format';
import { formatHours } from './timeFormat';

const FULL_DAY_MINUTES = 8 * 60;

/** One bar a day, with its billable part at the bottom. With `onSelect(date)`, each day is a button. */
export function DayBars({ weekStart, entries, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const days = listWeekDates(weekStart).map((date) => ({
    date,
    ...sumEntries(entries.filter((entry) => entry.date === date)),
  }));
  const scaleMinutes = Math.max(FULL_DAY_MINUTES, ...days.map(({ minutes }) => minutes));
  const getHeight = (minutes) => ({ height: `${(100 * minutes) / scaleMinutes}%` });
  const Container = onSelect ? Touchable : View;

  return (
    <>
      <Row gap={0} style={styles.days}>
        {days.map(({ date, minutes, billableMinutes }) => (
          <Container
            key={date}
            accessible
            aria-label={t('time.week.dayLabel', {
              date: formatDate(date, 'day'),
              duration: formatDuration(minutes),
            })}
            {...(onSelect ? { onPress: () => onSelect(date) } : { role: 'img' })}
            style={styles.day}
          >
            <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {formatHours(minutes)}
            </Text>
            <View style={styles.track}>
              <View style={[styles.notBillable, getHeight(minutes - billableMinutes)]} />
              <View style={[styles.billable, getHeight(billableMinutes)]} />
            </View>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
              {formatDate(date, 'weekday')}
            </Text>
          </Container>
        ))}
      </Row>
      <ChartLegend
        series={['billable', 'notBillable'].map((name) => ({
          label: t(`time.week.${name}`),
          style: styles[name],
        }))}
      />
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  days: { marginHorizontal: -8 },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  track: {
    width: 22,
    height: 96,
    justifyContent: 'flex-end',
    borderRadius: 7,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  billable: { backgroundColor: colors.primary },
  notBillable: { backgroundColor: colors.accent },
}));
