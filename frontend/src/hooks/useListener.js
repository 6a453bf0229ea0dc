import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../context/session';
import { useIsOffline } from './useIsOffline';

const STATUS_BY_LISTENER_STATE = { synced: 'ready', denied: 'forbidden', dropped: 'error' };

/**
 * Keeps `target` live while mounted; `null` listens to nothing. The returned `status` is what to show
 * when the cache has nothing: `loading`, `ready`, `offline`, `error` or `forbidden`.
 */
export function useListener(target) {
  const { liveQueries } = useSession();
  const key = target && JSON.stringify(target);
  const listener = useStore(liveQueries.store, (listeners) => listeners[key]);
  const isOffline = useIsOffline();

  useEffect(() => (key ? liveQueries.subscribe(JSON.parse(key)) : undefined), [liveQueries, key]);

  return {
    status: key
      ? (STATUS_BY_LISTENER_STATE[listener?.state] ?? (isOffline ? 'offline' : 'loading'))
      : 'ready',
    resultCount: listener?.resultCount,
    retry: liveQueries.restartAll,
  };
}
