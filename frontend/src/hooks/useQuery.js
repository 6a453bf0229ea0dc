import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/session';
import { useListener } from './useListener';
import { useMember } from './useMember';

// Firestore's client API refuses a larger limit.
const MAX_LIMIT = 10_000;

function useCachedRecords(query) {
  const { recordCache } = useSession();
  const key = JSON.stringify(query);
  const recordsById = useStore(recordCache.store, (collections) => query && collections[query.collection]);
  const records = useMemo(
    () => (recordsById ? evaluateQuery(Object.values(recordsById), JSON.parse(key)) : []),
    [recordsById, key],
  );
  const reuseEqualArray = useShallow((array) => array);
  return reuseEqualArray(records);
}

/**
 * Serves a catalogue query from the cache, then live; `null` gives no records. `loadMore` doubles the
 * limit, so the documents read stay proportional to the rows seen.
 */
export function useQuery(query) {
  const { connection } = useSession();
  const { role } = useMember();
  const key = JSON.stringify(query);
  const [paging, setPaging] = useState(null);
  const isForbidden = Boolean(query) && !hasPermission(role, query.permission);
  const limit = paging?.key === key ? paging.limit : query?.limit;
  const pagedQuery = query && !isForbidden ? { ...query, limit } : null;

  const records = useCachedRecords(pagedQuery);
  const listener = useListener(pagedQuery);
  const hasMore = (listener.resultCount ?? records.length) >= limit && limit < MAX_LIMIT;
  const status = records.length > 0 ? 'ready' : listener.status;

  function loadMore() {
    if (hasMore) setPaging({ key, limit: Math.min(limit * 2, MAX_LIMIT) });
  }

  return {
    records,
    status: isForbidden ? 'forbidden' : status,
    isSynced: listener.status === 'ready',
    hasMore,
    loadMore,
    refresh: connection.reconnect,
    retry: listener.retry,
  };
}
