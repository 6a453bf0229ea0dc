import { defineQuery } from './defineQuery.js';

export const RADAR_VIEWS = ['active', 'muted', 'resolved'];

const BY_SEVERITY = [
  ['severityRank', 'desc'],
  ['firstSeenAt', 'desc'],
];

export const queryRadarItems = defineQuery({
  permission: 'workspace.read',
  samples: RADAR_VIEWS.map((view) => ({ view })),
  build: ({ view }) => ({
    collection: 'radarItems',
    where: [view === 'active' ? ['status', 'in', ['open', 'acknowledged']] : ['status', '==', view]],
    orderBy: view === 'resolved' ? [['statusChangedAt', 'desc']] : BY_SEVERITY,
  }),
});

export const queryUnresolvedRadarItems = defineQuery({
  permission: null,
  samples: [{ source: 'sla' }],
  build: ({ source }) => ({
    collection: 'radarItems',
    where: [
      ['source', '==', source],
      ['status', 'in', ['open', 'acknowledged', 'muted']],
    ],
    limit: 200,
  }),
});

/** The fields that hold back an item's alert until the instant in them. */
export const SUPPRESSION_FIELDS = ['cooldownUntil', 'mutedUntil'];

export const queryExpiredSuppressions = defineQuery({
  permission: null,
  samples: SUPPRESSION_FIELDS.map((field) => ({ field, now: 0 })),
  build: ({ field, now }) => ({ collection: 'radarItems', where: [[field, '<=', now]], limit: 100 }),
});

export const queryTicketsAtRisk = defineQuery({
  permission: null,
  samples: [{ now: 0 }],
  build: ({ now }) => ({
    collection: 'tickets',
    where: [['slaRiskAt', '<=', now]],
    orderBy: [['slaRiskAt', 'asc']],
    limit: 100,
  }),
});

export const queryAssetsByName = defineQuery({
  permission: null,
  samples: [{ sortName: 'a' }, { sortName: 'a', clientId: 'c' }],
  build: ({ sortName, clientId }) => ({
    collection: 'assets',
    where: [
      ['retired', '==', false],
      ['sortName', '==', sortName],
      ...(clientId ? [['clientId', '==', clientId]] : []),
    ],
    limit: 2,
  }),
});
