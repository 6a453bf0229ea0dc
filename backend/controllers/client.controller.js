import { getClientKey } from '../domain/clients.js';
import { clientCommands } from '../domain/commands/clients.js';
import { CommandError } from '../domain/errors.js';
import { queryClientsByDomain, queryClientsBySortName } from '../domain/queries/clients.js';
import { getClient } from '../services/clients.js';
import { enqueueJob } from '../services/jobQueue.js';

function assertKnownTier(workspace, tier) {
  if (!workspace.tiers.includes(tier)) {
    throw new CommandError('invalid', `Choose a tier: ${workspace.tiers.join(', ')}.`, 'tier');
  }
}

async function assertNameUnused(store, clientId, name) {
  const matches = await store.find(queryClientsBySortName({ sortName: getClientKey({ name }) }));
  const other = matches.find(({ id }) => id !== clientId);
  if (!other) return;
  const message = other.archived
    ? `${other.name} is an archived client. Restore it instead.`
    : `${other.name} is already a client.`;
  throw new CommandError('exists', message, 'name');
}

async function assertDomainsUnused(store, clientId, domains) {
  for (const domain of domains) {
    const other = (await store.find(queryClientsByDomain({ domain }))).find(({ id }) => id !== clientId);
    if (other) throw new CommandError('exists', `${domain} already belongs to ${other.name}.`, 'domains');
  }
}

export async function createClient(context, input) {
  const { store, workspace } = context;
  if (input.tier) assertKnownTier(workspace, input.tier);
  await assertNameUnused(store, input.id, input.name);
  await assertDomainsUnused(store, input.id, input.domains ?? []);
  store.applyPatches(clientCommands.create.getPatches(input, context));
}

export async function updateClient({ store, workspace }, { id, changes }) {
  const client = await getClient(store, id);
  if (changes.tier !== undefined) assertKnownTier(workspace, changes.tier);
  if (changes.domains) await assertDomainsUnused(store, id, changes.domains);
  if (changes.name && changes.name !== client.name) {
    await assertNameUnused(store, id, changes.name);
    enqueueJob(store, 'client.propagateName', { clientId: id }, { queueKey: `client:${id}` });
  }
  store.applyPatches(clientCommands.update.getPatches({ id, changes }));
}

export async function setClientArchived({ store }, input) {
  const client = await getClient(store, input.id);
  if (!input.archived) await assertDomainsUnused(store, client.id, client.domains);
  store.applyPatches(clientCommands.setArchived.getPatches(input));
}
