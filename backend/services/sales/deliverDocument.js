import { getDocumentPath } from '../../domain/salesDocuments.js';
import { describeJobError } from '../jobQueue.js';
import { renderBrandedMail } from '../mailLayout.js';
import { sendJobMail } from '../sendJobMail.js';
import { alertAuthor, findSalesMember } from './alertAuthor.js';
import { createClientLink } from './clientLinks.js';
import { DOCUMENT_MAILS } from './documentMails.js';
import { renderDocumentPdf } from './documentPdf.js';
import { formatDocumentName } from './format.js';

/** Returns the job's `record` and `delivery`, or `null` when the delivery is finished or was replaced. */
async function findQueuedDelivery(store, { documentType, recordId, recipientId, deliveryId }) {
  const record = await store.get(getDocumentPath(documentType, recordId));
  const delivery = record.deliveries[recipientId];
  return delivery.id === deliveryId && delivery.state === 'queued' ? { record, delivery } : null;
}

async function finishDelivery({ store }, payload, outcome) {
  const queued = await findQueuedDelivery(store, payload);
  if (queued) {
    const path = getDocumentPath(payload.documentType, payload.recordId);
    store.update(path, { [`deliveries.${payload.recipientId}`]: { ...queued.delivery, ...outcome } });
  }
  return queued;
}

async function composeMail(scope, { documentType, recordId, recipientId }, { record, delivery }) {
  const { store, workspace } = scope;
  const { name, address, mailType, message, senderId } = delivery;
  const { describe, getLinkExpiry } = DOCUMENT_MAILS[mailType];
  const { subject, summary, actionLabel, footnote } = describe(record, workspace);
  const link = { documentType, recordId, recipientId, address, expiresAt: getLinkExpiry?.(record, scope) };
  const [sender, pdf, url] = await Promise.all([
    findSalesMember(store, senderId),
    renderDocumentPdf(scope, documentType, record),
    getLinkExpiry && createClientLink(scope, link),
  ]);

  return {
    from: { name: workspace.name, address: workspace.deskAddress },
    to: { name, address },
    replyTo: sender ? { name: sender.name, address: sender.email } : undefined,
    subject,
    attachments: [{ filename: pdf.fileName, content: pdf.content, contentType: 'application/pdf' }],
    ...renderBrandedMail({
      workspace,
      heading: record.title,
      paragraphs: [`Hello ${name},`, message, summary].filter(Boolean),
      action: url && { label: actionLabel, url },
      footnotes: [
        footnote,
        `Questions? Reply to this email to reach ${sender?.name ?? workspace.name}.`,
      ].filter(Boolean),
    }),
  };
}

/** Runs the job that requestDelivery schedules. */
export async function deliverDocument(scope, payload) {
  const queued = await findQueuedDelivery(scope.store, payload);
  if (!queued) return;
  const isApplicable = DOCUMENT_MAILS[queued.delivery.mailType].isApplicable(
    queued.record,
    payload.recipientId,
  );
  if (isApplicable) await sendJobMail(scope, await composeMail(scope, payload, queued));
  await scope.transact((context) =>
    finishDelivery(context, payload, { state: isApplicable ? 'sent' : 'cancelled' }),
  );
}

export async function recordDeliveryFailure(context, payload, cause) {
  const error = describeJobError(cause, 'The mail server could not be reached.');
  const failed = await finishDelivery(context, payload, { state: 'failed', error });
  if (!failed) return;
  await alertAuthor(context, payload.documentType, failed.record, {
    type: 'sendFailed',
    title: `${formatDocumentName(payload.documentType, failed.record)} to ${failed.delivery.name}`,
    body: error.message,
  });
}
