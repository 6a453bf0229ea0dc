import * as z from 'zod';
import { updateRecord } from '../patches.js';
import { createRequiredTextSchema, idSchema, instantSchema } from '../schemas.js';
import { subtractIds } from '../ticketChanges.js';
import {
  getStatusChanges,
  MAX_BULK_TICKET_COUNT,
  MAX_LINKED_ID_COUNT,
  MAX_SUBJECT_LENGTH,
  TICKET_PRIORITIES,
} from '../tickets.js';
import { defineCommand } from './defineCommand.js';

const linkedIdsSchema = z.array(idSchema).max(MAX_LINKED_ID_COUNT, `Choose at most ${MAX_LINKED_ID_COUNT}.`);
const idChangesSchema = linkedIdsSchema.default([]);

const singleSchema = z.object({ ticketId: idSchema });
const bulkSchema = z.object({
  ticketIds: z
    .array(idSchema)
    .min(1, 'Choose a ticket.')
    .max(MAX_BULK_TICKET_COUNT, `Choose at most ${MAX_BULK_TICKET_COUNT} tickets.`),
});

// `seenInboundAt` maps a ticket id to its `lastInboundAt` as the member saw it.
const statusSchema = bulkSchema.extend({ seenInboundAt: z.record(idSchema, instantSchema.nullable()) });

// A list changes by additions and removals, so that two members' offline edits merge.
function mergeIds(ids, addedIds, removedIds) {
  return subtractIds([...new Set([...ids, ...addedIds])], removedIds);
}

export function getInputTicketIds({ ticketId, ticketIds }) {
  return ticketIds ?? [ticketId];
}

/** Returns the input fields that `setStatus`, `snooze` and `archive` need for `tickets` as displayed. */
export function describeSeenTickets(tickets) {
  return {
    ticketIds: tickets.map(({ id }) => id),
    seenInboundAt: Object.fromEntries(tickets.map(({ id, lastInboundAt }) => [id, lastInboundAt])),
  };
}

/**
 * Defines a queued command from `getChanges(ticket, input, { member, client })`, which both the optimistic
 * patch and the controller apply. It returns `null` when unseen client mail keeps the ticket open.
 */
function defineTicketCommand(name, schema, getChanges) {
  function getPatches(input, { member, getRecord }) {
    const client = input.clientId ? getRecord(`clients/${input.clientId}`) : null;
    return getInputTicketIds(input).flatMap((ticketId) => {
      const ticket = getRecord(`tickets/${ticketId}`);
      const changes = ticket && getChanges(ticket, input, { member, client });
      return changes ? [updateRecord(`tickets/${ticketId}`, changes)] : [];
    });
  }
  return { ...defineCommand({ name, mode: 'queued', schema, getPatches }), getChanges };
}

export const ticketCommands = {
  take: defineTicketCommand(
    'ticket.take',
    singleSchema.extend({ seenAssigneeId: idSchema.nullable() }),
    (ticket, input, { member }) => ({ assigneeId: member.id }),
  ),
  // With `expectedAssigneeId`, a ticket that has another assignee is left alone. Undo relies on it.
  assign: defineTicketCommand(
    'ticket.assign',
    bulkSchema.extend({ assigneeId: idSchema.nullable(), expectedAssigneeId: idSchema.nullish() }),
    (ticket, { assigneeId, expectedAssigneeId = ticket.assigneeId }) =>
      ticket.assigneeId === expectedAssigneeId ? { assigneeId } : {},
  ),
  // Any status also restores an archived ticket.
  setStatus: defineTicketCommand(
    'ticket.setStatus',
    statusSchema.extend({ status: z.enum(['open', 'pending', 'closed'], 'Choose a status.') }),
    (ticket, { status, seenInboundAt }) => getStatusChanges(ticket, { status }, seenInboundAt[ticket.id]),
  ),
  snooze: defineTicketCommand(
    'ticket.snooze',
    statusSchema.extend({ snoozeUntil: instantSchema }),
    (ticket, { snoozeUntil, seenInboundAt }) =>
      getStatusChanges(ticket, { status: 'snoozed', snoozeUntil }, seenInboundAt[ticket.id]),
  ),
  archive: defineTicketCommand('ticket.archive', statusSchema, (ticket, { seenInboundAt }) =>
    getStatusChanges(ticket, { status: 'closed', archived: true }, seenInboundAt[ticket.id]),
  ),
  setPriority: defineTicketCommand(
    'ticket.setPriority',
    bulkSchema.extend({ priority: z.enum(TICKET_PRIORITIES, 'Choose a priority.') }),
    (ticket, { priority }) => ({ priority }),
  ),
  setBoard: defineTicketCommand(
    'ticket.setBoard',
    bulkSchema.extend({ boardId: idSchema.nullable() }),
    (ticket, { boardId }) => ({ boardId }),
  ),
  changeTags: defineTicketCommand(
    'ticket.changeTags',
    bulkSchema.extend({ addTagIds: idChangesSchema, removeTagIds: idChangesSchema }),
    (ticket, input) => ({ tagIds: mergeIds(ticket.tagIds, input.addTagIds, input.removeTagIds) }),
  ),
  setPinned: defineTicketCommand(
    'ticket.setPinned',
    singleSchema.extend({ isPinned: z.boolean() }),
    ({ pinnedBy }, { isPinned }, { member }) => ({
      pinnedBy: isPinned ? mergeIds(pinnedBy, [member.id], []) : subtractIds(pinnedBy, [member.id]),
    }),
  ),
  setSubject: defineTicketCommand(
    'ticket.setSubject',
    singleSchema.extend({
      subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH, 'Enter a subject.').overwrite((text) =>
        text.replace(/\s+/g, ' '),
      ),
    }),
    (ticket, { subject }) => ({ subject }),
  ),
  // Without `contactIds`, leaving a client removes the contacts, who must not get another client's mail.
  setClient: defineTicketCommand(
    'ticket.setClient',
    singleSchema.extend({ clientId: idSchema.nullable(), contactIds: linkedIdsSchema.optional() }),
    (ticket, { clientId, contactIds }, { client }) => {
      const leavesClient = ticket.clientId !== null && ticket.clientId !== clientId;
      const remainingContactIds = leavesClient ? [] : ticket.contactIds;
      return { clientId, clientName: client?.name ?? null, contactIds: contactIds ?? remainingContactIds };
    },
  ),
  changePeople: defineTicketCommand(
    'ticket.changePeople',
    singleSchema.extend({
      addContactIds: idChangesSchema,
      removeContactIds: idChangesSchema,
      addFollowerIds: idChangesSchema,
      removeFollowerIds: idChangesSchema,
    }),
    (ticket, input) => ({
      contactIds: mergeIds(ticket.contactIds, input.addContactIds, input.removeContactIds),
      followerIds: mergeIds(ticket.followerIds, input.addFollowerIds, input.removeFollowerIds),
    }),
  ),
  changeAssets: defineTicketCommand(
    'ticket.changeAssets',
    singleSchema.extend({ addAssetIds: idChangesSchema, removeAssetIds: idChangesSchema }),
    (ticket, input) => ({ assetIds: mergeIds(ticket.assetIds, input.addAssetIds, input.removeAssetIds) }),
  ),
};
