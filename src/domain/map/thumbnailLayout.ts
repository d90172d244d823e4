import { getBoundingBox } from '../geo/boundingBox';
import type { Coordinate } from '../geo/coordinate';
import { simplifyPath } from '../geo/simplifyPath';
import { getTileZoom, MIN_TILE_ZOOM, type Tile } from '../tiles/tile';
import { listBoxSpans, listTiles } from '../tiles/tileSpans';
import {
  calculateMetersPerPoint,
  createScreenProjection,
  fitCamera,
  getViewportBounds,
  projectToWorld,
  TILE_SIZE_PT,
  type ScreenPoint,
  type Size,
} from './viewport';

const PATH_SIZE_FRACTION = 0.76;
const MAX_THUMBNAIL_ZOOM = 14;
/** A smaller scale would need too many tiles, so it shows the line alone. */
const MIN_TILED_ZOOM = MIN_TILE_ZOOM - 2;

export interface ThumbnailTile {
  tile: Tile;
  frame: Size & { left: number; top: number };
}

/** Fits `path` in `size`, and positions the tiles behind it. Returns null for an empty path. */
export function layOutThumbnail(
  path: Coordinate[],
  size: Size,
): { points: ScreenPoint[]; tiles: ThumbnailTile[] } | null {
  if (path.length === 0) return null;
  const { center, zoom: fittedZoom } = fitCamera(getBoundingBox(path), {
    width: size.width * PATH_SIZE_FRACTION,
    height: size.height * PATH_SIZE_FRACTION,
  });
  const zoom = Math.min(fittedZoom, MAX_THUMBNAIL_ZOOM);
  const viewport = { center, zoom, ...size };

  // One level finer than the camera, for sharp tiles on a dense screen.
  const z = getTileZoom(zoom + 1);
  const spans =
    zoom < MIN_TILED_ZOOM
      ? []
      : listBoxSpans(getViewportBounds(viewport), { minZoom: z, maxZoom: z });
  const tileSizePt = TILE_SIZE_PT * 2 ** (zoom - z);
  const worldCenter = projectToWorld(center, zoom);
  // Whole points leave no seam between tiles.
  const getLeft = (x: number) => Math.round(x * tileSizePt - worldCenter.x + size.width / 2);
  const getTop = (y: number) => Math.round(y * tileSizePt - worldCenter.y + size.height / 2);

  return {
    points: simplifyPath(path, calculateMetersPerPoint(viewport) / 2).map(
      createScreenProjection(viewport),
    ),
    tiles: listTiles(spans).map((tile) => {
      const [left, top] = [getLeft(tile.x), getTop(tile.y)];
      const [width, height] = [getLeft(tile.x + 1) - left, getTop(tile.y + 1) - top];
      return { tile, frame: { left, top, width, height } };
    }),
  };
}
