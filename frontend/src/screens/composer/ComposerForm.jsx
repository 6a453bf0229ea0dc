import { getMessagePath } from '@rovedesk/backend/domain/outboundMessages.js';
import { fillPlaceholders } from '@rovedesk/backend/domain/savedReplies.js';
import { memo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { splitAddresses } from '../../services/replyDrafts';
import { usePresence } from '../chat/usePresence';
import { SavedReplyButton } from '../savedReplies/SavedReplyButton';
import { formatSubject, formatTicketNumber } from '../ticket/ticketLabels';
import { AttachButton } from './AttachButton';
import { CollisionWarnings } from './CollisionWarnings';
import { DiscardButton, ModeButton } from './ComposerActions';
import { ComposerFields } from './ComposerFields';
import { useDraftForm } from './useDraftForm';
import { useSendMessage } from './useSendMessage';

function findRecipientName(address, { contacts, messages }) {
  const contact = contacts.find(({ email }) => email === address);
  return contact?.name ?? messages.find(({ from }) => from === address)?.fromName;
}

/** `replyContext` and `target` are as they were when the composer opened. */
export const ComposerForm = memo(function ComposerForm({ ticket, replyContext, target }) {
  const { t } = useTranslation();
  const member = useMember();
  const { viewers, reportTyping, clearTyping } = usePresence(ticket.id);
  const { editedItem, sendMessage } = useSendMessage(ticket);
  const { form, deleteDraft } = useDraftForm({ ticket, replyContext, target, editedItem });
  const [mode, inReplyToId, status] = useWatch({
    control: form.control,
    name: ['mode', 'inReplyToId', 'status'],
  });
  const { record: source } = useRecord(inReplyToId && getMessagePath(ticket.id, inReplyToId));
  const textFieldRef = useRef(null);

  function handleModeChange(nextMode) {
    for (const [name, value] of Object.entries(replyContext.getAddressFields(nextMode, source)))
      form.setValue(name, value, { shouldDirty: true });
    form.clearErrors();
  }

  function fillSavedReply(body) {
    const [address] = splitAddresses(form.getValues('to'));
    const contactName = findRecipientName(address, replyContext);
    return fillPlaceholders(body, { contactName, ticket, member });
  }

  async function handleSubmit(input) {
    await sendMessage(input, source);
    deleteDraft();
    clearTyping();
  }

  const accessory = (
    <>
      <AttachButton form={form} />
      <SavedReplyButton
        fillBody={fillSavedReply}
        onSelect={(text) => textFieldRef.current.insertText(text)}
      />
    </>
  );
  return (
    <FormScreen
      form={form}
      isAutosaved={!editedItem}
      title={t(`composer.modes.${mode}`)}
      subtitle={`${formatTicketNumber(ticket)} · ${formatSubject(ticket)}`}
      actions={
        <>
          {source && <ModeButton mode={mode} onChange={handleModeChange} />}
          {!editedItem && <DiscardButton form={form} onDiscard={deleteDraft} />}
        </>
      }
      toolbar={<CollisionWarnings form={form} ticketId={ticket.id} viewers={viewers} />}
      submitLabel={t(`composer.send.${status ?? 'keep'}`)}
      submitProps={{ icon: 'paper-plane', accessory }}
      onSubmit={handleSubmit}
    >
      <ComposerFields
        form={form}
        ticketId={ticket.id}
        mode={mode}
        source={source}
        hasUnloadedContacts={replyContext.hasUnloadedContacts}
        textFieldRef={textFieldRef}
        reportTyping={reportTyping}
      />
    </FormScreen>
  );
});
