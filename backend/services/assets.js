import { MAX_LINKED_PASSWORD_COUNT } from '../domain/assets.js';
import { assetCommands } from '../domain/commands/assets.js';
import { CommandError } from '../domain/errors.js';

export function getAsset(store, assetId) {
  return store.getExisting(`assets/${assetId}`, 'That asset no longer exists.');
}

export async function updatePasswordLink(store, { id, entryId, linked }) {
  const { passwordIds } = await getAsset(store, id);
  if (linked && new Set([...passwordIds, entryId]).size > MAX_LINKED_PASSWORD_COUNT) {
    throw new CommandError('limit', `An asset can have at most ${MAX_LINKED_PASSWORD_COUNT} passwords.`);
  }
  store.applyPatches(assetCommands.setPasswordLinked.getPatches({ id, entryId, linked }));
}
