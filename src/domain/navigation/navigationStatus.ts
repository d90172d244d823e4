import { getElement } from '../geo/getElement';
import { getPathLengthM } from '../geo/pathDistance';
import { getPathPointAtDistance } from '../route/path';
import type { Route, RoutePoint } from '../route/route';
import {
  getAscentBetweenM,
  getDescentBetweenM,
  getRoutePointDistancesM,
} from '../route/routeProfile';
import { getMorningDeparture } from '../route/routeSchedule';
import type { Instant } from '../time/instant';
import { findSunriseAfterNightFinish, getNextSunset } from '../time/sun';
import { getActiveRoute } from './activeRoute';
import { type Arrival, getArrival } from './arrival';
import { getElapsedMs, type PauseReason } from './climbClock';
import { type Daylight, getDaylight } from './daylight';
import type { NavigationState } from './navigationState';
import { ON_ROUTE_DISTANCE_M } from './offRoute';
import { getPaceFactor } from './pace';
import { applyLongStop } from './pause';
import { getPaceTotals, hasJoinedRoute } from './routeProgress';
import { getStageForecast, type StageForecast } from './stageForecast';
import { getTimeline, type TimelineEntry } from './timeline';
import { shouldOfferTurnBack } from './turnBack';

export interface NextPoint {
  routePoint: RoutePoint;
  eta: Instant;
  distanceM: number;
  ascentM: number;
  descentM: number;
}

/** The part of the status that needs a route. */
export interface Guidance {
  /** The route in force, which is the way back after turning back. Its identity is stable. */
  route: Route;
  /** False during the walk to the route. */
  hasJoinedRoute: boolean;
  progressM: number;
  progressFraction: number;
  distanceFromRouteM: number | null;
  /** Null after the arrival. */
  nextPoint: NextPoint | null;
  timeline: TimelineEntry[];
  /** The end of the day's stage, to which `finishEta`, `lateFinishEta` and `daylight` refer. */
  destination: RoutePoint;
  finishEta: Instant;
  lateFinishEta: Instant;
  /** Null after the arrival, during an overnight stay, and where the sun does not set. */
  daylight: Daylight | null;
  /** `episodeId` is unique within the climb. */
  offRoute: { episodeId: number; distanceM: number } | null;
  /** While set, the ETAs are those of the next stage, starting at `departureAt`. */
  overnightStay: { routePoint: RoutePoint; departureAt: Instant } | null;
  arrival: Arrival | null;
  turnedBack: { at: Instant; isAutomatic: boolean } | null;
  canTurnBack: boolean;
}

export interface NavigationStatus {
  /** Null while the climb is active. */
  pauseReason: PauseReason | null;
  /** Excludes pauses and nights. */
  elapsedMs: number;
  distanceM: number;
  ascentM: number;
  descentM: number;
  paceFactor: number;
  /** The route's elevation while on it. Otherwise null: a fix's altitude has an unknown datum. */
  routeElevationM: number | null;
  stageStartedAt: Instant;
  /** The first sunset after `stageStartedAt`; null until a position is known. */
  sunsetAt: Instant | null;
  guidance: Guidance | null;
}

function getOvernightStay(route: Route, { clock, progress }: NavigationState, now: Instant) {
  if (clock.pause?.reason !== 'overnight') return null;
  const passedPoints = route.routePoints.slice(0, progress.passingTimes.length);
  const routePoint = passedPoints.reverse().find((point) => point.isOvernightStop);
  const departureAt = Math.max(now, getMorningDeparture(clock.pause.startedAt));
  return routePoint ? { routePoint, departureAt } : null;
}

function getNextPoint(route: Route, timeline: TimelineEntry[], fromM: number): NextPoint | null {
  const entry = timeline.find(({ status }) => status === 'next');
  if (!entry || entry.at === null) return null;
  const toM = getElement(getRoutePointDistancesM(route), entry.routePoint.seq);
  return {
    routePoint: entry.routePoint,
    eta: entry.at,
    distanceM: toM - fromM,
    ascentM: getAscentBetweenM(route, fromM, toM),
    descentM: getDescentBetweenM(route, fromM, toM),
  };
}

/** A night start raises no alert, but must not show the next day's light as time to spare. */
function getShownDaylight(
  route: Route,
  state: NavigationState,
  stage: StageForecast,
  sunsetAt: Instant,
): Daylight {
  const daylight = getDaylight(route, stage, sunsetAt, state.turnBack !== null);
  const sunriseAt = findSunriseAfterNightFinish(
    stage.destination,
    state.clock.stageStartedAt,
    stage.finishEta,
  );
  return sunriseAt === null ? daylight : { ...daylight, level: 'night', sunriseAt };
}

function getGuidance(
  route: Route,
  state: NavigationState,
  now: Instant,
  sunsetAt: Instant | null,
): Guidance {
  const { progress, turnBack } = state;
  const { distanceFromRouteM, episodeStartedAt } = state.offRoute;
  const overnightStay = getOvernightStay(route, state, now);
  const arrival = getArrival(route, progress);
  const stage = getStageForecast(route, progress, overnightStay?.departureAt ?? now);
  const timeline = getTimeline(route, progress, stage);
  const lengthM = getPathLengthM(route.path);
  const showsDaylight = sunsetAt !== null && !arrival && !overnightStay;
  const isOffRoute = episodeStartedAt !== null && distanceFromRouteM !== null;
  return {
    route,
    hasJoinedRoute: hasJoinedRoute(progress),
    progressM: stage.progressM,
    progressFraction: lengthM > 0 ? stage.progressM / lengthM : 0,
    distanceFromRouteM,
    nextPoint: getNextPoint(route, timeline, stage.progressM),
    timeline,
    destination: stage.destination,
    finishEta: stage.finishEta,
    lateFinishEta: stage.lateFinishEta,
    daylight: showsDaylight ? getShownDaylight(route, state, stage, sunsetAt) : null,
    offRoute: isOffRoute ? { episodeId: episodeStartedAt, distanceM: distanceFromRouteM } : null,
    overnightStay,
    arrival,
    turnedBack: turnBack && { at: turnBack.at, isAutomatic: turnBack.isAutomatic },
    canTurnBack: shouldOfferTurnBack(route, state),
  };
}

/** Returns what the phone, the watch and watchers show at `now`. `route` is the planned route. */
export function getNavigationStatus(
  route: Route | null,
  storedState: NavigationState,
  now: Instant,
): NavigationStatus {
  const state = applyLongStop(storedState, now);
  const { clock, track, progress } = state;
  const activeRoute = getActiveRoute(route, state);
  const position = state.lastFix ?? activeRoute?.path[0];
  const sunsetAt = position ? getNextSunset(position, clock.stageStartedAt) : null;
  const isOnRoute = (state.offRoute.distanceFromRouteM ?? Infinity) <= ON_ROUTE_DISTANCE_M;
  return {
    pauseReason: clock.pause?.reason ?? null,
    elapsedMs: getElapsedMs(clock, now),
    distanceM: track.distanceM,
    ascentM: track.ascent.ascentM,
    descentM: track.ascent.descentM,
    paceFactor: getPaceFactor(getPaceTotals(activeRoute, progress)),
    routeElevationM:
      activeRoute && isOnRoute && hasJoinedRoute(progress)
        ? getPathPointAtDistance(activeRoute.path, progress.progressM).elevationM
        : null,
    stageStartedAt: clock.stageStartedAt,
    sunsetAt,
    guidance: activeRoute && getGuidance(activeRoute, state, now, sunsetAt),
  };
}
