import { fromCents } from '@rovedesk/backend/domain/money.js';
import { addMonths, getMonth } from '@rovedesk/backend/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, FilterPills, RecordList, Row, Screen } from '../../components';
import { GUTTER } from '../../config/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useWorkspace } from '../../hooks/useMember';
import { formatDate, formatMoney, joinParts } from '../../utils/format';
import { useToday } from '../../hooks/useToday';
import { MonthCalendar } from './MonthCalendar';
import { RENEWAL_TYPES, RenewalRow } from './RenewalRow';
import { useRenewalItems } from './useRenewalItems';

export function RenewalsScreen() {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const isTablet = useIsTablet();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const [selectedDate, setSelectedDate] = useState(null);
  const [type, setType] = useState(null);
  const result = useRenewalItems(month);

  const items = result.records.filter((item) => type === null || item.type === type);
  const rows = items.filter((item) => selectedDate === null || item.date === selectedDate);
  const totalCents = rows.reduce((total, { valueCents }) => total + (valueCents ?? 0), 0);
  const subtitleParts = [
    t(result.hasMore ? 'renewals.countAtLeast' : 'renewals.count', { count: rows.length }),
    totalCents > 0 && formatMoney(fromCents(totalCents), currency),
  ];
  const typeOptions = Object.entries(RENEWAL_TYPES).map(([value, { icon }]) => ({
    value,
    icon,
    label: t(`renewals.types.${value}.filter`),
  }));

  function showMonth(nextMonth) {
    setMonth(nextMonth);
    setSelectedDate(null);
  }

  const calendar = (
    <MonthCalendar
      month={month}
      today={today}
      items={items}
      selectedDate={selectedDate}
      onChangeMonth={showMonth}
      onSelectDate={setSelectedDate}
    />
  );
  const emptyDay = {
    title: selectedDate && t('renewals.emptyDay', { date: formatDate(selectedDate, 'short') }),
    action: { label: t('renewals.showMonth'), onPress: () => setSelectedDate(null) },
  };
  const emptyMonth = {
    title: t('renewals.emptyMonth'),
    message: t('renewals.emptyMessage'),
    action: { label: t('renewals.lookAhead'), onPress: () => showMonth(addMonths(month, 1)) },
  };

  return (
    <Screen
      isWide
      isScrollable={false}
      title={t('sections.renewals')}
      subtitle={result.status === 'ready' && joinParts(subtitleParts)}
      actions={
        month !== getMonth(today) && (
          <Button variant="secondary" label={t('common.today')} onPress={() => showMonth(getMonth(today))} />
        )
      }
      toolbar={
        <FilterPills
          label={t('renewals.type')}
          options={[{ value: null, label: t('common.all') }, ...typeOptions]}
          value={type}
          onChange={setType}
        />
      }
    >
      <Row grow gap={0} align="stretch">
        {isTablet && (
          <ScrollView style={styles.calendarPane} contentContainerStyle={styles.calendarContent}>
            {calendar}
          </ScrollView>
        )}
        <Column grow>
          <RecordList
            result={result}
            rows={rows}
            header={!isTablet && calendar}
            renderRow={(item) => <RenewalRow item={item} today={today} />}
            empty={{ icon: 'calendar-outline', ...(selectedDate ? emptyDay : emptyMonth) }}
          />
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendarPane: { flexGrow: 0, width: 392 },
  calendarContent: { paddingLeft: GUTTER, paddingVertical: 12 },
});
