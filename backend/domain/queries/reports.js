import { defineQuery } from './defineQuery.js';

export const MAX_REPORT_TABLE_ROWS = 40;

const SWEEP_CLIENT_COUNT = 10;
const SAMPLE_DATE = '2030-01-01';

/** Latest period first. `kind` and `clientId` are optional filters. */
export const queryReports = defineQuery({
  permission: 'reports.read',
  samples: [{}, { kind: 'qbr' }, { clientId: 'c' }, { kind: 'qbr', clientId: 'c' }],
  build: ({ kind, clientId }) => ({
    collection: 'reports',
    where: [...(kind ? [['kind', '==', kind]] : []), ...(clientId ? [['clientId', '==', clientId]] : [])],
    orderBy: [
      ['to', 'desc'],
      ['clientName', 'asc'],
    ],
  }),
});

/** In id order, so that renaming a client does not move it across the sweep's cursor. */
export const queryClientBatch = defineQuery({
  permission: null,
  build: () => ({ collection: 'clients', where: [['archived', '==', false]], limit: SWEEP_CLIENT_COUNT }),
});

export const queryPartialReports = defineQuery({
  permission: null,
  samples: [{ kind: 'qbr', month: '2030-01' }],
  build: ({ kind, month }) => ({
    collection: 'reports',
    where: [
      ['kind', '==', kind],
      ['month', '==', month],
      ['isPartial', '==', true],
    ],
    limit: SWEEP_CLIENT_COUNT,
  }),
});

/** A client's assets in use whose `dateField` is earlier than `beforeDate`, earliest first. */
export const queryAssetsDatedBefore = defineQuery({
  permission: null,
  samples: ['warrantyEnd', 'purchasedOn'].map((dateField) => ({
    clientId: 'c',
    dateField,
    beforeDate: SAMPLE_DATE,
  })),
  build: ({ clientId, dateField, beforeDate }) => ({
    collection: 'assets',
    where: [
      ['clientId', '==', clientId],
      ['retired', '==', false],
      [dateField, '<', beforeDate],
    ],
    orderBy: [[dateField, 'asc']],
    limit: MAX_REPORT_TABLE_ROWS + 1,
  }),
});

export const queryClientRenewals = defineQuery({
  permission: null,
  samples: [{ clientId: 'c', from: SAMPLE_DATE, to: SAMPLE_DATE }],
  build: ({ clientId, from, to }) => ({
    collection: 'renewals',
    where: [
      ['clientId', '==', clientId],
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    orderBy: [['date', 'asc']],
    limit: MAX_REPORT_TABLE_ROWS + 1,
  }),
});
