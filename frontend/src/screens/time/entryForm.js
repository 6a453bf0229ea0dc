import { entryDetailsSchema, periodSchema } from '@rovedesk/backend/domain/commands/time.js';
import { getZonedParts } from '@rovedesk/backend/domain/dates.js';
import { clockTimeSchema, dateSchema, idSchema } from '@rovedesk/backend/domain/schemas.js';
import { isOverlong } from '@rovedesk/backend/domain/timeEntries.js';
import { resolveRangePeriod, resolveTypedPeriod } from '@rovedesk/backend/domain/timePeriods.js';
import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { formatDuration } from '../../utils/format';

const rangeSchema = z.object({ startTime: clockTimeSchema, endTime: clockTimeSchema });

const valuesSchema = entryDetailsSchema.extend({
  ticketId: idSchema.nullable(),
  date: dateSchema,
  isRange: z.boolean(),
  duration: z.string(),
  startTime: clockTimeSchema.nullable(),
  endTime: clockTimeSchema.nullable(),
});

/** The end of a timer that was left running is blank, so that any time picked is a correction. */
export function getEntryFormValues(entry, timeZone) {
  const { ticketId, date, workType, billable, note, start, end, minutes } = entry;
  const getClockTime = (instant) => getZonedParts(instant, timeZone).clockTime;
  return {
    ticketId,
    date,
    workType,
    billable,
    note,
    isRange: Boolean(end),
    duration: minutes ? formatDuration(minutes) : '',
    startTime: end ? getClockTime(start) : null,
    endTime: end && !isOverlong(entry) ? getClockTime(end) : null,
  };
}

/** Turns the form's values into the fields of timeEntryCommands. `entry` is the one being edited, if any. */
export function createEntryFormSchema(timeZone, entry) {
  return valuesSchema.transform(({ date, isRange, duration, startTime, endTime, ...fields }, context) => {
    function rejectField(name, error) {
      context.issues.push({ code: 'custom', path: [name], message: error.issues[0].message });
      return z.NEVER;
    }

    if (isRange && endTime === null && isOverlong(entry)) return fields;
    const range = rangeSchema.safeParse({ startTime, endTime });
    if (isRange && !range.success) return rejectField(range.error.issues[0].path[0], range.error);

    const period = periodSchema.safeParse(
      isRange
        ? resolveRangePeriod({ date, startTime, endTime }, timeZone, entry)
        : resolveTypedPeriod({ date, minutes: duration }, timeZone, entry?.start ?? Date.now()),
    );
    if (!period.success) return rejectField(isRange ? 'endTime' : 'duration', period.error);
    return { ...fields, period: period.data };
  });
}

/** Returns those of the form's `fields` that differ from `entry`. */
export function getChangedFields(entry, fields) {
  const { start, end, minutes } = entry;
  const previous = { ...entry, period: end ? { start, end } : { start, minutes } };
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isEqual(value, previous[name])),
  );
}
