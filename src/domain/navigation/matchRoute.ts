import type { Coordinate } from '../geo/coordinate';
import {
  findProjectionsWithin,
  type PathProjection,
  selectNearestProjection,
} from '../geo/pathProjection';
import { getPathPointAtDistance } from '../route/path';
import type { PathPoint } from '../route/route';
import { OFF_ROUTE_DISTANCE_M, ON_ROUTE_DISTANCE_M } from './offRoute';

const PROGRESS_MISMATCH_WEIGHT = 0.1;
const BACKWARD_PROGRESS_WEIGHT = 0.4;
/** The length of path over which two parts of a route are compared. */
const COMPARISON_LENGTH_M = 100;
/** Two recordings of one trail, such as the halves of an out-and-back, can lie this far apart. */
const SAME_TRAIL_DISTANCE_M = 25;

/**
 * Drops the candidates more than `maxDeltaM` from `previousProgressM`, unless they are clearly
 * nearer to the fix than the others. A GPS error near the turn of an out-and-back would otherwise
 * make the other half the cheaper match.
 */
export function excludeJumps(
  candidates: PathProjection[],
  previousProgressM: number,
  maxDeltaM: number,
): PathProjection[] {
  const isReachable = ({ alongTrackDistanceM }: PathProjection) =>
    Math.abs(alongTrackDistanceM - previousProgressM) <= maxDeltaM;
  const reachableCandidates = candidates.filter(isReachable);
  if (reachableCandidates.length === 0) return candidates;
  const maxJumpCrossTrackM =
    selectNearestProjection(reachableCandidates).crossTrackDistanceM - SAME_TRAIL_DISTANCE_M;
  return candidates.filter(
    (candidate) => isReachable(candidate) || candidate.crossTrackDistanceM < maxJumpCrossTrackM,
  );
}

/**
 * Returns the progress that best continues from `previousProgressM`, or null without candidates.
 * The nearest point alone would put half of an out-and-back's fixes on the wrong half.
 */
export function matchProgressM(
  candidates: PathProjection[],
  previousProgressM: number,
  displacementM: number,
): number | null {
  let bestProgressM: number | null = null;
  let lowestCost = Infinity;
  for (const { alongTrackDistanceM, crossTrackDistanceM } of candidates) {
    const progressDeltaM = alongTrackDistanceM - previousProgressM;
    const cost =
      crossTrackDistanceM +
      PROGRESS_MISMATCH_WEIGHT * Math.abs(progressDeltaM - displacementM) +
      BACKWARD_PROGRESS_WEIGHT * Math.max(0, -progressDeltaM);
    if (cost < lowestCost) {
      lowestCost = cost;
      bestProgressM = alongTrackDistanceM;
    }
  }
  return bestProgressM;
}

/** Returns the distance along `path` of its closest approach on each pass by `coordinate`. */
function findPassDistancesM(path: PathPoint[], coordinate: Coordinate): number[] {
  const passes: PathProjection[][] = [];
  for (const projection of findProjectionsWithin(path, coordinate, ON_ROUTE_DISTANCE_M)) {
    const pass = passes[passes.length - 1];
    if (pass && pass[pass.length - 1]?.segmentIndex === projection.segmentIndex - 1) {
      pass.push(projection);
    } else {
      passes.push([projection]);
    }
  }
  return passes.map((pass) => selectNearestProjection(pass).alongTrackDistanceM);
}

/** Returns the distance at which `path` last returns near the ground at `progressM`, if it does. */
export function findLaterPassM(path: PathPoint[], progressM: number): number | null {
  const position = getPathPointAtDistance(path, progressM);
  const projections = findProjectionsWithin(path, position, OFF_ROUTE_DISTANCE_M);
  const lastM = projections.at(-1)?.alongTrackDistanceM ?? progressM;
  return lastM - progressM > 2 * OFF_ROUTE_DISTANCE_M ? lastM : null;
}

/** Returns the distances at which `path` crosses the ground at `progressM` the opposite way. */
export function findOppositePartsM(path: PathPoint[], progressM: number): number[] {
  const positionPassesM = findPassDistancesM(path, getPathPointAtDistance(path, progressM));
  const aheadPassesM = findPassDistancesM(
    path,
    getPathPointAtDistance(path, progressM + COMPARISON_LENGTH_M),
  );
  return positionPassesM.filter(
    (passM) =>
      Math.abs(passM - progressM) > COMPARISON_LENGTH_M &&
      aheadPassesM.some((aheadM) => aheadM < passM && passM - aheadM < 2 * COMPARISON_LENGTH_M),
  );
}
