import * as z from 'zod';
import { countDaysBetween, getZonedDate } from '../dates.js';
import { createRecord, updateRecord } from '../patches.js';
import { createTextSchema, dateSchema, idSchema } from '../schemas.js';
import { buildTimeOff, getCancellationChanges, MAX_TIME_OFF_DAYS, TIME_OFF_TYPES } from '../timeOff.js';
import { defineCommand } from './defineCommand.js';

const noteSchema = createTextSchema(1000).default('');

export const timeOffCommands = {
  request: defineCommand({
    name: 'timeOff.request',
    mode: 'queued',
    schema: z
      .object({
        requestId: idSchema,
        type: z.enum(TIME_OFF_TYPES, 'Choose a type.'),
        from: dateSchema,
        to: dateSchema,
        note: noteSchema,
      })
      .refine(({ from, to }) => from <= to, {
        path: ['to'],
        message: 'The last day cannot be before the first.',
      })
      .refine(({ from, to }) => countDaysBetween(from, to) < MAX_TIME_OFF_DAYS, {
        path: ['to'],
        message: `Ask for at most ${MAX_TIME_OFF_DAYS} days at a time.`,
      }),
    getPatches: (input, context) => [
      createRecord(`timeOff/${input.requestId}`, buildTimeOff(input, context)),
    ],
  }),
  cancel: defineCommand({
    name: 'timeOff.cancel',
    mode: 'queued',
    schema: z.object({ requestId: idSchema }),
    getPatches({ requestId }, { workspace, now, getRecord }) {
      const path = `timeOff/${requestId}`;
      const request = getRecord(path);
      const today = getZonedDate(now, workspace.timeZone);
      return request ? [updateRecord(path, getCancellationChanges(request, today))] : [];
    },
  }),
  decide: defineCommand({
    name: 'timeOff.decide',
    mode: 'online',
    schema: z.object({ requestId: idSchema, status: z.enum(['approved', 'rejected']), note: noteSchema }),
  }),
};
