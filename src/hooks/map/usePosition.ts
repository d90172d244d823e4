import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Fix } from '../../domain/navigation/fix';
import { MINUTE_MS, SECOND_MS, type Instant } from '../../domain/time/instant';
import { useNow } from '../useNow';
import { useRuntime } from '../useRuntime';

const STALE_FIX_AGE_MS = 5 * MINUTE_MS;
const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

export interface DisplayedPosition {
  fix: Fix;
  headingDeg: number | null;
  isStale: boolean;
  now: Instant;
}

/** Returns the newer of the foreground fix and `loggedFix`. The GPS runs while the screen shows. */
export function usePosition(isEnabled: boolean, loggedFix: Fix | null): DisplayedPosition | null {
  const { position } = useRuntime();
  const isWatching = useIsFocused() && isEnabled;
  const foregroundFix = useStore(position.store, (state) => (isEnabled ? state.fix : null));
  const headingDeg = useStore(position.store, (state) => (isWatching ? state.headingDeg : null));
  const now = useNow(isWatching ? AGE_REFRESH_INTERVAL_MS : STALE_FIX_AGE_MS);

  useEffect(() => (isWatching ? position.watch() : undefined), [isWatching, position]);

  const fix = (loggedFix?.at ?? 0) > (foregroundFix?.at ?? 0) ? loggedFix : foregroundFix;
  if (!isEnabled || !fix) return null;
  return { fix, headingDeg, isStale: now - fix.at >= STALE_FIX_AGE_MS, now };
}
