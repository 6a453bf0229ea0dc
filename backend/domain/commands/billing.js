import * as z from 'zod';
import { defineCommand } from './defineCommand.js';

export const billingCommands = {
  refresh: defineCommand({ name: 'billing.refresh', mode: 'online', schema: z.object({}) }),
};
