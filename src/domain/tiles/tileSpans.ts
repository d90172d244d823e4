import { pointToTile } from '@mapbox/tilebelt';

import { expandBoundingBox } from '../geo/boundingBox';
import type { BoundingBox, Coordinate } from '../geo/coordinate';
import { interpolateCoordinate } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import { locateInSeries } from '../geo/series';
import { JAPAN_BOUNDS } from './mapArea';
import type { Tile } from './tile';
import { listZooms, type ZoomRange } from './zoomRange';

const MIN_SAMPLE_SPACING_M = 100;
const MAX_SAMPLE_COUNT = 5000;

/** A vertical run of tiles, with both ends included. A 60,000-tile box is about 500 spans. */
export interface TileSpan {
  z: number;
  x: number;
  minY: number;
  maxY: number;
}

function listSpansAtZoom(bbox: BoundingBox, z: number): TileSpan[] {
  const west = Math.max(bbox[0], JAPAN_BOUNDS[0]);
  const south = Math.max(bbox[1], JAPAN_BOUNDS[1]);
  const east = Math.min(bbox[2], JAPAN_BOUNDS[2]);
  const north = Math.min(bbox[3], JAPAN_BOUNDS[3]);
  if (west > east || south > north) return [];
  const [minX, minY] = pointToTile(west, north, z);
  const [maxX, maxY] = pointToTile(east, south, z);
  return Array.from({ length: maxX - minX + 1 }, (_, index) => ({
    z,
    x: minX + index,
    minY,
    maxY,
  }));
}

/** Returns the tiles that touch the part of `bbox` in Japan, lowest zoom first. */
export function listBoxSpans(bbox: BoundingBox, zoomRange: ZoomRange): TileSpan[] {
  return listZooms(zoomRange).flatMap((z) => listSpansAtZoom(bbox, z));
}

/** Returns the tiles in Japan within `radiusM` of `path`, each once, lowest zoom first. */
export function listCorridorSpans(
  path: Coordinate[],
  radiusM: number,
  zoomRange: ZoomRange,
): TileSpan[] {
  const { maxZoom } = zoomRange;
  const finestSpans = mergeSpans(
    listCorridorBoxes(path, radiusM).flatMap((bbox) => listSpansAtZoom(bbox, maxZoom)),
  );
  return listZooms(zoomRange).flatMap((z) => {
    const shift = maxZoom - z;
    return mergeSpans(
      finestSpans.map(({ x, minY, maxY }) => ({
        z,
        x: x >> shift,
        minY: minY >> shift,
        maxY: maxY >> shift,
      })),
    );
  });
}

/** Returns boxes, at even distances along `path`, that together contain the corridor. */
function listCorridorBoxes(path: Coordinate[], radiusM: number): BoundingBox[] {
  if (path.length === 0) return [];
  const lengthM = getPathLengthM(path);
  const spacingM = Math.max(MIN_SAMPLE_SPACING_M, lengthM / MAX_SAMPLE_COUNT);
  return Array.from({ length: Math.ceil(lengthM / spacingM) + 1 }, (_, index) => {
    const location = locateInSeries(getPathDistancesM(path), index * spacingM);
    const from = getElement(path, location.index);
    const to = path[location.index + 1] ?? from;
    const { lat, lon } = interpolateCoordinate(from, to, location.fraction);
    return expandBoundingBox([lon, lat, lon, lat], radiusM + spacingM / 2);
  });
}

/** Joins the overlapping and adjacent spans of one zoom level. */
function mergeSpans(spans: TileSpan[]): TileSpan[] {
  const mergedSpans: TileSpan[] = [];
  for (const span of [...spans].sort((a, b) => a.x - b.x || a.minY - b.minY)) {
    const last = mergedSpans.at(-1);
    if (last?.x === span.x && span.minY <= last.maxY + 1) {
      last.maxY = Math.max(last.maxY, span.maxY);
    } else {
      mergedSpans.push({ ...span });
    }
  }
  return mergedSpans;
}

export function countTiles(spans: TileSpan[]): number {
  return spans.reduce((tileCount, { minY, maxY }) => tileCount + maxY - minY + 1, 0);
}

/** Yields the tiles of `spans` in arrays of at most `batchSize`, and holds one array at a time. */
export function* iterateTileBatches(spans: TileSpan[], batchSize: number): Generator<Tile[]> {
  let batch: Tile[] = [];
  for (const { z, x, minY, maxY } of spans) {
    for (let y = minY; y <= maxY; y += 1) {
      batch.push({ z, x, y });
      if (batch.length < batchSize) continue;
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

export function listTiles(spans: TileSpan[]): Tile[] {
  return [...iterateTileBatches(spans, Infinity)].flat();
}
