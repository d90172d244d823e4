import type { ApiSchema } from '../../api/api';
import { simplifyRoutePath } from '../../domain/climb/simplifyRoutePath';
import { getElement } from '../../domain/geo/getElement';
import { roundCoordinate } from '../../domain/geo/roundCoordinate';
import type { Route } from '../../domain/route/route';
import { getRoutePointDistancesM } from '../../domain/route/routeProfile';

/** Rounds to about 1 m, which halves the request. */
function roundPoint(point: ApiSchema<'ClimbRoute'>['path'][number]) {
  return {
    ...roundCoordinate(point),
    elevationM: point.elevationM === null ? null : Math.round(point.elevationM),
    distanceM: Math.round(point.distanceM),
  };
}

export function buildClimbRoute(route: Route, revision: number): ApiSchema<'ClimbRoute'> {
  const distancesM = getRoutePointDistancesM(route);
  return {
    revision,
    path: simplifyRoutePath(route).map((point) => ({ ...point, ...roundPoint(point) })),
    points: route.routePoints.map((point) => ({
      ...roundPoint({ ...point, distanceM: getElement(distancesM, point.seq) }),
      name: point.name,
      englishName: point.englishName,
      kind: point.kind,
      standardMinFromPrev: point.standardMinFromPrev,
      isOvernightStop: point.isOvernightStop,
    })),
  };
}
