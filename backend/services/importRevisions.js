import { CommandError } from '../domain/errors.js';

// The app decides which rows are new from the records that it read. A revision, which counts the batches
// imported for a type, lets the server refuse that decision once another import has made it stale.

export async function getImportRevision(store, type) {
  return (await store.get(`importRevisions/${type}`))?.revision ?? 0;
}

/** Returns the new revision of `type`. Throws unless the current one is `expectedRevision`. */
export async function advanceImportRevision(store, type, expectedRevision) {
  if ((await getImportRevision(store, type)) !== expectedRevision) {
    throw new CommandError('conflict', `Someone else was importing ${type} at the same time.`);
  }
  const revision = expectedRevision + 1;
  store.set(`importRevisions/${type}`, { revision });
  return revision;
}
