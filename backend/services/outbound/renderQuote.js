import { formatZonedDateTime } from '../../domain/dates.js';
import { renderTextAsHtml } from '../../domain/outboundMessages.js';

function formatSender({ from, fromName }) {
  return fromName ? `${fromName} <${from}>` : from;
}

function renderReplyQuote(source, timeZone) {
  const attribution = `On ${formatZonedDateTime(source.sentAt, timeZone)}, ${formatSender(source)} wrote:`;
  // Embedded images do not travel with a reply, and remote ones may be trackers.
  const bodyHtml = source.bodyHtml.replace(/<img\b[^>]*>/g, '');
  return `${renderTextAsHtml(attribution)}<blockquote type="cite">${bodyHtml}</blockquote>`;
}

function renderForwardQuote(source, timeZone) {
  const missingFileNames = source.attachments
    .filter(({ storageKey }) => !storageKey)
    .map(({ fileName }) => fileName);
  const headerLines = [
    '---------- Forwarded message ----------',
    `From: ${formatSender(source)}`,
    `Date: ${formatZonedDateTime(source.sentAt, timeZone)}`,
    `Subject: ${source.subject}`,
    `To: ${source.to.join(', ')}`,
    ...(missingFileNames.length > 0 ? [`Files not included: ${missingFileNames.join(', ')}`] : []),
  ];
  return `${renderTextAsHtml(headerLines.join('\n'))}<br />${source.bodyHtml}${source.quotedHtml}`;
}

/** Returns the HTML that quotes `source`, whose own HTML is sanitised, below the outbound `message`. */
export function renderQuote(message, source, { timeZone }) {
  return message.kind === 'forward'
    ? renderForwardQuote(source, timeZone)
    : renderReplyQuote(source, timeZone);
}
