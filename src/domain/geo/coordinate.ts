/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

export type BoundingBox = [west: number, south: number, east: number, north: number];
