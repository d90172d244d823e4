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

/** Returns the next point, or the next named one if there is any, as a name says more. */
export function findNextPoint({ route, position }: WatchedClimb): RoutePoint | null {
  if (!route || !position?.progress) return null;
  const pointsAhead = route.points.slice(position.progress.nextPointIndex);
  return pointsAhead.find(isNamed) ?? pointsAhead[0] ?? null;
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
  for (const [index, point] of route.points.entries()) {
    if (index < nextPointIndex) continue;
    const at = pointTimes[index];
    if (!at) break;
    if (Date.parse(at) > now) {
      const from = route.points[index - 1];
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
