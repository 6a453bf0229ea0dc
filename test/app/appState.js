import { AppState } from 'react-native';

/** Puts the app in the foreground, and returns a function that changes its state and notifies listeners. */
export function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return function setAppState(state) {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  };
}
