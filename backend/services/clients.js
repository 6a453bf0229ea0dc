import { clientCommands } from '../domain/commands/clients.js';
import { CommandError } from '../domain/errors.js';
import { assertClientUnique } from '../domain/uniqueness.js';
import { saveClientKeys } from './clientKeys.js';

export function getClient(store, clientId) {
  return store.getExisting(`clients/${clientId}`, 'That client no longer exists.');
}

export function getContact(store, contactId) {
  return store.getExisting(`contacts/${contactId}`, 'That contact no longer exists.');
}

export function assertKnownTier(workspace, tier) {
  if (!workspace.tiers.includes(tier)) {
    throw new CommandError('invalid', `Choose a tier: ${workspace.tiers.join(', ')}.`, 'tier');
  }
}

/** Gives `client` its `name` and `domains`, unless one of `storedClients` has any of them. */
export function reserveClientKeys(store, client, storedClients) {
  assertClientUnique(client, storedClients);
  saveClientKeys(store, client);
}

/** Creates the client `input` unless it conflicts with one of `storedClients`, and returns its record. */
export function addClient(context, input, storedClients) {
  if (input.tier) assertKnownTier(context.workspace, input.tier);
  reserveClientKeys(context.store, input, storedClients);
  const patches = clientCommands.create.getPatches(input, context);
  context.store.applyPatches(patches);
  return { ...patches[0].fields, id: input.id };
}
