import { setRecord } from './patches.js';

export const UNRESOLVED_STATUSES = ['open', 'pending', 'snoozed'];
export const TICKET_STATUSES = [...UNRESOLVED_STATUSES, 'closed'];
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];

export const MAX_SUBJECT_LENGTH = 300;
export const MAX_BULK_TICKET_COUNT = 200;

/** The maximum length of each of a ticket's `tagIds`, `contactIds`, `followerIds` and `assetIds`. */
export const MAX_LINKED_ID_COUNT = 50;

/** Returns a complete ticket document: `fields` over the defaults of a ticket opened at `now`. */
export function buildTicket(fields, now) {
  return {
    number: null,
    subject: '',
    clientId: null,
    clientName: null,
    requester: null,
    contactIds: [],
    participants: [],
    status: 'open',
    priority: 'normal',
    assigneeId: null,
    followerIds: [],
    boardId: null,
    tagIds: [],
    assetIds: [],
    pinnedBy: [],
    archived: false,
    snoozeUntil: null,
    wasSnoozed: false,
    needsReply: false,
    slaClock: null,
    slaDueAt: null,
    slaRiskAt: null,
    slaCheckAt: null,
    slaBreached: false,
    preview: '',
    lastMessageAt: now,
    lastInboundAt: null,
    mentionedIds: [],
    mentionedAt: {},
    firstResponseAt: null,
    firstResponseMinutes: null,
    closedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}

/** `seenInboundAt` is the ticket's `lastInboundAt` as the member saw it, or any later server time. */
export function hasUnseenMail(ticket, seenInboundAt) {
  return (ticket.lastInboundAt ?? 0) > (seenInboundAt ?? 0);
}

/**
 * Returns the changes that give `ticket` a status, or `null` when client mail newer than `seenInboundAt`
 * keeps it open.
 */
export function getStatusChanges(ticket, { status, snoozeUntil = null, archived = false }, seenInboundAt) {
  const isKeptOpen = ticket.status === 'open' && status !== 'open' && hasUnseenMail(ticket, seenInboundAt);
  return isKeptOpen ? null : { status, snoozeUntil, archived };
}

export function getReadMarkPath(memberId, ticketId) {
  return `members/${memberId}/readMarks/${ticketId}`;
}

/** Returns the server time of the newest client mail or mention of `memberId`, or 0. */
export function getLastActivityAt(ticket, memberId) {
  return Math.max(ticket.lastInboundAt ?? 0, ticket.mentionedAt[memberId] ?? 0);
}

/** `readAt` is the ticket's own server time, so that a wrong device clock hides no later mail. */
export function buildReadMarkPatch(ticket, memberId, { markedUnread, now }) {
  const readAt = getLastActivityAt(ticket, memberId);
  return setRecord(getReadMarkPath(memberId, ticket.id), { readAt, markedUnread, updatedAt: now });
}

/** `readMark` is `null` when the member has never opened the ticket; its mail then counts until it closes. */
export function isTicketUnread(ticket, readMark, memberId) {
  if (readMark) return readMark.markedUnread || getLastActivityAt(ticket, memberId) > readMark.readAt;
  if (ticket.status === 'closed') return memberId in ticket.mentionedAt;
  return getLastActivityAt(ticket, memberId) > 0;
}
