import type { Coordinate } from './coordinate';
import { createRuler } from './geometry';
import { memoizeByReference } from './memoizeByReference';

/** Creating a ruler costs more than using it. Within this range its error in Japan is 0.002%. */
const RULER_RANGE_DEG = 0.001;

/** Returns a faster `getDistanceM` for a series of segments that lie near each other. */
export function createSegmentMeasurer(): (from: Coordinate, to: Coordinate) => number {
  let rulerLat = 0;
  let ruler = createRuler(rulerLat);
  return (from, to) => {
    const lat = (from.lat + to.lat) / 2;
    if (Math.abs(lat - rulerLat) > RULER_RANGE_DEG) {
      rulerLat = lat;
      ruler = createRuler(lat);
    }
    const eastM = (to.lon - from.lon) * ruler.kx;
    const northM = (to.lat - from.lat) * ruler.ky;
    return Math.sqrt(eastM * eastM + northM * northM);
  };
}

/** Returns the distance along `path` from its start to each of its points. */
export const getPathDistancesM = memoizeByReference(
  (path: readonly Coordinate[]): readonly number[] => {
    const measureSegmentM = createSegmentMeasurer();
    let distanceM = 0;
    return path.map(
      (point, index) => (distanceM += measureSegmentM(path[index - 1] ?? point, point)),
    );
  },
);

export function getPathLengthM(path: readonly Coordinate[]): number {
  return getPathDistancesM(path)[path.length - 1] ?? 0;
}
