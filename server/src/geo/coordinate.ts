import CheapRuler from 'cheap-ruler';

/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];

export const JAPAN_BOUNDING_BOX: BoundingBox = [122, 20, 154, 46];

export function isInJapan({ lat, lon }: Coordinate): boolean {
  const [west, south, east, north] = JAPAN_BOUNDING_BOX;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  return new CheapRuler(from.lat, 'meters').distance([from.lon, from.lat], [to.lon, to.lat]);
}
