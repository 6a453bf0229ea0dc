import { MINUTE_MS } from '@rovedesk/backend/domain/dates.js';
import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { queryPinnedTickets, queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { filterViewTickets } from '@rovedesk/backend/domain/ticketViews.js';
import { MAX_SHOWN_COUNT } from '../../components';
import { useSession } from '../../context/session';
import { useNow } from '../../hooks/useNow';
import { useQuery } from '../../hooks/useQuery';

export function useViewQuery(view, tab) {
  const { memberId } = useSession();
  // No aggregate can count `slaRisk`, which depends on the time, so its first page covers the largest count shown.
  const limit = view === 'slaRisk' ? MAX_SHOWN_COUNT + 1 : undefined;
  return queryViewTickets({ view, tab, memberId, limit });
}

/** Like useQuery for one tab of a view, with my pinned tickets first, whichever page they belong to. */
export function useViewTickets(view, tab) {
  const { memberId } = useSession();
  const now = useNow(MINUTE_MS);
  const query = useViewQuery(view, tab);
  const result = useQuery(query);
  const pins = useQuery(queryPinnedTickets({ memberId }));

  const pinnedTickets = evaluateQuery(pins.records, { ...query, limit: Infinity });
  const filterTickets = (tickets) => filterViewTickets(tickets, { view, tab }, now);
  const records = [...new Set([...filterTickets(pinnedTickets), ...filterTickets(result.records)])];
  return { ...result, records, hasMore: result.hasMore && records.includes(result.records.at(-1)) };
}
