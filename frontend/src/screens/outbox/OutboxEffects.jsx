import { useEffect } from 'react';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';

/** Tells the user at once when the server refuses a change that the screen has already shown. */
export function OutboxEffects() {
  const { outbox } = useSession();
  const toaster = useToaster();

  useEffect(
    () =>
      outbox.addListener(({ type, item, error }) => {
        if (type === 'failed' && item.summary) toaster.showError(error);
      }),
    [outbox, toaster],
  );

  return null;
}
