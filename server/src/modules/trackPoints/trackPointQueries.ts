import type { EntityManager } from 'typeorm';

import type { TrackPointFields } from './trackPointSchemas';

/** The driver would quote and escape each element, which numbers do not need. */
function formatArrayLiteral(values: (number | null)[]): string {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/**
 * Ignores each point whose time is already stored, and returns the number of new points. The caller
 * holds `lockClimbContent`, which makes the slower ON CONFLICT unnecessary.
 */
export async function insertTrackPoints(
  manager: EntityManager,
  climbId: string,
  points: TrackPointFields[],
): Promise<number> {
  const columns = [
    points.map((point) => point.t.getTime()),
    points.map((point) => point.lat),
    points.map((point) => point.lon),
    points.map((point) => point.altM),
    points.map((point) => point.accuracyM),
  ];
  const [{ insertedCount }] = await manager.query<[{ insertedCount: number }]>(
    `WITH received AS (
       SELECT DISTINCT ON (t) to_timestamp(time_ms / 1000) AS t, lat, lon, alt_m, accuracy_m
       FROM unnest($2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::float8[])
         AS point (time_ms, lat, lon, alt_m, accuracy_m)
       ORDER BY t
     ), inserted AS (
       INSERT INTO track_points (climb_id, t, lat, lon, alt_m, accuracy_m)
       SELECT $1, * FROM received
       WHERE t NOT IN (SELECT t FROM track_points WHERE climb_id = $1
         AND t BETWEEN (SELECT min(t) FROM received) AND (SELECT max(t) FROM received))
       RETURNING 1
     )
     SELECT count(*)::int AS "insertedCount" FROM inserted`,
    [climbId, ...columns.map(formatArrayLiteral)],
  );
  return insertedCount;
}

export async function countTrackPoints(manager: EntityManager, climbId: string): Promise<number> {
  const [{ pointCount }] = await manager.query<[{ pointCount: number }]>(
    'SELECT count(*)::int AS "pointCount" FROM track_points WHERE climb_id = $1',
    [climbId],
  );
  return pointCount;
}

export function listTrackPoints(
  manager: EntityManager,
  climbId: string,
): Promise<TrackPointFields[]> {
  return manager.query(
    `SELECT t, lat, lon, alt_m AS "altM", accuracy_m AS "accuracyM"
     FROM track_points WHERE climb_id = $1 ORDER BY t`,
    [climbId],
  );
}
