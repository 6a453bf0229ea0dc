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
      .map(({ key, value }) => ({ ...value, key }))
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
  const locks = new Set();
  let lastSequence = getItems().at(-1)?.sequence ?? 0;

  /** Keeps the item with `id` from being sent until the returned function is called or the app restarts. */
  function lock(id) {
    const entry = { id };
    locks.add(entry);
    return () => locks.delete(entry);
  }

  const isLocked = (id) => [...locks].some((entry) => entry.id === id);

  function swapInMemory(removedItem, addedItem) {
    const keptItems = getItems().filter(({ id }) => id !== removedItem?.id);
    store.setState({ items: addedItem ? [...keptItems, addedItem].sort(compareBySequence) : keptItems });
  }

  /**
   * Shows the item at once, and rolls back if it cannot be saved. It takes the position and the storage key
   * of `replacedItem`, so that one write swaps the two.
   */
  async function add(fields, replacedItem) {
    lastSequence += 1;
    const { key = fields.id, sequence = lastSequence } = replacedItem ?? {};
    const item = { ...fields, key, sequence };
    const unlock = lock(item.id);
    swapInMemory(replacedItem, item);
    try {
      await storage.save(key, item);
    } catch (error) {
      swapInMemory(item, replacedItem);
      throw error;
    } finally {
      unlock();
    }
  }

  function updateInMemory(id, changes) {
    store.setState({ items: getItems().map((item) => (item.id === id ? { ...item, ...changes } : item)) });
  }

  // A failed save leaves the older copy on disk, which is safe: the server applies an id only once.
  async function update(id, changes) {
    updateInMemory(id, changes);
    const item = getItem(id);
    if (item) await storage.save(item.key, item).catch(console.warn);
  }

  async function remove(id) {
    const item = getItem(id);
    if (!item) return;
    swapInMemory(item, null);
    await storage.remove([item.key]);
  }

  async function removeUnreadable() {
    await storage.remove(store.getState().unreadableKeys);
    store.setState({ unreadableKeys: [] });
  }

  return { store, getItems, getItem, add, update, updateInMemory, remove, removeUnreadable, lock, isLocked };
}
