import * as z from 'zod';
import { dateSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';
import {
  defineDraftCommands,
  noteSchema,
  personNameSchema,
  pricedDraftFields,
  recordIdSchema,
  sendToContactSchema,
} from './salesDocuments.js';

export const quoteCommands = {
  ...defineDraftCommands('quote', { ...pricedDraftFields, validUntil: dateSchema }),
  createRenewal: defineCommand({
    name: 'quote.createRenewal',
    mode: 'online',
    schema: recordIdSchema.extend({ contractId: idSchema }),
  }),
  send: defineCommand({ name: 'quote.send', mode: 'online', schema: sendToContactSchema }),
  revise: defineCommand({
    name: 'quote.revise',
    mode: 'online',
    schema: recordIdSchema.extend({ revisionId: idSchema }),
  }),
  withdraw: defineCommand({ name: 'quote.withdraw', mode: 'online', schema: recordIdSchema }),
  recordDecision: defineCommand({
    name: 'quote.recordDecision',
    mode: 'online',
    schema: recordIdSchema.extend({
      status: z.enum(['accepted', 'declined'], 'Choose one.'),
      name: personNameSchema,
      note: noteSchema,
    }),
  }),
};
