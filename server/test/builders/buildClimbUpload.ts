import type { z } from 'zod';

import type { ClimbRoute, climbUploadSchema } from '../../src/modules/climbs/climbSchemas';

export type ClimbUploadBody = z.input<typeof climbUploadSchema>;

const ROUTE_POINTS = [
  ['上高地', 'Kamikochi', 'trailhead', 36.25, 1505, 0, 0],
  ['岳沢小屋', 'Dakesawa Hut', 'hut', 36.27, 2170, 2200, 150],
  ['前穂高岳', 'Mae-Hotakadake', 'summit', 36.28, 3090, 3300, 180],
  ['涸沢口', 'Karasawa Trailhead', 'trailhead', 36.3, 1600, 5500, 200],
] as const;

/** A straight traverse to the north: a trailhead, a hut, a summit and a second trailhead. */
export function buildClimbRoute(overrides: Partial<ClimbRoute> = {}): ClimbRoute {
  const points = ROUTE_POINTS.map(
    ([name, englishName, kind, lat, elevationM, distanceM, standardMinFromPrev]) => ({
      name,
      englishName,
      kind,
      lat,
      lon: 137.65,
      elevationM,
      distanceM,
      standardMinFromPrev,
      isOvernightStop: false,
    }),
  );
  const path = points.map(({ lat, lon, elevationM, distanceM }) => ({
    lat,
    lon,
    elevationM,
    distanceM,
  }));
  return { revision: 1, path, points, ...overrides };
}

/** A shared climb from 05:00 to 16:30 on the test clock's day, Japan time. */
export function buildClimbUpload(overrides: Partial<ClimbUploadBody> = {}): ClimbUploadBody {
  return {
    revision: 1,
    state: 'active',
    startedAt: '2026-07-31T20:00:00.000Z',
    endedAt: null,
    planId: null,
    title: 'Mae-Hotaka via Dakesawa',
    distanceM: 0,
    ascentM: 0,
    paceFactor: 1,
    isShared: true,
    route: buildClimbRoute(),
    plannedDescentAt: '2026-08-01T07:30:00.000Z',
    partySize: 2,
    gear: 'Helmet, headlamp, red jacket',
    escapeNote: 'Back down from the hut',
    hasTurnedBack: false,
    hasChangedRoute: false,
    arrivedAt: null,
    overnightStay: null,
    ...overrides,
  };
}
