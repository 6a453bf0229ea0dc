export const TICKET_STATUSES = ['open', 'pending', 'snoozed', 'closed'];
export const TICKET_PRIORITIES = ['low', 'normal', 'high', 'urgent'];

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
    needsReply: false,
    slaDueAt: null,
    slaRiskAt: null,
    preview: '',
    lastMessageAt: now,
    lastInboundAt: null,
    mentionedIds: [],
    mentionedAt: {},
    firstResponseAt: null,
    closedAt: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
}
