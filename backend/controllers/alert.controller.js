import { DAY_MS } from '../domain/dates.js';
import { markAlertsRead } from '../services/markAlertsRead.js';
import { hashText } from '../services/tokens.js';

// The app registers at every start, so only an abandoned device expires.
const DEVICE_TTL_MS = 60 * DAY_MS;

// Keyed by token, so that a device belongs to the member who registered it last.
const getDevicePath = (token) => `devices/${hashText(token)}`;

export function markAllAlertsRead(context, { createdUntil }) {
  return markAlertsRead(context, { memberId: context.member.id, createdUntil });
}

export function registerDevice({ store, member, now }, { token }) {
  const expiresAt = new Date(now + DEVICE_TTL_MS);
  store.set(getDevicePath(token), { memberId: member.id, token, registeredAt: now, expiresAt });
}

export async function unregisterDevice({ store, member }, { token }) {
  const device = await store.get(getDevicePath(token));
  if (device?.memberId === member.id) store.delete(getDevicePath(token));
}
