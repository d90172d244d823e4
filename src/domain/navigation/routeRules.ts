import { getDistanceM } from '../geo/geometry';
import { findNearestProjection } from '../geo/pathProjection';
import type { Route } from '../route/route';
import { HOUR_MS, type Instant } from '../time/instant';
import { getNextSunset } from '../time/sun';
import { getActiveRoute } from './activeRoute';
import { advanceProgress, LEG_COMPLETION_RADIUS_M } from './advanceProgress';
import { getArrival } from './arrival';
import { isInLongStop } from './climbClock';
import { getDaylight } from './daylight';
import type { Fix } from './fix';
import type { NavigationAlert, NavigationState, NavigationUpdate } from './navigationState';
import { OFF_ROUTE_DISTANCE_M, updateOffRoute } from './offRoute';
import { pauseNavigation } from './pause';
import { hasArrived } from './routeProgress';
import { getStageForecast } from './stageForecast';
import { followDirection } from './turnBack';
import { getOptimisticProgress } from './turnRound';

/** Two sunsets this close are the same day's, computed at different positions. */
const SAME_SUNSET_TOLERANCE_MS = 12 * HOUR_MS;

/** `route` is the planned route, also after turning back. */
type Rule = (route: Route, state: NavigationState, fix: Fix) => NavigationUpdate;

/** True when the climber left the overnight stop for a stroll, and is back before the night. */
function hasReturnedToOvernightStop(route: Route, state: NavigationState, fix: Fix): boolean {
  const { stop, previousPause, stageStartedAt } = state.clock;
  const seq = state.progress.passingTimes.length - 1;
  const routePoint = route.routePoints[seq];
  const passedAt = state.progress.passingTimes[seq];
  if (seq < 1 || !routePoint?.isOvernightStop || !passedAt || !previousPause) return false;
  const hasLeft = previousPause.startedAt >= passedAt && stop.startedAt >= previousPause.endedAt;
  return (
    hasLeft && stageStartedAt < passedAt && getDistanceM(routePoint, fix) <= LEG_COMPLETION_RADIUS_M
  );
}

const applyProgressRule: Rule = (route, previousState, fix) => {
  const activeRoute = getActiveRoute(route, previousState) ?? route;
  const progress = advanceProgress(activeRoute, previousState, fix);
  const state = { ...previousState, progress };
  const reachedPoints = activeRoute.routePoints.slice(
    Math.max(1, previousState.progress.passingTimes.length),
    progress.passingTimes.length,
  );

  const arrival = getArrival(activeRoute, progress);
  if (arrival) {
    return { state, alerts: arrival.offersFinish && reachedPoints.length > 0 ? ['arrived'] : [] };
  }
  const isAtOvernightStop =
    reachedPoints.some(
      (point) => point.isOvernightStop && getDistanceM(point, fix) <= OFF_ROUTE_DISTANCE_M,
    ) || hasReturnedToOvernightStop(activeRoute, state, fix);
  if (!isAtOvernightStop) return { state, alerts: [] };
  return { state: pauseNavigation(state, fix.at, 'overnight'), alerts: ['overnightStop'] };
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

  // Until the direction is known, only what also holds on the way down raises an alert.
  const progress = getOptimisticProgress(activeRoute, state.progress);
  const stage = getStageForecast(activeRoute, progress, fix.at);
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

const RULES = [applyProgressRule, followDirection, applyOffRouteRule, applyDaylightRule];

/** Applies, in order, the rules that need a route to a logged fix. A pause ends the sequence. */
export function applyRouteRules(route: Route, state: NavigationState, fix: Fix): NavigationUpdate {
  let result: NavigationUpdate = { state, alerts: [] };
  for (const applyRule of RULES) {
    const update = applyRule(route, result.state, fix);
    result = { state: update.state, alerts: [...result.alerts, ...update.alerts] };
    if (result.state.clock.pause) break;
  }
  return result;
}
