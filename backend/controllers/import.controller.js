import { buildAsset } from '../domain/assets.js';
import { buildContact } from '../domain/clients.js';
import { CommandError } from '../domain/errors.js';
import { IMPORT_TYPES } from '../domain/imports/importTypes.js';
import { queryAllRecords } from '../domain/queries/imports.js';
import { allocateLabels, findTakenLabels } from '../services/assetLabels.js';
import { assertUserBelongsToClient } from '../services/assets.js';
import { findClientKeyOwners } from '../services/clientKeys.js';
import { addClient, getClient } from '../services/clients.js';
import { advanceImportRevision, getImportRevision } from '../services/importRevisions.js';
import { findPageAfterId } from '../services/paging.js';
import { addVaultEntry } from '../services/vault/entries.js';

/** Returns one page of the stored fields from which the app tells new rows from those that exist. */
export async function listImportKeys({ store }, { type, afterId }) {
  const { collection, keyFields } = IMPORT_TYPES[type];
  // Read first, so that `revision` is never newer than the records.
  const revision = await getImportRevision(store, type);
  const page = await findPageAfterId(store, queryAllRecords({ collection }), { afterId, select: keyFields });
  return { ...page, revision };
}

/** Drops the records that an interrupted run has saved, and reads what the others refer to in one request. */
async function findUnsavedRecords(store, type, records) {
  const recordPaths = records.map(({ id }) => `${IMPORT_TYPES[type].collection}/${id}`);
  const referencePaths = records
    .flatMap(({ clientId, userContactId }) => [
      clientId && `clients/${clientId}`,
      userContactId && `contacts/${userContactId}`,
    ])
    .filter(Boolean);
  const storedRecords = await store.getMany([...recordPaths, ...referencePaths]);
  return records.filter((record, index) => !storedRecords[index]);
}

/** Returns the controller for a batch of `type`. `createRecords(context, records)` returns the failures. */
function defineBatchController(type, createRecords) {
  return async function importBatch(context, { records, expectedRevision }) {
    const revision = await advanceImportRevision(context.store, type, expectedRevision);
    const failures = await createRecords(context, await findUnsavedRecords(context.store, type, records));
    return { revision, failures };
  };
}

/** A record that `createRecord` refuses becomes a failure, and does not stop the rest of its batch. */
async function createEach(records, createRecord) {
  const outcomes = await Promise.allSettled(records.map(createRecord));
  return outcomes.flatMap(({ reason: error }, index) => {
    if (!error) return [];
    if (!(error instanceof CommandError)) throw error;
    return [{ id: records[index].id, field: error.field, message: error.message }];
  });
}

async function createClients(context, clients) {
  const storedClients = await findClientKeyOwners(context.store, clients);
  return createEach(clients, async (client) => {
    storedClients.push(addClient(context, client, storedClients));
  });
}

function createContacts({ store }, contacts) {
  return createEach(contacts, async (contact) => {
    store.create(`contacts/${contact.id}`, buildContact(contact, await getClient(store, contact.clientId)));
  });
}

async function createAssets({ store }, assets) {
  const givenLabels = assets.map(({ label }) => label).filter(Boolean);
  const takenLabels = await findTakenLabels(store, givenLabels);
  const newLabels = await allocateLabels(store, assets.length - givenLabels.length, givenLabels);
  const labelledAssets = assets.map((asset) => ({ ...asset, label: asset.label ?? newLabels.shift() }));

  return createEach(labelledAssets, async (asset) => {
    if (takenLabels.has(asset.label))
      throw new CommandError('exists', 'Another asset has this label.', 'label');
    takenLabels.add(asset.label);
    await assertUserBelongsToClient(store, asset);
    store.create(`assets/${asset.id}`, buildAsset(asset, await getClient(store, asset.clientId)));
  });
}

function createVaultEntries(context, entries) {
  return createEach(entries, ({ id, ...fields }) => addVaultEntry(context, id, fields));
}

export const importClients = defineBatchController('clients', createClients);
export const importContacts = defineBatchController('contacts', createContacts);
export const importAssets = defineBatchController('assets', createAssets);
export const importPasswords = defineBatchController('passwords', createVaultEntries);
