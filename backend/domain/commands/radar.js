import * as z from 'zod';
import { createRecord, updateRecord } from '../patches.js';
import { getRadarStatusFields, planRadarTicket, RADAR_STATUSES } from '../radar.js';
import { idSchema, instantSchema } from '../schemas.js';
import { buildTicket } from '../tickets.js';
import { defineCommand } from './defineCommand.js';

export const radarCommands = {
  setStatus: defineCommand({
    name: 'radar.setStatus',
    mode: 'queued',
    schema: z
      .object({
        itemId: idSchema,
        firstSeenAt: instantSchema,
        status: z.enum(RADAR_STATUSES),
        mutedUntil: instantSchema.nullable().default(null),
      })
      .refine(({ status, mutedUntil }) => status !== 'muted' || mutedUntil !== null, {
        path: ['mutedUntil'],
        message: 'Choose how long to mute it.',
      }),
    getPatches(input, context) {
      const path = `radarItems/${input.itemId}`;
      return [updateRecord(path, getRadarStatusFields(context.getRecord(path), input, context))];
    },
  }),
  createTicket: defineCommand({
    name: 'radar.createTicket',
    mode: 'queued',
    schema: z.object({ itemId: idSchema, ticketId: idSchema }),
    getPatches({ itemId, ticketId }, context) {
      const path = `radarItems/${itemId}`;
      const { ticketFields, itemFields } = planRadarTicket(context.getRecord(path), ticketId, context);
      return [
        createRecord(`tickets/${ticketId}`, buildTicket(ticketFields, context.now)),
        updateRecord(path, itemFields),
      ];
    },
  }),
};
