import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Firestore's own connection measures reachability, so NetInfo must not probe a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Connects a session to the device's network and foreground state. Returns a function that stops. */
export function watchDevice({ connection, outbox, flushCache }) {
  let previousNetwork = null;

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const network = `${isConnected}:${type}`;
    if (network === previousNetwork) return;
    if (isConnected === false) connection.reportNetworkLost();
    if (previousNetwork !== null || isConnected === false) connection.reconnect();
    previousNetwork = network;
  });

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      outbox.flush();
      flushCache();
    } else if (state === 'active' && connection.isOffline()) {
      connection.reconnect();
    }
  });

  return function stopWatching() {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
