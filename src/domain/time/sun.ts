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

/** Returns the first sunset after `instant`, or null if the sun does not set within a day. */
export function getNextSunset(coordinate: Coordinate, instant: Instant): Instant | null {
  // Outside Japan, the sunset of the previous Japanese date can still be ahead.
  for (const dayOffset of [-1, 0, 1]) {
    const { sunsetAt } = getSunTimes(coordinate, instant + dayOffset * DAY_MS);
    if (sunsetAt !== null && sunsetAt > instant) return sunsetAt;
  }
  return null;
}
