import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Wraps `handler` to ignore the second tap of a double tap, for a control that the first tap replaces. */
export function useDoubleTapGuard(handler) {
  const lastTapAt = useRef(-Infinity);

  return function handleTap(...args) {
    const now = performance.now();
    if (now - lastTapAt.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastTapAt.current = now;
    handler(...args);
  };
}
