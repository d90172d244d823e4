import Flatbush from 'flatbush';

import type { Coordinate } from './coordinate';
import { createRuler, interpolateNumber } from './geometry';
import { getElement } from './getElement';
import { memoizeByReference } from './memoizeByReference';
import { getPathDistancesM } from './pathDistance';

/** The point of one path segment that is nearest to a coordinate. */
export interface PathProjection {
  /** The index in the path of the segment's first point. */
  segmentIndex: number;
  alongTrackDistanceM: number;
  crossTrackDistanceM: number;
}

const getSegmentTree = memoizeByReference((path: readonly Coordinate[]) => {
  const segmentCount = Math.max(1, path.length - 1);
  const tree = new Flatbush(segmentCount);
  for (let index = 0; index < segmentCount; index++) {
    const start = getElement(path, index);
    const end = path[index + 1] ?? start;
    tree.add(
      Math.min(start.lon, end.lon),
      Math.min(start.lat, end.lat),
      Math.max(start.lon, end.lon),
      Math.max(start.lat, end.lat),
    );
  }
  tree.finish();
  return tree;
});

function projectOntoSegments(
  path: readonly Coordinate[],
  segmentIndexes: number[],
  { lat, lon }: Coordinate,
): PathProjection[] {
  const { kx, ky } = createRuler(lat);
  const distancesM = getPathDistancesM(path);
  return segmentIndexes.map((segmentIndex) => {
    const start = getElement(path, segmentIndex);
    const end = path[segmentIndex + 1] ?? start;
    const startDistanceM = getElement(distancesM, segmentIndex);
    const segmentX = (end.lon - start.lon) * kx;
    const segmentY = (end.lat - start.lat) * ky;
    const pointX = (lon - start.lon) * kx;
    const pointY = (lat - start.lat) * ky;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const dotProduct = pointX * segmentX + pointY * segmentY;
    const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / squaredLength);
    return {
      segmentIndex,
      alongTrackDistanceM: interpolateNumber(
        startDistanceM,
        distancesM[segmentIndex + 1] ?? startDistanceM,
        fraction,
      ),
      crossTrackDistanceM: Math.hypot(pointX - segmentX * fraction, pointY - segmentY * fraction),
    };
  });
}

/** Returns a projection for each segment of a non-empty `path` within `radiusM`, in path order. */
export function findProjectionsWithin(
  path: readonly Coordinate[],
  coordinate: Coordinate,
  radiusM: number,
): PathProjection[] {
  const bbox = createRuler(coordinate.lat).bufferPoint([coordinate.lon, coordinate.lat], radiusM);
  const segmentIndexes = getSegmentTree(path)
    .search(...bbox)
    .sort((left, right) => left - right);
  return projectOntoSegments(path, segmentIndexes, coordinate).filter(
    (projection) => projection.crossTrackDistanceM <= radiusM,
  );
}

/** Returns the first of the non-empty `projections` that has the lowest cross-track distance. */
export function selectNearestProjection(projections: PathProjection[]): PathProjection {
  return projections.reduce((nearest, projection) =>
    projection.crossTrackDistanceM < nearest.crossTrackDistanceM ? projection : nearest,
  );
}

/** Returns the projection onto the nearest segment of a non-empty `path`, at any distance. */
export function findNearestProjection(
  path: readonly Coordinate[],
  coordinate: Coordinate,
): PathProjection {
  // The tree ranks bounding boxes in degrees, so its nearest segment only bounds the distance.
  const segmentIndexes = getSegmentTree(path).neighbors(coordinate.lon, coordinate.lat, 1);
  const upperBound = getElement(projectOntoSegments(path, segmentIndexes, coordinate), 0);
  return selectNearestProjection([
    ...findProjectionsWithin(path, coordinate, upperBound.crossTrackDistanceM),
    upperBound,
  ]);
}
