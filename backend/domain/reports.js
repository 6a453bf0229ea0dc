import { addMonths, getPeriodStartMonth, MONTHS_PER_QUARTER } from './periods.js';

// A report's `month` is the first month of its period.
export const REPORT_MONTH_COUNTS = { monthly: 1, qbr: MONTHS_PER_QUARTER };
export const REPORT_KINDS = Object.keys(REPORT_MONTH_COUNTS);

/** A QBR lists the warranties and contracts that end or renew within this many days. */
export const LOOKAHEAD_DAYS = 180;
export const AGEING_ASSET_YEARS = 4;

const MAX_REPORT_AGE_MONTHS = 24;

/** There is one report for each kind, period and client. A `clientId` of `null` covers every client. */
export function getReportId({ kind, month, clientId }) {
  return [kind, month, clientId].filter(Boolean).join('_');
}

/** Returns the `month` of each period that a report can cover, starting with the one that contains `today`. */
export function listReportMonths(kind, today) {
  const monthCount = REPORT_MONTH_COUNTS[kind];
  const currentMonth = getPeriodStartMonth(today, monthCount);
  return Array.from({ length: MAX_REPORT_AGE_MONTHS / monthCount + 1 }, (_, index) =>
    addMonths(currentMonth, -index * monthCount),
  );
}

/** Returns the `month` of the latest period that ended before `today`. */
export function getLastCompleteMonth(kind, today) {
  return listReportMonths(kind, today)[1];
}

export function getQuarterParts(month) {
  const [year, monthNumber] = month.split('-');
  return { quarter: Math.ceil(monthNumber / MONTHS_PER_QUARTER), year };
}
