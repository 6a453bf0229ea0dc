import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { queryTicketNotes } from '@rovedesk/backend/domain/queries/notes.js';
import { memo, useEffect } from 'react';
import { useListener } from '../../hooks/useListener';

/** Keeps a ticket's newest mail and notes, and its contact, in the cache. Calls `onLoad` when they have loaded. */
export const ThreadPrefetch = memo(function ThreadPrefetch({ ticketId, contactId, onLoad }) {
  const listeners = [
    useListener(queryTicketMessages({ ticketId })),
    useListener(queryTicketNotes({ ticketId })),
    useListener(contactId ? { collection: 'contacts', id: contactId } : null),
  ];
  const isLoading = listeners.some(({ status }) => status === 'loading');

  useEffect(() => {
    if (!isLoading) onLoad?.();
  }, [isLoading, onLoad]);

  return null;
});
