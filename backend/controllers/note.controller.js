import { CommandError } from '../domain/errors.js';
import {
  buildNoteEditPatch,
  buildNotePatch,
  buildReactionPatch,
  buildSeenPatches,
  getNotePath,
  isNoteUnread,
} from '../domain/notes.js';
import { createAlerts, getTicketAlertFields } from '../services/alerts.js';
import { getTicket } from '../services/tickets.js';

function getNote(store, { ticketId, noteId }) {
  return store.getExisting(getNotePath(ticketId, noteId), 'That note no longer exists.');
}

/** Puts the ticket in the Mentions view of each active member of `memberIds`, and alerts them. */
async function notifyMentionedMembers(context, ticket, memberIds, text) {
  const { store, member: author, now } = context;
  const members = await store.getMany(memberIds.map((memberId) => `members/${memberId}`));
  const recipientIds = members
    .filter((member) => member?.active && member.id !== author.id)
    .map(({ id }) => id);
  if (recipientIds.length === 0) return;

  const mentionTimes = Object.fromEntries(recipientIds.map((memberId) => [`mentionedAt.${memberId}`, now]));
  store.update(`tickets/${ticket.id}`, mentionTimes, { addTo: { mentionedIds: recipientIds } });
  await createAlerts(context, {
    type: 'mentioned',
    recipientIds,
    ...getTicketAlertFields(ticket),
    body: `${author.name}: ${text}`,
    path: `/tickets/${ticket.id}?segment=team`,
  });
}

export async function addNote(context, input) {
  const ticket = await getTicket(context.store, input.ticketId);
  context.store.applyPatches([buildNotePatch(input, context)]);
  await notifyMentionedMembers(context, ticket, input.mentions, input.text);
}

export async function editNote(context, input) {
  const { store, member } = context;
  const ticket = await getTicket(store, input.ticketId);
  const note = await getNote(store, input);
  if (note.authorId !== member.id) throw new CommandError('not-author', 'Only its author can edit a note.');

  store.applyPatches([buildNoteEditPatch(input, context)]);
  const addedMentions = input.mentions.filter((memberId) => !note.mentions.includes(memberId));
  await notifyMentionedMembers(context, ticket, addedMentions, input.text);
}

export async function setNoteReaction({ store, member }, input) {
  store.applyPatches([buildReactionPatch(await getNote(store, input), input, member.id)]);
}

export async function markNotesSeen(context, { ticketId, noteIds }) {
  const { store, member } = context;
  const notes = await store.getMany(noteIds.map((noteId) => getNotePath(ticketId, noteId)));
  const unreadIds = notes.filter((note) => note && isNoteUnread(note, member.id)).map(({ id }) => id);
  store.applyPatches(buildSeenPatches({ ticketId, noteIds: unreadIds }, context));
}
