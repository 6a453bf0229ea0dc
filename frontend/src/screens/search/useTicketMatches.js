import { queryTicketMessages } from '@rovedesk/backend/domain/queries/messages.js';
import { queryTicketNotes } from '@rovedesk/backend/domain/queries/notes.js';
import { listTicketMatches } from '@rovedesk/backend/domain/search/ticketMatches.js';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useThreadQuery } from './useThreadQuery';

/**
 * Finds the search `text` in a ticket's subject, mail and notes. Returns the `highlight` that MatchBar,
 * Thread and TeamChat take, or `null` when there is no text or the bar was closed.
 * `onSegmentChange('mail' | 'team')` is called to bring the active match into view.
 */
export function useTicketMatches({ ticket, text, onSegmentChange }) {
  const [closedText, setClosedText] = useState(null);
  const [selection, setSelection] = useState({ key: null, stepCount: 0 });
  const ticketId = text && text !== closedText ? ticket.id : null;
  const { subject } = ticket;
  const messages = useThreadQuery(ticketId && queryTicketMessages({ ticketId }), { isSearched: true });
  const notes = useThreadQuery(ticketId && queryTicketNotes({ ticketId }), { isSearched: true });
  const isLoading = !useIsOffline() && !(messages.isSynced && notes.isSynced);

  const matches = useMemo(
    () =>
      ticketId
        ? listTicketMatches({ ticketId, subject, messages: messages.records, notes: notes.records }, text)
        : [],
    [ticketId, subject, messages.records, notes.records, text],
  );
  const activeIndex = Math.max(
    0,
    matches.findIndex(({ key }) => key === selection.key),
  );
  const activeMatch = matches[activeIndex] ?? null;
  // `visitKey` also changes when a step lands on the same match, so that it is scrolled to again.
  const visitKey = activeMatch && `${activeMatch.key}/${selection.stepCount}`;
  const active = useMemo(() => activeMatch && { ...activeMatch, visitKey }, [activeMatch, visitKey]);

  const showActiveSegment = useEffectEvent(() => onSegmentChange(active.segment));
  useEffect(() => {
    if (visitKey) showActiveSegment();
  }, [visitKey]);

  function moveSelection(step) {
    const { key } = matches[(activeIndex + step + matches.length) % matches.length];
    setSelection({ key, stepCount: selection.stepCount + 1 });
  }

  if (!ticketId) return null;
  return {
    text,
    active,
    activeIndex,
    matchCount: matches.length,
    isLoading,
    showNext: () => moveSelection(1),
    showPrevious: () => moveSelection(-1),
    close: () => setClosedText(text),
  };
}
