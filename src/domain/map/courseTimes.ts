import type { Coordinate } from '../geo/coordinate';
import { memoizeByReference } from '../geo/memoizeByReference';
import type { Route, RoutePoint } from '../route/route';
import { getRouteLegs, type RouteLeg } from '../route/routeLegs';

/** Rounds to about 100 m, so that the two passes of an out-and-back match. */
const POSITION_DECIMAL_COUNT = 3;

/** The times of one stretch of trail, as a printed hiking map shows them. */
export interface CourseTime {
  /** The `seq` of the leg's first point. */
  seq: number;
  coordinate: Coordinate;
  uphillMin: number;
  /** Null when the leg is level or its elevations are unknown. */
  downhillMin: number | null;
  /** True when part of the leg is a straight line, so the real trail takes longer. */
  isMinimum: boolean;
}

function getPositionKey({ lat, lon }: RoutePoint): string {
  return `${lat.toFixed(POSITION_DECIMAL_COUNT)},${lon.toFixed(POSITION_DECIMAL_COUNT)}`;
}

function isRetraced(leg: RouteLeg, laterLeg: RouteLeg): boolean {
  return Math.abs(leg.distanceM - laterLeg.distanceM) < 0.1 * leg.distanceM;
}

/** Returns a course time for each leg. A leg that is later walked back appears once. */
export const listCourseTimes = memoizeByReference((route: Route): CourseTime[] => {
  const stretches: { leg: RouteLeg; returnMin: number }[] = [];
  const stretchesByEnds = new Map<string, (typeof stretches)[number]>();
  for (const leg of getRouteLegs(route)) {
    const [fromKey, toKey] = [getPositionKey(leg.from), getPositionKey(leg.to)];
    const outbound = stretchesByEnds.get(`${toKey} ${fromKey}`);
    if (outbound && isRetraced(outbound.leg, leg)) {
      outbound.returnMin = leg.standardMin;
      continue;
    }
    const stretch = { leg, returnMin: leg.reverseStandardMin };
    stretches.push(stretch);
    stretchesByEnds.set(`${fromKey} ${toKey}`, stretch);
  }

  return stretches.map(({ leg, returnMin }) => {
    const isDownhill = leg.descentM > leg.ascentM;
    const downhillMin = isDownhill ? leg.standardMin : returnMin;
    return {
      seq: leg.from.seq,
      coordinate: leg.midpoint,
      uphillMin: isDownhill ? returnMin : leg.standardMin,
      downhillMin: leg.ascentM === leg.descentM ? null : downhillMin,
      isMinimum: leg.hasUntracedSegment && !leg.to.isStandardMinOverwritten,
    };
  });
});
