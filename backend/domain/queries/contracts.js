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

/** Active contracts by renewal date. Both dates are inclusive. */
export const queryContractsRenewing = defineQuery({
  permission: 'sales.work',
  samples: DATE_RANGE_SAMPLES,
  build: ({ fromDate, toDate }) => ({
    collection: 'contracts',
    where: [
      ['status', '==', 'active'],
      ['renewalDate', '>=', fromDate],
      ['renewalDate', '<=', toDate],
    ],
    orderBy: [['renewalDate', 'asc']],
    limit: 100,
  }),
});
