import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 30_000;

/** Epoch milliseconds that update twice a minute. React Compiler would memoize `Date.now()` in a render. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return currentTime;
}
