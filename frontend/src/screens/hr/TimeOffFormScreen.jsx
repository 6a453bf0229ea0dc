import { timeOffCommands } from '@rovedesk/backend/domain/commands/timeOff.js';
import { addDays } from '@rovedesk/backend/domain/dates.js';
import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { queryOverlappingTimeOff, queryOwnTimeOff } from '@rovedesk/backend/domain/queries/hr.js';
import {
  assertNoOverlap,
  countWorkingDays,
  MAX_TIME_OFF_DAYS,
  TIME_OFF_TYPES,
} from '@rovedesk/backend/domain/timeOff.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, FormScreen, SelectField, TextField } from '../../components';
import { useSession } from '../../context/session';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useWorkspace } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { AbsenceGroup } from './AbsenceGroup';
import { TIME_OFF_ICONS } from './timeOffAppearance';

export function TimeOffFormScreen() {
  const { t } = useTranslation();
  const { memberId, submit } = useSession();
  const workspace = useWorkspace();
  const ownRequests = useQuery(queryOwnTimeOff({ memberId })).records;
  const item = useEditedOutboxItem();
  const form = useSchemaForm(
    timeOffCommands.request.schema,
    item?.input ?? { requestId: createId(), type: 'holiday', from: null, to: null, note: '' },
  );
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  const hasRange = Boolean(from && to) && from <= to;

  function handleFirstDayChange(date) {
    if (!to || to < date) form.setValue('to', date, { shouldValidate: true });
  }

  async function requestTimeOff(input) {
    const otherRequests = ownRequests.filter(({ id }) => id !== input.requestId);
    assertNoOverlap(evaluateQuery(otherRequests, queryOverlappingTimeOff({ ...input, memberId })));
    await submit(timeOffCommands.request, input, {
      summary: t('hr.timeOff.request'),
      editPath: '/time-off/new',
      replacedItemId: item?.id,
    });
  }

  return (
    <FormScreen
      title={t('hr.timeOff.request')}
      form={form}
      submitLabel={t('hr.timeOff.send')}
      onSubmit={requestTimeOff}
    >
      <SelectField
        form={form}
        name="type"
        label={t('hr.timeOff.type')}
        options={TIME_OFF_TYPES.map((value) => ({
          value,
          label: t(`hr.timeOff.types.${value}`),
          icon: TIME_OFF_ICONS[value],
        }))}
      />
      <DateField form={form} name="from" label={t('hr.timeOff.firstDay')} onChange={handleFirstDayChange} />
      <DateField
        form={form}
        name="to"
        label={t('hr.timeOff.lastDay')}
        minDate={from ?? undefined}
        maxDate={from ? addDays(from, MAX_TIME_OFF_DAYS - 1) : undefined}
        hint={hasRange && t('hr.timeOff.workingDays', { count: countWorkingDays({ from, to }, workspace) })}
      />
      <TextField
        multiline
        form={form}
        name="note"
        label={t('hr.timeOff.note')}
        hint={t('hr.timeOff.privacy')}
      />
      {hasRange && (
        <AbsenceGroup title={t('hr.absences.overlapping')} from={from} to={to} excludedMemberId={memberId} />
      )}
    </FormScreen>
  );
}
