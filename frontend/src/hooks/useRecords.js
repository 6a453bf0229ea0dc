import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/session';

/** Serves the records of `collection` with the given `ids` from the cache, then live. Absent ones are left out. */
export function useRecords(collection, ids) {
  const { liveQueries, recordCache } = useSession();
  const targets = ids.map((id) => ({ collection, id }));
  const key = JSON.stringify(targets);

  useEffect(() => {
    const releases = JSON.parse(key).map((target) => liveQueries.subscribe(target));
    return () => releases.forEach((release) => release());
  }, [liveQueries, key]);

  const selectRecords = (collections) => ids.map((id) => collections[collection]?.[id]).filter(Boolean);
  const selectIsSynced = (listeners) =>
    targets.every((target) => listeners[JSON.stringify(target)]?.state === 'synced');
  return {
    records: useStore(recordCache.store, useShallow(selectRecords)),
    isSynced: useStore(liveQueries.store, selectIsSynced),
  };
}
