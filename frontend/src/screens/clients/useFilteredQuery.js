import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useStore } from 'zustand';
import { useSession } from '../../context/session';
import { useQuery } from '../../hooks/useQuery';

const FILTERED_FIELDS_BY_COLLECTION = {
  clients: ['name', 'domains'],
  contacts: ['name', 'email', 'phone', 'clientName'],
  assets: ['name', 'label', 'model', 'serial', 'clientName'],
  vaultEntries: ['title', 'clientName'],
};

/** Like useQuery for `buildQuery(parameters)`, narrowed to the records that contain every word of `filter`. */
export function useFilteredQuery(buildQuery, parameters, filter) {
  const { recordCache } = useSession();
  const text = filter.trim();
  const query = buildQuery(parameters);
  const unfiltered = useQuery(query);
  const byPrefix = useQuery(text ? buildQuery({ ...parameters, prefix: text }) : null);
  const cachedById = useStore(recordCache.store, (collections) => text && collections[query.collection]);
  if (!text) return unfiltered;

  const fields = FILTERED_FIELDS_BY_COLLECTION[query.collection];
  const matches = Object.values(cachedById ?? {}).filter((record) =>
    matchesFilter(fields.map((field) => record[field] ?? '').join(' '), text),
  );
  const records = evaluateQuery(matches, { ...query, limit: matches.length });
  const isSearching = records.length === 0 && byPrefix.status === 'loading';
  return { ...byPrefix, records, status: isSearching ? 'loading' : 'ready' };
}
