import { MAX_BULK_TICKET_COUNT } from '@rovedesk/backend/domain/tickets.js';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';

function toggleId(ids, ticketId) {
  if (ids.includes(ticketId)) return ids.filter((id) => id !== ticketId);
  return ids.length < MAX_BULK_TICKET_COUNT ? [...ids, ticketId] : ids;
}

/** Multi-select over the tickets of `result`. It ends when `listKey` changes. */
export function useTicketSelection(result, listKey) {
  const { records, hasMore, isSynced, loadMore } = result;
  const isOffline = useIsOffline();
  // `isExpanding` is true while Select all loads further pages.
  const [selection, setSelection] = useState(null);
  if (selection && selection.listKey !== listKey) setSelection(null);

  function selectAll() {
    const ids = records.slice(0, MAX_BULK_TICKET_COUNT).map(({ id }) => id);
    const isExpanding = (hasMore || !isSynced) && !isOffline && ids.length < MAX_BULK_TICKET_COUNT;
    setSelection({ listKey, ids, isExpanding });
    if (isExpanding) loadMore();
  }

  const selectLoadedPage = useEffectEvent(selectAll);
  useEffect(() => {
    if (selection?.isExpanding && isSynced) selectLoadedPage();
  }, [selection, isSynced]);

  const toggleTicket = useCallback(
    (ticketId) => setSelection((current) => ({ listKey, ids: toggleId(current?.ids ?? [], ticketId) })),
    [listKey],
  );

  const selectedIds = new Set(selection?.ids);
  return {
    isSelecting: selection !== null,
    selectedIds,
    selectedTickets: records.filter(({ id }) => selectedIds.has(id)),
    toggleTicket,
    selectAll,
    startSelecting: () => setSelection({ listKey, ids: [] }),
    stopSelecting: () => setSelection(null),
  };
}
