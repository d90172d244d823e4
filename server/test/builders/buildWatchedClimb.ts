import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { getJapanTime } from '../createTestClock';
import { buildClimbRoute } from './buildClimbUpload';

type Position = NonNullable<WatchedClimb['position']>;

/** At 08:56, between the hut and the summit of buildClimbRoute. */
export function buildWatchedPosition(overrides: Partial<Position> = {}): Position {
  return {
    lat: 36.27735,
    lon: 137.6518,
    at: getJapanTime('08:56'),
    elevationM: 2365,
    accuracyM: 8,
    batteryPercent: 78,
    progress: {
      routeRevision: 1,
      distanceM: 2600,
      nextPointIndex: 2,
      pointTimes: ['05:00', '08:18', '11:24', '15:33'].map((time) => getJapanTime(time)),
    },
    ...overrides,
  };
}

export function buildWatchedClimb(overrides: Partial<WatchedClimb> = {}): WatchedClimb {
  return {
    displayName: 'Aki',
    shareIntervalMin: 5,
    sharingOffAt: null,
    expiresAt: getJapanTime('16:30', 30),
    title: 'Mae-Hotaka via Dakesawa',
    route: buildClimbRoute(),
    startedAt: getJapanTime('05:00'),
    endedAt: null,
    isPaused: false,
    plannedDescentAt: getJapanTime('16:30'),
    originalDescentAt: null,
    partySize: 2,
    gear: 'Helmet',
    escapeNote: 'Back down from the hut',
    noticeRef: '2710-0412',
    hasTurnedBack: false,
    hasChangedRoute: false,
    arrivedAt: null,
    overnightStay: null,
    plannedPointTimes: null,
    position: buildWatchedPosition(),
    trackSegments: [],
    ...overrides,
  };
}
