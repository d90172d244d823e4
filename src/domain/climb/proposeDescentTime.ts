import { getNavigationStatus } from '../navigation/navigationStatus';
import { roundUpDescentTime } from '../plan/defaultDates';
import { HOUR_MS, type Instant } from '../time/instant';
import type { Climb } from './climb';

const MIN_EXTENSION_MS = HOUR_MS;

/** Returns the descent time or, once that has passed, the late estimate at least an hour ahead. */
export function proposeDescentTime(climb: Climb, now: Instant): Instant {
  if (climb.plannedDescentAt > now) return climb.plannedDescentAt;
  const { guidance } = getNavigationStatus(climb.route, climb.navigation, now);
  // The late estimate covers only the day's stage, and the timeline runs on to the last day.
  const estimates = [guidance?.lateFinishEta ?? 0, guidance?.timeline.at(-1)?.at ?? 0];
  return roundUpDescentTime(Math.max(now + MIN_EXTENSION_MS, ...estimates));
}
