import { defineQuery } from './defineQuery.js';

export const queryProcesses = defineQuery({
  permission: 'workspace.read',
  build: () => ({ collection: 'processes', orderBy: [['sortName', 'asc']], limit: 200 }),
});

/** `filter` has exactly one of `status`, `ticketId` and `clientId`. */
export const queryChecklists = defineQuery({
  permission: 'workspace.read',
  samples: [{ status: 'active' }, { ticketId: 't' }, { clientId: 'c' }],
  build: (filter) => ({
    collection: 'checklists',
    where: Object.entries(filter).map(([field, value]) => [field, '==', value]),
    orderBy: [['createdAt', 'desc']],
  }),
});
