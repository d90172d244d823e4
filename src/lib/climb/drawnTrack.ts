import { listTrackPoints, sampleTrackPoints } from '../../db/trackPointRepository';
import { simplifyToPointCount } from '../../domain/climb/simplifyToPointCount';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import { MINUTE_MS } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlConnection';

export const MAX_DRAWN_POINT_COUNT = 4000;
const PAGE_POINT_COUNT = 2000;
/** About the last 3 hours, which a climber may have to retrace. */
const DETAILED_POINT_COUNT = 1000;

/**
 * Appends the points stored after the end of `drawnTrack`. A track that outgrows the limit is
 * simplified to half of it, so that the map's work does not grow with the climb.
 */
export async function extendDrawnTrack(
  executor: SqlExecutor,
  climbId: string,
  drawnTrack: TrackPoint[],
): Promise<TrackPoint[]> {
  const page = await listTrackPoints(executor, climbId, {
    after: drawnTrack.at(-1)?.t,
    maxPointCount: PAGE_POINT_COUNT,
  });
  if (page.length === 0) return drawnTrack;

  let track = [...drawnTrack, ...page];
  if (track.length > MAX_DRAWN_POINT_COUNT) {
    track = simplifyToPointCount(track, MAX_DRAWN_POINT_COUNT / 2);
  }
  return page.length < PAGE_POINT_COUNT ? track : extendDrawnTrack(executor, climbId, track);
}

/** Reads a track for the map: its end in full, and before that one point a minute. */
export async function loadDrawnTrack(
  executor: SqlExecutor,
  climbId: string,
): Promise<TrackPoint[]> {
  const samples = await sampleTrackPoints(executor, climbId, {
    intervalMs: MINUTE_MS,
    omittedCount: DETAILED_POINT_COUNT,
  });
  return extendDrawnTrack(
    executor,
    climbId,
    simplifyToPointCount(samples, MAX_DRAWN_POINT_COUNT / 2),
  );
}
