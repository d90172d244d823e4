import { MORNING } from '../../../test/builders/buildFix';
import {
  buildOutAndBackRoute,
  buildPath,
  buildRoute,
  buildTwoDayRoute,
} from '../../../test/builders/buildRoute';
import { getPathLengthM } from '../geo/pathDistance';
import { HOUR_MS, MINUTE_MS } from '../time/instant';
import { getJapanDate } from '../time/japanTime';
import { addElevationSample, INITIAL_ASCENT_STATE } from './ascent';
import { createRoute } from './createRoute';
import { reversePath } from './path';
import {
  applyElevations,
  hasMissingElevations,
  listMissingElevationCoordinates,
} from './routeElevations';
import { getRouteLegs, getRouteTotals } from './routeLegs';
import { overwriteLegTime } from './routePoint';
import { getElevationProfile } from './routeProfile';
import { getRouteSchedule } from './routeSchedule';
import { getStandardMinAt } from './routeTime';
import { reverseRoute, sliceRoute } from './sliceRoute';

const EMPTY_ROUTE = { routePoints: [], path: [] };
const slopeRoute = buildRoute([{}, { northM: 2000, elevationM: 2100 }]);

function listLegMinutes(route) {
  return getRouteLegs(route).map((leg) => leg.standardMin);
}

describe('ascent', () => {
  it.each([
    ['ignores changes of direction under 5 m', [100, 104, 100, 104, 100], 0, 0],
    ['counts a slow rise', [100, 102, 104, 106, 108], 8, 0],
    ['counts a change of direction of 5 m', [100, 120, 115, 130], 35, 5],
    ['does not count a small dip twice', [100, 120, 117, 130], 30, 0],
    ['ignores an impossible jump', [100, 110, 400, 410], 20, 0],
  ])('%s', (_, elevationsM, ascentM, descentM) => {
    const state = elevationsM.reduce(
      (previous, elevationM) => addElevationSample(previous, elevationM, 50),
      INITIAL_ASCENT_STATE,
    );

    expect(state).toMatchObject({ ascentM, descentM });
  });
});

describe('legs', () => {
  it('takes 12 min a km, 15 min per 100 m up and 11 min per 100 m down', () => {
    expect(getRouteLegs(slopeRoute)[0]).toMatchObject({
      standardMin: 24 + 90,
      reverseStandardMin: 24 + 66,
    });
  });

  it('adds up to the totals', () => {
    expect(getRouteTotals(buildOutAndBackRoute())).toEqual({
      distanceM: expect.closeTo(4000, 0),
      ascentM: 500,
      descentM: 500,
      standardMin: 175,
    });
  });

  it('scales the reverse time with an overwritten time', () => {
    expect(getRouteLegs(overwriteLegTime(slopeRoute, 1, 57))[0]).toMatchObject({
      standardMin: 57,
      reverseStandardMin: 45,
    });
  });

  it('restores the computed time', () => {
    expect(overwriteLegTime(overwriteLegTime(slopeRoute, 1, 57), 1, null)).toEqual(slopeRoute);
  });

  it("gives most of a leg's time to its steep part", () => {
    const route = createRoute({
      points: buildPath([{}, { northM: 1000 }, { northM: 1500, elevationM: 1700 }]),
    });

    expect(getStandardMinAt(route, 1000)).toBeCloseTo(12, 0);
    expect(getStandardMinAt(route, 1500)).toBeCloseTo(48, 0);
  });

  it('gives an empty draft no figures', () => {
    expect(getRouteTotals(EMPTY_ROUTE)).toEqual({
      distanceM: 0,
      ascentM: 0,
      descentM: 0,
      standardMin: 0,
    });
    expect(getElevationProfile(EMPTY_ROUTE)).toEqual([]);
    expect(getRouteSchedule(EMPTY_ROUTE, MORNING)).toMatchObject({
      arrivalTimes: [],
      finishAt: MORNING,
    });
  });
});

describe('missing elevations', () => {
  const ends = [slopeRoute.path[0], slopeRoute.path.at(-1)];
  const route = createRoute({ points: ends.map((point) => ({ ...point, elevationM: null })) });

  it('leave the climb out of the times', () => {
    expect(hasMissingElevations(route)).toBe(true);
    expect(getRouteTotals(route).standardMin).toBe(24);
  });

  it('are looked up about every 50 m, and then count', () => {
    const coordinates = listMissingElevationCoordinates(route);
    const elevationsM = coordinates.map(
      (_, index) => 1500 + (200 * index) / (coordinates.length - 1),
    );

    const elevatedRoute = applyElevations(route, elevationsM);

    expect(coordinates.length).toBeGreaterThan(40);
    expect(hasMissingElevations(elevatedRoute)).toBe(false);
    expect(elevatedRoute.routePoints[1]).toMatchObject({
      elevationM: 1700,
      standardMinFromPrev: 54,
    });
  });

  it('refuse a lookup result of the wrong length', () => {
    expect(() => applyElevations(route, [1500])).toThrow(RangeError);
  });
});

describe('slicing and reversing', () => {
  it('keeps the share of an overwritten time that a partial leg covers', () => {
    const route = sliceRoute(buildRoute(), 500, 1500);

    expect(getPathLengthM(route.path)).toBeCloseTo(1000, 0);
    expect(listLegMinutes(route)).toEqual([30, 20]);
    expect(route.routePoints.map((point) => point.englishName)).toEqual([null, 'Hut', null]);
  });

  it('keeps the whole route when sliced end to end', () => {
    expect(sliceRoute(buildRoute(), 0, Infinity)).toEqual(buildRoute());
  });

  it('reverses the points and uses the descent times', () => {
    expect(listLegMinutes(reverseRoute(slopeRoute))).toEqual([90]);
    expect(reverseRoute(reverseRoute(slopeRoute))).toEqual(slopeRoute);
  });

  it('keeps the same segment untraced', () => {
    const [first, second, third] = slopeRoute.path;

    const path = reversePath([first, { ...second, isUntracedFromPrev: true }, third]);

    expect(path).toEqual([third, second, { ...first, isUntracedFromPrev: true }]);
  });
});

describe('the schedule', () => {
  it('adds up the standard times, and 60% more for the late estimate', () => {
    const { arrivalTimes, lateFinishAt } = getRouteSchedule(buildRoute(), MORNING);

    expect(arrivalTimes.map((at) => (at - MORNING) / MINUTE_MS)).toEqual([0, 60, 100]);
    expect(lateFinishAt).toBe(MORNING + 160 * MINUTE_MS);
  });

  it('starts each later stage at 06:00, with its own sunset', () => {
    const { stages, finishAt } = getRouteSchedule(buildTwoDayRoute(), MORNING + 7 * HOUR_MS);

    expect(stages.map((stage) => getJapanDate(stage.sunsetAt))).toEqual([
      '2026-08-01',
      '2026-08-02',
    ]);
    expect(finishAt).toBe(MORNING + 24 * HOUR_MS + 115 * MINUTE_MS);
  });
});
