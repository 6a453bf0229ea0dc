import { addDays, getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { listWeekDates } from '@rovedesk/backend/domain/timesheets.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePicker, Icon, IconButton, Pill, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { defineStyles } from '../../context/theme';
import { formatDate, formatDuration } from '../../utils/format';
import { formatHours, formatWeek } from './timeFormat';

export function WeekNavigator({ date, today, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekStart = getWeekStart(date);

  return (
    <Row gap={0} style={styles.navigator}>
      <Touchable
        accessibilityHint={t('time.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.week}
      >
        <Text variant="bodyStrong" numberOfLines={1} style={styles.weekLabel}>
          {formatWeek(weekStart)}
        </Text>
        <Icon name="chevron-down" size={14} color="textMuted" />
      </Touchable>
      {weekStart !== getWeekStart(today) && (
        <Pill label={t('common.today')} onPress={() => onChange(today)} />
      )}
      <IconButton
        variant="plain"
        icon="chevron-back"
        label={t('time.previousWeek')}
        onPress={() => onChange(addDays(date, -7))}
      />
      <IconButton
        variant="plain"
        icon="chevron-forward"
        label={t('time.nextWeek')}
        onPress={() => onChange(addDays(date, 7))}
      />
      {isPickerOpen && (
        <DatePicker
          title={t('time.chooseDate')}
          value={date}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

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
  navigator: { paddingLeft: 16, paddingRight: 6 },
  week: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 4 },
  weekLabel: { flexShrink: 1 },
  strip: { paddingHorizontal: 10, paddingBottom: 8 },
  day: { flex: 1, alignItems: 'center', paddingVertical: 5, borderRadius: 12 },
  today: { backgroundColor: colors.inset },
  selected: { backgroundColor: colors.accent },
}));
