import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInForeground = () => AppState.currentState !== 'background';

/** True while this screen is the focused one and the app is in the foreground. */
export function useIsScreenVisible() {
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return useIsFocused() && isInForeground;
}
