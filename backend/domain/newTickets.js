import { buildPreview } from './messages.js';
import { buildOutboundMessage } from './outboundMessages.js';

/** Returns the fields of a ticket for the `input` of `ticket.create`. `contact` may be `null`. */
export function getNewTicketFields(input, { client, contact }, member) {
  const address = contact?.email || null;
  return {
    subject: input.subject,
    priority: input.priority,
    clientId: input.clientId,
    clientName: client?.name ?? null,
    contactIds: input.contactId ? [input.contactId] : [],
    requester: contact ? { name: contact.name, address } : null,
    participants: address ? [address] : [],
    assetIds: input.assetId ? [input.assetId] : [],
    assigneeId: input.isAssignedToMe ? member.id : null,
    preview: buildPreview(input.details),
  };
}

/** Returns the details as the ticket's first message: a mail to the contact, or a log that is never mailed. */
export function buildOpeningMessage({ details, shouldMail }, ticket, context) {
  const message = buildOutboundMessage(
    {
      kind: 'reply',
      text: details,
      to: ticket.participants,
      cc: [],
      attachments: [],
      omittedAttachmentIds: [],
      status: null,
    },
    { ticket, source: null },
    context,
  );
  return shouldMail ? message : { ...message, kind: 'log', to: [], sendState: null };
}
