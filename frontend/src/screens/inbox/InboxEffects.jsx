import { queryMembers } from '@rovedesk/backend/domain/queries/members.js';
import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { queryTicketNotes } from '@rovedesk/backend/domain/queries/notes.js';
import { queryReadMarks, queryViewTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { memo } from 'react';
import { useSession } from '../../context/session';
import { useListener } from '../../hooks/useListener';
import { useQuery } from '../../hooks/useQuery';
import { useTicketConflicts } from './useTicketConflicts';

const PREFETCHED_TICKET_COUNT = 100;

// Each thread takes three listeners, and Firestore advises at most 100 a client.
const PREFETCHED_THREAD_COUNT = 20;

const ThreadPrefetch = memo(function ThreadPrefetch({ ticketId, contactId }) {
  useListener(queryTicketMessages({ ticketId }));
  useListener(queryTicketNotes({ ticketId }));
  useListener(contactId ? { collection: 'contacts', id: contactId } : null);
  return null;
});

/** Keeps the team, my read marks, my open tickets and their newest threads on the device. */
export function InboxEffects() {
  const { memberId } = useSession();
  useTicketConflicts();
  useListener(queryMembers());
  useListener(queryReadMarks({ memberId }));
  const { records, isSynced } = useQuery(
    queryViewTickets({ view: 'mine', memberId, limit: PREFETCHED_TICKET_COUNT }),
  );

  // Threads wait for the list, so that they never delay the first rows.
  if (!isSynced) return null;
  return records
    .slice(0, PREFETCHED_THREAD_COUNT)
    .map(({ id, contactIds }) => <ThreadPrefetch key={id} ticketId={id} contactId={contactIds[0]} />);
}
