import { ticketCommands } from '../domain/commands/tickets.js';
import { CommandError } from '../domain/errors.js';
import { MAX_PARTICIPANT_COUNT } from '../domain/outboundMessages.js';
import { MAX_LINKED_ID_COUNT } from '../domain/tickets.js';
import { getClient } from '../services/clients.js';
import {
  applyTicketUpdates,
  changeTicket,
  getTicket,
  isAssignable,
  recordTicketEvent,
} from '../services/tickets.js';

const NOUNS_BY_LIST_FIELD = {
  tagIds: 'tags',
  contactIds: 'contacts',
  followerIds: 'followers',
  assetIds: 'assets',
};

function assertListLimits(ticket, changes) {
  for (const [field, noun] of Object.entries(NOUNS_BY_LIST_FIELD)) {
    if (changes[field]?.length > Math.max(MAX_LINKED_ID_COUNT, ticket[field].length)) {
      throw new CommandError('limit', `A ticket can have at most ${MAX_LINKED_ID_COUNT} ${noun}.`);
    }
  }
}

async function getExistingRecords(store, collection, ids, missingMessage) {
  const records = await store.getMany(ids.map((id) => `${collection}/${id}`));
  if (records.includes(null)) throw new CommandError('not-found', missingMessage);
  return records;
}

async function applyToTicket(context, command, input, client = null) {
  const ticket = await getTicket(context.store, input.ticketId);
  const changes = command.getChanges(ticket, input, { member: context.member, client });
  assertListLimits(ticket, changes);
  await changeTicket(context, ticket, changes);
}

/** Changes every ticket that it can. The result names the `skipped` ones, each with its `reason`. */
async function applyToTickets(context, command, input) {
  const ticketIds = [...new Set(input.ticketIds)];
  const tickets = await context.store.getMany(ticketIds.map((id) => `tickets/${id}`));
  const updates = [];
  const skipped = [];
  for (const [index, ticket] of tickets.entries()) {
    const changes = ticket && command.getChanges(ticket, input, context);
    if (changes) {
      assertListLimits(ticket, changes);
      updates.push({ ticket, changes });
    } else if (ticket) {
      skipped.push({ id: ticket.id, number: ticket.number, subject: ticket.subject, reason: 'newMail' });
      recordTicketEvent(context, ticket, { type: 'keptOpen' });
    } else {
      skipped.push({ id: ticketIds[index], reason: 'missing' });
    }
  }
  await applyTicketUpdates(context, updates);
  return { skipped };
}

/** Lets the contacts' own mail join the ticket by its number. */
async function addParticipants(store, ticketId, contactIds) {
  const contacts = await getExistingRecords(store, 'contacts', contactIds, 'That contact no longer exists.');
  const addresses = contacts.map(({ email }) => email).filter(Boolean);
  if (addresses.length === 0) return;
  const ticket = await getTicket(store, ticketId);
  const participants = [...new Set([...ticket.participants, ...addresses])];
  store.update(`tickets/${ticketId}`, { participants: participants.slice(0, MAX_PARTICIPANT_COUNT) });
}

export async function takeTicket(context, input) {
  const { store, member } = context;
  const { assigneeId, number } = await getTicket(store, input.ticketId);
  if (assigneeId !== input.seenAssigneeId && assigneeId !== member.id) {
    const assignee = assigneeId && (await store.get(`members/${assigneeId}`));
    const message = assignee
      ? `${assignee.name} already has #${number}.`
      : `#${number} was unassigned in the meantime. Take it again if you still want it.`;
    throw new CommandError('taken', message);
  }
  await applyToTicket(context, ticketCommands.take, input);
}

export async function assignTickets(context, input) {
  if (input.assigneeId && !(await isAssignable(context.store, input.assigneeId))) {
    throw new CommandError('invalid', 'Choose a member who can work tickets.', 'assigneeId');
  }
  return applyToTickets(context, ticketCommands.assign, input);
}

export function setTicketStatus(context, input) {
  return applyToTickets(context, ticketCommands.setStatus, input);
}

// A `snoozeUntil` in the past is accepted: the command may have been queued offline, and the sweep ends it.
export function snoozeTickets(context, input) {
  return applyToTickets(context, ticketCommands.snooze, input);
}

export function archiveTickets(context, input) {
  return applyToTickets(context, ticketCommands.archive, input);
}

export function setTicketPriority(context, input) {
  return applyToTickets(context, ticketCommands.setPriority, input);
}

export function setTicketBoard(context, input) {
  if (input.boardId && !context.workspace.boards.some(({ id }) => id === input.boardId)) {
    throw new CommandError('not-found', 'That board no longer exists.');
  }
  return applyToTickets(context, ticketCommands.setBoard, input);
}

export function changeTicketTags(context, input) {
  if (!input.addTagIds.every((tagId) => context.workspace.tags.some(({ id }) => id === tagId))) {
    throw new CommandError('not-found', 'That tag no longer exists.');
  }
  return applyToTickets(context, ticketCommands.changeTags, input);
}

export function setTicketPinned(context, input) {
  return applyToTicket(context, ticketCommands.setPinned, input);
}

export function setTicketSubject(context, input) {
  return applyToTicket(context, ticketCommands.setSubject, input);
}

export async function setTicketClient(context, input) {
  const { store } = context;
  const client = input.clientId && (await getClient(store, input.clientId));
  await applyToTicket(context, ticketCommands.setClient, input, client);
  await addParticipants(store, input.ticketId, input.contactIds ?? []);
}

export async function changeTicketPeople(context, input) {
  await getExistingRecords(context.store, 'members', input.addFollowerIds, 'That person is not a member.');
  await applyToTicket(context, ticketCommands.changePeople, input);
  await addParticipants(context.store, input.ticketId, input.addContactIds);
}

export async function changeTicketAssets(context, input) {
  await getExistingRecords(context.store, 'assets', input.addAssetIds, 'That asset no longer exists.');
  await applyToTicket(context, ticketCommands.changeAssets, input);
}
