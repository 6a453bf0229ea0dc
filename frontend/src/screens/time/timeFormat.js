import { addDays, countDaysBetween, getZonedParts } from '@rovedesk/backend/domain/dates.js';
import { t } from 'i18next';
import { formatDate, formatDuration, formatTime } from '../../utils/format';
import { formatSubject } from '../ticket/ticketLabels';

const padNumber = (value) => String(value).padStart(2, '0');

/** Formats `elapsedMs` as `H:MM:SS`. */
export function formatElapsed(elapsedMs) {
  const seconds = Math.floor(Math.max(0, elapsedMs) / 1000);
  return `${Math.floor(seconds / 3600)}:${padNumber(Math.floor(seconds / 60) % 60)}:${padNumber(seconds % 60)}`;
}

/** Names the ticket of an entry or a timer. A ticket that was created offline has no number yet. */
export function formatTicketTitle({ ticketId, ticketNumber, ticketSubject }) {
  if (!ticketId) return t('time.noTicket');
  const subject = formatSubject({ subject: ticketSubject });
  return ticketNumber ? `#${ticketNumber} ${subject}` : subject;
}

/** Formats an entry's start and end in `timeZone`, the zone that decides which day it belongs to. */
export function formatEntryRange({ start, end }, timeZone) {
  const startParts = getZonedParts(start, timeZone);
  const endParts = getZonedParts(end, timeZone);
  return t('time.range', {
    start: formatTime(startParts.clockTime),
    end: formatTime(endParts.clockTime),
    count: countDaysBetween(startParts.date, endParts.date),
  });
}

export function formatWeek(weekStart) {
  return `${formatDate(weekStart, 'short')} – ${formatDate(addDays(weekStart, 6), 'full')}`;
}

export function formatTotals({ minutes, billableMinutes }) {
  return t('time.totals', { total: formatDuration(minutes), billable: formatDuration(billableMinutes) });
}

/** Formats `minutes` as `H:MM`, for columns that are too narrow for units. */
export function formatHours(minutes) {
  return minutes === 0 ? '–' : `${Math.floor(minutes / 60)}:${padNumber(minutes % 60)}`;
}
