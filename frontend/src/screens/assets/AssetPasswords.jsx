import { assetCommands } from '@rovedesk/backend/domain/commands/assets.js';
import { queryVaultEntries } from '@rovedesk/backend/domain/queries/vault.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PlaceholderRow, Row, RowGroup } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { useRecord } from '../../hooks/useRecord';
import { PasswordRow } from '../vault/PasswordRow';
import { LinkSheet } from './LinkSheet';

function LinkedPasswordRow({ entryId }) {
  const { record: entry, status } = useRecord(`vaultEntries/${entryId}`);
  return entry ? <PasswordRow entry={entry} /> : <PlaceholderRow status={status} />;
}

export function AssetPasswords({ asset }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const [isLinking, setIsLinking] = useState(false);
  const { id, clientId, passwordIds } = asset;

  async function changeLinks({ addedIds, removedIds }) {
    const options = { summary: t('assets.passwordsSummary', { name: asset.name }) };
    for (const entryId of [...removedIds, ...addedIds]) {
      await submit(
        assetCommands.setPasswordLinked,
        { id, entryId, linked: addedIds.includes(entryId) },
        options,
      );
    }
  }

  const actions = (
    <Row gap={0}>
      <Button
        variant="text"
        icon="link"
        label={t('assets.link')}
        aria-label={t('assets.linkPasswords')}
        onPress={() => setIsLinking(true)}
      />
      <Button
        variant="text"
        icon="add"
        label={t('assets.new')}
        aria-label={t('vault.newEntry')}
        onPress={() => router.push(`/passwords/new?clientId=${clientId}&assetId=${id}`)}
      />
    </Row>
  );

  return (
    <>
      <RowGroup title={t('vault.passwords')} action={actions}>
        {passwordIds.map((entryId) => (
          <LinkedPasswordRow key={entryId} entryId={entryId} />
        ))}
        {passwordIds.length === 0 && <PlaceholderRow status="ready" emptyLabel={t('assets.noPasswords')} />}
      </RowGroup>
      {isLinking && (
        <LinkSheet
          title={t('assets.linkPasswords')}
          buildQuery={queryVaultEntries}
          clientId={clientId}
          linkedIds={passwordIds}
          describeRecord={(entry) => ({
            icon: 'key',
            tone: 'amber',
            label: entry.title,
            hint: entry.clientName ?? t('vault.internal'),
          })}
          onChange={changeLinks}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}
