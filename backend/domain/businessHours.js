import { addDays, getWeekday, getZonedDate, toInstant } from './dates.js';

/** Returns the first opening period, as `{ start, end }` instants, that ends after `instant`. */
function findBusinessPeriod(instant, { businessHours, timeZone }) {
  const firstDate = getZonedDate(instant, timeZone);
  for (let dayOffset = 0; dayOffset <= 14; dayOffset += 1) {
    const date = addDays(firstDate, dayOffset);
    if (!businessHours.days.includes(getWeekday(date))) continue;
    const start = toInstant(date, businessHours.start, timeZone);
    const end = toInstant(date, businessHours.end, timeZone);
    if (end > Math.max(start, instant)) return { start, end };
  }
  throw new Error(`businessHours has no opening period: ${JSON.stringify(businessHours)}`);
}

/** Returns the instant at which `durationMs` of business time has elapsed since `startAt`. */
export function addBusinessTime(startAt, durationMs, workspace) {
  let cursor = startAt;
  let remainingMs = durationMs;
  while (remainingMs > 0) {
    const period = findBusinessPeriod(cursor, workspace);
    const start = Math.max(cursor, period.start);
    cursor = Math.min(start + remainingMs, period.end);
    remainingMs -= cursor - start;
  }
  return cursor;
}

/** Returns the milliseconds of business time between two instants. */
export function measureBusinessTime(startAt, endAt, workspace) {
  let cursor = startAt;
  let totalMs = 0;
  while (cursor < endAt) {
    const period = findBusinessPeriod(cursor, workspace);
    totalMs += Math.max(0, Math.min(endAt, period.end) - Math.max(cursor, period.start));
    cursor = period.end;
  }
  return totalMs;
}

/** Returns the first instant after `now` at which the desk opens. */
export function getNextWorkingMorning(now, workspace) {
  const period = findBusinessPeriod(now, workspace);
  return period.start > now ? period.start : findBusinessPeriod(period.end, workspace).start;
}
