import { getClientKey } from './clients.js';
import { CommandError } from './errors.js';

// A form runs these checks against the device's cache, and the server against the stored records.

/** Throws when another of `storedClients` has `name` or, unless it is archived, one of `domains`. */
export function assertClientUnique({ id, name, domains = [] }, storedClients) {
  const otherClients = storedClients.filter((client) => client.id !== id);
  const key = name && getClientKey({ name });
  const nameOwner = key && otherClients.find(({ sortName }) => sortName === key);
  if (nameOwner) {
    const message = nameOwner.archived
      ? `${nameOwner.name} is an archived client. Restore it instead.`
      : `${nameOwner.name} is already a client.`;
    throw new CommandError('exists', message, 'name');
  }
  for (const domain of domains) {
    const owner = otherClients.find((client) => !client.archived && client.domains.includes(domain));
    if (owner) throw new CommandError('exists', `${domain} already belongs to ${owner.name}.`, 'domains');
  }
}

/** Throws when another active contact of `clientId` has `email`. One person may be a contact of several clients. */
export function assertContactUnique({ id, clientId, email }, storedContacts) {
  if (!email) return;
  const owner = storedContacts.find(
    (contact) =>
      contact.id !== id && !contact.archived && contact.clientId === clientId && contact.email === email,
  );
  if (owner) throw new CommandError('exists', `${owner.name} already has this address.`, 'email');
}

/** Throws when another of `storedAssets`, retired or not, has `label`. */
export function assertAssetUnique({ id, label }, storedAssets) {
  const owner = label && storedAssets.find((asset) => asset.id !== id && asset.label === label);
  if (owner) {
    throw new CommandError('exists', `${label} is already on ${owner.name} at ${owner.clientName}.`, 'label');
  }
}
