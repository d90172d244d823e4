import { MINUTE_MS, type Instant } from '../../domain/time/instant';

/** The native pickers resolve this name with the system's time zone data, not with Intl. */
export const PICKER_TIME_ZONE_NAME = 'Asia/Tokyo';

/** Drops the seconds, and applies `minimum`, which Android's time dialog ignores. */
export function normalizePickedTime(date: Date, minimum: Instant | undefined): Instant {
  const pickedAt = Math.floor(date.getTime() / MINUTE_MS) * MINUTE_MS;
  if (minimum === undefined) return pickedAt;
  return Math.max(pickedAt, Math.ceil(minimum / MINUTE_MS) * MINUTE_MS);
}
