import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { queryMembers } from '../../backend/domain/queries/members.js';
import { hashText } from '../../backend/services/tokens.js';
import { openWorkspaceScope } from '../../backend/services/workspaceScope.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();

function runAdmin(command, options, projectId = backend.services.auth.app.options.projectId) {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const env = { ...process.env, GCLOUD_PROJECT: projectId };
  return spawnSync(process.execPath, ['backend/scripts/admin.js', command, ...args], {
    env,
    encoding: 'utf8',
  });
}

function buildWorkspaceOptions(workspace) {
  return {
    workspace,
    name: 'Oak IT',
    'desk-address': 'help@oak.example',
    'time-zone': 'Europe/London',
    'owner-name': 'Ola Oak',
    'owner-email': `ola@${workspace}.example`,
  };
}

test('create-workspace makes a workspace with its owner', async () => {
  const workspaceId = randomUUID();

  runAdmin('create-workspace', buildWorkspaceOptions(workspaceId));

  const { store } = await openWorkspaceScope(backend.services, workspaceId);
  assert.deepEqual(
    (await store.find(queryMembers())).map(({ name, role }) => [name, role]),
    [['Ola Oak', 'owner']],
  );
});

test('create-workspace never overwrites a workspace', async () => {
  const workspace = await backend.createWorkspace();

  const { status, stderr } = runAdmin('create-workspace', buildWorkspaceOptions(workspace.id));

  assert.equal(status, 1);
  assert.match(stderr, /already exists/);
});

test('issue-secret prints the secret and stores only its hash', async () => {
  const workspace = await backend.createWorkspace();

  const { stdout } = runAdmin('issue-secret', { workspace: workspace.id, endpoint: 'inboundMail' });

  assert.equal((await workspace.get('secrets/inboundMail')).hash, hashText(stdout.trim().split('\n').pop()));
});

test('missing options are named', () => {
  assert.match(runAdmin('invite', { workspace: 'oak', name: 'Bo' }).stderr, /Missing --email, --role/);
});

test('a missing project is named', () => {
  assert.match(runAdmin('reindex', { workspace: 'oak' }, '').stderr, /set GCLOUD_PROJECT/);
});
