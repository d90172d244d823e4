import {
  countSavedBaseTiles,
  getLayerUsage,
  listSavedBaseTiles,
} from '../../db/tileFileRepository';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import type { Coordinate } from '../../domain/geo/coordinate';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import { FULL_ZOOM_RANGE, MIN_TRAIL_ZOOM } from '../../domain/tiles/mapArea';
import {
  getTilePath,
  getTileZoom,
  MAX_TILE_ZOOM,
  TILE_LAYERS,
  type Tile,
} from '../../domain/tiles/tile';
import {
  countTiles,
  listBoxSpans,
  listCorridorSpans,
  type TileSpan,
} from '../../domain/tiles/tileSpans';
import { listZooms } from '../../domain/tiles/zoomRange';
import type { Core } from '../runtime/core';

const MIN_MEASURED_TILE_COUNT = 20;

export interface ViewportCoverage {
  /** True when every tile on the screen is saved, so the network is not needed. */
  isComplete: boolean;
  /** The zoom levels that are saved at the centre, in ascending order. */
  centerZooms: number[];
}

export interface StorageUsage {
  usedBytes: number;
  freeBytes: number;
  /** Of all layers of a tile; null until enough tiles are saved to measure it. */
  meanTileSizeBytes: number | null;
}

/** Queries on the tiles that are saved, whichever area saved them. */
export function createSavedTiles({ services, database }: Core) {
  async function areAllSaved(spans: TileSpan[]): Promise<boolean> {
    return spans.length > 0 && (await countSavedBaseTiles(database, spans)) === countTiles(spans);
  }

  /** Returns true when the whole path is saved at a zoom level that shows foot trails. */
  async function isRouteSaved({ path }: { path: Coordinate[] }): Promise<boolean> {
    const zoomRange = { minZoom: MIN_TRAIL_ZOOM, maxZoom: MAX_TILE_ZOOM };
    const spans = listCorridorSpans(path, 0, zoomRange);
    for (const zoom of listZooms(zoomRange)) {
      if (await areAllSaved(spans.filter(({ z }) => z === zoom))) return true;
    }
    return false;
  }

  async function getViewportCoverage(viewport: Viewport): Promise<ViewportCoverage> {
    const zoom = getTileZoom(viewport.zoom);
    const [isComplete, centerTiles] = await Promise.all([
      areAllSaved(listBoxSpans(getViewportBounds(viewport), { minZoom: zoom, maxZoom: zoom })),
      listSavedBaseTiles(
        database,
        listBoxSpans(getBoundingBox([viewport.center]), FULL_ZOOM_RANGE),
      ),
    ]);
    return { isComplete, centerZooms: centerTiles.map(({ z }) => z).sort((a, b) => a - b) };
  }

  /** Returns the saved base tiles within `radiusM` of `center`, with their FileStore paths. */
  async function listSavedTiles(
    center: Coordinate,
    radiusM: number,
    zoom: number,
  ): Promise<(Tile & { path: string })[]> {
    const bbox = expandBoundingBox(getBoundingBox([center]), radiusM);
    const spans = listBoxSpans(bbox, { minZoom: zoom, maxZoom: zoom });
    const tiles = await listSavedBaseTiles(database, spans);
    return tiles.map((tile) => ({ ...tile, path: getTilePath({ ...tile, layer: 'base' }) }));
  }

  async function getStorageUsage(): Promise<StorageUsage> {
    const layers = await Promise.all(TILE_LAYERS.map((layer) => getLayerUsage(database, layer)));
    const usedBytes = layers.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    const tileCount = Math.max(...layers.map(({ fileCount }) => fileCount));
    return {
      usedBytes,
      freeBytes: await services.files.getFreeSpaceBytes(),
      meanTileSizeBytes: tileCount < MIN_MEASURED_TILE_COUNT ? null : usedBytes / tileCount,
    };
  }

  return { isRouteSaved, getViewportCoverage, listSavedTiles, getStorageUsage };
}
