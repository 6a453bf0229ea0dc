import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { reviewCommands } from '../../backend/domain/commands/reviews.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
let workspace;

function runCommand(memberKey, name, fields) {
  const input = {
    reviewId: 'r1',
    memberId: workspace.members.tech.id,
    period: 'Q1',
    summary: 'Reliable.',
    ...fields,
  };
  return workspace.run(memberKey, reviewCommands[name], input);
}

beforeEach(async () => {
  workspace = await backend.createWorkspace();
});

test('an edit changes the text and keeps the subject and author', async () => {
  const { admin, tech, tech2 } = workspace.members;
  await runCommand('admin', 'create');

  await runCommand('owner', 'update', { summary: 'Outstanding.', memberId: tech2.id });

  const { summary, memberId, authorId } = await workspace.get('reviews/r1');
  assert.deepEqual(
    { summary, memberId, authorId },
    { summary: 'Outstanding.', memberId: tech.id, authorId: admin.id },
  );
});

test('an admin deletes a review', async () => {
  await runCommand('owner', 'create');

  await runCommand('admin', 'remove');

  assert.equal(await workspace.get('reviews/r1'), null);
});

test('only owners and admins write reviews', async () => {
  for (const memberKey of ['lead', 'tech', 'sales', 'viewer']) {
    for (const name of Object.keys(reviewCommands))
      await assert.rejects(runCommand(memberKey, name), { code: 'forbidden' });
  }
});

test('an admin cannot write, edit or delete their own review', async () => {
  const memberId = workspace.members.admin.id;
  await runCommand('owner', 'create', { memberId });

  for (const name of Object.keys(reviewCommands)) {
    await assert.rejects(runCommand('admin', name, { memberId }), { code: 'own-review' });
  }
});

test('a review of an unknown member is rejected', async () => {
  await assert.rejects(runCommand('admin', 'create', { memberId: 'unknown' }), { code: 'not-found' });
});

test('a period over 60 characters and a summary over 10,000 are rejected', async () => {
  await assert.rejects(runCommand('admin', 'create', { period: 'x'.repeat(61) }), { field: 'period' });
  await assert.rejects(runCommand('admin', 'create', { summary: 'x'.repeat(10_001) }), { field: 'summary' });
});
