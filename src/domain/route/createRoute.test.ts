import fc from 'fast-check';

import { buildFix, buildWalk, MORNING } from '../../../test/builders/buildFix';
import { buildCoordinate, buildPath } from '../../../test/builders/buildRoute';
import { HOUR_MS } from '../time/instant';
import { createRoute } from './createRoute';
import { MAX_PATH_POINT_COUNT, MAX_ROUTE_POINT_COUNT } from './route';
import { getRouteTotals } from './routeLegs';
import { getRoutePointDistancesM } from './routeProfile';

const OUT_AND_BACK = buildPath([{}, { northM: 1500, elevationM: 1700 }, {}]);
const HUT = {
  ...buildCoordinate(30, 500),
  id: 'hut-id',
  name: '岳沢小屋',
  reading: null,
  englishName: 'Dakesawa Hut',
  kind: 'hut',
  elevationM: 1570,
};

function listNames(route) {
  return route.routePoints.map((point) => point.name);
}

function convertToSourcePoints(fixes) {
  return fixes.map(({ lat, lon, altitudeM, at }) => ({ lat, lon, elevationM: altitudeM, at }));
}

it('returns null without two distinct points', () => {
  expect(createRoute({ points: [] })).toBeNull();
  expect(createRoute({ points: [OUT_AND_BACK[0], OUT_AND_BACK[0]] })).toBeNull();
});

it('makes route points of the ends and the highest point', () => {
  const route = createRoute({ points: OUT_AND_BACK });

  expect(route.routePoints.map((point) => point.elevationM)).toEqual([1500, 1700, 1500]);
});

it('removes the jitter of a rest', () => {
  const jitter = Array.from({ length: 100 }, (_, index) => buildFix({ eastM: (index % 2) * 15 }));

  const route = createRoute({ points: [...convertToSourcePoints(jitter), ...OUT_AND_BACK] });

  expect(getRouteTotals(route).distanceM).toBeCloseTo(3000, 0);
});

it('adds a place once for each time that the path passes it', () => {
  const route = createRoute({ points: OUT_AND_BACK, places: [HUT] });

  expect(listNames(route)).toEqual([null, '岳沢小屋', null, '岳沢小屋', null]);
  expect(route.routePoints[1]).toMatchObject({ placeId: 'hut-id', kind: 'hut', elevationM: 1570 });
});

it('counts switchbacks beside a place as one pass', () => {
  const points = buildPath([
    { northM: -300 },
    { northM: 500 },
    { northM: 520, eastM: 150 },
    { northM: 540 },
    { northM: 1200 },
  ]);

  expect(listNames(createRoute({ points, places: [HUT] }))).toEqual([null, '岳沢小屋', null]);
});

it('names the ends and the highest point after the landmarks beside them', () => {
  const waypoints = [
    { ...buildCoordinate(20, 0), name: '登山口' },
    { ...buildCoordinate(0, 1520), name: '山頂' },
    { ...buildCoordinate(300, 700), name: 'Far from the path' },
  ];

  expect(listNames(createRoute({ points: OUT_AND_BACK, waypoints }))).toEqual([
    '登山口',
    '山頂',
    '登山口',
  ]);
});

it('prefers a known place to a waypoint at the same position', () => {
  const route = createRoute({
    points: OUT_AND_BACK,
    places: [HUT],
    waypoints: [{ ...HUT, name: '小屋' }],
  });

  expect(listNames(route)).not.toContain('小屋');
});

it('splits a long segment so that no leg exceeds 60 min', () => {
  const points = [0, 12_000].map((northM) => ({ ...buildCoordinate(0, northM), elevationM: 1500 }));

  const route = createRoute({ points });

  expect(route.routePoints.map((point) => point.standardMinFromPrev)).toEqual([0, 48, 48, 48]);
});

it('takes no elevation from a spike', () => {
  const points = OUT_AND_BACK.map((point, index) =>
    index === 20 ? { ...point, elevationM: 3000 } : point,
  );

  expect(getRouteTotals(createRoute({ points })).ascentM).toBeCloseTo(200, 0);
});

it.each([
  [3.5, []],
  [4.5, [2000]],
])('makes a stop of %d hours an overnight stop at %j', (stopHours, expectedDistancesM) => {
  const path = buildPath([{}, { northM: 4000 }]);
  const firstDay = buildWalk(path, { toM: 2000 });
  const secondDay = buildWalk(path, {
    fromM: 2000,
    startAt: firstDay.at(-1).at + stopHours * HOUR_MS,
  });

  const route = createRoute({ points: convertToSourcePoints([...firstDay, ...secondDay]) });

  const distancesM = getRoutePointDistancesM(route).filter(
    (_, seq) => route.routePoints[seq].isOvernightStop,
  );
  expect(distancesM).toEqual(expectedDistancesM.map((distanceM) => expect.closeTo(distanceM, -2)));
});

it('does not make the start an overnight stop', () => {
  const fixes = [buildFix({ at: MORNING - 8 * HOUR_MS }), ...buildWalk(OUT_AND_BACK)];

  const route = createRoute({ points: convertToSourcePoints(fixes) });

  expect(route.routePoints.filter((point) => point.isOvernightStop)).toEqual([]);
});

it('stays within the limits on a path across the world', () => {
  const points = [-80, 80, -80].map((lat) => ({ lat, lon: lat, elevationM: null }));

  const route = createRoute({ points });

  expect(route.routePoints).toHaveLength(MAX_ROUTE_POINT_COUNT);
  expect(route.path.length).toBeLessThanOrEqual(MAX_PATH_POINT_COUNT);
});

it('creates a well-formed route from any points', () => {
  const coordinates = fc
    .tuple(fc.integer({ min: 0, max: 1500 }), fc.integer({ min: 0, max: 1500 }))
    .map((offset) => buildCoordinate(...offset));
  const points = fc
    .tuple(coordinates, fc.option(fc.integer({ min: 1500, max: 1900 })))
    .map(([coordinate, elevationM]) => ({ ...coordinate, elevationM }));
  const waypoints = coordinates.map((coordinate) => ({ ...coordinate, name: 'Waypoint' }));
  const sources = fc.record({
    points: fc.array(points, { minLength: 2 }),
    waypoints: fc.array(waypoints),
  });

  fc.assert(
    fc.property(sources, (source) => {
      const route = createRoute(source);
      fc.pre(route !== null);

      const pathIndexes = route.routePoints.map((point) => point.pathIndex);
      expect(pathIndexes).toEqual([...new Set(pathIndexes)].sort((left, right) => left - right));
      expect([pathIndexes[0], pathIndexes.at(-1)]).toEqual([0, route.path.length - 1]);
      expect(
        Math.max(...route.routePoints.map((point) => point.standardMinFromPrev)),
      ).toBeLessThanOrEqual(60);
      expect(JSON.parse(JSON.stringify(route))).toEqual(route);
    }),
    { seed: 1, numRuns: 200 },
  );
});
