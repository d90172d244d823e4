import { getElement } from '../geo/getElement';
import type { Route, RoutePoint } from '../route/route';
import { getRoutePointDistancesM } from '../route/routeProfile';
import { getMorningDeparture } from '../route/routeSchedule';
import { getStandardMinAt } from '../route/routeTime';
import type { Instant } from '../time/instant';
import type { RouteProgress } from './routeProgress';
import { addMinutes, type StageForecast } from './stageForecast';

export type TimelineEntry = { routePoint: RoutePoint } & (
  { status: 'passed' | 'next' | 'upcoming'; at: Instant } | { status: 'skipped'; at: null }
);

/** Returns the passing time or ETA of each route point. Later stages start in the morning. */
export function getTimeline(
  route: Route,
  { passingTimes }: RouteProgress,
  stage: StageForecast,
): TimelineEntry[] {
  const distancesM = getRoutePointDistancesM(route);
  let { departureAt } = stage;
  let departureMin = getStandardMinAt(route, stage.progressM);
  return route.routePoints.map((routePoint) => {
    const passedAt = passingTimes[routePoint.seq];
    if (passedAt === null) return { routePoint, status: 'skipped', at: null };
    if (passedAt !== undefined) return { routePoint, status: 'passed', at: passedAt };

    const pointMin = getStandardMinAt(route, getElement(distancesM, routePoint.seq));
    const at = addMinutes(departureAt, stage.paceFactor * (pointMin - departureMin));
    if (routePoint.isOvernightStop && routePoint.seq > 0) {
      departureAt = getMorningDeparture(at);
      departureMin = pointMin;
    }
    const isNext = routePoint.seq === Math.max(1, passingTimes.length);
    return { routePoint, status: isNext ? 'next' : 'upcoming', at };
  });
}
