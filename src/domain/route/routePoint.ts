import type { Route, RoutePoint } from './route';
import { recomputeRoute } from './routeLegs';

/** Returns an unnamed route point. `recomputeRoute` fills in its `seq`, position and leg time. */
export function createRoutePoint(pathIndex: number, fields: Partial<RoutePoint> = {}): RoutePoint {
  return {
    seq: 0,
    lat: 0,
    lon: 0,
    placeId: null,
    name: null,
    englishName: null,
    kind: null,
    elevationM: null,
    standardMinFromPrev: 0,
    isStandardMinOverwritten: false,
    isOvernightStop: false,
    ...fields,
    pathIndex,
  };
}

function updateRoutePoint(route: Route, seq: number, fields: Partial<RoutePoint>): Route {
  const routePoints = route.routePoints.map((routePoint) =>
    routePoint.seq === seq ? { ...routePoint, ...fields } : routePoint,
  );
  return recomputeRoute({ ...route, routePoints });
}

export function setOvernightStop(route: Route, seq: number, isOvernightStop: boolean): Route {
  return updateRoutePoint(route, seq, { isOvernightStop });
}

/** Sets the time of the leg that ends at `seq`. A null `standardMin` restores the computed time. */
export function overwriteLegTime(route: Route, seq: number, standardMin: number | null): Route {
  return updateRoutePoint(route, seq, {
    standardMinFromPrev: standardMin ?? 0,
    isStandardMinOverwritten: standardMin !== null,
  });
}
