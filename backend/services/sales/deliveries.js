import { randomUUID } from 'node:crypto';
import { CommandError } from '../../domain/errors.js';
import { getDocumentPath } from '../../domain/salesDocuments.js';
import { enqueueJob } from '../jobQueue.js';
import { getParties, recordEvent } from './documents.js';

/**
 * Schedules one mail about `record` and tracks it in `record.deliveries[recipient.id]`, where it replaces the
 * recipient's previous one. `mailType` is a key of DOCUMENT_MAILS; `recipient` is `{ id, name, email }`.
 */
export function requestDelivery(
  { store, member },
  documentType,
  record,
  { mailType, recipient, message = '' },
) {
  const delivery = {
    id: randomUUID(),
    mailType,
    name: recipient.name,
    address: recipient.email,
    senderId: member?.id ?? record.authorId,
    message,
    state: 'queued',
    error: null,
  };
  store.update(getDocumentPath(documentType, record.id), { [`deliveries.${recipient.id}`]: delivery });
  enqueueJob(store, 'sales.deliverDocument', {
    documentType,
    recordId: record.id,
    recipientId: recipient.id,
    deliveryId: delivery.id,
  });
}

/** Mails a quote or an invoice to one of its client's contacts. `changes` are stored with the event. */
export async function sendToContact(context, documentType, record, { contactId, message }, changes) {
  const { contact } = await getParties(context.store, { clientId: record.clientId, contactId });
  if (!contact.email) throw new CommandError('invalid', `${contact.name} has no email address.`, 'contactId');

  const event = { type: 'sent', name: contact.name };
  recordEvent(context, documentType, record, event, { ...changes, contactId, contactName: contact.name });
  const recipient = { ...contact, id: 'contact' };
  requestDelivery(context, documentType, record, { mailType: documentType, recipient, message });
}
