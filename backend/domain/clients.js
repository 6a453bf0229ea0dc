import { foldText } from './text.js';

/** Returns a complete client document. */
export function buildClient({ name, tier = null, domains = [], address = null, notes = null }) {
  return { name, sortName: foldText(name), tier, domains, address, notes, archived: false };
}

/** Returns a complete contact document. `client` supplies the name that lists show beside the contact. */
export function buildContact({ clientId, name, jobTitle = null, email = null, phone = null }, client) {
  return {
    clientId,
    clientName: client?.name ?? null,
    name,
    sortName: foldText(name),
    jobTitle,
    email,
    phone,
    archived: false,
  };
}

/** Adds `sortName` to `changes` when they include `name`. */
export function addSortName(changes) {
  return changes.name === undefined ? changes : { ...changes, sortName: foldText(changes.name) };
}

/** The natural key of a client: two records with the same key describe the same company. */
export function getClientKey({ name }) {
  return foldText(name);
}

/** The natural key of a contact: its address within its client, or its name when it has no address. */
export function getContactKey({ clientId, email, name }) {
  return `${clientId}/${email ?? foldText(name)}`;
}

/** Returns the `call`, `text` and `email` URLs of a contact, leaving out those that it has no value for. */
export function buildContactLinks({ phone, email }) {
  const links = {};
  if (phone) {
    // The "(0)" of "+44 (0)20 ..." is dialled only without the country code.
    const [number, extension] = phone
      .replace(/^(\+\d+\s*)\(0\)/, '$1')
      .split(/[x,]/i)
      .map((part) => part.replace(/[^\d+]/g, ''));
    links.call = extension ? `tel:${number},${extension}` : `tel:${number}`;
    links.text = `sms:${number}`;
  }
  if (email) links.email = `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  return links;
}
