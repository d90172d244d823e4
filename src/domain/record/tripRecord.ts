import type { Coordinate } from '../geo/coordinate';
import type { RoutePoint } from '../route/route';
import { MINUTE_MS, type Instant } from '../time/instant';

export const MAX_RECORD_TITLE_LENGTH = 120;
export const MAX_RECORD_BODY_LENGTH = 20_000;

export type Visibility = 'private' | 'public';

/** Both ends are included. */
export interface TimeRange {
  startedAt: Instant;
  endedAt: Instant;
}

export interface TrackStatistics {
  distanceM: number;
  ascentM: number;
  highestM: number | null;
}

export interface RecordPassage
  extends Coordinate, Pick<RoutePoint, 'name' | 'englishName' | 'kind' | 'elevationM'> {
  at: Instant;
}

/** Its time range is the part of the climb that is kept. The rest appears nowhere in public. */
export interface TripRecord extends TimeRange, TrackStatistics {
  /** Equal to the id of its climb. */
  id: string;
  userId: string | null;
  title: string;
  body: string;
  visibility: Visibility;
  state: 'draft' | 'published';
  publishedAt: Instant | null;
  updatedAt: Instant;
  coverMediaId: string | null;
  /** By media id. */
  captions: Record<string, string>;
  /** Added to a GPS altitude to give the height above sea level. */
  altitudeOffsetM: number;
  /** Those of the whole climb, including the parts that are cut. */
  passages: RecordPassage[];
}

export type RecordStatus = 'draft' | Visibility;

export function getRecordStatus(record: Pick<TripRecord, 'state' | 'visibility'>): RecordStatus {
  return record.state === 'draft' ? 'draft' : record.visibility;
}

export function isWithinRange({ startedAt, endedAt }: TimeRange, at: Instant): boolean {
  return at >= startedAt && at <= endedAt;
}

export function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.startedAt === second.startedAt && first.endedAt === second.endedAt;
}

/** Moves one end of `range` to `at`, keeping it within `bounds` and a minute from the other end. */
export function moveRangeEnd(
  range: TimeRange,
  end: keyof TimeRange,
  at: Instant,
  bounds: TimeRange,
): TimeRange {
  return end === 'startedAt'
    ? { ...range, startedAt: Math.max(Math.min(at, range.endedAt - MINUTE_MS), bounds.startedAt) }
    : { ...range, endedAt: Math.min(Math.max(at, range.startedAt + MINUTE_MS), bounds.endedAt) };
}
