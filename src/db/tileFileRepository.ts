import type { Tile, TileFile, TileLayer } from '../domain/tiles/tile';
import type { TileSpan } from '../domain/tiles/tileSpans';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

export interface SavedTileFile extends TileFile {
  sizeBytes: number;
}

export interface LayerUsage {
  layer: TileLayer;
  fileCount: number;
  sizeBytes: number;
}

const FILE_KEY_FROM_JSON = `value ->> 'z', value ->> 'x', value ->> 'y', value ->> 'layer'`;

/** CROSS JOIN makes SQLite search the index for each span. */
const SAVED_BASE_FILES_IN_SPANS = `json_each(?) CROSS JOIN tile_files
  ON z = value ->> 'z' AND x = value ->> 'x' AND y BETWEEN value ->> 'minY' AND value ->> 'maxY'
  WHERE layer = 'base' AND size_bytes IS NOT NULL`;

/** Returns the files of `tiles`, of any layer, that were saved at or after `minCachedAt`. */
export function listSavedTileFiles(
  executor: SqlExecutor,
  tiles: Tile[],
  minCachedAt: Instant,
): Promise<SavedTileFile[]> {
  return executor.getAll(
    `SELECT z, x, y, layer, size_bytes AS sizeBytes FROM json_each(?) CROSS JOIN tile_files
     ON z = value ->> 'z' AND x = value ->> 'x' AND y = value ->> 'y'
     WHERE size_bytes IS NOT NULL AND cached_at >= ?`,
    [JSON.stringify(tiles), minCachedAt],
  );
}

export function listSavedBaseTiles(executor: SqlExecutor, spans: TileSpan[]): Promise<Tile[]> {
  return executor.getAll(`SELECT z, x, y FROM ${SAVED_BASE_FILES_IN_SPANS}`, [
    JSON.stringify(spans),
  ]);
}

export async function countSavedBaseTiles(
  executor: SqlExecutor,
  spans: TileSpan[],
): Promise<number> {
  const [row] = await executor.getAll<{ tileCount: number }>(
    `SELECT count(*) AS tileCount FROM ${SAVED_BASE_FILES_IN_SPANS}`,
    [JSON.stringify(spans)],
  );
  return row?.tileCount ?? 0;
}

export async function insertPendingTileFiles(
  executor: SqlExecutor,
  files: TileFile[],
): Promise<void> {
  await executor.run(
    `INSERT OR IGNORE INTO tile_files (z, x, y, layer)
     SELECT ${FILE_KEY_FROM_JSON} FROM json_each(?)`,
    [JSON.stringify(files)],
  );
}

export async function saveTileFiles(
  executor: SqlExecutor,
  files: SavedTileFile[],
  cachedAt: Instant,
): Promise<void> {
  await executor.run(
    `INSERT OR REPLACE INTO tile_files (z, x, y, layer, size_bytes, cached_at)
     SELECT ${FILE_KEY_FROM_JSON}, value ->> 'sizeBytes', ? FROM json_each(?)`,
    [cachedAt, JSON.stringify(files)],
  );
}

/** Makes the files of `tiles` that no other area needs pending again, and returns them. */
export function releaseTileFiles(
  executor: SqlExecutor,
  areaId: string,
  tiles: Tile[],
): Promise<TileFile[]> {
  return executor.getAll(
    `UPDATE tile_files SET size_bytes = NULL
     WHERE (z, x, y) IN (SELECT value ->> 'z', value ->> 'x', value ->> 'y' FROM json_each(?))
       AND NOT EXISTS (
         SELECT 1 FROM map_area_spans AS span WHERE span.area_id <> ? AND span.z = tile_files.z
           AND span.x = tile_files.x AND tile_files.y BETWEEN span.min_y AND span.max_y)
     RETURNING z, x, y, layer`,
    [JSON.stringify(tiles), areaId],
  );
}

export async function deleteTileFileRows(executor: SqlExecutor, files: TileFile[]): Promise<void> {
  await executor.run(
    `DELETE FROM tile_files
     WHERE (z, x, y, layer) IN (SELECT ${FILE_KEY_FROM_JSON} FROM json_each(?))`,
    [JSON.stringify(files)],
  );
}

export async function getLayerUsage(executor: SqlExecutor, layer: TileLayer): Promise<LayerUsage> {
  const [row] = await executor.getAll<Omit<LayerUsage, 'layer'>>(
    `SELECT count(size_bytes) AS fileCount, total(size_bytes) AS sizeBytes
     FROM tile_files WHERE layer = ?`,
    [layer],
  );
  return { layer, fileCount: 0, sizeBytes: 0, ...row };
}
