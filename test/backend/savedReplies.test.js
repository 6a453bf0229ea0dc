import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savedReplyCommands } from '../../backend/domain/commands/savedReplies.js';
import { startTestBackend } from '../support/backend.js';

const REPLY = { id: 'reply-1', title: 'Thanks', body: 'Thanks, {contactFirstName}.' };

const backend = await startTestBackend();

test('a colleague can edit a shared reply, which stays shared', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('tech', savedReplyCommands.save, REPLY);

  await workspace.run('sales', savedReplyCommands.save, { ...REPLY, title: 'Thank you' });

  const { title, ownerId } = await workspace.get('savedReplies/reply-1');
  assert.deepEqual({ title, ownerId }, { title: 'Thank you', ownerId: null });
});

test('a shared reply can be deleted', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('tech', savedReplyCommands.save, REPLY);

  await workspace.run('tech', savedReplyCommands.delete, REPLY);

  assert.equal(await workspace.get('savedReplies/reply-1'), null);
});

test("no command changes another member's personal reply", async () => {
  const workspace = await backend.createWorkspace();
  await workspace.seed({ 'savedReplies/reply-1': { ...REPLY, ownerId: workspace.members.tech.id } });

  for (const command of Object.values(savedReplyCommands))
    await assert.rejects(workspace.run('owner', command, REPLY), { code: 'not-owner' });
});
