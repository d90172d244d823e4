import { MINUTE_MS, type Instant } from '../time/instant';
import type { Climb } from './climb';

const FIX_TIMEOUT_MS = 5 * MINUTE_MS;

/** Returns when the GPS counts as lost unless another fix arrives; null during a pause. */
export function getFixDeadline({ navigation }: Climb): Instant | null {
  const { startedAt, pause, previousPause } = navigation.clock;
  if (pause) return null;
  const expectedSince = Math.max(previousPause?.endedAt ?? startedAt, navigation.lastFix?.at ?? 0);
  return expectedSince + FIX_TIMEOUT_MS;
}

export function getGpsSignal(climb: Climb, now: Instant): 'waiting' | 'receiving' | 'lost' {
  if (now >= (getFixDeadline(climb) ?? Infinity)) return 'lost';
  return climb.navigation.lastFix ? 'receiving' : 'waiting';
}
