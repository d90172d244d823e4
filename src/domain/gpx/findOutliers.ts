import type { Coordinate } from '../geo/coordinate';
import { getDistanceM } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { getPathDistancesM } from '../geo/pathDistance';
import type { SourcePoint } from '../route/preparePath';
import { SECOND_MS } from '../time/instant';

/** An outlier is this many times farther from its neighbours than they are from each other. */
const MIN_JUMP_RATIO = 10;
/** An error of 0.1 degrees exceeds this. A planned route can have a shorter straight spur. */
const MAX_PLAUSIBLE_JUMP_M = 7500;
const MAX_GPS_JITTER_M = 300;
const MAX_PLAUSIBLE_SPEED_MPS = 10;
/** The neighbours of a first or last point lie on one side, so more of them are needed. */
const END_NEIGHBOR_COUNT = 4;

function listNeighbors(points: readonly Coordinate[], index: number): Coordinate[] {
  const isEnd = index === 0 || index === points.length - 1;
  const range = isEnd ? END_NEIGHBOR_COUNT : 2;
  const neighbors = [
    ...points.slice(Math.max(0, index - range), index),
    ...points.slice(index + 1, index + 1 + range),
  ];
  return isEnd && neighbors.length < END_NEIGHBOR_COUNT ? [] : neighbors;
}

/** Returns the longest step between `neighbors`; Infinity when they are too few to show a spacing. */
function getSpacingM(neighbors: Coordinate[]): number {
  const stepsM = neighbors.map((point, index) =>
    getDistanceM(neighbors[index - 1] ?? point, point),
  );
  return neighbors.length > 2 || stepsM.some((stepM) => stepM > 0) ? Math.max(...stepsM) : Infinity;
}

function isImplausibleStep(from: SourcePoint, to: SourcePoint): boolean {
  const distanceM = getDistanceM(from, to);
  const durationS = from.at && to.at ? Math.abs(to.at - from.at) / SECOND_MS : 0;
  const isTooFast = durationS > 0 && distanceM / durationS > MAX_PLAUSIBLE_SPEED_MPS;
  return distanceM > MAX_PLAUSIBLE_JUMP_M || isTooFast;
}

/** Returns the single points that lie far off a path of two or more: typing and GPS errors. */
export function findOutliers<Point extends SourcePoint>(points: readonly Point[]): Point[] {
  const distancesM = getPathDistancesM(points);
  return points.filter((point, index) => {
    const distanceM = getElement(distancesM, index);
    const jumpM = Math.min(
      distanceM - (distancesM[index - 1] ?? -Infinity),
      (distancesM[index + 1] ?? Infinity) - distanceM,
    );
    if (jumpM <= MAX_GPS_JITTER_M) return false;
    const isIsolated = jumpM > MIN_JUMP_RATIO * getSpacingM(listNeighbors(points, index));
    const adjacentPoints = [points[index - 1], points[index + 1]].filter((other) => !!other);
    return isIsolated && adjacentPoints.every((other) => isImplausibleStep(point, other));
  });
}
