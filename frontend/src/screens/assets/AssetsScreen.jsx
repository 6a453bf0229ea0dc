import { getWarrantyRanges } from '@rovedesk/backend/domain/assets.js';
import { queryClientAssets, queryWarrantiesEnding } from '@rovedesk/backend/domain/queries/assets.js';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListCard, useSplitSelection } from '../../components';
import { useFilteredQuery } from '../../hooks/useFilteredQuery';
import { usePermission } from '../../hooks/useMember';
import { useRecord } from '../../hooks/useRecord';
import { useToday } from '../../hooks/useToday';
import { formatResultCount, joinParts } from '../../utils/format';
import { ClientSheet } from '../clients/ClientSheet';
import { DirectoryScreen } from '../directory/DirectoryScreen';
import { AssetRow } from './AssetRow';
import { AssetDetail } from './AssetScreen';
import { PrintLabelsSheet } from './PrintLabelsSheet';

const VIEWS = ['all', 'ending', 'expired', 'covered', 'retired'];

function useAssets({ view, clientId, filter }) {
  const range = getWarrantyRanges(useToday())[view];
  const parameters = range
    ? { ...range, clientId, direction: view === 'expired' ? 'desc' : 'asc' }
    : { clientId, retired: view === 'retired' };
  return useFilteredQuery(range ? queryWarrantiesEnding : queryClientAssets, parameters, filter);
}

export function AssetsScreen() {
  const { t } = useTranslation();
  const canEdit = usePermission('site.work');
  const [view, setView] = useState('all');
  const [filter, setFilter] = useState('');
  const [clientId, setClientId] = useState(null);
  const [openSheet, setOpenSheet] = useState(null);
  const { record: client } = useRecord(clientId && `clients/${clientId}`);
  const { selectedId, openRecord } = useSplitSelection('/asset');
  const result = useAssets({ view, clientId, filter });

  const closeSheet = () => setOpenSheet(null);
  const clientName = client?.name ?? t('common.allClients');
  const addAction = canEdit && {
    label: t('assets.newAsset'),
    onPress: () => router.push(clientId ? `/asset/new?clientId=${clientId}` : '/asset/new'),
  };
  const viewOptions = VIEWS.map((value) => ({ value, label: t(`assets.filters.${value}`) }));
  const clientButton = (
    <IconButton
      icon="business-outline"
      count={clientId ? 1 : 0}
      label={t('assets.clientFilter', { clientName })}
      onPress={() => setOpenSheet('client')}
    />
  );
  const empty = {
    title: t(`assets.empty.${view}`),
    message: t(view === 'all' ? 'assets.emptyMessage' : 'assets.emptyFilterMessage', {
      context: canEdit ? null : 'readOnly',
    }),
    action: view === 'all' && addAction,
  };

  function renderRow(asset) {
    return (
      <ListCard isSelected={asset.id === selectedId}>
        <AssetRow
          asset={asset}
          detailField={clientId ? 'model' : 'clientName'}
          onPress={() => openRecord(asset.id)}
        />
      </ListCard>
    );
  }

  return (
    <DirectoryScreen
      icon="hardware-chip-outline"
      title={t('sections.assets')}
      subtitle={joinParts([formatResultCount('assets.count', result), client?.name])}
      actions={
        <>
          <IconButton
            icon="print-outline"
            label={t('assets.printLabels')}
            onPress={() => setOpenSheet('print')}
          />
          {addAction && <IconButton icon="add" {...addAction} />}
          <IconButton
            variant="primary"
            icon="qr-code-outline"
            label={t('assets.scan.title')}
            onPress={() => router.push('/scan')}
          />
        </>
      }
      search={{ label: t('assets.search'), value: filter, onChangeText: setFilter, button: clientButton }}
      pills={{ label: t('assets.warranty'), options: viewOptions, value: view, onChange: setView }}
      list={{ result, renderRow, empty }}
      listKey={`${view}/${clientId}`}
      detail={selectedId && <AssetDetail key={selectedId} assetId={selectedId} />}
      placeholderMessage={t('assets.placeholderMessage')}
    >
      {openSheet === 'client' && (
        <ClientSheet
          noneLabel={t('common.allClients')}
          value={clientId}
          onSelect={setClientId}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'print' && (
        <PrintLabelsSheet clientId={clientId} subject={clientName} onClose={closeSheet} />
      )}
    </DirectoryScreen>
  );
}
