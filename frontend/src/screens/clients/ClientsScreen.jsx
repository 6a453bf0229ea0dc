import { queryClients, queryContactSuggestions } from '@rovedesk/backend/domain/queries/clients.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListCard, ListRow, useSplitSelection } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { usePermission, useWorkspace } from '../../hooks/useMember';
import { formatResultCount } from '../../utils/format';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { ClientDetail } from './ClientScreen';
import { ContactRow } from './ContactRow';
import { ContactDetail } from './ContactScreen';

const VIEWS = ['clients', 'contacts', 'archived'];

function ClientRow({ client, onPress }) {
  const [defaultTier] = useWorkspace().tiers;
  return (
    <ListRow
      leading={<Avatar name={client.name} size={40} />}
      label={client.name}
      hint={client.domains?.[0]}
      badge={client.tier && { label: client.tier, tone: client.tier === defaultTier ? 'grey' : 'purple' }}
      trailing={null}
      onPress={onPress}
    />
  );
}

export function ClientsScreen() {
  const { t } = useTranslation();
  const canEdit = usePermission('desk.work');
  const [view, setView] = useState('clients');
  const [filter, setFilter] = useState('');
  const isContactsView = view === 'contacts';
  const basePath = isContactsView ? '/contacts' : '/client';
  const Detail = isContactsView ? ContactDetail : ClientDetail;
  const { selectedId, openRecord, clearSelection } = useSplitSelection(basePath);
  const result = useFilteredQuery(
    isContactsView ? queryContactSuggestions : queryClients,
    { archived: view === 'archived' },
    filter,
  );
  const addAction = canEdit && {
    label: t(isContactsView ? 'clients.newContact' : 'clients.newClient'),
    onPress: () => router.push(`${basePath}/new`),
  };
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`clients.views.${value}`) }));
  const empty = {
    title: t(`clients.empty.${view}.title`),
    message: t(`clients.empty.${view}.message`, { context: canEdit ? null : 'readOnly' }),
    action: view !== 'archived' && addAction,
  };

  function changeView(nextView) {
    clearSelection();
    setView(nextView);
  }

  function renderRow(record) {
    const onPress = () => openRecord(record.id);
    return (
      <ListCard isSelected={record.id === selectedId}>
        {isContactsView ? (
          <ContactRow contact={record} hint={record.clientName} onPress={onPress} />
        ) : (
          <ClientRow client={record} onPress={onPress} />
        )}
      </ListCard>
    );
  }

  return (
    <DirectoryScreen
      icon={isContactsView ? 'people-outline' : 'business-outline'}
      title={t('sections.clients')}
      subtitle={formatResultCount(`clients.counts.${view}`, result)}
      actions={addAction && <IconButton variant="primary" icon="add" {...addAction} />}
      search={{ label: t(`clients.search.${view}`), value: filter, onChangeText: setFilter }}
      pills={{ label: t('clients.views.label'), options: viewOptions, value: view, onChange: changeView }}
      list={{ result, renderRow, empty }}
      detail={selectedId && <Detail key={selectedId} id={selectedId} />}
      placeholderMessage={t('clients.placeholderMessage')}
    />
  );
}
