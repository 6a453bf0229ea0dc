import { getNextAlertDate } from '../../domain/contracts.js';
import { countDaysBetween, getZonedDate } from '../../domain/dates.js';
import { queryContractsDueForAlert } from '../../domain/queries/contracts.js';
import { matchesQuery } from '../../domain/queries/evaluateQuery.js';
import { queryLapsedQuotes, queryPastDueInvoices } from '../../domain/queries/salesDocuments.js';
import { alertRole } from '../alerts.js';
import { formatLongDate } from '../formatLongDate.js';
import { alertAuthor } from './alertAuthor.js';
import { recordEvent } from './documents.js';
import { formatDocumentName } from './format.js';

/** Runs `handleRecord(context, record, today)` on one batch of due records. The next sweep takes the rest. */
async function processDueRecords({ store, transact, workspace, now }, buildQuery, handleRecord) {
  const today = getZonedDate(now, workspace.timeZone);
  const query = buildQuery({ today });
  for (const { id } of await store.find(query, { select: [] })) {
    await transact(async (context) => {
      const record = await context.store.get(`${query.collection}/${id}`);
      if (matchesQuery(record, query)) await handleRecord(context, record, today);
    });
  }
}

export function expireQuotes(scope) {
  return processDueRecords(scope, queryLapsedQuotes, (context, quote) =>
    recordEvent(context, 'quote', quote, { type: 'expired' }, { status: 'expired' }),
  );
}

export function markInvoicesOverdue(scope) {
  return processDueRecords(scope, queryPastDueInvoices, async (context, invoice) => {
    recordEvent(context, 'invoice', invoice, { type: 'overdue' }, { status: 'overdue' });
    await alertAuthor(context, 'invoice', invoice, {
      type: 'invoiceOverdue',
      title: `${formatDocumentName('invoice', invoice)} is overdue`,
      body: `${invoice.clientName} was due to pay on ${formatLongDate(invoice.dueDate)}.`,
    });
  });
}

function formatDaysAhead(dayCount) {
  return ['today', 'tomorrow'][dayCount] ?? `in ${dayCount} days`;
}

export function alertDueRenewals(scope) {
  return processDueRecords(scope, queryContractsDueForAlert, async (context, contract, today) => {
    const { id, title, clientName, renewalDate } = contract;
    context.store.update(`contracts/${id}`, { nextAlertDate: getNextAlertDate(renewalDate, today) });
    if (renewalDate < today) return;
    await alertRole(context, 'sales.work', {
      type: 'renewalDue',
      title: `${clientName} renews ${formatDaysAhead(countDaysBetween(today, renewalDate))}`,
      body: `“${title}” is due for renewal on ${formatLongDate(renewalDate)}.`,
      path: `/contracts/${id}`,
    });
  });
}
