import { shiftCommands } from '@rovedesk/backend/domain/commands/shifts.js';
import { addDays } from '@rovedesk/backend/domain/dates.js';
import { clockTimeSchema, dateSchema } from '@rovedesk/backend/domain/schemas.js';
import { assertShiftIsInPast } from '@rovedesk/backend/domain/shifts.js';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, DateField, FormSheet, Row } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { toDeviceClockTime, toDeviceDate, toDeviceInstant } from '../../utils/format';
import { buildDeletePrompt } from '../../utils/prompts';
import { TimeRangeFields } from '../time/TimeRangeFields';

const formSchema = z.object({ date: dateSchema, start: clockTimeSchema, end: clockTimeSchema.nullable() });

/** Corrects or deletes one of the member's own shifts. */
export function ShiftSheet({ shift, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const commands = useCommands();
  const dialogs = useDialogs();
  const form = useSchemaForm(formSchema, {
    date: toDeviceDate(shift.start),
    start: toDeviceClockTime(shift.start),
    end: shift.end && toDeviceClockTime(shift.end),
  });

  async function correctShift({ date, start, end }) {
    const input = {
      shiftId: shift.id,
      start: toDeviceInstant(date, start),
      end: end && toDeviceInstant(end < start ? addDays(date, 1) : date, end),
    };
    assertShiftIsInPast(input, Date.now());
    await session.submit(shiftCommands.correct, input, { summary: t('hr.shifts.correct') });
  }

  async function removeShift() {
    const isConfirmed = await dialogs.confirm(
      buildDeletePrompt({ title: t('hr.shifts.deleteTitle'), message: t('hr.shifts.deleteMessage') }),
    );
    if (!isConfirmed) return;
    onClose();
    commands.submit(shiftCommands.remove, { shiftId: shift.id }, { summary: t('hr.shifts.delete') });
  }

  return (
    <FormSheet title={t('hr.shifts.correct')} form={form} onSubmit={correctShift} onClose={onClose}>
      <DateField form={form} name="date" label={t('hr.shifts.date')} />
      <TimeRangeFields
        form={form}
        startName="start"
        endName="end"
        endPlaceholder={t('hr.shifts.inProgress')}
      />
      <Row>
        <Button variant="danger" icon="trash-outline" label={t('hr.shifts.delete')} onPress={removeShift} />
      </Row>
    </FormSheet>
  );
}
