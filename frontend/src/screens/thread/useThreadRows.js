import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { queryTicketEvents } from '@rovedesk/backend/domain/queries/tickets.js';
import { useCallback, useMemo, useState } from 'react';
import { useQuery } from '../../hooks/useQuery';
import { useThreadQuery } from '../search/useThreadQuery';
import { isShownInThread } from '../ticket/EventRow';
import { buildThreadRows } from './buildThreadRows';

const SHOWN_OLDER_COUNT = 2;

/** A button in place of a single message would save no space. */
function countHiddenMessages(messages, expandedSince) {
  const hiddenCount = messages.filter(({ sentAt }) => sentAt < expandedSince).length - SHOWN_OLDER_COUNT;
  return hiddenCount > 1 ? hiddenCount : 0;
}

/** What the member has expanded or folded, by message id. Reaching a search match opens what holds it. */
function useFoldState(activeMatch) {
  const [foldsById, setFoldsById] = useState({});
  const [openedVisitKey, setOpenedVisitKey] = useState(null);
  const setFold = useCallback(
    (messageId, changes) =>
      setFoldsById((folds) => ({ ...folds, [messageId]: { ...folds[messageId], ...changes } })),
    [],
  );

  if (activeMatch?.blockId && activeMatch.visitKey !== openedVisitKey) {
    setOpenedVisitKey(activeMatch.visitKey);
    setFold(activeMatch.sourceId, { isExpanded: true, ...(activeMatch.isQuoted && { isQuoteShown: true }) });
  }
  return [foldsById, setFold];
}

/** Returns the `rows` of a ticket's thread. It starts with the latest messages, and only the newest expanded. */
export function useThreadRows(ticketId, highlight) {
  const isSearched = Boolean(highlight);
  const [showsEarlier, setShowsEarlier] = useState(isSearched);
  const [foldsById, setFold] = useFoldState(highlight?.active);
  const messages = useThreadQuery(queryTicketMessages({ ticketId }), { isSearched });
  const events = useQuery(queryTicketEvents({ ticketId }));
  const [newestMessage = null] = messages.records;

  // New mail must not fold the message that is being read.
  const [expandedSince, setExpandedSince] = useState(null);
  if (newestMessage && (expandedSince === null || newestMessage.sentAt < expandedSince)) {
    setExpandedSince(newestMessage.sentAt);
  }

  const hiddenCount = showsEarlier || highlight ? 0 : countHiddenMessages(messages.records, expandedSince);
  const hasEarlierMessages = hiddenCount > 0 || messages.hasMore;
  const rows = useMemo(() => {
    if (messages.status !== 'ready') return [];
    const shownMessages = messages.records.slice(0, messages.records.length - hiddenCount);
    const startTime = hasEarlierMessages ? shownMessages.at(-1)?.sentAt : 0;
    return buildThreadRows({
      messages: shownMessages,
      events: events.records.filter((event) => isShownInThread(event) && event.createdAt >= startTime),
      isExpanded: ({ id, sentAt }) => foldsById[id]?.isExpanded ?? sentAt >= expandedSince,
      isQuoteShown: ({ id }) => foldsById[id]?.isQuoteShown ?? false,
    });
  }, [
    messages.status,
    messages.records,
    events.records,
    hiddenCount,
    hasEarlierMessages,
    foldsById,
    expandedSince,
  ]);

  function showEarlier() {
    setShowsEarlier(true);
    events.loadMore();
    if (hiddenCount === 0) messages.loadMore();
  }

  return {
    rows,
    newestMessage,
    status: messages.status,
    retry: messages.retry,
    isSynced: messages.isSynced && events.isSynced,
    hasEarlier: hasEarlierMessages || events.hasMore,
    earlierCount: messages.hasMore ? 0 : hiddenCount,
    showEarlier,
    setFold,
  };
}
