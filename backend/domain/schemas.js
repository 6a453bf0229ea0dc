import * as z from 'zod';

export const idSchema = z.string('Choose one.').regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Choose one.');

/** Milliseconds since the Unix epoch, up to the year 2200. */
export const instantSchema = z.number('Choose a time.').int().min(0).max(Date.UTC(2200, 0));

/** A calendar date as `YYYY-MM-DD`, with no time zone. */
export const dateSchema = z.iso.date('Choose a date.');

/** A time of day as `HH:mm`. */
export const clockTimeSchema = z
  .string('Choose a time.')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.');

export const emailSchema = z
  .string('Enter an email address.')
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .regex(
    /^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/,
    'Enter a valid email address.',
  );

export function createTextSchema(maxLength) {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export function createRequiredTextSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** An object with `otherFields` and the inclusive dates `fromDate` and `toDate`. */
export function createDateRangeSchema(otherFields = {}) {
  return z
    .object({ fromDate: dateSchema, toDate: dateSchema, ...otherFields })
    .refine(({ fromDate, toDate }) => fromDate <= toDate, {
      path: ['toDate'],
      message: 'Choose a date on or after the first one.',
    });
}
