import * as z from 'zod';
import { buildChecklist, getTickFields, MAX_STEP_COUNT } from '../checklists.js';
import { createRecord, deleteRecord, setRecord, updateRecord } from '../patches.js';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../schemas.js';
import { foldText } from '../text.js';
import { defineCommand } from './defineCommand.js';

const titleSchema = createRequiredTextSchema(120, 'Enter a name.');
const stepsSchema = z
  .array(z.object({ text: createRequiredTextSchema(300, 'Describe this step, or remove it.') }))
  .min(1, 'Add at least one step.')
  .max(MAX_STEP_COUNT, `Use at most ${MAX_STEP_COUNT} steps.`);

export const processCommands = {
  save: defineCommand({
    name: 'process.save',
    mode: 'queued',
    schema: z.object({
      id: idSchema,
      title: titleSchema,
      description: createTextSchema(500).default(''),
      steps: stepsSchema,
    }),
    getPatches: ({ id, ...fields }, { now }) => [
      setRecord(`processes/${id}`, { ...fields, sortName: foldText(fields.title), updatedAt: now }),
    ],
  }),
  delete: defineCommand({
    name: 'process.delete',
    mode: 'queued',
    schema: z.object({ processId: idSchema }),
    getPatches: ({ processId }) => [deleteRecord(`processes/${processId}`)],
  }),
};

export const checklistCommands = {
  // The input carries the steps that the member saw, so ticks made offline survive an edit of the template.
  start: defineCommand({
    name: 'checklist.start',
    mode: 'queued',
    schema: z
      .object({
        id: idSchema,
        processId: idSchema,
        title: titleSchema,
        steps: stepsSchema,
        clientId: idSchema.nullable().default(null),
        ticketId: idSchema.nullable().default(null),
      })
      .refine(({ clientId, ticketId }) => Boolean(clientId) !== Boolean(ticketId), {
        path: ['clientId'],
        message: 'Choose a client or a ticket.',
      }),
    getPatches(input, { getRecord, member, now }) {
      const client = input.clientId && { ...getRecord(`clients/${input.clientId}`), id: input.clientId };
      const ticket = input.ticketId && { ...getRecord(`tickets/${input.ticketId}`), id: input.ticketId };
      return [createRecord(`checklists/${input.id}`, buildChecklist(input, { client, ticket, member, now }))];
    },
  }),
  tick: defineCommand({
    name: 'checklist.tick',
    mode: 'queued',
    schema: z.object({
      checklistId: idSchema,
      itemIndex: z.number().int().min(0),
      done: z.boolean(),
      tickedAt: instantSchema,
    }),
    getPatches(input, context) {
      const path = `checklists/${input.checklistId}`;
      return [updateRecord(path, getTickFields(context.getRecord(path), input, context))];
    },
  }),
  delete: defineCommand({
    name: 'checklist.delete',
    mode: 'queued',
    schema: z.object({ checklistId: idSchema }),
    getPatches: ({ checklistId }) => [deleteRecord(`checklists/${checklistId}`)],
  }),
};
