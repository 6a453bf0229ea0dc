import { useEffect, useState } from 'react';

/** Returns the current time, and renders again every `intervalMs`. */
export function useNow(intervalMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [intervalMs]);
  return now;
}
