import { getDistanceM } from '../geo/geometry';
import { getPathPointAtDistance } from '../route/path';
import type { Route } from '../route/route';
import { STOP_RADIUS_M } from '../route/routeSchedule';
import type { Fix } from './fix';
import { findLaterPassM, findOppositePartsM } from './matchRoute';
import { NEAR_PROGRESS_M, relocateProgress, type RouteProgress } from './routeProgress';

export const TURN_ROUND_DISTANCE_M = 150;
/** After an ambiguous join, moving this far from it decides the direction. */
const DIRECTION_DISTANCE_M = 50;

/** Direction is read from the median, which a single stray fix does not move. */
function getMedianProgressM({ recentProgressesM: [first, second, third] }: RouteProgress): number {
  return Math.max(Math.min(first, second), Math.min(Math.max(first, second), third));
}

function getStraightDistanceM({ path }: Route, fromM: number, toM: number): number {
  return getDistanceM(getPathPointAtDistance(path, fromM), getPathPointAtDistance(path, toM));
}

/**
 * True when the climber has gone `distanceM` back along the route. On switchbacks the GPS error of
 * a rest covers as much, so they must also have left the radius of a stop, plus the error at each end.
 */
export function hasRetreated(
  route: Route,
  progress: RouteProgress,
  fix: Fix,
  distanceM: number,
): boolean {
  const restRadiusM = STOP_RADIUS_M + 2 * fix.accuracyM;
  const progressM = getMedianProgressM(progress);
  return (
    progress.maxMedianProgressM - progressM >= distanceM &&
    getStraightDistanceM(route, progress.maxMedianProgressM, progressM) > restRadiusM
  );
}

function addProgressSample(progress: RouteProgress): RouteProgress {
  const [, second, third] = progress.recentProgressesM;
  const sampled: RouteProgress = {
    ...progress,
    recentProgressesM: [second, third, progress.progressM],
  };
  const maxMedianProgressM = Math.max(progress.maxMedianProgressM, getMedianProgressM(sampled));
  return { ...sampled, maxMedianProgressM };
}

/** Moves to the part of the route that covers the same ground the other way, if there is one. */
function moveToOppositePart(route: Route, progress: RouteProgress): RouteProgress {
  const partsM = findOppositePartsM(route.path, progress.progressM);
  const partM = partsM.find((distanceM) => distanceM > progress.progressM) ?? partsM.at(-1);
  return partM === undefined ? progress : relocateProgress(route, progress, partM);
}

/** Takes the progress at the fix that joins the route, which says nothing about the direction. */
export function startDirectionTracking(route: Route, progress: RouteProgress): RouteProgress {
  const { progressM } = progress;
  const isAmbiguous = progressM > NEAR_PROGRESS_M && findLaterPassM(route.path, progressM) !== null;
  return {
    ...progress,
    recentProgressesM: [progressM, progressM, progressM],
    maxMedianProgressM: progressM,
    ambiguousJoinM: isAmbiguous ? progressM : null,
  };
}

/** Takes the progress at a later fix, and follows a climber who is walking the other way. */
export function followTurnRound(
  route: Route,
  previousProgress: RouteProgress,
  fix: Fix,
): RouteProgress {
  const progress = addProgressSample(previousProgress);
  const { ambiguousJoinM } = progress;
  if (ambiguousJoinM === null) {
    const hasTurned = hasRetreated(route, progress, fix, TURN_ROUND_DISTANCE_M);
    return hasTurned ? moveToOppositePart(route, progress) : progress;
  }

  const progressM = getMedianProgressM(progress);
  if (getStraightDistanceM(route, ambiguousJoinM, progressM) < DIRECTION_DISTANCE_M)
    return progress;
  return progressM > ambiguousJoinM
    ? { ...progress, ambiguousJoinM: null }
    : moveToOppositePart(route, progress);
}

/** Returns the farthest along the route that the climber can be: `progress`, unless ambiguous. */
export function getOptimisticProgress(route: Route, progress: RouteProgress): RouteProgress {
  if (progress.ambiguousJoinM === null) return progress;
  const passM = findLaterPassM(route.path, progress.progressM);
  return passM === null ? progress : relocateProgress(route, progress, passM);
}
