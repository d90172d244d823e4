import type { ClimbRoute } from '../../src/modules/climbs/climbSchemas';
import type { WatchedClimb } from '../../src/modules/share/shareSchemas';

const NEAR_DISTANCE_M = 100;
const MIN_ELEVATION_DIFFERENCE_M = 20;

export type RoutePoint = ClimbRoute['points'][number];

export interface RelativeLocation {
  relation: 'near' | 'above' | 'below' | 'past';
  point: RoutePoint;
}

export type EstimatedLocation =
  | { kind: 'between'; from: RoutePoint; to: RoutePoint }
  | { kind: 'reached'; point: RoutePoint; at: string };

export function isNamed(point: RoutePoint): boolean {
  return Boolean(point.name || point.englishName);
}

/** Returns the points worth telling a watcher about, each with its index in `route.points`. */
export function listLandmarks(route: ClimbRoute): { point: RoutePoint; index: number }[] {
  const entries = route.points.map((point, index) => ({ point, index }));
  const landmarks = entries.filter(
    ({ point, index }) =>
      isNamed(point) || point.isOvernightStop || index === 0 || index === entries.length - 1,
  );
  // With nothing named between its ends, the unnamed points are all that shows progress.
  return landmarks.length > 2 ? landmarks : entries;
}

export function findNextLandmark({ route, position }: WatchedClimb): RoutePoint | null {
  if (!route || !position?.progress) return null;
  const { nextPointIndex } = position.progress;
  return listLandmarks(route).find(({ index }) => index >= nextPointIndex)?.point ?? null;
}

/** Places the last position by a named route point. Returns null when it is off the route. */
export function locatePosition({ route, position }: WatchedClimb): RelativeLocation | null {
  if (!route || !position?.progress || position.isOffRoute) return null;
  const { distanceM, nextPointIndex } = position.progress;

  const nearPoint = route.points.find(
    (point) => isNamed(point) && Math.abs(point.distanceM - distanceM) <= NEAR_DISTANCE_M,
  );
  if (nearPoint) return { relation: 'near', point: nearPoint };

  const point = route.points.slice(0, nextPointIndex).findLast(isNamed);
  if (!point) return null;
  const gainM = (position.elevationM ?? NaN) - (point.elevationM ?? NaN);
  if (gainM >= MIN_ELEVATION_DIFFERENCE_M) return { relation: 'above', point };
  return { relation: gainM <= -MIN_ELEVATION_DIFFERENCE_M ? 'below' : 'past', point };
}

/** Reads where the climber should be at `now` from the ETAs that the phone last sent. */
export function estimateLocation(climb: WatchedClimb, now: number): EstimatedLocation | null {
  const { route, position } = climb;
  if (!route || !position?.progress || position.isOffRoute) return null;
  const { nextPointIndex, pointTimes } = position.progress;

  let reached: EstimatedLocation | null = null;
  const landmarks = listLandmarks(route);
  for (const [landmarkIndex, { point, index }] of landmarks.entries()) {
    if (index < nextPointIndex) continue;
    const at = pointTimes[index];
    if (!at) break;
    if (Date.parse(at) > now) {
      const from = landmarks[landmarkIndex - 1]?.point;
      return from ? { kind: 'between', from, to: point } : null;
    }
    reached = { kind: 'reached', point, at };
    if (point.isOvernightStop) break;
  }
  return reached;
}

/** Returns the ETA at the end of the current day's stage: an overnight stop or the last point. */
export function findStageEta({ route, position }: WatchedClimb) {
  if (!route || !position?.progress) return null;
  const { nextPointIndex, pointTimes } = position.progress;
  const lastIndex = route.points.length - 1;
  const stageEndIndex = route.points.findIndex(
    (point, index) => index >= nextPointIndex && (point.isOvernightStop || index === lastIndex),
  );
  const at = pointTimes[stageEndIndex];
  return at ? { at, isFinish: stageEndIndex === lastIndex } : null;
}
