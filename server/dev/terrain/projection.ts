import { pointToTileFraction } from '@mapbox/tilebelt';

import type { Coordinate } from '../../src/geo/coordinate';

/** The width of the Web Mercator world at the demo area's latitude, 36.3°. */
export const WORLD_WIDTH_M = 32_297_000;

/** Metres east and south of the Web Mercator origin, true to scale in the demo area. */
export interface PlanePoint {
  x: number;
  y: number;
}

export function projectToPlane({ lat, lon }: Coordinate): PlanePoint {
  const [x, y] = pointToTileFraction(lon, lat, 0);
  return { x: x * WORLD_WIDTH_M, y: y * WORLD_WIDTH_M };
}
