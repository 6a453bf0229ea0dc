import * as z from 'zod';
import { createRecord, deleteRecord, updateRecord } from '../patches.js';
import { createRequiredTextSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

const reviewSchema = z.object({
  reviewId: idSchema,
  period: createRequiredTextSchema(60, 'Name the period, such as Q1 or Annual review.'),
  summary: createRequiredTextSchema(10_000, 'Write a summary.'),
});

export const reviewCommands = {
  create: defineCommand({
    name: 'review.create',
    mode: 'queued',
    schema: reviewSchema.extend({ memberId: idSchema }),
    getPatches: ({ reviewId, ...fields }, { member, now }) => [
      createRecord(`reviews/${reviewId}`, { ...fields, authorId: member.id, createdAt: now, editedAt: null }),
    ],
  }),
  update: defineCommand({
    name: 'review.update',
    mode: 'queued',
    schema: reviewSchema,
    getPatches: ({ reviewId, ...fields }, { now }) => [
      updateRecord(`reviews/${reviewId}`, { ...fields, editedAt: now }),
    ],
  }),
  remove: defineCommand({
    name: 'review.remove',
    mode: 'queued',
    schema: z.object({ reviewId: idSchema }),
    getPatches: ({ reviewId }) => [deleteRecord(`reviews/${reviewId}`)],
  }),
};
