import { randomUUID } from 'node:crypto';
import { readImport } from '../../backend/domain/imports/readImport.js';
import { createImporter } from '../../frontend/src/services/imports/importer.js';

/** Returns the app's importer for the CSV `text`, calling the backend as `memberKey` after `beforeCall(command)`. */
export function createTestImporter(
  workspace,
  { type, text, memberKey = 'admin', tiers = ['Standard'], beforeCall },
) {
  return createImporter({
    file: readImport(Buffer.from(text), { type }),
    importId: randomUUID(),
    tiers,
    async call(command, input) {
      await beforeCall?.(command);
      return workspace.run(memberKey, command, input);
    },
  });
}
