import { getElement } from '../geo/getElement';
import { getPathDistancesM, getPathLengthM } from '../geo/pathDistance';
import { locateInSeries } from '../geo/series';
import type { PlacePoint } from '../place/placePoint';
import {
  findLandmarkPasses,
  LANDMARK_RADIUS_M,
  type RoutePointLabel,
  type Waypoint,
} from './landmarks';
import { getPathPointAtDistance } from './path';
import { preparePath, type SourcePoint } from './preparePath';
import { MAX_ROUTE_POINT_COUNT, type PathPoint, type Route } from './route';
import { getRouteLegs, recomputeRoute } from './routeLegs';
import { createRoutePoint } from './routePoint';
import { getRoutePointDistancesM } from './routeProfile';
import { getDistanceAtStandardMin, getStandardMinAt } from './routeTime';

const MAX_LEG_STANDARD_MIN = 60;
/** An unnamed point closer than this, along the path, to another route point is not added. */
const UNNAMED_POINT_MERGE_DISTANCE_M = 150;
const OVERNIGHT_STOP_MERGE_DISTANCE_M = 300;
/** A route point this close to a path point uses it; a farther one inserts its own. */
const PATH_POINT_SNAP_DISTANCE_M = 15;

export interface RouteSource {
  points: readonly SourcePoint[];
  places?: readonly PlacePoint[];
  waypoints?: readonly Waypoint[];
}

/** A route point to be, identified by its distance along the path. */
interface Anchor {
  distanceM: number;
  label: RoutePointLabel;
  isOvernightStop: boolean;
}

/** Returns the nearest anchor within `mergeDistanceM`, else a new one, or null at the limit. */
function findOrAddAnchor(anchors: Anchor[], distanceM: number, mergeDistanceM: number) {
  const getGapM = (anchor: Anchor) => Math.abs(anchor.distanceM - distanceM);
  const nearest = anchors.reduce((best, anchor) =>
    getGapM(anchor) < getGapM(best) ? anchor : best,
  );
  if (getGapM(nearest) <= mergeDistanceM) return nearest;
  if (anchors.length >= MAX_ROUTE_POINT_COUNT) return null;
  const anchor: Anchor = { distanceM, label: {}, isOvernightStop: false };
  anchors.push(anchor);
  return anchor;
}

function findHighestPointDistanceM(path: PathPoint[]): number {
  let highestIndex = 0;
  let highestElevationM = -Infinity;
  path.forEach(({ elevationM }, index) => {
    if (elevationM === null || elevationM <= highestElevationM) return;
    highestIndex = index;
    highestElevationM = elevationM;
  });
  return getElement(getPathDistancesM(path), highestIndex);
}

function assembleRoute(sourcePath: PathPoint[], anchors: Anchor[]): Route {
  const distancesM = getPathDistancesM(sourcePath);
  const path: PathPoint[] = [];
  let copiedCount = 0;
  const sortedAnchors = [...anchors].sort((left, right) => left.distanceM - right.distanceM);
  const routePoints = sortedAnchors.map(({ distanceM, label, isOvernightStop }) => {
    const { index, fraction } = locateInSeries(distancesM, distanceM);
    const nearestIndex = Math.round(index + fraction);
    const gapM = Math.abs(getElement(distancesM, nearestIndex) - distanceM);
    const isSnapped = gapM <= PATH_POINT_SNAP_DISTANCE_M;
    while (copiedCount <= (isSnapped ? nearestIndex : index)) {
      path.push(getElement(sourcePath, copiedCount++));
    }
    if (!isSnapped) path.push(getPathPointAtDistance(sourcePath, distanceM));
    return createRoutePoint(path.length - 1, { ...label, isOvernightStop });
  });
  return recomputeRoute({ path, routePoints });
}

/** Returns the distances that divide each leg of over 60 minutes into equal times. */
function findLegSplitDistancesM(route: Route): number[] {
  return getRouteLegs(route).flatMap(({ from, standardMin }) => {
    const partCount = Math.min(
      Math.ceil(standardMin / MAX_LEG_STANDARD_MIN),
      MAX_ROUTE_POINT_COUNT,
    );
    const startMin = getStandardMinAt(route, getElement(getRoutePointDistancesM(route), from.seq));
    return Array.from({ length: partCount - 1 }, (_, index) =>
      getDistanceAtStandardMin(route, startMin + (standardMin * (index + 1)) / partCount),
    );
  });
}

/** Splitting moves the samples, which can leave a part just over the limit, so it repeats. */
function assembleRouteWithShortLegs(path: PathPoint[], anchors: Anchor[]): Route {
  const route = assembleRoute(path, anchors);
  for (const distanceM of findLegSplitDistancesM(route)) {
    findOrAddAnchor(anchors, distanceM, 2 * PATH_POINT_SNAP_DISTANCE_M);
  }
  const hasAddedAnchors = anchors.length > route.routePoints.length;
  return hasAddedAnchors ? assembleRouteWithShortLegs(path, anchors) : route;
}

/**
 * Creates a route along `points`, or returns null when they hold no two distinct positions. Its
 * route points are the ends, each pass of a place or waypoint, each overnight stop, the highest
 * point, and unnamed points that keep every leg within 60 standard minutes.
 */
export function createRoute({ points, places = [], waypoints = [] }: RouteSource): Route | null {
  if (points.length < 2) return null;
  const { path, overnightStopDistancesM } = preparePath(points);
  if (path.length < 2) return null;

  const ends = [0, getPathLengthM(path)].map((distanceM): Anchor => ({
    distanceM,
    label: {},
    isOvernightStop: false,
  }));
  const anchors = [...ends];
  for (const { projection, label } of findLandmarkPasses(path, places, waypoints)) {
    const anchor = findOrAddAnchor(anchors, projection.alongTrackDistanceM, LANDMARK_RADIUS_M);
    if (anchor && !anchor.label.name) anchor.label = label;
  }
  for (const distanceM of overnightStopDistancesM) {
    const anchor = findOrAddAnchor(anchors, distanceM, OVERNIGHT_STOP_MERGE_DISTANCE_M);
    if (anchor && !ends.includes(anchor)) anchor.isOvernightStop = true;
  }
  findOrAddAnchor(anchors, findHighestPointDistanceM(path), UNNAMED_POINT_MERGE_DISTANCE_M);
  return assembleRouteWithShortLegs(path, anchors);
}
