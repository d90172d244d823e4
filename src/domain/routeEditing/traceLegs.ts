import type { Coordinate } from '../geo/coordinate';
import { getDistanceM } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { setUntracedFromPrev, subdivideSegment } from '../route/path';
import type { PathPoint, Route } from '../route/route';
import { getRouteLegs } from '../route/routeLegs';
import { copyLeg, getLegDirection } from './connectStops';
import { joinStops, splitIntoStops } from './routeStops';

/** A traced segment gets points this far apart, whose elevations are then looked up. */
const ELEVATION_SPACING_M = 50;
const MAX_SEGMENT_PART_COUNT = 40;

/** The untraced stretch of a leg that the next tap shortens, as indexes into `Route.path`. */
export interface TraceGap {
  startIndex: number;
  endIndex: number;
}

/** Returns the first untraced stretch of the leg that ends at `seq`, or null when it has none. */
export function findTraceGap({ routePoints, path }: Route, seq: number): TraceGap | null {
  const lastIndex = getElement(routePoints, seq).pathIndex;
  const isUntraced = (index: number) => index <= lastIndex && path[index]?.isUntracedFromPrev;
  let startIndex = getElement(routePoints, seq - 1).pathIndex;
  while (startIndex < lastIndex && !isUntraced(startIndex + 1)) startIndex += 1;
  let endIndex = startIndex;
  while (isUntraced(endIndex + 1)) endIndex += 1;
  return endIndex > startIndex ? { startIndex, endIndex } : null;
}

/** Returns the `seq` at which the first untraced leg ends, looking from `fromSeq` and wrapping. */
export function findUntracedLeg(route: Route, fromSeq = 0): number | null {
  const seqs = getRouteLegs(route).flatMap((leg) => (leg.hasUntracedSegment ? [leg.to.seq] : []));
  return seqs.find((seq) => seq >= fromSeq) ?? seqs[0] ?? null;
}

export function measureTraceGapM(route: Route, seq: number): number {
  const gap = findTraceGap(route, seq);
  return gap
    ? getDistanceM(getElement(route.path, gap.startIndex), getElement(route.path, gap.endIndex))
    : 0;
}

/** Returns the leg to go on tracing after an undo, or null when the undo went back past tracing. */
export function findLegToResume(route: Route, restoredRoute: Route, seq: number): number | null {
  if (restoredRoute.routePoints.length !== route.routePoints.length) return null;
  const reopenedLeg = getRouteLegs(restoredRoute).find(
    ({ to, hasUntracedSegment }) => hasUntracedSegment && !findTraceGap(route, to.seq),
  );
  return reopenedLeg?.to.seq ?? (findTraceGap(restoredRoute, seq) ? seq : null);
}

function createTracedSegment(from: Coordinate, to: PathPoint): PathPoint[] {
  const spacingM = Math.max(ELEVATION_SPACING_M, getDistanceM(from, to) / MAX_SEGMENT_PART_COUNT);
  const start = { lat: from.lat, lon: from.lon, elevationM: null };
  return subdivideSegment(start, setUntracedFromPrev(to, false), spacingM);
}

/** Replaces the points after the gap's start, up to its end, in the leg that ends at `seq`. */
function replaceGap(
  route: Route,
  seq: number,
  createPoints: (start: PathPoint, end: PathPoint) => PathPoint[],
): Route {
  const gap = findTraceGap(route, seq);
  if (!gap) return route;
  const { path, routePoints } = route;
  const approach = [
    ...path.slice(getElement(routePoints, seq - 1).pathIndex + 1, gap.startIndex + 1),
    ...createPoints(getElement(path, gap.startIndex), getElement(path, gap.endIndex)),
    ...path.slice(gap.endIndex + 1, getElement(routePoints, seq).pathIndex + 1),
  ];
  return joinStops(
    splitIntoStops(route).map((stop, index) => (index === seq ? { ...stop, approach } : stop)),
  );
}

/** Extends the traced part of the leg that ends at `seq` to `coordinate`. The rest stays dashed. */
export function addShapePoint(route: Route, seq: number, { lat, lon }: Coordinate): Route {
  return replaceGap(route, seq, (start, end) => [
    ...createTracedSegment(start, { lat, lon, elevationM: null }),
    end,
  ]);
}

/** Gives the path of the leg that ends at `seq` to every untraced leg between the same points. */
function shareTracedLeg(route: Route, seq: number): Route {
  const legs = getRouteLegs(route);
  const source = getElement(legs, seq - 1);
  const stops = splitIntoStops(route).map((stop) => {
    const leg = legs[stop.point.seq - 1];
    if (!leg?.hasUntracedSegment) return stop;
    const direction = getLegDirection(source, leg.from, leg.to);
    if (!direction) return stop;
    return { ...stop, approach: copyLeg(route, source, stop, direction === 'reverse').approach };
  });
  return joinStops(stops);
}

/** Accepts the rest of the gap as trail. The way back over a finished leg is traced with it. */
export function closeTraceGap(route: Route, seq: number): Route {
  const tracedRoute = replaceGap(route, seq, createTracedSegment);
  return findTraceGap(tracedRoute, seq) ? tracedRoute : shareTracedLeg(tracedRoute, seq);
}

/** Makes the leg that ends at `seq` a straight untraced line again. */
export function straightenLeg(route: Route, seq: number): Route {
  const stops = splitIntoStops(route).map((stop, index) =>
    index === seq
      ? { ...stop, approach: [setUntracedFromPrev(getElement(stop.approach, -1), true)] }
      : stop,
  );
  return joinStops(stops);
}
