import { addDays, getZonedDate, getZonedParts, toInstant } from './dates.js';

// Pickers drop seconds, so an instant whose date and clock time were not changed is kept exactly.
function resolveInstant(date, clockTime, timeZone, previousInstant) {
  const previous = previousInstant && getZonedParts(previousInstant, timeZone);
  const isUnchanged = previous?.date === date && previous.clockTime === clockTime;
  return isUnchanged ? previousInstant : toInstant(date, clockTime, timeZone);
}

/** Returns `{ start, end }`. An `endTime` before `startTime` is on the next day. `entry` is the one being edited. */
export function resolveRangePeriod({ date, startTime, endTime }, timeZone, entry) {
  const endDate = endTime < startTime ? addDays(date, 1) : date;
  return {
    start: resolveInstant(date, startTime, timeZone, entry?.start),
    end: resolveInstant(endDate, endTime, timeZone, entry?.end),
  };
}

/** Returns `{ start, minutes }`. `start` only dates and orders the entry: it is `instant` if that is on `date`. */
export function resolveTypedPeriod({ date, minutes }, timeZone, instant) {
  const start = getZonedDate(instant, timeZone) === date ? instant : toInstant(date, '12:00', timeZone);
  return { start, minutes };
}
