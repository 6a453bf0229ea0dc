import { listDates } from './dates.js';
import { CommandError } from './errors.js';
import { isOverlong } from './timeEntries.js';

export const MAX_WEEK_ENTRY_COUNT = 500;

export function listWeekDates(weekStart) {
  return listDates(weekStart, 7);
}

export function getTimesheetPath(memberId, weekStart) {
  return `timesheets/${memberId}_${weekStart}`;
}

/** Returns `open`, `submitted` or `approved`. A week that was never submitted has no `timesheet`. */
export function getWeekStatus(timesheet) {
  return timesheet?.status ?? 'open';
}

export function isWeekLocked(timesheet) {
  return getWeekStatus(timesheet) !== 'open';
}

/** Returns why `entry` cannot change: `invoiced`, `submitted` or `approved`; or `null` when it can. */
export function getLockReason(entry, timesheet) {
  if (entry.invoiceId) return 'invoiced';
  return isWeekLocked(timesheet) ? timesheet.status : null;
}

/** Returns the changes to a locked `timesheet` when the late entry `added` replaces `removed`. Both are optional. */
export function getLateEntryChanges(timesheet, { added, removed }) {
  const getTotal = (field) => timesheet[field] + (added?.[field] ?? 0) - (removed?.[field] ?? 0);
  return {
    minutes: getTotal('minutes'),
    billableMinutes: getTotal('billableMinutes'),
    hasLateEntries: true,
    awaitsApproval: true,
  };
}

/** Returns the CommandError that prevents a week of `entries` from being submitted, or `null`. */
export function findSubmitError(entries) {
  if (entries.length > MAX_WEEK_ENTRY_COUNT) {
    return new CommandError('too-many', `A week can have at most ${MAX_WEEK_ENTRY_COUNT} entries.`);
  }
  if (entries.some(isOverlong)) {
    return new CommandError('too-long', 'An entry in that week is over 24 hours. Correct its end first.');
  }
  return null;
}
