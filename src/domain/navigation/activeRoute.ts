import { createLatestVariantCache } from '../geo/memoizeByReference';
import type { Route } from '../route/route';
import { reverseRoute, sliceRoute } from '../route/sliceRoute';
import type { NavigationState } from './navigationState';

const getCachedReturnRoute = createLatestVariantCache<Route>();

/** Returns the way back from `turnM` along `route`. Repeated calls return the same object. */
export function getReturnRoute(route: Route, turnM: number): Route {
  return getCachedReturnRoute(route, turnM, () => reverseRoute(sliceRoute(route, 0, turnM)));
}

/**
 * Returns the route in force: the planned `route`, or the way back after turning back. A route
 * with fewer than two points has no leg to follow, and gives null.
 */
export function getActiveRoute(route: Route | null, state: NavigationState): Route | null {
  if (!route || route.routePoints.length < 2) return null;
  return state.turnBack ? getReturnRoute(route, state.turnBack.plannedProgress.progressM) : route;
}
