import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

// An instant is epoch milliseconds. A date is `YYYY-MM-DD`. A clock time is `HH:mm`.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formattersByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formattersByTimeZone.set(timeZone, formatter);
  }
  return formattersByTimeZone.get(timeZone);
}

export function isValidTimeZone(timeZone) {
  try {
    return Boolean(timeZone && getFormatter(timeZone));
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

/** Returns the `date` and `clockTime` that `instant` has in `timeZone`. */
export function getZonedParts(instant, timeZone) {
  const [month, day, year, hour, minute] = getFormatter(timeZone).format(instant).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, clockTime: `${hour}:${minute}` };
}

export function getZonedDate(instant, timeZone) {
  return getZonedParts(instant, timeZone).date;
}

/** Formats `instant` as `YYYY-MM-DD HH:mm` in `timeZone`. */
export function formatZonedDateTime(instant, timeZone) {
  const { date, clockTime } = getZonedParts(instant, timeZone);
  return `${date} ${clockTime}`;
}

/** Returns the instant at which `timeZone` shows `clockTime` on `date`. */
export function toInstant(date, clockTime, timeZone) {
  return fromZonedTime(`${date}T${clockTime}:00`, timeZone).getTime();
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function listDates(firstDate, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}
