import { billingCommands } from '@rovedesk/backend/domain/commands/billing.js';
import { ENTITLEMENTS_PATH } from '@rovedesk/backend/domain/workspace.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, PlaceholderRow, RowGroup } from '../../components';
import { useServices } from '../../context/services';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { useRecord } from '../../hooks/useRecord';

const SEATS_PRODUCT_ID = 'additional-seats';

export function PlanGroup({ memberCount }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const session = useSession();
  const toaster = useToaster();
  const { record: entitlements, status } = useRecord(ENTITLEMENTS_PATH);
  const [isBusy, setIsBusy] = useState(false);

  async function runBillingAction(action, message) {
    setIsBusy(true);
    try {
      await action();
      await session.call(billingCommands.refresh, {});
      toaster.show({ message });
    } catch (error) {
      toaster.showError(error);
    } finally {
      setIsBusy(false);
    }
  }

  const purchaseSeats = () =>
    runBillingAction(() => billing.purchase(SEATS_PRODUCT_ID), t('members.purchased'));
  const restorePurchases = () => runBillingAction(() => billing.restore(), t('members.restored'));

  return (
    <RowGroup title={t('members.plan')}>
      {entitlements || status === 'missing' ? (
        <ListRow
          icon="ribbon"
          tone="accent"
          label={entitlements ? t('members.planName', entitlements) : t('members.noSeatLimit')}
          hint={t(entitlements ? 'members.seatsInUse' : 'members.count', {
            count: memberCount,
            seats: entitlements?.seats,
          })}
        />
      ) : (
        <PlaceholderRow status={status} />
      )}
      {billing && (
        <ListRow
          icon="card"
          tone="green"
          label={t('members.purchase')}
          disabled={isBusy}
          onPress={purchaseSeats}
        />
      )}
      {billing && (
        <ListRow
          icon="refresh"
          tone="grey"
          label={t('members.restore')}
          disabled={isBusy}
          onPress={restorePurchases}
        />
      )}
    </RowGroup>
  );
}
