import { addDays, DAY_MS, getZonedDate, getZonedParts, toInstant } from './dates.js';

/**
 * Returns `{ start, end }`. An `endTime` before `startTime` is on the next day. Pickers drop seconds and
 * cannot tell a repeated hour apart, so an unchanged time keeps the instant of `entry`, the one being edited.
 */
export function resolveRangePeriod({ date, startTime, endTime }, timeZone, entry) {
  const hasClockTime = (instant, clockTime) => getZonedParts(instant, timeZone).clockTime === clockTime;
  const isSameDate = Boolean(entry?.end) && getZonedDate(entry.start, timeZone) === date;
  const start =
    isSameDate && hasClockTime(entry.start, startTime) ? entry.start : toInstant(date, startTime, timeZone);

  const isEndUnchanged = isSameDate && hasClockTime(entry.end, endTime);
  if (isEndUnchanged && entry.end > start && entry.end - start <= DAY_MS) return { start, end: entry.end };
  return { start, end: toInstant(endTime < startTime ? addDays(date, 1) : date, endTime, timeZone) };
}

/** Returns `{ start, minutes }`. `start` only dates and orders the entry: it is `instant` if that is on `date`. */
export function resolveTypedPeriod({ date, minutes }, timeZone, instant) {
  const start = getZonedDate(instant, timeZone) === date ? instant : toInstant(date, '12:00', timeZone);
  return { start, minutes };
}
