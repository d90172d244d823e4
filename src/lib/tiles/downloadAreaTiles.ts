import pLimit from 'p-limit';

import { saveMapAreaProgress } from '../../db/mapAreaRepository';
import {
  insertPendingTileFiles,
  listSavedTileFiles,
  saveTileFiles,
  type SavedTileFile,
} from '../../db/tileFileRepository';
import { MIN_FREE_SPACE_BYTES, type DownloadFailure } from '../../domain/tiles/mapArea';
import { getTilePath, getTileUrl, TILE_LAYERS, type TileFile } from '../../domain/tiles/tile';
import { iterateTileBatches, type TileSpan } from '../../domain/tiles/tileSpans';
import { DAY_MS } from '../../domain/time/instant';
import type { DownloadDependencies } from './downloadDependencies';

export const DOWNLOAD_CONCURRENCY = 8;

/** One batch shares a free-space check and a database write. */
const BATCH_TILE_COUNT = 48;
/** Trails and footprints change, so a new download does not reuse an older file. */
const MAX_REUSED_FILE_AGE_MS = 90 * DAY_MS;

export interface TileTotals {
  /** Includes the files that were already saved. */
  savedFileCount: number;
  sizeBytes: number;
  downloadedFileCount: number;
}

export type DownloadOutcome = 'complete' | 'interrupted' | DownloadFailure;

export interface TileDownload {
  areaId: string;
  spans: TileSpan[];
  signal: AbortSignal;
  onProgress(totals: TileTotals): void;
}

/** Attempts each missing or outdated file of an area once, lowest zoom first. A failed file is skipped. */
export async function downloadAreaTiles(
  { services, database }: DownloadDependencies,
  { areaId, spans, signal, onProgress }: TileDownload,
): Promise<DownloadOutcome> {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
  const totals = { savedFileCount: 0, sizeBytes: 0, downloadedFileCount: 0 };
  const minCachedAt = services.clock.now() - MAX_REUSED_FILE_AGE_MS;
  let firstFailure: PromiseRejectedResult | undefined;

  function countFile({ sizeBytes }: SavedTileFile): void {
    totals.savedFileCount += 1;
    totals.sizeBytes += sizeBytes;
  }

  async function downloadFile(file: TileFile): Promise<SavedTileFile[]> {
    if (signal.aborted) return [];
    const url = getTileUrl(services.api.baseUrl, file);
    const sizeBytes = await services.files.downloadPng(url, getTilePath(file));
    const savedFile = { ...file, sizeBytes };
    countFile(savedFile);
    totals.downloadedFileCount += 1;
    if (totals.downloadedFileCount % DOWNLOAD_CONCURRENCY === 0) onProgress(totals);
    return [savedFile];
  }

  /** Returns the number of files that were saved. */
  async function downloadFiles(files: TileFile[]): Promise<number> {
    await insertPendingTileFiles(database, files);
    const results = await Promise.allSettled(
      files.map((file) => limitConcurrency(downloadFile, file)),
    );
    firstFailure ??= results.find((result) => result.status === 'rejected');
    const savedFiles = results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value : [],
    );
    await database.runTransaction(async (transaction) => {
      await saveTileFiles(transaction, savedFiles, services.clock.now());
      await saveMapAreaProgress(transaction, areaId, totals);
    });
    return savedFiles.length;
  }

  for (const tiles of iterateTileBatches(spans, BATCH_TILE_COUNT)) {
    if (signal.aborted) break;
    const savedFiles = await listSavedTileFiles(database, tiles, minCachedAt);
    savedFiles.forEach(countFile);
    const savedPaths = new Set(savedFiles.map(getTilePath));
    const missingFiles = tiles
      .flatMap((tile) => TILE_LAYERS.map((layer) => ({ ...tile, layer })))
      .filter((file) => !savedPaths.has(getTilePath(file)));
    if (missingFiles.length === 0) continue;

    if ((await services.files.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES) return 'lowStorage';
    const downloadedCount = await downloadFiles(missingFiles);
    // A whole batch fails only when the server is down, so the other batches would fail too.
    if (downloadedCount === 0 && savedFiles.length === 0) break;
  }

  await saveMapAreaProgress(database, areaId, totals);
  if (signal.aborted) return 'interrupted';
  if (!firstFailure) return 'complete';
  console.warn(`Area ${areaId} has missing tiles. The first error:`, firstFailure.reason);
  return 'incomplete';
}
