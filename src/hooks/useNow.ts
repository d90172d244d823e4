import { useEffect, useState } from 'react';

import { SECOND_MS, type Instant } from '../domain/time/instant';
import { useRuntime } from './useRuntime';

/** Returns the clock's current time, and renders again every `intervalMs`. */
export function useNow(intervalMs = SECOND_MS): Instant {
  const { clock } = useRuntime().services;
  const [, setTickCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return clock.now();
}
