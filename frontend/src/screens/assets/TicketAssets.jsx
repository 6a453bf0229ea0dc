import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { queryClientAssets } from '@rovedesk/backend/domain/queries/assets.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PlaceholderRow, RowGroup } from '../../components';
import { useCommands } from '../../hooks/useCommands';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { AssetRow, describeAsset } from './AssetRow';
import { LinkSheet } from './LinkSheet';

function LinkedAssetRow({ assetId }) {
  const { record: asset, status } = useRecord(`assets/${assetId}`);
  if (!asset) return <PlaceholderRow status={status} />;
  return <AssetRow asset={asset} onPress={() => router.push(`/asset/${assetId}`)} />;
}

/** The assets that a ticket is about. */
export function TicketAssets({ ticket }) {
  const { t } = useTranslation();
  const { submit } = useCommands();
  const canEdit = usePermission('desk.work');
  const [isLinking, setIsLinking] = useState(false);

  function changeLinks({ addedIds, removedIds }) {
    const input = { ticketId: ticket.id, addAssetIds: addedIds, removeAssetIds: removedIds };
    submit(ticketCommands.changeAssets, input, {
      summary: t('assets.ticketSummary', { subject: ticket.subject }),
    });
  }

  return (
    <>
      <RowGroup
        title={t('sections.assets')}
        action={
          canEdit && (
            <Button
              variant="text"
              icon="link"
              label={t('assets.linkAssets')}
              onPress={() => setIsLinking(true)}
            />
          )
        }
      >
        {ticket.assetIds.map((assetId) => (
          <LinkedAssetRow key={assetId} assetId={assetId} />
        ))}
        {ticket.assetIds.length === 0 && (
          <PlaceholderRow status="ready" emptyLabel={t('assets.noneLinked')} />
        )}
      </RowGroup>
      {isLinking && (
        <LinkSheet
          title={t('assets.linkAssets')}
          buildQuery={queryClientAssets}
          clientId={ticket.clientId}
          linkedIds={ticket.assetIds}
          describeRecord={(asset) => describeAsset(asset, 'clientName')}
          onChange={changeLinks}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  );
}
