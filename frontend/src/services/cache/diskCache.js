import { serialiseValue } from '../versionedStorage.js';

// Android's AsyncStorage holds 6 MB in all, and the outbox and drafts must always fit.
const MAX_TOTAL_BYTES = 2_500_000;
const MAX_RECORD_BYTES = 300_000;
const FLUSH_DELAY_MS = 250;

const encoder = new TextEncoder();

/** Keeps the most recently used records on the device, within a byte budget. */
export async function loadDiskCache(storage, { maxTotalBytes = MAX_TOTAL_BYTES } = {}) {
  const { entries: storedEntries, unreadableKeys } = await storage.loadAll();
  await storage.remove(unreadableKeys);
  const entries = new Map(
    storedEntries.filter(({ value }) => value?.record).map(({ key, value }) => [key, value]),
  );
  const dirtyPaths = new Set();
  const pinnedPathsByOwner = new Map();
  let timeoutId = null;

  function markDirty(path) {
    dirtyPaths.add(path);
    timeoutId ??= setTimeout(flush, FLUSH_DELAY_MS);
  }

  function remove(path) {
    if (entries.delete(path)) markDirty(path);
  }

  function put(path, record) {
    const entry = entries.get(path);
    if (entry?.record === record) {
      entry.usedAt = Date.now();
      return;
    }
    const byteCount = encoder.encode(path + serialiseValue(record)).length;
    if (byteCount > MAX_RECORD_BYTES) {
      remove(path);
      return;
    }
    entries.set(path, { record, byteCount, usedAt: Date.now() });
    markDirty(path);
  }

  /** Records that some `owner` pins are evicted last. An empty list releases the owner's pins. */
  function pin(owner, paths) {
    if (paths.length > 0) pinnedPathsByOwner.set(owner, paths);
    else pinnedPathsByOwner.delete(owner);
  }

  function evictOverBudget() {
    let totalBytes = [...entries.values()].reduce((total, entry) => total + entry.byteCount, 0);
    if (totalBytes <= maxTotalBytes) return;
    const pinnedPaths = new Set([...pinnedPathsByOwner.values()].flat());
    const unpinned = [...entries].filter(([path]) => !pinnedPaths.has(path));
    const pinned = [...entries].filter(([path]) => pinnedPaths.has(path));
    unpinned.sort(([, left], [, right]) => left.usedAt - right.usedAt);
    pinned.sort(([, left], [, right]) => right.byteCount - left.byteCount);
    for (const [path, { byteCount }] of [...unpinned, ...pinned]) {
      if (totalBytes <= maxTotalBytes) return;
      remove(path);
      totalBytes -= byteCount;
    }
  }

  async function flush() {
    evictOverBudget();
    clearTimeout(timeoutId);
    timeoutId = null;
    const paths = [...dirtyPaths];
    dirtyPaths.clear();
    const pairs = paths
      .filter((path) => entries.has(path))
      .map((path) => [path, serialiseValue(entries.get(path))]);
    try {
      await storage.remove(paths.filter((path) => !entries.has(path)));
      await storage.saveSerialised(pairs);
    } catch (error) {
      console.warn('Cache flush failed; the records stay in memory only', error);
    }
  }

  async function clear() {
    entries.clear();
    dirtyPaths.clear();
    await storage.clear();
  }

  const listRecords = () => [...entries].map(([path, { record }]) => [path, record]);
  return { listRecords, has: (path) => entries.has(path), put, remove, pin, flush, clear };
}
