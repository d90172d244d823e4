import simplify from 'simplify-js';

import type { Coordinate } from './coordinate';
import { createRuler } from './geometry';

/** Returns the points of `path` that keep its shape to within `toleranceM` (Douglas-Peucker). */
export function simplifyPath<Point extends Coordinate>(
  path: readonly Point[],
  toleranceM: number,
): Point[] {
  const { kx, ky } = createRuler(path[0]?.lat ?? 0);
  const planarPoints = path.map((point) => ({ x: point.lon * kx, y: point.lat * ky, point }));
  const retainedPoints = new Set(simplify(planarPoints, toleranceM, true));
  return planarPoints.filter((planar) => retainedPoints.has(planar)).map(({ point }) => point);
}
