import { SEARCH_TYPES } from '../search/searchTypes.js';
import { defineQuery } from './defineQuery.js';

// The threads of one page of tickets are in memory together.
export const INDEXING_PAGE_SIZE = 100;

export function getSearchCollection(type) {
  return `searchIndex/${type}/searchEntries`;
}

/** Equality filters need no composite index. With no `orderBy`, entries come in id order: newest first. */
export const querySearchEntries = defineQuery({
  permission: null,
  samples: [{ type: 'ticket', terms: ['printer', 'jam'], limit: 10 }],
  build: ({ type, terms, limit }) => ({
    collection: getSearchCollection(type),
    where: terms.map((term) => [`terms.${term}`, '==', true]),
    limit,
  }),
});

export const querySearchEntriesOfRecord = defineQuery({
  permission: null,
  samples: [{ type: 'quote', recordId: 'q' }],
  build: ({ type, recordId }) => ({
    collection: getSearchCollection(type),
    where: [['recordId', '==', recordId]],
  }),
});

export const queryStaleSearchEntries = defineQuery({
  permission: null,
  samples: [{ type: 'ticket', indexedBefore: 0 }],
  build: ({ type, indexedBefore }) => ({
    collection: getSearchCollection(type),
    where: [['indexedAt', '<', indexedBefore]],
  }),
});

/** Every record of a searchable type, in id order. */
export const querySearchableRecords = defineQuery({
  permission: null,
  samples: [{ type: 'ticket' }],
  build: ({ type }) => ({ collection: SEARCH_TYPES[type].collection, limit: INDEXING_PAGE_SIZE }),
});
