import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 30_000;

/** Returns the current epoch milliseconds, and re-renders often enough for minute-level labels. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
