/** An in-memory AsyncStorage. Set `isFull` to make every write fail. */
export function createMemoryStorage(entries = []) {
  const values = new Map(entries);
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key)]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, text] of pairs) values.set(key, text);
    },
  };
  return storage;
}
