import { getDistanceM } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { createSegmentMeasurer, getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import type { Instant } from '../time/instant';
import { getMaxElevationStepM } from './ascent';
import { setUntracedFromPrev, subdivideSegment } from './path';
import type { PathPoint } from './route';
import { MIN_OVERNIGHT_STOP_MS, STOP_RADIUS_M } from './routeSchedule';

/** Movement below this is indistinguishable from the GPS jitter of a rest. */
export const MIN_POINT_SPACING_M = 20;
const ELEVATION_LOOKUP_SPACING_M = 50;
const MAX_ELEVATION_LOOKUP_POINT_COUNT = 5000;

/** A point of a recorded or drawn line. */
export interface SourcePoint extends PathPoint {
  /** When the point was recorded. It serves only to find overnight stops. */
  at?: Instant | null;
}

export interface PreparedPath {
  path: PathPoint[];
  /** The distance along `path` to each stop, or gap in the recording, of over 4 hours. */
  overnightStopDistancesM: number[];
}

/** Keeps both ends, both sides of an untraced segment, and otherwise points 20 m apart. */
function downsamplePoints(points: readonly SourcePoint[]): SourcePoint[] {
  const measureSegmentM = createSegmentMeasurer();
  let previous = getElement(points, 0);
  return points.filter((point, index) => {
    const next = points[index + 1];
    const isRequired = !next || next.isUntracedFromPrev || point.isUntracedFromPrev;
    const distanceM = measureSegmentM(previous, point);
    const isRetained =
      index === 0 || (isRequired ? distanceM > 0 : distanceM >= MIN_POINT_SPACING_M);
    if (isRetained) previous = point;
    return isRetained;
  });
}

function isElevationJump(from: PathPoint | undefined, to: PathPoint | undefined): boolean {
  if (!from || !to || from.elevationM === null || to.elevationM === null) return false;
  const stepM = Math.abs(to.elevationM - from.elevationM);
  return stepM > getMaxElevationStepM(0) && stepM > getMaxElevationStepM(getDistanceM(from, to));
}

/** Clears the elevation on both sides of a jump that no path makes: either can be the wrong one. */
function clearElevationJumps(points: PathPoint[]): PathPoint[] {
  return points.map((point, index) =>
    isElevationJump(points[index - 1], point) || isElevationJump(point, points[index + 1])
      ? { ...point, elevationM: null }
      : point,
  );
}

/** Subdivides segments that lack an elevation, so that the lookup finds the terrain along them. */
function addElevationLookupPoints(path: PathPoint[]): PathPoint[] {
  if (path.every((point) => point.elevationM !== null)) return path;
  const spacingM = Math.max(
    ELEVATION_LOOKUP_SPACING_M,
    getPathLengthM(path) / MAX_ELEVATION_LOOKUP_POINT_COUNT,
  );
  return path.flatMap((point, index) => {
    const previous = path[index - 1];
    const lacksElevation = point.elevationM === null || previous?.elevationM === null;
    return previous && lacksElevation ? subdivideSegment(previous, point, spacingM) : [point];
  });
}

/** Returns the distance along `points` to the last point of each stop of over 4 hours. */
function findOvernightStopDistancesM(points: readonly SourcePoint[]): number[] {
  const distancesM = getPathDistancesM(points);
  const stopDistancesM: number[] = [];
  let stop: { center: SourcePoint; startedAt: Instant } | null = null;
  for (let index = 0; index < points.length; index++) {
    const point = getElement(points, index);
    if (point.at === null || point.at === undefined) continue;
    stop ??= { center: point, startedAt: point.at };
    const isOvernight = point.at - stop.startedAt > MIN_OVERNIGHT_STOP_MS;
    if (isOvernight) stopDistancesM.push(getElement(distancesM, index - 1));
    if (isOvernight || getDistanceM(stop.center, point) > STOP_RADIUS_M) {
      stop = { center: point, startedAt: point.at };
    }
  }
  return stopDistancesM;
}

/** Turns non-empty `points` into a route's path, without the GPS jitter of rests. */
export function preparePath(points: readonly SourcePoint[]): PreparedPath {
  const retainedPoints = downsamplePoints(points);
  const path = retainedPoints.map((point, index) =>
    setUntracedFromPrev(point, index > 0 && point.isUntracedFromPrev),
  );
  return {
    path: addElevationLookupPoints(clearElevationJumps(path)),
    overnightStopDistancesM: findOvernightStopDistancesM(retainedPoints),
  };
}
