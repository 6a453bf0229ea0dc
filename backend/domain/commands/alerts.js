import * as z from 'zod';
import { getAlertReadPatches } from '../alerts.js';
import { idSchema, instantSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

export const MAX_PATCHED_ALERT_COUNT = 100;

/** The device generates `secret`, which later proves that the registration is its own. */
export const deviceSchema = z.object({ token: z.string().min(1).max(4096), secret: z.uuid() });

export const alertCommands = {
  // The server marks every alert up to `createdUntil`. `alertIds` are those that the device has loaded.
  markAllRead: defineCommand({
    name: 'alert.markAllRead',
    mode: 'queued',
    schema: z.object({
      createdUntil: instantSchema,
      alertIds: z.array(idSchema).max(MAX_PATCHED_ALERT_COUNT).default([]),
    }),
    getPatches: ({ alertIds }, { member, now }) => getAlertReadPatches(member.id, alertIds, now),
  }),
  registerDevice: defineCommand({ name: 'alert.registerDevice', mode: 'online', schema: deviceSchema }),
};
