import { isNoteUnread } from '@rovedesk/backend/domain/notes.js';
import { queryTicketNotes } from '@rovedesk/backend/domain/queries/notes.js';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';

export function useUnreadNoteCount(ticketId) {
  const { memberId } = useSession();
  const { records } = useQuery(queryTicketNotes({ ticketId }));
  return records.filter((note) => isNoteUnread(note, memberId)).length;
}
