import { getElement } from '../geo/getElement';
import { getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import { locateInSeries } from '../geo/series';
import { reversePath, slicePath } from './path';
import type { Route, RoutePoint } from './route';
import { getRouteLegs, recomputeRoute } from './routeLegs';
import { createRoutePoint } from './routePoint';
import { getRoutePointDistancesM } from './routeProfile';
import { getStandardMinAt } from './routeTime';

/** Returns the part of `route` between two distances. An end inside a leg is an unnamed point. */
export function sliceRoute(route: Route, fromM: number, toM: number): Route {
  const endM = Math.min(toM, getPathLengthM(route.path));
  const path = slicePath(route.path, fromM, endM);
  const pathIndexOffset = locateInSeries(getPathDistancesM(route.path), fromM).index;
  const distancesM = getRoutePointDistancesM(route);
  const getPointDistanceM = ({ seq }: RoutePoint) => getElement(distancesM, seq);
  const findPointAt = (distanceM: number) => route.routePoints[distancesM.indexOf(distanceM)];

  const innerPoints = route.routePoints.filter(
    (routePoint) => getPointDistanceM(routePoint) > fromM && getPointDistanceM(routePoint) < endM,
  );
  const lastLegEnd = route.routePoints.find((routePoint) => getPointDistanceM(routePoint) >= endM);
  const routePoints = [
    createRoutePoint(0, findPointAt(fromM)),
    ...innerPoints.map((point) => createRoutePoint(point.pathIndex - pathIndexOffset, point)),
    createRoutePoint(path.length - 1, {
      isStandardMinOverwritten: lastLegEnd?.isStandardMinOverwritten ?? false,
      ...findPointAt(endM),
    }),
  ];

  // A partial leg keeps its share of an overwritten time.
  const cumulativeMinutes = [fromM, ...innerPoints.map(getPointDistanceM), endM].map((distanceM) =>
    Math.round(getStandardMinAt(route, distanceM)),
  );
  const timedPoints = routePoints.map((routePoint, index) => ({
    ...routePoint,
    standardMinFromPrev: getElement(cumulativeMinutes, index) - (cumulativeMinutes[index - 1] ?? 0),
  }));
  return recomputeRoute({ path, routePoints: timedPoints });
}

export function reverseRoute(route: Route): Route {
  const legs = getRouteLegs(route);
  const routePoints = route.routePoints.map((routePoint) => {
    const leg = legs[routePoint.seq];
    return {
      ...routePoint,
      pathIndex: route.path.length - 1 - routePoint.pathIndex,
      standardMinFromPrev: leg?.reverseStandardMin ?? 0,
      isStandardMinOverwritten: leg?.to.isStandardMinOverwritten ?? false,
    };
  });
  return recomputeRoute({ path: reversePath(route.path), routePoints: routePoints.reverse() });
}
