import { listSavedPlaces } from '../../db/savedPlaceRepository';
import type { Climb } from '../../domain/climb/climb';
import { listPassages } from '../../domain/climb/listPassages';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import type { TripRecord } from '../../domain/record/tripRecord';
import { LANDMARK_RADIUS_M } from '../../domain/route/landmarks';
import type { Instant } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlConnection';
import { buildDraft } from './buildDraft';

async function listNearbyPlaces(executor: SqlExecutor, track: TrackPoint[]) {
  if (track.length === 0) return [];
  const bbox = expandBoundingBox(getBoundingBox(track), LANDMARK_RADIUS_M);
  return listSavedPlaces(executor, bbox, null);
}

/** Returns the draft of a climb that this phone recorded. It needs no network. */
export async function draftLocalClimb(
  executor: SqlExecutor,
  climb: Climb,
  track: TrackPoint[],
  finishedAt: Instant,
): Promise<TripRecord> {
  const { id, userId, startedAt, distanceM, ascentM } = climb;
  return buildDraft({
    id,
    userId,
    startedAt,
    endedAt: climb.endedAt ?? finishedAt,
    // The server keeps the later version, and another phone may already have edited the record.
    updatedAt: startedAt,
    track,
    nearbyPlaces: await listNearbyPlaces(executor, track),
    routePassages: listPassages(climb),
    totals: { distanceM, ascentM },
  });
}
