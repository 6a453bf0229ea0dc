import { foldText } from './text.js';

/** Returns the member-readable document of a vault entry. It never copies a secret from `fields`. */
export function buildVaultEntry(fields, { client, now }) {
  return {
    clientId: client?.id ?? null,
    clientName: client?.name ?? null,
    title: fields.title,
    sortName: foldText(fields.title),
    username: fields.username ?? null,
    url: fields.url ?? null,
    hasTotp: fields.hasTotp,
    updatedAt: now,
  };
}

/** The natural key of a vault entry: its title and username within its client. */
export function getVaultEntryKey({ clientId, title, username }) {
  return JSON.stringify([clientId ?? null, foldText(title), foldText(username ?? '')]);
}
