import { queryClients } from '@rovedesk/backend/domain/queries/clients.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar, OptionSheet, PickerField } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { useRecord } from '../../hooks/useRecord';

/** Calls `onSelect(clientId)`. `noneLabel` adds a first option whose value is `null`. */
export function ClientSheet({ title, noneLabel, ...props }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState('');
  const { records, status } = useFilteredQuery(queryClients, {}, filter);
  const noneOptions = noneLabel && !filter ? [{ value: null, label: noneLabel, icon: 'business' }] : [];
  const options = records.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} />,
  }));
  return (
    <OptionSheet
      {...props}
      title={title ?? t('clients.client')}
      options={[...noneOptions, ...options]}
      status={status}
      onSearch={setFilter}
    />
  );
}

/** A form field whose value is a client id. */
export function ClientField({ label, ...props }) {
  const { t } = useTranslation();
  const clientId = useWatch({ control: props.form.control, name: props.name });
  const { record: client } = useRecord(clientId ? `clients/${clientId}` : null);
  return (
    <PickerField
      icon="business-outline"
      {...props}
      label={label ?? t('clients.client')}
      formatValue={(value) => value && (client?.name ?? t('clients.client'))}
      renderPicker={(picker) => <ClientSheet {...picker} />}
    />
  );
}
