import { addDays, countDaysBetween, getWeekday, listDates } from './dates.js';
import { CommandError } from './errors.js';

export const TIME_OFF_TYPES = ['holiday', 'sick', 'personal', 'training'];
export const MAX_TIME_OFF_DAYS = 366;

export function buildTimeOff({ from, to, type, note }, { member, now }) {
  return {
    memberId: member.id,
    from,
    to,
    type,
    note,
    status: 'requested',
    decidedBy: null,
    decidedAt: null,
    decisionNote: '',
    createdAt: now,
  };
}

/** Counts the dates from `from` through `to` on which the workspace is open. */
export function countWorkingDays({ from, to }, { businessHours }) {
  const dates = listDates(from, countDaysBetween(from, to) + 1);
  return dates.filter((date) => businessHours.days.includes(getWeekday(date))).length;
}

export function coversDate({ from, to }, date) {
  return from <= date && date <= to;
}

export function canCancelTimeOff({ status, to }, today) {
  return status === 'requested' || (status === 'approved' && to >= today);
}

export function hasTakenDays({ status, from }, today) {
  return status === 'approved' && from < today;
}

/** Cancelling leave that is under way keeps the days already taken. */
export function getCancellationChanges(request, today) {
  return hasTakenDays(request, today) ? { to: addDays(today, -1) } : { status: 'cancelled' };
}

export function assertNoOverlap(overlappingRequests) {
  if (overlappingRequests.length > 0) {
    throw new CommandError('overlap', 'You already have time off on some of those days.', 'from');
  }
}
