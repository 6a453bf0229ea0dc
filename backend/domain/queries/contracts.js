import { defineQuery } from './defineQuery.js';

const DATE_RANGE_SAMPLES = [{ fromDate: '2030-01-01', toDate: '2030-01-31' }];

/** The renewal dates of active contracts, without their values. Both dates are inclusive. */
export const queryRenewals = defineQuery({
  permission: 'workspace.read',
  samples: DATE_RANGE_SAMPLES,
  build: ({ fromDate, toDate }) => ({
    collection: 'renewals',
    where: [
      ['date', '>=', fromDate],
      ['date', '<=', toDate],
    ],
    orderBy: [['date', 'asc']],
    limit: 100,
  }),
});

/** Active contracts by renewal date. Both dates are inclusive; without `fromDate`, overdue ones are included. */
export const queryContractsRenewing = defineQuery({
  permission: 'sales.work',
  samples: [...DATE_RANGE_SAMPLES, { toDate: '2030-01-31', isSummed: true }],
  build: ({ fromDate = '', toDate, isSummed }) => ({
    collection: 'contracts',
    where: [
      ['status', '==', 'active'],
      ['renewalDate', '>=', fromDate],
      ['renewalDate', '<=', toDate],
    ],
    orderBy: [['renewalDate', 'asc']],
    limit: 100,
    sum: isSummed ? ['valueCents'] : [],
  }),
});

export const queryContracts = defineQuery({
  permission: 'sales.work',
  samples: [{}, { statuses: ['active'] }].flatMap((sample) => [sample, { ...sample, isSummed: true }]),
  build: ({ statuses, isSummed }) => ({
    collection: 'contracts',
    where: statuses ? [['status', 'in', statuses]] : [],
    orderBy: [['clientName', 'asc']],
    sum: isSummed ? ['valueCents'] : [],
  }),
});

export const queryClientContracts = defineQuery({
  permission: 'sales.work',
  samples: [{ clientId: 'c' }],
  build: ({ clientId }) => ({
    collection: 'contracts',
    where: [['clientId', '==', clientId]],
    orderBy: [['end', 'desc']],
  }),
});

export const queryContractsDueForAlert = defineQuery({
  permission: null,
  samples: [{ today: '2030-01-01' }],
  build: ({ today }) => ({
    collection: 'contracts',
    where: [
      ['status', '==', 'active'],
      ['nextAlertDate', '<=', today],
    ],
  }),
});
