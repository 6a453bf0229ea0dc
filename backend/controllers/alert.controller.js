import { deviceSchema } from '../domain/commands/alerts.js';
import { parseInput } from '../domain/commands/defineCommand.js';
import { DAY_MS } from '../domain/dates.js';
import { idSchema } from '../domain/schemas.js';
import { markAlertsRead } from '../services/markAlertsRead.js';
import { hashText } from '../services/tokens.js';
import { runTransaction } from '../services/workspaceScope.js';

// The app registers at every start, so only an abandoned device expires.
const DEVICE_TTL_MS = 60 * DAY_MS;

const removalSchema = deviceSchema.extend({ workspaceId: idSchema });

// Keyed by token, so that a device belongs to the member who registered it last.
const getDevicePath = (token) => `devices/${hashText(token)}`;

export function markAllAlertsRead(context, { createdUntil }) {
  return markAlertsRead(context, { memberId: context.member.id, createdUntil });
}

export function registerDevice({ store, member, now }, { token, secret }) {
  store.set(getDevicePath(token), {
    memberId: member.id,
    token,
    secretHash: hashText(secret),
    registeredAt: now,
    expiresAt: new Date(now + DEVICE_TTL_MS),
  });
}

/** Needs no sign-in, only the registration's `secret`. The response does not say whether it matched. */
export async function unregisterDevice({ db }, input) {
  const { workspaceId, token, secret } = parseInput(removalSchema, input);
  await runTransaction(db, workspaceId, async (store) => {
    const device = await store.get(getDevicePath(token));
    if (device?.secretHash === hashText(secret)) store.delete(getDevicePath(token));
  });
}
