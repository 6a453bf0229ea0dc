import { buildReadMarkPatch } from '@rovedesk/backend/domain/tickets.js';
import { t } from 'i18next';
import { useMemo } from 'react';
import { useSession } from '../../context/session';
import { useToaster } from '../../context/ToastProvider';
import { formatDateTime } from '../../utils/format';
import { buildUndoAction } from '../../utils/prompts';
import { formatSubject, formatTicketNumber } from './ticketLabels';
import {
  buildAssignRequest,
  buildBoardRequest,
  buildClientRequest,
  buildPeopleRequest,
  buildPinRequest,
  buildPriorityRequest,
  buildStatusRequest,
  buildSubjectRequest,
  buildTagsRequest,
  buildTakeRequest,
} from './ticketRequests';

function formatSummary(key, tickets, values) {
  const target =
    tickets.length === 1
      ? formatTicketNumber(tickets[0])
      : t('ticket.ticketCount', { count: tickets.length });
  return t(`ticket.done.${key}`, { target, ...values });
}

function createTicketActions(session, toaster) {
  const { outbox, recordCache } = session;

  async function undoRequest({ undo }, { itemId, summary, changedTickets }) {
    // An unsent item is withdrawn instead, so that it leaves no event and sends no alert.
    if (outbox.getItem(itemId)?.wasSent === false) {
      await outbox.withdraw(itemId);
      return;
    }
    // A ticket that has left every open list is evicted, and the undo needs it cached to show at once.
    const evictedTickets = changedTickets.filter(({ id }) => !recordCache.getRecord(`tickets/${id}`));
    recordCache.updateServerRecords('tickets', evictedTickets);
    for (const { command, input } of undo) {
      await session.submit(command, input, { summary: t('ticket.undoSummary', { summary }) });
    }
  }

  async function submitRequest(request, summary, toastActions = []) {
    const itemId = await session.submit(request.command, request.input, { summary });
    const changedTickets = outbox
      .getItem(itemId)
      .patches.map(({ path }) => recordCache.getRecord(path))
      .filter(Boolean);
    const onUndo = () => undoRequest(request, { itemId, summary, changedTickets }).catch(toaster.showError);
    toaster.show({
      message: summary,
      actions: [...toastActions, buildUndoAction(onUndo)],
    });
  }

  const runRequest = (...args) => submitRequest(...args).catch(toaster.showError);

  function writeReadMark(ticket, markedUnread) {
    const patch = buildReadMarkPatch(ticket, session.memberId, { markedUnread, now: Date.now() });
    return session.writeOwn([patch]).catch(toaster.showError);
  }

  return {
    markUnread(ticket) {
      toaster.show({
        message: formatSummary('markUnread', [ticket]),
        actions: [buildUndoAction(() => writeReadMark(ticket, false))],
      });
      return writeReadMark(ticket, true);
    },
    take: (ticket) => runRequest(buildTakeRequest(ticket, session.memberId), formatSummary('take', [ticket])),
    assign(tickets, assignee) {
      const summary = formatSummary(assignee ? 'assign' : 'unassign', tickets, { name: assignee?.name });
      return runRequest(buildAssignRequest(tickets, assignee?.id ?? null), summary);
    },
    setStatus: (tickets, status) =>
      runRequest(buildStatusRequest(tickets, { status }), formatSummary(status, tickets)),
    snooze(tickets, snoozeUntil, toastActions) {
      const summary = formatSummary('snooze', tickets, { time: formatDateTime(snoozeUntil) });
      return runRequest(
        buildStatusRequest(tickets, { status: 'snoozed', snoozeUntil }),
        summary,
        toastActions,
      );
    },
    archive: (tickets) =>
      runRequest(buildStatusRequest(tickets, { archived: true }), formatSummary('archive', tickets)),
    setPriority(tickets, priority) {
      const summary = formatSummary('priority', tickets, { priority: t(`ticket.priorities.${priority}`) });
      return runRequest(buildPriorityRequest(tickets, priority), summary);
    },
    setBoard: (tickets, boardId) =>
      runRequest(buildBoardRequest(tickets, boardId), formatSummary('board', tickets)),
    setTags: (tickets, tagIds) =>
      runRequest(buildTagsRequest(tickets, tagIds), formatSummary('tags', tickets)),
    setPinned: (ticket, isPinned) =>
      runRequest(buildPinRequest(ticket, isPinned), formatSummary(isPinned ? 'pin' : 'unpin', [ticket])),
    setClient: (ticket, clientId) =>
      runRequest(buildClientRequest(ticket, clientId), formatSummary('client', [ticket])),
    setPeople: (ticket, people) =>
      runRequest(buildPeopleRequest(ticket, people), formatSummary('people', [ticket])),
    // Rejects on failure, so that the form stays open with the typed text.
    setSubject: (ticket, subject) =>
      submitRequest(
        buildSubjectRequest(ticket, subject, formatSubject(ticket)),
        formatSummary('subject', [ticket]),
      ),
  };
}

/** Actions on tickets. Each is queued, shows at once and offers Undo. */
export function useTicketActions() {
  const session = useSession();
  const toaster = useToaster();
  return useMemo(() => createTicketActions(session, toaster), [session, toaster]);
}
