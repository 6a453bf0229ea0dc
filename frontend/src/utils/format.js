import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';

export const DEVICE_LOCALE = getLocales()[0].languageTag;
const { uses24hourClock } = getCalendars()[0];

// Creating a formatter is a slow native call on Hermes.
const numberFormatters = new Map();

const createFormatter = (options) => new Intl.DateTimeFormat(DEVICE_LOCALE, options);
const timeFormatter = createFormatter({
  hour: 'numeric',
  minute: '2-digit',
  ...(typeof uses24hourClock === 'boolean' && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
});
const DATE_FORMATTERS = {
  weekday: createFormatter({ weekday: 'short' }),
  short: createFormatter({ day: 'numeric', month: 'short' }),
  day: createFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
  full: createFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
  month: createFormatter({ month: 'long', year: 'numeric' }),
};

/**
 * Formats an instant in the device's zone, or a `YYYY-MM-DD` date, which is the same day in every zone.
 * `style` is `weekday`, `short`, `day`, `full` or `month`.
 */
export function formatDate(value, style = 'full') {
  return DATE_FORMATTERS[style].format(typeof value === 'string' ? parseISO(value) : value);
}

export function formatDateRange({ from, to }) {
  if (from === to) return formatDate(from);
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'short' : 'full')} – ${formatDate(to)}`;
}

/** Formats an instant in the device's zone, or an `HH:mm` clock time. */
export function formatTime(value) {
  return timeFormatter.format(typeof value === 'string' ? parseISO(`2000-01-01T${value}`) : value);
}

export function formatDateTime(instant) {
  const isThisYear = new Date(instant).getFullYear() === new Date().getFullYear();
  return `${formatDate(instant, isThisYear ? 'day' : 'full')}, ${formatTime(instant)}`;
}

/** The shortest unambiguous form for a list row: a time today, then a weekday, then a date. */
export function formatListTime(instant, now = Date.now()) {
  const ageInDays = differenceInCalendarDays(now, instant);
  if (ageInDays === 0) return formatTime(instant);
  if (ageInDays === 1) return t('common.yesterday');
  if (ageInDays > 1 && ageInDays < 7) return formatDate(instant, 'weekday');
  return formatDate(instant, Math.abs(ageInDays) < 300 ? 'short' : 'full');
}

export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
}

/** `amount` is a decimal string, such as `380.00`. It is never rounded, even in a currency with no cents. */
export function formatMoney(amount, currency) {
  return formatNumber(Number(amount), { style: 'currency', currency, maximumFractionDigits: 3 });
}

export function formatNumber(value, options) {
  const key = JSON.stringify(options);
  if (!numberFormatters.has(key)) numberFormatters.set(key, new Intl.NumberFormat(DEVICE_LOCALE, options));
  return numberFormatters.get(key).format(value);
}

export function formatPercent(percent) {
  return percent === null ? t('common.noValue') : formatNumber(percent / 100, { style: 'percent' });
}

export function formatMeanDuration(minutes) {
  return minutes === null ? t('common.noValue') : formatDuration(minutes);
}

/** A list's count line, such as "30+ assets", from the plural string `key`. */
export function formatResultCount(key, { records, hasMore, status }) {
  if (status !== 'ready') return null;
  return t(key, { count: records.length, suffix: hasMore ? '+' : '' });
}

export function formatFileSize(byteCount) {
  const kilobytes = Math.max(1, Math.round(byteCount / 1024));
  if (kilobytes < 1000) return t('common.kilobytes', { size: kilobytes });
  return t('common.megabytes', { size: formatNumber(kilobytes / 1024, { maximumFractionDigits: 1 }) });
}

/** Returns the `YYYY-MM-DD` date of a Date or instant in the device's zone. */
export function toDeviceDate(value) {
  return lightFormat(value, 'yyyy-MM-dd');
}

/** Returns the `HH:mm` clock time of `instant` in the device's zone. */
export function toDeviceClockTime(instant) {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant of `clockTime` on `date` in the device's zone. */
export function toDeviceInstant(date, clockTime) {
  return parseISO(`${date}T${clockTime}`).getTime();
}

export function formatTimeZone(timeZone) {
  return timeZone.replaceAll('_', ' ');
}

/** Joins the truthy `parts` of a caption with middle dots. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins one or two `names`, and counts the rest of a longer list. */
export function formatNames(names) {
  const [first, second] = names;
  if (names.length === 1) return first;
  if (names.length === 2) return t('common.twoNames', { first, second });
  return t('common.manyNames', { first, otherCount: names.length - 1 });
}
