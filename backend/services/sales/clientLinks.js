import { DAY_MS } from '../../domain/dates.js';
import { getDocumentPath } from '../../domain/salesDocuments.js';
import { idSchema } from '../../domain/schemas.js';
import { createToken, hashText } from '../tokens.js';
import { openWorkspaceScope } from '../workspaceScope.js';

// An expired link is kept this long, so that its page can say why it no longer works.
const EXPIRED_LINK_TTL_MS = 365 * DAY_MS;

const getLinkPath = (token) => `clientLinks/${hashText(token)}`;

/**
 * Stores `link` under the hash of a new token and returns the URL, which is the token's only copy.
 * `link` is `{ documentType, recordId, recipientId, address, expiresAt }`.
 */
export async function createClientLink({ services, workspace, transact }, link) {
  const baseUrl = services.settings.getClientPagesUrl().replace(/\/$/, '');
  const token = createToken();
  const deleteAt = new Date(link.expiresAt + EXPIRED_LINK_TTL_MS);
  await transact(({ store }) => store.create(getLinkPath(token), { ...link, deleteAt }));
  return `${baseUrl}/${workspace.id}/${token}`;
}

/** Returns the linked document, or `null` when it has since been sent to another address instead. */
export async function getLinkedRecord(store, link) {
  const record = await store.get(getDocumentPath(link.documentType, link.recordId));
  return record?.deliveries[link.recipientId]?.address === link.address ? record : null;
}

/** Returns `{ scope, link, record, token }` for a request's `urlPath`, or `null` when it names no link. */
export async function resolveClientLink(services, urlPath) {
  const [workspaceId, token] = urlPath.split('/').slice(-2);
  if (!token || !idSchema.safeParse(workspaceId).success) return null;
  const scope = await openWorkspaceScope(services, workspaceId, services.getNow());
  const link = scope && (await scope.store.get(getLinkPath(token)));
  const record = link && (await getLinkedRecord(scope.store, link));
  return record && { scope, link, record, token };
}
