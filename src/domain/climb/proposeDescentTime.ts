import { getNavigationStatus } from '../navigation/navigationStatus';
import { roundUpDescentTime } from '../plan/defaultDates';
import { HOUR_MS, type Instant } from '../time/instant';
import type { Climb } from './climb';

const MIN_EXTENSION_MS = HOUR_MS;

/** Returns the default for "Update the plan": the late estimate, and at least an hour ahead. */
export function proposeDescentTime({ route, navigation }: Climb, now: Instant): Instant {
  const { guidance } = getNavigationStatus(route, navigation, now);
  // The late estimate covers only the day's stage, and the timeline runs on to the last day.
  const estimates = [guidance?.lateFinishEta ?? 0, guidance?.timeline.at(-1)?.at ?? 0];
  return roundUpDescentTime(Math.max(now + MIN_EXTENSION_MS, ...estimates));
}
