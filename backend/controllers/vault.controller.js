import { CommandError } from '../domain/errors.js';
import { queryVaultSecrets } from '../domain/queries/vault.js';
import { buildVaultEntry } from '../domain/vault.js';
import { updatePasswordLink } from '../services/assets.js';
import { getClient } from '../services/clients.js';
import { countRecords } from '../services/countRecords.js';
import { enqueueJob } from '../services/jobQueue.js';
import { findPageAfterId } from '../services/paging.js';
import { createVaultCipher, DecryptionError } from '../services/vault/cipher.js';
import { addVaultEntry, getVaultEntry, logVaultAccess } from '../services/vault/entries.js';
import { generateTotpCodes, parseTotp } from '../services/vault/totp.js';

async function loadSecrets(context, entryId) {
  return createVaultCipher(context).decrypt(
    entryId,
    await context.store.getExisting(`vaultSecrets/${entryId}`),
  );
}

export async function createEntry(context, { id, assetId, ...fields }) {
  const { store } = context;
  await addVaultEntry(context, id, fields);
  if (assetId) await updatePasswordLink(store, { id: assetId, entryId: id, linked: true });
}

// Stored secrets are decrypted only when one is kept, so an undecryptable entry can be overwritten.
async function replaceSecrets(context, entryId, { secret, totp, hasTotp }) {
  if (totp) await parseTotp(totp);
  const secrets = {
    secret: secret || (await loadSecrets(context, entryId)).secret,
    totp: hasTotp ? totp || (await loadSecrets(context, entryId)).totp : null,
  };
  context.store.set(`vaultSecrets/${entryId}`, createVaultCipher(context).encrypt(entryId, secrets));
}

export async function updateEntry(context, { id, secret, totp, removeTotp, ...changes }) {
  const { store, now } = context;
  const stored = await getVaultEntry(store, id);
  const hasTotp = Boolean(totp) || (stored.hasTotp && !removeTotp);
  const fields = { ...stored, ...changes, hasTotp };
  const client = fields.clientId ? await getClient(store, fields.clientId) : null;
  const entry = buildVaultEntry(fields, { client, now });

  if (secret || totp || removeTotp) await replaceSecrets(context, id, { secret, totp, hasTotp });
  store.set(`vaultEntries/${id}`, entry);
  logVaultAccess(context, { ...entry, id }, { action: 'update', field: secret ? 'secret' : null });
}

export async function deleteEntry(context, { id }) {
  const { store } = context;
  logVaultAccess(context, await getVaultEntry(store, id), { action: 'delete' });
  store.delete(`vaultEntries/${id}`);
  store.delete(`vaultSecrets/${id}`);
  enqueueJob(store, 'asset.unlinkPassword', { entryId: id });
}

/** Returns the password or the current one-time code as `value`. The TOTP key never leaves the server. */
export async function decryptField(context, { id, field, action }) {
  const entry = await getVaultEntry(context.store, id);
  if (field === 'totp' && !entry.hasTotp)
    throw new CommandError('not-found', 'This entry has no one-time code.');
  const { secret, totp } = await loadSecrets(context, id);
  logVaultAccess(context, entry, { action, field });
  return field === 'totp' ? generateTotpCodes(totp, context.now) : { value: secret };
}

/** Counts the entries under each key of the ring. `orphanCount` entries are under a key that has left it. */
export async function getKeyUsage(context) {
  const { activeKeyId, keyIds } = createVaultCipher(context);
  const countEntries = (keyId) => countRecords(context.store, queryVaultSecrets({ keyId }));
  const [totalCount, ...entryCounts] = await Promise.all([null, ...keyIds].map(countEntries));
  return {
    totalCount,
    orphanCount: entryCounts.reduce((remainder, count) => remainder - count, totalCount),
    keys: keyIds.map((id, index) => ({ id, isActive: id === activeKeyId, entryCount: entryCounts[index] })),
  };
}

/** Moves one page of entries to the active key. The caller repeats with `nextAfterId` until it is `null`. */
export async function reencryptEntries(context, { afterId }) {
  const { store } = context;
  const cipher = createVaultCipher(context);
  const { records, nextAfterId } = await findPageAfterId(store, queryVaultSecrets(), { afterId });
  let failedCount = 0;

  for (const record of records.filter(({ keyId }) => keyId !== cipher.activeKeyId)) {
    try {
      store.set(`vaultSecrets/${record.id}`, cipher.encrypt(record.id, cipher.decrypt(record.id, record)));
    } catch (error) {
      if (!(error instanceof DecryptionError)) throw error;
      failedCount += 1;
    }
  }
  return { checkedCount: records.length, failedCount, nextAfterId };
}
