import { compareRecords, matchesQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { createStore } from 'zustand/vanilla';

const RELEASE_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_PERSISTED_PER_QUERY = 500;

/** Returns the ids of cached records that a complete server result proves to be deleted or changed. */
function findStaleIds(target, ids, cachedRecords) {
  if (target.id) return ids.length === 0 && cachedRecords[target.id] ? [target.id] : [];
  const resultIds = new Set(ids);
  const lastRecord = ids.length >= target.limit ? cachedRecords[ids.at(-1)] : null;
  return Object.values(cachedRecords)
    .filter((record) => !resultIds.has(record.id) && matchesQuery(record, target))
    .filter((record) => !lastRecord || compareRecords(record, lastRecord, target) < 0)
    .map(({ id }) => id);
}

/**
 * Shares one Firestore listener per target and feeds the record cache. A target is a catalogue query or
 * `{ collection, id }`, and its key is its JSON. `store` maps a key to `{ state, resultCount }`, where
 * `state` is `synced`, `dropped` or `denied`.
 */
export function createLiveQueries({ source, recordCache, diskCache }) {
  const store = createStore(() => ({}));
  const listeners = new Map();

  // The SDK keeps its listeners consistent, so one that holds the record will deliver its new version.
  function isHeldByListener(collection, id) {
    return [...listeners.values()].some(({ target, ids }) => target.collection === collection && ids.has(id));
  }

  function handleUpdate(listener, { changedRecords, ids, fromCache }) {
    const { key, target } = listener;
    const { collection } = target;
    listener.ids = new Set(ids);
    recordCache.updateServerRecords(collection, changedRecords);
    if (fromCache) return; // Offline results are incomplete, so absence proves nothing.

    const cachedRecords = recordCache.getServerRecords(collection);
    const staleIds = findStaleIds(target, ids, cachedRecords).filter(
      (id) => !isHeldByListener(collection, id),
    );
    recordCache.updateServerRecords(collection, [], staleIds);

    const persistedIds = ids.slice(0, MAX_PERSISTED_PER_QUERY).filter((id) => cachedRecords[id]);
    for (const id of persistedIds) diskCache.put(`${collection}/${id}`, cachedRecords[id]);
    diskCache.pin(
      key,
      persistedIds.map((id) => `${collection}/${id}`),
    );

    listener.retryCount = 0;
    if (store.getState()[key]?.resultCount !== ids.length) {
      store.setState({ [key]: { state: 'synced', resultCount: ids.length } });
    }
  }

  // A Firestore listener that has errored never fires again.
  function handleError(listener, error) {
    const isDenied = error.code === 'permission-denied';
    listener.ids = new Set();
    store.setState({ [listener.key]: { state: isDenied ? 'denied' : 'dropped' } });
    if (isDenied) return;
    console.warn(`Listener on ${listener.target.collection} dropped: ${error.message}`);
    const delayMs = Math.min(1000 * 2 ** listener.retryCount, MAX_RETRY_DELAY_MS);
    listener.retryCount += 1;
    listener.retryTimeoutId = setTimeout(() => startListener(listener), delayMs);
  }

  function stopListener(listener) {
    clearTimeout(listener.retryTimeoutId);
    listener.unsubscribe?.();
  }

  function startListener(listener) {
    stopListener(listener);
    listener.unsubscribe = source.listen(
      listener.target,
      (update) => handleUpdate(listener, update),
      (error) => handleError(listener, error),
    );
  }

  function removeListener(listener) {
    stopListener(listener);
    clearTimeout(listener.releaseTimeoutId);
    listeners.delete(listener.key);
    diskCache.pin(listener.key, []);
    const { [listener.key]: _removed, ...remaining } = store.getState();
    store.setState(remaining, true);
  }

  /** Keeps `target` live until the returned function is called. */
  function subscribe(target) {
    const key = JSON.stringify(target);
    if (!listeners.has(key)) {
      listeners.set(key, { key, target, ids: new Set(), subscriberCount: 0, retryCount: 0 });
      startListener(listeners.get(key));
    }
    const listener = listeners.get(key);
    clearTimeout(listener.releaseTimeoutId);
    listener.subscriberCount += 1;

    return function release() {
      listener.subscriberCount -= 1;
      if (listener.subscriberCount > 0 || !listeners.has(key)) return;
      listener.releaseTimeoutId = setTimeout(() => removeListener(listener), RELEASE_DELAY_MS);
    };
  }

  return {
    store,
    subscribe,
    stopAll: () => listeners.forEach(stopListener),
    restartAll: () => listeners.forEach(startListener),
    close: () => listeners.forEach(removeListener),
  };
}
