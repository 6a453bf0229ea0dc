import { querySearchableRecords, queryStaleSearchEntries } from '../../domain/queries/search.js';
import { SEARCH_TYPE_NAMES } from '../../domain/search/searchTypes.js';
import { processPages } from '../paging.js';
import { deleteEntries, indexRecords } from './indexRecords.js';

async function reindexType(scope, type) {
  const startedAt = Date.now();
  const query = querySearchableRecords({ type });
  let recordCount = 0;
  await processPages(query, async (after) => {
    const indexedAt = Date.now();
    const records = await scope.store.find(query, { after });
    await indexRecords(scope, { type, records, indexedAt });
    recordCount += records.length;
    return records;
  });

  await deleteEntries(scope, queryStaleSearchEntries({ type, indexedBefore: startedAt }));
  return recordCount;
}

/** Rebuilds the search index in place, while the workspace is in use. Returns the number of records indexed. */
export async function reindexWorkspace(scope) {
  const recordCounts = await Promise.all(SEARCH_TYPE_NAMES.map((type) => reindexType(scope, type)));
  return recordCounts.reduce((total, count) => total + count, 0);
}
