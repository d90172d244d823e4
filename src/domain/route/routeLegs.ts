import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { memoizeByReference } from '../geo/memoizeByReference';
import { getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import { getPathPointAtDistance, hasUntracedSegment } from './path';
import type { Route, RoutePoint } from './route';
import { getRouteProfile } from './routeProfile';
import { getStandardMin } from './standardTime';

export interface RouteTotals {
  distanceM: number;
  ascentM: number;
  descentM: number;
  standardMin: number;
}

export interface RouteLeg extends RouteTotals {
  from: RoutePoint;
  to: RoutePoint;
  /** The time that the path gives, in whole minutes. It ignores an overwritten time. */
  computedStandardMin: number;
  /** The time from `to` back to `from`. An overwritten time scales it in proportion. */
  reverseStandardMin: number;
  /** The position half-way along the leg's path. */
  midpoint: Coordinate;
  hasUntracedSegment: boolean;
}

function roundLegMin(minutes: number): number {
  return Math.max(1, Math.round(minutes));
}

/** Returns the distance, ascent and descent of the leg that ends at route point `toSeq`. */
function measureLeg(route: Route, toSeq: number) {
  const { distancesM, ascentsM, descentsM, sampleIndexes } = getRouteProfile(route);
  const fromIndex = getElement(sampleIndexes, toSeq - 1);
  const toIndex = getElement(sampleIndexes, toSeq);
  const getChange = (series: number[]) =>
    getElement(series, toIndex) - getElement(series, fromIndex);
  const distanceM = getChange(distancesM);
  const ascentM = getChange(ascentsM);
  const descentM = getChange(descentsM);
  const computedStandardMin = roundLegMin(getStandardMin(distanceM, ascentM, descentM));
  return { distanceM, ascentM, descentM, computedStandardMin };
}

function createLeg(route: Route, from: RoutePoint, to: RoutePoint): RouteLeg {
  const { distanceM, ascentM, descentM, computedStandardMin } = measureLeg(route, to.seq);
  const midpointM = getElement(getPathDistancesM(route.path), from.pathIndex) + distanceM / 2;
  const timeScale = to.standardMinFromPrev / computedStandardMin;
  const { lat, lon } = getPathPointAtDistance(route.path, midpointM);
  return {
    from,
    to,
    distanceM,
    ascentM,
    descentM,
    standardMin: to.standardMinFromPrev,
    computedStandardMin,
    reverseStandardMin: roundLegMin(getStandardMin(distanceM, descentM, ascentM) * timeScale),
    midpoint: { lat, lon },
    hasUntracedSegment: hasUntracedSegment(route.path.slice(from.pathIndex + 1, to.pathIndex + 1)),
  };
}

/** Returns the legs in order: element `seq` runs from route point `seq` to `seq + 1`. */
export const getRouteLegs = memoizeByReference((route: Route): RouteLeg[] =>
  route.routePoints
    .slice(1)
    .map((to, index) => createLeg(route, getElement(route.routePoints, index), to)),
);

export function getRouteTotals(route: Route): RouteTotals {
  const legs = getRouteLegs(route);
  return {
    distanceM: getPathLengthM(route.path),
    ascentM: legs.reduce((sum, leg) => sum + leg.ascentM, 0),
    descentM: legs.reduce((sum, leg) => sum + leg.descentM, 0),
    standardMin: legs.reduce((sum, leg) => sum + leg.standardMin, 0),
  };
}

/**
 * Returns `route` with each route point's `seq`, position and, unless overwritten, leg time derived
 * from the path. Call it after any change to `path` or to a `pathIndex`.
 */
export function recomputeRoute(route: Route): Route {
  const routePoints = route.routePoints.map((routePoint, seq) => {
    const { lat, lon, elevationM } = getElement(route.path, routePoint.pathIndex);
    const pathElevationM = elevationM === null ? null : Math.round(elevationM);
    const isStandardMinOverwritten = seq > 0 && routePoint.isStandardMinOverwritten;
    const computedStandardMin = seq > 0 ? measureLeg(route, seq).computedStandardMin : 0;
    return {
      ...routePoint,
      seq,
      lat,
      lon,
      elevationM: routePoint.elevationM ?? pathElevationM,
      isStandardMinOverwritten,
      standardMinFromPrev: isStandardMinOverwritten
        ? routePoint.standardMinFromPrev
        : computedStandardMin,
    };
  });
  return { path: route.path, routePoints };
}
