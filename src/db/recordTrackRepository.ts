import type { TrackPoint } from '../domain/climb/trackPoint';
import type { SqlExecutor } from '../services/sqlConnection';

export async function saveRecordTrack(
  executor: SqlExecutor,
  recordId: string,
  track: TrackPoint[],
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO record_tracks (record_id, point_count, points_json) VALUES (?, ?, ?)',
    [recordId, track.length, JSON.stringify(track)],
  );
}

/** Returns null for a restored record whose track has not been fetched. */
export async function findRecordTrack(
  executor: SqlExecutor,
  recordId: string,
): Promise<TrackPoint[] | null> {
  const [row] = await executor.getAll<{ pointsJson: string }>(
    'SELECT points_json AS pointsJson FROM record_tracks WHERE record_id = ?',
    [recordId],
  );
  return row ? JSON.parse(row.pointsJson) : null;
}

/** Returns null when `findRecordTrack` would. */
export async function findRecordTrackPointCount(
  executor: SqlExecutor,
  recordId: string,
): Promise<number | null> {
  const [row] = await executor.getAll<{ pointCount: number }>(
    'SELECT point_count AS pointCount FROM record_tracks WHERE record_id = ?',
    [recordId],
  );
  return row?.pointCount ?? null;
}
