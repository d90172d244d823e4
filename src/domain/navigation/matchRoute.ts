import type { Coordinate } from '../geo/coordinate';
import {
  findProjectionsWithin,
  type PathProjection,
  selectNearestProjection,
} from '../geo/pathProjection';
import { getPathPointAtDistance } from '../route/path';
import type { PathPoint } from '../route/route';
import { ON_ROUTE_DISTANCE_M } from './offRoute';

const PROGRESS_MISMATCH_WEIGHT = 0.1;
const BACKWARD_PROGRESS_WEIGHT = 0.4;
/** The length of path over which two parts of a route are compared. */
const COMPARISON_LENGTH_M = 100;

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
