import { getZonedDate } from './dates.js';
import { encodeText } from './mailHtml.js';
import { buildMessage, buildPreview } from './messages.js';
import { getStatusChanges, hasUnseenMail } from './tickets.js';

export const MAX_PARTICIPANT_COUNT = 200;
const MAX_REPLIED_ON_COUNT = 50;
const SUBJECT_PREFIXES = /^(?:(?:re|fwd?)\s*:\s*)+/i;

// Excludes quotes, so that a match is safe inside an attribute, and trailing sentence punctuation.
const URL_PATTERN = /(https?:\/\/[^\s<>"']{0,2000}[^\s<>"'.,;:!?)\]])/;

export function getMessagePath(ticketId, messageId) {
  return `tickets/${ticketId}/messages/${messageId}`;
}

/** Renders plain `text` as HTML that keeps its line breaks and indentation, and links its URLs. */
export function renderTextAsHtml(text) {
  const html = text
    .split(URL_PATTERN)
    .map(encodeText)
    .map((part, index) => (index % 2 === 1 ? `<a href="${part}">${part}</a>` : part))
    .join('')
    .replace(/^ | (?= )/gm, '\u00A0')
    .replace(/\r?\n/g, '<br />');
  return `<div>${html}</div>`;
}

function formatSubject(ticket, kind, source) {
  const numberTag = ticket.number ? `[#${ticket.number}]` : '';
  const topic = ticket.subject.replace(SUBJECT_PREFIXES, '').replace(numberTag, '');
  const prefix = kind === 'forward' ? 'Fwd:' : 'Re:';
  return `${source ? prefix : ''} ${topic} ${numberTag}`.replace(/\s+/g, ' ').trim();
}

/** Returns the files of `source` that travel with a forward. A file with no `storageKey` cannot. */
export function getForwardedAttachments({ kind, omittedAttachmentIds }, source) {
  if (kind !== 'forward' || !source) return [];
  return source.attachments
    .filter(({ id, storageKey }) => storageKey && !omittedAttachmentIds.includes(id))
    .map((attachment) => ({ ...attachment, isForwarded: true }));
}

/** Returns the message for the `input` of `message.send`. `source` is the message it answers, or `null`. */
export function buildOutboundMessage(input, { ticket, source }, { member, workspace, now }) {
  const ownAttachments = input.attachments.map((attachment) => ({
    ...attachment,
    storageKey: input.storageKeys[attachment.id] ?? null,
    contentId: null,
    isInline: false,
  }));
  return buildMessage({
    ticketId: ticket.id,
    direction: 'out',
    kind: input.kind,
    from: workspace.deskAddress,
    fromName: member.name,
    to: input.to ?? [],
    cc: input.cc,
    subject: formatSubject(ticket, input.kind, source),
    bodyHtml: renderTextAsHtml(input.text),
    bodyText: input.text,
    attachments: [...ownAttachments, ...getForwardedAttachments(input, source)],
    authorId: member.id,
    sentAt: now,
    sendState: 'queued',
    inReplyToId: source?.id ?? null,
    seenInboundAt: input.seenInboundAt ?? source?.sentAt ?? 0,
    omittedAttachmentIds: input.omittedAttachmentIds,
    requestedStatus: input.status,
  });
}

/** Returns what sending a message does to the status and `needsReply`. Unseen client mail keeps both. */
export function getAnswerChanges(ticket, { kind, requestedStatus, seenInboundAt }) {
  return {
    ...(kind === 'reply' && !hasUnseenMail(ticket, seenInboundAt) && { needsReply: false }),
    ...(requestedStatus && getStatusChanges(ticket, { status: requestedStatus }, seenInboundAt)),
  };
}

/** Returns every change that the new outbound `message` makes to `ticket`. */
export function getSendChanges(ticket, message, { timeZone }) {
  const participants = new Set([...ticket.participants, ...message.to, ...message.cc]);
  const replyKey = `${message.authorId}_${getZonedDate(message.sentAt, timeZone)}`;
  return {
    ...getAnswerChanges(ticket, message),
    preview: buildPreview(message.bodyText) || ticket.preview,
    lastMessageAt: message.sentAt,
    participants: [...participants].slice(0, MAX_PARTICIPANT_COUNT),
    ...(message.kind === 'reply' && {
      firstResponseAt: ticket.firstResponseAt ?? message.sentAt,
      repliedOn: [...new Set([...(ticket.repliedOn ?? []), replyKey])].slice(-MAX_REPLIED_ON_COUNT),
    }),
  };
}
