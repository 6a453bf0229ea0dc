import { isRateMissing, sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { listWeekDates } from '@rovedesk/backend/domain/timesheets.js';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Row, Text } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatDuration, formatMoney } from '../../utils/format';
import { DayBars } from './DayBars';
import { EntryGroup } from './EntryGroup';

function Figure({ label, value }) {
  return (
    <Column gap={2}>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
    </Column>
  );
}

/** A week's totals, daily bars and entries, for its member and for its approver. */
export function WeekDetails({ weekStart, entries, onSelectDate }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const totals = sumEntries(entries);
  const missingRateCount = entries.filter(isRateMissing).length;

  return (
    <>
      <Card gap={14}>
        <Row wrap gap={12} justify="space-between">
          <Figure label={t('time.week.total')} value={formatDuration(totals.minutes)} />
          <Figure label={t('time.week.billable')} value={formatDuration(totals.billableMinutes)} />
          <Figure label={t('time.week.value')} value={formatMoney(totals.amount, currency)} />
        </Row>
        <DayBars weekStart={weekStart} entries={entries} onSelect={onSelectDate} />
      </Card>
      {missingRateCount > 0 && (
        <Notice tone="amber" message={t('time.week.missingRates', { count: missingRateCount })} />
      )}
      {listWeekDates(weekStart).map((date) => (
        <EntryGroup key={date} date={date} weekEntries={entries} />
      ))}
    </>
  );
}
