import type { Route } from '../route/route';
import { getActiveRoute } from './activeRoute';
import { isPausedAt, updateStop } from './climbClock';
import type { Fix } from './fix';
import type { NavigationAlert, NavigationState, NavigationUpdate } from './navigationState';
import {
  addPausedFix,
  addVehicleFix,
  applyLongStop,
  hasWalkedOn,
  isLeavingByVehicle,
  resumeNavigation,
} from './pause';
import { applyRouteRules } from './routeRules';
import { addTrackFix } from './trackTotals';

export const MAX_FIX_ACCURACY_M = 50;
/** Just under 10 s, so that a receiver's timing jitter does not drop every second fix. */
export const MIN_FIX_INTERVAL_MS = 9500;

export interface FixResult extends NavigationUpdate {
  /** False for an inaccurate, duplicate, out-of-order or too frequent fix. `state` is unchanged. */
  isAccepted: boolean;
  /** True when the fix belongs in the track: accepted, and neither paused nor driving away. */
  isLogged: boolean;
}

function isAcceptable({ clock, lastFix }: NavigationState, fix: Fix): boolean {
  const earliestAt = lastFix ? lastFix.at + MIN_FIX_INTERVAL_MS : clock.startedAt;
  const isValidPosition = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // iOS marks an invalid position with a negative accuracy.
  const isAccurate = fix.accuracyM >= 0 && fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return isValidPosition && isAccurate && fix.at >= earliestAt;
}

function logFix(route: Route | null, previousState: NavigationState, fix: Fix): NavigationUpdate {
  const stoppedState = applyLongStop(previousState, fix.at);
  const state: NavigationState = {
    ...stoppedState,
    clock: updateStop(stoppedState.clock, fix),
    track: addTrackFix(stoppedState.track, fix),
    lastFix: fix,
    vehicleFixCount: 0,
  };
  return route ? applyRouteRules(route, state, fix) : { state, alerts: [] };
}

/**
 * Returns the state after `fix` and the alerts that it raises. `route` is the planned route, also
 * after turning back. Only the fix's own timestamp is used, so late delivery changes nothing.
 */
export function advanceNavigation(
  route: Route | null,
  state: NavigationState,
  fix: Fix,
): FixResult {
  if (!isAcceptable(state, fix)) return { state, alerts: [], isAccepted: false, isLogged: false };
  const activeRoute = getActiveRoute(route, state);
  const plannedRoute = activeRoute && route;

  if (isPausedAt(state.clock, fix.at)) {
    const pausedState = addPausedFix(state, fix);
    if (!hasWalkedOn(plannedRoute, pausedState.clock.pause, fix)) {
      return { state: pausedState, alerts: [], isAccepted: true, isLogged: false };
    }
    const update = logFix(plannedRoute, resumeNavigation(pausedState, fix.at), fix);
    const alerts: NavigationAlert[] = ['resumed', ...update.alerts];
    return { state: update.state, alerts, isAccepted: true, isLogged: true };
  }

  if (activeRoute && !state.clock.pause && isLeavingByVehicle(activeRoute, state, fix)) {
    return { ...addVehicleFix(state, fix), isAccepted: true, isLogged: false };
  }
  return { ...logFix(plannedRoute, state, fix), isAccepted: true, isLogged: true };
}
