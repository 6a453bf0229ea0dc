import { addNote, editNote, markNotesSeen, setNoteReaction } from '../controllers/note.controller.js';
import { noteCommands } from '../domain/commands/notes.js';
import { defineRoute } from './defineRoute.js';

export const noteRoutes = [
  defineRoute(noteCommands.add, 'desk.work', addNote),
  defineRoute(noteCommands.edit, 'desk.work', editNote),
  defineRoute(noteCommands.setReaction, 'desk.work', setNoteReaction),
  defineRoute(noteCommands.markSeen, 'workspace.read', markNotesSeen),
];
