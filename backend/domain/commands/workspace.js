import * as z from 'zod';
import { BRAND_TONES } from '../brand.js';
import { isValidTimeZone } from '../dates.js';
import { clockTimeSchema, createRequiredTextSchema, emailSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

// Forms hold text, and many keypads type a decimal comma.
function parseTypedNumber(value) {
  const isNumericText = typeof value === 'string' && /^\d*([.,]\d{1,2})?$/.test(value.trim());
  return isNumericText ? Number(value.replace(',', '.')) : value;
}

function createTypedNumberSchema(min, max, message) {
  return z.preprocess(parseTypedNumber, z.number(message).min(min, message).max(max, message));
}

const slaHoursSchema = createTypedNumberSchema(0.25, 1000, 'Enter hours from 0.25 to 1000.');

const businessHoursSchema = z
  .object({
    days: z.array(z.number().int().min(0).max(6)).min(1, 'Choose at least one day.').max(7),
    start: clockTimeSchema,
    end: clockTimeSchema,
  })
  .refine(({ start, end }) => start < end, { path: ['end'], message: 'Choose a time after the start.' });

const labelListSchema = z.enum(['boards', 'tags']);

export const workspaceCommands = {
  setDesk: defineCommand({
    name: 'workspace.setDesk',
    mode: 'online',
    schema: z.object({
      name: createRequiredTextSchema(100, 'Enter your company name.'),
      deskName: createRequiredTextSchema(100, 'Enter the name that clients see.'),
      deskAddress: emailSchema,
      maxMessageMegabytes: createTypedNumberSchema(1, 100, 'Enter a size from 1 to 100.'),
    }),
  }),
  setSchedule: defineCommand({
    name: 'workspace.setSchedule',
    mode: 'online',
    schema: z.object({
      timeZone: z
        .string('Choose a time zone.')
        .max(64)
        .refine(isValidTimeZone, 'Choose a time zone, such as Europe/London.'),
      businessHours: businessHoursSchema,
      slaHours: z.object({
        urgent: slaHoursSchema,
        high: slaHoursSchema,
        normal: slaHoursSchema,
        low: slaHoursSchema,
      }),
    }),
  }),
  saveLabel: defineCommand({
    name: 'workspace.saveLabel',
    mode: 'online',
    schema: z.object({
      list: labelListSchema,
      id: idSchema,
      name: createRequiredTextSchema(40, 'Enter a name.'),
      tone: z.enum(Object.keys(BRAND_TONES)).default('blue'),
    }),
  }),
  removeLabel: defineCommand({
    name: 'workspace.removeLabel',
    mode: 'online',
    schema: z.object({ list: labelListSchema, id: idSchema }),
  }),
  listTimeZones: defineCommand({ name: 'workspace.listTimeZones', mode: 'read', schema: z.object({}) }),
  sendTestMail: defineCommand({ name: 'workspace.sendTestMail', mode: 'online', schema: z.object({}) }),
};
