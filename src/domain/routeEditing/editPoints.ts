import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import type { PlacePoint } from '../place/placePoint';
import { getPlaceLabel } from '../route/landmarks';
import type { Route, RoutePoint } from '../route/route';
import { getRouteLegs, recomputeRoute } from '../route/routeLegs';
import { createRoutePoint } from '../route/routePoint';
import { connectStops, copyLeg, reconnectStops } from './connectStops';
import {
  isSamePosition,
  joinStops,
  replaceApproach,
  splitIntoStops,
  type RouteStop,
} from './routeStops';

export type NewPoint = Coordinate | PlacePoint;

function createStop(route: Route, target: NewPoint): RouteStop {
  const label = 'id' in target ? getPlaceLabel(target) : {};
  // An imported route passes beside a place, not through it. A second visit uses the same spot.
  const earlierVisit = route.routePoints.find(({ placeId }) => placeId === label.placeId);
  const { lat, lon } = earlierVisit ?? target;
  return {
    point: createRoutePoint(0, { ...label, lat, lon }),
    approach: [{ lat, lon, elevationM: label.elevationM ?? null }],
  };
}

/** Adds a point at `seq`, by default last. Returns `route` when it repeats a neighbouring point. */
export function insertPoint(route: Route, target: NewPoint, seq = route.routePoints.length): Route {
  const stop = createStop(route, target);
  const neighbors = route.routePoints.slice(Math.max(seq - 1, 0), seq + 1);
  if (neighbors.some((point) => isSamePosition(point, stop.point))) return route;
  const stops = splitIntoStops(route);
  stops.splice(seq, 0, stop);
  return joinStops(reconnectStops(route, stops));
}

/** Appends another visit to the route point `seq`, as for the end of a loop. */
export function revisitPoint(route: Route, seq: number): Route {
  const stops = splitIntoStops(route);
  const { point, approach } = getElement(stops, seq);
  const visit = { point: { ...point, isOvernightStop: false }, approach };
  return joinStops([...stops, connectStops(route, getElement(stops, -1), visit)]);
}

/** Removes a point and its two legs, and joins its neighbours directly. */
export function removePoint(route: Route, seq: number): Route {
  const stops = splitIntoStops(route);
  const [previous, next] = [stops[seq - 1], stops[seq + 1]];
  if (!previous || !next || !isSamePosition(previous.point, next.point)) {
    stops.splice(seq, 1);
    return joinStops(reconnectStops(route, stops));
  }
  // The point was a turnaround, so the visits before and after it become one.
  const isOvernightStop = previous.point.isOvernightStop || next.point.isOvernightStop;
  stops.splice(seq - 1, 3, { ...previous, point: { ...previous.point, isOvernightStop } });
  return joinStops(stops);
}

/** Removes an inner point but keeps the path through it, so that its two legs become one. */
export function mergeLegsAtPoint(route: Route, seq: number): Route {
  const stops = splitIntoStops(route);
  const [removed, next] = [getElement(stops, seq), getElement(stops, seq + 1)];
  const isOverwritten =
    removed.point.isStandardMinOverwritten || next.point.isStandardMinOverwritten;
  const totalMin = removed.point.standardMinFromPrev + next.point.standardMinFromPrev;
  const approach = [...removed.approach, ...next.approach];
  stops.splice(seq, 2, replaceApproach(next, approach, isOverwritten ? totalMin : null));
  return joinStops(stops);
}

export function movePoint(route: Route, fromSeq: number, toSeq: number): Route {
  const stops = splitIntoStops(route);
  stops.splice(toSeq, 0, ...stops.splice(fromSeq, 1));
  return joinStops(reconnectStops(route, stops));
}

export function canReturnSameWay({ routePoints }: Route): boolean {
  const [first, last] = [routePoints[0], routePoints.at(-1)];
  return first !== undefined && last !== undefined && !isSamePosition(first, last);
}

/** Appends every leg in reverse. Overnight stops are not repeated. */
export function returnSameWay(route: Route): Route {
  const returnStops = getRouteLegs(route).map((leg) => {
    const stop = { point: { ...leg.from, isOvernightStop: false }, approach: [] };
    return copyLeg(route, leg, stop, true);
  });
  return joinStops([...splitIntoStops(route), ...returnStops.reverse()]);
}

/** A new name replaces the English name too, which belonged to the old one. */
export function labelPoint(
  route: Route,
  seq: number,
  { name, kind }: Partial<Pick<RoutePoint, 'name' | 'kind'>>,
): Route {
  const point = { ...getElement(route.routePoints, seq) };
  if (name !== undefined) Object.assign(point, { name, englishName: null });
  if (kind !== undefined) point.kind = kind;
  const routePoints = route.routePoints.map((other) => (other.seq === seq ? point : other));
  return recomputeRoute({ ...route, routePoints });
}
