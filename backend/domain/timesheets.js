import { addDays } from './dates.js';

export const MAX_WEEK_ENTRY_COUNT = 500;

export function listWeekDates(weekStart) {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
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
