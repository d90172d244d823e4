import { getTimes } from 'suncalc';

import type { Coordinate } from '../geo/coordinate';
import { DAY_MS, type Instant } from './instant';
import { JAPAN_UTC_OFFSET_MIN } from './japanTime';

/** Times for a sea-level horizon. They are null during polar day and polar night. */
export interface SunTimes {
  sunriseAt: Instant | null;
  sunsetAt: Instant | null;
}

/** Returns the sunrise and sunset of the date in Japan that contains `instant`. */
export function getSunTimes({ lat, lon }: Coordinate, instant: Instant): SunTimes {
  const { sunrise, sunset } = getTimes(new Date(instant), lat, lon, 0, JAPAN_UTC_OFFSET_MIN);
  return { sunriseAt: sunrise?.getTime() ?? null, sunsetAt: sunset?.getTime() ?? null };
}

function getNextSunTime(
  event: keyof SunTimes,
  coordinate: Coordinate,
  instant: Instant,
): Instant | null {
  // Outside Japan, the event of the previous Japanese date can still be ahead.
  for (const dayOffset of [-1, 0, 1]) {
    const at = getSunTimes(coordinate, instant + dayOffset * DAY_MS)[event];
    if (at !== null && at > instant) return at;
  }
  return null;
}

/** Returns the first sunset after `instant`, or null if the sun does not set within a day. */
export function getNextSunset(coordinate: Coordinate, instant: Instant): Instant | null {
  return getNextSunTime('sunsetAt', coordinate, instant);
}

/** Returns the sunrise that ends the night of `startAt`, if `finishAt` is before it. */
export function findSunriseAfterNightFinish(
  coordinate: Coordinate,
  startAt: Instant,
  finishAt: Instant,
): Instant | null {
  const sunriseAt = getNextSunTime('sunriseAt', coordinate, startAt);
  if (sunriseAt === null || finishAt >= sunriseAt) return null;
  const startsAtNight = sunriseAt < (getNextSunset(coordinate, startAt) ?? Infinity);
  return startsAtNight ? sunriseAt : null;
}
