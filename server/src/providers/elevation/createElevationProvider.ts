import { pointToTileFraction } from '@mapbox/tilebelt';

import type { ProviderDependencies } from '../../context';
import type { Environment } from '../../environment';
import { type Coordinate, isInJapan } from '../../geo/coordinate';
import { createValidationError } from '../../http/httpError';
import { createGsiTileLoader } from '../tiles/createGsiTileLoader';
import { TILE_SIZE_PX, type TileCoordinate } from '../tiles/tileProvider';
import { decodeElevationTile } from './decodeElevationTile';
import type { ElevationProvider } from './elevationProvider';

/** The highest zoom of `dem_png`: about 8 m a pixel and 2 km a tile. */
const ELEVATION_ZOOM = 14;
const MAX_TILE_COUNT = 256;

interface TileSamples {
  tile: TileCoordinate;
  samples: { coordinateIndex: number; column: number; row: number }[];
}

/** GSI's elevation tiles. */
export function createElevationProvider(
  environment: Environment,
  dependencies: ProviderDependencies,
): ElevationProvider {
  const layer = { name: 'dem_png', cacheRatio: 0.1 } as const;
  const loadTile = createGsiTileLoader(layer, environment, dependencies);

  return {
    async getElevations(coordinates) {
      const groups = groupByTile(coordinates);
      if (groups.length > MAX_TILE_COUNT) {
        throw createValidationError(
          `coordinates must lie in at most ${MAX_TILE_COUNT} elevation tiles, received ${groups.length}`,
        );
      }
      const elevationsM = coordinates.map((): number | null => null);
      await Promise.all(
        groups.map(async ({ tile, samples }) => {
          const png = await loadTile(tile);
          if (!png) return;
          const readElevationM = await decodeElevationTile(png);
          for (const { coordinateIndex, column, row } of samples) {
            elevationsM[coordinateIndex] = readElevationM(column, row);
          }
        }),
      );
      return elevationsM;
    },
  };
}

function groupByTile(coordinates: Coordinate[]): TileSamples[] {
  const groupsByKey = new Map<string, TileSamples>();
  coordinates.forEach((coordinate, coordinateIndex) => {
    if (!isInJapan(coordinate)) return;
    const [x, y] = pointToTileFraction(coordinate.lon, coordinate.lat, ELEVATION_ZOOM);
    const tile = { z: ELEVATION_ZOOM, x: Math.floor(x), y: Math.floor(y) };
    const key = `${tile.x}/${tile.y}`;
    const group = groupsByKey.get(key) ?? { tile, samples: [] };
    group.samples.push({
      coordinateIndex,
      column: Math.floor((x - tile.x) * TILE_SIZE_PX),
      row: Math.floor((y - tile.y) * TILE_SIZE_PX),
    });
    groupsByKey.set(key, group);
  });
  return [...groupsByKey.values()];
}
