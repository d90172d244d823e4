const POINTS = [
  {
    name: '上高地',
    lat: 36.25,
    lon: 137.637,
    elevationM: 1505,
    distanceM: 0,
    standardMinFromPrev: 0,
  },
  {
    name: '岳沢小屋',
    lat: 36.27,
    lon: 137.646,
    elevationM: 2170,
    distanceM: 3900,
    standardMinFromPrev: 150,
  },
].map((point) => ({ ...point, englishName: null, kind: null, isOvernightStop: false }));

/** The body of `PUT /plans/{id}` for a plan that is ready to file, on the test clock's first day. */
export function buildPlanUpload(overrides = {}) {
  const path = POINTS.map(({ lat, lon, elevationM }) => ({ lat, lon, elevationM }));
  return {
    title: '岳沢往復',
    startAt: '2026-07-31T21:00:00.000Z',
    plannedDescentAt: '2026-08-01T07:00:00.000Z',
    members: [{ name: 'Climber', age: 34, emergencyContact: '090-0000-0001' }],
    leaderPhone: '',
    leaderAddress: '',
    gear: 'Red jacket',
    escapeNote: '',
    source: 'manual',
    editedAt: '2026-07-30T12:00:00.000Z',
    route: {
      path,
      routePoints: POINTS.map(({ distanceM, ...point }, seq) => ({
        ...point,
        seq,
        pathIndex: seq,
        placeId: null,
        isStandardMinOverwritten: false,
      })),
    },
    itinerary: {
      route: {
        revision: 0,
        path: path.map((point, index) => ({ ...point, distanceM: POINTS[index]?.distanceM })),
        points: POINTS,
      },
      plannedTimes: ['2026-07-31T21:00:00.000Z', '2026-07-31T23:30:00.000Z'],
    },
    ...overrides,
  };
}
