import { setRecord } from '@rovedesk/backend/domain/patches.js';
import { getLastActivityAt, getReadMarkPath, isTicketUnread } from '@rovedesk/backend/domain/tickets.js';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Keeps `ticket` read while it is on screen. Returns `setMarkedUnread(markedUnread)`. */
export function useReadMark(ticket) {
  const { memberId, recordCache } = useSession();
  const { writeOwn } = useCommands();
  const isVisible = useIsScreenVisible();
  const path = getReadMarkPath(memberId, ticket.id);
  // The ticket's own server time, so that a wrong device clock hides no later mail.
  const readAt = getLastActivityAt(ticket, memberId);

  function setMarkedUnread(markedUnread) {
    return writeOwn([setRecord(path, { readAt, markedUnread, updatedAt: Date.now() })]);
  }

  const markRead = useEffectEvent(() => {
    if (isTicketUnread(ticket, recordCache.getRecord(path), memberId)) setMarkedUnread(false);
  });

  useEffect(() => {
    if (isVisible) markRead();
  }, [isVisible, path, readAt]);

  return setMarkedUnread;
}
