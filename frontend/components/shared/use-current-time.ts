import { useEffect, useState } from 'react';

/** The time, renewed at this pace, for a text such as "5 minutes ago". */
export function useCurrentTime(everyMs: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
