import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { useEffect, useRef, useState } from 'react';
import * as z from 'zod';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { getDraftKey, hasDraftContent, toDraft, toSendInput } from '../../services/replyDrafts';

const draftSchema = z.preprocess(toSendInput, messageCommands.send.schema);

const BLANK_DRAFT = {
  text: '',
  attachments: [],
  storageKeys: {},
  omittedAttachmentIds: [],
  time: null,
  status: null,
};

function buildInitialValues({ ticket, replyContext, target, editedItem, savedDraft }) {
  const draft = editedItem ? toDraft(editedItem.input) : savedDraft;
  const { messages, defaultMode, defaultSource, getAddressFields } = replyContext;
  const { mode, source } = target ?? { mode: defaultMode, source: defaultSource };
  // A lock-screen reply leaves its recipients to the server.
  const hasAddresses = draft && editedItem?.input.to !== null;
  const keepsAddresses =
    hasAddresses && (!target || (draft.mode === mode && draft.inReplyToId === source.id));
  return {
    ...BLANK_DRAFT,
    ...draft,
    ...(!keepsAddresses && getAddressFields(mode, source)),
    id: createId(),
    ticketId: ticket.id,
    // An item can be edited from the Outbox screen, without a look at the thread.
    seenInboundAt: editedItem?.input.seenInboundAt ?? messages.find(({ pending }) => !pending)?.sentAt ?? 0,
  };
}

/**
 * The composer's form, saved as the ticket's draft on every change. `target` is the `{ mode, source }` that
 * the user chose, or `null`. An `editedItem` of the outbox replaces the draft and leaves it untouched.
 */
export function useDraftForm({ ticket, replyContext, target, editedItem }) {
  const { deviceValues } = useSession();
  const toaster = useToaster();
  const draftKey = getDraftKey(ticket.id);
  const [initialValues] = useState(() =>
    buildInitialValues({
      ticket,
      replyContext,
      target,
      editedItem,
      savedDraft: deviceValues.getValue(draftKey),
    }),
  );
  const form = useSchemaForm(draftSchema, initialValues);
  const { subscribe } = form;
  const isAutosaveOn = useRef(!editedItem);

  useEffect(() => {
    function saveDraft({ values }) {
      if (!isAutosaveOn.current) return;
      deviceValues
        .setValue(draftKey, hasDraftContent(values) ? { ...values } : undefined)
        .catch(toaster.showError);
    }
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [subscribe, deviceValues, draftKey, toaster]);

  function deleteDraft() {
    if (isAutosaveOn.current) deviceValues.setValue(draftKey, undefined).catch(toaster.showError);
    isAutosaveOn.current = false;
  }

  return { form, deleteDraft };
}
