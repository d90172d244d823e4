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

/** Writes any number of records with one statement. A stored record keeps its owner. */
export async function saveRecordRows(executor: SqlExecutor, records: TripRecord[]): Promise<void> {
  await executor.run(
    `INSERT INTO records (id, user_id, title, body, visibility, state, published_at, updated_at,
       cover_media_id, captions_json, started_at, ended_at, distance_m, ascent_m, highest_m,
       altitude_offset_m, passages_json)
     SELECT value ->> 'id', value ->> 'userId', value ->> 'title', value ->> 'body',
       value ->> 'visibility', value ->> 'state', value ->> 'publishedAt', value ->> 'updatedAt',
       value ->> 'coverMediaId', value -> 'captions', value ->> 'startedAt', value ->> 'endedAt',
       value ->> 'distanceM', value ->> 'ascentM', value ->> 'highestM',
       value ->> 'altitudeOffsetM', value -> 'passages'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, body = excluded.body, visibility = excluded.visibility,
       state = excluded.state, published_at = excluded.published_at,
       updated_at = excluded.updated_at, cover_media_id = excluded.cover_media_id,
       captions_json = excluded.captions_json, started_at = excluded.started_at,
       ended_at = excluded.ended_at, distance_m = excluded.distance_m,
       ascent_m = excluded.ascent_m, highest_m = excluded.highest_m,
       altitude_offset_m = excluded.altitude_offset_m, passages_json = excluded.passages_json`,
    [JSON.stringify(records)],
  );
}

export async function saveRemoteCoverPaths(
  executor: SqlExecutor,
  coverPathsByRecordId: Record<string, string | null>,
): Promise<void> {
  await executor.run(
    `UPDATE records SET remote_cover_path = cover.value
     FROM json_each(?) AS cover WHERE records.id = cover.key`,
    [JSON.stringify(coverPathsByRecordId)],
  );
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

/** Also deletes the record's track, notes and media rows. */
export async function deleteRecordRows(executor: SqlExecutor, recordId: string): Promise<void> {
  await executor.run('DELETE FROM media WHERE climb_id = ?', [recordId]);
  await executor.run('DELETE FROM notes WHERE climb_id = ?', [recordId]);
  await executor.run('DELETE FROM records WHERE id = ?', [recordId]);
}
