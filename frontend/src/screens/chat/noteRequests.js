import { noteCommands } from '@rovedesk/backend/domain/commands/notes.js';

/** Returns the `{ id, text }` that an outbox `item` writes to a note, or `null`. */
export function getWrittenNote(item) {
  if (item?.name === noteCommands.add.name) return { id: item.input.id, text: item.input.text };
  if (item?.name === noteCommands.edit.name) return { id: item.input.noteId, text: item.input.text };
  return null;
}

export function buildNoteAddRequest(noteId) {
  return { command: noteCommands.add, identity: { id: noteId } };
}

/** Replaces the note's last write in `outboxItems` if that failed or is unsent, and otherwise follows it. */
export function buildNoteEditRequest(noteId, outboxItems) {
  const editRequest = { command: noteCommands.edit, identity: { noteId } };
  const item = outboxItems.findLast((candidate) => getWrittenNote(candidate)?.id === noteId);
  if (!item || (item.wasSent && item.state !== 'failed')) return editRequest;

  const request = item.name === noteCommands.add.name ? buildNoteAddRequest(noteId) : editRequest;
  return { ...request, replacedItemId: item.id };
}
