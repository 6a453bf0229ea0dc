/** Splits `items` into consecutive arrays of `chunkSize`. The last may be shorter. */
export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns a Map from each key in `getKeys(item)` to the `items` that have it, in their order. */
export function groupByKeys(items, getKeys) {
  const itemsByKey = new Map();
  for (const item of items) {
    for (const key of getKeys(item)) {
      if (!itemsByKey.has(key)) itemsByKey.set(key, []);
      itemsByKey.get(key).push(item);
    }
  }
  return itemsByKey;
}
