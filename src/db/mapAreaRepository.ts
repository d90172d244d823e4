import type { DownloadFailure, MapArea } from '../domain/tiles/mapArea';
import type { TileSpan } from '../domain/tiles/tileSpans';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

export type NewMapArea = Omit<
  MapArea,
  'status' | 'failure' | 'savedFileCount' | 'sizeBytes' | 'downloadedAt'
>;

/** The new area takes over from a failed download of the same source, and keeps its tiles. */
export async function insertMapArea(
  executor: SqlExecutor,
  area: NewMapArea,
  spans: TileSpan[],
): Promise<void> {
  await executor.run(
    `INSERT INTO map_areas
       (id, kind, source_id, name, english_name, bbox_json, min_zoom, max_zoom, tile_count, status,
        failure)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, 'downloading',
       (SELECT failure FROM map_areas WHERE source_id = ? AND status = 'failed'))`,
    [
      area.id,
      area.kind,
      area.sourceId,
      area.name,
      area.englishName,
      JSON.stringify(area.bbox),
      area.minZoom,
      area.maxZoom,
      area.tileCount,
      area.sourceId,
    ],
  );
  await executor.run(
    `UPDATE map_areas SET status = 'deleting' WHERE source_id = ? AND status = 'failed'`,
    [area.sourceId],
  );
  await executor.run(
    `INSERT INTO map_area_spans (area_id, z, x, min_y, max_y)
     SELECT ?, value ->> 'z', value ->> 'x', value ->> 'minY', value ->> 'maxY' FROM json_each(?)`,
    [area.id, JSON.stringify(spans)],
  );
}

/** Returns every area, oldest first. */
export async function listMapAreas(executor: SqlExecutor): Promise<MapArea[]> {
  const rows = await executor.getAll<Omit<MapArea, 'bbox'> & { bboxJson: string }>(
    `SELECT id, kind, source_id AS sourceId, name, english_name AS englishName,
       bbox_json AS bboxJson, min_zoom AS minZoom, max_zoom AS maxZoom, status, failure,
       tile_count AS tileCount, saved_file_count AS savedFileCount, size_bytes AS sizeBytes,
       downloaded_at AS downloadedAt
     FROM map_areas ORDER BY rowid`,
  );
  return rows.map(({ bboxJson, ...area }) => ({ ...area, bbox: JSON.parse(bboxJson) }));
}

export function listMapAreaSpans(executor: SqlExecutor, areaId: string): Promise<TileSpan[]> {
  return executor.getAll(
    `SELECT z, x, min_y AS minY, max_y AS maxY FROM map_area_spans
     WHERE area_id = ? ORDER BY z, x, min_y`,
    [areaId],
  );
}

/** The totals never fall, although a resumed download counts its files from zero. */
export async function saveMapAreaProgress(
  executor: SqlExecutor,
  areaId: string,
  { savedFileCount, sizeBytes }: Pick<MapArea, 'savedFileCount' | 'sizeBytes'>,
): Promise<void> {
  await executor.run(
    `UPDATE map_areas SET saved_file_count = max(saved_file_count, ?),
       size_bytes = max(size_bytes, ?) WHERE id = ?`,
    [savedFileCount, sizeBytes, areaId],
  );
}

export async function nameMapAreaAfterHighestPlace(
  executor: SqlExecutor,
  areaId: string,
): Promise<void> {
  await executor.run(
    `UPDATE map_areas SET (name, english_name) = (
       SELECT name, english_name FROM saved_places
       WHERE area_id = map_areas.id ORDER BY elevation_m DESC LIMIT 1)
     WHERE id = ? AND name IS NULL`,
    [areaId],
  );
}

/** Also marks for deletion the earlier downloads of the same source, which this one replaces. */
export async function completeMapArea(
  executor: SqlExecutor,
  area: MapArea,
  downloadedAt: Instant,
): Promise<void> {
  const changedRowCount = await executor.run(
    `UPDATE map_areas SET status = 'ready', failure = NULL, downloaded_at = ?
     WHERE id = ? AND status = 'downloading'`,
    [downloadedAt, area.id],
  );
  if (changedRowCount === 0) return;
  await executor.run(
    `UPDATE map_areas SET status = 'deleting'
     WHERE source_id = ? AND rowid < (SELECT rowid FROM map_areas WHERE id = ?)`,
    [area.sourceId, area.id],
  );
}

export async function failMapArea(
  executor: SqlExecutor,
  areaId: string,
  failure: DownloadFailure,
): Promise<void> {
  await executor.run(
    `UPDATE map_areas SET status = 'failed', failure = ? WHERE id = ? AND status = 'downloading'`,
    [failure, areaId],
  );
}

export async function requeueMapArea(executor: SqlExecutor, areaId: string): Promise<void> {
  await executor.run(
    `UPDATE map_areas SET status = 'downloading' WHERE id = ? AND status = 'failed'`,
    [areaId],
  );
}

/** A cancelled retry returns to `failed` and keeps its tiles; a first attempt is deleted. */
export async function cancelMapArea(executor: SqlExecutor, areaId: string): Promise<void> {
  await executor.run(
    `UPDATE map_areas SET status = iif(failure IS NULL, 'deleting', 'failed'),
       failure = 'incomplete'
     WHERE id = ? AND status = 'downloading'`,
    [areaId],
  );
}

export async function markMapAreaForDeletion(executor: SqlExecutor, areaId: string): Promise<void> {
  await executor.run(`UPDATE map_areas SET status = 'deleting' WHERE id = ?`, [areaId]);
}

export async function deleteMapAreaRow(executor: SqlExecutor, areaId: string): Promise<void> {
  await executor.run('DELETE FROM map_areas WHERE id = ?', [areaId]);
}
