import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { queryReadMarks, queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { useReducer } from 'react';
import { useSession } from '../../context/session';
import { useListener } from '../../hooks/useListener';
import { useQuery } from '../../hooks/useQuery';
import { ThreadPrefetch } from '../ticket/ThreadPrefetch';
import { useTicketConflicts } from './useTicketConflicts';

const PREFETCHED_TICKET_COUNT = 100;

// Each thread takes three listeners, and Firestore advises at most 100 a client.
const PREFETCHED_THREAD_COUNT = 20;

// Listeners share one stream, so the open screen's next query waits behind every thread in flight.
const CONCURRENT_THREAD_COUNT = 2;

/** Keeps the team, my read marks, my open tickets and their newest threads on the device. */
export function InboxEffects() {
  const { memberId } = useSession();
  useTicketConflicts();
  useListener(queryMembers());
  useListener(queryReadMarks({ memberId }));
  const { records, isSynced } = useQuery(
    queryViewTickets({ view: 'mine', memberId, limit: PREFETCHED_TICKET_COUNT }),
  );
  const [loadedCount, incrementLoadedCount] = useReducer((count) => count + 1, 0);

  // Threads wait for the list, so that they never delay the first rows.
  if (!isSynced) return null;
  return records
    .slice(0, Math.min(loadedCount + CONCURRENT_THREAD_COUNT, PREFETCHED_THREAD_COUNT))
    .map(({ id, contactIds }) => (
      <ThreadPrefetch key={id} ticketId={id} contactId={contactIds[0]} onLoad={incrementLoadedCount} />
    ));
}
