import type { EntityManager } from 'typeorm';

import type { TrackPointFields } from './trackPointSchemas';

/** Ignores each point whose time is already stored, and returns the number of new points. */
export async function insertTrackPoints(
  manager: EntityManager,
  climbId: string,
  points: TrackPointFields[],
): Promise<number> {
  const rows = await manager.query<unknown[]>(
    `INSERT INTO track_points (climb_id, t, lat, lon, alt_m, accuracy_m)
     SELECT $1, * FROM unnest($2::timestamptz[], $3::float8[], $4::float8[], $5::float8[], $6::float8[])
     ON CONFLICT DO NOTHING
     RETURNING 1`,
    [
      climbId,
      points.map((point) => point.t.toISOString()),
      points.map((point) => point.lat),
      points.map((point) => point.lon),
      points.map((point) => point.altM),
      points.map((point) => point.accuracyM),
    ],
  );
  return rows.length;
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
