import * as z from 'zod';
import { attachmentSchema, MAX_ATTACHMENT_COUNT } from '../attachments.js';
import { buildOutboundMessage, getMessagePath, getSendChanges } from '../outboundMessages.js';
import { createRecord, updateRecord } from '../patches.js';
import { createTextSchema, emailSchema, idSchema, instantSchema } from '../schemas.js';
import { deriveTicketChanges } from '../ticketChanges.js';
import { defineCommand } from './defineCommand.js';
import { getLoggedTimePatches, loggedTimeSchema } from './time.js';

export const MAX_MESSAGE_TEXT_LENGTH = 15_000;
export const MAX_ADDRESS_COUNT = 50;

// The list itself carries the error, because a form has one field for all of its addresses.
const addressListSchema = z
  .array(z.string().trim().toLowerCase())
  .max(MAX_ADDRESS_COUNT, `Use at most ${MAX_ADDRESS_COUNT} addresses.`)
  .superRefine((addresses, context) => {
    const invalidAddress = addresses.find((address) => !emailSchema.safeParse(address).success);
    if (invalidAddress !== undefined)
      context.addIssue(`"${invalidAddress.slice(0, 80)}" is not a valid email address.`);
  });

// With no `to`, the server addresses a Reply All; with no `inReplyToId` either, to the newest client mail.
const sendSchema = z
  .object({
    id: idSchema,
    ticketId: idSchema,
    kind: z.enum(['reply', 'forward']).default('reply'),
    inReplyToId: idSchema.nullable().default(null),
    to: addressListSchema.min(1, 'Add a recipient.').nullable().default(null),
    cc: addressListSchema.default([]),
    text: createTextSchema(MAX_MESSAGE_TEXT_LENGTH),
    attachments: z
      .array(attachmentSchema)
      .max(MAX_ATTACHMENT_COUNT, `Attach at most ${MAX_ATTACHMENT_COUNT} files.`)
      .default([]),
    storageKeys: z.record(idSchema, z.string().min(1).max(1024)).default({}),
    omittedAttachmentIds: z.array(idSchema).max(500).default([]),
    time: loggedTimeSchema.nullable().default(null),
    status: z.enum(['pending', 'closed']).nullable().default(null),
    seenInboundAt: instantSchema.nullable().default(null),
  })
  .refine(({ kind, text, attachments }) => kind === 'forward' || text || attachments.length > 0, {
    path: ['text'],
    error: 'Write a message.',
  })
  .refine(({ kind, inReplyToId }) => kind === 'reply' || inReplyToId, 'Choose a message to forward.');

function getSendPatches(input, context) {
  const ticket = context.getRecord(`tickets/${input.ticketId}`);
  if (!ticket) return [];
  const source = input.inReplyToId && context.getRecord(getMessagePath(ticket.id, input.inReplyToId));
  const message = buildOutboundMessage(input, { ticket, source }, context);
  const { fields } = deriveTicketChanges(ticket, getSendChanges(ticket, message, context.workspace), context);
  return [
    createRecord(getMessagePath(ticket.id, input.id), message),
    updateRecord(`tickets/${ticket.id}`, fields),
    ...getLoggedTimePatches(input.time, ticket, context),
  ];
}

export const messageCommands = {
  send: defineCommand({
    name: 'message.send',
    mode: 'queued',
    schema: sendSchema,
    getPatches: getSendPatches,
  }),
  retry: defineCommand({
    name: 'message.retry',
    mode: 'queued',
    schema: z.object({ ticketId: idSchema, messageId: idSchema }),
    getPatches: ({ ticketId, messageId }) => [
      updateRecord(getMessagePath(ticketId, messageId), { sendState: 'queued', sendError: null }),
    ],
  }),
};
