import { getWeekday, getZonedParts, isValidTimeZone } from './dates.js';
import { getPrefs } from './members.js';
import { updateRecord } from './patches.js';
import { hasPermission } from './roles.js';

/** `permission` is what a recipient needs. `group` orders the switches in Settings. */
export const ALERT_TYPES = {
  assigned: { group: 'tickets', permission: 'desk.work', icon: 'person-add', tone: 'blue' },
  clientReplied: { group: 'tickets', permission: 'workspace.read', icon: 'mail', tone: 'blue' },
  mentioned: { group: 'tickets', permission: 'workspace.read', icon: 'at', tone: 'purple' },
  slaAtRisk: { group: 'tickets', permission: 'workspace.read', icon: 'hourglass', tone: 'amber' },
  slaBreached: { group: 'tickets', permission: 'workspace.read', icon: 'alert-circle', tone: 'red' },
  snoozeEnded: { group: 'tickets', permission: 'workspace.read', icon: 'alarm', tone: 'purple' },
  sendFailed: { group: 'tickets', permission: 'desk.work', icon: 'warning', tone: 'red' },
  timerReminder: { group: 'work', permission: 'desk.work', icon: 'stopwatch', tone: 'amber' },
  radarCritical: { group: 'work', permission: 'site.work', icon: 'pulse', tone: 'red' },
  approvalRequested: { group: 'work', permission: 'workspace.manage', icon: 'file-tray', tone: 'amber' },
  approvalDecided: { group: 'work', permission: 'desk.work', icon: 'checkmark-done', tone: 'green' },
  quoteDecided: { group: 'sales', permission: 'sales.work', icon: 'pricetag', tone: 'green' },
  agreementDecided: { group: 'sales', permission: 'sales.work', icon: 'create', tone: 'green' },
  invoiceOverdue: { group: 'sales', permission: 'sales.work', icon: 'receipt', tone: 'red' },
  renewalDue: { group: 'sales', permission: 'sales.work', icon: 'refresh-circle', tone: 'amber' },
};

/** The buttons of each notification category. A mention is answered with a team note, never with mail. */
export const ACTIONS_BY_CATEGORY = {
  ticket: ['reply', 'take', 'snooze'],
  ownTicket: ['reply', 'snooze'],
  mention: ['note'],
};

export const TEXT_INPUT_ACTIONS = ['reply', 'note'];

const WATCHER_ALERT_TYPES = ['clientReplied', 'slaAtRisk', 'slaBreached', 'snoozeEnded'];

/** Returns a key of ACTIONS_BY_CATEGORY, or `null` when `member` cannot act on `alert`. */
export function getAlertCategory(member, { type, ticketId, assigneeId }) {
  if (!ticketId || !hasPermission(member.role, 'desk.work')) return null;
  if (type === 'mentioned') return 'mention';
  if (type === 'assigned') return 'ownTicket';
  if (!WATCHER_ALERT_TYPES.includes(type)) return null;
  return assigneeId === member.id ? 'ownTicket' : 'ticket';
}

/** Returns what a push carries. The device drops one whose `memberId` is not the signed-in member's. */
export function buildPushPayload(memberId, alert) {
  const { id, type, title, body, path, ticketId, assigneeId, urgent, createdAt } = alert;
  return { id, memberId, type, title, body, path, ticketId, assigneeId, urgent, createdAt };
}

/** Returns the alert types that a member with `role` can receive. */
export function listAlertTypes(role) {
  return Object.keys(ALERT_TYPES).filter((type) => hasPermission(role, ALERT_TYPES[type].permission));
}

export function isAlertTypeEnabled({ alertTypes }, type) {
  return alertTypes === null || alertTypes.includes(type);
}

/**
 * A window belongs to the weekday on which it starts, includes `quietStart` and excludes `quietEnd`.
 * Equal times make a window of 24 hours.
 */
export function isInQuietHours({ quietDays, quietStart, quietEnd, timeZone }, nowMs) {
  // The rules cannot validate a time zone, and one member's bad value must not fail a whole push job.
  const { date, clockTime } = getZonedParts(nowMs, isValidTimeZone(timeZone) ? timeZone : 'UTC');
  const weekday = getWeekday(date);
  const hasStartedToday = quietDays.includes(weekday) && clockTime >= quietStart;
  if (quietStart < quietEnd) return hasStartedToday && clockTime < quietEnd;
  const previousWeekday = (weekday + 6) % 7;
  return hasStartedToday || (quietDays.includes(previousWeekday) && clockTime < quietEnd);
}

/** True when `alert` may be pushed to `member` at `nowMs`. Every alert is listed regardless. */
export function mayDeliver(member, alert, nowMs) {
  const prefs = getPrefs(member);
  if (!isAlertTypeEnabled(prefs, alert.type)) return false;
  if (member.status === 'ooo' && !alert.urgent) return false;
  const isSuppressed = prefs.dnd || isInQuietHours(prefs, nowMs);
  return !isSuppressed || Boolean(alert.urgent && prefs.urgentBypass);
}

/** A late push must neither replay one that was held back nor interrupt quiet hours that have since begun. */
export function mayPushNow(member, alert, nowMs) {
  return mayDeliver(member, alert, alert.createdAt) && mayDeliver(member, alert, nowMs);
}

export function getAlertPath(memberId, alertId) {
  return `members/${memberId}/alerts/${alertId}`;
}

export function getAlertReadPatches(memberId, alertIds, readAt) {
  return alertIds.map((alertId) => updateRecord(getAlertPath(memberId, alertId), { readAt }));
}
