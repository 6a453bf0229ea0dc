import { listRangeFields } from '@rovedesk/backend/domain/queries/defineQuery.js';
import { loadSampleQueries } from './queryCatalogue.js';

// Large values that no query filters on.
const UNINDEXED_FIELDS = {
  agreements: ['deliveries', 'signers', 'text', 'timeline'],
  clients: ['notes'],
  contracts: ['notes', 'pastTerms'],
  invoices: ['deliveries', 'lines', 'terms', 'timeEntryIds', 'timeline'],
  jobs: ['payload'],
  mailChunks: ['bytes'],
  messages: ['attachments', 'bodyHtml', 'bodyText', 'quotedHtml', 'references'],
  notes: ['reactions', 'text'],
  quotes: ['deliveries', 'lines', 'terms', 'timeline'],
  receipts: ['response'],
  savedReplies: ['body'],
  searchEntries: ['passages'],
  tickets: ['preview', 'slaClock'],
  vaultSecrets: ['secretCipher'],
};

const TTL_FIELDS = {
  alerts: 'expiresAt',
  clientLinks: 'deleteAt',
  devices: 'expiresAt',
  receipts: 'expiresAt',
};

// Serves hasActiveMemberInAnyWorkspace, the one query that is outside the catalogue.
const MEMBER_EMAIL_INDEX = {
  collectionGroup: 'members',
  queryScope: 'COLLECTION_GROUP',
  fields: ['active', 'email'].map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
};

/** Returns the composite index that `query` needs, or `null` when single-field indexes serve it. */
export function deriveIndex({ collection, where, orderBy }) {
  const rangeFields = listRangeFields(where);
  const equalityFilters = where.filter(([field]) => !rangeFields.includes(field));

  // Firestore orders by any range field that `orderBy` omits.
  const directionsByField = new Map(orderBy);
  for (const field of rangeFields) {
    if (!directionsByField.has(field)) directionsByField.set(field, orderBy.at(-1)?.[1] ?? 'asc');
  }
  if (directionsByField.size === 0) return null;

  const fields = [
    ...equalityFilters
      .toSorted(([left], [right]) => (left < right ? -1 : 1))
      .map(([fieldPath, operator]) =>
        operator === 'array-contains'
          ? { fieldPath, arrayConfig: 'CONTAINS' }
          : { fieldPath, order: 'ASCENDING' },
      ),
    ...[...directionsByField].map(([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
    })),
  ];
  return fields.length > 1
    ? { collectionGroup: collection.split('/').pop(), queryScope: 'COLLECTION', fields }
    : null;
}

/** Returns the content of firestore.indexes.json. */
export async function buildIndexes() {
  const derivedIndexes = (await loadSampleQueries()).map(({ query }) => deriveIndex(query)).filter(Boolean);
  const uniqueIndexes = new Set(
    [...derivedIndexes, MEMBER_EMAIL_INDEX].map((index) => JSON.stringify(index)),
  );
  return {
    indexes: [...uniqueIndexes].sort().map((text) => JSON.parse(text)),
    fieldOverrides: [
      ...Object.entries(UNINDEXED_FIELDS).flatMap(([collectionGroup, fieldPaths]) =>
        fieldPaths.map((fieldPath) => ({ collectionGroup, fieldPath, indexes: [] })),
      ),
      ...Object.entries(TTL_FIELDS).map(([collectionGroup, fieldPath]) => ({
        collectionGroup,
        fieldPath,
        ttl: true,
        indexes: [],
      })),
    ],
  };
}
