import { splitHtml } from '../../domain/mailHtml.js';
import { buildMessage, MAX_BODY_HTML_LENGTH, truncateText } from '../../domain/messages.js';
import { MAX_SUBJECT_LENGTH } from '../../domain/tickets.js';
import { limitReferences } from '../mailThreading.js';

const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 254;
const MAX_ADDRESS_COUNT = 100;
const MAX_MESSAGE_ID_LENGTH = 500;

const isUsableId = (id) => Boolean(id) && id.length <= MAX_MESSAGE_ID_LENGTH;
const isTooLong = (html) => html.length > MAX_BODY_HTML_LENGTH;

function truncateHtml(html) {
  return isTooLong(html) ? (splitHtml(html, { maxLength: MAX_BODY_HTML_LENGTH })[0] ?? '') : html;
}

function listAddresses(mailboxes) {
  const addresses = mailboxes
    .map(({ address }) => address)
    .filter(({ length }) => length <= MAX_ADDRESS_LENGTH);
  return [...new Set(addresses)].slice(0, MAX_ADDRESS_COUNT);
}

/** Returns the message document for the result of readMail, with every field bounded. */
export function buildInboundMessage(mail, fields) {
  return buildMessage({
    from: truncateText(mail.from?.address ?? '', MAX_ADDRESS_LENGTH),
    fromName: truncateText(mail.from?.name ?? '', MAX_NAME_LENGTH),
    replyTo: listAddresses(mail.replyTo),
    to: listAddresses(mail.to),
    cc: listAddresses(mail.cc),
    subject: truncateText(mail.subject, MAX_SUBJECT_LENGTH),
    bodyHtml: truncateHtml(mail.bodyHtml),
    quotedHtml: truncateHtml(mail.quotedHtml),
    bodyText: mail.bodyText,
    hasRemoteImages: mail.hasRemoteImages,
    isTruncated: isTooLong(mail.bodyHtml) || isTooLong(mail.quotedHtml),
    messageId: isUsableId(mail.messageId) ? mail.messageId : null,
    references: limitReferences([...new Set([...mail.references, ...mail.inReplyTo])].filter(isUsableId)),
    automatic: mail.automatic,
    unlistedAttachmentCount: mail.attachments.length - fields.attachments.length,
    ...fields,
  });
}
