import * as z from 'zod';
import { DASHBOARD_PERIODS } from '../periods.js';
import { REPORT_KINDS } from '../reports.js';
import { idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

const clientIdSchema = idSchema.nullable().default(null);

export const reportCommands = {
  getDashboard: defineCommand({
    name: 'report.getDashboard',
    mode: 'read',
    schema: z.object({ period: z.enum(DASHBOARD_PERIODS, 'Choose a period.'), clientId: clientIdSchema }),
  }),
  generate: defineCommand({
    name: 'report.generate',
    mode: 'online',
    schema: z
      .object({
        kind: z.enum(REPORT_KINDS, 'Choose a kind of report.'),
        month: z.string('Choose a period.').regex(/^\d{4}-\d{2}$/, 'Choose a period.'),
        clientId: clientIdSchema,
      })
      .refine(({ kind, clientId }) => kind === 'monthly' || clientId !== null, {
        path: ['clientId'],
        message: 'Choose the client to review.',
      }),
  }),
  getPdf: defineCommand({ name: 'report.getPdf', mode: 'read', schema: z.object({ reportId: idSchema }) }),
};
