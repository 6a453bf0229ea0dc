import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { listParentPaths } from '@rovedesk/backend/domain/queries/listParentPaths.js';
import { hasPermission } from '@rovedesk/backend/domain/roles.js';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useSession } from '../context/session';
import { useListener } from './useListener';
import { useMember } from './useMember';

// Firestore's client API refuses a larger limit.
const MAX_LIMIT = 10_000;

// Returns the same array while the matches are the same, so a change elsewhere renders nothing.
function createRecordsSelector(query) {
  let evaluatedCollection;
  let records = [];
  return function selectRecords(collections) {
    const collection = query && collections[query.collection];
    if (collection === evaluatedCollection) return records;
    evaluatedCollection = collection;
    const matches = collection ? evaluateQuery(Object.values(collection), query) : [];
    if (!shallow(matches, records)) records = matches;
    return records;
  };
}

function useCachedRecords(query) {
  const { recordCache } = useSession();
  const key = JSON.stringify(query);
  const selectRecords = useMemo(() => createRecordsSelector(JSON.parse(key)), [key]);
  return useStore(recordCache.store, selectRecords);
}

// The server has nothing that belongs to a record which exists only in the outbox.
function useHasPendingParent(query) {
  const { recordCache } = useSession();
  const parentPaths = query ? listParentPaths(query) : [];
  return useStore(recordCache.store, () => parentPaths.some((path) => recordCache.getRecord(path)?.pending));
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
  const hasPendingParent = useHasPendingParent(pagedQuery);
  const status = records.length > 0 || hasPendingParent ? 'ready' : listener.status;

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
