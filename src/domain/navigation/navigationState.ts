import type { Instant } from '../time/instant';
import { type ClimbClock, createClimbClock } from './climbClock';
import type { Fix } from './fix';
import { INITIAL_OFF_ROUTE_STATE, type OffRouteState } from './offRoute';
import { createRouteProgress, type RouteProgress } from './routeProgress';
import { INITIAL_TRACK_TOTALS, type TrackTotals } from './trackTotals';

export type NavigationAlert =
  | 'offRoute'
  | 'backOnRoute'
  /** The finish ETA is after sunset. */
  | 'sunset'
  /** The turn-back time has come. */
  | 'turnBack'
  /** The climber is walking the route backwards, so "Turn back now" was applied. */
  | 'turnedBack'
  /** The climber is walking forwards again, so "Turn back now" was undone. */
  | 'turnBackUndone'
  /** The climber walked on while paused, so the climb resumed. */
  | 'resumed'
  /** The climber reached an overnight stop, so the climb paused. */
  | 'overnightStop'
  /** The climber reached the last point, and it is a place to finish. */
  | 'arrived'
  /** The climber left the last point at vehicle speed, so the climb paused. */
  | 'leftByVehicle';

export interface TurnBack {
  at: Instant;
  isAutomatic: boolean;
  /** The progress along the planned route at the turn, which undo restores. */
  plannedProgress: RouteProgress;
}

/** Plain JSON without the route. Store it with each fix, and read it through `getNavigationStatus`. */
export interface NavigationState {
  clock: ClimbClock;
  /** The latest accepted fix, including those received while paused. */
  lastFix: Fix | null;
  track: TrackTotals;
  /** The progress along the route in force, which is the way back while `turnBack` is set. */
  progress: RouteProgress;
  turnBack: TurnBack | null;
  offRoute: OffRouteState;
  /** The consecutive fixes that have left the last point at vehicle speed. */
  vehicleFixCount: number;
  /** The sunset for which each once-a-day alert was last raised. */
  alertedSunsets: { sunset: Instant | null; turnBack: Instant | null };
}

export interface NavigationUpdate {
  state: NavigationState;
  alerts: NavigationAlert[];
}

export function startNavigation(startedAt: Instant): NavigationState {
  return {
    clock: createClimbClock(startedAt),
    lastFix: null,
    track: INITIAL_TRACK_TOTALS,
    progress: createRouteProgress(),
    turnBack: null,
    offRoute: INITIAL_OFF_ROUTE_STATE,
    vehicleFixCount: 0,
    alertedSunsets: { sunset: null, turnBack: null },
  };
}
