import { buildAsset } from '../domain/assets.js';
import { buildContact } from '../domain/clients.js';
import { CommandError } from '../domain/errors.js';
import { IMPORT_TYPES } from '../domain/imports/importTypes.js';
import { queryAllRecords } from '../domain/queries/imports.js';
import { allocateLabels, findTakenLabels } from '../services/assetLabels.js';
import { assertUserBelongsToClient } from '../services/assets.js';
import { addClient, getClient } from '../services/clients.js';
import { findOverlappingClients } from '../services/findOverlappingClients.js';
import { findPageAfterId } from '../services/paging.js';
import { addVaultEntry } from '../services/vault/entries.js';

/** Returns one page of the stored fields from which the app tells new rows from those that exist. */
export function listImportKeys({ store }, { type, afterId }) {
  const { collection, keyFields } = IMPORT_TYPES[type];
  return findPageAfterId(store, queryAllRecords({ collection }), { afterId, select: keyFields });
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

/** A record that `createRecord` refuses becomes a failure, and does not stop the rest of its batch. */
async function createEach(records, createRecord) {
  const outcomes = await Promise.allSettled(records.map(createRecord));
  const failures = outcomes.flatMap(({ reason: error }, index) => {
    if (!error) return [];
    if (!(error instanceof CommandError)) throw error;
    return [{ id: records[index].id, field: error.field, message: error.message }];
  });
  return { failures };
}

export async function importClients(context, { records }) {
  const clients = await findUnsavedRecords(context.store, 'clients', records);
  const storedClients = await findOverlappingClients(context.store, clients);
  return createEach(clients, async (client) => {
    storedClients.push(addClient(context, client, storedClients));
  });
}

export async function importContacts({ store }, { records }) {
  return createEach(await findUnsavedRecords(store, 'contacts', records), async (contact) => {
    store.create(`contacts/${contact.id}`, buildContact(contact, await getClient(store, contact.clientId)));
  });
}

export async function importAssets({ store }, { records }) {
  const assets = await findUnsavedRecords(store, 'assets', records);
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

export async function importPasswords(context, { records }) {
  const entries = await findUnsavedRecords(context.store, 'passwords', records);
  return createEach(entries, ({ id, ...fields }) => addVaultEntry(context, id, fields));
}
