import { buildContact } from '../domain/clients.js';
import { contactCommands } from '../domain/commands/clients.js';
import { CommandError } from '../domain/errors.js';
import { queryContactsByEmail } from '../domain/queries/clients.js';
import { getClient, getContact } from '../services/clients.js';

// One person, such as an accountant, may be a contact of several clients.
async function assertEmailUnused(store, { id, clientId, email }) {
  if (!email) return;
  const matches = await store.find(queryContactsByEmail({ email }));
  const other = matches.find((contact) => contact.id !== id && contact.clientId === clientId);
  if (other) throw new CommandError('exists', `${other.name} already has this address.`, 'email');
}

export async function createContact({ store }, input) {
  const client = await getClient(store, input.clientId);
  await assertEmailUnused(store, input);
  store.create(`contacts/${input.id}`, buildContact(input, client));
}

export async function updateContact({ store }, input) {
  const contact = await getContact(store, input.id);
  await assertEmailUnused(store, { ...contact, email: input.changes.email });
  store.applyPatches(contactCommands.update.getPatches(input));
}

export async function setContactArchived({ store }, input) {
  const contact = await getContact(store, input.id);
  if (!input.archived) await assertEmailUnused(store, contact);
  store.applyPatches(contactCommands.setArchived.getPatches(input));
}
