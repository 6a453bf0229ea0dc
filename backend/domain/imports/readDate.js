import { dateSchema } from '../schemas.js';

const MAX_DATE_TEXT_LENGTH = 60;
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ');
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]* /;
const TIME_PATTERN = /(t|,? )\d{1,2}:\d{2}.*$/;

function buildDate(year, month, day) {
  const century = Number(year) < 70 ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

function findMonth(word) {
  const index = word.length < 3 ? -1 : MONTH_NAMES.findIndex((name) => name.startsWith(word));
  return index === -1 ? null : String(index + 1);
}

/** Returns the date that `text` is under each order, `dayFirst` and `monthFirst`, or `null` under one that fails. */
function listReadings(text) {
  const createReadings = (dayFirst, monthFirst = dayFirst) => ({ dayFirst, monthFirst });
  if (text.length > MAX_DATE_TEXT_LENGTH) return createReadings(null);
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3');
  const parts = dateText.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length !== 3) return createReadings(null);

  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return createReadings(buildDate(first, findMonth(second) ?? second, third));
  if (findMonth(first)) return createReadings(buildDate(third, findMonth(first), second));
  if (findMonth(second)) return createReadings(buildDate(third, findMonth(second), first));
  // In `27-03-10` the year could be at either end.
  if (third.length === 2 && dateText.includes('-')) return createReadings(null);
  return createReadings(buildDate(third, second, first), buildDate(third, first, second));
}

/** Returns the order that some of `texts` need and none contradicts, or `null`. */
export function detectDateOrder(texts) {
  const readings = texts.map(listReadings);
  const needsDayFirst = readings.some(({ dayFirst, monthFirst }) => dayFirst && !monthFirst);
  const needsMonthFirst = readings.some(({ dayFirst, monthFirst }) => monthFirst && !dayFirst);
  if (needsDayFirst === needsMonthFirst) return null;
  return needsDayFirst ? 'dayFirst' : 'monthFirst';
}

/** Returns `{ value }`, or `{ message }`, with `ambiguousDate` when `text` could be two dates and `dateOrder` is `null`. */
export function readDate(text, dateOrder) {
  const readings = listReadings(text);
  const dates = [...new Set(Object.values(readings))].filter(Boolean);
  if (dates.length === 0)
    return {
      message: `"${text.slice(0, MAX_DATE_TEXT_LENGTH)}" is not a date. Format it as one, like 2030-03-25.`,
    };
  if (dates.length === 1) return { value: dates[0] };
  if (dateOrder) return { value: readings[dateOrder] };
  return {
    message: `"${text}" could have the day or the month first.`,
    ambiguousDate: { text, ...readings },
  };
}
