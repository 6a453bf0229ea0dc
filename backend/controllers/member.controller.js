import { CommandError } from '../domain/errors.js';
import { queryOpenShifts, queryUndecidedTimeOff } from '../domain/queries/hr.js';
import { queryActiveMembers } from '../domain/queries/members.js';
import { hasPermission } from '../domain/roles.js';
import { getClockOutTime } from '../domain/shifts.js';
import { enqueueAccountSync, findUnverifiedIds } from '../services/accounts.js';
import { createInvitation } from '../services/invitations.js';
import { enqueueJob } from '../services/jobQueue.js';

function assertCallerIsOwner({ member }) {
  if (member.role !== 'owner') {
    throw new CommandError('owner-only', 'Only an owner can add, change or remove an owner.', 'role');
  }
}

async function assertOwnerCanLeaveRole(context) {
  assertCallerIsOwner(context);
  const owners = await context.store.find(queryActiveMembers({ roles: ['owner'] }));
  if (owners.length === 1) throw new CommandError('last-owner', 'Make someone else an owner first.');
}

async function getActiveMember(store, memberId) {
  const member = await store.get(`members/${memberId}`);
  if (!member?.active) throw new CommandError('not-found', 'That person is no longer a member.');
  return member;
}

/** Hands on or ends the work that `memberId` can no longer finish: tickets, a shift and leave requests. */
async function releaseOpenWork({ store, now }, { memberId, successorId }) {
  enqueueJob(store, 'member.reassignTickets', { memberId, successorId });
  for (const shift of await store.find(queryOpenShifts({ memberId }))) {
    store.update(`shifts/${shift.id}`, { end: getClockOutTime(shift, now) });
  }
  for (const request of await store.find(queryUndecidedTimeOff({ memberId }))) {
    store.update(`timeOff/${request.id}`, { status: 'cancelled' });
  }
}

/** Following the invitation's link, or a sign-in link, verifies the address and so accepts the invite. */
export async function listPendingInvites({ store, services }) {
  const members = await store.find(queryActiveMembers(), { select: [] });
  return {
    memberIds: await findUnverifiedIds(
      services.auth,
      members.map(({ id }) => id),
    ),
  };
}

export function inviteMember(context, input) {
  if (input.role === 'owner') assertCallerIsOwner(context);
  return createInvitation(context, input);
}

export async function resendInvite({ store }, { memberId }) {
  await getActiveMember(store, memberId);
  enqueueAccountSync(store, memberId, { sendInvitation: true });
}

export async function setMemberRole(context, { memberId, role }) {
  const { store } = context;
  const target = await getActiveMember(store, memberId);
  if (target.role === role) return;
  if (role === 'owner') assertCallerIsOwner(context);
  if (target.role === 'owner') await assertOwnerCanLeaveRole(context);

  store.update(`members/${memberId}`, { role });
  enqueueAccountSync(store, memberId);
  if (!hasPermission(role, 'desk.work')) await releaseOpenWork(context, { memberId, successorId: null });
}

export async function removeMember(context, { memberId, successorId }) {
  const { store } = context;
  const target = await getActiveMember(store, memberId);
  if (target.role === 'owner') await assertOwnerCanLeaveRole(context);
  if (successorId) {
    const successor = await getActiveMember(store, successorId);
    if (successorId === memberId || !hasPermission(successor.role, 'desk.work')) {
      throw new CommandError('invalid', 'Choose another member who can work tickets.', 'successorId');
    }
  }

  store.update(`members/${memberId}`, { active: false });
  enqueueAccountSync(store, memberId);
  await releaseOpenWork(context, { memberId, successorId });
}
