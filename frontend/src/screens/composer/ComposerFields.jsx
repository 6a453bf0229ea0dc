import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldFrame, InsertableTextField, PillField, RowGroup } from '../../components';
import { LogTimeField } from '../time/LogTimeField';
import { AttachmentList } from './AttachmentList';
import { MessagePreview } from './MessagePreview';
import { RecipientField } from './RecipientField';

const STATUS_CHOICES = [null, 'pending', 'closed'];

/** Memoised, because the form around it renders when a colleague arrives or types. */
export const ComposerFields = memo(function ComposerFields({
  form,
  ticketId,
  mode,
  source,
  hasUnloadedContacts,
  textFieldRef,
  reportTyping,
}) {
  const { t } = useTranslation();
  const [startsWithRecipient] = useState(() => Boolean(form.getValues('to')));

  return (
    <>
      <RowGroup footer={hasUnloadedContacts && mode !== 'forward' && t('composer.contactsNotLoaded')}>
        <RecipientField
          form={form}
          name="to"
          label={t('composer.to')}
          ticketId={ticketId}
          autoFocus={!startsWithRecipient}
        />
        <RecipientField form={form} name="cc" label={t('composer.cc')} ticketId={ticketId} />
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
      <LogTimeField form={form} name="time" ticketId={ticketId} />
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
    </>
  );
});

const styles = StyleSheet.create({ textInput: { minHeight: 150, lineHeight: 21 } });
