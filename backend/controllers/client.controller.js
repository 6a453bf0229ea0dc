import { clientCommands } from '../domain/commands/clients.js';
import { findClientKeyOwners } from '../services/clientKeys.js';
import { addClient, assertKnownTier, getClient, reserveClientKeys } from '../services/clients.js';
import { enqueueJob } from '../services/jobQueue.js';

async function reserveChangedKeys(store, client) {
  reserveClientKeys(store, client, await findClientKeyOwners(store, [client]));
}

export async function createClient(context, input) {
  addClient(context, input, await findClientKeyOwners(context.store, [input]));
}

export async function updateClient({ store, workspace }, { id, changes }) {
  const client = await getClient(store, id);
  if (changes.tier !== undefined) assertKnownTier(workspace, changes.tier);
  await reserveChangedKeys(store, { ...changes, id });
  if (changes.name && changes.name !== client.name) {
    enqueueJob(store, 'client.propagateName', { clientId: id }, { queueKey: `client:${id}` });
  }
  store.applyPatches(clientCommands.update.getPatches({ id, changes }));
}

export async function setClientArchived({ store }, input) {
  const { id, domains } = await getClient(store, input.id);
  if (!input.archived) await reserveChangedKeys(store, { id, domains });
  store.applyPatches(clientCommands.setArchived.getPatches(input));
}
