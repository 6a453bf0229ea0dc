import { assertMessageSize } from '../domain/attachments.js';
import { CommandError } from '../domain/errors.js';
import { splitHtml } from '../domain/mailHtml.js';
import { MAX_BODY_HTML_LENGTH } from '../domain/messages.js';
import {
  buildOutboundMessage,
  getAnswerChanges,
  getMessagePath,
  getSendChanges,
} from '../domain/outboundMessages.js';
import { queryTicketMessages } from '../domain/queries/messages.js';
import { findDefaultSource, getReplyRecipients, isMailMessage } from '../domain/replyRecipients.js';
import { buildThreadHeaders } from '../services/mailThreading.js';
import { enqueueDelivery } from '../services/outbound/enqueueDelivery.js';
import { renderQuote } from '../services/outbound/renderQuote.js';
import { changeTicket, getTicket, recordTicketEvent } from '../services/tickets.js';
import { logTime } from '../services/timeEntries.js';

async function findSource(store, { ticketId, inReplyToId, to }) {
  if (!inReplyToId) return to ? null : findDefaultSource(await store.find(queryTicketMessages({ ticketId })));
  const source = await store.getExisting(
    getMessagePath(ticketId, inReplyToId),
    'That message no longer exists.',
  );
  if (!isMailMessage(source)) throw new CommandError('invalid', 'Internal details cannot be emailed.');
  return source;
}

async function resolveRecipients({ store, workspace }, input, { ticket, source }) {
  if (input.to) return { to: input.to, cc: input.cc };
  const contacts = await store.getMany(ticket.contactIds.map((contactId) => `contacts/${contactId}`));
  const recipients = getReplyRecipients({
    mode: input.kind === 'forward' ? 'forward' : 'replyAll',
    source,
    ticket,
    contacts: contacts.filter(Boolean),
    deskAddress: workspace.deskAddress,
  });
  if (recipients.to.length === 0) throw new CommandError('invalid', 'Add a recipient.', 'to');
  return recipients;
}

function assertAttachmentsAreSendable({ services, workspace }, attachments) {
  const unavailableFile = attachments.find(({ storageKey }) => !storageKey || !services.media);
  if (unavailableFile)
    throw new CommandError('invalid', `${unavailableFile.fileName} is not in file storage.`, 'attachments');
  assertMessageSize(attachments, workspace);
}

// The thread shows what a forward carried. The mail itself is rendered from the whole source when it leaves.
function getForwardFields(message, source, workspace) {
  if (message.kind !== 'forward') return {};
  const [quotedHtml] = splitHtml(renderQuote(message, source, workspace), {
    maxLength: MAX_BODY_HTML_LENGTH,
  });
  return { quotedHtml, hasRemoteImages: source.hasRemoteImages };
}

export async function sendMessage(context, input) {
  const { store, workspace } = context;
  const ticket = await getTicket(store, input.ticketId);
  const source = await findSource(store, input);
  const recipients = await resolveRecipients(context, input, { ticket, source });
  const message = buildOutboundMessage({ ...input, ...recipients }, { ticket, source }, context);
  assertAttachmentsAreSendable(context, message.attachments);

  const { messageId, references } = buildThreadHeaders({
    workspace,
    ticket,
    messageId: input.id,
    parent: source,
  });
  store.create(getMessagePath(ticket.id, input.id), {
    ...message,
    ...getForwardFields(message, source, workspace),
    messageId,
    references,
  });
  enqueueDelivery(store, ticket.id, input.id);
  if (input.time) await logTime(context, { ...input.time, ticketId: ticket.id });

  const { status } = await changeTicket(context, ticket, getSendChanges(ticket, message, workspace));
  const isKeptOpen = input.status !== null && status !== input.status;
  if (isKeptOpen) recordTicketEvent(context, ticket, { type: 'keptOpen' });
  return { ticketNumber: ticket.number, isKeptOpen };
}

export async function retryMessage(context, { ticketId, messageId }) {
  const { store } = context;
  const ticket = await getTicket(store, ticketId);
  const message = await store.getExisting(getMessagePath(ticketId, messageId));
  if (message.sendState !== 'failed') return; // A teammate has already retried it.

  store.update(getMessagePath(ticketId, messageId), { sendState: 'queued', sendError: null });
  enqueueDelivery(store, ticketId, messageId);
  await changeTicket(context, ticket, getAnswerChanges(ticket, message));
}
