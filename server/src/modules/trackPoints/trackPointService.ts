import type { Context } from '../../context';
import { createNotFoundError, createValidationError } from '../../http/httpError';
import { Climb } from '../climbs/climb.entity';
import type { ClimbKey } from '../climbs/climbService';
import { lockClimbContent } from '../records/lockClimbContent';
import { refreshPublication } from '../records/refreshPublication';
import { countTrackPoints, insertTrackPoints, listTrackPoints } from './trackPointQueries';
import type { TrackPointFields } from './trackPointSchemas';

/** Over 34 days of continuous logging. */
const MAX_CLIMB_POINT_COUNT = 300_000;

export function saveTrackPoints(
  { dataSource }: Context,
  key: ClimbKey,
  points: TrackPointFields[],
): Promise<void> {
  return dataSource.transaction(async (manager) => {
    await lockClimbContent(manager, key);
    if ((await insertTrackPoints(manager, key.id, points)) === 0) return;
    if ((await countTrackPoints(manager, key.id)) > MAX_CLIMB_POINT_COUNT) {
      throw createValidationError(`A climb holds at most ${MAX_CLIMB_POINT_COUNT} points`);
    }
    await refreshPublication(manager, key.id);
  });
}

export async function getOwnTrack(
  { dataSource: { manager } }: Context,
  key: ClimbKey,
): Promise<TrackPointFields[]> {
  if (!(await manager.existsBy(Climb, key))) throw createNotFoundError('Climb');
  return listTrackPoints(manager, key.id);
}
