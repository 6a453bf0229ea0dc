import { timingSafeEqual } from 'node:crypto';
import { idSchema } from '../domain/schemas.js';
import { hashText } from './tokens.js';
import { openWorkspaceScope } from './workspaceScope.js';

export const ENDPOINT_SECRET_NAMES = ['inboundMail', 'radarWebhook'];

export function saveEndpointSecret(store, secretName, secret) {
  store.set(`secrets/${secretName}`, { hash: hashText(secret) });
}

// Basic authentication serves relays that only accept credentials inside a URL.
function getPresentedSecret(request) {
  const [scheme, credentials = ''] = (request.get('authorization') ?? '').split(' ');
  if (scheme.toLowerCase() !== 'basic') return credentials;
  return Buffer.from(credentials, 'base64').toString().split(':').pop();
}

/** Returns the scope of `?workspace=ID` when `request` carries its secret `secretName`, else `null`. */
export async function authenticateEndpointRequest(services, request, secretName) {
  const workspaceId = idSchema.safeParse(request.query.workspace).data;
  const scope = workspaceId && (await openWorkspaceScope(services, workspaceId));
  const stored = scope && (await scope.store.get(`secrets/${secretName}`));
  if (!stored) return null;
  const presentedHash = hashText(getPresentedSecret(request));
  return timingSafeEqual(Buffer.from(presentedHash), Buffer.from(stored.hash)) ? scope : null;
}
