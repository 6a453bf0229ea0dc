import { getSearchCollection, querySearchEntriesOfRecord } from '../../domain/queries/search.js';
import { listRecordPassages } from '../../domain/search/passages.js';
import { SEARCH_TYPES } from '../../domain/search/searchTypes.js';
import { processPages } from '../paging.js';
import { buildEntries, MAX_ENTRY_TERM_COUNT } from './buildEntries.js';
import { loadThreadPassages } from './threadPassages.js';

const LATEST_INSTANT = 9_999_999_999_999;
// Index entries count towards a transaction's 10 MiB.
const MAX_TRANSACTION_TERM_COUNT = 2 * MAX_ENTRY_TERM_COUNT;

// Counting down from a fixed instant makes ids sort newest first.
function getEntryPath(type, record, entryIndex) {
  return `${getSearchCollection(type)}/${LATEST_INSTANT - (record.createdAt ?? 0)}_${record.id}_${entryIndex}`;
}

function buildRecordWrites({ type, record, threadPassages = [], indexedAt }) {
  const entries = buildEntries([...listRecordPassages(type, record), ...threadPassages]);
  return entries.map((entry, entryIndex) => ({
    record,
    path: getEntryPath(type, record, entryIndex),
    entry: { ...entry, recordId: record.id, entryCount: entries.length, indexedAt },
  }));
}

function groupByTermCount(writes) {
  const groups = [];
  let groupTermCount = Infinity;
  for (const write of writes) {
    const termCount = Object.keys(write.entry.terms).length;
    if (groupTermCount + termCount > MAX_TRANSACTION_TERM_COUNT) {
      groups.push([]);
      groupTermCount = 0;
    }
    groups.at(-1).push(write);
    groupTermCount += termCount;
  }
  return groups;
}

async function saveEntries(store, type, writes) {
  const storedEntries = await store.getMany(writes.map(({ path }) => path));
  writes.forEach(({ record, path, entry }, writeIndex) => {
    const storedEntry = storedEntries[writeIndex];
    // Jobs overlap and finish out of order, so the one that read its records last wins.
    if (storedEntry?.indexedAt > entry.indexedAt) return;
    store.set(path, entry);
    for (let entryIndex = entry.entryCount; entryIndex < (storedEntry?.entryCount ?? 0); entryIndex += 1) {
      store.delete(getEntryPath(type, record, entryIndex));
    }
  });
}

/** Rewrites the entries of `sources`, each a `{ record, threadPassages }` read no earlier than `indexedAt`. */
export async function writeEntries(scope, { type, sources, indexedAt }) {
  const writes = sources.flatMap((source) => buildRecordWrites({ ...source, type, indexedAt }));
  for (const group of groupByTermCount(writes)) {
    await scope.transact(({ store }) => saveEntries(store, type, group));
  }
}

/** Rewrites the entries of `records`, which were read no earlier than `indexedAt`, with their threads. */
export async function indexRecords(scope, { type, records, indexedAt }) {
  async function loadSource(record) {
    const threadPassages = SEARCH_TYPES[type].hasThread ? await loadThreadPassages(scope, record.id) : [];
    return { record, threadPassages };
  }
  await writeEntries(scope, { type, sources: await Promise.all(records.map(loadSource)), indexedAt });
}

/** Deletes every search entry that `query` matches. */
export function deleteEntries(scope, query) {
  return processPages(query, async () => {
    const entries = await scope.store.find(query, { select: [] });
    for (const { id } of entries)
      await scope.transact(({ store }) => store.delete(`${query.collection}/${id}`));
    return entries;
  });
}

/** Makes the index agree with the current state of `recordIds`, which may have been deleted. */
export async function indexRecordsById(scope, type, recordIds) {
  const indexedAt = Date.now();
  const records = await scope.store.getMany(recordIds.map((id) => `${SEARCH_TYPES[type].collection}/${id}`));
  await indexRecords(scope, { type, records: records.filter(Boolean), indexedAt });
  for (const recordId of recordIds.filter((_, index) => !records[index])) {
    await deleteEntries(scope, querySearchEntriesOfRecord({ type, recordId }));
  }
}
