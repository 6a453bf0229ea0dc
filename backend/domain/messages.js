// At three UTF-8 bytes a character, body, history and text together stay within a 1 MiB document.
export const MAX_BODY_HTML_LENGTH = 100_000;
const MAX_BODY_TEXT_LENGTH = 20_000;
const MAX_PREVIEW_LENGTH = 160;

/** Returns the start of `text` on one line, for a list row. A truncated preview ends in an ellipsis. */
export function buildPreview(text) {
  const line = text
    .slice(0, 10 * MAX_PREVIEW_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return line.length > MAX_PREVIEW_LENGTH ? `${truncateText(line, MAX_PREVIEW_LENGTH - 1)}…` : line;
}

/** Cuts `text` to `maxLength` UTF-16 units without splitting a surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** Returns a complete message document: `fields` over the defaults of an inbound mail. */
export function buildMessage({ bodyText = '', attachments = [], ...fields }) {
  return {
    ticketId: null,
    direction: 'in',
    kind: 'mail',
    from: '',
    fromName: '',
    replyTo: [],
    to: [],
    cc: [],
    subject: '',
    bodyHtml: '',
    quotedHtml: '',
    bodyText: truncateText(bodyText, MAX_BODY_TEXT_LENGTH),
    hasRemoteImages: false,
    isTruncated: false,
    attachments,
    attachmentIds: attachments.map(({ id }) => id),
    unlistedAttachmentCount: 0,
    original: null,
    messageId: null,
    references: [],
    automatic: null,
    authorId: null,
    sentAt: null,
    sendState: null,
    sendError: null,
    ...fields,
  };
}
