import { splitIntoChunks } from '../domain/arrays.js';
import { enqueueJob } from './jobQueue.js';

// The limit of Firebase Auth's getUsers.
const MAX_IDENTIFIERS_PER_LOOKUP = 100;

/** Returns the Firebase Auth user for `identifier` (`{ uid }` or `{ email }`), or `null`. */
export async function findAccount(auth, identifier) {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Returns those of `uids` that have no account with a verified address. */
export async function findUnverifiedIds(auth, uids) {
  const unverifiedIds = new Set(uids);
  for (const chunk of splitIntoChunks(uids, MAX_IDENTIFIERS_PER_LOOKUP)) {
    const { users } = await auth.getUsers(chunk.map((uid) => ({ uid })));
    for (const { uid, emailVerified } of users) if (emailVerified) unverifiedIds.delete(uid);
  }
  return [...unverifiedIds];
}

export function enqueueAccountSync(store, memberId, { sendInvitation = false } = {}) {
  enqueueJob(store, 'member.syncAccount', { memberId, sendInvitation }, { queueKey: `account:${memberId}` });
}

async function createAccount(auth, member) {
  const existing = await findAccount(auth, { email: member.email });
  if (existing && !existing.emailVerified) await auth.deleteUser(existing.uid);
  await auth.createUser({ uid: member.id, email: member.email, displayName: member.name });
}

/** Makes the Auth account and its claims agree with the `member` document. Idempotent. */
export async function syncAccount(auth, member) {
  const account = await findAccount(auth, { uid: member.id });
  if (member.active) {
    if (!account) await createAccount(auth, member);
    await auth.setCustomUserClaims(member.id, { workspaceId: member.workspaceId, role: member.role });
  } else if (account?.customClaims?.workspaceId === member.workspaceId) {
    await auth.setCustomUserClaims(member.id, null);
    await auth.revokeRefreshTokens(member.id);
  }
}
