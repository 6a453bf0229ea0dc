import {
  buildReadMarkPatch,
  getLastActivityAt,
  getReadMarkPath,
  isTicketUnread,
} from '@rovedesk/backend/domain/tickets.js';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Keeps `ticket` read while it is on screen. As a hook, it would render the screen at each focus change. */
export function TicketReadMarker({ ticket }) {
  const { memberId, recordCache } = useSession();
  const { writeOwn } = useCommands();
  const isVisible = useIsScreenVisible();
  const lastActivityAt = getLastActivityAt(ticket, memberId);

  const markRead = useEffectEvent(() => {
    const readMark = recordCache.getRecord(getReadMarkPath(memberId, ticket.id));
    if (!isTicketUnread(ticket, readMark, memberId)) return;
    writeOwn([buildReadMarkPatch(ticket, memberId, { markedUnread: false, now: Date.now() })]);
  });

  useEffect(() => {
    if (isVisible) markRead();
  }, [isVisible, ticket.id, lastActivityAt]);

  return null;
}
