import { vaultCommands } from '@rovedesk/backend/domain/commands/vault.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Notice, RoleGate, RowGroup, Screen, StateScreen } from '../../components';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useServerRead } from '../../hooks/useFetchedValue';
import { formatDateTime } from '../../utils/format';

const TONES_BY_KEY_STATE = { active: 'green', inUse: 'amber', unused: 'grey' };

function KeyRow({ id, isActive, entryCount }) {
  const { t } = useTranslation();
  const olderKeyState = entryCount > 0 ? 'inUse' : 'unused';
  const state = isActive ? 'active' : olderKeyState;
  const tone = TONES_BY_KEY_STATE[state];
  return (
    <ListRow
      icon="shield-checkmark"
      tone={tone}
      label={id}
      hint={t('vault.keys.entryCount', { count: entryCount })}
      badge={{ tone, label: t(`vault.keys.states.${state}`) }}
    />
  );
}

function EncryptionKeys() {
  const { t } = useTranslation();
  const session = useSession();
  const toaster = useToaster();
  const { value: usage, ...result } = useServerRead(vaultCommands.getKeyUsage, {});
  const [progressCount, setProgressCount] = useState(null);
  if (!usage) return <StateScreen title={t('vault.keys.title')} result={result} />;

  async function reencryptAll() {
    let afterId = null;
    let failedCount = 0;
    setProgressCount(0);
    try {
      do {
        const page = await session.call(vaultCommands.reencrypt, { afterId });
        afterId = page.nextAfterId;
        failedCount += page.failedCount;
        setProgressCount((count) => count + page.checkedCount);
      } while (afterId);
      toaster.show({
        tone: failedCount > 0 ? 'red' : 'green',
        message: t('vault.keys.finished', { count: failedCount }),
      });
    } catch (error) {
      toaster.showError(error);
    }
    setProgressCount(null);
    result.retry();
  }

  const isRunning = progressCount !== null;
  const hasOlderEntries = usage.keys.some((key) => !key.isActive && key.entryCount > 0);
  const buttonLabel = isRunning
    ? t('vault.keys.progress', { done: progressCount, total: usage.totalCount })
    : t('vault.keys.reencrypt');

  return (
    <Screen
      title={t('vault.keys.title')}
      subtitle={t('vault.keys.checkedAt', { time: formatDateTime(result.fetchedAt) })}
      footer={
        hasOlderEntries && (
          <Button icon="refresh" label={buttonLabel} isLoading={isRunning} onPress={reencryptAll} />
        )
      }
    >
      {usage.orphanCount > 0 && (
        <Notice tone="red" message={t('vault.keys.orphans', { count: usage.orphanCount })} />
      )}
      {hasOlderEntries && <Notice tone="amber" message={t('vault.keys.outdated')} />}
      {!hasOlderEntries && usage.orphanCount === 0 && (
        <Notice tone="green" message={t('vault.keys.finished', { count: 0 })} />
      )}
      <RowGroup title={t('vault.keys.ring')} footer={t('vault.keys.explanation')}>
        {usage.keys.map((key) => (
          <KeyRow key={key.id} {...key} />
        ))}
      </RowGroup>
    </Screen>
  );
}

export function EncryptionKeysScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate permission="workspace.manage" title={t('vault.keys.title')}>
      <EncryptionKeys />
    </RoleGate>
  );
}
