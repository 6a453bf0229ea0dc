import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memberCommands } from '../../backend/domain/commands/members.js';
import { outboxCommands } from '../../backend/domain/commands/outbox.js';
import { workspaceCommands } from '../../backend/domain/commands/workspace.js';
import { DAY_MS } from '../../backend/domain/dates.js';
import { hasPermission, ROLES } from '../../backend/domain/roles.js';
import { apiRoutes } from '../../backend/routes/index.js';
import { vaultRoutes } from '../../backend/routes/vault.routes.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();

const buildInvite = (workspace) => ({ name: 'New Hire', email: `new@${workspace.id}.example`, role: 'tech' });

for (const role of ROLES.filter((candidate) => !hasPermission(candidate, 'workspace.manage'))) {
  test(`every command beyond the ${role} role is refused`, async () => {
    const workspace = await backend.createWorkspace();
    const forbiddenRoutes = [...apiRoutes, ...vaultRoutes].filter(
      ({ permission }) => !hasPermission(role, permission),
    );

    for (const { command } of forbiddenRoutes) {
      await assert.rejects(
        workspace.run(role, command, {}),
        { message: 'Not available for your role' },
        command.name,
      );
    }
  });
}

test('a repeated command id returns the first result and applies once', async () => {
  const workspace = await backend.createWorkspace();

  const first = await workspace.run('owner', memberCommands.invite, buildInvite(workspace), { id: 'same' });
  const second = await workspace.run('owner', memberCommands.invite, buildInvite(workspace), { id: 'same' });

  assert.deepEqual(second, first);
  assert.equal((await workspace.list('jobs')).length, 1);
});

test("a command id never returns another member's result", async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('owner', memberCommands.invite, buildInvite(workspace), { id: 'same' });

  await assert.rejects(
    workspace.run('admin', memberCommands.invite, buildInvite(workspace), { id: 'same' }),
    { code: 'already-member' },
  );
});

test('a receipt expires after 180 days', async () => {
  const workspace = await backend.createWorkspace();
  const now = Date.UTC(2030, 0);

  await workspace.run('owner', workspaceCommands.sendTestMail, {}, { now });

  const [receipt] = await workspace.list('receipts');
  assert.equal(receipt.expiresAt.toMillis(), now + 180 * DAY_MS);
});

test('a cancelled command id never applies', async () => {
  const workspace = await backend.createWorkspace();

  assert.deepEqual(await workspace.run('owner', outboxCommands.cancel, { commandId: 'late' }), {
    wasApplied: false,
  });
  await assert.rejects(workspace.run('owner', workspaceCommands.sendTestMail, {}, { id: 'late' }), {
    code: 'cancelled',
  });
});

test('cancelling an applied command reports that it was applied', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('owner', workspaceCommands.sendTestMail, {}, { id: 'done' });

  assert.deepEqual(await workspace.run('owner', outboxCommands.cancel, { commandId: 'done' }), {
    wasApplied: true,
  });
});

test('invalid input is refused with its field', async () => {
  const workspace = await backend.createWorkspace();

  await assert.rejects(
    workspace.run('owner', memberCommands.invite, {
      ...buildInvite(workspace),
      email: 'a@b.example\r\nBcc: c@d.example',
    }),
    { code: 'invalid', field: 'email' },
  );
});

test("a removed member's next call is refused while their token is still valid", async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('owner', memberCommands.remove, { memberId: workspace.members.admin.id });

  await assert.rejects(workspace.run('admin', workspaceCommands.listTimeZones, {}), { code: 'not-member' });
});

test("a demoted member's next call with the old role claim is refused", async () => {
  const workspace = await backend.createWorkspace();
  await workspace.run('owner', memberCommands.setRole, {
    memberId: workspace.members.admin.id,
    role: 'viewer',
  });

  await assert.rejects(workspace.run('admin', workspaceCommands.sendTestMail, {}), { code: 'stale-claims' });
});
