import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createStore } from 'zustand/vanilla';

// Snapshots come from the cache for a moment during every reconnect.
const OFFLINE_DEBOUNCE_MS = 2000;

/** Tracks whether the server is reachable. Firestore decides; the device's network state is only a hint. */
export function createConnection(db) {
  const store = createStore(() => ({ isOffline: null })); // null until the first report.
  let timeoutId = null;

  function setOffline(isOffline) {
    clearTimeout(timeoutId);
    if (store.getState().isOffline !== isOffline) store.setState({ isOffline });
  }

  function reportSnapshot(fromCache) {
    clearTimeout(timeoutId);
    if (fromCache) timeoutId = setTimeout(() => setOffline(true), OFFLINE_DEBOUNCE_MS);
    else setOffline(false);
  }

  /** Restarts Firestore's streams, which skips its reconnect backoff. */
  async function reconnect() {
    await disableNetwork(db);
    await enableNetwork(db);
  }

  return {
    store,
    isOffline: () => store.getState().isOffline === true,
    reportNetworkLost: () => setOffline(true),
    reportSnapshot,
    reconnect,
    close: () => clearTimeout(timeoutId),
  };
}
