import { MAX_RESULT_COUNT } from '@rovedesk/backend/domain/commands/search.js';
import { evaluateQuery } from '@rovedesk/backend/domain/queries/evaluateQuery.js';
import { SEARCH_TYPES } from '@rovedesk/backend/domain/search/searchTypes.js';
import { matchesFilter } from '@rovedesk/backend/domain/text.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../context/session';
import { useQuery } from './useQuery';
import { useCachedRecord } from './useRecord';
import { useSearch } from './useSearch';

const FIRST_PAGE_SIZE = 40;

function findSearchType(collection) {
  return Object.entries(SEARCH_TYPES).find(([, searchType]) => searchType.collection === collection);
}

// The cached copy has this device's unsent changes, so it wins unless the server's is newer.
function mergeMatches(cachedMatches, serverMatches, cachedById) {
  const matchesById = new Map(cachedMatches.map((record) => [record.id, record]));
  for (const record of serverMatches) {
    const cached = cachedById[record.id];
    matchesById.set(record.id, cached?.writtenAt >= record.writtenAt ? cached : record);
  }
  return [...matchesById.values()];
}

/**
 * Like useQuery for `buildQuery(parameters)`, narrowed to the records that contain every word of `filter`.
 * Cached records match at once; a name-prefix query and the search index bring in the rest. While there
 * is a filter, `noMatches` is the props of the EmptyState to show.
 */
export function useFilteredQuery(buildQuery, parameters, filter) {
  const { t } = useTranslation();
  const { recordCache } = useSession();
  const [expandedText, setExpandedText] = useState(null);
  const text = filter.trim();
  const query = buildQuery(parameters);
  const [type, { fields }] = findSearchType(query.collection);

  const unfiltered = useQuery(query);
  const byPrefix = useQuery(text ? buildQuery({ ...parameters, prefix: text }) : null);
  const cachedById =
    useStore(recordCache.store, (collections) => text && collections[query.collection]) || {};
  // The index has no client filter, but it does hold each record's client name.
  const client = useCachedRecord(parameters.clientId && `clients/${parameters.clientId}`);
  const search = useSearch({
    text: text && `${text} ${client?.name ?? ''}`,
    types: [type],
    limit: expandedText === text ? MAX_RESULT_COUNT : FIRST_PAGE_SIZE,
  });
  if (!text) return unfiltered;

  const getText = (record) =>
    Object.keys(fields)
      .map((field) => record[field])
      .join(' ');
  const cachedMatches = Object.values(cachedById).filter((record) => matchesFilter(getText(record), text));
  const [{ results = [], hasMore = false } = {}] = search.groups;
  const matches = mergeMatches(
    cachedMatches,
    results.map(({ record }) => record),
    cachedById,
  );
  const records = evaluateQuery(matches, { ...query, limit: matches.length });
  const isSearching = records.length === 0 && [byPrefix.status, search.status].includes('loading');

  function loadMore() {
    byPrefix.loadMore();
    if (hasMore) setExpandedText(text);
  }

  return {
    ...byPrefix,
    records,
    status: isSearching ? 'loading' : 'ready',
    loadMore,
    noMatches: {
      icon: 'search',
      title: t('common.noMatches'),
      message: t(search.status === 'ready' ? 'common.noMatchesMessage' : 'common.noMatchesOffline'),
    },
  };
}
