import { getAlertReadPatches, TEXT_INPUT_ACTIONS } from '@rovedesk/backend/domain/alerts.js';
import { getNextWorkingMorning } from '@rovedesk/backend/domain/businessHours.js';
import { messageCommands } from '@rovedesk/backend/domain/commands/messages.js';
import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';
import { ticketCommands } from '@rovedesk/backend/domain/commands/tickets.js';
import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';
import { t } from 'i18next';

// The alert stands for what the member saw, so a later assignee or newer client mail still wins.
const REQUEST_BUILDERS_BY_ACTION = {
  reply: ({ alert, id, text }) => [
    messageCommands.send,
    { id, ticketId: alert.ticketId, text, seenInboundAt: alert.createdAt },
  ],
  note: ({ alert, id, text }) => [noteCommands.add, { id, ticketId: alert.ticketId, text }],
  take: ({ alert }) => [
    ticketCommands.take,
    { ticketId: alert.ticketId, seenAssigneeId: alert.assigneeId ?? null },
  ],
  snooze: ({ alert, workspace }) => [
    ticketCommands.snooze,
    {
      ticketIds: [alert.ticketId],
      seenInboundAt: { [alert.ticketId]: alert.createdAt },
      snoozeUntil: getNextWorkingMorning(Date.now(), workspace),
    },
  ],
};

/** Never rejects: a read mark is bookkeeping that the user cannot act on. */
export function markAlertsRead(session, alerts) {
  const alertIds = alerts.map((alert) => alert.id);
  return session.writeOwn(getAlertReadPatches(session.memberId, alertIds, Date.now())).catch(console.warn);
}

/**
 * Queues a notification button's command, whose id derives from the alert so that a repeat applies once.
 * Returns false when a typed action has no `text`.
 */
export async function submitAlertAction(session, { alert, action, text }) {
  if (TEXT_INPUT_ACTIONS.includes(action) && !text?.trim()) return false;
  const id = `${action}-${alert.id}-${session.memberId}`;
  const workspace = session.recordCache.getRecord(WORKSPACE_PATH);
  const [command, input] = REQUEST_BUILDERS_BY_ACTION[action]({ alert, id, text, workspace });
  const summary = t('alerts.actionSummary', { action: t(`alerts.actions.${action}`), title: alert.title });
  const editPath = action === 'reply' ? `/tickets/${alert.ticketId}/reply` : null;
  await session.submit(command, input, { id, summary, editPath });
  return true;
}
