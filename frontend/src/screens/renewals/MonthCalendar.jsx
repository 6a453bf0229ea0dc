import { addDays, getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { addMonths, getMonth, getMonthsRange, splitRange } from '@rovedesk/backend/domain/periods.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { defineStyles, useAppTheme } from '../../context/theme';
import { formatDate } from '../../utils/format';
import { RENEWAL_TYPES } from './RenewalRow';

const DAYS_PER_WEEK = 7;
const MAX_FONT_SCALE = 1.4;

/** Returns the dates, Monday to Sunday, of each week that overlaps `month`. */
function listWeeks(month) {
  const { from, to } = getMonthsRange(month);
  return splitRange({ from: getWeekStart(from), to }, DAYS_PER_WEEK).map((week) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(week.from, index)),
  );
}

function DayCell({ date, items, isToday, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const types = [...new Set(items.map(({ type }) => type))];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'day')}, ${t('renewals.count', { count: items.length })}`}
      onPress={onPress}
      style={[styles.day, isToday && styles.today, isSelected && styles.selected]}
    >
      <Text
        variant={items.length > 0 ? 'bodyStrong' : 'body'}
        color={items.length > 0 ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {Number(date.slice(-2))}
      </Text>
      <Row gap={3} style={styles.dots}>
        {types.map((type) => (
          <View key={type} style={[styles.dot, { backgroundColor: colors[RENEWAL_TYPES[type].dotColor] }]} />
        ))}
      </Row>
    </Touchable>
  );
}

/** Marks the dates of `items`. Pressing the selected date again calls `onSelectDate(null)`. */
export function MonthCalendar({ month, today, items, selectedDate, onChangeMonth, onSelectDate }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const weeks = listWeeks(month);

  function renderDate(date) {
    if (getMonth(date) !== month) return <View key={date} style={styles.day} />;
    return (
      <DayCell
        key={date}
        date={date}
        items={items.filter((item) => item.date === date)}
        isToday={date === today}
        isSelected={date === selectedDate}
        onPress={() => onSelectDate(date === selectedDate ? null : date)}
      />
    );
  }

  return (
    <Card gap={0} style={styles.card}>
      <Row>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('renewals.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <Text
          role="heading"
          aria-level={2}
          variant="heading"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.centred}
        >
          {formatDate(`${month}-01`, 'month')}
        </Text>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('renewals.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weeks[0].map((date) => (
          <Text
            key={date}
            variant="captionStrong"
            color="textMuted"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.centred}
          >
            {formatDate(date, 'weekday')}
          </Text>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
          {dates.map(renderDate)}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { padding: 6 },
  centred: { flex: 1, textAlign: 'center' },
  weekdays: { paddingBottom: 4 },
  day: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.card,
  },
  today: { backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.accent },
  dots: { height: 6 },
  dot: { width: 6, height: 6, borderRadius: 3 },
}));
