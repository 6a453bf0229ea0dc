import { randomUUID } from 'node:crypto';
import { buildVaultEntry } from '../../domain/vault.js';
import { getClient } from '../clients.js';
import { createVaultCipher } from './cipher.js';
import { parseTotp } from './totp.js';

export function getVaultEntry(store, entryId) {
  return store.getExisting(`vaultEntries/${entryId}`, 'That password is no longer in the vault.');
}

/** Writes in the caller's transaction, so no secret is returned unless its access is on record. */
export function logVaultAccess({ store, member, now }, entry, { action, field = null }) {
  store.create(`vaultAccess/${randomUUID()}`, {
    entryId: entry.id,
    entryTitle: entry.title,
    clientName: entry.clientName,
    memberId: member.id,
    action,
    field,
    createdAt: now,
  });
}

/** Creates an entry, its ciphertext and its first access record. `fields` is the output of vaultFieldsSchema. */
export async function addVaultEntry(context, entryId, fields) {
  const { store, now } = context;
  const { secret, totp = null } = fields;
  if (totp) await parseTotp(totp);
  const client = fields.clientId ? await getClient(store, fields.clientId) : null;
  const entry = buildVaultEntry({ ...fields, hasTotp: Boolean(totp) }, { client, now });
  store.create(`vaultEntries/${entryId}`, entry);
  store.create(`vaultSecrets/${entryId}`, createVaultCipher(context).encrypt(entryId, { secret, totp }));
  logVaultAccess(context, { ...entry, id: entryId }, { action: 'create' });
}
