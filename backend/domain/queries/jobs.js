import { defineQuery } from './defineQuery.js';

export const queryDueJobs = defineQuery({
  permission: null,
  samples: [{ now: 0 }],
  build: ({ now }) => ({
    collection: 'jobs',
    where: [['runAt', '<=', now]],
    orderBy: [['runAt', 'asc']],
    limit: 100,
  }),
});

export const queryOldestJobInQueue = defineQuery({
  permission: null,
  samples: [{ queueKey: 'key' }],
  build: ({ queueKey }) => ({
    collection: 'jobs',
    where: [['queueKey', '==', queueKey]],
    orderBy: [['createdAt', 'asc']],
    limit: 1,
  }),
});
