import { contactCommands, contactFieldsSchema } from '@rovedesk/backend/domain/commands/clients.js';
import { assertContactUnique } from '@rovedesk/backend/domain/uniqueness.js';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FormScreen, RecordFormLoader } from '../../components';
import { useRecordForm } from '../../hooks/useRecordForm';
import { navigateBack } from '../../utils/navigation';
import { BLANK_CONTACT, ContactFields } from './ContactFields';

function ContactForm({ record }) {
  const { t } = useTranslation();
  const { clientId = null } = useLocalSearchParams();
  const formProps = useRecordForm({
    record,
    schema: contactFieldsSchema,
    blankValues: { ...BLANK_CONTACT, clientId },
    commands: contactCommands,
    basePath: '/contacts',
    collection: 'contacts',
    assertUnique: assertContactUnique,
  });
  return (
    <FormScreen
      {...formProps}
      title={t(record ? 'clients.editContact' : 'clients.newContact')}
      onSaved={navigateBack}
    >
      <ContactFields form={formProps.form} hasClientField={!record} />
    </FormScreen>
  );
}

export function ContactFormScreen() {
  const { t } = useTranslation();
  return (
    <RecordFormLoader
      title={t('clients.contact')}
      permission="desk.work"
      collection="contacts"
      Form={ContactForm}
    />
  );
}
