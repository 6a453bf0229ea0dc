import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { addDays, countDaysBetween } from './dates.js';
import { toCents } from './money.js';
import { deleteRecord, setRecord } from './patches.js';

const RENEWAL_ALERT_DAYS = [60, 30, 7];
const MAX_PAST_TERM_COUNT = 50;

const listAlertDates = (renewalDate) => RENEWAL_ALERT_DAYS.map((dayCount) => addDays(renewalDate, -dayCount));

/** Returns the first alert date after `date`, or `null` when none is left. */
export function getNextAlertDate(renewalDate, date) {
  return listAlertDates(renewalDate).find((alertDate) => alertDate > date) ?? null;
}

/** The fields to store for `input`. `contract` is `null` for a new one. A new renewal date restarts the alerts. */
export function getContractChanges(contract, { id, ...input }) {
  const isRescheduled = input.renewalDate !== contract?.renewalDate;
  return {
    ...input,
    valueCents: toCents(input.value),
    ...(isRescheduled && { nextAlertDate: listAlertDates(input.renewalDate)[0] }),
  };
}

export function buildContract(input, { client, member, now }) {
  return {
    ...getContractChanges(null, input),
    clientName: client?.name ?? null,
    status: 'active',
    authorId: member.id,
    renewalQuoteId: null,
    pastTerms: [],
    createdAt: now,
  };
}

/** Moves `contract` to the term in `input` and keeps the current term as history. */
export function getRenewalChanges(contract, input) {
  const { start, end, value } = contract;
  return {
    ...getContractChanges(contract, input),
    status: 'active',
    renewalQuoteId: null,
    pastTerms: [{ start, end, value }, ...contract.pastTerms].slice(0, MAX_PAST_TERM_COUNT),
  };
}

/** The patch that keeps the `renewals` copy of `contract`, which has no money in it, up to date. */
export function getRenewalPatch({ id, status, clientId, clientName, title, renewalDate }) {
  const path = `renewals/${id}`;
  if (status !== 'active') return deleteRecord(path);
  return setRecord(path, { contractId: id, clientId, clientName, title, date: renewalDate });
}

/** Returns the last day of a term of `monthCount` months from `start`. */
export function getTermEnd(start, monthCount) {
  return addDays(lightFormat(addMonths(parseISO(start), monthCount), 'yyyy-MM-dd'), -1);
}

/** Returns the renewal date of `newTerm` that keeps the notice between `renewalDate` and `end`. */
export function shiftRenewalDate({ end, renewalDate }, newTerm) {
  const shiftedDate = addDays(newTerm.end, countDaysBetween(end, renewalDate));
  return shiftedDate < newTerm.start ? newTerm.start : shiftedDate;
}

/** The term after the contract's own: as long, in months where it is whole months, with the same notice. */
export function getNextTerm({ start, end, renewalDate }) {
  const nextStart = addDays(end, 1);
  const monthCount = differenceInCalendarMonths(parseISO(nextStart), parseISO(start));
  const nextEnd =
    getTermEnd(start, monthCount) === end
      ? getTermEnd(nextStart, monthCount)
      : addDays(nextStart, countDaysBetween(start, end));
  const nextTerm = { start: nextStart, end: nextEnd };
  return { ...nextTerm, renewalDate: shiftRenewalDate({ end, renewalDate }, nextTerm) };
}
