import { randomUUID } from 'node:crypto';
import { ALERT_TYPES, getAlertPath } from '../domain/alerts.js';
import { DAY_MS } from '../domain/dates.js';
import { buildPreview } from '../domain/messages.js';
import { queryActiveMembers } from '../domain/queries/members.js';
import { hasPermission, ROLES } from '../domain/roles.js';
import { enqueueJob } from './jobQueue.js';
import { createReader } from './reader.js';

const ALERT_TTL_MS = 90 * DAY_MS;

const pushPayloadsByStore = new WeakMap();

// Members are read outside the transaction: a read inside it would lock them against every other command.
function createMemberReader({ services, workspace }) {
  return createReader(services.db, workspace.id);
}

async function getActiveMembers(context, memberIds) {
  const paths = [...new Set(memberIds)].filter(Boolean).map((memberId) => `members/${memberId}`);
  const members = await createMemberReader(context).getMany(paths);
  return members.filter((member) => member?.active);
}

/** Returns the leads, or the owners and admins of a workspace that has no lead in the office. */
async function findDispatchers(context) {
  const members = await createMemberReader(context).find(
    queryActiveMembers({ roles: ['lead', 'admin', 'owner'] }),
  );
  const leads = members.filter((member) => member.role === 'lead');
  return leads.some((lead) => lead.status !== 'ooo') ? leads : members;
}

// The store buffers writes until commit, so every alert of a transaction can join one job's payload.
function enqueuePush(store, delivery) {
  if (!pushPayloadsByStore.has(store)) {
    pushPayloadsByStore.set(store, { deliveries: [] });
    enqueueJob(store, 'alert.push', pushPayloadsByStore.get(store));
  }
  pushPayloadsByStore.get(store).deliveries.push(delivery);
}

function saveAlerts({ store, services, member: actor, now }, members, alert) {
  const { type, title, body, ticketId = null, assigneeId = null, urgent = false } = alert;
  if (!ALERT_TYPES[type]) throw new Error(`Unknown alert type: ${type}`);
  const recipients = members.filter(
    (member) => member.id !== actor?.id && hasPermission(member.role, ALERT_TYPES[type].permission),
  );
  const memberIds = [...new Set(recipients.map((member) => member.id))];
  if (memberIds.length === 0) return;

  const alertId = randomUUID();
  const fields = {
    type,
    title: buildPreview(title),
    body: buildPreview(body ?? ''),
    path: alert.path ?? (ticketId ? `/tickets/${ticketId}` : '/alerts'),
    ticketId,
    assigneeId,
    urgent,
    createdAt: now,
    readAt: null,
    expiresAt: new Date(now + ALERT_TTL_MS),
  };
  for (const memberId of memberIds) store.create(getAlertPath(memberId, alertId), fields);
  if (services.push) enqueuePush(store, { alertId, memberIds });
}

/**
 * Lists `{ type, title, body, path, ticketId, urgent }` for `recipientIds` and schedules its push. The
 * acting member, removed members and roles without the type's permission are skipped. `path` is the app
 * route that a tap opens; it defaults to the ticket's.
 */
export async function createAlerts(context, { recipientIds, ...alert }) {
  const otherMemberIds = recipientIds.filter((memberId) => memberId !== context.member?.id);
  saveAlerts(context, await getActiveMembers(context, otherMemberIds), alert);
}

export function getTicketAlertFields({ id, number, subject, priority }) {
  return { title: `#${number} ${subject}`, ticketId: id, urgent: priority === 'urgent' };
}

/** Alerts the assignee and followers, and the leads too when nobody is assigned or they are out of office. */
export async function alertTicketWatchers(context, ticket, type, { body } = {}) {
  const watchers = await getActiveMembers(context, [ticket.assigneeId, ...ticket.followerIds]);
  const isCovered = watchers.some((member) => member.id === ticket.assigneeId && member.status !== 'ooo');
  const dispatchers = isCovered ? [] : await findDispatchers(context);
  saveAlerts(context, [...watchers, ...dispatchers], {
    ...getTicketAlertFields(ticket),
    ...(type === 'slaBreached' && { urgent: true }),
    type,
    body,
    assigneeId: ticket.assigneeId,
  });
}

/** Alerts every active member whose role has `permission`. */
export async function alertRole(context, permission, alert) {
  const roles = ROLES.filter((role) => hasPermission(role, permission));
  saveAlerts(context, await createMemberReader(context).find(queryActiveMembers({ roles })), alert);
}
