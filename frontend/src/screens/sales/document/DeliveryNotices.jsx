import { findSigner, isAwaitingSignature } from '@rovedesk/backend/domain/agreements.js';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

const SENDABLE_STATUSES = ['sent', 'viewed', 'overdue', 'paid', 'out', 'complete'];

/** The mails of `record` that are on their way or have failed, while they still matter. */
export function listUnfinishedDeliveries({ status, deliveries, signers }) {
  if (!SENDABLE_STATUSES.includes(status)) return [];
  const isRequestAnswered = (id) => status === 'out' && !isAwaitingSignature(findSigner({ signers }, id));
  return Object.entries(deliveries)
    .filter(
      ([recipientId, { state }]) => ['queued', 'failed'].includes(state) && !isRequestAnswered(recipientId),
    )
    .map(([recipientId, delivery]) => ({ ...delivery, recipientId }));
}

export function DeliveryNotices({ record, onResend }) {
  const { t } = useTranslation();
  return listUnfinishedDeliveries(record).map(({ recipientId, address, error }) => {
    if (!error) {
      return (
        <Notice key={recipientId} icon="paper-plane" message={t('sales.delivery.queued', { address })} />
      );
    }
    const isUncertain = error.code === 'uncertain';
    return (
      <Notice
        key={recipientId}
        tone={isUncertain ? 'amber' : 'red'}
        message={t(isUncertain ? 'sales.delivery.uncertain' : 'sales.delivery.failed', {
          address,
          reason: error.message,
        })}
        actions={[{ label: t('sales.document.sendAgain'), onPress: () => onResend(recipientId) }]}
      />
    );
  });
}
