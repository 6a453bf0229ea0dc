import { MAX_SEEN_BATCH_SIZE, noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { isNoteUnread } from '@rovedesk/backend/domain/notes.js';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/** Records that the member has seen `notes`, while the screen is visible. */
export function useMarkNotesSeen(ticketId, notes) {
  const { memberId } = useSession();
  const { submit } = useCommands();
  const isVisible = useIsScreenVisible();
  // A failed command leaves its notes unread, which must not submit it again in a loop.
  const [submittedIds] = useState(() => new Set());

  useEffect(() => {
    const noteIds = notes
      .filter((note) => isNoteUnread(note, memberId) && !submittedIds.has(note.id))
      .slice(0, MAX_SEEN_BATCH_SIZE)
      .map(({ id }) => id);
    if (!isVisible || noteIds.length === 0) return;
    for (const noteId of noteIds) submittedIds.add(noteId);
    submit(noteCommands.markSeen, { ticketId, noteIds });
  }, [ticketId, notes, memberId, isVisible, submittedIds, submit]);
}
