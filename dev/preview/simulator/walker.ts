import { getBearingDeg, getDestination } from '../../../src/domain/geo/geometry';
import { findNearestProjection } from '../../../src/domain/geo/pathProjection';
import { getPathPointAtDistance } from '../../../src/domain/route/path';
import type { PathPoint, Route } from '../../../src/domain/route/route';
import { getRouteTotals } from '../../../src/domain/route/routeLegs';
import { getDistanceAtStandardMin } from '../../../src/domain/route/routeTime';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/instant';

/** A straight line away from the route. Progress along the route stops while it lasts. */
export interface Detour {
  bearingDeg: number;
  distanceM: number;
  targetDistanceM: number;
  speedMps: number;
}

/** A simulated climber on a route. Plain JSON. */
export interface Walker {
  /** Identifies the route that `standardMin` refers to. */
  routeKey: string | null;
  /** The position, as standard minutes from the start of the route. */
  standardMin: number;
  direction: 1 | -1;
  /** Actual minutes for each standard minute. */
  paceFactor: number;
  detour: Detour | null;
}

export const INITIAL_WALKER: Walker = {
  routeKey: null,
  standardMin: 0,
  direction: 1,
  paceFactor: 1.1,
  detour: null,
};

const HEADING_SAMPLE_DISTANCE_M = 15;
const DETOUR_BEARINGS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function advanceWalker(route: Route, walker: Walker, durationMs: number): Walker {
  const { detour } = walker;
  if (detour) {
    const maxStepM = (detour.speedMps * durationMs) / SECOND_MS;
    const stepM = clampNumber(detour.targetDistanceM - detour.distanceM, -maxStepM, maxStepM);
    const distanceM = detour.distanceM + stepM;
    return { ...walker, detour: distanceM > 0 ? { ...detour, distanceM } : null };
  }
  const stepMin = (walker.direction * durationMs) / MINUTE_MS / walker.paceFactor;
  const totalMin = getRouteTotals(route).standardMin;
  return { ...walker, standardMin: clampNumber(walker.standardMin + stepMin, 0, totalMin) };
}

export function hasWalkerReachedEnd(route: Route, { detour, direction, standardMin }: Walker) {
  if (detour) return detour.distanceM === detour.targetDistanceM;
  return direction === 1 ? standardMin >= getRouteTotals(route).standardMin : standardMin <= 0;
}

export function getWalkerPosition(route: Route, { standardMin, detour }: Walker): PathPoint {
  const point = getPathPointAtDistance(route.path, getDistanceAtStandardMin(route, standardMin));
  return detour
    ? { ...point, ...getDestination(point, detour.distanceM, detour.bearingDeg) }
    : point;
}

export function getWalkerHeadingDeg(route: Route, { standardMin, direction, detour }: Walker) {
  if (detour) {
    const isReturning = detour.targetDistanceM < detour.distanceM;
    return (detour.bearingDeg + (isReturning ? 180 : 0)) % 360;
  }
  const distanceM = getDistanceAtStandardMin(route, standardMin);
  const offsetM = direction * HEADING_SAMPLE_DISTANCE_M;
  return getBearingDeg(
    getPathPointAtDistance(route.path, distanceM - offsetM),
    getPathPointAtDistance(route.path, distanceM + offsetM),
  );
}

/** Heads for `targetDistanceM` from the route, on the bearing that ends farthest from all of it. */
export function startDetour(
  route: Route,
  walker: Walker,
  movement: Pick<Detour, 'targetDistanceM' | 'speedMps'>,
): Walker {
  if (walker.detour) return { ...walker, detour: { ...walker.detour, ...movement } };

  const origin = getWalkerPosition(route, walker);
  const getClearanceM = (bearingDeg: number) =>
    findNearestProjection(route.path, getDestination(origin, movement.targetDistanceM, bearingDeg))
      .crossTrackDistanceM;
  const bearingDeg = DETOUR_BEARINGS_DEG.reduce((best, candidate) =>
    getClearanceM(candidate) > getClearanceM(best) ? candidate : best,
  );
  return { ...walker, detour: { bearingDeg, distanceM: 0, ...movement } };
}
