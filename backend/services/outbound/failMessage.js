import { getMessagePath } from '../../domain/outboundMessages.js';
import { queryTicketMessages } from '../../domain/queries/messages.js';
import { hasUnseenMail } from '../../domain/tickets.js';
import { createAlerts, getTicketAlertFields } from '../alerts.js';
import { changeTicket } from '../tickets.js';

async function hasOtherAnswer(store, ticket, failedMessage) {
  const messages = await store.find(queryTicketMessages({ ticketId: ticket.id }), {
    select: ['kind', 'sendState', 'seenInboundAt'],
  });
  return messages
    .filter(
      ({ id, kind, sendState }) => id !== failedMessage.id && kind === 'reply' && sendState !== 'failed',
    )
    .some(({ seenInboundAt }) => !hasUnseenMail(ticket, seenInboundAt));
}

async function getRestoringChanges(store, ticket, message) {
  const isUnanswered =
    message.kind === 'reply' &&
    ticket.lastInboundAt !== null &&
    !(await hasOtherAnswer(store, ticket, message));
  return {
    ...(isUnanswered && { needsReply: true }),
    ...(ticket.status === message.requestedStatus && { status: 'open' }),
  };
}

export function alertMessageAuthor(context, ticket, message, sendError) {
  return createAlerts(context, {
    type: 'sendFailed',
    recipientIds: [message.authorId],
    ...getTicketAlertFields(ticket),
    body: sendError.message,
  });
}

/**
 * Marks the outbound `message` failed with `sendError` (`{ code, message }`), reverts the `needsReply` and
 * status that sending it set, and alerts its author.
 */
export async function failMessage(context, ticket, message, sendError) {
  const { store } = context;
  store.update(getMessagePath(ticket.id, message.id), { sendState: 'failed', sendError });
  await changeTicket(context, ticket, await getRestoringChanges(store, ticket, message));
  await alertMessageAuthor(context, ticket, message, sendError);
}
