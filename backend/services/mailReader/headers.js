import { WORKSPACE_HEADER } from '../sendJobMail.js';
import { normalizeText } from './normalizeText.js';

/** Returns the trimmed value of the first header with the lower-case `key`, or ''. */
export function getHeader(message, key) {
  return message.headers.find((header) => header.key === key)?.value.trim() ?? '';
}

/** Returns the distinct message ids in `headerValue`, without angle brackets. */
export function parseMessageIds(headerValue = '') {
  const bracketedIds = Array.from(headerValue.matchAll(/<([^<>]+)>/g), ([, id]) => id.replace(/\s/g, ''));
  // Some devices omit the brackets.
  const ids = bracketedIds.length
    ? bracketedIds
    : headerValue.split(/[\s,<>]+/).filter((word) => word.includes('@') || word === headerValue);
  return [...new Set(ids.filter(Boolean))];
}

function flattenAddresses(entries = []) {
  return entries
    .flatMap((entry) => entry?.group ?? [entry])
    .filter((mailbox) => mailbox?.address)
    .map(({ name, address }) => ({
      name: normalizeText(name).trim(),
      address: address.trim().toLowerCase(),
    }));
}

/** Returns the ids, subject, addresses and date of a parsed `message`. */
export function readHeaders(message) {
  const sentAt = Date.parse(message.date);
  return {
    messageId: parseMessageIds(message.messageId)[0] ?? null,
    inReplyTo: parseMessageIds(message.inReplyTo),
    references: parseMessageIds(message.references),
    subject: normalizeText(message.subject ?? '')
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
    from: flattenAddresses([message.from, message.sender])[0] ?? null,
    replyTo: flattenAddresses(message.replyTo),
    to: flattenAddresses(message.to),
    cc: flattenAddresses(message.cc),
    sentAt: Number.isNaN(sentAt) ? null : sentAt,
    originWorkspaceId: getHeader(message, WORKSPACE_HEADER.toLowerCase()) || null,
  };
}
