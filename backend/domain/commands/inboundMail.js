import * as z from 'zod';
import { idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

const messagePageSchema = z.object({
  ticketId: idSchema,
  messageId: idSchema,
  pageIndex: z.number().int().min(0).max(10_000).default(0),
});

export const inboundMailCommands = {
  readOriginal: defineCommand({ name: 'inboundMail.readOriginal', mode: 'read', schema: messagePageSchema }),
  readFullBody: defineCommand({ name: 'inboundMail.readFullBody', mode: 'read', schema: messagePageSchema }),
};
