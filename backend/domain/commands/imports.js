import * as z from 'zod';
import { IMPORT_BATCH_SIZE, IMPORT_TYPE_NAMES, IMPORT_TYPES } from '../imports/importTypes.js';
import { idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

const typeSchema = z.enum(IMPORT_TYPE_NAMES);

function defineBatchCommand(type, endpoint) {
  const recordSchema = IMPORT_TYPES[type].schema.extend({ id: idSchema });
  const schema = z.object({
    records: z.array(recordSchema).min(1).max(IMPORT_BATCH_SIZE),
    expectedRevision: z.number().int().min(0),
  });
  return defineCommand({ name: `import.${type}`, mode: 'online', schema, endpoint });
}

/** One command for each import type. Each returns the new `revision`, and `failures` as `{ id, field, message }`. */
export const importBatchCommands = {
  clients: defineBatchCommand('clients', 'api'),
  contacts: defineBatchCommand('contacts', 'api'),
  assets: defineBatchCommand('assets', 'api'),
  passwords: defineBatchCommand('passwords', 'vault'),
};

export const importCommands = {
  listKeys: defineCommand({
    name: 'import.listKeys',
    mode: 'read',
    schema: z.object({ type: typeSchema, afterId: idSchema.nullable().default(null) }),
  }),
  export: defineCommand({ name: 'import.export', mode: 'read', schema: z.object({ type: typeSchema }) }),
};
