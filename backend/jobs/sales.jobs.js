import { alertDueRenewals, expireQuotes, markInvoicesOverdue } from '../services/sales/deadlines.js';
import { deliverDocument, recordDeliveryFailure } from '../services/sales/deliverDocument.js';

export const salesJobs = {
  handlers: { 'sales.deliverDocument': { run: deliverDocument, onFailure: recordDeliveryFailure } },
  sweepTasks: [expireQuotes, markInvoicesOverdue, alertDueRenewals],
};
