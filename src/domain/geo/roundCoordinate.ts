import type { Coordinate } from './coordinate';

/** Rounds to 5 decimal places, which is about 1 m and halves the size of a path as JSON. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}
