import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { locateInSeries } from '../geo/series';
import type { Route } from '../route/route';
import { getRoutePointDistancesM } from '../route/routeProfile';
import type { Instant } from '../time/instant';
import {
  addSkippedSection,
  EMPTY_PACE_TOTALS,
  type LegTiming,
  type PaceTotals,
  sumLegTimings,
} from './pace';

/** Progress within this distance of a route point, along the route, is near that point. */
export const NEAR_PROGRESS_M = 150;

export interface RouteProgress {
  /** Metres along the route. */
  progressM: number;
  maxProgressM: number;
  /** The progress at the last three fixes that matched the route, oldest first. */
  recentProgressesM: [number, number, number];
  /** The highest value that the median of `recentProgressesM` has had. */
  maxMedianProgressM: number;
  /** Where the climber joined ground that the route covers twice, until their direction is known. */
  ambiguousJoinM: number | null;
  /** The progress at the start of the day's stage. */
  stageStartM: number;
  /**
   * When each route point was passed, by `seq`; null for one that was skipped. Its length is the
   * `seq` of the next point, and 0 until the climber has joined the route.
   */
  passingTimes: (Instant | null)[];
  legTimings: LegTiming[];
  /** The pace measured on routes that this climb followed earlier. */
  inheritedPace: PaceTotals;
  previousFix: (Coordinate & { at: Instant }) | null;
  /** The climb clock at the latest fix that matched the route. */
  matchedElapsedMs: number;
  /** The farthest that the climber can have walked since that fix. */
  maxWalkedM: number;
  /** True when the climber has moved since that fix with the clock stopped. */
  hasUntimedMovement: boolean;
}

export function createRouteProgress(inheritedPace = EMPTY_PACE_TOTALS): RouteProgress {
  return {
    progressM: 0,
    maxProgressM: 0,
    recentProgressesM: [0, 0, 0],
    maxMedianProgressM: 0,
    ambiguousJoinM: null,
    stageStartM: 0,
    passingTimes: [],
    legTimings: [],
    inheritedPace,
    previousFix: null,
    matchedElapsedMs: 0,
    maxWalkedM: 0,
    hasUntimedMovement: false,
  };
}

export function hasJoinedRoute(progress: RouteProgress): boolean {
  return progress.passingTimes.length > 0;
}

export function hasArrived(route: Route, progress: RouteProgress): boolean {
  return progress.passingTimes.length === route.routePoints.length;
}

/** Returns the progress for predictions: a leg that completed up to 50 m early has no remainder. */
export function getEffectiveProgressM(route: Route, progress: RouteProgress): number {
  const passedM = getRoutePointDistancesM(route)[progress.passingTimes.length - 1] ?? 0;
  const isNearPassedPoint = passedM - progress.progressM <= NEAR_PROGRESS_M;
  return isNearPassedPoint ? Math.max(passedM, progress.progressM) : progress.progressM;
}

function getCompletedLegTimings({ passingTimes, legTimings }: RouteProgress): LegTiming[] {
  return legTimings.slice(0, Math.max(0, passingTimes.length - 1));
}

export function getPaceTotals(route: Route | null, progress: RouteProgress): PaceTotals {
  if (!route) return progress.inheritedPace;
  return sumLegTimings(route, getCompletedLegTimings(progress), progress.inheritedPace);
}

/** Returns the totals of the legs completed since the latest night; empty on the first day. */
export function getLaterStagePaceTotals(route: Route, progress: RouteProgress): PaceTotals {
  if (progress.stageStartM <= NEAR_PROGRESS_M) return EMPTY_PACE_TOTALS;
  // The night can be spent just short of the point that ended the previous day's last leg.
  const startM = progress.stageStartM + NEAR_PROGRESS_M;
  const firstLegIndex = locateInSeries(getRoutePointDistancesM(route), startM).index;
  return sumLegTimings(route, getCompletedLegTimings(progress), EMPTY_PACE_TOTALS, firstLegIndex);
}

/**
 * Moves to another part of the route. An earlier part reopens the later points, and a later part
 * skips the points between. Either way, the leg that was under way no longer counts towards pace.
 */
export function relocateProgress(
  route: Route,
  progress: RouteProgress,
  progressM: number,
): RouteProgress {
  const distancesM = getRoutePointDistancesM(route);
  const passedCount = distancesM.filter((distanceM) => distanceM <= progressM).length;
  const passingTimes = Array.from(
    { length: passedCount },
    (_, seq) => progress.passingTimes[seq] ?? null,
  );
  const retainedLegCount = Math.max(0, Math.min(passedCount, progress.passingTimes.length) - 1);
  const legTimings = addSkippedSection(route, progress.legTimings.slice(0, retainedLegCount), [
    getElement(distancesM, retainedLegCount),
    progressM,
  ]);
  return {
    ...progress,
    progressM,
    maxProgressM: progressM,
    recentProgressesM: [progressM, progressM, progressM],
    maxMedianProgressM: progressM,
    ambiguousJoinM: null,
    stageStartM: Math.min(progress.stageStartM, progressM),
    passingTimes,
    legTimings,
  };
}
