import { getDistanceM } from '../geo/geometry';
import { findNearestProjection } from '../geo/pathProjection';
import type { Route } from '../route/route';
import { HOUR_MS, type Instant } from '../time/instant';
import { getNextSunset } from '../time/sun';
import { getActiveRoute } from './activeRoute';
import { advanceProgress } from './advanceProgress';
import { getArrival } from './arrival';
import { getElapsedMs, isInLongStop, isPausedAt, updateStop } from './climbClock';
import { getDaylight } from './daylight';
import type { Fix } from './fix';
import type { NavigationAlert, NavigationState, NavigationUpdate } from './navigationState';
import { OFF_ROUTE_DISTANCE_M, updateOffRoute } from './offRoute';
import {
  addPausedFix,
  applyLongStop,
  hasWalkedOn,
  isLeavingByVehicle,
  pauseNavigation,
  resumeNavigation,
} from './pause';
import { hasArrived } from './routeProgress';
import { getStageForecast } from './stageForecast';
import { addTrackFix } from './trackTotals';
import { followDirection } from './turnBack';

export const MAX_FIX_ACCURACY_M = 50;
/** Just under 10 s, so that a receiver's timing jitter does not drop every second fix. */
const MIN_FIX_INTERVAL_MS = 9500;
/** Two sunsets this close are the same day's, computed at different positions. */
const SAME_SUNSET_TOLERANCE_MS = 12 * HOUR_MS;

export interface FixResult extends NavigationUpdate {
  /** False for an inaccurate, duplicate, out-of-order or too frequent fix. `state` is unchanged. */
  isAccepted: boolean;
  /** True when the fix belongs in the track: it was accepted, and not measured during a pause. */
  isLogged: boolean;
}

/** One rule of navigation. `route` is the planned route, also after turning back. */
type Rule = (route: Route, state: NavigationState, fix: Fix) => NavigationUpdate;

function isAcceptable({ clock, lastFix }: NavigationState, fix: Fix): boolean {
  const earliestAt = lastFix ? lastFix.at + MIN_FIX_INTERVAL_MS : clock.startedAt;
  const isValidPosition = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // iOS marks an invalid position with a negative accuracy.
  const isAccurate = fix.accuracyM >= 0 && fix.accuracyM <= MAX_FIX_ACCURACY_M;
  return isValidPosition && isAccurate && fix.at >= earliestAt;
}

const applyProgressRule: Rule = (route, state, fix) => {
  const activeRoute = getActiveRoute(route, state) ?? route;
  const elapsedMs = getElapsedMs(state.clock, fix.at);
  const progress = advanceProgress(activeRoute, state.progress, fix, elapsedMs);
  const movedState = { ...state, progress };
  const nextSeq = state.progress.passingTimes.length;
  if (progress.passingTimes.length <= nextSeq) return { state: movedState, alerts: [] };

  const arrival = getArrival(activeRoute, progress);
  if (arrival) return { state: movedState, alerts: arrival.offersFinish ? ['arrived'] : [] };
  const hasReachedOvernightStop = activeRoute.routePoints
    .slice(Math.max(1, nextSeq), progress.passingTimes.length)
    .some((point) => point.isOvernightStop && getDistanceM(point, fix) <= OFF_ROUTE_DISTANCE_M);
  if (!hasReachedOvernightStop) return { state: movedState, alerts: [] };
  return { state: pauseNavigation(movedState, fix.at, 'overnight'), alerts: ['overnightStop'] };
};

const applyOffRouteRule: Rule = (route, state, fix) => {
  const distanceFromRouteM = findNearestProjection(route.path, fix).crossTrackDistanceM;
  const offRoute = updateOffRoute(state.offRoute, distanceFromRouteM, fix.at);
  const alerts: NavigationAlert[] = [];
  if (offRoute.episodeStartedAt !== state.offRoute.episodeStartedAt) {
    alerts.push(offRoute.episodeStartedAt === null ? 'backOnRoute' : 'offRoute');
  }
  return { state: { ...state, offRoute }, alerts };
};

const applyDaylightRule: Rule = (route, state, fix) => {
  const activeRoute = getActiveRoute(route, state) ?? route;
  const sunsetAt = getNextSunset(fix, state.clock.stageStartedAt);
  const isWalking = !hasArrived(activeRoute, state.progress) && !isInLongStop(state.clock, fix.at);
  if (sunsetAt === null || !isWalking) return { state, alerts: [] };

  const stage = getStageForecast(activeRoute, state.progress, fix.at);
  const { level, turnBackAt } = getDaylight(activeRoute, stage, sunsetAt, state.turnBack !== null);
  const isNewSunset = (alertedAt: Instant | null) =>
    alertedAt === null || sunsetAt - alertedAt > SAME_SUNSET_TOLERANCE_MS;
  const alertedSunsets = { ...state.alertedSunsets };
  const alerts: NavigationAlert[] = [];
  if (level === 'afterSunset' && isNewSunset(alertedSunsets.sunset)) {
    alertedSunsets.sunset = sunsetAt;
    alerts.push('sunset');
  }
  if (turnBackAt !== null && turnBackAt <= fix.at && isNewSunset(alertedSunsets.turnBack)) {
    alertedSunsets.turnBack = sunsetAt;
    alerts.push('turnBack');
  }
  return { state: { ...state, alertedSunsets }, alerts };
};

const ROUTE_RULES = [applyProgressRule, followDirection, applyOffRouteRule, applyDaylightRule];

function logFix(route: Route | null, previousState: NavigationState, fix: Fix): NavigationUpdate {
  const stoppedState = applyLongStop(previousState, fix.at);
  let state: NavigationState = {
    ...stoppedState,
    clock: updateStop(stoppedState.clock, fix),
    track: addTrackFix(stoppedState.track, fix),
    lastFix: fix,
  };
  const alerts: NavigationAlert[] = [];
  for (const applyRule of ROUTE_RULES) {
    if (!route) break;
    const update = applyRule(route, state, fix);
    state = update.state;
    alerts.push(...update.alerts);
    if (state.clock.pause) break;
  }
  return { state, alerts };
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
    const pausedState = addPausedFix(pauseNavigation(state, fix.at, 'vehicle'), fix);
    return { state: pausedState, alerts: ['leftByVehicle'], isAccepted: true, isLogged: false };
  }
  return { ...logFix(plannedRoute, state, fix), isAccepted: true, isLogged: true };
}
