import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

/** Calls `onRefocus` when the member returns to this screen from another screen or another app. */
export function useRefocusEffect(onRefocus) {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const handleRefocus = useEffectEvent(onRefocus);

  useEffect(() => {
    if (isFocused && !wasFocused.current) handleRefocus();
    wasFocused.current = isFocused;
    const subscription = AppState.addEventListener('change', (state) => {
      if (isFocused && state === 'active') handleRefocus();
    });
    return () => subscription.remove();
  }, [isFocused]);
}
