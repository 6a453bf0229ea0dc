import { inboundMailCommands } from '@rovedesk/backend/domain/commands/inboundMail.js';
import { splitIntoBlocks } from '@rovedesk/backend/domain/messageBlocks.js';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/session';
import { useIsOffline } from '../../hooks/useIsOffline';

/** Loads a truncated message's whole body as `blocks`, a page at a time. Pages are too large for the disk cache. */
export function useFullBody({ id: messageId, ticketId }) {
  const session = useSession();
  const isOffline = useIsOffline();
  const [body, setBody] = useState({ blocks: [], loadedCount: 0, pageCount: 1 });
  const [requestedCount, setRequestedCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const isWaiting = body.loadedCount < requestedCount;

  useEffect(() => {
    if (!isWaiting || hasFailed || isOffline) return;
    const pageIndex = body.loadedCount;
    session.call(inboundMailCommands.readFullBody, { ticketId, messageId, pageIndex }).then(
      ({ html, pageCount }) => {
        const blocks = [...body.blocks, ...splitIntoBlocks(html, pageIndex)];
        setBody({ blocks, loadedCount: pageIndex + 1, pageCount });
      },
      () => setHasFailed(true),
    );
  }, [session, ticketId, messageId, body, isWaiting, hasFailed, isOffline]);

  function getStatus() {
    if (!isWaiting) return 'ready';
    if (isOffline) return 'offline';
    return hasFailed ? 'error' : 'loading';
  }

  return {
    blocks: body.blocks,
    status: getStatus(),
    retry: () => setHasFailed(false),
    loadMore: () => setRequestedCount(Math.min(body.loadedCount + 1, body.pageCount)),
  };
}
