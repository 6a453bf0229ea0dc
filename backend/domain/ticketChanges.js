import { measureBusinessTime } from './businessHours.js';
import { MINUTE_MS } from './dates.js';
import { deriveSlaChanges } from './sla.js';

const VALUE_FIELDS_BY_EVENT_TYPE = {
  assignee: 'assigneeId',
  priority: 'priority',
  board: 'boardId',
  subject: 'subject',
};

// For these events, `from` lists the removed ids and `to` the added ids.
const LIST_FIELDS_BY_EVENT_TYPE = {
  tags: 'tagIds',
  followers: 'followerIds',
  contacts: 'contactIds',
  assets: 'assetIds',
};

export function subtractIds(ids, excludedIds) {
  return ids.filter((id) => !excludedIds.includes(id));
}

function deriveStatusFields(ticket, { status = ticket.status }, now) {
  if (status === ticket.status) return {};
  if (status === 'closed') return { closedAt: now, snoozeUntil: null };
  const snoozeFields = status === 'snoozed' ? { wasSnoozed: true } : { snoozeUntil: null };
  return { closedAt: null, archived: false, ...snoozeFields };
}

// A ticket that starts with the desk's own mail has no response time.
function deriveFirstResponseFields(ticket, { firstResponseAt }, workspace) {
  if (!firstResponseAt || ticket.firstResponseAt || !ticket.lastInboundAt) return {};
  const businessMs = measureBusinessTime(ticket.createdAt, firstResponseAt, workspace);
  return { firstResponseMinutes: Math.round(businessMs / MINUTE_MS) };
}

function listStatusEvents(before, after) {
  const events = [];
  const transition = { from: before.status, to: after.status };
  if (before.status !== after.status) {
    if (after.status === 'closed') events.push({ type: 'closed', ...transition });
    else if (before.status === 'closed') events.push({ type: 'reopened', ...transition });
    else if (after.status !== 'snoozed') events.push({ type: 'status', ...transition });
  }
  if (after.snoozeUntil && after.snoozeUntil !== before.snoozeUntil) {
    events.push({ type: 'snoozed', from: before.snoozeUntil, to: after.snoozeUntil });
  }
  if (before.archived !== after.archived) events.push({ type: after.archived ? 'archived' : 'restored' });
  return events;
}

function listFieldEvents(before, after) {
  const events = [];
  for (const [type, field] of Object.entries(VALUE_FIELDS_BY_EVENT_TYPE)) {
    if (before[field] !== after[field]) events.push({ type, from: before[field], to: after[field] });
  }
  for (const [type, field] of Object.entries(LIST_FIELDS_BY_EVENT_TYPE)) {
    const from = subtractIds(before[field], after[field]);
    const to = subtractIds(after[field], before[field]);
    if (from.length + to.length > 0) events.push({ type, from, to });
  }
  if (before.clientId !== after.clientId) {
    events.push({ type: 'client', from: before.clientName, to: after.clientName });
  }
  if (after.firstResponseAt && !before.firstResponseAt) {
    events.push({ type: 'firstResponse', to: after.firstResponseMinutes });
  }
  return events;
}

/** Returns the `fields` to write for `changes` to `ticket`, derived ones included, and the `events` to record. */
export function deriveTicketChanges(ticket, changes, { workspace, now }) {
  const fields = {
    ...changes,
    ...deriveStatusFields(ticket, changes, now),
    ...deriveFirstResponseFields(ticket, changes, workspace),
    updatedAt: now,
  };
  const after = { ...ticket, ...fields };
  const sla = deriveSlaChanges(ticket, after, { workspace, now });
  const events = [...listStatusEvents(ticket, after), ...listFieldEvents(ticket, after)];
  if (sla.eventType) events.push({ type: sla.eventType, to: ticket.slaDueAt });
  return { fields: { ...fields, ...sla.fields }, events };
}
