import { DAY_MS } from '../domain/dates.js';
import { CommandError } from '../domain/errors.js';

const RECEIPT_TTL_MS = 180 * DAY_MS;

export function getReceiptPath(memberId, commandId) {
  return `receipts/${memberId}_${commandId}`;
}

export function saveReceipt({ store, member, now }, commandId, fields) {
  store.create(getReceiptPath(member.id, commandId), {
    ...fields,
    expiresAt: new Date(now + RECEIPT_TTL_MS),
  });
}

/**
 * Runs `operation` unless `commandId` has a receipt, which is saved in the same transaction as the effect.
 * Returns the `result` and the `paths` written; a repeat also has the first run's `writtenAt`.
 */
export async function applyOnce(context, commandId, operation) {
  const receipt = await context.store.get(getReceiptPath(context.member.id, commandId));
  if (receipt?.cancelled) throw new CommandError('cancelled', 'This change was discarded.');
  if (receipt) return { ...JSON.parse(receipt.response), writtenAt: receipt.writtenAt };

  const result = (await operation()) ?? null;
  const paths = [...new Set(context.store.getPatches().map((patch) => patch.path))];
  saveReceipt(context, commandId, { cancelled: false, response: JSON.stringify({ result, paths }) });
  return { result, paths };
}
