import type { Coordinate } from '../geo/coordinate';
import { simplifyPath } from '../geo/simplifyPath';

const INITIAL_TOLERANCE_M = 4;

/** Simplifies `path` with a doubling tolerance until at most `maxPointCount` (2 or more) remain. */
export function simplifyToPointCount<Point extends Coordinate>(
  path: Point[],
  maxPointCount: number,
): Point[] {
  let toleranceM = INITIAL_TOLERANCE_M;
  let points = simplifyPath(path, toleranceM);
  while (points.length > maxPointCount) {
    toleranceM *= 2;
    points = simplifyPath(points, toleranceM);
  }
  return points;
}
