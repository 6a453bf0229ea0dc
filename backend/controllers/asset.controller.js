import { LABELS_PER_FILE } from '../domain/assetLabels.js';
import { buildAsset } from '../domain/assets.js';
import { assetCommands } from '../domain/commands/assets.js';
import { CommandError } from '../domain/errors.js';
import { queryAssetsByLabel, queryClientAssets } from '../domain/queries/assets.js';
import { assertAssetUnique } from '../domain/uniqueness.js';
import { allocateLabels } from '../services/assetLabels.js';
import { assertUserBelongsToClient, getAsset, updatePasswordLink } from '../services/assets.js';
import { getClient } from '../services/clients.js';
import { renderLabelSheets } from '../services/labelSheets.js';
import { getVaultEntry } from '../services/vault/entries.js';

/** Returns `label` when no other asset has it, or a newly allocated label when it is blank. */
async function resolveLabel(store, assetId, label) {
  if (!label) return (await allocateLabels(store, 1))[0];
  assertAssetUnique({ id: assetId, label }, await store.find(queryAssetsByLabel({ labels: [label] })));
  return label;
}

export async function createAsset({ store }, input) {
  const client = await getClient(store, input.clientId);
  await assertUserBelongsToClient(store, input);
  const label = await resolveLabel(store, input.id, input.label);
  store.create(`assets/${input.id}`, buildAsset({ ...input, label }, client));
}

export async function updateAsset({ store }, { id, changes }) {
  const changedAsset = { ...(await getAsset(store, id)), ...changes };
  const client = await getClient(store, changedAsset.clientId);
  await assertUserBelongsToClient(store, changedAsset);
  const label =
    changes.label === undefined ? changedAsset.label : await resolveLabel(store, id, changes.label);
  store.applyPatches(
    assetCommands.update.getPatches({ id, changes: { ...changes, label } }, { getRecord: () => client }),
  );
}

export async function setAssetRetired({ store }, input) {
  await getAsset(store, input.id);
  store.applyPatches(assetCommands.setRetired.getPatches(input));
}

export async function setPasswordLinked({ store }, input) {
  if (input.linked) await getVaultEntry(store, input.entryId);
  await updatePasswordLink(store, input);
}

async function findAssetsToPrint(store, { assetId, clientId, fileIndex }) {
  if (assetId) return [await getAsset(store, assetId)];
  const offset = fileIndex * LABELS_PER_FILE;
  const query = { ...queryClientAssets({ clientId }), limit: offset + LABELS_PER_FILE };
  return (await store.find(query, { select: ['label', 'name', 'model', 'serial', 'clientName'] })).slice(
    offset,
  );
}

export async function renderLabels({ store, workspace }, input) {
  const assets = await findAssetsToPrint(store, input);
  if (assets.length === 0) throw new CommandError('not-found', 'There are no assets to print labels for.');
  const file = await renderLabelSheets({ workspace, assets, paper: input.paper });
  return { fileName: `asset-labels-${input.fileIndex + 1}.pdf`, base64: file.toString('base64') };
}
