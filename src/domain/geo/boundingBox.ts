import type { BoundingBox, Coordinate } from './coordinate';
import { createRuler } from './geometry';

/** Throws a RangeError when `coordinates` is empty. */
export function getBoundingBox(coordinates: readonly Coordinate[]): BoundingBox {
  if (coordinates.length === 0) {
    throw new RangeError('coordinates must contain at least 1 element, received 0');
  }
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of coordinates) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function getBoundingBoxCenter([west, south, east, north]: BoundingBox): Coordinate {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function expandBoundingBox(bbox: BoundingBox, marginM: number): BoundingBox {
  return createRuler(getBoundingBoxCenter(bbox).lat).bufferBBox(bbox, marginM);
}

export function containsCoordinate(
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Coordinate,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
