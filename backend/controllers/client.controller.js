import { clientCommands } from '../domain/commands/clients.js';
import { assertClientUnique } from '../domain/uniqueness.js';
import { addClient, assertKnownTier, getClient } from '../services/clients.js';
import { findOverlappingClients } from '../services/findOverlappingClients.js';
import { enqueueJob } from '../services/jobQueue.js';

async function assertNoOverlap(store, client) {
  assertClientUnique(client, await findOverlappingClients(store, [client]));
}

export async function createClient(context, input) {
  addClient(context, input, await findOverlappingClients(context.store, [input]));
}

export async function updateClient({ store, workspace }, { id, changes }) {
  const client = await getClient(store, id);
  if (changes.tier !== undefined) assertKnownTier(workspace, changes.tier);
  await assertNoOverlap(store, { ...changes, id });
  if (changes.name && changes.name !== client.name) {
    enqueueJob(store, 'client.propagateName', { clientId: id }, { queueKey: `client:${id}` });
  }
  store.applyPatches(clientCommands.update.getPatches({ id, changes }));
}

export async function setClientArchived({ store }, input) {
  const { id, domains } = await getClient(store, input.id);
  if (!input.archived) await assertNoOverlap(store, { id, domains });
  store.applyPatches(clientCommands.setArchived.getPatches(input));
}
