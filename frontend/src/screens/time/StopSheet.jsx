import { TIMER_REMINDER_DELAY_MS } from '@rovedesk/backend/domain/timers.js';
import { useTranslation } from 'react-i18next';
import { Button, Column, FormSheet, IconTile, Notice, Row, Text, TimeField } from '../../components';
import { formatDate, formatDuration, joinParts } from '../../utils/format';
import { DetailFields, RangeSummary } from './EntryFields';
import { formatTicketTitle } from './timeFormat';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';

/** Edits the entry that a stop has already saved, so closing the sheet loses no time. */
export function StopSheet({ entry, onClose }) {
  const { t } = useTranslation();
  const { form, saveEntry } = useEntryForm(entry);
  const { deleteEntry } = useDeleteEntry(entry, onClose);
  const duration = formatDuration(entry.minutes);

  return (
    <FormSheet
      title={t('time.stopSheet.title')}
      form={form}
      submitLabel={t('common.done')}
      onSubmit={saveEntry}
      onClose={onClose}
    >
      <Row gap={12}>
        <IconTile name="checkmark" tone="green" size={44} />
        <Column grow>
          <Text variant="figure" maxFontSizeMultiplier={1.5}>
            {duration}
          </Text>
          <Text numberOfLines={2}>{formatTicketTitle(entry)}</Text>
          <Text variant="caption" color="textMuted">
            {joinParts([entry.clientName, formatDate(entry.date, 'day')])}
          </Text>
        </Column>
      </Row>
      {entry.end - entry.start > TIMER_REMINDER_DELAY_MS && (
        <Notice tone="amber" message={t('time.stopSheet.longRun', { duration })} />
      )}
      {entry.needsReview && <Notice tone="purple" message={t('time.entry.lateWeek')} />}
      <Column gap={6}>
        <TimeField
          form={form}
          name="endTime"
          label={t('time.fields.end')}
          placeholder={t('time.stopSheet.endPlaceholder')}
        />
        <RangeSummary form={form} entry={entry} />
      </Column>
      <DetailFields form={form} />
      <Button variant="text" icon="trash-outline" label={t('time.entry.delete')} onPress={deleteEntry} />
    </FormSheet>
  );
}
