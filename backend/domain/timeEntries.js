import { Big } from 'big.js';
import { getWeekStart, getZonedDate, MINUTE_MS } from './dates.js';
import { MAX_ENTRY_MINUTES, roundedMinutes } from './time.js';

/** The fields that an entry or a timer copies from its `ticket`, which may be `null`. */
export function getTicketFields(ticket) {
  return {
    ticketId: ticket?.id ?? null,
    ticketNumber: ticket?.number ?? null,
    ticketSubject: ticket?.subject ?? null,
    clientId: ticket?.clientId ?? null,
    clientName: ticket?.clientName ?? null,
  };
}

// A period is `{ start, end }`, which is rounded up, or `{ start, minutes }`, which stays as typed.
function getPeriodFields({ start, end = null, minutes }, { timeZone, timeIncrement }) {
  const date = getZonedDate(start, timeZone);
  return {
    start,
    end,
    minutes: end === null ? minutes : roundedMinutes(start, end, timeIncrement),
    date,
    weekStart: getWeekStart(date),
    isEndInferred: false,
  };
}

function getBillableMinutes({ billable, minutes }) {
  return billable ? minutes : 0;
}

export function getPeriodEndingAt(endedAt, minutes) {
  return { start: endedAt - minutes * MINUTE_MS, minutes };
}

/** Returns an entry with no rate and no lock; the server adds those. */
export function buildTimeEntry({ period, workType, billable, note }, ticketFields, { member, workspace }) {
  const periodFields = getPeriodFields(period, workspace);
  return {
    memberId: member.id,
    ...ticketFields,
    ...periodFields,
    workType,
    billable,
    billableMinutes: getBillableMinutes({ billable, minutes: periodFields.minutes }),
    note,
    tier: null,
    rate: null,
    locked: false,
    needsReview: false,
    invoiceId: null,
  };
}

/** Returns the fields that `changes` alters in `entry`. `ticket` is the one that `changes.ticketId` names. */
export function getEntryChanges(entry, { period, ticketId, ...details }, { ticket, workspace }) {
  const fields = {
    ...details,
    ...(period && getPeriodFields(period, workspace)),
    ...(ticketId !== undefined && getTicketFields(ticket)),
  };
  return { ...fields, billableMinutes: getBillableMinutes({ ...entry, ...fields }) };
}

/** Only a timer that was left running can exceed MAX_ENTRY_MINUTES. `entry` may be `null`. */
export function isOverlong(entry) {
  return entry?.minutes > MAX_ENTRY_MINUTES;
}

/** An entry that is still in the outbox has not had its rate looked up. */
export function isRateMissing(entry) {
  return entry.billable && entry.rate === null && !entry.pending;
}

/** Returns `minutes`, `billableMinutes` and the decimal `amount` of the billable entries that have a rate. */
export function sumEntries(entries) {
  const rateMinutes = entries.reduce(
    (total, entry) => total.plus(Big(entry.rate ?? 0).times(entry.billableMinutes)),
    Big(0),
  );
  return {
    minutes: entries.reduce((total, entry) => total + entry.minutes, 0),
    billableMinutes: entries.reduce((total, entry) => total + entry.billableMinutes, 0),
    amount: rateMinutes.div(60).toFixed(2, Big.roundHalfUp),
  };
}

/**
 * True when two periods share at least a minute. Pickers drop the seconds that timers keep, so less than
 * that is not an overlap. A typed duration has no `end` and overlaps nothing.
 */
function hasOverlap(left, right) {
  if (!left.end || !right.end) return false;
  return Math.min(left.end, right.end) - Math.max(left.start, right.start) >= MINUTE_MS;
}

export function findOverlappingEntry(entry, entries) {
  return entries.find((other) => other.id !== entry.id && hasOverlap(entry, other)) ?? null;
}
