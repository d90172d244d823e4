import type { MediaItem } from '../domain/record/attachment';
import type { SqlExecutor } from '../services/sqlConnection';

const SELECT_MEDIA = `SELECT id, climb_id AS climbId, user_id AS userId, kind, file_path AS filePath,
  thumbnail_path AS thumbnailPath, size_bytes AS sizeBytes, taken_at AS takenAt, lat, lon,
  upload_state AS uploadState, uploaded_bytes AS uploadedBytes, remote_path AS remotePath,
  remote_thumbnail_path AS remoteThumbnailPath FROM media`;

/** Of an item that is already stored, only the remote paths change. */
export async function saveMedia(executor: SqlExecutor, item: MediaItem): Promise<void> {
  await executor.run(
    `INSERT INTO media (id, climb_id, user_id, kind, file_path, thumbnail_path, size_bytes,
       taken_at, lat, lon, upload_state, uploaded_bytes, remote_path, remote_thumbnail_path)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       remote_path = excluded.remote_path, remote_thumbnail_path = excluded.remote_thumbnail_path`,
    [
      item.id,
      item.climbId,
      item.userId,
      item.kind,
      item.filePath,
      item.thumbnailPath,
      item.sizeBytes,
      item.takenAt,
      item.lat,
      item.lon,
      item.uploadState,
      item.uploadedBytes,
      item.remotePath,
      item.remoteThumbnailPath,
    ],
  );
}

export async function findMedia(executor: SqlExecutor, mediaId: string): Promise<MediaItem | null> {
  const [item] = await executor.getAll<MediaItem>(`${SELECT_MEDIA} WHERE id = ?`, [mediaId]);
  return item ?? null;
}

export function listClimbMedia(executor: SqlExecutor, climbId: string): Promise<MediaItem[]> {
  return executor.getAll(`${SELECT_MEDIA} WHERE climb_id = ? ORDER BY taken_at, rowid`, [climbId]);
}

export function listAccountMedia(executor: SqlExecutor, userId: string): Promise<MediaItem[]> {
  return executor.getAll(`${SELECT_MEDIA} WHERE user_id = ?`, [userId]);
}

/** Returns all the media of each climb that has any left to upload, in upload order. */
export function listUploadBatch(
  executor: SqlExecutor,
  userId: string | null,
): Promise<MediaItem[]> {
  return executor.getAll(
    `${SELECT_MEDIA} WHERE climb_id IN
       (SELECT climb_id FROM media WHERE user_id IS ? AND upload_state <> 'done')
     ORDER BY rowid`,
    [userId],
  );
}

/** Returns false when the item has been removed. Keeps the byte count unless one is given. */
export async function updateMediaUpload(
  executor: SqlExecutor,
  mediaId: string,
  uploadState: MediaItem['uploadState'],
  uploadedBytes: number | null = null,
): Promise<boolean> {
  const changedRowCount = await executor.run(
    'UPDATE media SET upload_state = ?, uploaded_bytes = coalesce(?, uploaded_bytes) WHERE id = ?',
    [uploadState, uploadedBytes, mediaId],
  );
  return changedRowCount > 0;
}

export async function deleteMediaRow(executor: SqlExecutor, mediaId: string): Promise<void> {
  await executor.run('DELETE FROM media WHERE id = ?', [mediaId]);
}
