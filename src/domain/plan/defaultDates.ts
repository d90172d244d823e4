import type { Route } from '../route/route';
import { getRouteSchedule } from '../route/routeSchedule';
import { DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/instant';
import { getJapanDayStart } from '../time/japanTime';
import type { PlanFields } from './plan';

const DEFAULT_START_TIME_OF_DAY_MS = 6 * HOUR_MS;
const DURATION_WITHOUT_ROUTE_MS = 9 * HOUR_MS;
const DESCENT_ROUNDING_MS = 30 * MINUTE_MS;

export type PlanDates = Pick<PlanFields, 'startAt' | 'plannedDescentAt'>;

/** Returns 06:00 tomorrow, Japan time. */
export function getDefaultStartAt(now: Instant): Instant {
  return getJapanDayStart(now) + DAY_MS + DEFAULT_START_TIME_OF_DAY_MS;
}

export function roundUpDescentTime(instant: Instant): Instant {
  return Math.ceil(instant / DESCENT_ROUNDING_MS) * DESCENT_ROUNDING_MS;
}

/** Returns the late estimate of the finish, rounded up to a half hour. */
export function getDefaultDescentAt(route: Route, startAt: Instant): Instant {
  if (route.routePoints.length < 2) return startAt + DURATION_WITHOUT_ROUTE_MS;
  return roundUpDescentTime(getRouteSchedule(route, startAt).lateFinishAt);
}

/** Moves both dates by whole days, so that the plan starts tomorrow at the same time of day. */
export function moveDatesToTomorrow(dates: PlanDates, now: Instant): PlanDates {
  const offsetMs = getJapanDayStart(now) + DAY_MS - getJapanDayStart(dates.startAt);
  return { startAt: dates.startAt + offsetMs, plannedDescentAt: dates.plannedDescentAt + offsetMs };
}
