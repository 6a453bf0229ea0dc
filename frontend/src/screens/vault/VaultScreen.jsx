import { queryVaultEntries } from '@rovedesk/backend/domain/queries/vault.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionRow,
  GroupHeading,
  IconButton,
  ListCard,
  MenuButton,
  useSplitSelection,
} from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { usePermission } from '../../hooks/useMember';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { CopySecretButton } from './CopySecretButton';
import { DeviceLockGate } from './DeviceLockGate';
import { VaultEntryDetail } from './VaultEntryScreen';

/** Puts a heading row before each client's entries. `entries` is ordered by client. */
function buildRows(entries) {
  return entries.flatMap((entry, index) => {
    const startsGroup = index === 0 || entries[index - 1].clientId !== entry.clientId;
    return startsGroup
      ? [{ id: `heading-${entry.id}`, rowType: 'heading', title: entry.clientName }, entry]
      : [entry];
  });
}

export function VaultScreen() {
  const { t } = useTranslation();
  const canManage = usePermission('workspace.manage');
  const [filter, setFilter] = useState('');
  const result = useFilteredQuery(queryVaultEntries, {}, filter);
  const { selectedId, openRecord, clearSelection } = useSplitSelection('/passwords');
  const addAction = { label: t('vault.newEntry'), onPress: () => router.push('/passwords/new') };
  const empty = {
    tone: 'amber',
    title: t('vault.emptyTitle'),
    message: t('vault.emptyMessage'),
    action: addAction,
  };
  const adminActions = [
    {
      icon: 'list',
      label: t('vault.log.title'),
      hint: t('vault.log.hint'),
      onPress: () => router.push('/passwords/log'),
    },
    {
      icon: 'shield-checkmark',
      label: t('vault.keys.title'),
      hint: t('vault.keys.hint'),
      onPress: () => router.push('/passwords/keys'),
    },
  ];

  function renderRow(row) {
    if (row.rowType === 'heading') {
      return <GroupHeading style={styles.heading}>{row.title ?? t('vault.internal')}</GroupHeading>;
    }
    return (
      <ListCard isSelected={row.id === selectedId}>
        <ActionRow
          icon="key"
          tone="amber"
          label={row.title}
          buttons={<CopySecretButton key={row.id} entry={row} />}
          onPress={() => openRecord(row.id)}
        />
      </ListCard>
    );
  }

  return (
    <DeviceLockGate>
      <DirectoryScreen
        icon="key-outline"
        title={t('sections.vault')}
        subtitle={t('vault.subtitle')}
        actions={
          <>
            {canManage && <MenuButton title={t('sections.vault')} actions={adminActions} />}
            <IconButton variant="primary" icon="add" {...addAction} />
          </>
        }
        search={{ label: t('vault.search'), value: filter, onChangeText: setFilter }}
        list={{ result, rows: buildRows(result.records), renderRow, empty }}
        detail={
          selectedId && <VaultEntryDetail key={selectedId} entryId={selectedId} onDeleted={clearSelection} />
        }
        placeholderMessage={t('vault.placeholderMessage')}
      />
    </DeviceLockGate>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 6 } });
