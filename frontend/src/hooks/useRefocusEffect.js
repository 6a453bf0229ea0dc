import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { addForegroundListener } from '../services/foregroundListener';

/** Calls `onRefocus` when the member returns to this screen from another screen or another app. */
export function useRefocusEffect(onRefocus) {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const handleRefocus = useEffectEvent(onRefocus);

  useEffect(() => {
    if (isFocused && !wasFocused.current) handleRefocus();
    wasFocused.current = isFocused;
    return isFocused ? addForegroundListener(() => handleRefocus()) : undefined;
  }, [isFocused]);
}
