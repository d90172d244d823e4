import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { setUntracedFromPrev } from '../route/path';
import {
  MAX_PATH_POINT_COUNT,
  MAX_ROUTE_POINT_COUNT,
  type PathPoint,
  type Route,
  type RoutePoint,
} from '../route/route';
import { recomputeRoute } from '../route/routeLegs';

/** A route point with the path that leads to it. Edits rearrange these and join them again. */
export interface RouteStop {
  point: RoutePoint;
  /** The path after the previous route point. Its last element is at `point`. */
  approach: PathPoint[];
}

/** An edit that would take a route past one of its size limits. */
export class RouteLimitError extends RangeError {
  readonly limit: 'routePoints' | 'pathPoints';

  constructor(limit: RouteLimitError['limit'], maxCount: number, count: number) {
    super(`A route can have at most ${maxCount} ${limit}, received ${count}`);
    this.name = 'RouteLimitError';
    this.limit = limit;
  }
}

export function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function splitIntoStops({ routePoints, path }: Route): RouteStop[] {
  return routePoints.map((point) => ({
    point,
    approach: path.slice((routePoints[point.seq - 1]?.pathIndex ?? -1) + 1, point.pathIndex + 1),
  }));
}

/** Drops the first stop's approach. Throws a RouteLimitError when the route would be too large. */
export function joinStops(stops: RouteStop[]): Route {
  if (stops.length > MAX_ROUTE_POINT_COUNT) {
    throw new RouteLimitError('routePoints', MAX_ROUTE_POINT_COUNT, stops.length);
  }
  const path: PathPoint[] = [];
  const routePoints = stops.map(({ point, approach }, seq) => {
    if (seq === 0) path.push(setUntracedFromPrev(getElement(approach, -1), false));
    else for (const pathPoint of approach) path.push(pathPoint);
    return { ...point, pathIndex: path.length - 1 };
  });
  if (path.length > MAX_PATH_POINT_COUNT) {
    throw new RouteLimitError('pathPoints', MAX_PATH_POINT_COUNT, path.length);
  }
  return recomputeRoute({ path, routePoints });
}

/** Returns `stop` on a new approach. A null `overwrittenMin` computes the time from that path. */
export function replaceApproach(
  { point }: RouteStop,
  approach: PathPoint[],
  overwrittenMin: number | null,
): RouteStop {
  return {
    point: {
      ...point,
      standardMinFromPrev: overwrittenMin ?? 0,
      isStandardMinOverwritten: overwrittenMin !== null,
    },
    approach,
  };
}
