import type { TrackPoint } from '../domain/climb/trackPoint';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

const TRACK_POINT_COLUMNS = 't, lat, lon, alt_m AS altM, accuracy_m AS accuracyM';

/** Inserts any number of points with one statement, and skips those that are already stored. */
export async function insertTrackPoints(
  executor: SqlExecutor,
  climbId: string,
  trackPoints: TrackPoint[],
): Promise<void> {
  const rows = trackPoints.map(({ t, lat, lon, altM, accuracyM }) => [
    t,
    lat,
    lon,
    altM,
    accuracyM,
  ]);
  await executor.run(
    `INSERT INTO track_points (climb_id, t, lat, lon, alt_m, accuracy_m)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM json_each(?) WHERE true ON CONFLICT DO NOTHING`,
    [climbId, JSON.stringify(rows)],
  );
}

/** Returns the points later than `after`, oldest first. A negative `maxPointCount` is no limit. */
export function listTrackPoints(
  executor: SqlExecutor,
  climbId: string,
  { after = 0, maxPointCount = -1 }: { after?: Instant; maxPointCount?: number } = {},
): Promise<TrackPoint[]> {
  return executor.getAll(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points WHERE climb_id = ? AND t > ?
     ORDER BY t LIMIT ?`,
    [climbId, after, maxPointCount],
  );
}

/** Returns the first point of each `intervalMs`, oldest first, without the last `omittedCount`. */
export function sampleTrackPoints(
  executor: SqlExecutor,
  climbId: string,
  { intervalMs, omittedCount }: { intervalMs: number; omittedCount: number },
): Promise<TrackPoint[]> {
  // With min(), SQLite takes the other columns from the row that has the minimum.
  return executor.getAll(
    `SELECT min(t) AS t, lat, lon, alt_m AS altM, accuracy_m AS accuracyM FROM track_points
     WHERE climb_id = ?1 AND t <= (
       SELECT t FROM track_points WHERE climb_id = ?1 ORDER BY t DESC LIMIT 1 OFFSET ?2)
     GROUP BY CAST(t / ?3 AS INTEGER) ORDER BY 1`,
    [climbId, omittedCount, intervalMs],
  );
}

export async function findLastTrackPoint(
  executor: SqlExecutor,
  climbId: string,
): Promise<TrackPoint | null> {
  const [trackPoint] = await executor.getAll<TrackPoint>(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points WHERE climb_id = ? ORDER BY t DESC LIMIT 1`,
    [climbId],
  );
  return trackPoint ?? null;
}

/** Returns the last point logged at or before `at`, or else the first; null without any. */
export async function findTrackPointAt(
  executor: SqlExecutor,
  climbId: string,
  at: Instant,
): Promise<TrackPoint | null> {
  const [trackPoint] = await executor.getAll<TrackPoint>(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points WHERE climb_id = ? AND t <= ?
     ORDER BY t DESC LIMIT 1`,
    [climbId, at],
  );
  return trackPoint ?? (await listTrackPoints(executor, climbId, { maxPointCount: 1 }))[0] ?? null;
}

export function listUnsentTrackPoints(
  executor: SqlExecutor,
  climbId: string,
  maxPointCount: number,
): Promise<TrackPoint[]> {
  return executor.getAll(
    `SELECT ${TRACK_POINT_COLUMNS} FROM track_points INDEXED BY track_points_not_uploaded
     WHERE climb_id = ? AND uploaded = 0 ORDER BY t LIMIT ?`,
    [climbId, maxPointCount],
  );
}

/** Marks the points up to and including `through` as stored on the server. */
export async function markTrackPointsUploaded(
  executor: SqlExecutor,
  climbId: string,
  through: Instant,
): Promise<void> {
  await executor.run(
    `UPDATE track_points INDEXED BY track_points_not_uploaded SET uploaded = 1
     WHERE climb_id = ? AND uploaded = 0 AND t <= ?`,
    [climbId, through],
  );
}
