import { getElement } from '../geo/getElement';
import type { Route, RoutePoint } from '../route/route';
import type { Instant } from '../time/instant';
import { hasArrived, type RouteProgress } from './routeProgress';

/** An unnamed last point this far above the start, and the highest of all, is taken as a summit. */
const UNNAMED_SUMMIT_HEIGHT_M = 300;

export interface Arrival {
  routePoint: RoutePoint;
  at: Instant | null;
  /** False at a summit or a hut, where the climber is still on the mountain. */
  offersFinish: boolean;
}

function endsOnMountain({ routePoints }: Route): boolean {
  const { kind, elevationM } = getElement(routePoints, -1);
  if (kind !== null) return kind === 'summit' || kind === 'hut';
  const startElevationM = getElement(routePoints, 0).elevationM;
  if (elevationM === null || startElevationM === null) return false;
  return (
    elevationM - startElevationM >= UNNAMED_SUMMIT_HEIGHT_M &&
    routePoints.every((routePoint) => (routePoint.elevationM ?? elevationM) <= elevationM)
  );
}

export function getArrival(route: Route, progress: RouteProgress): Arrival | null {
  if (!hasArrived(route, progress)) return null;
  return {
    routePoint: getElement(route.routePoints, -1),
    at: getElement(progress.passingTimes, -1),
    offersFinish: !endsOnMountain(route),
  };
}
