import { HOUR_MS } from './dates.js';
import { buildTimeEntry, getTicketFields } from './timeEntries.js';

export const TIMER_REMINDER_DELAY_MS = 4 * HOUR_MS;

// A member's timer document is `{ memberId, running, remindAt }`. It is never deleted, so that its
// `writtenAt` can tell every device that a stop is newer than the start in its outbox.

export function getTimerPath(memberId) {
  return `timers/${memberId}`;
}

export function buildIdleTimer(memberId) {
  return { memberId, running: null, remindAt: null };
}

/** `entryId` is the id of the entry that stopping will create. */
export function buildStartedTimer(memberId, { entryId, startedAt, workType }, ticket) {
  return {
    memberId,
    running: { entryId, startedAt, workType, ...getTicketFields(ticket) },
    remindAt: startedAt + TIMER_REMINDER_DELAY_MS,
  };
}

/** The stopping device's clock can be behind the starting device's, so `end` is kept after `start`. */
export function getTimerPeriod(startedAt, stoppedAt) {
  return { start: startedAt, end: Math.max(stoppedAt, startedAt + 1) };
}

/** Returns the entry of a `running` timer. `details` may set `workType`, `billable` and `note`. */
export function buildTimerEntry(running, { stoppedAt, details }, context) {
  const { entryId, startedAt, workType, ...ticketFields } = running;
  const period = getTimerPeriod(startedAt, stoppedAt);
  return buildTimeEntry({ workType, billable: true, note: '', ...details, period }, ticketFields, context);
}
