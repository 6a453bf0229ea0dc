import { addDays, countDaysBetween } from './dates.js';

// A month is `YYYY-MM`. A range is `{ from, to }`: two dates, both inclusive.

export const MONTHS_PER_QUARTER = 3;

export function getMonth(date) {
  return date.slice(0, 7);
}

export function addMonths(month, monthCount) {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns the first month of the calendar period of `monthCount` months that contains `date`. */
export function getPeriodStartMonth(date, monthCount) {
  return addMonths(getMonth(date), -(new Date(date).getUTCMonth() % monthCount));
}

export function getMonthsRange(firstMonth, monthCount = 1) {
  return { from: `${firstMonth}-01`, to: addDays(`${addMonths(firstMonth, monthCount)}-01`, -1) };
}

export function countRangeDays({ from, to }) {
  return countDaysBetween(from, to) + 1;
}

export function truncateRange({ from, to }, lastDate) {
  return { from, to: to < lastDate ? to : lastDate };
}

/** Splits `range` into consecutive ranges of `dayCount` days. The last may be shorter. */
export function splitRange(range, dayCount) {
  return Array.from({ length: Math.ceil(countRangeDays(range) / dayCount) }, (_, index) => {
    const from = addDays(range.from, index * dayCount);
    return truncateRange({ from, to: addDays(from, dayCount - 1) }, range.to);
  });
}

function getCurrentRange(today, monthCount) {
  return { from: `${getPeriodStartMonth(today, monthCount)}-01`, to: today };
}

function getPreviousRange(today, monthCount) {
  return getMonthsRange(addMonths(getPeriodStartMonth(today, monthCount), -monthCount), monthCount);
}

const RANGE_BUILDERS_BY_PERIOD = {
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  last30Days: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: (today) => getCurrentRange(today, 1),
  lastMonth: (today) => getPreviousRange(today, 1),
  thisQuarter: (today) => getCurrentRange(today, MONTHS_PER_QUARTER),
  lastQuarter: (today) => getPreviousRange(today, MONTHS_PER_QUARTER),
};

export const DASHBOARD_PERIODS = Object.keys(RANGE_BUILDERS_BY_PERIOD);

export function getDashboardRange(period, today) {
  return RANGE_BUILDERS_BY_PERIOD[period](today);
}
