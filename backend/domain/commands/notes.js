import * as z from 'zod';
import {
  buildNoteEditPatch,
  buildNotePatch,
  buildReactionPatch,
  buildSeenPatches,
  getNotePath,
  REACTION_EMOJIS,
} from '../notes.js';
import { createRequiredTextSchema, idSchema } from '../schemas.js';
import { defineCommand } from './defineCommand.js';

export const MAX_SEEN_BATCH_SIZE = 100;

const contentFields = {
  text: createRequiredTextSchema(10_000, 'Write a note.'),
  mentions: z.array(idSchema).max(20, 'Mention at most 20 people.').default([]),
};

export const noteCommands = {
  add: defineCommand({
    name: 'note.add',
    mode: 'queued',
    schema: z.object({ id: idSchema, ticketId: idSchema, ...contentFields }),
    getPatches: (input, context) => [buildNotePatch(input, context)],
  }),
  edit: defineCommand({
    name: 'note.edit',
    mode: 'queued',
    schema: z.object({ ticketId: idSchema, noteId: idSchema, ...contentFields }),
    getPatches: (input, context) => [buildNoteEditPatch(input, context)],
  }),
  setReaction: defineCommand({
    name: 'note.setReaction',
    mode: 'queued',
    schema: z.object({
      ticketId: idSchema,
      noteId: idSchema,
      emoji: z.enum(REACTION_EMOJIS, 'Choose a reaction.'),
      isReacted: z.boolean(),
    }),
    getPatches(input, { member, getRecord }) {
      const note = getRecord(getNotePath(input.ticketId, input.noteId));
      return note ? [buildReactionPatch(note, input, member.id)] : [];
    },
  }),
  markSeen: defineCommand({
    name: 'note.markSeen',
    mode: 'queued',
    schema: z.object({ ticketId: idSchema, noteIds: z.array(idSchema).min(1).max(MAX_SEEN_BATCH_SIZE) }),
    getPatches: buildSeenPatches,
  }),
};
