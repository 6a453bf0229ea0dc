import { MINUTE_MS } from './dates.js';

export const MAX_ENTRY_MINUTES = 24 * 60;
export const TIME_INCREMENTS = [1, 5, 6, 10, 15, 30, 60];

const MAX_DURATION_TEXT_LENGTH = 40;
const HOUR_UNIT = '(?:hours?|hrs?|h)';
const MINUTE_UNIT = '(?:minutes?|mins?|m)';

// Each pattern captures the hours, then the minutes. A bare decimal such as `1.5` could be either unit.
const DURATION_PATTERNS = [
  new RegExp(`^()(\\d+) ?${MINUTE_UNIT}?$`),
  /^(\d*):([0-5]\d)$/,
  new RegExp(`^(\\d*[.,]\\d+|\\d+) ?${HOUR_UNIT}()$`),
  new RegExp(`^(\\d+) ?${HOUR_UNIT} ?([0-5]?\\d) ?${MINUTE_UNIT}?$`),
];

/** Returns the minutes from `startMs` to `endMs`, rounded up to a multiple of `increment`. */
export function roundedMinutes(startMs, endMs, increment = 6) {
  const elapsedMinutes = Math.ceil(Math.max(0, endMs - startMs) / MINUTE_MS);
  return Math.ceil(elapsedMinutes / increment) * increment;
}

/** Reads `90`, `1:30`, `1.5h` or `1h 30m` as whole minutes. Returns `null` when `text` is not a duration. */
export function parseDuration(text) {
  if (text.length > MAX_DURATION_TEXT_LENGTH) return null;
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return null;
  const [, hours, minutes] = match;
  return Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
}
