import { randomUUID } from 'node:crypto';
import { CommandError } from '../domain/errors.js';
import { buildMember, MAX_MEMBER_COUNT } from '../domain/members.js';
import { queryActiveMembers } from '../domain/queries/members.js';
import { ENTITLEMENTS_PATH } from '../domain/workspace.js';
import { enqueueAccountSync, findAccount } from './accounts.js';
import { countRecords } from './countRecords.js';

async function assertSeatAvailable(store) {
  const entitlements = await store.get(ENTITLEMENTS_PATH);
  const seatCount = Math.min(entitlements?.seats ?? MAX_MEMBER_COUNT, MAX_MEMBER_COUNT);
  if ((await countRecords(store, queryActiveMembers())) >= seatCount) {
    throw new CommandError('no-seats', `All ${seatCount} seats are in use. Remove a member or add seats.`);
  }
}

/** Creates the member document and schedules the account, its claims and the invitation mail. */
export async function createInvitation({ store, services, workspace, now }, { name, email, role }) {
  if (await store.hasActiveMemberInAnyWorkspace(email)) {
    throw new CommandError('already-member', 'That address already belongs to a workspace.', 'email');
  }
  await assertSeatAvailable(store);

  // Anyone can register an address without owning it, so only a verified account is reused.
  const account = await findAccount(services.auth, { email });
  const memberId = account?.emailVerified ? account.uid : randomUUID();
  store.set(`members/${memberId}`, buildMember({ workspace, name, email, role, now }));
  enqueueAccountSync(store, memberId, { sendInvitation: true });
  return { memberId };
}
