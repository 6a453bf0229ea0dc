import { useEffect, useEffectEvent, useRef } from 'react';
import { useSession } from '../../context/session';
import { useAggregate } from '../../hooks/useFetchedValue';
import { useViewQuery, useViewTickets } from './useViewTickets';

const changesTickets = (item) => item.patches.some(({ path }) => /^tickets\/[^/]+$/.test(path));

/** The server's count of a view's tab as `{ value, refetch }`. It is fetched again after my own changes. */
export function useFetchedViewCount(view, tab, { isEnabled = true } = {}) {
  const { outbox } = useSession();
  const query = useViewQuery(view, tab);
  const { value, retry } = useAggregate(isEnabled ? query : null);

  function refetch() {
    if (isEnabled) retry();
  }

  const handleOutboxEvent = useEffectEvent(({ type, item }) => {
    if (type === 'applied' && changesTickets(item)) refetch();
  });
  useEffect(() => outbox.addListener((event) => handleOutboxEvent(event)), [outbox]);
  return { value: value?.count ?? null, refetch };
}

/** Like useFetchedViewCount, but live while the tab fits in one page. `value` is `null` until known. */
export function useViewCount(view, tab) {
  const { records, status, hasMore } = useViewTickets(view, tab);
  const { value, refetch } = useFetchedViewCount(view, tab, { isEnabled: hasMore && view !== 'slaRisk' });

  // A full page ends on another ticket when new mail or a colleague adds one to it or removes one.
  const lastTicketId = hasMore ? records.at(-1).id : null;
  const countedTicketIdRef = useRef(null);
  const handlePageChange = useEffectEvent(refetch);
  useEffect(() => {
    if (countedTicketIdRef.current !== null) handlePageChange();
    countedTicketIdRef.current = lastTicketId;
  }, [lastTicketId]);

  return { value: status === 'ready' ? Math.max(records.length, value ?? 0) : null, refetch };
}
