import { buildContact } from '../domain/clients.js';
import { contactCommands } from '../domain/commands/clients.js';
import { queryContactsByEmail } from '../domain/queries/clients.js';
import { assertContactUnique } from '../domain/uniqueness.js';
import { getClient, getContact } from '../services/clients.js';

async function assertEmailUnused(store, contact) {
  if (contact.email) assertContactUnique(contact, await store.find(queryContactsByEmail(contact)));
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
