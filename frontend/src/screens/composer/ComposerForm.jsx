import { getMessagePath } from '@rovedesk/backend/domain/outboundMessages.js';
import { fillPlaceholders } from '@rovedesk/backend/domain/savedReplies.js';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, FormScreen, RowGroup } from '../../components';
import { useMember } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { splitAddresses } from '../../services/replyDrafts';
import { usePresence } from '../chat/usePresence';
import { SavedReplyButton } from '../savedReplies/SavedReplyButton';
import { formatSubject, formatTicketNumber } from '../ticket/ticketLabels';
import { LogTimeField } from '../time/LogTimeField';
import { AttachButton } from './AttachButton';
import { AttachmentList } from './AttachmentList';
import { CollisionWarnings } from './CollisionWarnings';
import { DiscardButton, ModeButton } from './ComposerActions';
import { InsertableTextField } from './InsertableTextField';
import { MessagePreview } from './MessagePreview';
import { PillField } from './PillField';
import { RecipientField } from './RecipientField';
import { useDraftForm } from './useDraftForm';
import { useSendMessage } from './useSendMessage';

const STATUS_CHOICES = [null, 'pending', 'closed'];

function findRecipientName(address, { contacts, messages }) {
  const contact = contacts.find(({ email }) => email === address);
  return contact?.name ?? messages.find(({ from }) => from === address)?.fromName;
}

export function ComposerForm({ ticket, replyContext, target }) {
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
  const [startsWithRecipient] = useState(() => Boolean(form.getValues('to')));
  const [startsWithoutContacts] = useState(replyContext.hasUnloadedContacts);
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
      toolbar={<CollisionWarnings form={form} messages={replyContext.messages} viewers={viewers} />}
      submitLabel={t(`composer.send.${status ?? 'keep'}`)}
      submitProps={{ icon: 'paper-plane', accessory }}
      onSubmit={handleSubmit}
    >
      <RowGroup footer={startsWithoutContacts && mode !== 'forward' && t('composer.contactsNotLoaded')}>
        <RecipientField
          form={form}
          name="to"
          label={t('composer.to')}
          ticket={ticket}
          autoFocus={!startsWithRecipient}
        />
        <RecipientField form={form} name="cc" label={t('composer.cc')} ticket={ticket} />
      </RowGroup>
      <InsertableTextField
        ref={textFieldRef}
        form={form}
        name="text"
        label={t('composer.message')}
        placeholder={t('composer.messagePlaceholder')}
        autoFocus={startsWithRecipient}
        inputStyle={styles.textInput}
        onEdit={() => reportTyping('reply')}
      />
      <AttachmentList form={form} source={source} />
      <LogTimeField form={form} name="time" ticketId={ticket.id} />
      <PillField
        form={form}
        name="status"
        label={t('composer.afterSending')}
        options={STATUS_CHOICES.map((value) => ({ value, label: t(`composer.statuses.${value ?? 'keep'}`) }))}
      />
      {source && (
        <FieldFrame label={t(mode === 'forward' ? 'composer.source.forward' : 'composer.source.reply')}>
          <MessagePreview message={source} />
        </FieldFrame>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ textInput: { minHeight: 150, lineHeight: 21 } });
