import { getDistanceM, interpolateNumber } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { getPathLengthM } from '../geo/pathDistance';
import { findProjectionsWithin, type PathProjection } from '../geo/pathProjection';
import type { Route } from '../route/route';
import { getRoutePointDistancesM } from '../route/routeProfile';
import { type Instant, MINUTE_MS } from '../time/instant';
import { getElapsedMs } from './climbClock';
import type { Fix } from './fix';
import { excludeJumps, matchProgressM } from './matchRoute';
import type { NavigationState } from './navigationState';
import { OFF_ROUTE_DISTANCE_M } from './offRoute';
import { addLegTime, addSkippedSection, addWalkedSection, type LegTiming } from './pace';
import {
  hasJoinedRoute,
  NEAR_PROGRESS_M,
  relocateProgress,
  type RouteProgress,
} from './routeProgress';
import { followTurnRound, startDirectionTracking, TURN_ROUND_DISTANCE_M } from './turnRound';

export const LEG_COMPLETION_RADIUS_M = 50;
/** Progress that exceeds the distance walked by more than this was not made along the route. */
const JUMP_DISTANCE_M = 100;
/** Over a longer interval between fixes, the straight line says little about the distance walked. */
const GAP_MS = 2 * MINUTE_MS;
const MAX_WALKING_SPEED_M_PER_MIN = 100;
/** A ropeway's speed. Faster movement is a GPS error, and does not count as distance covered. */
const MAX_TRAVEL_SPEED_M_PER_MIN = 600;
const APPROACH_DISTANCE_M = 500;
/** A climb that has covered less than this is starting at the route's end, not arriving there. */
const MIN_ARRIVAL_TRACK_DISTANCE_M = 300;

/** The movement between two fixes that matched the route. */
interface Step {
  fix: Fix;
  progressM: number;
  durationMs: number;
  /** False when the step was not walked along the route with the clock running. */
  isTimed: boolean;
  canArrive: boolean;
}

/** The walk to the start of a loop can follow the loop's last stretch, which must not finish it. */
function excludeApproach(route: Route, fix: Fix, candidates: PathProjection[]): PathProjection[] {
  const start = getElement(route.path, 0);
  const isLoop = getDistanceM(start, getElement(route.path, -1)) <= OFF_ROUTE_DISTANCE_M;
  if (!isLoop || getDistanceM(start, fix) > APPROACH_DISTANCE_M) return candidates;
  const halfLengthM = getPathLengthM(route.path) / 2;
  return candidates.filter((candidate) => candidate.alongTrackDistanceM <= halfLengthM);
}

/** Returns the farthest that the climber can have gone between two consecutive fixes. */
function getMaxStepM(displacementM: number, intervalMs: number): number {
  const intervalMin = intervalMs / MINUTE_MS;
  const gapWalkedM = intervalMs > GAP_MS ? intervalMin * MAX_WALKING_SPEED_M_PER_MIN : 0;
  return Math.max(Math.min(displacementM, intervalMin * MAX_TRAVEL_SPEED_M_PER_MIN), gapWalkedM);
}

function addStepTiming(route: Route, progress: RouteProgress, step: Step): LegTiming[] {
  const { legTimings, maxProgressM, passingTimes } = progress;
  const section: [number, number] = [maxProgressM, step.progressM];
  const currentLegIndex = Math.max(0, passingTimes.length - 1);
  if (!step.isTimed || step.durationMs < 0) {
    const timings = addLegTime(legTimings, currentLegIndex, Math.min(0, step.durationMs));
    return addSkippedSection(route, timings, section);
  }
  return step.progressM > maxProgressM
    ? addWalkedSection(route, legTimings, section, step.durationMs)
    : addLegTime(legTimings, currentLegIndex, step.durationMs);
}

function getPassingTime(progress: RouteProgress, step: Step, pointM: number): Instant | null {
  const { fix, progressM, durationMs, isTimed } = step;
  if (progressM - pointM <= NEAR_PROGRESS_M) return fix.at;
  if (!isTimed) return null;
  const fraction = (pointM - progress.progressM) / (progressM - progress.progressM);
  return Math.round(interpolateNumber(fix.at - durationMs, fix.at, fraction));
}

/** Completes legs in route order, so that a loop does not finish at its start. */
function addPassingTimes(route: Route, progress: RouteProgress, step: Step): (Instant | null)[] {
  const distancesM = getRoutePointDistancesM(route);
  let { passingTimes } = progress;
  const passableCount = step.canArrive ? distancesM.length : distancesM.length - 1;
  for (let seq = passingTimes.length; seq < passableCount; seq++) {
    const pointM = getElement(distancesM, seq);
    const isReached =
      pointM - step.progressM <= NEAR_PROGRESS_M &&
      getDistanceM(step.fix, getElement(route.routePoints, seq)) <= LEG_COMPLETION_RADIUS_M;
    // Progress is 0 all the way to the route's start, so 0 does not pass it.
    const isPassed = step.progressM >= pointM && step.progressM > 0;
    if (!isReached && !isPassed) break;
    passingTimes = [...passingTimes, getPassingTime(progress, step, pointM)];
  }
  return passingTimes;
}

function applyStep(route: Route, progress: RouteProgress, step: Step): RouteProgress {
  const isAtStart = !hasJoinedRoute(progress) && step.progressM <= LEG_COMPLETION_RADIUS_M;
  return {
    ...progress,
    progressM: step.progressM,
    maxProgressM: Math.max(progress.maxProgressM, step.progressM),
    legTimings: isAtStart ? progress.legTimings : addStepTiming(route, progress, step),
    passingTimes: addPassingTimes(route, progress, step),
  };
}

/** Returns the progress along `route`, the route in force, after a logged fix. */
export function advanceProgress(route: Route, state: NavigationState, fix: Fix): RouteProgress {
  const { progress, track } = state;
  const elapsedMs = getElapsedMs(state.clock, fix.at);
  const previousFix = progress.previousFix ?? fix;
  const displacementM = getDistanceM(previousFix, fix);
  const maxWalkedM = progress.maxWalkedM + getMaxStepM(displacementM, fix.at - previousFix.at);
  const position = { lat: fix.lat, lon: fix.lon, at: fix.at };

  const nearbyProjections = findProjectionsWithin(route.path, fix, OFF_ROUTE_DISTANCE_M);
  const isJoined = hasJoinedRoute(progress);
  const maxProgressDeltaM = maxWalkedM + JUMP_DISTANCE_M;
  const candidates = isJoined
    ? excludeJumps(nearbyProjections, progress.progressM, maxProgressDeltaM)
    : excludeApproach(route, fix, nearbyProjections);
  const progressM = matchProgressM(candidates, progress.progressM, displacementM);
  if (progressM === null) return { ...progress, previousFix: position, maxWalkedM };

  const isJump = Math.abs(progressM - progress.progressM) > maxProgressDeltaM;
  const isJumpBack = isJump && progress.progressM - progressM >= TURN_ROUND_DISTANCE_M;
  const step = {
    fix,
    progressM,
    durationMs: elapsedMs - progress.matchedElapsedMs,
    isTimed: isJoined && !isJump && !progress.hasUntimedMovement,
    canArrive:
      track.distanceM >= Math.min(MIN_ARRIVAL_TRACK_DISTANCE_M, getPathLengthM(route.path) / 2),
  };
  const updateDirection = isJoined ? followTurnRound : startDirectionTracking;
  const movedProgress = isJumpBack
    ? relocateProgress(route, progress, progressM)
    : updateDirection(route, applyStep(route, progress, step), fix);
  return {
    ...movedProgress,
    previousFix: position,
    matchedElapsedMs: elapsedMs,
    maxWalkedM: 0,
    hasUntimedMovement: false,
  };
}
