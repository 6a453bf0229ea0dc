import { splitPath } from '@rovedesk/backend/domain/paths.js';
import { useStore } from 'zustand';
import { useSession } from '../context/session';
import { useListener } from './useListener';

// Ids come from deep links, and Firestore throws on a malformed path.
const RECORD_PATH_PATTERN = /^\w+\/[A-Za-z0-9][\w-]*(\/\w+\/[A-Za-z0-9][\w-]*)*$/;

/** Returns the cached record at `path`, or `null`, without starting a listener. */
export function useCachedRecord(path) {
  const { recordCache } = useSession();
  return useStore(recordCache.store, () => (path ? recordCache.getRecord(path) : null));
}

/** Serves the record at `path` from the cache, then live. `status` is also `missing` when it does not exist. */
export function useRecord(path) {
  const record = useCachedRecord(path);
  // A listener that starts while its record's create is committing can go on reporting it as missing.
  const isAwaitingCreate = Boolean(record?.pending) && record.pending.state !== 'applied';
  const shouldListen = path && RECORD_PATH_PATTERN.test(path) && !isAwaitingCreate;
  const { status, retry } = useListener(shouldListen ? splitPath(path) : null);
  if (record) return { record, status: 'ready', isSynced: status === 'ready', retry };
  return { record, status: status === 'ready' ? 'missing' : status, isSynced: status === 'ready', retry };
}
