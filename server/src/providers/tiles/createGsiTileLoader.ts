import path from 'node:path';

import pLimit from 'p-limit';
import { z } from 'zod';

import type { ProviderDependencies } from '../../context';
import { type Environment, httpUrlSchema, parseEnvironment } from '../../environment';
import { cacheTilesOnDisk } from './cacheTilesOnDisk';
import type { TileCoordinate, TileLoader } from './tileProvider';

const MAX_PENDING_REQUEST_COUNT = 1000;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_END_CHUNK = Buffer.from('0000000049454e44ae426082', 'hex');

const environmentSchema = z.object({
  GSI_URL: httpUrlSchema.default('https://cyberjapandata.gsi.go.jp/xyz'),
  GSI_CONCURRENCY: z.coerce.number().int().min(1).default(6),
  GSI_TIMEOUT_MS: z.coerce.number().int().min(1).default(8000),
});

interface GsiLayer {
  name: 'std' | 'dem_png';
  /** The layer's share of `config.tileCacheMaxBytes`. */
  cacheRatio: number;
}

/** Loads one layer of GSI (国土地理院) tiles through the disk cache. */
export function createGsiTileLoader(
  layer: GsiLayer,
  environment: Environment,
  { config, logger }: ProviderDependencies,
): TileLoader {
  const settings = parseEnvironment(environmentSchema, environment);
  const limitConcurrency = pLimit(settings.GSI_CONCURRENCY);

  async function fetchTile({ z, x, y }: TileCoordinate): Promise<Buffer | null> {
    const response = await fetch(`${settings.GSI_URL}/${layer.name}/${z}/${x}/${y}.png`, {
      signal: AbortSignal.timeout(settings.GSI_TIMEOUT_MS),
    });
    const body = Buffer.from(await response.arrayBuffer());
    // GSI has no tiles over the open sea.
    if (response.status === 404) return null;
    if (!response.ok) throw new Error(`GSI answered with status ${response.status}`);
    if (!isCompletePng(body)) throw new Error(`GSI sent an incomplete PNG of ${body.length} bytes`);
    return body;
  }

  async function loadTile(tile: TileCoordinate): Promise<Buffer | null> {
    if (limitConcurrency.pendingCount >= MAX_PENDING_REQUEST_COUNT) {
      throw new Error(`${MAX_PENDING_REQUEST_COUNT} GSI requests are already waiting`);
    }
    return limitConcurrency(() =>
      fetchTile(tile).catch((error: unknown) => {
        logger.warn({ err: error }, 'GSI request failed; retrying once');
        return fetchTile(tile);
      }),
    );
  }

  return cacheTilesOnDisk(loadTile, {
    directory: path.join(config.tileCacheDirectory, layer.name),
    maxBytes: config.tileCacheMaxBytes * layer.cacheRatio,
    logger,
  });
}

function isCompletePng(bytes: Buffer): boolean {
  return (
    bytes.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE) &&
    bytes.subarray(-PNG_END_CHUNK.length).equals(PNG_END_CHUNK)
  );
}
