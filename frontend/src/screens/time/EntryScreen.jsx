import { getWeekStart } from '@rovedesk/backend/domain/dates.js';
import { dateSchema } from '@rovedesk/backend/domain/schemas.js';
import { getEntryChanges, isRateMissing, sumEntries } from '@rovedesk/backend/domain/timeEntries.js';
import { getLockReason } from '@rovedesk/backend/domain/timesheets.js';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, IconButton, Notice, RowGroup, Screen, StateScreen } from '../../components';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useMember, useWorkspace } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useTeam } from '../../hooks/useTeam';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatMoney } from '../../utils/format';
import { navigateBack } from '../../utils/navigation';
import { TicketField } from '../ticket/TicketField';
import { DetailFields, PeriodFields } from './EntryFields';
import { EntryRow } from './EntryRow';
import { useDefaultWorkType } from './useDefaultWorkType';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';
import { useOwnWeek } from './useOwnWeek';
import { WeekLockNotice } from './WeekLockNotice';

/** Lays the input of an unsent add or update over `draft`. */
function applyOutboxInput(draft, input, workspace) {
  const changes = input.changes ?? input;
  const ticket = changes.ticketId ? { id: changes.ticketId } : null;
  return { ...draft, ...getEntryChanges(draft, changes, { ticket, workspace }) };
}

function RateNotice({ entry }) {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  if (isRateMissing(entry)) {
    return <Notice tone="amber" message={t(entry.clientId ? 'time.entry.noRate' : 'time.entry.noClient')} />;
  }
  if (!entry.billable || !entry.rate) return null;
  const rate = formatMoney(entry.rate, currency);
  const amount = formatMoney(sumEntries([entry]).amount, currency);
  return <Notice tone="primary" icon="pricetag" message={t('time.entry.rate', { rate, amount })} />;
}

function EntryForm({ entry, draft = entry, ...screenProps }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const item = useEditedOutboxItem();
  const { form, saveEntry } = useEntryForm(
    entry,
    item ? applyOutboxInput(draft, item.input, workspace) : draft,
  );
  const week = useOwnWeek(getWeekStart(useWatch({ control: form.control, name: 'date' })));

  async function handleSubmit(fields) {
    await saveEntry(fields, item?.id);
  }

  return (
    <FormScreen {...screenProps} form={form} onSubmit={handleSubmit}>
      <TicketField isClearable form={form} name="ticketId" label={t('time.fields.ticket')} />
      <DateField form={form} name="date" label={t('time.fields.date')} />
      {week.status !== 'open' &&
        (entry ? (
          <WeekLockNotice week={week} />
        ) : (
          <Notice tone="purple" message={t('time.entry.lateWeek')} />
        ))}
      <PeriodFields form={form} entry={entry} />
      <DetailFields form={form} />
      {entry && <RateNotice entry={entry} />}
    </FormScreen>
  );
}

/** `children` say why `entry` cannot be edited. */
function ReadOnlyEntry({ entry, children }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('time.entry.title')} subtitle={formatDate(entry.date)}>
      {children}
      <RowGroup>
        <EntryRow isExpanded entry={entry} />
      </RowGroup>
      <RateNotice entry={entry} />
    </Screen>
  );
}

function OwnEntry({ entry, onDelete }) {
  const { t } = useTranslation();
  const week = useOwnWeek(entry.weekStart);
  const lockReason = getLockReason(entry, week.timesheet);

  if (!lockReason) {
    const deleteButton = (
      <IconButton icon="trash-outline" color="danger" label={t('time.entry.delete')} onPress={onDelete} />
    );
    return <EntryForm entry={entry} title={t('time.entry.editTitle')} actions={deleteButton} />;
  }
  return (
    <ReadOnlyEntry entry={entry}>
      {lockReason === 'invoiced' ? (
        <Notice tone="green" icon="lock-closed" message={t('time.locks.invoiced')} />
      ) : (
        <WeekLockNotice week={week} />
      )}
    </ReadOnlyEntry>
  );
}

function TeammateEntry({ entry }) {
  const { t } = useTranslation();
  const name = useTeam().getMemberName(entry.memberId);
  return (
    <ReadOnlyEntry entry={entry}>
      <Notice icon="person" message={t('time.entry.teammate', { name })} />
    </ReadOnlyEntry>
  );
}

export function EntryScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const member = useMember();
  const result = useRecord(`timeEntries/${id}`);
  const entry = result.record;
  const { isDeleting, deleteEntry } = useDeleteEntry(entry, navigateBack);

  const title = t('time.entry.title');
  // Unmounts the form, whose guard would otherwise ask about unsaved edits.
  if (isDeleting) return <Screen title={title} />;
  if (!entry) return <StateScreen title={title} result={result} />;
  if (entry.memberId !== member.id) return <TeammateEntry entry={entry} />;
  return <OwnEntry entry={entry} onDelete={deleteEntry} />;
}

export function NewEntryScreen() {
  const { t } = useTranslation();
  const { date, ticketId = null } = useLocalSearchParams();
  const today = useToday();
  const [workType] = useDefaultWorkType();
  const draft = { ticketId, date: dateSchema.catch(today).parse(date), workType, billable: true, note: '' };
  return <EntryForm entry={null} draft={draft} title={t('time.add')} />;
}
