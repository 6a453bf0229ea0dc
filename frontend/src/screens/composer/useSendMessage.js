import { assertMessageSize } from '@rovedesk/backend/domain/attachments.js';
import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { CommandError } from '@rovedesk/backend/domain/errors.js';
import { getForwardedAttachments } from '@rovedesk/backend/domain/outboundMessages.js';
import { findPlaceholder } from '@rovedesk/backend/domain/savedReplies.js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useEditedOutboxItem } from '../../hooks/useEditedOutboxItem';
import { useWorkspace } from '../../hooks/useMember';
import { useOutboxActions } from '../../hooks/useOutbox';
import { restoreDraft } from '../../services/replyDrafts';
import { formatSubject } from '../ticket/ticketLabels';
import { getComposerPath, openComposer } from './composerModes';

const UNDO_WINDOW_MS = 5000;

/** `sendMessage(input, source)` queues a message, in place of the outbox's `editedItem` if any, and offers Undo. */
export function useSendMessage(ticket) {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const toaster = useToaster();
  const outboxActions = useOutboxActions();
  const editedItem = useEditedOutboxItem();

  async function undoSend(itemId, input) {
    if (!(await outboxActions.withdrawItem(itemId))) return;
    restoreDraft(session.deviceValues, input).catch(toaster.showError);
    openComposer(ticket.id, { draftId: itemId });
  }

  async function sendMessage(input, source) {
    const placeholder = findPlaceholder(input.text);
    if (placeholder)
      throw new CommandError('invalid', t('composer.unfilledPlaceholder', { placeholder }), 'text');
    assertMessageSize([...input.attachments, ...getForwardedAttachments(input, source)], workspace);

    const itemId = await session.submit(messageCommands.send, input, {
      id: input.id, // A double tap queues one item.
      summary: t(`composer.summary.${input.kind}`, { subject: formatSubject(ticket) }),
      editPath: getComposerPath(ticket.id),
      replacedItemId: editedItem?.id,
      delayMs: UNDO_WINDOW_MS,
      files: input.attachments.map((attachment) => ({ ...attachment, ownerId: session.memberId })),
    });
    const isOffline = session.connection.isOffline();
    toaster.show({
      message: t(isOffline ? 'composer.queuedToast' : 'composer.sentToast'),
      tone: isOffline ? 'blue' : 'green',
      durationMs: UNDO_WINDOW_MS,
      actions: [{ label: t('common.undo'), onPress: () => undoSend(itemId, input) }],
    });
  }

  return { editedItem, sendMessage };
}
