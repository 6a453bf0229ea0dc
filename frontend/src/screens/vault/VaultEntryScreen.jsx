import { vaultCommands } from '@rovedesk/backend/domain/commands/vault.js';
import { queryAssetsByPassword } from '@rovedesk/backend/domain/queries/assets.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FactRow, IconButton, MenuButton, Notice, RowGroup, Screen, StateScreen } from '../../components';
import { useDialogs } from '../../context/DialogProvider';
import { useToaster } from '../../context/ToastProvider';
import { useCommands } from '../../hooks/useCommands';
import { useIsOffline } from '../../hooks/useIsOffline';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { copyPlainText } from '../../services/vault/secretClipboard';
import { formatDate } from '../../utils/format';
import { navigateBack } from '../../utils/navigation';
import { buildDeletePrompt } from '../../utils/prompts';
import { AssetGroup } from '../assets/AssetGroup';
import { DeviceLockGate } from './DeviceLockGate';
import { SecretRow } from './SecretRow';

function PlainRow({ label, value }) {
  const { t } = useTranslation();
  const toaster = useToaster();
  const copyValue = () =>
    copyPlainText(value).then(
      () => toaster.show({ message: t('vault.fieldCopied', { label }) }),
      toaster.showError,
    );
  return (
    <FactRow
      label={label}
      value={value}
      buttons={<IconButton icon="copy-outline" label={t('vault.copyField', { label })} onPress={copyValue} />}
    />
  );
}

export function VaultEntryDetail({ entryId, onDeleted }) {
  const { t } = useTranslation();
  const { call } = useCommands();
  const dialogs = useDialogs();
  const isOffline = useIsOffline();
  const canManage = usePermission('workspace.manage');
  const { record: entry, ...result } = useRecord(`vaultEntries/${entryId}`);
  if (!entry) return <StateScreen title={t('vault.fields.secret')} result={result} />;

  async function deleteEntry() {
    const isConfirmed = await dialogs.confirm(
      buildDeletePrompt({
        title: t('vault.deleteTitle', { title: entry.title }),
        message: t('vault.deleteMessage'),
      }),
    );
    if (isConfirmed && (await call(vaultCommands.delete, { id: entryId })).ok) onDeleted();
  }

  const menuActions = [
    { icon: 'create', label: t('common.edit'), onPress: () => router.push(`/passwords/${entryId}/edit`) },
    canManage && {
      icon: 'list',
      label: t('vault.log.title'),
      onPress: () => router.push(`/passwords/log?entryId=${entryId}`),
    },
    { icon: 'trash', tone: 'red', label: t('common.delete'), onPress: deleteEntry },
  ];

  return (
    <Screen
      title={entry.title}
      subtitle={entry.clientName ?? t('vault.internal')}
      actions={<MenuButton title={entry.title} actions={menuActions} />}
    >
      {isOffline && <Notice icon="lock-closed" message={t('vault.offline')} />}
      <RowGroup
        title={t('vault.credentials')}
        footer={t('vault.entryFooter', { date: formatDate(entry.updatedAt) })}
      >
        {entry.username && <PlainRow label={t('vault.fields.username')} value={entry.username} />}
        <SecretRow entry={entry} field="secret" />
        {entry.hasTotp && <SecretRow entry={entry} field="totp" />}
        {entry.url && <PlainRow label={t('vault.fields.url')} value={entry.url} />}
      </RowGroup>
      <AssetGroup query={queryAssetsByPassword({ entryId })} emptyLabel={t('vault.noAssets')} />
    </Screen>
  );
}

export function VaultEntryScreen() {
  const { id } = useLocalSearchParams();
  return (
    <DeviceLockGate>
      <VaultEntryDetail key={id} entryId={id} onDeleted={navigateBack} />
    </DeviceLockGate>
  );
}
