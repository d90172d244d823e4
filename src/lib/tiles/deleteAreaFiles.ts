import { deleteMapAreaRow, listMapAreaSpans } from '../../db/mapAreaRepository';
import { deleteTileFileRows, releaseTileFiles } from '../../db/tileFileRepository';
import { getTilePath } from '../../domain/tiles/tile';
import { iterateTileBatches } from '../../domain/tiles/tileSpans';
import type { DownloadDependencies } from './downloadDependencies';

/** Deleting files blocks the JavaScript thread, so a batch is small. */
const BATCH_TILE_COUNT = 24;

/**
 * Deletes an area, its places and the tiles that no other area needs. A file stops counting as
 * saved before it is deleted, so an interrupted call is safe to repeat.
 */
export async function deleteAreaFiles(
  { services, database }: DownloadDependencies,
  areaId: string,
): Promise<void> {
  const spans = await listMapAreaSpans(database, areaId);
  for (const tiles of iterateTileBatches(spans, BATCH_TILE_COUNT)) {
    const files = await releaseTileFiles(database, areaId, tiles);
    if (files.length === 0) continue;
    await services.files.deleteFiles(files.map(getTilePath));
    await deleteTileFileRows(database, files);
  }
  await deleteMapAreaRow(database, areaId);
}
