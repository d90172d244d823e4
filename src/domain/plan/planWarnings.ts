import { getElement } from '../geo/getElement';
import type { Route } from '../route/route';
import { hasMissingElevations } from '../route/routeElevations';
import { getRouteLegs } from '../route/routeLegs';
import { getRouteSchedule } from '../route/routeSchedule';
import type { Instant } from '../time/instant';
import { findSunriseAfterNightFinish } from '../time/sun';
import type { PlanDates } from './defaultDates';

export type PlanWarning =
  | { type: 'afterSunset'; finishAt: Instant; sunsetAt: Instant }
  | { type: 'beforeSunrise'; finishAt: Instant; sunriseAt: Instant }
  | { type: 'afterDescent'; finishAt: Instant; plannedDescentAt: Instant }
  | { type: 'untracedLegs'; legCount: number }
  | { type: 'missingElevations' };

/** Returns what makes the planned times unsafe or uncertain, most serious first. */
export function listPlanWarnings(
  route: Route,
  { startAt, plannedDescentAt }: PlanDates,
): PlanWarning[] {
  const legs = getRouteLegs(route);
  if (legs.length === 0) return [];
  const { stages, finishAt } = getRouteSchedule(route, startAt);
  const warnings: PlanWarning[] = [];

  const darkStage = stages.find((stage) => stage.finishAt > (stage.sunsetAt ?? Infinity));
  if (darkStage?.sunsetAt) {
    warnings.push({
      type: 'afterSunset',
      finishAt: darkStage.finishAt,
      sunsetAt: darkStage.sunsetAt,
    });
  }
  // Only the first stage can start at night: the others start in the morning.
  const firstStage = getElement(stages, 0);
  const sunriseAt = findSunriseAfterNightFinish(
    getElement(route.routePoints, firstStage.lastSeq),
    startAt,
    firstStage.finishAt,
  );
  if (sunriseAt !== null) {
    warnings.push({ type: 'beforeSunrise', finishAt: firstStage.finishAt, sunriseAt });
  }
  if (finishAt > plannedDescentAt) {
    warnings.push({ type: 'afterDescent', finishAt, plannedDescentAt });
  }
  const legCount = legs.filter((leg) => leg.hasUntracedSegment).length;
  if (legCount > 0) warnings.push({ type: 'untracedLegs', legCount });
  if (hasMissingElevations(route)) warnings.push({ type: 'missingElevations' });
  return warnings;
}
