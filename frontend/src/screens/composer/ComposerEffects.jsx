import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { t } from 'i18next';
import { useEffect } from 'react';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { deleteUnusedFiles } from '../../services/attachments/attachmentFiles';
import { useSavedReplies } from '../savedReplies/useSavedReplies';

/** Deletes local copies of sent or abandoned attachments, and says when a send left its ticket open. */
export function ComposerEffects() {
  const session = useSession();
  const toaster = useToaster();
  useSavedReplies(); // Keeps them cached for a composer that opens offline.

  useEffect(() => {
    deleteUnusedFiles(session).catch(console.warn);
    return session.outbox.addListener(({ type, item, result }) => {
      if (type !== 'applied' || item.name !== messageCommands.send.name) return;
      const fileIds = item.files.map(({ id }) => id);
      deleteUnusedFiles(session, fileIds).catch(console.warn);
      if (result.isKeptOpen)
        toaster.show({
          tone: 'amber',
          message: t('composer.keptOpenToast', { number: result.ticketNumber }),
        });
    });
  }, [session, toaster]);

  return null;
}
