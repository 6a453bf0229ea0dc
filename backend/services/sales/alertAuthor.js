import { hasPermission } from '../../domain/roles.js';
import { getDocumentPath } from '../../domain/salesDocuments.js';
import { alertRole, createAlerts } from '../alerts.js';

/** Returns the member `memberId` while they may still see sales documents, else `null`. */
export async function findSalesMember(store, memberId) {
  const member = await store.get(`members/${memberId}`);
  return member?.active && hasPermission(member.role, 'sales.work') ? member : null;
}

/** Alerts the document's author and whoever mailed it, or every sales role once the author has left sales. */
export async function alertAuthor(context, documentType, record, { type, title, body }) {
  const alert = { type, title, body, path: `/${getDocumentPath(documentType, record.id)}` };
  if (await findSalesMember(context.store, record.authorId)) {
    const senderIds = Object.values(record.deliveries).map(({ senderId }) => senderId);
    await createAlerts(context, { ...alert, recipientIds: [record.authorId, ...senderIds] });
  } else {
    await alertRole(context, 'sales.work', alert);
  }
}
