import { queryClientContacts } from '@rovedesk/backend/domain/queries/clients.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, OptionSheet, PickerField } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { useRecord } from '../../hooks/useRecord';
import { NewContactSheet } from './NewContactSheet';

function ContactSheet({ clientId, ...picker }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const { records, status } = useFilteredQuery(queryClientContacts, { clientId }, filter);

  if (isCreating) {
    return (
      <NewContactSheet
        initialValues={{ clientId, [filter.includes('@') ? 'email' : 'name']: filter.trim() }}
        onCreated={(contact) => picker.onSelect(contact.id)}
        onClose={picker.onClose}
      />
    );
  }

  return (
    <OptionSheet
      {...picker}
      options={records.map(({ id, name, email }) => ({
        value: id,
        label: name,
        hint: email,
        leading: <Avatar name={name} />,
      }))}
      status={status}
      empty={{ icon: 'people-outline', title: t('clients.empty.contacts.title') }}
      onSearch={setFilter}
      footer={
        <Button
          variant="secondary"
          icon="person-add-outline"
          label={t('clients.newContact')}
          onPress={() => setIsCreating(true)}
        />
      }
    />
  );
}

/** A form field whose value is the id of one of `clientId`'s contacts. It can add the contact in place. */
export function ContactField({ clientId, label, placeholder, ...props }) {
  const { t } = useTranslation();
  const contactId = useWatch({ control: props.form.control, name: props.name });
  const { record: contact } = useRecord(contactId ? `contacts/${contactId}` : null);
  return (
    <PickerField
      icon="person-outline"
      disabled={!clientId}
      {...props}
      label={label ?? t('clients.contact')}
      placeholder={clientId ? placeholder : t('clients.chooseClientFirst')}
      formatValue={(value) => value && (contact?.name ?? t('clients.contact'))}
      renderPicker={(picker) => <ContactSheet {...picker} clientId={clientId} />}
    />
  );
}
