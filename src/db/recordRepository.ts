import type { TrackPoint } from '../domain/climb/trackPoint';
import type { TripRecord } from '../domain/record/tripRecord';
import type { SqlExecutor } from '../services/sqlConnection';

const SUMMARY_COLUMNS = `id, title, visibility, state, started_at AS startedAt, ended_at AS endedAt,
  distance_m AS distanceM, ascent_m AS ascentM, highest_m AS highestM`;

type RecordRow = Omit<TripRecord, 'captions' | 'passages'> & {
  captionsJson: string;
  passagesJson: string;
};

type RecordListRow = Pick<
  TripRecord,
  | 'id'
  | 'title'
  | 'visibility'
  | 'state'
  | 'startedAt'
  | 'endedAt'
  | 'distanceM'
  | 'ascentM'
  | 'highestM'
> & { coverFilePath: string | null; remoteCoverPath: string | null };

export async function saveRecordRow(executor: SqlExecutor, record: TripRecord): Promise<void> {
  await executor.run(
    `INSERT INTO records (id, user_id, title, body, visibility, state, published_at, updated_at,
       cover_media_id, captions_json, started_at, ended_at, distance_m, ascent_m, highest_m,
       altitude_offset_m, passages_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, body = excluded.body, visibility = excluded.visibility,
       state = excluded.state, published_at = excluded.published_at,
       updated_at = excluded.updated_at, cover_media_id = excluded.cover_media_id,
       captions_json = excluded.captions_json, started_at = excluded.started_at,
       ended_at = excluded.ended_at, distance_m = excluded.distance_m,
       ascent_m = excluded.ascent_m, highest_m = excluded.highest_m,
       altitude_offset_m = excluded.altitude_offset_m, passages_json = excluded.passages_json`,
    [
      record.id,
      record.userId,
      record.title,
      record.body,
      record.visibility,
      record.state,
      record.publishedAt,
      record.updatedAt,
      record.coverMediaId,
      JSON.stringify(record.captions),
      record.startedAt,
      record.endedAt,
      record.distanceM,
      record.ascentM,
      record.highestM,
      record.altitudeOffsetM,
      JSON.stringify(record.passages),
    ],
  );
}

export async function saveRemoteCoverPath(
  executor: SqlExecutor,
  recordId: string,
  coverPath: string | null,
): Promise<void> {
  await executor.run('UPDATE records SET remote_cover_path = ? WHERE id = ?', [
    coverPath,
    recordId,
  ]);
}

export async function findRecord(
  executor: SqlExecutor,
  recordId: string,
): Promise<TripRecord | null> {
  const [row] = await executor.getAll<RecordRow>(
    `SELECT ${SUMMARY_COLUMNS}, user_id AS userId, body, published_at AS publishedAt,
       updated_at AS updatedAt, cover_media_id AS coverMediaId, captions_json AS captionsJson,
       altitude_offset_m AS altitudeOffsetM, passages_json AS passagesJson
     FROM records WHERE id = ?`,
    [recordId],
  );
  if (!row) return null;
  const { captionsJson, passagesJson, ...columns } = row;
  return { ...columns, captions: JSON.parse(captionsJson), passages: JSON.parse(passagesJson) };
}

/** Returns the newest first. The cover comes from the server's list until the track is fetched. */
export function listRecordRows(
  executor: SqlExecutor,
  userId: string | null,
): Promise<RecordListRow[]> {
  return executor.getAll(
    `SELECT ${SUMMARY_COLUMNS}, cover.file_path AS coverFilePath,
       iif(id IN (SELECT record_id FROM record_tracks) AND cover.record_id IS NULL,
         NULL, remote_cover_path) AS remoteCoverPath
     FROM records LEFT JOIN (
       SELECT climb_id AS record_id, coalesce(thumbnail_path, file_path) AS file_path,
         row_number() OVER (
           PARTITION BY climb_id ORDER BY media.id IS cover_media_id DESC, taken_at, media.rowid
         ) AS rank
       FROM media JOIN records ON records.id = climb_id
       WHERE kind = 'photo' AND taken_at BETWEEN started_at AND ended_at
     ) AS cover ON cover.record_id = id AND rank = 1
     WHERE user_id IS ? ORDER BY started_at DESC`,
    [userId],
  );
}

export async function saveRecordTrack(
  executor: SqlExecutor,
  recordId: string,
  track: TrackPoint[],
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO record_tracks (record_id, points_json) VALUES (?, ?)',
    [recordId, JSON.stringify(track)],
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

/** Also deletes the record's track, notes and media rows. */
export async function deleteRecordRows(executor: SqlExecutor, recordId: string): Promise<void> {
  await executor.run('DELETE FROM media WHERE climb_id = ?', [recordId]);
  await executor.run('DELETE FROM notes WHERE climb_id = ?', [recordId]);
  await executor.run('DELETE FROM records WHERE id = ?', [recordId]);
}
