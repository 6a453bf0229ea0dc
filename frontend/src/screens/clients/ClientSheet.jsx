import { queryClients } from '@rovedesk/backend/domain/queries/clients.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, OptionSheet } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { usePermission } from '../../hooks/useMember';

/** Calls `onSelect(clientId)`. `noneLabel` adds a first option whose value is `null`. */
export function ClientSheet({ title, noneLabel, ...props }) {
  const { t } = useTranslation();
  const canEdit = usePermission('desk.work');
  const [filter, setFilter] = useState('');
  const { records, status } = useFilteredQuery(queryClients, {}, filter);
  const noneOptions = noneLabel && !filter ? [{ value: null, label: noneLabel, icon: 'business' }] : [];
  const options = records.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <Avatar name={name} />,
  }));

  function openClientForm() {
    props.onClose();
    router.push('/client/new');
  }

  return (
    <OptionSheet
      {...props}
      title={title ?? t('clients.client')}
      options={[...noneOptions, ...options]}
      status={status}
      empty={{
        icon: 'business-outline',
        title: t('clients.empty.clients.title'),
        message: t('clients.empty.clients.message', { context: canEdit ? null : 'readOnly' }),
        action: canEdit && { label: t('clients.newClient'), onPress: openClientForm },
      }}
      onSearch={setFilter}
    />
  );
}
