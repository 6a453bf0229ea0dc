import { getClientKey } from '../domain/clients.js';
import { hashText } from './tokens.js';

// `clientKeys` is an index from a name or a domain to the client that last took it, so that any number of
// clients is checked in two requests. Entries are never deleted: the client's own record decides a conflict.

function listKeyPaths({ name, domains = [] }) {
  const keys = domains.map((domain) => `domain/${domain}`);
  if (name) keys.push(`name/${getClientKey({ name })}`);
  return keys.map((key) => `clientKeys/${hashText(key)}`);
}

/** Returns the stored clients that last took the `name` or one of the `domains` of any of `clients`. */
export async function findClientKeyOwners(store, clients) {
  const entries = await store.getMany(clients.flatMap(listKeyPaths));
  const owners = await store.getMany(entries.filter(Boolean).map(({ clientId }) => `clients/${clientId}`));
  return owners.filter(Boolean);
}

export function saveClientKeys(store, client) {
  for (const path of listKeyPaths(client)) store.set(path, { clientId: client.id });
}
