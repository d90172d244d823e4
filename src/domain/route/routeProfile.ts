import { interpolateNumber } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { createLatestVariantCache, memoizeByReference } from '../geo/memoizeByReference';
import { getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import { interpolateSeries } from '../geo/series';
import { addElevationSample, getMaxElevationStepM, INITIAL_ASCENT_STATE } from './ascent';
import type { PathPoint, Route } from './route';

const SAMPLE_SPACING_M = 50;
/** Widens the spacing beyond 1,000 km, which bounds the work for any file. */
const MAX_SAMPLE_COUNT = 20_000;

/** Parallel arrays with an element for each sample. Ascent and descent are cumulative. */
export interface RouteProfile {
  distancesM: number[];
  /** Empty when the path has no elevation at all. Gaps are interpolated. */
  elevationsM: number[];
  ascentsM: number[];
  descentsM: number[];
  /** For each route point, the index of the sample at that point. */
  sampleIndexes: number[];
}

export interface ElevationSample {
  distanceM: number;
  elevationM: number;
}

/** Returns the distance along the route to each route point, indexed by `seq`. */
export const getRoutePointDistancesM = memoizeByReference((route: Route): readonly number[] => {
  const pathDistancesM = getPathDistancesM(route.path);
  return route.routePoints.map(({ pathIndex }) => getElement(pathDistancesM, pathIndex));
});

/** Interpolates between the known elevations in one pass, as `sampleDistancesM` is ascending. */
function sampleElevations(path: PathPoint[], sampleDistancesM: number[]): number[] {
  const pathDistancesM = getPathDistancesM(path);
  const samplesM: number[] = [];
  let fromDistanceM = 0;
  let fromElevationM: number | null = null;
  for (let index = 0; index < path.length; index++) {
    const elevationM = path[index]?.elevationM ?? null;
    if (elevationM === null) continue;
    const distanceM = pathDistancesM[index] ?? 0;
    let sampleDistanceM = sampleDistancesM[samplesM.length];
    while (sampleDistanceM !== undefined && sampleDistanceM < distanceM) {
      const fraction = (sampleDistanceM - fromDistanceM) / (distanceM - fromDistanceM);
      samplesM.push(interpolateNumber(fromElevationM ?? elevationM, elevationM, fraction));
      sampleDistanceM = sampleDistancesM[samplesM.length];
    }
    fromDistanceM = distanceM;
    fromElevationM = elevationM;
  }
  if (fromElevationM === null) return [];
  while (samplesM.length < sampleDistancesM.length) samplesM.push(fromElevationM);
  return samplesM;
}

/** Samples each leg evenly, about every 50 m, so that no summit falls between two samples. */
function sampleRoute(route: Route): RouteProfile {
  const spacingM = Math.max(SAMPLE_SPACING_M, getPathLengthM(route.path) / MAX_SAMPLE_COUNT);
  const distancesM: number[] = [];
  const sampleIndexes = getRoutePointDistancesM(route).map((endM) => {
    const startM = distancesM[distancesM.length - 1] ?? endM;
    const intervalCount = Math.round((endM - startM) / spacingM);
    for (let index = 1; index < intervalCount; index++) {
      distancesM.push(interpolateNumber(startM, endM, index / intervalCount));
    }
    return distancesM.push(endM) - 1;
  });

  const elevationsM = sampleElevations(route.path, distancesM);
  const ascentsM: number[] = [];
  const descentsM: number[] = [];
  const maxStepM = getMaxElevationStepM(spacingM);
  let ascent = INITIAL_ASCENT_STATE;
  for (let index = 0; index < distancesM.length; index++) {
    ascent = addElevationSample(ascent, elevationsM[index] ?? 0, maxStepM);
    ascentsM.push(ascent.ascentM);
    descentsM.push(ascent.descentM);
  }
  return { distancesM, elevationsM, ascentsM, descentsM, sampleIndexes };
}

const getCachedProfile = createLatestVariantCache<RouteProfile>();

/** Routes that differ only in their names, times or overnight stops share one profile. */
export const getRouteProfile = memoizeByReference((route: Route) => {
  const pathIndexes = route.routePoints.map((routePoint) => routePoint.pathIndex).join();
  return getCachedProfile(route.path, pathIndexes, () => sampleRoute(route));
});

/** Returns the samples for an elevation chart; none when the path has no elevation. */
export const getElevationProfile = memoizeByReference((route: Route): ElevationSample[] => {
  const { distancesM, elevationsM } = getRouteProfile(route);
  return elevationsM.map((elevationM, index) => ({
    distanceM: getElement(distancesM, index),
    elevationM,
  }));
});

export function getAscentBetweenM(route: Route, fromM: number, toM: number): number {
  const { distancesM, ascentsM } = getRouteProfile(route);
  return (
    interpolateSeries(distancesM, ascentsM, toM) - interpolateSeries(distancesM, ascentsM, fromM)
  );
}

export function getDescentBetweenM(route: Route, fromM: number, toM: number): number {
  const { distancesM, descentsM } = getRouteProfile(route);
  return (
    interpolateSeries(distancesM, descentsM, toM) - interpolateSeries(distancesM, descentsM, fromM)
  );
}
