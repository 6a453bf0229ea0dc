import { CommandError } from '@rovedesk/backend/domain/errors.js';
import { findUnprintableDocumentText } from '@rovedesk/backend/domain/salesDocuments.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, Notice, Text, TextField } from '../../../components';
import { useSession } from '../../../context/session';
import { useWorkspace } from '../../../hooks/useMember';
import { useCachedRecord, useRecord } from '../../../hooks/useRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { ContactField } from '../../clients/ContactField';
import { RECORD_TYPES } from '../recordTypes';
import { useHasUnsentChanges } from '../useHasUnsentChanges';

/** Mails a document: an agreement to its signers, any other to a chosen contact. */
export function SendSheet({ type, record, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const workspace = useWorkspace();
  const command = RECORD_TYPES[type].commands.send;
  const previousDelivery = record.deliveries.contact;
  const message = previousDelivery?.state === 'failed' ? previousDelivery.message : '';
  const form = useSchemaForm(command.schema, { id: record.id, contactId: record.contactId, message });
  const contactId = useWatch({ control: form.control, name: 'contactId' });
  const contact = useCachedRecord(contactId && `contacts/${contactId}`);
  const { record: client } = useRecord(`clients/${record.clientId}`);
  const unprintableText = findUnprintableDocumentText(record, { workspace, client, contact });
  const hasUnsentContactChanges = useHasUnsentChanges(contactId) && Boolean(contactId);

  function sendDocument(values) {
    if (hasUnsentContactChanges)
      throw new CommandError('unsent', t('sales.document.unsentContact'), 'contactId');
    return session.call(command, values);
  }

  return (
    <FormSheet
      form={form}
      title={t(`sales.${type}.send`)}
      submitLabel={t('sales.document.send')}
      onSubmit={sendDocument}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`sales.${type}.sendHint`)}</Text>
      {type !== 'agreement' && (
        <ContactField
          form={form}
          name="contactId"
          label={t('sales.fields.to')}
          hint={contact?.email}
          clientId={record.clientId}
        />
      )}
      {unprintableText !== null && (
        <Notice tone="amber" message={t('sales.document.unprintable', { text: unprintableText })} />
      )}
      <TextField multiline form={form} name="message" label={t('sales.fields.message')} />
    </FormSheet>
  );
}
