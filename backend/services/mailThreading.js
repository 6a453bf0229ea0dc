const MAX_REFERENCE_COUNT = 20;
const THREAD_ROOT_ID = 'thread';
const DESK_MESSAGE_ID = /^([\w-]{1,128})\.([\w-]{1,64})\.rovedesk@/;

function formatMessageId(workspace, ticket, messageId) {
  return `${messageId}.${ticket.threadToken}.rovedesk@${workspace.deskAddress.split('@').pop()}`;
}

/** Returns the `messageId` (document id) and `threadToken` in a Message-ID of our own, or `null`. */
export function parseDeskMessageId(headerId) {
  const match = DESK_MESSAGE_ID.exec(headerId);
  return match && { messageId: match[1], threadToken: match[2] };
}

/** Keeps the root and the most recent ids, which are the ones that mail clients thread by. */
export function limitReferences(references) {
  if (references.length <= MAX_REFERENCE_COUNT) return references;
  return [references[0], ...references.slice(1 - MAX_REFERENCE_COUNT)];
}

/**
 * Returns the threading headers, without angle brackets, of the outbound message whose document id is
 * `messageId`. References always has an id with the ticket's token, because some relays replace Message-ID.
 */
export function buildThreadHeaders({ workspace, ticket, messageId, parent = null }) {
  const threadId = formatMessageId(workspace, ticket, THREAD_ROOT_ID);
  const ancestorIds = (parent?.references ?? []).filter((id) => id !== threadId);
  const inReplyTo = parent?.messageId ?? null;
  return {
    messageId: formatMessageId(workspace, ticket, messageId),
    inReplyTo,
    references: limitReferences([...ancestorIds, threadId, inReplyTo].filter(Boolean)),
  };
}
