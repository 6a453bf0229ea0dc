import { createRecord, updateRecord } from './patches.js';

export const REACTION_EMOJIS = ['👍', '✅', '👀', '🎉', '❤️', '😄'];

export function getNotePath(ticketId, noteId) {
  return `tickets/${ticketId}/notes/${noteId}`;
}

export function isNoteUnread(note, memberId) {
  return note.authorId !== memberId && !note.seenBy.includes(memberId);
}

export function buildNotePatch({ id, ticketId, text, mentions }, { member, now }) {
  return createRecord(getNotePath(ticketId, id), {
    ticketId,
    authorId: member.id,
    text,
    mentions,
    reactions: {},
    seenBy: [],
    editedAt: null,
    createdAt: now,
  });
}

export function buildNoteEditPatch({ ticketId, noteId, text, mentions }, { now }) {
  return updateRecord(getNotePath(ticketId, noteId), { text, mentions, editedAt: now });
}

export function buildReactionPatch(note, { emoji, isReacted }, memberId) {
  const otherIds = (note.reactions[emoji] ?? []).filter((id) => id !== memberId);
  return updateRecord(getNotePath(note.ticketId, note.id), {
    [`reactions.${emoji}`]: isReacted ? [...otherIds, memberId] : otherIds,
  });
}

export function buildSeenPatches({ ticketId, noteIds }, { member }) {
  return noteIds.map((noteId) =>
    updateRecord(getNotePath(ticketId, noteId), {}, { addTo: { seenBy: [member.id] } }),
  );
}
