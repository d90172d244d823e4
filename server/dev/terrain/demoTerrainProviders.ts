import { tmpdir } from 'node:os';
import path from 'node:path';

import pLimit from 'p-limit';

import type { ProviderDependencies } from '../../src/context';
import { isInJapan } from '../../src/geo/coordinate';
import type { ElevationProvider } from '../../src/providers/elevation/elevationProvider';
import { cacheTilesOnDisk } from '../../src/providers/tiles/cacheTilesOnDisk';
import type { TileProvider } from '../../src/providers/tiles/tileProvider';
import { projectToPlane } from './projection';
import { renderDemoTile } from './renderDemoTile';
import { sampleElevation } from './sampleElevation';

/** Shared by every dev and test server. Change the suffix when the drawing changes. */
const CACHE_DIRECTORY = path.join(tmpdir(), 'shirube-demo-tiles-2');
const CACHE_MAX_BYTES = 1_000_000_000;

export function createDemoTileProvider({ logger }: ProviderDependencies): TileProvider {
  const limitConcurrency = pLimit(2);
  return {
    credit: { text: 'Demo terrain, not for navigation', url: null },
    meanTileBytes: 75_000,
    loadTile: cacheTilesOnDisk((tile) => limitConcurrency(() => renderDemoTile(tile)), {
      directory: CACHE_DIRECTORY,
      maxBytes: CACHE_MAX_BYTES,
      logger,
    }),
  };
}

export const demoElevationProvider: ElevationProvider = {
  getElevations: async (coordinates) =>
    coordinates.map((coordinate) => {
      if (!isInJapan(coordinate)) return null;
      const { x, y } = projectToPlane(coordinate);
      return Math.round(sampleElevation(x, y));
    }),
};
