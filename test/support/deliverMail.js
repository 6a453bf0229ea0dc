import { receiveMail } from '../../backend/services/inbound/receiveMail.js';
import { buildRawMail } from './buildMail.js';
import { DESK_ADDRESS } from './testWorkspace.js';

/** Receives raw bytes, or a mail built from nodemailer's fields, and returns the result of receiveMail. */
export async function deliverMail(workspace, mail = {}, now = Date.now()) {
  const rawMail = Buffer.isBuffer(mail) ? mail : await buildRawMail({ to: DESK_ADDRESS, ...mail });
  return receiveMail(await workspace.openScope(now), rawMail);
}

export function getDeliveredMessage(workspace, { ticketId, messageId }) {
  return workspace.get(`tickets/${ticketId}/messages/${messageId}`);
}
