import { randomUUID } from 'node:crypto';
import { hasPermission } from '../domain/roles.js';
import { deriveSlaChanges } from '../domain/sla.js';
import { deriveTicketChanges } from '../domain/ticketChanges.js';
import { buildTicket } from '../domain/tickets.js';
import { createAlerts, getTicketAlertFields } from './alerts.js';
import { allocateNumber } from './counters.js';
import { enqueueJob } from './jobQueue.js';
import { createToken } from './tokens.js';

const MAX_SUBJECTS_IN_SUMMARY = 3;

export function getTicket(store, ticketId) {
  return store.getExisting(`tickets/${ticketId}`, 'That ticket no longer exists.');
}

export function recordTicketEvent({ store, member, now }, ticket, { type, from = null, to = null }) {
  store.create(`ticketEvents/${randomUUID()}`, {
    ticketId: ticket.id,
    clientId: ticket.clientId,
    actorId: member?.id ?? null,
    type,
    from,
    to,
    createdAt: now,
  });
}

function describeAssignment(tickets, actor) {
  const action = actor ? `${actor.name} assigned you` : 'You were assigned';
  if (tickets.length === 1) {
    return { ...getTicketAlertFields(tickets[0]), body: `${action} this ticket.` };
  }
  const subjects = tickets.slice(0, MAX_SUBJECTS_IN_SUMMARY).map(({ subject }) => subject);
  return {
    title: `${action} ${tickets.length} tickets`,
    body: subjects.join(' · '),
    path: '/inbox?view=mine',
  };
}

/** Sends one alert for `tickets`, which have all just been given the same assignee. */
async function alertAssignee(context, tickets) {
  const assigneeId = tickets[0]?.assigneeId;
  if (!assigneeId) return;
  const alert = describeAssignment(tickets, context.member);
  const urgent = tickets.some(({ priority }) => priority === 'urgent');
  await createAlerts(context, { ...alert, type: 'assigned', recipientIds: [assigneeId], urgent });
}

/** Creates a numbered ticket from `fields` and returns it. */
export async function openTicket(context, ticketId, fields) {
  const { store, now } = context;
  const number = await allocateNumber(store, 'tickets');
  const initialFields = buildTicket({ ...fields, number, threadToken: createToken() }, now);
  const sla = deriveSlaChanges(buildTicket({}, now), initialFields, context);
  store.create(`tickets/${ticketId}`, { ...initialFields, ...sla.fields });

  const ticket = { ...initialFields, ...sla.fields, id: ticketId };
  recordTicketEvent(context, ticket, { type: 'opened' });
  await alertAssignee(context, [ticket]);
  return ticket;
}

/** Returns true when the member with `memberId` is active and may work tickets. */
export async function isAssignable(store, memberId) {
  const member = await store.get(`members/${memberId}`);
  return Boolean(member?.active) && hasPermission(member.role, 'desk.work');
}

// A closed ticket keeps an assignee who has left the desk. Reopened, it would be in nobody's inbox.
async function getReopeningChanges(store, ticket, { status = ticket.status }) {
  const isReopened = ticket.status === 'closed' && status !== 'closed';
  if (!isReopened || !ticket.assigneeId) return {};
  return (await isAssignable(store, ticket.assigneeId)) ? {} : { assigneeId: null };
}

function writeTicketChanges(context, ticket, changes) {
  const { fields, events } = deriveTicketChanges(ticket, changes, context);
  const changedTicket = { ...ticket, ...fields };
  context.store.update(`tickets/${ticket.id}`, fields);
  for (const event of events) recordTicketEvent(context, changedTicket, event);
  if (changedTicket.clientId !== ticket.clientId) {
    enqueueJob(context.store, 'time.moveTicketEntries', { ticketId: ticket.id });
  }
  return changedTicket;
}

/**
 * Applies each of `updates`, a `{ ticket, changes }`, with the fields, events and alert that follow from it.
 * Returns the changed tickets. The updates may set at most one distinct `assigneeId`.
 */
export async function applyTicketUpdates(context, updates) {
  const changedTickets = [];
  for (const { ticket, changes } of updates) {
    const reopeningChanges = await getReopeningChanges(context.store, ticket, changes);
    changedTickets.push(writeTicketChanges(context, ticket, { ...reopeningChanges, ...changes }));
  }
  const reassignedTickets = changedTickets.filter(
    ({ assigneeId }, index) => assigneeId !== updates[index].ticket.assigneeId,
  );
  await alertAssignee(context, reassignedTickets);
  return changedTickets;
}

export function changeTickets(context, tickets, changes) {
  const updates = tickets.map((ticket) => ({ ticket, changes }));
  return applyTicketUpdates(context, updates);
}

/** Applies `changes` to `ticket` and returns the changed ticket. */
export async function changeTicket(context, ticket, changes) {
  const [changedTicket] = await changeTickets(context, [ticket], changes);
  return changedTicket;
}
