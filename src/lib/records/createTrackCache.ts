import { findRecordTrack, findRecordTrackPointCount } from '../../db/recordTrackRepository';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import type { SqlExecutor } from '../../services/sqlConnection';

export type TrackCache = ReturnType<typeof createTrackCache>;

/**
 * Keeps the track that was read last, so that a change to its record neither parses it again nor
 * recomputes what the screens derive from it. A stored track is only replaced by a longer one.
 */
export function createTrackCache() {
  let entry: { recordId: string; track: TrackPoint[] | null } | undefined;

  /** Returns null for a restored record whose track has not been fetched. */
  async function findTrack(executor: SqlExecutor, recordId: string): Promise<TrackPoint[] | null> {
    const pointCount = await findRecordTrackPointCount(executor, recordId);
    if (entry?.recordId === recordId && entry.track?.length === pointCount) return entry.track;
    const track = await findRecordTrack(executor, recordId);
    entry = { recordId, track };
    return track;
  }

  return { findTrack };
}
