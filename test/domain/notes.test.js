import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseInput } from '../../backend/domain/commands/defineCommand.js';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { findMentionedIds, findPartialMention, splitMentions } from '../../backend/domain/mentions.js';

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
