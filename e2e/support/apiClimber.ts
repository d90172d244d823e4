import { randomUUID } from 'node:crypto';

import type { ApiSchema } from '../../src/api/api';
import { getElement } from '../../src/domain/geo/getElement';
import { createRoute } from '../../src/domain/route/createRoute';
import { getPathPointAtDistance } from '../../src/domain/route/path';
import type { Route } from '../../src/domain/route/route';
import { setOvernightStop } from '../../src/domain/route/routePoint';
import { getRouteSchedule } from '../../src/domain/route/routeSchedule';
import { formatIsoInstant, MINUTE_MS } from '../../src/domain/time/instant';
import { buildClimbRoute } from '../../src/lib/climb/buildClimbRoute';
import type { DevServer } from './devServer';

const FIX_INTERVAL_MS = 3 * MINUTE_MS;

const TEXT_BY_LANGUAGE = {
  en: {
    displayName: 'Aki',
    gear: 'Helmet, headlamp, red jacket',
    escapeNote: 'Turn back if not at the last junction by 11:00.',
  },
  ja: {
    displayName: '亜希',
    gear: 'ヘルメット、ヘッドランプ、雨具（赤）',
    escapeNote: '11時までに最後の分岐に着かなければ引き返す。',
  },
};

interface DemoPlan {
  key: string;
  title: { en: string; ja: string };
  path: Route['path'];
  stops: { place: ApiSchema<'PlacePoint'>; isOvernightStop: boolean }[];
}

interface ClimberOptions {
  language?: 'en' | 'ja';
  planKey?: 'day-trip' | 'two-day';
  displayName?: string;
}

function createDemoRoute({ path, stops }: DemoPlan): Route {
  const route = createRoute({ points: path, places: stops.map(({ place }) => place) });
  if (!route) throw new Error('The demo plan has no route');
  const overnightName = stops.find((stop) => stop.isOvernightStop)?.place.name;
  const overnightPoint = route.routePoints.find(({ name }) => name === overnightName);
  return overnightPoint ? setOvernightStop(route, overnightPoint.seq, true) : route;
}

/** Plays a phone with sharing on through the API, on a demo route at the standard pace from now. */
export async function createApiClimber(server: DevServer, options: ClimberOptions = {}) {
  const { language = 'en', planKey = 'day-trip' } = options;
  const { displayName, ...notes } = TEXT_BY_LANGUAGE[language];
  const { user, sessionToken } = await server.request('POST', '/dev/sessions', {
    body: { email: `${randomUUID()}@example.com`, displayName: options.displayName ?? displayName },
  });
  const request = (method: string, path: string, body?: unknown) =>
    server.request(method, path, { body, sessionToken });

  const { plans } = await server.request('GET', '/dev/plans');
  const demoPlan: DemoPlan = plans.find(({ key }: DemoPlan) => key === planKey);
  const route = createDemoRoute(demoPlan);
  const climbRoute = buildClimbRoute(route, 1);
  const startAt = await server.getTime();
  const { arrivalTimes, stages, lateFinishAt } = getRouteSchedule(route, startAt);
  const climbId = randomUUID();
  const details = {
    ...notes,
    title: demoPlan.title[language],
    plannedDescentAt: formatIsoInstant(lateFinishAt),
  };
  let revision = 0;
  let sentUntil = startAt;

  function getProgress(at: number) {
    const nextPointIndex = arrivalTimes.filter((arrivalAt) => arrivalAt <= at).length;
    const previous = getElement(climbRoute.points, nextPointIndex - 1);
    const next = climbRoute.points[nextPointIndex] ?? previous;
    const remainingMs = (arrivalTimes[nextPointIndex] ?? at) - at;
    const remainingFraction = Math.min(1, remainingMs / (next.standardMinFromPrev * MINUTE_MS));
    const distanceM = next.distanceM - remainingFraction * (next.distanceM - previous.distanceM);
    return { nextPointIndex, distanceM };
  }

  function getFix(at: number) {
    const { lat, lon, elevationM } = getPathPointAtDistance(route.path, getProgress(at).distanceM);
    return { lat, lon, elevationM, at: formatIsoInstant(at) };
  }

  async function setSharing(shareEnabled: boolean, changedAt?: number) {
    await request('PUT', '/account/sharing', {
      shareEnabled,
      shareIntervalMin: 5,
      changedAt: formatIsoInstant(changedAt ?? (await server.getTime())),
    });
  }

  async function uploadClimb(changes: Partial<ApiSchema<'ClimbUpload'>> = {}) {
    await request('PUT', `/climbs/${climbId}`, {
      ...details,
      revision: ++revision,
      state: 'active',
      startedAt: formatIsoInstant(startAt),
      endedAt: null,
      planId: null,
      distanceM: 0,
      ascentM: 0,
      paceFactor: 1,
      isShared: true,
      route: climbRoute,
      partySize: 2,
      hasTurnedBack: false,
      hasChangedRoute: false,
      arrivedAt: null,
      overnightStay: null,
      ...changes,
    });
  }

  /** Advances the server's clock to `at`, and sends the position with the track since the last. */
  async function walkUntil(at: number, changes: Partial<ApiSchema<'LiveUpdate'>> = {}) {
    await server.advanceTimeTo(at);
    const length = Math.ceil((at - sentUntil) / FIX_INTERVAL_MS);
    const stage = stages.find(({ finishAt }) => finishAt >= at);
    await request('PUT', '/live', {
      climbId,
      ...getFix(at),
      accuracyM: 8,
      batteryPercent: 78,
      progress: {
        ...getProgress(at),
        routeRevision: 1,
        pointTimes: arrivalTimes.map(formatIsoInstant),
        lateFinishEta: stage && formatIsoInstant(stage.lateFinishAt),
      },
      track: Array.from({ length }, (_, index) => getFix(sentUntil + index * FIX_INTERVAL_MS)),
      ...changes,
    });
    sentUntil = at;
  }

  await setSharing(true, startAt);
  return {
    shareUrl: String(user.shareUrl),
    startAt,
    plannedDescentAt: lateFinishAt,
    stages,
    route,
    climbRoute,
    arrivalTimes,
    details,
    request,
    getFix,
    setSharing,
    uploadClimb,
    walkUntil,
  };
}
