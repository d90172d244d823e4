import { getDistanceM, interpolateCoordinate, interpolateNumber } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { getPathDistancesM } from '../geo/pathDistance';
import { locateInSeries } from '../geo/series';
import type { PathPoint } from './route';

/** Returns a copy of `point` whose incoming segment is untraced or not. */
export function setUntracedFromPrev(
  { lat, lon, elevationM }: PathPoint,
  isUntraced: boolean | undefined,
): PathPoint {
  return isUntraced ? { lat, lon, elevationM, isUntracedFromPrev: true } : { lat, lon, elevationM };
}

function interpolatePathPoint(from: PathPoint, to: PathPoint, fraction: number): PathPoint {
  const elevationM =
    from.elevationM === null || to.elevationM === null
      ? null
      : interpolateNumber(from.elevationM, to.elevationM, fraction);
  const { lat, lon } = interpolateCoordinate(from, to, fraction);
  return setUntracedFromPrev({ lat, lon, elevationM }, to.isUntracedFromPrev);
}

/** Returns the position `distanceM` along a non-empty `path`, clamped to its ends. */
export function getPathPointAtDistance(path: readonly PathPoint[], distanceM: number): PathPoint {
  const { index, fraction } = locateInSeries(getPathDistancesM(path), distanceM);
  const from = getElement(path, index);
  return fraction === 0 ? from : interpolatePathPoint(from, getElement(path, index + 1), fraction);
}

/** Returns the part of a non-empty `path` between two distances along it, ends included. */
export function slicePath(path: readonly PathPoint[], fromM: number, toM: number): PathPoint[] {
  const distancesM = getPathDistancesM(path);
  const from = locateInSeries(distancesM, fromM);
  const to = locateInSeries(distancesM, toM);
  return [
    setUntracedFromPrev(getPathPointAtDistance(path, fromM), false),
    ...path.slice(from.index + 1, to.fraction === 0 ? to.index : to.index + 1),
    getPathPointAtDistance(path, toM),
  ];
}

export function reversePath(path: readonly PathPoint[]): PathPoint[] {
  return path
    .map((point, index) => setUntracedFromPrev(point, path[index + 1]?.isUntracedFromPrev))
    .reverse();
}

/** Returns the points after `from`, ending with `to`, that divide the segment evenly. */
export function subdivideSegment(from: PathPoint, to: PathPoint, maxSpacingM: number): PathPoint[] {
  const partCount = Math.max(1, Math.ceil(getDistanceM(from, to) / maxSpacingM));
  return Array.from({ length: partCount }, (_, index) =>
    index === partCount - 1 ? to : interpolatePathPoint(from, to, (index + 1) / partCount),
  );
}

export function hasUntracedSegment(path: readonly PathPoint[]): boolean {
  return path.some((point) => point.isUntracedFromPrev);
}
