import { getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { listWeekDates } from '@rovedesk/backend/domain/timesheets.js';
import { useTranslation } from 'react-i18next';
import { Row, Text, Touchable } from '../../components';
import { defineStyles } from '../../context/theme';
import { formatDate, formatDuration } from '../../utils/format';
import { formatHours } from './timeFormat';

function DayTab({ date, minutes, isSelected, isToday, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTextProps = (color) => ({ color: isSelected ? 'onAccent' : color, maxFontSizeMultiplier: 1.3 });
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={t('time.week.dayLabel', {
        date: formatDate(date, 'day'),
        duration: formatDuration(minutes),
      })}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text variant="caption" {...getTextProps('textMuted')}>
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" {...getTextProps('text')}>
        {Number(date.slice(-2))}
      </Text>
      <Text variant="captionStrong" {...getTextProps('primary')}>
        {formatHours(minutes)}
      </Text>
    </Touchable>
  );
}

/** The days of the selected `date`'s week, each with its hours. */
export function DayStrip({ date: selectedDate, today, entries, onChange }) {
  const { t } = useTranslation();
  return (
    <Row gap={2} role="tablist" aria-label={t('time.views.day')} style={useStyles().strip}>
      {listWeekDates(getWeekStart(selectedDate)).map((date) => (
        <DayTab
          key={date}
          date={date}
          minutes={sumEntries(entries.filter((entry) => entry.date === date)).minutes}
          isSelected={date === selectedDate}
          isToday={date === today}
          onPress={() => onChange(date)}
        />
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  strip: { paddingHorizontal: 10, paddingBottom: 8 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 5, borderRadius: 12 },
  today: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.accent },
}));
