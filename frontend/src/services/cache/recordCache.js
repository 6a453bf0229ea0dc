import { applyPatch } from '@rovedesk/backend/domain/patches.js';
import { splitPath } from '@rovedesk/backend/domain/paths.js';
import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Holds the server's records and publishes them with the outbox's patches laid over, as
 * `store.getState()[collection][id]`. A record that exists only in the outbox has a `pending` field.
 */
export function createRecordCache(diskCache) {
  const store = createStore(() => ({}));
  const caughtUpPatches = new WeakSet();
  let serverRecords = {};
  let patchesByCollection = {};

  const getServerRecords = (collection) => (serverRecords[collection] ??= {});

  // The result is memoised, or a record that is later deleted or evicted would return from its patch.
  function hasCaughtUp(patch, item, serverRecord) {
    if (item.state === 'applied' && serverRecord && (serverRecord.writtenAt ?? 0) >= item.writtenAt)
      caughtUpPatches.add(patch);
    return caughtUpPatches.has(patch);
  }

  // A failed item keeps showing the records it would create, so that a failed reply stays in its thread.
  function isPatchVisible(patch, item, serverRecord) {
    return item.state === 'failed'
      ? patch.operation === 'create' && !serverRecord
      : !hasCaughtUp(patch, item, serverRecord);
  }

  function overlayPatches(collection) {
    const base = getServerRecords(collection);
    const previous = store.getState()[collection] ?? {};
    const records = { ...base };
    const patches = patchesByCollection[collection] ?? [];
    for (const { id, patch, item } of patches) {
      if (!isPatchVisible(patch, item, base[id])) continue;
      const record = applyPatch(records[id] ?? null, patch);
      if (patch.operation === 'create')
        record.pending = { itemId: item.id, state: item.state, error: item.error };
      if (record) records[id] = record;
      else delete records[id];
    }
    // Unchanged records keep their identity, so that their rows do not render again.
    for (const { id } of patches)
      if (records[id] && isEqual(records[id], previous[id])) records[id] = previous[id];
    return shallow(records, previous) ? previous : records;
  }

  function publish(collections) {
    store.setState(
      Object.fromEntries(collections.map((collection) => [collection, overlayPatches(collection)])),
    );
  }

  function setOutboxItems(items) {
    const previousCollections = Object.keys(patchesByCollection);
    patchesByCollection = {};
    for (const item of items) {
      for (const patch of item.patches) {
        const { collection, id } = splitPath(patch.path);
        (patchesByCollection[collection] ??= []).push({ id, patch, item });
      }
    }
    publish([...new Set([...previousCollections, ...Object.keys(patchesByCollection)])]);
  }

  function updateServerRecords(collection, changedRecords, removedIds = []) {
    const base = getServerRecords(collection);
    const newRecords = changedRecords.filter((record) => !isEqual(record, base[record.id]));
    for (const record of newRecords) {
      base[record.id] = record;
      if (diskCache.has(`${collection}/${record.id}`)) diskCache.put(`${collection}/${record.id}`, record);
    }
    for (const id of removedIds) {
      delete base[id];
      diskCache.remove(`${collection}/${id}`);
    }
    if (newRecords.length > 0 || removedIds.length > 0) publish([collection]);
  }

  /** Saves `record` in memory and on disk, or removes it when it is `null`. */
  function saveRecord(path, record) {
    const { collection, id } = splitPath(path);
    updateServerRecords(collection, record ? [record] : [], record ? [] : [id]);
    if (record) diskCache.put(path, record);
  }

  /** Merges an applied item into the records that no listener has refreshed. */
  function settleItem(item) {
    for (const patch of item.patches) {
      const { collection, id } = splitPath(patch.path);
      const record = getServerRecords(collection)[id] ?? null;
      if (!hasCaughtUp(patch, item, record)) saveRecord(patch.path, applyPatch(record, patch));
    }
  }

  function getRecord(path) {
    const { collection, id } = splitPath(path);
    return store.getState()[collection]?.[id] ?? null;
  }

  /** Forgets every server record except those at `keptPaths`. */
  async function clear(keptPaths = []) {
    const previous = serverRecords;
    const cleared = diskCache.clear();
    const kept = keptPaths.map(splitPath).filter(({ collection, id }) => previous[collection]?.[id]);
    serverRecords = {};
    for (const { collection, id } of kept) getServerRecords(collection)[id] = previous[collection][id];
    publish(Object.keys(previous));
    await cleared;
    for (const { collection, id } of kept)
      diskCache.put(`${collection}/${id}`, getServerRecords(collection)[id]);
  }

  for (const [path, record] of diskCache.listRecords())
    getServerRecords(splitPath(path).collection)[record.id] = record;
  publish(Object.keys(serverRecords));

  return {
    store,
    getRecord,
    getServerRecords,
    updateServerRecords,
    saveRecord,
    setOutboxItems,
    settleItem,
    clear,
  };
}
