import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { reversePath, setUntracedFromPrev } from '../route/path';
import type { Route } from '../route/route';
import { getRouteLegs, type RouteLeg } from '../route/routeLegs';
import { isSamePosition, replaceApproach, type RouteStop } from './routeStops';

/** Returns the direction in which `leg` joins `from` to `to`, or null when it joins other points. */
export function getLegDirection(leg: RouteLeg, from: Coordinate, to: Coordinate) {
  if (isSamePosition(leg.to, from) && isSamePosition(leg.from, to)) return 'reverse';
  return isSamePosition(leg.from, from) && isSamePosition(leg.to, to) ? 'forward' : null;
}

/** Returns `stop` with the path and any overwritten time of `leg`, walked in either direction. */
export function copyLeg(
  route: Route,
  leg: RouteLeg,
  stop: RouteStop,
  isReversed: boolean,
): RouteStop {
  const path = route.path.slice(leg.from.pathIndex, leg.to.pathIndex + 1);
  const standardMin = isReversed ? leg.reverseStandardMin : leg.standardMin;
  return replaceApproach(
    stop,
    (isReversed ? reversePath(path) : path).slice(1),
    leg.to.isStandardMinOverwritten ? standardMin : null,
  );
}

/** Returns `to` approached from `from`: along a leg of `route` that joins them, or else straight. */
export function connectStops(route: Route, from: RouteStop, to: RouteStop): RouteStop {
  const end = getElement(to.approach, -1);
  if (isSamePosition(from.point, to.point)) {
    return replaceApproach(to, [setUntracedFromPrev(end, false)], null);
  }
  for (const leg of getRouteLegs(route)) {
    const direction = getLegDirection(leg, from.point, to.point);
    if (direction) return copyLeg(route, leg, to, direction === 'reverse');
  }
  return replaceApproach(to, [setUntracedFromPrev(end, true)], null);
}

/** Connects each of the rearranged `stops` that no longer follows the point it followed in `route`. */
export function reconnectStops(route: Route, stops: RouteStop[]): RouteStop[] {
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (!previous || previous.point === route.routePoints[stop.point.seq - 1]) return stop;
    return connectStops(route, previous, stop);
  });
}
