import { WORKSPACE_PATH } from '@rovedesk/backend/domain/paths.js';

const RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Follows the member's own document, which reports the connection, a change of role and removal.
 * Returns a function that stops.
 */
export function watchMembership({ auth, memberId, source, connection, recordCache, liveQueries, onRemoved }) {
  const memberPath = `members/${memberId}`;
  let knownRole = recordCache.getRecord(memberPath)?.role;
  let hasCheckedClaims = false;
  let isStopped = false;
  let claimsTimeoutId, listenTimeoutId, unsubscribe;

  // A job sets the claims after the document changes, so the first refresh can be too early.
  async function refreshClaims(delayMs = RETRY_DELAY_MS) {
    const token = await auth.currentUser?.getIdTokenResult(true).catch(console.warn);
    if (isStopped) return;
    clearTimeout(claimsTimeoutId);
    if (token?.claims.role === knownRole) liveQueries.restartAll();
    else
      claimsTimeoutId = setTimeout(() => refreshClaims(Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)), delayMs);
  }

  async function handleRole(role) {
    const hasRoleChanged = knownRole !== undefined && knownRole !== role;
    if (hasCheckedClaims && !hasRoleChanged) return;
    knownRole = role;
    hasCheckedClaims = true;
    if (hasRoleChanged) {
      liveQueries.stopAll();
      await recordCache.clear([memberPath, WORKSPACE_PATH]);
    }
    if (hasRoleChanged || (await auth.currentUser.getIdTokenResult()).claims.role !== role)
      await refreshClaims();
  }

  function handleUpdate({ changedRecords: [member], fromCache }) {
    connection.reportSnapshot(fromCache);
    if (fromCache) return;
    if (!member?.active) {
      onRemoved();
      return;
    }
    recordCache.saveRecord(memberPath, member);
    handleRole(member.role).catch(console.warn);
  }

  function handleError(error) {
    if (error.code === 'permission-denied') {
      onRemoved();
      return;
    }
    connection.reportNetworkLost();
    listenTimeoutId = setTimeout(listen, 10 * RETRY_DELAY_MS);
  }

  function listen() {
    unsubscribe = source.listen({ collection: 'members', id: memberId }, handleUpdate, handleError);
  }

  listen();
  return function stopWatching() {
    isStopped = true;
    clearTimeout(claimsTimeoutId);
    clearTimeout(listenTimeoutId);
    unsubscribe();
  };
}
