import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';
import { useCommands } from '../../hooks/useCommands';

export function useReactionToggle(note) {
  const { t } = useTranslation();
  const { memberId } = useSession();
  const { submit } = useCommands();
  const hasReacted = (emoji) => note.reactions[emoji]?.includes(memberId) ?? false;

  function toggleReaction(emoji) {
    const input = { ticketId: note.ticketId, noteId: note.id, emoji, isReacted: !hasReacted(emoji) };
    submit(noteCommands.setReaction, input, { summary: t('chat.reactionSummary', { emoji }) });
  }

  return { hasReacted, toggleReaction };
}
