import { describeSeenTickets, ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { subtractIds } from '@rovedesk/backend/domain/ticketChanges.js';

// Each builder takes tickets as the member sees them. It returns the `command` and `input` of an action,
// and `undo`: the `{ command, input }` list that gives every ticket its own earlier value back.

const getIds = (tickets) => tickets.map(({ id }) => id);

function groupTickets(tickets, getKey) {
  const groupsByKey = new Map(tickets.map((ticket) => [getKey(ticket), []]));
  for (const ticket of tickets) groupsByKey.get(getKey(ticket)).push(ticket);
  return [...groupsByKey.values()];
}

/** For a `command` whose input names `field` as the ticket does. */
function buildFieldRequest(command, tickets, field, value, undoInput = {}) {
  const changedTickets = tickets.filter((ticket) => ticket[field] !== value);
  const undo = groupTickets(changedTickets, (ticket) => ticket[field]).map((group) => ({
    command,
    input: { ticketIds: getIds(group), [field]: group[0][field], ...undoInput },
  }));
  return { command, input: { ticketIds: getIds(tickets), [field]: value }, undo };
}

export function buildAssignRequest(tickets, assigneeId) {
  return buildFieldRequest(ticketCommands.assign, tickets, 'assigneeId', assigneeId, {
    expectedAssigneeId: assigneeId,
  });
}

export function buildTakeRequest(ticket, memberId) {
  const input = { ticketId: ticket.id, seenAssigneeId: ticket.assigneeId };
  return { command: ticketCommands.take, input, undo: buildAssignRequest([ticket], memberId).undo };
}

export function buildPriorityRequest(tickets, priority) {
  return buildFieldRequest(ticketCommands.setPriority, tickets, 'priority', priority);
}

export function buildBoardRequest(tickets, boardId) {
  return buildFieldRequest(ticketCommands.setBoard, tickets, 'boardId', boardId);
}

function selectStatusCommand(tickets, { status, snoozeUntil, archived }) {
  const input = describeSeenTickets(tickets);
  if (archived) return { command: ticketCommands.archive, input };
  if (status === 'snoozed') return { command: ticketCommands.snooze, input: { ...input, snoozeUntil } };
  return { command: ticketCommands.setStatus, input: { ...input, status } };
}

/** `statusFields` is `{ status, snoozeUntil, archived }`. */
export function buildStatusRequest(tickets, statusFields) {
  const groups = groupTickets(
    tickets,
    ({ status, snoozeUntil, archived }) => `${status}/${snoozeUntil}/${archived}`,
  );
  const undo = groups.map((group) => selectStatusCommand(group, group[0]));
  return { ...selectStatusCommand(tickets, statusFields), undo };
}

export function getSharedTagIds(tickets) {
  return tickets[0].tagIds.filter((tagId) => tickets.every(({ tagIds }) => tagIds.includes(tagId)));
}

/** Replaces the tags that all `tickets` share with `tagIds`, and keeps each ticket's other tags. */
export function buildTagsRequest(tickets, tagIds) {
  const command = ticketCommands.changeTags;
  const ticketIds = getIds(tickets);
  const sharedTagIds = getSharedTagIds(tickets);
  const addTagIds = subtractIds(tagIds, sharedTagIds);
  const removeTagIds = subtractIds(sharedTagIds, tagIds);

  const undo = addTagIds.map((tagId) => {
    const untaggedTickets = tickets.filter((ticket) => !ticket.tagIds.includes(tagId));
    return { command, input: { ticketIds: getIds(untaggedTickets), removeTagIds: [tagId] } };
  });
  if (removeTagIds.length > 0) undo.push({ command, input: { ticketIds, addTagIds: removeTagIds } });
  return { command, input: { ticketIds, addTagIds, removeTagIds }, undo };
}

function buildSingleRequest(command, { id: ticketId }, input, undoInput) {
  return { command, input: { ticketId, ...input }, undo: [{ command, input: { ticketId, ...undoInput } }] };
}

export function buildPinRequest(ticket, isPinned) {
  return buildSingleRequest(ticketCommands.setPinned, ticket, { isPinned }, { isPinned: !isPinned });
}

export function buildSubjectRequest(ticket, subject, previousSubject) {
  return buildSingleRequest(ticketCommands.setSubject, ticket, { subject }, { subject: previousSubject });
}

export function buildClientRequest(ticket, clientId) {
  const undoInput = { clientId: ticket.clientId, contactIds: ticket.contactIds };
  return buildSingleRequest(ticketCommands.setClient, ticket, { clientId }, undoInput);
}

function diffPeople(before, after) {
  return {
    addContactIds: subtractIds(after.contactIds, before.contactIds),
    removeContactIds: subtractIds(before.contactIds, after.contactIds),
    addFollowerIds: subtractIds(after.followerIds, before.followerIds),
    removeFollowerIds: subtractIds(before.followerIds, after.followerIds),
  };
}

/** `people` has the new `contactIds` or `followerIds`. */
export function buildPeopleRequest(ticket, people) {
  const changedTicket = { ...ticket, ...people };
  return buildSingleRequest(
    ticketCommands.changePeople,
    ticket,
    diffPeople(ticket, changedTicket),
    diffPeople(changedTicket, ticket),
  );
}
