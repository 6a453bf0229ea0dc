import { MAX_SEARCHED_THREAD_LENGTH } from '@rovedesk/backend/domain/search/passages.js';
import { useState } from 'react';
import { useQuery } from '../../hooks/useQuery';

/** Like useQuery for a ticket's mail or notes. When `isSearched`, it loads all that search covers. */
export function useThreadQuery(query, { isSearched }) {
  // Closing the match bar must not remove the records around the last match.
  const [wasSearched] = useState(isSearched);
  return useQuery(
    query && (isSearched || wasSearched) ? { ...query, limit: MAX_SEARCHED_THREAD_LENGTH } : query,
  );
}
