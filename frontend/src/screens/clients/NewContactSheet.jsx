import { contactCommands, contactFieldsSchema } from '@rovedesk/backend/domain/commands/clients.js';
import { assertContactUnique } from '@rovedesk/backend/domain/uniqueness.js';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components';
import { useSession } from '../../context/session';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { createId } from '../../services/ids';
import { BLANK_CONTACT, ContactFields } from './ContactFields';

/** Queues a new contact, then awaits `onCreated(contact)`. */
export function NewContactSheet({ initialValues, hasClientField, onCreated, onClose }) {
  const { t } = useTranslation();
  const session = useSession();
  const form = useSchemaForm(contactFieldsSchema, { ...BLANK_CONTACT, ...initialValues });

  async function createContact(values) {
    const contact = { ...values, id: createId() };
    assertContactUnique(contact, Object.values(session.recordCache.store.getState().contacts ?? {}));
    await session.submit(contactCommands.create, contact, {
      summary: t('form.addSummary', values),
      editPath: '/contacts/new',
    });
    await onCreated(contact);
  }

  return (
    <FormSheet
      title={t('clients.newContact')}
      form={form}
      submitLabel={t('clients.addContact')}
      onSubmit={createContact}
      onClose={onClose}
    >
      <ContactFields form={form} hasClientField={hasClientField} />
    </FormSheet>
  );
}
