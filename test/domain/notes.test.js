import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { findMentionedIds, findPartialMention, splitMentions } from '../../backend/domain/mentions.js';
import { buildNoteEditRequest } from '../../frontend/src/screens/chat/noteRequests.js';

const MEMBERS = [
  { id: 'sam', name: 'Sam' },
  { id: 'silva', name: 'Sam Silva' },
  { id: 'ines', name: 'Inés Carvalho' },
];

const parseNote = (fields) =>
  parseInput(noteCommands.add.schema, { id: 'n', ticketId: 't', text: 'Hi', ...fields });

test('a mention names the member with the longest matching name', () => {
  assert.deepEqual(findMentionedIds('Ask @Sam Silva, or @Inés Carvalho.', MEMBERS), ['silva', 'ines']);
});

test('an email address or a longer word is no mention', () => {
  assert.deepEqual(findMentionedIds('pat@Sam.example and @Samantha', MEMBERS), []);
});

test('segments cover the whole text', () => {
  assert.deepEqual(splitMentions('Hi @Sam!', MEMBERS), [
    { text: 'Hi ', startIndex: 0 },
    { text: '@Sam', startIndex: 3, memberId: 'sam' },
    { text: '!', startIndex: 7 },
  ]);
});

test('a partial mention is found at the cursor, in the middle of a note too', () => {
  assert.deepEqual(findPartialMention('Ask @Sam Si about it', 11), { prefix: 'Sam Si', startIndex: 4 });
});

test('typing an email address starts no mention', () => {
  assert.equal(findPartialMention('pat@al', 6), null);
});

test('a note holds at most 10,000 characters', () => {
  assert.throws(() => parseNote({ text: 'a'.repeat(10_001) }), { field: 'text' });
});

test('a note mentions at most 20 members', () => {
  assert.throws(() => parseNote({ mentions: Array(21).fill('sam') }), { field: 'mentions' });
});

test('one command marks at most 100 notes as seen', () => {
  const parseBatch = (length) =>
    noteCommands.markSeen.schema.safeParse({ ticketId: 't', noteIds: Array(length).fill('n') });
  assert.deepEqual([parseBatch(100).success, parseBatch(101).success], [true, false]);
});

const ADD_ITEM = { id: 'add', name: 'note.add', input: { id: 'n' }, state: 'sending', wasSent: true };
const EDIT_ITEM = { ...ADD_ITEM, id: 'edit', name: 'note.edit', input: { noteId: 'n' } };

for (const [description, outboxItems, expectedName, expectedItemId] of [
  ['replaces a failed note', [{ ...ADD_ITEM, state: 'failed' }], 'note.add', 'add'],
  ['replaces an unsent note', [{ ...ADD_ITEM, state: 'queued', wasSent: false }], 'note.add', 'add'],
  ['replaces a failed edit', [ADD_ITEM, { ...EDIT_ITEM, state: 'failed' }], 'note.edit', 'edit'],
  ['follows a note that the server may have', [ADD_ITEM], 'note.edit', undefined],
]) {
  test(`an edit ${description}`, () => {
    const { command, replacedItemId } = buildNoteEditRequest('n', outboxItems);
    assert.deepEqual([command.name, replacedItemId], [expectedName, expectedItemId]);
  });
}
