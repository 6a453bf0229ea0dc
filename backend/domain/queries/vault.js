import { buildPrefixFilters } from './buildPrefixFilters.js';
import { defineQuery } from './defineQuery.js';

/** Entries by client, then title. A `prefix` of the title orders them by title alone. */
export const queryVaultEntries = defineQuery({
  permission: 'site.work',
  samples: [{}, { prefix: 'a' }, { clientId: 'c' }, { clientId: 'c', prefix: 'a' }],
  build: ({ clientId, prefix }) => ({
    collection: 'vaultEntries',
    where: [...(clientId ? [['clientId', '==', clientId]] : []), ...buildPrefixFilters('sortName', prefix)],
    orderBy: [...(clientId || prefix ? [] : [['clientName', 'asc']]), ['sortName', 'asc']],
    limit: 60,
  }),
});

export const queryVaultAccess = defineQuery({
  permission: 'workspace.manage',
  samples: [{}, { entryId: 'e' }, { memberId: 'm' }, { entryId: 'e', memberId: 'm' }],
  build: ({ entryId, memberId }) => ({
    collection: 'vaultAccess',
    where: [
      ...(entryId ? [['entryId', '==', entryId]] : []),
      ...(memberId ? [['memberId', '==', memberId]] : []),
    ],
    orderBy: [['createdAt', 'desc']],
  }),
});

export const queryVaultSecrets = defineQuery({
  permission: null,
  samples: [{}, { keyId: 'k' }],
  build: ({ keyId }) => ({
    collection: 'vaultSecrets',
    where: keyId ? [['keyId', '==', keyId]] : [],
    limit: 200,
  }),
});
