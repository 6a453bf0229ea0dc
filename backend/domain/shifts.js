import { getZonedDate, HOUR_MS, MINUTE_MS } from './dates.js';
import { CommandError } from './errors.js';

export const MAX_SHIFT_MS = 24 * HOUR_MS;

/** Returns the time fields of a shift. `end` is `null` while the member is clocked in. */
export function buildShiftTimes({ start, end }, timeZone) {
  return { start, end: end === null ? null : Math.max(start, end), date: getZonedDate(start, timeZone) };
}

/** The earliest clock-out stands, so the result does not depend on the order in which devices sync. */
export function getClockOutTime(shift, clockedOutAt) {
  return Math.max(shift.start, Math.min(shift.end ?? Infinity, clockedOutAt));
}

export function countShiftMinutes({ start, end }, now) {
  return Math.max(0, Math.floor(((end ?? now) - start) / MINUTE_MS));
}

/** Returns the fields that a correction writes. An `end` of `null` keeps the end that `shift` has. */
export function getCorrectionFields(shift, { start, end }, { workspace, now }) {
  return { ...buildShiftTimes({ start, end: end ?? shift.end }, workspace.timeZone), correctedAt: now };
}

export function assertShiftIsInPast({ start, end }, now) {
  if (start > now) throw new CommandError('invalid', 'A shift cannot start in the future.', 'start');
  if (end > now) throw new CommandError('invalid', 'A shift cannot end in the future.', 'end');
}
