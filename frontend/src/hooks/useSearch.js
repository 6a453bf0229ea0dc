import { MAX_QUERY_LENGTH, searchCommands } from '@rovedesk/backend/domain/commands/search.js';
import { searchCachedRecords } from '@rovedesk/backend/domain/search/searchCachedRecords.js';
import { getAllowedSearchTypes } from '@rovedesk/backend/domain/search/searchTypes.js';
import { useEffect, useState } from 'react';
import { useSession } from '../context/session';
import { useIsOffline } from './useIsOffline';
import { useMember } from './useMember';

const DEBOUNCE_MS = 200;
const CACHE_PREVIEW_DELAY_MS = 600;
const NO_GROUPS = [];

/**
 * Searches as `text` changes. Returns `groups` of `{ type, results: [{ record, match }], hasMore }`, the
 * `resultText` that they match, and a `status`: `loading`, `ready`, `offline` or `error`. When the server
 * is slow, unreachable or failing, `groups` come from the records on this device.
 */
export function useSearch({ text, types, limit = 20 }) {
  const session = useSession();
  const { role } = useMember();
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [response, setResponse] = useState(null);
  const queryText = text.trim().slice(0, MAX_QUERY_LENGTH);
  const input = { text: queryText, types: getAllowedSearchTypes(role, types), limit };
  const requestKey = queryText && JSON.stringify({ input, attempt, isOffline });

  if (!requestKey && response) setResponse(null);

  useEffect(() => {
    if (!requestKey) return undefined;
    const request = JSON.parse(requestKey);
    const searchCache = () => searchCachedRecords(session.recordCache.store.getState(), request.input);
    let isCurrent = true;

    function publishResponse(status, { groups }) {
      if (isCurrent) setResponse({ requestKey, status, groups, resultText: request.input.text });
    }

    // A longer page of the same search keeps showing the shorter one.
    function previewCache() {
      const preview = { ...searchCache(), requestKey, status: 'loading', resultText: request.input.text };
      setResponse((previous) => (previous?.resultText === preview.resultText ? previous : preview));
    }

    async function searchServer() {
      try {
        publishResponse('ready', await session.call(searchCommands.query, request.input));
      } catch (error) {
        publishResponse(error.kind === 'offline' ? 'offline' : 'error', searchCache());
      }
      clearTimeout(previewTimeoutId);
    }

    const previewTimeoutId = setTimeout(previewCache, CACHE_PREVIEW_DELAY_MS);
    const debounceTimeoutId = setTimeout(searchServer, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(previewTimeoutId);
      clearTimeout(debounceTimeoutId);
    };
  }, [session, requestKey]);

  const pendingStatus = requestKey ? 'loading' : 'ready';
  return {
    groups: response?.groups ?? NO_GROUPS,
    resultText: response?.resultText ?? queryText,
    status: response?.requestKey === requestKey ? response.status : pendingStatus,
    retry: () => setAttempt(attempt + 1),
  };
}
