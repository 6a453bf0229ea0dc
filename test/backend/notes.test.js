import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noteCommands } from '../../backend/domain/commands/notes.js';
import { startTestBackend } from '../support/backend.js';
import { startConversation } from '../support/conversation.js';

const backend = await startTestBackend();

const openConversation = async () => startConversation(await backend.createWorkspace());

test('a note changes neither needsReply nor the preview', async () => {
  const { addNote, getTicket } = await openConversation();

  await addNote('tech', 'Probably the switch.');

  const { needsReply, preview } = await getTicket();
  assert.deepEqual(
    { needsReply, preview },
    { needsReply: true, preview: 'The scanner at reception is offline.' },
  );
});

test('a mention alerts the member and lists the ticket in their Mentions', async () => {
  const { workspace, ticketId, addNote, getTicket, listAlerts } = await openConversation();
  const colleagueId = workspace.members.tech2.id;

  await addNote('tech', '@Tom Tanaka can you look?', [colleagueId, 'unknown-member']);

  const [alert] = await listAlerts('tech2');
  assert.deepEqual([alert.type, alert.path], ['mentioned', `/tickets/${ticketId}?segment=team`]);
  assert.deepEqual((await getTicket()).mentionedIds, [colleagueId]);
});

test("an author's edit replaces the text and is marked", async () => {
  const { workspace, ticketId, addNote, getNote } = await openConversation();
  const noteId = await addNote('tech', 'Port 12');

  await workspace.run('tech', noteCommands.edit, { ticketId, noteId, text: 'Port 21' }, { now: 5000 });

  const { text, editedAt } = await getNote(noteId);
  assert.deepEqual({ text, editedAt }, { text: 'Port 21', editedAt: 5000 });
});

test("not even an owner can edit another member's note", async () => {
  const { workspace, ticketId, addNote } = await openConversation();
  const noteId = await addNote('tech', 'Port 12');

  await assert.rejects(workspace.run('owner', noteCommands.edit, { ticketId, noteId, text: 'Port 21' }), {
    code: 'not-author',
  });
});

test('an edit alerts only the members that it newly mentions', async () => {
  const { workspace, ticketId, addNote, listAlerts } = await openConversation();
  const { tech2, sales } = workspace.members;
  const noteId = await addNote('tech', '@Tom Tanaka', [tech2.id]);

  const edit = { ticketId, noteId, text: '@Tom Tanaka @Sam Silva', mentions: [tech2.id, sales.id] };
  await workspace.run('tech', noteCommands.edit, edit);

  assert.equal((await listAlerts('tech2')).length, 1);
  assert.equal((await listAlerts('sales')).length, 1);
});

test("removing a reaction keeps the other members'", async () => {
  const { workspace, ticketId, addNote, getNote } = await openConversation();
  const reaction = { ticketId, noteId: await addNote('tech', 'Fixed'), emoji: '❤️' };
  await workspace.run('lead', noteCommands.setReaction, { ...reaction, isReacted: true });
  await workspace.run('sales', noteCommands.setReaction, { ...reaction, isReacted: true });

  await workspace.run('lead', noteCommands.setReaction, { ...reaction, isReacted: false });

  assert.deepEqual((await getNote(reaction.noteId)).reactions, { '❤️': [workspace.members.sales.id] });
});

test('seenBy lists each reader once, viewers included, and never the author', async () => {
  const { workspace, ticketId, addNote, getNote } = await openConversation();
  const noteId = await addNote('tech', 'Fixed');

  for (const memberKey of ['tech', 'viewer', 'viewer'])
    await workspace.run(memberKey, noteCommands.markSeen, { ticketId, noteIds: [noteId, 'unknown-note'] });

  assert.deepEqual((await getNote(noteId)).seenBy, [workspace.members.viewer.id]);
});

test('a viewer cannot write a note', async () => {
  const { addNote } = await openConversation();

  await assert.rejects(addNote('viewer', 'Hello'), { code: 'forbidden' });
});
