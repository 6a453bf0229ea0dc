import { t } from 'i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useDialogs } from '../context/DialogProvider';
import { useSession } from '../context/session';
import { useToaster } from '../context/ToastProvider';
import { selectUnsentItems } from '../services/outbox/scheduling';

export function useUnsentItems() {
  return useStore(useSession().outbox.store, useShallow(selectUnsentItems));
}

export function useOutboxActions() {
  const { outbox } = useSession();
  const dialogs = useDialogs();
  const toaster = useToaster();

  /** Takes an item out of the outbox. Returns false, and says why, when that is not possible. */
  async function withdrawItem(itemId) {
    try {
      const isWithdrawn = await outbox.withdraw(itemId);
      if (!isWithdrawn) toaster.show({ message: t('outbox.alreadyApplied'), tone: 'blue' });
      return isWithdrawn;
    } catch (error) {
      toaster.show({
        message: t(error.kind === 'offline' ? 'outbox.cancelOffline' : 'errors.fault'),
        tone: 'red',
      });
      return false;
    }
  }

  async function discardItem(itemId) {
    const isConfirmed = await dialogs.confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    return isConfirmed && withdrawItem(itemId);
  }

  return { retryItem: outbox.retry, withdrawItem, discardItem };
}
