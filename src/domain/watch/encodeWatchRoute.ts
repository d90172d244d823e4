import { simplifyToPointCount } from '../climb/simplifyToPointCount';
import type { PathPoint, Route } from '../route/route';
import { encodeCoordinate, WATCH_PROTOCOL_VERSION, type WatchRoute } from './watchMessages';

/** Keeps the JSON within the 100 kB of a data item. */
const MAX_POINT_COUNT = 3000;

/** A simplified segment is untraced when any segment that it replaces is. */
function findUntracedIndexes(path: PathPoint[], simplifiedPath: PathPoint[]): number[] {
  const indexes = new Set<number>();
  let simplifiedIndex = 0;
  for (const point of path) {
    if (point.isUntracedFromPrev) indexes.add(simplifiedIndex);
    if (point === simplifiedPath[simplifiedIndex]) simplifiedIndex++;
  }
  return [...indexes];
}

export function encodeWatchRoute(
  climbId: string,
  route: Route | null,
  mapCredit: string,
): WatchRoute {
  const { path = [], routePoints = [] } = route ?? {};
  const simplifiedPath = simplifyToPointCount(path, MAX_POINT_COUNT);
  return {
    version: WATCH_PROTOCOL_VERSION,
    climbId,
    path: simplifiedPath.map(encodeCoordinate),
    untracedIndexes: findUntracedIndexes(path, simplifiedPath),
    routePoints: routePoints.map(encodeCoordinate),
    mapCredit,
  };
}
