import { useEffect, useState } from 'react';

const CLOCK_INTERVAL_MS = 20_000;

/** Returns a time that advances. React Compiler would cache a `Date.now()` that is read during rendering. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
