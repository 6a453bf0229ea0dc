import { getWeekStart, getZonedParts } from '@rovedesk/backend/domain/dates.js';
import { roundedMinutes } from '@rovedesk/backend/domain/time.js';
import { findOverlappingEntry } from '@rovedesk/backend/domain/timeEntries.js';
import { resolveRangePeriod } from '@rovedesk/backend/domain/timePeriods.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Notice, PillField, SwitchField, Text, TextField } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { formatDuration, formatTime, formatTimeZone } from '../../utils/format';
import { formatEntryRange, formatTicketTitle } from './timeFormat';
import { TimeRangeFields } from './TimeRangeFields';
import { useOwnWeek } from './useOwnWeek';
import { WorkTypeField } from './WorkTypeField';

/** What the chosen start and end come to, and the entry that they overlap. */
export function RangeSummary({ form, entry }) {
  const { t } = useTranslation();
  const { timeZone, timeIncrement } = useWorkspace();
  const [date, startTime, endTime] = useWatch({
    control: form.control,
    name: ['date', 'startTime', 'endTime'],
  });
  const { entries } = useOwnWeek(getWeekStart(date));
  if (!startTime || !endTime) return null;

  const period = resolveRangePeriod({ date, startTime, endTime }, timeZone, entry);
  const overlappingEntry = findOverlappingEntry({ id: entry?.id, ...period }, entries);
  const isDeviceZone =
    formatTime(period.start) === formatTime(getZonedParts(period.start, timeZone).clockTime);
  return (
    <Column gap={8}>
      <Text variant="small" color="textSecondary">
        {t('time.entry.rounded', {
          range: formatEntryRange(period, timeZone),
          duration: formatDuration(roundedMinutes(period.start, period.end, timeIncrement)),
          increment: timeIncrement,
        })}
        {!isDeviceZone && ` ${t('time.entry.zone', { timeZone: formatTimeZone(timeZone) })}`}
      </Text>
      {overlappingEntry && (
        <Notice
          tone="amber"
          message={t('time.entry.overlap', {
            title: formatTicketTitle(overlappingEntry),
            range: formatEntryRange(overlappingEntry, timeZone),
          })}
        />
      )}
    </Column>
  );
}

/** A typed duration, or a start and an end. */
export function PeriodFields({ form, entry }) {
  const { t } = useTranslation();
  const isRange = useWatch({ control: form.control, name: 'isRange' });
  const modeOptions = [
    { value: false, label: t('time.fields.typed') },
    { value: true, label: t('time.fields.range') },
  ];
  return (
    <Column gap={10}>
      <PillField form={form} name="isRange" label={t('time.fields.mode')} options={modeOptions} />
      {isRange ? (
        <>
          <TimeRangeFields form={form} startName="startTime" endName="endTime" />
          <RangeSummary form={form} entry={entry} />
        </>
      ) : (
        <TextField
          form={form}
          name="duration"
          type="verbatim"
          icon="time-outline"
          keyboardType="numbers-and-punctuation"
          label={t('time.fields.duration')}
          placeholder={t('time.fields.durationExamples')}
        />
      )}
    </Column>
  );
}

export function DetailFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        multiline
        form={form}
        name="note"
        label={t('time.fields.note')}
        placeholder={t('time.fields.notePlaceholder')}
        inputStyle={styles.note}
      />
      <WorkTypeField form={form} name="workType" />
      <SwitchField form={form} name="billable" label={t('time.fields.billable')} />
    </>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 76 } });
