import type { Coordinate } from '../geo/coordinate';
import { getDistanceM } from '../geo/geometry';
import {
  findProjectionsWithin,
  type PathProjection,
  selectNearestProjection,
} from '../geo/pathProjection';
import type { PlacePoint } from '../place/placePoint';
import type { PathPoint, RoutePoint } from './route';

export const LANDMARK_RADIUS_M = 75;
/** The path must go this far from a landmark before a return counts as a second pass. */
const LANDMARK_EXIT_RADIUS_M = 2 * LANDMARK_RADIUS_M;

/** A named position from a GPX file. */
export interface Waypoint extends Coordinate {
  name: string;
}

export type RoutePointLabel = Partial<
  Pick<RoutePoint, 'placeId' | 'name' | 'englishName' | 'kind' | 'elevationM'>
>;

export interface LandmarkPass {
  projection: PathProjection;
  label: RoutePointLabel;
}

export function getPlaceLabel(place: PlacePoint): RoutePointLabel {
  const { id, name, englishName, kind, elevationM } = place;
  return { placeId: id, name, englishName, kind, elevationM };
}

function findPasses(path: PathPoint[], landmark: Coordinate, label: RoutePointLabel) {
  const groups: PathProjection[][] = [];
  let group: PathProjection[] = [];
  for (const projection of findProjectionsWithin(path, landmark, LANDMARK_RADIUS_M)) {
    const previous = group[group.length - 1];
    const isNewPass =
      !previous ||
      path
        .slice(previous.segmentIndex + 1, projection.segmentIndex + 1)
        .some((point) => getDistanceM(point, landmark) > LANDMARK_EXIT_RADIUS_M);
    if (isNewPass) {
      group = [];
      groups.push(group);
    }
    group.push(projection);
  }
  return groups.map((projections) => ({ projection: selectNearestProjection(projections), label }));
}

function compareByCrossTrackDistance(left: LandmarkPass, right: LandmarkPass): number {
  return left.projection.crossTrackDistanceM - right.projection.crossTrackDistanceM;
}

/** Returns each time that `path` passes a landmark: places first, and then the nearest first. */
export function findLandmarkPasses(
  path: PathPoint[],
  places: readonly PlacePoint[],
  waypoints: readonly Waypoint[],
): LandmarkPass[] {
  return [
    ...places
      .flatMap((place) => findPasses(path, place, getPlaceLabel(place)))
      .sort(compareByCrossTrackDistance),
    ...waypoints
      .flatMap((waypoint) => findPasses(path, waypoint, { name: waypoint.name }))
      .sort(compareByCrossTrackDistance),
  ];
}
