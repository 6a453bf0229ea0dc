import { SEARCH_TYPE_NAMES, SEARCH_TYPES } from '../../domain/search/searchTypes.js';
import { enqueueJob } from '../jobQueue.js';

const THREAD_FIELDS = { messages: ['bodyHtml', 'quotedHtml', 'attachments'], notes: ['text'] };

/** Returns the `type` and `recordId` whose searchable text `patch` writes, or `null`. */
function findAffectedRecord({ operation, path, fields, addTo, removeFrom }) {
  const [collection, recordId, childCollection] = path.split('/');
  const type = SEARCH_TYPE_NAMES.find((name) => SEARCH_TYPES[name].collection === collection);
  if (!type) return null;
  const searchableFields = childCollection
    ? THREAD_FIELDS[childCollection]
    : Object.keys(SEARCH_TYPES[type].fields);
  if (!searchableFields) return null;

  const writtenFields = Object.keys({ ...fields, ...addTo, ...removeFrom }).map(
    (field) => field.split('.')[0],
  );
  const isAffected =
    operation !== 'update' || writtenFields.some((field) => searchableFields.includes(field));
  return isAffected ? { type, recordId } : null;
}

/** Schedules one job for all the records whose searchable text the store's transaction writes. */
export function enqueueSearchIndexing(store) {
  const idSetsByType = {};
  for (const { type, recordId } of store.getPatches().map(findAffectedRecord).filter(Boolean)) {
    (idSetsByType[type] ??= new Set()).add(recordId);
  }
  const batches = Object.entries(idSetsByType).map(([type, idSet]) => ({ type, recordIds: [...idSet] }));
  if (batches.length > 0) enqueueJob(store, 'search.index', { batches });
}
