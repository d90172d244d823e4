import type { Coordinate } from '../geo/coordinate';
import { simplifyPath } from '../geo/simplifyPath';
import { MINUTE_MS, type Instant } from '../time/instant';
import type { SharedFix } from './liveShare';

export const MAX_SHARED_TRACK_POINT_COUNT = 2000;

const INITIAL_TOLERANCE_M = 10;

/** Fixes further apart in time than this are joined by a dotted line on the watcher page. */
const GAP_THRESHOLD_MS = 3 * MINUTE_MS;

export interface SharedTrackPoint extends Coordinate {
  at: Instant;
  /** True when the way from the previous point was not recorded. */
  isAfterGap: boolean;
}

/**
 * Returns the simplified track of the `fixes` (oldest first) that are later than `sentFixAt`. It
 * always fits one request: a longer backlog is simplified further.
 */
export function buildSharedTrack(
  fixes: SharedFix[],
  sentFixAt: Instant | null,
): SharedTrackPoint[] {
  const segments: SharedTrackPoint[][] = [];
  let previousAt = sentFixAt ?? -Infinity;
  for (const { lat, lon, at } of fixes) {
    if (at <= previousAt) continue;
    const isAfterGap = at - previousAt > GAP_THRESHOLD_MS;
    if (isAfterGap || segments.length === 0) segments.push([]);
    segments.at(-1)?.push({ lat, lon, at, isAfterGap });
    previousAt = at;
  }

  // Simplification keeps both ends of a segment, so only this many segments can fit.
  const newestSegments = segments.slice(-MAX_SHARED_TRACK_POINT_COUNT / 2);
  for (let toleranceM = INITIAL_TOLERANCE_M; ; toleranceM *= 2) {
    const track = newestSegments.flatMap((segment) => simplifyPath(segment, toleranceM));
    if (track.length <= MAX_SHARED_TRACK_POINT_COUNT) return track;
  }
}
