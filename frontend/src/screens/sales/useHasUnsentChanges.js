import { useUnsentItems } from '../../hooks/useOutbox';

/** True while the outbox holds a change to the record `id`, so an online command would use an older version. */
export function useHasUnsentChanges(id) {
  return useUnsentItems().some((item) => item.input.id === id);
}
