import { getMessagePath } from '../../domain/outboundMessages.js';
import { queryTicketMessages } from '../../domain/queries/messages.js';
import { parseDeskMessageId } from '../mailThreading.js';
import { failMessage } from '../outbound/failMessage.js';

const MAX_NAMED_RECIPIENT_COUNT = 5;

async function findBouncedMessage(store, ticketId, { originalMessageIds, recipients }) {
  const deskId = originalMessageIds.map(parseDeskMessageId).find(Boolean);
  const namedMessage = deskId && (await store.get(getMessagePath(ticketId, deskId.messageId)));
  if (namedMessage) return namedMessage;

  // The relay replaced our Message-ID, so the best evidence is the latest mail to a failed address.
  const messages = await store.find(queryTicketMessages({ ticketId }));
  return messages.find(
    ({ direction, to, cc }) =>
      direction === 'out' && [...to, ...cc].some((address) => recipients.includes(address)),
  );
}

/** Marks the outbound message that a permanent `bounce` reports as failed. */
export async function applyBounce(context, ticket, bounce) {
  const message = await findBouncedMessage(context.store, ticket.id, bounce);
  if (message?.direction !== 'out' || message.sendError?.code === 'bounced') return;
  const recipients = bounce.recipients.slice(0, MAX_NAMED_RECIPIENT_COUNT).join(', ');
  await failMessage(context, ticket, message, {
    code: 'bounced',
    message: `Not delivered${recipients && ` to ${recipients}`}: ${bounce.reason}`,
  });
}
