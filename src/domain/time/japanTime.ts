import { DAY_MS, formatIsoInstant, type Instant, MINUTE_MS } from './instant';

/** The zone for @date-fns/tz. 'Asia/Tokyo' needs Intl support that Hermes can lack. */
export const JAPAN_TIME_ZONE = '+09:00';

/** Japan has no daylight saving time, so every day has this offset and 24 hours. */
export const JAPAN_UTC_OFFSET_MIN = 540;

const JAPAN_UTC_OFFSET_MS = JAPAN_UTC_OFFSET_MIN * MINUTE_MS;

/** Returns the midnight, Japan time, that starts the day containing `instant`. */
export function getJapanDayStart(instant: Instant): Instant {
  return Math.floor((instant + JAPAN_UTC_OFFSET_MS) / DAY_MS) * DAY_MS - JAPAN_UTC_OFFSET_MS;
}

/** Returns the date in Japan as YYYY-MM-DD. */
export function getJapanDate(instant: Instant): string {
  return formatIsoInstant(instant + JAPAN_UTC_OFFSET_MS).slice(0, 10);
}

/** Returns the number of midnights in Japan from `from` to `to`; 0 on the same date. */
export function getJapanDayDifference(from: Instant, to: Instant): number {
  return (getJapanDayStart(to) - getJapanDayStart(from)) / DAY_MS;
}

/** Returns the first instant, at or after `earliestAt`, that is `timeOfDayMs` past midnight. */
export function getNextJapanTimeOfDay(earliestAt: Instant, timeOfDayMs: number): Instant {
  const sameDayAt = getJapanDayStart(earliestAt) + timeOfDayMs;
  return sameDayAt >= earliestAt ? sameDayAt : sameDayAt + DAY_MS;
}
