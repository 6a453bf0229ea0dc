import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet, Text, TextField } from '../../../components';
import { useSession } from '../../../context/session';
import { useCachedRecord } from '../../../hooks/useRecord';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { ContactField } from '../../clients/ContactField';
import { RECORD_TYPES } from '../recordTypes';

/** Mails a document: an agreement to its signers, any other to a chosen contact. */
export function SendSheet({ type, record, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const command = RECORD_TYPES[type].commands.send;
  const previousDelivery = record.deliveries.contact;
  const message = previousDelivery?.state === 'failed' ? previousDelivery.message : '';
  const form = useSchemaForm(command.schema, { id: record.id, contactId: record.contactId, message });
  const contactId = useWatch({ control: form.control, name: 'contactId' });
  const contact = useCachedRecord(contactId && `contacts/${contactId}`);

  return (
    <FormSheet
      form={form}
      title={t(`sales.${type}.send`)}
      submitLabel={t('sales.document.send')}
      onSubmit={(values) => session.call(command, values)}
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
      <TextField multiline form={form} name="message" label={t('sales.fields.message')} />
    </FormSheet>
  );
}
