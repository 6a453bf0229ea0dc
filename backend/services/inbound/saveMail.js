import { randomUUID } from 'node:crypto';
import { buildPreview } from '../../domain/messages.js';
import { getMessagePath, MAX_PARTICIPANT_COUNT } from '../../domain/outboundMessages.js';
import { alertTicketWatchers } from '../alerts.js';
import { changeTicket, openTicket } from '../tickets.js';
import { applyBounce } from './applyBounce.js';
import { buildInboundMessage } from './buildInboundMessage.js';
import { findThreadTicketId, registerMessageId } from './findThread.js';
import { matchSender } from './matchSender.js';

/** Returns the ticket changes that mail from a person causes. */
function getClientMailChanges({ workspace }, message, knownParticipants) {
  const addresses = [...knownParticipants, message.from, ...message.replyTo, ...message.to, ...message.cc];
  const participants = [...new Set(addresses)].filter(
    (address) => address && address !== workspace.deskAddress,
  );
  return {
    status: 'open',
    needsReply: true,
    participants: participants.slice(0, MAX_PARTICIPANT_COUNT),
    preview: buildPreview(message.bodyText || message.attachments.map(({ fileName }) => fileName).join(', ')),
    lastMessageAt: message.sentAt,
    lastInboundAt: message.sentAt,
  };
}

// A stray auto-reply needs nobody's attention. A stray bounce, such as that of a quote, does.
function getAutomaticMailFields(message) {
  return {
    status: message.automatic === 'bounce' ? 'open' : 'closed',
    preview: buildPreview(message.bodyText),
  };
}

function startThread(context, message, senderFields) {
  return openTicket(context, message.ticketId, {
    subject: message.subject,
    ...senderFields,
    ...(message.automatic ? getAutomaticMailFields(message) : getClientMailChanges(context, message, [])),
  });
}

async function continueThread(context, ticket, message, bounce) {
  if (bounce?.isPermanent) await applyBounce(context, ticket, bounce);
  if (message.automatic) return ticket;
  return changeTicket(context, ticket, getClientMailChanges(context, message, ticket.participants));
}

/** `reader` serves the lookups, so that the transaction locks only the documents that it changes. */
export async function saveMail(context, reader, mail, { messageId, ...storedFiles }) {
  const { store, workspace, now } = context;
  const threadTicketId = await findThreadTicketId(reader, mail);
  const threadTicket = threadTicketId && (await store.get(`tickets/${threadTicketId}`));
  const message = buildInboundMessage(mail, {
    ...storedFiles,
    ticketId: threadTicket?.id ?? randomUUID(),
    sentAt: threadTicket ? Math.max(now, threadTicket.lastMessageAt + 1) : now,
  });
  const ticket = threadTicket
    ? await continueThread(context, threadTicket, message, mail.bounce)
    : await startThread(context, message, await matchSender(reader, message, workspace.deskAddress));

  store.create(getMessagePath(ticket.id, messageId), message);
  await registerMessageId(store, message);
  if (!message.automatic) {
    const body = [message.fromName || message.from, ticket.preview].filter(Boolean).join(': ');
    await alertTicketWatchers(context, ticket, 'clientReplied', { body });
  }
  return { ticketId: ticket.id, ticketNumber: ticket.number, messageId };
}
