import { MAX_LINKED_PASSWORD_COUNT } from '../domain/assets.js';
import { assetCommands } from '../domain/commands/assets.js';
import { CommandError } from '../domain/errors.js';
import { getContact } from './clients.js';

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

export async function assertUserBelongsToClient(store, { userContactId, clientId }) {
  if (userContactId && (await getContact(store, userContactId)).clientId !== clientId) {
    throw new CommandError('invalid', "Choose one of this client's contacts.", 'userContactId');
  }
}
