import { useIsFocused } from '@react-navigation/native';
import { useIsAppActive } from './useIsAppActive';

/** True while this screen is the focused one and the app is in the foreground. */
export function useIsScreenVisible() {
  const isAppActive = useIsAppActive();
  return useIsFocused() && isAppActive;
}
