import { getSeoulDate, SECOND_MS } from '@holgabun/contracts/common/seoul-time';
import { useEffect, useState } from 'react';
import { getServerNow, useServerClock } from '../store/server-time';

/** Returns the server's time, and renders again every `intervalMs`. */
export function useServerNow(intervalMs = 30 * SECOND_MS): Date {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribe = useServerClock.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}

export function useSeoulToday(): string {
  return getSeoulDate(useServerNow());
}
