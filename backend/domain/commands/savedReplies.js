import * as z from 'zod';
import { buildSavedReplyDeletion, buildSavedReplyPatch } from '../savedReplies.js';
import { createRequiredTextSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

// Shared replies only. A member writes personal ones directly; firestore.rules repeats these limits.
export const savedReplyCommands = {
  save: defineCommand({
    name: 'savedReply.save',
    mode: 'queued',
    schema: z.object({
      id: idSchema,
      title: createRequiredTextSchema(100, 'Enter a title.'),
      body: createRequiredTextSchema(10_000, 'Write the reply.'),
    }),
    getPatches: (input) => [buildSavedReplyPatch(input, null)],
  }),
  delete: defineCommand({
    name: 'savedReply.delete',
    mode: 'queued',
    schema: z.object({ id: idSchema }),
    getPatches: (input) => [buildSavedReplyDeletion(input)],
  }),
};
