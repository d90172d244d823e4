import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Logger } from 'pino';

import { statIfExists } from '../../files/statIfExists';
import type { TileCoordinate, TileLoader } from './tileProvider';

const MAX_TILE_AGE_MS = 90 * 86_400_000;
/** The share of `maxBytes` that an eviction frees, and that is written before the next one. */
const EVICTION_RATIO = 0.1;
/** An empty file, which records a missing tile, still uses an inode and a directory entry. */
const MIN_FILE_BYTES = 1024;

interface TileCacheOptions {
  directory: string;
  maxBytes: number;
  logger: Logger;
}

/**
 * Wraps `loadTile` in a disk cache that processes can share. Simultaneous requests for one tile
 * share one load, and the oldest tiles are evicted to stay within `maxBytes`.
 */
export function cacheTilesOnDisk(
  loadTile: TileLoader,
  { directory, maxBytes, logger }: TileCacheOptions,
): TileLoader {
  const pendingLoads = new Map<string, Promise<Buffer | null>>();
  let bytesUntilEviction = 0;

  async function readOrLoadTile(tile: TileCoordinate, filePath: string): Promise<Buffer | null> {
    const stats = await statIfExists(filePath);
    if (!stats) return loadAndStoreTile(tile, filePath);
    const cachedPng = stats.size > 0 ? await readFile(filePath) : null;
    if (Date.now() - stats.mtimeMs < MAX_TILE_AGE_MS) return cachedPng;
    return loadAndStoreTile(tile, filePath).catch((error: unknown) => {
      logger.warn({ err: error }, 'Tile refresh failed; serving the expired tile');
      return cachedPng;
    });
  }

  async function loadAndStoreTile(tile: TileCoordinate, filePath: string): Promise<Buffer | null> {
    const png = await loadTile(tile);
    await storeTile(filePath, png ?? Buffer.alloc(0)).catch((error: unknown) =>
      logger.error({ err: error }, 'Tile cache write failed'),
    );
    return png;
  }

  async function storeTile(filePath: string, bytes: Buffer): Promise<void> {
    await mkdir(path.dirname(filePath), { recursive: true });
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);

    bytesUntilEviction -= Math.max(bytes.length, MIN_FILE_BYTES);
    if (bytesUntilEviction > 0) return;
    bytesUntilEviction = maxBytes * EVICTION_RATIO;
    evictOldestFiles(directory, maxBytes * (1 - EVICTION_RATIO)).catch((error: unknown) =>
      logger.error({ err: error }, 'Tile cache eviction failed'),
    );
  }

  return (tile) => {
    const filePath = path.join(directory, `${tile.z}/${tile.x}/${tile.y}.png`);
    const load =
      pendingLoads.get(filePath) ??
      readOrLoadTile(tile, filePath).finally(() => pendingLoads.delete(filePath));
    pendingLoads.set(filePath, load);
    return load;
  };
}

async function evictOldestFiles(directory: string, targetBytes: number): Promise<void> {
  const files = [];
  for (const relativePath of await readdir(directory, { recursive: true })) {
    const filePath = path.join(directory, relativePath);
    const stats = await statIfExists(filePath);
    if (stats?.isFile()) files.push({ filePath, size: stats.size, mtimeMs: stats.mtimeMs });
  }
  let retainedBytes = 0;
  for (const file of files.sort((first, second) => second.mtimeMs - first.mtimeMs)) {
    retainedBytes += Math.max(file.size, MIN_FILE_BYTES);
    if (retainedBytes > targetBytes) await rm(file.filePath, { force: true });
  }
}
