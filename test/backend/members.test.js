import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billingCommands } from '../../backend/domain/commands/billing.js';
import { memberCommands } from '../../backend/domain/commands/members.js';
import { shiftCommands } from '../../backend/domain/commands/shifts.js';
import { timeOffCommands } from '../../backend/domain/commands/timeOff.js';
import { MINUTE_MS } from '../../backend/domain/dates.js';
import { MAX_MEMBER_COUNT } from '../../backend/domain/members.js';
import { buildTicket } from '../../backend/domain/tickets.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
const { auth } = backend.services;

const getInviteeEmail = (workspace) => `new@${workspace.id}.example`;

async function inviteMember(workspace, fields = {}, inviterKey = 'admin') {
  const input = { name: 'New Hire', email: getInviteeEmail(workspace), role: 'tech', ...fields };
  const { memberId } = await workspace.run(inviterKey, memberCommands.invite, input);
  await workspace.drainJobs();
  return memberId;
}

test('an invite creates an account with the workspace and role as claims', async () => {
  const workspace = await backend.createWorkspace();

  const account = await auth.getUser(await inviteMember(workspace));

  assert.deepEqual(account.customClaims, { workspaceId: workspace.id, role: 'tech' });
});

test("the invitation goes by SMTP, with the member's name as text", async () => {
  const workspace = await backend.createWorkspace();

  await inviteMember(workspace, { name: '<b>Bo</b>' });

  const [mail] = backend.smtp.mails;
  assert.deepEqual(mail.recipients, [getInviteeEmail(workspace)]);
  assert.match(mail.html, /Welcome, &lt;b&gt;Bo&lt;\/b&gt;/);
});

test('an invitation that SMTP defers is sent once by a later sweep', async () => {
  const workspace = await backend.createWorkspace();
  backend.smtp.hooks.onMail = () =>
    Promise.reject(Object.assign(new Error('Try later'), { responseCode: 451 }));
  await inviteMember(workspace);
  backend.smtp.hooks.onMail = null;

  await workspace.sweep(Date.now() + 2 * MINUTE_MS);

  assert.equal(backend.smtp.mails.length, 1);
});

test('an unverified account that registered the address earlier is replaced', async () => {
  const workspace = await backend.createWorkspace();
  const unverified = await auth.createUser({
    email: getInviteeEmail(workspace),
    password: 'known-to-another',
  });

  assert.notEqual(await inviteMember(workspace), unverified.uid);
  await assert.rejects(auth.getUser(unverified.uid), { code: 'auth/user-not-found' });
});

test('an invite is pending until its address is verified', async () => {
  const workspace = await backend.createWorkspace();
  const memberId = await inviteMember(workspace);
  const isPending = async () =>
    (await workspace.run('admin', memberCommands.listPendingInvites, {})).memberIds.includes(memberId);
  assert.equal(await isPending(), true);

  await auth.updateUser(memberId, { emailVerified: true });

  assert.equal(await isPending(), false);
});

test('resending an invite sends a second mail', async () => {
  const workspace = await backend.createWorkspace();
  const memberId = await inviteMember(workspace);

  await workspace.run('admin', memberCommands.resendInvite, { memberId });
  await workspace.drainJobs();

  assert.equal(backend.smtp.mails.length, 2);
});

test('a name over 100 characters is refused', async () => {
  const workspace = await backend.createWorkspace();

  await assert.rejects(inviteMember(workspace, { name: 'x'.repeat(101) }), { field: 'name' });
});

test('a verified account is kept', async () => {
  const workspace = await backend.createWorkspace();
  const verified = await auth.createUser({ email: getInviteeEmail(workspace), emailVerified: true });

  assert.equal(await inviteMember(workspace), verified.uid);
});

test('an address that is active in another workspace is refused', async () => {
  const workspace = await backend.createWorkspace();
  const otherWorkspace = await backend.createWorkspace();

  await assert.rejects(inviteMember(workspace, { email: otherWorkspace.members.tech.email.toUpperCase() }), {
    code: 'already-member',
  });
});

test("invites respect the seats from the server's BillingService", async () => {
  const workspace = await backend.createWorkspace(
    {},
    { billing: { getEntitlements: async () => ({ plan: 'Starter', seats: 7 }) } },
  );
  await workspace.run('owner', billingCommands.refresh, { seats: 1000 });
  await workspace.drainJobs();

  await assert.rejects(inviteMember(workspace), { code: 'no-seats' });
});

test('an invite past the member limit is refused', async () => {
  const workspace = await backend.createWorkspace();
  await workspace.seed(
    Object.fromEntries(
      Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => [`members/m${index}`, { active: true }]),
    ),
  );

  await assert.rejects(inviteMember(workspace), { code: 'no-seats' });
});

test('an admin cannot make an owner', async () => {
  const workspace = await backend.createWorkspace();

  await assert.rejects(inviteMember(workspace, { role: 'owner' }), { code: 'owner-only' });
  await assert.rejects(
    workspace.run('admin', memberCommands.setRole, { memberId: workspace.members.admin.id, role: 'owner' }),
    { code: 'owner-only' },
  );
});

test('the last owner stays', async () => {
  const workspace = await backend.createWorkspace();
  const memberId = workspace.members.owner.id;

  await assert.rejects(workspace.run('owner', memberCommands.remove, { memberId }), { code: 'last-owner' });
  await assert.rejects(workspace.run('owner', memberCommands.setRole, { memberId, role: 'admin' }), {
    code: 'last-owner',
  });
});

test('a change of role updates the claim', async () => {
  const workspace = await backend.createWorkspace();
  const memberId = await inviteMember(workspace);

  await workspace.run('admin', memberCommands.setRole, { memberId, role: 'sales' });
  await workspace.drainJobs();

  assert.equal((await auth.getUser(memberId)).customClaims.role, 'sales');
});

test('removal clears the claims', async () => {
  const workspace = await backend.createWorkspace();
  const memberId = await inviteMember(workspace);

  await workspace.run('admin', memberCommands.remove, { memberId });
  await workspace.drainJobs();

  assert.deepEqual((await auth.getUser(memberId)).customClaims ?? {}, {});
});

test('removal reassigns unresolved tickets and leaves closed ones', async () => {
  const workspace = await backend.createWorkspace();
  const { tech, tech2 } = workspace.members;
  await workspace.seed({
    'tickets/open': buildTicket({ number: 1, assigneeId: tech.id }, 0),
    'tickets/closed': buildTicket({ number: 2, assigneeId: tech.id, status: 'closed' }, 0),
  });

  await workspace.run('admin', memberCommands.remove, { memberId: tech.id, successorId: tech2.id });
  await workspace.drainJobs();

  assert.equal((await workspace.get('tickets/open')).assigneeId, tech2.id);
  assert.equal((await workspace.get('tickets/closed')).assigneeId, tech.id);
});

test('becoming a viewer ends an open shift', async () => {
  const workspace = await backend.createWorkspace();
  const now = Date.now();
  await workspace.run('tech', shiftCommands.clockIn, { shiftId: 's1', at: now - MINUTE_MS });

  await workspace.run(
    'admin',
    memberCommands.setRole,
    { memberId: workspace.members.tech.id, role: 'viewer' },
    { now },
  );

  assert.equal((await workspace.get('shifts/s1')).end, now);
});

test('removal cancels an undecided time-off request', async () => {
  const workspace = await backend.createWorkspace();
  const request = { requestId: 'r1', type: 'holiday', from: '2030-03-10', to: '2030-03-10' };
  await workspace.run('tech', timeOffCommands.request, request);

  await workspace.run('admin', memberCommands.remove, { memberId: workspace.members.tech.id });

  assert.equal((await workspace.get('timeOff/r1')).status, 'cancelled');
});

test('only owners and admins manage members and billing', async () => {
  const workspace = await backend.createWorkspace();

  for (const memberKey of ['lead', 'tech', 'sales', 'viewer']) {
    for (const command of [...Object.values(memberCommands), billingCommands.refresh]) {
      await assert.rejects(workspace.run(memberKey, command, {}), { code: 'forbidden' });
    }
  }
});
