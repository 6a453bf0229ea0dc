import { addDays, getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DatePicker, Icon, IconButton, Pill, Row, Text, Touchable } from '../../components';
import { TOUCH_TARGET } from '../../config/theme';
import { formatWeek } from './timeFormat';

export function WeekNavigator({ date, today, onChange }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekStart = getWeekStart(date);

  return (
    <Row gap={0} style={styles.navigator}>
      <Touchable
        accessibilityHint={t('time.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.week}
      >
        <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.weekLabel}>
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

const styles = StyleSheet.create({
  navigator: { paddingLeft: 16, paddingRight: 6 },
  week: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingRight: 4,
  },
  weekLabel: { flexShrink: 1 },
});
