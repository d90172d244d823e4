import { getElement } from '../geo/getElement';
import type { Route, RoutePoint } from '../route/route';
import { getRoutePointDistancesM } from '../route/routeProfile';
import { getStandardMinAt } from '../route/routeTime';
import { getLateEstimateMin } from '../route/standardTime';
import { type Instant, MINUTE_MS } from '../time/instant';
import { getPaceFactor } from './pace';
import {
  getEffectiveProgressM,
  getLaterStagePaceTotals,
  getPaceTotals,
  type RouteProgress,
} from './routeProgress';

/** The predictions for the rest of the day's stage. Distances are along the route. */
export interface StageForecast {
  /** The next overnight stop, or else the last point of the route. */
  destination: RoutePoint;
  startM: number;
  progressM: number;
  endM: number;
  paceFactor: number;
  /** The slower of `paceFactor` and the day's own pace, which earlier days would dilute. */
  latePaceFactor: number;
  /** Standard minutes to `destination`. */
  remainingMin: number;
  departureAt: Instant;
  finishEta: Instant;
  lateFinishEta: Instant;
}

export function addMinutes(instant: Instant, minutes: number): Instant {
  return instant + Math.round(minutes * MINUTE_MS);
}

/** Predicts the stage for a climber who goes on from the present progress at `departureAt`. */
export function getStageForecast(
  route: Route,
  progress: RouteProgress,
  departureAt: Instant,
): StageForecast {
  const nextSeq = Math.max(1, progress.passingTimes.length);
  const destination =
    route.routePoints.find(({ seq, isOvernightStop }) => isOvernightStop && seq >= nextSeq) ??
    getElement(route.routePoints, -1);
  const progressM = getEffectiveProgressM(route, progress);
  const startM = Math.min(progress.stageStartM, progressM);
  const endM = getElement(getRoutePointDistancesM(route), destination.seq);
  const endMin = getStandardMinAt(route, endM);
  const remainingMin = endMin - getStandardMinAt(route, progressM);
  const totalMin = endMin - getStandardMinAt(route, startM);
  const paceFactor = getPaceFactor(getPaceTotals(route, progress));
  const stagePace = getLaterStagePaceTotals(route, progress);
  const latePaceFactor =
    stagePace.standardMin > 0 ? Math.max(paceFactor, getPaceFactor(stagePace)) : paceFactor;
  return {
    destination,
    startM,
    progressM,
    endM,
    paceFactor,
    latePaceFactor,
    remainingMin,
    departureAt,
    finishEta: addMinutes(departureAt, paceFactor * remainingMin),
    lateFinishEta: addMinutes(
      departureAt,
      getLateEstimateMin(remainingMin, totalMin, latePaceFactor),
    ),
  };
}
