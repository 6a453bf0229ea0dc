import { createStore } from 'zustand/vanilla';

/** A member's values that stay on this device: drafts, the last view, recent searches. */
export async function loadDeviceValues(storage) {
  const { entries } = await storage.loadAll();
  const store = createStore(() => Object.fromEntries(entries.map(({ key, value }) => [key, value])));

  /** `undefined` deletes the key. Rejects with a StorageError; the value then lasts until the app closes. */
  function setValue(key, value) {
    store.setState({ [key]: value });
    return value === undefined ? storage.remove([key]) : storage.save(key, value);
  }

  return { store, getValue: (key) => store.getState()[key], setValue };
}
