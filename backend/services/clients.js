export function getClient(store, clientId) {
  return store.getExisting(`clients/${clientId}`, 'That client no longer exists.');
}

export function getContact(store, contactId) {
  return store.getExisting(`contacts/${contactId}`, 'That contact no longer exists.');
}
