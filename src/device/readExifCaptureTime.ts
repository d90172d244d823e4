import type { Instant } from '../domain/time/instant';
import { JAPAN_TIME_ZONE } from '../domain/time/japanTime';

/** Returns null without a valid time. A time without an offset is taken as Japan time. */
export function readExifCaptureTime(exif: Record<string, unknown>): Instant | null {
  const { DateTimeOriginal: dateTime, OffsetTimeOriginal: offset } = exif;
  if (typeof dateTime !== 'string') return null;

  const isoDateTime = dateTime.replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T');
  const instant = Date.parse(isoDateTime + (typeof offset === 'string' ? offset : JAPAN_TIME_ZONE));
  return Number.isNaN(instant) ? null : instant;
}
