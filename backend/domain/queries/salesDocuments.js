import { OPEN_QUOTE_STATUSES } from '../quotes.js';
import { defineQuery } from './defineQuery.js';

const SAMPLE_DATE = '2030-01-01';
const SWEEP_BATCH_SIZE = 50;

/** Newest first. `statuses` is optional. `isSummed` gives the aggregation, which needs an index of its own. */
function defineDocumentListQuery(collection, sum) {
  return defineQuery({
    permission: 'sales.work',
    samples: [{}, { statuses: ['draft'] }].flatMap((sample) => [sample, { ...sample, isSummed: true }]),
    build: ({ statuses, isSummed }) => ({
      collection,
      where: statuses ? [['status', 'in', statuses]] : [],
      orderBy: [['createdAt', 'desc']],
      sum: isSummed ? sum : [],
    }),
  });
}

export const queryQuotes = defineDocumentListQuery('quotes', ['totalCents']);
export const queryInvoices = defineDocumentListQuery('invoices', ['totalCents']);
export const queryAgreements = defineDocumentListQuery('agreements', []);

export const queryContractAgreements = defineQuery({
  permission: 'sales.work',
  samples: [{ contractId: 'c' }],
  build: ({ contractId }) => ({
    collection: 'agreements',
    where: [['contractId', '==', contractId]],
    orderBy: [['createdAt', 'desc']],
    limit: 5,
  }),
});

export const queryRecentProducts = defineQuery({
  permission: 'sales.work',
  build: () => ({ collection: 'products', orderBy: [['usedAt', 'desc']], limit: 200 }),
});

export const queryLapsedQuotes = defineQuery({
  permission: null,
  samples: [{ today: SAMPLE_DATE }],
  build: ({ today }) => ({
    collection: 'quotes',
    where: [
      ['status', 'in', OPEN_QUOTE_STATUSES],
      ['validUntil', '<', today],
    ],
    limit: SWEEP_BATCH_SIZE,
  }),
});

export const queryPastDueInvoices = defineQuery({
  permission: null,
  samples: [{ today: SAMPLE_DATE }],
  build: ({ today }) => ({
    collection: 'invoices',
    where: [
      ['status', '==', 'sent'],
      ['dueDate', '<', today],
    ],
    limit: SWEEP_BATCH_SIZE,
  }),
});

export const queryIssuedInvoices = defineQuery({
  permission: null,
  samples: [{ fromDate: SAMPLE_DATE, toDate: SAMPLE_DATE }],
  build: ({ fromDate, toDate }) => ({
    collection: 'invoices',
    where: [
      ['issuedOn', '>=', fromDate],
      ['issuedOn', '<=', toDate],
    ],
    orderBy: [
      ['issuedOn', 'asc'],
      ['number', 'asc'],
    ],
    limit: 2000,
  }),
});

export const queryUnbilledTimeEntries = defineQuery({
  permission: null,
  samples: [{ clientId: 'c', throughDate: SAMPLE_DATE }],
  build: ({ clientId, throughDate }) => ({
    collection: 'timeEntries',
    where: [
      ['clientId', '==', clientId],
      ['billable', '==', true],
      ['invoiceId', '==', null],
      ['date', '<=', throughDate],
    ],
    orderBy: [['date', 'asc']],
    limit: 1000,
  }),
});
