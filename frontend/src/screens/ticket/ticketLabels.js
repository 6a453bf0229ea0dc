import { DAY_MS } from '@rovedesk/backend/domain/dates.js';
import { t } from 'i18next';
import { formatDate, formatTime } from '../../utils/format';

export const PRIORITY_APPEARANCE = {
  low: { tone: 'grey', icon: 'arrow-down' },
  normal: { tone: 'blue', icon: 'remove' },
  high: { tone: 'amber', icon: 'arrow-up' },
  urgent: { tone: 'red', icon: 'flame' },
};

export const STATUS_APPEARANCE = {
  open: { tone: 'green', icon: 'mail-open' },
  pending: { tone: 'purple', icon: 'hourglass' },
  snoozed: { tone: 'amber', icon: 'moon' },
  closed: { tone: 'grey', icon: 'checkmark-done' },
};

/** A ticket created offline has no number until the server receives it. */
export function formatTicketNumber({ number }) {
  return number ? `#${number}` : t('ticket.unnumbered');
}

export function formatSubject({ subject }) {
  return subject || t('ticket.noSubject');
}

export function formatStatus({ status, archived }) {
  return t(archived ? 'ticket.archived' : `ticket.statuses.${status}`);
}

/** The client's name, or the sender's while the ticket has no client. */
export function formatClientName({ clientName, requester }) {
  return clientName || requester?.name || requester?.address || t('ticket.noClient');
}

export function formatSenderName({ fromName, from }) {
  return fromName || from || t('thread.unknownSender');
}

/** A weekday and time within the coming week, and a date after that. */
export function formatUpcomingTime(instant) {
  if (instant - Date.now() >= 6 * DAY_MS) return formatDate(instant, 'short');
  return `${formatDate(instant, 'weekday')} ${formatTime(instant)}`;
}

/** Omits tags that the workspace has deleted. */
export function getTicketTags(ticket, workspace) {
  return workspace.tags.filter(({ id }) => ticket.tagIds.includes(id));
}
