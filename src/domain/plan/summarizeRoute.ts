import { simplifyPath } from '../geo/simplifyPath';
import type { Route } from '../route/route';
import { getRouteTotals } from '../route/routeLegs';
import type { RouteOverview } from './plan';

/** The thumbnail's line deviates from the path by at most this fraction of the path's length. */
const THUMBNAIL_TOLERANCE_FRACTION = 1 / 400;

export function summarizeRoute(route: Route): RouteOverview {
  const { distanceM, ascentM, standardMin } = getRouteTotals(route);
  const simplifiedPath = simplifyPath(route.path, distanceM * THUMBNAIL_TOLERANCE_FRACTION);
  return {
    routePointCount: route.routePoints.length,
    distanceM,
    ascentM,
    standardMin,
    thumbnailPath: simplifiedPath.map(({ lat, lon }) => ({ lat, lon })),
  };
}
