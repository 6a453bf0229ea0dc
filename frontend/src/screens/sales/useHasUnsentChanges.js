import { useStore } from 'zustand';
import { useSession } from '../../context/session';
import { selectUnsentItems } from '../../services/outbox/scheduling';

/** True while the outbox holds a change to the record `id`, so an online command would use an older version. */
export function useHasUnsentChanges(id) {
  const { outbox } = useSession();
  return useStore(outbox.store, (state) => selectUnsentItems(state).some((item) => item.input.id === id));
}
