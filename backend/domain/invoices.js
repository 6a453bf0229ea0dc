import { getZonedDate } from './dates.js';
import { appendEvent } from './salesDocuments.js';

export const DEFAULT_PAYMENT_DAYS = 30;

export function isInvoiceUnpaid({ status }) {
  return status === 'sent' || status === 'overdue';
}

/** A `paidOn` of `null` takes a recorded payment back. */
export function getPaymentChanges(invoice, paidOn, context) {
  const isPastDue = invoice.dueDate < getZonedDate(context.now, context.workspace.timeZone);
  const unpaidStatus = isPastDue ? 'overdue' : 'sent';
  return {
    paidOn,
    status: paidOn ? 'paid' : unpaidStatus,
    timeline: appendEvent(invoice, context, paidOn ? 'paid' : 'unpaid'),
  };
}
