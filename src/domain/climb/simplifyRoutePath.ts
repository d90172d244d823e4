import { getElement } from '../geo/getElement';
import { memoizeByReference } from '../geo/memoizeByReference';
import { getPathDistancesM } from '../geo/pathDistance';
import { hasUntracedSegment, setUntracedFromPrev } from '../route/path';
import type { PathPoint, Route } from '../route/route';
import { simplifyToPointCount } from './simplifyToPointCount';

const MAX_SHAPE_POINT_COUNT = 400;
/** Evenly spaced points keep the elevation profile of a section that is straight on the map. */
const PROFILE_POINT_COUNT = 60;

export interface MeasuredPathPoint extends PathPoint {
  /** Metres along the unsimplified route. */
  distanceM: number;
}

function listShapeIndexes(path: PathPoint[]): number[] {
  const points = path.map(({ lat, lon }, index) => ({ lat, lon, index }));
  return simplifyToPointCount(points, MAX_SHAPE_POINT_COUNT).map(({ index }) => index);
}

/** Returns a path of under 1,000 points that keeps the route's shape, profile and route points. */
export const simplifyRoutePath = memoizeByReference((route: Route): MeasuredPathPoint[] => {
  const { path, routePoints } = route;
  if (path.length === 0) return [];
  const profileIndexes = Array.from({ length: PROFILE_POINT_COUNT }, (_, sampleIndex) =>
    Math.floor((sampleIndex * path.length) / PROFILE_POINT_COUNT),
  );
  const routePointIndexes = routePoints.map(({ pathIndex }) => pathIndex);
  const indexes = [
    ...new Set([...listShapeIndexes(path), ...profileIndexes, ...routePointIndexes]),
  ];
  indexes.sort((left, right) => left - right);

  const distancesM = getPathDistancesM(path);
  return indexes.map((pathIndex, index) => {
    const replacedPoints = path.slice((indexes[index - 1] ?? 0) + 1, pathIndex + 1);
    return {
      ...setUntracedFromPrev(getElement(path, pathIndex), hasUntracedSegment(replacedPoints)),
      distanceM: getElement(distancesM, pathIndex),
    };
  });
});
