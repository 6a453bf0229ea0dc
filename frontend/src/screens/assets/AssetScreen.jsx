import { assetCommands } from '@rovedesk/backend/domain/commands/assets.js';
import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { queryAssetTickets } from '@rovedesk/backend/domain/queries/tickets.js';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MenuButton, Notice, Screen, StateScreen } from '../../components';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useUndoableCommand } from '../../hooks/useUndoableCommand';
import { joinParts } from '../../utils/format';
import { TicketGroup } from '../clients/TicketGroup';
import { TicketSheet } from '../ticket/TicketSheet';
import { AssetPasswords } from './AssetPasswords';
import { AssetFacts, AssetSummary } from './AssetSummary';
import { PrintLabelsSheet } from './PrintLabelsSheet';

function openNewTicket({ id: assetId, clientId, userContactId: contactId }) {
  router.push({ pathname: '/tickets/new', params: { clientId, assetId, ...(contactId && { contactId }) } });
}

export function AssetDetail({ assetId }) {
  const { t } = useTranslation();
  const canWorkDesk = usePermission('desk.work');
  const canWorkSite = usePermission('site.work');
  const submitRetired = useUndoableCommand(assetCommands.setRetired);
  const submitTicketLink = useUndoableCommand(ticketCommands.changeAssets);
  const [openSheet, setOpenSheet] = useState(null);
  const { record: asset, ...result } = useRecord(`assets/${assetId}`);
  if (!asset) return <StateScreen title={t('assets.asset')} result={result} />;

  const { name, retired } = asset;
  const closeSheet = () => setOpenSheet(null);
  const retireAction = {
    label: t(retired ? 'clients.restore' : 'assets.retire'),
    onPress: () =>
      submitRetired({
        input: { id: assetId, retired: !retired },
        undoInput: { id: assetId, retired },
        message: t(retired ? 'clients.restoredToast' : 'assets.retiredToast', { name }),
      }),
  };
  const menuActions = [
    canWorkSite && {
      icon: 'create',
      label: t('common.edit'),
      onPress: () => router.push(`/asset/${assetId}/edit`),
    },
    {
      icon: 'print',
      label: t('assets.printLabel'),
      disabled: Boolean(asset.pending),
      onPress: () => setOpenSheet('print'),
    },
    canWorkSite && {
      ...retireAction,
      icon: 'archive',
      tone: 'amber',
      hint: retired ? null : t('assets.retireHint'),
    },
  ];

  function linkTicket(ticketId) {
    submitTicketLink({
      input: { ticketId, addAssetIds: [assetId] },
      undoInput: { ticketId, removeAssetIds: [assetId] },
      message: t('assets.linkedToast', { name }),
    });
  }

  return (
    <Screen
      title={name}
      subtitle={joinParts([asset.label, asset.clientName])}
      actions={<MenuButton title={name} actions={menuActions} />}
      footer={
        canWorkDesk && (
          <Button icon="add" label={t('assets.newTicket')} onPress={() => openNewTicket(asset)} />
        )
      }
    >
      {retired && (
        <Notice
          tone="amber"
          icon="archive"
          message={t('assets.retiredNotice')}
          actions={canWorkSite ? [retireAction] : []}
        />
      )}
      <AssetSummary asset={asset} />
      {canWorkSite && <AssetPasswords asset={asset} />}
      <TicketGroup
        query={queryAssetTickets({ assetId })}
        action={
          canWorkDesk && {
            icon: 'link',
            label: t('assets.linkTicket'),
            onPress: () => setOpenSheet('ticket'),
          }
        }
      />
      <AssetFacts asset={asset} />
      {openSheet === 'ticket' && (
        <TicketSheet title={t('assets.linkTicket')} onSelect={linkTicket} onClose={closeSheet} />
      )}
      {openSheet === 'print' && <PrintLabelsSheet assetId={assetId} subject={name} onClose={closeSheet} />}
    </Screen>
  );
}

export function AssetScreen() {
  const { id } = useLocalSearchParams();
  return <AssetDetail assetId={id} />;
}
