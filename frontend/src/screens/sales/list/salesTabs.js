import { addDays } from '@rovedesk/backend/domain/dates.js';
import { queryContracts, queryContractsRenewing } from '@rovedesk/backend/domain/queries/contracts.js';
import {
  queryAgreements,
  queryInvoices,
  queryQuotes,
} from '@rovedesk/backend/domain/queries/salesDocuments.js';
import { OPEN_QUOTE_STATUSES } from '@rovedesk/backend/domain/quotes.js';

const RENEWAL_HORIZON_DAYS = { within90Days: 90, within30Days: 30, overdue: -1, withinYear: 365 };

/** A filter selects the status of the same name, unless `statusGroups` maps it to several. */
function filterByStatus(queryRecords, statusGroups = {}) {
  return function buildQuery({ filter, isSummed }) {
    const statuses = filter === 'all' ? undefined : (statusGroups[filter] ?? [filter]);
    return queryRecords({ statuses, isSummed });
  };
}

/** The first of a tab's `filters` is its default. `buildQuery` takes `{ filter, today, isSummed }`. */
export const SALES_TABS = [
  {
    id: 'quotes',
    type: 'quote',
    filters: ['all', 'draft', 'sent', 'viewed', 'accepted', 'declined', 'expired', 'withdrawn'],
    buildQuery: filterByStatus(queryQuotes, { sent: OPEN_QUOTE_STATUSES }),
  },
  {
    id: 'invoices',
    type: 'invoice',
    filters: ['all', 'draft', 'unpaid', 'overdue', 'paid', 'void'],
    buildQuery: filterByStatus(queryInvoices, { unpaid: ['sent', 'overdue'] }),
  },
  {
    id: 'contracts',
    type: 'contract',
    filters: ['active', 'ended', 'all'],
    buildQuery: filterByStatus(queryContracts),
  },
  {
    id: 'agreements',
    type: 'agreement',
    filters: ['all', 'draft', 'out', 'complete', 'void'],
    buildQuery: filterByStatus(queryAgreements),
  },
  {
    id: 'renewals',
    type: 'contract',
    filters: Object.keys(RENEWAL_HORIZON_DAYS),
    buildQuery: ({ filter, today, isSummed }) =>
      queryContractsRenewing({ toDate: addDays(today, RENEWAL_HORIZON_DAYS[filter]), isSummed }),
  },
];
