import type { Route } from '../route/route';
import { getRouteLegs } from '../route/routeLegs';

/** On a shorter leg, the trail rarely strays the 100 m from a straight line that raise an alert. */
const MIN_LONG_LEG_DISTANCE_M = 300;

export function countLongUntracedLegs(route: Route): number {
  return getRouteLegs(route).filter(
    (leg) => leg.hasUntracedSegment && leg.distanceM >= MIN_LONG_LEG_DISTANCE_M,
  ).length;
}
