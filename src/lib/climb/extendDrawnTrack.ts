import { listTrackPoints } from '../../db/trackPointRepository';
import { simplifyToPointCount } from '../../domain/climb/simplifyToPointCount';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { SqlExecutor } from '../../services/sqlConnection';

export const MAX_DRAWN_POINT_COUNT = 4000;
const PAGE_POINT_COUNT = 2000;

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
