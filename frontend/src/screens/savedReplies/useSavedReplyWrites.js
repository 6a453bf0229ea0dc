import { savedReplyCommands } from '@rovedesk/backend/domain/commands/savedReplies.js';
import { buildSavedReplyDeletion, buildSavedReplyPatch } from '@rovedesk/backend/domain/savedReplies.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';

/** Writes a `{ id, title, body, isShared }`: a shared reply by command, a personal one as the member's own. */
export function useSavedReplyWrites() {
  const { t } = useTranslation();
  const session = useSession();

  function saveReply(reply, options) {
    const summary = t('composer.savedReplies.saveSummary', { title: reply.title });
    return reply.isShared
      ? session.submit(savedReplyCommands.save, reply, {
          ...options,
          summary,
          editPath: `/saved-reply/${reply.id}`,
        })
      : session.writeOwn([buildSavedReplyPatch(reply, session.memberId)], { ...options, summary });
  }

  function deleteReply(reply) {
    const summary = t('composer.savedReplies.deleteSummary', { title: reply.title });
    return reply.isShared
      ? session.submit(savedReplyCommands.delete, reply, { summary })
      : session.writeOwn([buildSavedReplyDeletion(reply)], { summary });
  }

  return { saveReply, deleteReply };
}
