import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { useSession } from '../context/session';

/**
 * For a screen that is some item's `editPath`. Returns the outbox item being edited, or `null`: start the
 * form from `item.input`, and submit with `replacedItemId: item.id`. The item is not sent meanwhile.
 */
export function useEditedOutboxItem() {
  const { outbox } = useSession();
  const { outboxItemId } = useLocalSearchParams();
  const [item] = useState(() => outbox.getItem(outboxItemId) ?? null);

  // An editor that another screen covers may be forgotten, so only a focused one holds the lock.
  useFocusEffect(useCallback(() => (item ? outbox.lockItem(item.id) : undefined), [outbox, item]));

  return item;
}
