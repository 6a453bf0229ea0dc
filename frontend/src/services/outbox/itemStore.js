import { createStore } from 'zustand/vanilla';

const compareBySequence = (left, right) => left.sequence - right.sequence;

function isOutboxItem(value) {
  return typeof value?.id === 'string' && Number.isInteger(value.sequence) && Array.isArray(value.patches);
}

/** The outbox's items in order, in memory and in versioned `storage`. */
export async function loadItemStore(storage) {
  const { entries, unreadableKeys } = await storage.loadAll();
  const store = createStore(() => ({
    items: entries
      .map(({ value }) => value)
      .filter(isOutboxItem)
      .map((item) => ({ ...item, notBefore: 0, state: item.state === 'sending' ? 'queued' : item.state }))
      .sort(compareBySequence),
    unreadableKeys: [
      ...unreadableKeys,
      ...entries.filter(({ value }) => !isOutboxItem(value)).map(({ key }) => key),
    ],
  }));
  const getItems = () => store.getState().items;
  const getItem = (id) => getItems().find((item) => item.id === id);
  let lastSequence = getItems().at(-1)?.sequence ?? 0;

  function removeFromMemory(id) {
    store.setState({ items: getItems().filter((item) => item.id !== id) });
  }

  /** Shows the item at once, and takes it back if it cannot be saved. */
  async function add(fields) {
    lastSequence += 1;
    const item = { ...fields, sequence: fields.sequence ?? lastSequence };
    store.setState({ items: [...getItems(), item].sort(compareBySequence) });
    try {
      await storage.save(item.id, item);
    } catch (error) {
      removeFromMemory(item.id);
      throw error;
    }
  }

  function updateInMemory(id, changes) {
    store.setState({ items: getItems().map((item) => (item.id === id ? { ...item, ...changes } : item)) });
  }

  // A failed save leaves the older copy on disk, which is safe: the server applies an id only once.
  async function update(id, changes) {
    updateInMemory(id, changes);
    if (getItem(id)) await storage.save(id, getItem(id)).catch(console.warn);
  }

  async function remove(id) {
    removeFromMemory(id);
    await storage.remove([id]);
  }

  async function removeUnreadable() {
    await storage.remove(store.getState().unreadableKeys);
    store.setState({ unreadableKeys: [] });
  }

  return { store, getItems, getItem, add, update, updateInMemory, remove, removeUnreadable };
}
