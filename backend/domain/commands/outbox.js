import * as z from 'zod';
import { idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

export const outboxCommands = {
  cancel: defineCommand({ name: 'outbox.cancel', mode: 'online', schema: z.object({ commandId: idSchema }) }),
};
