import { findNearestProjection } from '../geo/pathProjection';
import type { Route } from '../route/route';
import type { Instant } from '../time/instant';
import { getActiveRoute, getReturnRoute } from './activeRoute';
import { advanceProgress } from './advanceProgress';
import { getArrival } from './arrival';
import { getElapsedMs } from './climbClock';
import type { Fix } from './fix';
import { findOppositePartsM } from './matchRoute';
import type { NavigationState, NavigationUpdate } from './navigationState';
import { OFF_ROUTE_DISTANCE_M, ON_ROUTE_DISTANCE_M } from './offRoute';
import { markUntimedMovement } from './pause';
import { createRouteProgress, getPaceTotals, relocateProgress } from './routeProgress';
import { hasRetreated } from './turnRound';

const RETREAT_DISTANCE_M = 300;
/** Nearer to the start than this, there is no way back to follow. */
const MIN_TURN_BACK_PROGRESS_M = 50;

function canTurnBack(state: NavigationState): boolean {
  return state.turnBack === null && state.progress.progressM > MIN_TURN_BACK_PROGRESS_M;
}

/** False where the route already retraces its way out: turning back there leads up again. */
export function shouldOfferTurnBack(route: Route, state: NavigationState): boolean {
  const { progressM } = state.progress;
  return (
    canTurnBack(state) &&
    !getArrival(route, state.progress)?.offersFinish &&
    findOppositePartsM(route.path, progressM).every((partM) => partM > progressM)
  );
}

/** Makes the route walked so far, reversed, the route in force. The pace factor is kept. */
export function turnBack(
  route: Route | null,
  state: NavigationState,
  at: Instant,
): NavigationState {
  if (!route || !canTurnBack(state)) return state;
  const plannedProgress = state.progress;
  return {
    ...state,
    turnBack: { at, isAutomatic: false, plannedProgress },
    progress: {
      ...createRouteProgress(getPaceTotals(route, plannedProgress)),
      passingTimes: [at],
      legTimings: [{ actualMs: 0, skippedMin: 0, isPartial: true }],
      previousFix: plannedProgress.previousFix,
      matchedElapsedMs: getElapsedMs(state.clock, at),
    },
  };
}

/** Returns to the planned `route`, at the climber's present position on it. */
export function undoTurnBack(route: Route | null, state: NavigationState): NavigationState {
  if (!route || !state.turnBack) return state;
  const { plannedProgress } = state.turnBack;
  const { progressM, previousFix, matchedElapsedMs, maxWalkedM, hasUntimedMovement } =
    state.progress;
  const restoredProgress =
    progressM <= ON_ROUTE_DISTANCE_M && !state.turnBack.isAutomatic
      ? plannedProgress
      : relocateProgress(
          route,
          plannedProgress,
          Math.max(0, plannedProgress.progressM - progressM),
        );
  return {
    ...state,
    turnBack: null,
    progress: {
      ...restoredProgress,
      previousFix,
      matchedElapsedMs,
      maxWalkedM,
      hasUntimedMovement,
    },
  };
}

/** True when `fix` is on the planned route but beyond the part that the way back covers. */
function isBeyondTurn(route: Route, turnM: number, fix: Fix): boolean {
  const getDistanceFromM = ({ path }: Route) =>
    findNearestProjection(path, fix).crossTrackDistanceM;
  return (
    getDistanceFromM(getReturnRoute(route, turnM)) > OFF_ROUTE_DISTANCE_M &&
    getDistanceFromM(route) <= ON_ROUTE_DISTANCE_M
  );
}

/** Turns back, or undoes it, when the climber walks against the direction of the route in force. */
export function followDirection(route: Route, state: NavigationState, fix: Fix): NavigationUpdate {
  const activeRoute = getActiveRoute(route, state) ?? route;
  const isRetreating = hasRetreated(activeRoute, state.progress, fix, RETREAT_DISTANCE_M);
  if (state.turnBack) {
    const turnM = state.turnBack.plannedProgress.progressM;
    if (!isRetreating && !isBeyondTurn(route, turnM, fix)) return { state, alerts: [] };
    const undoneState = markUntimedMovement(undoTurnBack(route, state));
    const progress = advanceProgress(route, undoneState, fix);
    return { state: { ...undoneState, progress }, alerts: ['turnBackUndone'] };
  }

  const turnedState = isRetreating ? turnBack(route, state, fix.at) : state;
  if (!turnedState.turnBack) return { state, alerts: [] };
  return {
    state: { ...turnedState, turnBack: { ...turnedState.turnBack, isAutomatic: true } },
    alerts: ['turnedBack'],
  };
}
