import { randomUUID } from 'node:crypto';
import { DAY_MS } from '../../domain/dates.js';
import { buildPreview } from '../../domain/messages.js';
import { getMessagePath, MAX_PARTICIPANT_COUNT } from '../../domain/outboundMessages.js';
import { alertTicketWatchers } from '../alerts.js';
import { hashText } from '../secrets.js';
import { changeTicket, openTicket } from '../tickets.js';
import { applyBounce } from './applyBounce.js';
import { buildInboundMessage } from './buildInboundMessage.js';
import { findThreadTicketId, findTicketIdByDeskMessageId, registerMessageId } from './findThread.js';
import { matchSender } from './matchSender.js';
import { deleteOriginal, saveOriginal } from './originalMail.js';
import { removeAttachments, storeAttachments } from './storeAttachments.js';

// Without a Date header the day of arrival stands in, or a device's next identical alarm would be lost.
function getReceiptPath({ messageId, from, sentAt, contentHash }, now) {
  const identity = [messageId, from?.address, sentAt ?? Math.floor(now / DAY_MS), contentHash];
  return `mailReceipts/${hashText(JSON.stringify(identity))}`;
}

async function isOwnMail({ store, workspace }, mail) {
  // Some responders copy the headers of the mail that they answer.
  if (mail.automatic) return false;
  if (mail.originWorkspaceId === workspace.id) return true;
  return Boolean(await findTicketIdByDeskMessageId(store, mail.messageId ?? ''));
}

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
async function saveMail(context, reader, mail, storedFiles) {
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

  const messageId = randomUUID();
  store.create(getMessagePath(ticket.id, messageId), message);
  await registerMessageId(store, message);
  if (!message.automatic) {
    const body = [message.fromName || message.from, ticket.preview].filter(Boolean).join(': ');
    await alertTicketWatchers(context, ticket, 'clientReplied', { body });
  }
  return { ticketId: ticket.id, ticketNumber: ticket.number, messageId };
}

async function findRepeat(store, receiptPath) {
  const receipt = await store.get(receiptPath);
  return receipt && { ...receipt.delivery, outcome: 'repeat' };
}

/**
 * Stores one raw mail on its ticket, at most once. Returns `{ outcome, ticketId, ticketNumber, messageId }`.
 * `outcome` is `stored`, `repeat`, or `loop` for the desk's own mail, which is dropped and has no ids.
 *
 * @throws {InvalidMailError} When `rawBytes` is not a message.
 */
export async function receiveMail(scope, rawBytes) {
  const { readMail } = await import('../mailReader/readMail.js');
  const mail = await readMail(rawBytes);
  if (await isOwnMail(scope, mail)) return { outcome: 'loop' };

  const receiptPath = getReceiptPath(mail, scope.now);
  const repeat = await findRepeat(scope.store, receiptPath);
  if (repeat) return repeat;

  const { media } = scope.services;
  const [attachments, original] = await Promise.all([
    storeAttachments(media, mail.attachments),
    saveOriginal(scope, Buffer.from(rawBytes)),
  ]);
  const result = await scope.transact(async (context) => {
    const concurrentRepeat = await findRepeat(context.store, receiptPath);
    if (concurrentRepeat) return concurrentRepeat;
    const delivery = await saveMail(context, scope.store, mail, { attachments, original });
    context.store.create(receiptPath, { delivery });
    return { ...delivery, outcome: 'stored' };
  });
  if (result.outcome === 'repeat') {
    await Promise.all([removeAttachments(media, attachments), deleteOriginal(scope, original)]);
  }
  return result;
}
