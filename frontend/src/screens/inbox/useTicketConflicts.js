import { getInputTicketIds } from '@rovedesk/backend/domain/commands/tickets.js';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDialogs } from '../../context/DialogProvider';
import { useSession } from '../../context/session';
import { selectUnsentItems } from '../../services/outbox/scheduling';

function showSkippedTickets(dialogs, skipped) {
  const lines = skipped.map(({ reason, number, subject }) =>
    t(`inbox.skipped.${reason}`, { number, subject }),
  );
  dialogs.confirm({
    title: t('inbox.skipped.title', { count: lines.length }),
    message: lines.join('\n\n'),
    cancelLabel: null,
  });
}

// A rejected take stays in the outbox only when its toast went unseen, or when it blocks further work on
// the ticket, such as a reply that the colleague may also be writing.
function discardRejectedTake(outbox, { id, input }) {
  const unsentItems = selectUnsentItems(outbox.store.getState());
  const blocksOtherItems = unsentItems.some(
    (item) => item.id !== id && getInputTicketIds(item.input).includes(input.ticketId),
  );
  if (AppState.currentState === 'active' && !blocksOtherItems) outbox.withdraw(id).catch(console.warn);
}

/** Handles the server's response to a ticket action that someone else's change has overtaken. */
export function useTicketConflicts() {
  const { outbox } = useSession();
  const dialogs = useDialogs();

  useEffect(
    () =>
      outbox.addListener(({ item, result, error }) => {
        if (!item.name?.startsWith('ticket.')) return;
        if (result?.skipped?.length > 0) showSkippedTickets(dialogs, result.skipped);
        if (error?.code === 'taken') discardRejectedTake(outbox, item);
      }),
    [outbox, dialogs],
  );
}
