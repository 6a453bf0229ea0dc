import { buildPrefixFilters } from './buildPrefixFilters.js';
import { defineQuery } from './defineQuery.js';

function buildScopeFilters({ clientId, retired = false }) {
  return [['retired', '==', retired], ...(clientId ? [['clientId', '==', clientId]] : [])];
}

/** Assets by name. With no `clientId`, those of every client. */
export const queryClientAssets = defineQuery({
  permission: 'workspace.read',
  samples: [{}, { prefix: 'a' }, { clientId: 'c' }, { clientId: 'c', prefix: 'a' }],
  build: ({ prefix, ...scope }) => ({
    collection: 'assets',
    where: [...buildScopeFilters(scope), ...buildPrefixFilters('sortName', prefix)],
    orderBy: [['sortName', 'asc']],
  }),
});

/** Assets in use whose warranty ends from `fromDate` through `toDate`. */
export const queryWarrantiesEnding = defineQuery({
  permission: 'workspace.read',
  samples: [undefined, 'c'].flatMap((clientId) =>
    ['asc', 'desc'].map((direction) => ({
      fromDate: '2030-01-01',
      toDate: '2030-01-31',
      clientId,
      direction,
    })),
  ),
  build: ({ fromDate, toDate, clientId, direction = 'asc' }) => ({
    collection: 'assets',
    where: [
      ...buildScopeFilters({ clientId }),
      ['warrantyEnd', '>=', fromDate],
      ['warrantyEnd', '<=', toDate],
    ],
    orderBy: [['warrantyEnd', direction]],
    limit: 100,
  }),
});

/** Takes at most 30 `labels`. Includes retired assets, whose labels stay reserved. */
export const queryAssetsByLabel = defineQuery({
  permission: 'workspace.read',
  samples: [{ labels: ['A-1'] }],
  build: ({ labels }) => ({ collection: 'assets', where: [['label', 'in', labels]] }),
});

export const queryContactAssets = defineQuery({
  permission: 'workspace.read',
  samples: [{ contactId: 'c' }],
  build: ({ contactId }) => ({
    collection: 'assets',
    where: [...buildScopeFilters({}), ['userContactId', '==', contactId]],
  }),
});

export const queryAssetsByPassword = defineQuery({
  permission: 'workspace.read',
  samples: [{ entryId: 'e' }],
  build: ({ entryId }) => ({
    collection: 'assets',
    where: [['passwordIds', 'array-contains', entryId]],
    limit: 100,
  }),
});

export const queryAssetsInLabelRange = defineQuery({
  permission: null,
  samples: [{ firstLabel: 'A', lastLabel: 'B' }],
  build: ({ firstLabel, lastLabel }) => ({
    collection: 'assets',
    where: [
      ['label', '>=', firstLabel],
      ['label', '<=', lastLabel],
    ],
    orderBy: [['label', 'asc']],
    limit: 250,
  }),
});
