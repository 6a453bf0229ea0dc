import * as z from 'zod';
import { buildOpeningMessage, getNewTicketFields } from '../newTickets.js';
import { getMessagePath } from '../outboundMessages.js';
import { createRecord } from '../patches.js';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../schemas.js';
import { buildTicket, MAX_SUBJECT_LENGTH, TICKET_PRIORITIES } from '../tickets.js';
import { defineCommand } from './defineCommand.js';
import { MAX_MESSAGE_TEXT_LENGTH } from './messages.js';
import { getLoggedTimePatches, loggedTimeSchema } from './time.js';

const createSchema = z
  .object({
    id: idSchema,
    messageId: idSchema,
    clientId: idSchema,
    contactId: idSchema.nullable().default(null),
    assetId: idSchema.nullable().default(null),
    subject: createRequiredTextSchema(MAX_SUBJECT_LENGTH, 'Enter a subject.'),
    details: createTextSchema(MAX_MESSAGE_TEXT_LENGTH).default(''),
    priority: z.enum(TICKET_PRIORITIES).default('normal'),
    isAssignedToMe: z.boolean().default(true),
    shouldMail: z.boolean().default(false),
    time: loggedTimeSchema.nullable().default(null),
  })
  .refine(({ shouldMail, details }) => !shouldMail || details, {
    path: ['details'],
    error: 'Write the details to email.',
  });

function getCreatePatches(input, context) {
  const client = context.getRecord(`clients/${input.clientId}`);
  const contact = input.contactId && context.getRecord(`contacts/${input.contactId}`);
  const fields = buildTicket(getNewTicketFields(input, { client, contact }, context.member), context.now);
  const ticket = { ...fields, id: input.id };
  const messagePath = getMessagePath(ticket.id, input.messageId);
  return [
    createRecord(`tickets/${ticket.id}`, fields),
    ...(input.details ? [createRecord(messagePath, buildOpeningMessage(input, ticket, context))] : []),
    ...getLoggedTimePatches(input.time, ticket, context),
  ];
}

export const newTicketCommands = {
  create: defineCommand({
    name: 'ticket.create',
    mode: 'queued',
    schema: createSchema,
    getPatches: getCreatePatches,
  }),
};
