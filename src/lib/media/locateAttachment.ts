import { findClimb } from '../../db/climbRepository';
import { findRecord } from '../../db/recordRepository';
import { findTrackPointAt } from '../../db/trackPointRepository';
import type { OptionalCoordinate } from '../../domain/record/attachment';
import { extendRange, findPositionAt } from '../../domain/record/recordTrack';
import { isWithinRange } from '../../domain/record/tripRecord';
import type { Instant } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlConnection';
import type { RecordDependencies } from '../records/recordDependencies';

interface AttachmentOrigin extends OptionalCoordinate {
  userId: string | null;
  at: Instant;
}

const NO_POSITION = { lat: null, lon: null };

/**
 * Returns the owner, time and position of a photo, video or note added to a climb or its record.
 * `takenAt`, from a file's metadata, counts when it lies within the climb. Positions come from the
 * log, which stops while paused, so that a photo added at home does not give the home away.
 */
export async function locateAttachment(
  { services, position, trackCache }: RecordDependencies,
  executor: SqlExecutor,
  climbId: string,
  takenAt: Instant | null,
): Promise<AttachmentOrigin> {
  const record = await findRecord(executor, climbId);
  if (record) {
    const { userId, startedAt, endedAt } = record;
    const track = (await trackCache.findTrack(executor, climbId)) ?? [];
    const wholeRange = extendRange(
      record,
      track.map((point) => point.t),
    );
    // The middle of the kept range is the time that a later cut is least likely to remove.
    return takenAt !== null && isWithinRange(wholeRange, takenAt)
      ? { userId, at: takenAt, ...(findPositionAt(track, takenAt) ?? NO_POSITION) }
      : { userId, at: Math.round((startedAt + endedAt) / 2), ...NO_POSITION };
  }

  const climb = await findClimb(executor, climbId);
  if (!climb) throw new Error(`No climb or record has the id ${climbId}`);
  const climbRange = { startedAt: climb.startedAt, endedAt: services.clock.now() };
  const at = takenAt !== null && isWithinRange(climbRange, takenAt) ? takenAt : climbRange.endedAt;
  const { fix } = position.store.getState();
  const foregroundFix = climb.state === 'active' && fix && fix.at >= climb.startedAt ? fix : null;
  const loggedPosition = await findTrackPointAt(executor, climbId, at);
  const { lat, lon } = loggedPosition ?? foregroundFix ?? NO_POSITION;
  return { userId: climb.userId, at, lat, lon };
}
