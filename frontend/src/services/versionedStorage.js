import { StorageError } from './errors.js';

/** The version of everything stored on the device. A change to a stored shape raises it. */
const DEVICE_FORMAT_VERSION = 1;

export function serialiseValue(value) {
  return JSON.stringify({ formatVersion: DEVICE_FORMAT_VERSION, value });
}

function parseValue(text) {
  try {
    const envelope = JSON.parse(text);
    return envelope?.formatVersion === DEVICE_FORMAT_VERSION ? envelope.value : undefined;
  } catch (error) {
    if (error instanceof SyntaxError) return undefined;
    throw error;
  }
}

/** JSON values under `prefix` in an AsyncStorage-compatible `storage`, one storage key each. */
export function createVersionedStorage(storage, prefix) {
  async function listKeys() {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  /** Values that are damaged or have another format version stay in place and are listed in `unreadableKeys`. */
  async function loadAll() {
    const entries = (await storage.multiGet(await listKeys())).map(([storageKey, text]) => ({
      key: storageKey.slice(prefix.length),
      value: parseValue(text),
    }));
    return {
      entries: entries.filter(({ value }) => value !== undefined),
      unreadableKeys: entries.filter(({ value }) => value === undefined).map(({ key }) => key),
    };
  }

  async function saveSerialised(pairs) {
    if (pairs.length === 0) return;
    try {
      await storage.multiSet(pairs.map(([key, text]) => [prefix + key, text]));
    } catch (error) {
      throw new StorageError(prefix + pairs[0][0], error);
    }
  }

  async function remove(keys) {
    if (keys.length > 0) await storage.multiRemove(keys.map((key) => prefix + key));
  }

  async function clear() {
    await remove((await listKeys()).map((key) => key.slice(prefix.length)));
  }

  return {
    loadAll,
    save: (key, value) => saveSerialised([[key, serialiseValue(value)]]),
    saveSerialised,
    remove,
    clear,
  };
}
