import { getReceiptPath, saveReceipt } from '../middleware/applyOnce.js';

/** Prevents `commandId` from ever applying, or reports that it already did. */
export async function cancelCommand(context, { commandId }) {
  const receipt = await context.store.get(getReceiptPath(context.member.id, commandId));
  if (!receipt) saveReceipt(context, commandId, { cancelled: true });
  return { wasApplied: receipt ? !receipt.cancelled : false };
}
