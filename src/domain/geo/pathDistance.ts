import type { Coordinate } from './coordinate';
import { getDistanceM } from './geometry';
import { memoizeByReference } from './memoizeByReference';

/** Returns the distance along `path` from its start to each of its points. */
export const getPathDistancesM = memoizeByReference(
  (path: readonly Coordinate[]): readonly number[] => {
    let distanceM = 0;
    return path.map((point, index) => (distanceM += getDistanceM(path[index - 1] ?? point, point)));
  },
);

export function getPathLengthM(path: readonly Coordinate[]): number {
  return getPathDistancesM(path)[path.length - 1] ?? 0;
}
