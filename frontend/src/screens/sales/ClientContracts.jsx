import { queryClientContracts } from '@rovedesk/backend/domain/queries/contracts.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, PlaceholderRow, RowGroup } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useQuery } from '../../hooks/useQuery';
import { describeRecord } from './describeRecord';
import { RECORD_TYPES } from './recordTypes';
import { describeStatus } from './StatusBadge';

/** A client's contracts. Renders nothing for a role outside sales. */
export function ClientContracts({ clientId }) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { records, status, hasMore, loadMore } = useQuery(queryClientContracts({ clientId }));
  if (status === 'forbidden') return null;

  const { icon } = RECORD_TYPES.contract;
  const addButton = (
    <Button
      variant="text"
      icon="add"
      label={t('common.add')}
      aria-label={t('sales.contract.add')}
      onPress={() => router.push(`/contracts/new?clientId=${clientId}`)}
    />
  );

  function renderContract(contract) {
    const { figure, caption } = describeRecord('contract', contract, workspace);
    return (
      <ListRow
        key={contract.id}
        icon={icon}
        tone="green"
        label={contract.title}
        hint={`${figure}\n${caption}`}
        badge={describeStatus(contract.status)}
        onPress={() => router.push(`/contracts/${contract.id}`)}
      />
    );
  }

  return (
    <RowGroup title={t('sales.tabs.contracts.name')} action={addButton}>
      {records.map(renderContract)}
      {records.length === 0 && (
        <PlaceholderRow status={status} emptyLabel={t('sales.tabs.contracts.emptyTitle')} />
      )}
      {hasMore && <Button variant="text" label={t('common.showMore')} onPress={loadMore} />}
    </RowGroup>
  );
}
