import { getElement } from '../geo/getElement';
import { HOUR_MS, type Instant, MINUTE_MS } from '../time/instant';
import { getNextJapanTimeOfDay } from '../time/japanTime';
import { getNextSunset } from '../time/sun';
import type { Route } from './route';
import { getLateEstimateMin } from './standardTime';

/** A stop longer than this ends the day's stage. */
export const MIN_OVERNIGHT_STOP_MS = 4 * HOUR_MS;
/** A climber who stays within this distance of one position is stopped. */
export const STOP_RADIUS_M = 100;

const MORNING_DEPARTURE_TIME_OF_DAY_MS = 6 * HOUR_MS;

/** One day's part of a route, from one route point to a later one. */
export interface RouteStage {
  firstSeq: number;
  lastSeq: number;
  standardMin: number;
}

export interface ScheduledStage extends RouteStage {
  startAt: Instant;
  finishAt: Instant;
  lateFinishAt: Instant;
  /** The first sunset after `startAt`, at the stage's last point. */
  sunsetAt: Instant | null;
}

export interface RouteSchedule {
  /** The arrival at each route point, indexed by `seq`. */
  arrivalTimes: Instant[];
  stages: ScheduledStage[];
  finishAt: Instant;
  /** The late estimate for the last stage, which is the default descent time. */
  lateFinishAt: Instant;
}

/** Splits `route` at its overnight stops. A route with fewer than two points has no stage. */
export function getRouteStages({ routePoints }: Route): RouteStage[] {
  const stages: RouteStage[] = [];
  let firstSeq = 0;
  let standardMin = 0;
  for (const { seq, standardMinFromPrev, isOvernightStop } of routePoints.slice(1)) {
    standardMin += standardMinFromPrev;
    if (isOvernightStop || seq === routePoints.length - 1) {
      stages.push({ firstSeq, lastSeq: seq, standardMin });
      firstSeq = seq;
      standardMin = 0;
    }
  }
  return stages;
}

/** Returns the assumed departure from an overnight stop: the next 06:00 after at least 4 hours. */
export function getMorningDeparture(arrivalAt: Instant): Instant {
  return getNextJapanTimeOfDay(arrivalAt + MIN_OVERNIGHT_STOP_MS, MORNING_DEPARTURE_TIME_OF_DAY_MS);
}

/** Returns the times of a climb of `route` that starts at `startAt`, at the standard pace. */
export function getRouteSchedule(route: Route, startAt: Instant): RouteSchedule {
  const arrivalTimes = route.routePoints.length > 0 ? [startAt] : [];
  const stages: ScheduledStage[] = [];
  let stageStartAt = startAt;
  for (const stage of getRouteStages(route)) {
    let arrivalAt = stageStartAt;
    for (const routePoint of route.routePoints.slice(stage.firstSeq + 1, stage.lastSeq + 1)) {
      arrivalAt += routePoint.standardMinFromPrev * MINUTE_MS;
      arrivalTimes.push(arrivalAt);
    }
    const lateMin = getLateEstimateMin(stage.standardMin, stage.standardMin, 1);
    stages.push({
      ...stage,
      startAt: stageStartAt,
      finishAt: arrivalAt,
      lateFinishAt: stageStartAt + Math.round(lateMin) * MINUTE_MS,
      sunsetAt: getNextSunset(getElement(route.routePoints, stage.lastSeq), stageStartAt),
    });
    stageStartAt = getMorningDeparture(arrivalAt);
  }
  const lastStage = stages[stages.length - 1];
  return {
    arrivalTimes,
    stages,
    finishAt: lastStage?.finishAt ?? startAt,
    lateFinishAt: lastStage?.lateFinishAt ?? startAt,
  };
}
