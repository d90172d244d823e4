import { getDistanceM } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { findNearestProjection } from '../geo/pathProjection';
import type { Route } from '../route/route';
import { type Instant, SECOND_MS } from '../time/instant';
import { getArrival } from './arrival';
import {
  endPause,
  excludeStop,
  isInLongStop,
  type Pause,
  type PauseReason,
  restartStop,
} from './climbClock';
import type { Fix } from './fix';
import type { NavigationState, NavigationUpdate } from './navigationState';
import { INITIAL_OFF_ROUTE_STATE } from './offRoute';

const RESUME_WALK_DISTANCE_M = 200;
const RESUME_AREA_RADIUS_M = 1000;
const VEHICLE_SPEED_M_PER_S = 4;
const VEHICLE_DEPARTURE_DISTANCE_M = 100;
/** A stray fix makes two fast steps, out and back. */
const VEHICLE_FIX_COUNT = 3;
/** Less movement than this during a pause is GPS jitter. */
const PAUSED_MOVEMENT_DISTANCE_M = 50;

/** Leaves the movement up to the next logged fix out of the pace. */
export function markUntimedMovement(state: NavigationState): NavigationState {
  return { ...state, progress: { ...state.progress, hasUntimedMovement: true } };
}

/** Counts a stop or gap that has lasted over 4 hours at `at` as paused, and starts a new stage. */
export function applyLongStop(state: NavigationState, at: Instant): NavigationState {
  if (!isInLongStop(state.clock, at)) return state;
  return markUntimedMovement({
    ...state,
    clock: excludeStop(state.clock, at),
    progress: { ...state.progress, stageStartM: state.progress.progressM },
  });
}

/** Stops the log, the clock and off-route alerts. */
export function pauseNavigation(
  state: NavigationState,
  at: Instant,
  reason: PauseReason = 'user',
): NavigationState {
  if (state.clock.pause) return state;
  const { lastFix } = state;
  const position = lastFix && { lat: lastFix.lat, lon: lastFix.lon };
  const stoppedState = applyLongStop(state, at);
  // The walk into an overnight stop is walking time, however long the stay turns out to be.
  const clock =
    reason === 'user' ? stoppedState.clock : restartStop(stoppedState.clock, at, position);
  return {
    ...stoppedState,
    clock: { ...clock, pause: { reason, startedAt: at, position, walkOrigin: position } },
    offRoute: INITIAL_OFF_ROUTE_STATE,
  };
}

export function resumeNavigation(state: NavigationState, at: Instant): NavigationState {
  if (!state.clock.pause) return state;
  const resumedState = applyLongStop({ ...state, clock: endPause(state.clock, at) }, at);
  if (!isInLongStop(resumedState.clock, at)) return resumedState;
  return { ...resumedState, clock: restartStop(resumedState.clock, at, null) };
}

function isAtVehicleSpeed(previousFix: Fix | null, fix: Fix): boolean {
  if (!previousFix) return false;
  const durationS = (fix.at - previousFix.at) / SECOND_MS;
  return getDistanceM(previousFix, fix) / durationS > VEHICLE_SPEED_M_PER_S;
}

/** False after a summit or a hut, where one GPS jump would silence the alerts of the descent. */
export function isLeavingByVehicle(activeRoute: Route, state: NavigationState, fix: Fix): boolean {
  return (
    getArrival(activeRoute, state.progress)?.offersFinish === true &&
    isAtVehicleSpeed(state.lastFix, fix) &&
    getDistanceM(getElement(activeRoute.path, -1), fix) > VEHICLE_DEPARTURE_DISTANCE_M
  );
}

/** Records a fix measured during a pause. What the climber covers then is in no total. */
export function addPausedFix(state: NavigationState, fix: Fix): NavigationState {
  const { clock, track } = state;
  const position = { lat: fix.lat, lon: fix.lon };
  const pause: Pause | null = clock.pause && {
    ...clock.pause,
    position: clock.pause.position ?? position,
    walkOrigin: isAtVehicleSpeed(state.lastFix, fix)
      ? position
      : (clock.pause.walkOrigin ?? position),
  };
  const pausedState = { ...state, clock: { ...clock, pause }, lastFix: fix };
  if (track.countedFix && getDistanceM(track.countedFix, fix) <= PAUSED_MOVEMENT_DISTANCE_M) {
    return pausedState;
  }
  return markUntimedMovement({ ...pausedState, track: { ...track, countedFix: null } });
}

/** Records a fix for which `isLeavingByVehicle` holds. The third in a row pauses the climb. */
export function addVehicleFix(state: NavigationState, fix: Fix): NavigationUpdate {
  const vehicleFixCount = state.vehicleFixCount + 1;
  if (vehicleFixCount < VEHICLE_FIX_COUNT) {
    return { state: { ...state, lastFix: fix, vehicleFixCount }, alerts: [] };
  }
  const pausedState = pauseNavigation({ ...state, vehicleFixCount: 0 }, fix.at, 'vehicle');
  return { state: addPausedFix(pausedState, fix), alerts: ['leftByVehicle'] };
}

/** True when the climber has walked 200 m, within 1 km of the route or of where it paused. */
export function hasWalkedOn(route: Route | null, pause: Pause | null, fix: Fix): boolean {
  if (!pause?.position || !pause.walkOrigin || fix.at < pause.startedAt) return false;
  if (getDistanceM(pause.walkOrigin, fix) < RESUME_WALK_DISTANCE_M) return false;
  if (getDistanceM(pause.position, fix) <= RESUME_AREA_RADIUS_M) return true;
  return (
    route !== null &&
    findNearestProjection(route.path, fix).crossTrackDistanceM <= RESUME_AREA_RADIUS_M
  );
}
