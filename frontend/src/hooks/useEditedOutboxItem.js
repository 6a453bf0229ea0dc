import { CommandError } from '@rovedesk/backend/domain/errors.js';
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import { useSession } from '../context/session';

/**
 * For a screen that is some item's `editPath`. `item` is the outbox item being edited, or `null`: start
 * the form from `item.input`, and await `withdrawItem()` just before submitting its replacement.
 */
export function useEditedOutboxItem() {
  const { outbox } = useSession();
  const { outboxItemId } = useLocalSearchParams();
  const [item] = useState(() => outbox.getItem(outboxItemId) ?? null);
  const [isWithdrawn, setIsWithdrawn] = useState(false);

  async function withdrawItem() {
    if (!item || isWithdrawn) return;
    if (!(await outbox.withdraw(item.id))) throw new CommandError('applied', t('outbox.alreadyApplied'));
    setIsWithdrawn(true);
  }

  return { item, withdrawItem };
}
