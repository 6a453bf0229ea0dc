import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../context/session';
import { useIsOffline } from './useIsOffline';
import { useCachedRecord } from './useRecord';

function getFailureStatus(error) {
  if (error.code === 'forbidden') return 'forbidden';
  return error.kind === 'offline' ? 'offline' : 'error';
}

/** Shows the last value fetched for `key`, and fetches again on mount, on reconnect and on `retry`. */
function useFetchedValue(key, fetchValue) {
  const { recordCache } = useSession();
  const id = key && encodeURIComponent(key);
  const cached = useCachedRecord(id && `fetched/${id}`);
  const isOffline = useIsOffline();
  const [attempt, setAttempt] = useState(0);
  const [outcomesById, setOutcomesById] = useState({});
  const fetchLatestValue = useEffectEvent(fetchValue);

  useEffect(() => {
    if (!id || isOffline) return;
    fetchLatestValue()
      .then((value) => recordCache.saveRecord(`fetched/${id}`, { id, value, fetchedAt: Date.now() }))
      .then(() => 'ready', getFailureStatus)
      .then((status) => setOutcomesById((previous) => ({ ...previous, [id]: { attempt, status } })));
  }, [recordCache, id, isOffline, attempt]);

  const pendingStatus = isOffline ? 'offline' : 'loading';
  const fetchStatus = outcomesById[id]?.attempt === attempt ? outcomesById[id].status : pendingStatus;
  return {
    value: cached?.value ?? null,
    fetchedAt: cached?.fetchedAt ?? null,
    status: cached ? 'ready' : fetchStatus,
    fetchStatus,
    retry: () => setAttempt(attempt + 1),
  };
}

/** The `count` and sums of a catalogue query. Aggregates have no listener, so the value is not live. */
export function useAggregate(query) {
  const session = useSession();
  return useFetchedValue(query && JSON.stringify(query), () => session.aggregate(query));
}

/** The result of a `read` command; `input` of `null` skips it. Never use it for a secret: it is cached on disk. */
export function useServerRead(command, input) {
  const session = useSession();
  return useFetchedValue(input && JSON.stringify([command.name, input]), () => session.call(command, input));
}
