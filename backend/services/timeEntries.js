import { buildTimeEntry, getPeriodEndingAt, getTicketFields } from '../domain/timeEntries.js';
import { buildIdleTimer, buildTimerEntry, getTimerPath } from '../domain/timers.js';
import { getLateEntryChanges, getTimesheetPath, isWeekLocked } from '../domain/timesheets.js';
import { getRateFields } from './rates.js';
import { getTicket } from './tickets.js';

export function getEntryTicket(store, ticketId) {
  return ticketId ? getTicket(store, ticketId) : null;
}

/** Saves `entry` with its rate. One that reaches a locked week is kept, and the week goes back for review. */
async function createTimeEntry({ store }, id, entry) {
  const timesheetPath = getTimesheetPath(entry.memberId, entry.weekStart);
  const [timesheet, rateFields] = await Promise.all([store.get(timesheetPath), getRateFields(store, entry)]);
  const isLate = isWeekLocked(timesheet);
  store.create(`timeEntries/${id}`, { ...entry, ...rateFields, locked: isLate, needsReview: isLate });
  if (isLate) store.update(timesheetPath, getLateEntryChanges(timesheet, { added: entry }));
}

/** Saves the entry of a `running` timer, with its ticket's current client. */
export async function saveTimerEntry(context, running, { isEndInferred = false, ...stop }) {
  const ticketFields = getTicketFields(await getEntryTicket(context.store, running.ticketId));
  const entry = buildTimerEntry({ ...running, ...ticketFields }, stop, context);
  await createTimeEntry(context, running.entryId, { ...entry, isEndInferred });
}

/** Stops the caller's timer and returns true, or returns false when `entryId` is not the one running. */
export async function stopRunningTimer(context, { entryId, ...stop }) {
  const { store, member } = context;
  const running = (await store.get(getTimerPath(member.id)))?.running;
  if (running?.entryId !== entryId) return false;
  await saveTimerEntry(context, running, stop);
  store.set(getTimerPath(member.id), buildIdleTimer(member.id));
  return true;
}

export async function addTimeEntry(context, { id, ticketId, ...fields }) {
  const ticket = await getEntryTicket(context.store, ticketId);
  await createTimeEntry(context, id, buildTimeEntry(fields, getTicketFields(ticket), context));
}

/** Logs a parsed loggedTimeSchema on `ticketId`. A timer that was already stopped is not logged again. */
export async function logTime(context, { id, ticketId, isTimer, minutes, endedAt, ...details }) {
  if (isTimer) await stopRunningTimer(context, { entryId: id, stoppedAt: endedAt, details });
  else await addTimeEntry(context, { id, ticketId, ...details, period: getPeriodEndingAt(endedAt, minutes) });
}
