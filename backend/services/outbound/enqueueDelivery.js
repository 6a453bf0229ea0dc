import { enqueueJob } from '../jobQueue.js';

/** Schedules the SMTP delivery of a stored message, behind the ticket's earlier ones. */
export function enqueueDelivery(store, ticketId, messageId) {
  enqueueJob(store, 'message.deliver', { ticketId, messageId }, { queueKey: `mail-${ticketId}` });
}
