import fc from 'fast-check';

import { buildPlace } from '../../../test/builders/buildPlace';
import {
  buildCoordinate,
  buildOutAndBackRoute,
  buildRoute,
  buildTwoDayRoute,
} from '../../../test/builders/buildRoute';
import { getRouteLegs, getRouteTotals } from '../route/routeLegs';
import {
  canReturnSameWay,
  insertPoint,
  labelPoint,
  mergeLegsAtPoint,
  movePoint,
  removePoint,
  returnSameWay,
  revisitPoint,
} from './editPoints';
import { RouteLimitError } from './routeStops';
import { addShapePoint, closeTraceGap, findUntracedLeg, straightenLeg } from './traceLegs';

const EMPTY_ROUTE = { routePoints: [], path: [] };

const buildDraft = (...targets) =>
  targets.reduce((route, target) => insertPoint(route, target), EMPTY_ROUTE);
const getNames = (route) => route.routePoints.map(({ englishName }) => englishName);
const getUntracedFlags = (route) => getRouteLegs(route).map((leg) => leg.hasUntracedSegment);
const getLegTimes = (route) => getRouteLegs(route).map((leg) => leg.standardMin);

describe('adding', () => {
  it('joins a new place with an untraced line, timed from the two elevations', () => {
    const route = buildDraft(
      buildPlace({ id: 'start', elevationM: 1500 }),
      buildPlace({ northM: 1000, elevationM: 1700 }),
    );

    expect(getUntracedFlags(route)).toEqual([true]);
    expect(route.routePoints[1]).toMatchObject({ placeId: 'yarigatake', standardMinFromPrev: 42 });
  });

  it('ignores a place that repeats the last point', () => {
    const route = buildDraft(buildPlace());

    expect(insertPoint(route, buildPlace())).toBe(route);
  });

  it('changes only the split leg when a point is inserted', () => {
    const route = insertPoint(buildRoute(), buildCoordinate(300, 1500), 2);

    expect(getUntracedFlags(route)).toEqual([false, true, true]);
    expect(getLegTimes(route)[0]).toBe(60);
  });

  it('follows the known path when going back to an earlier point', () => {
    const route = revisitPoint(buildRoute(), 1);

    expect(getNames(route)).toEqual(['Trailhead', 'Hut', 'Summit', 'Hut']);
    expect(getUntracedFlags(route)).toEqual([false, false, false]);
  });

  it('refuses the 501st point', () => {
    const route = buildRoute(Array.from({ length: 2 }, (_, index) => ({ northM: index * 20 })));
    const [point] = route.routePoints;
    const fullRoute = {
      path: Array(500).fill(route.path[0]),
      routePoints: Array.from({ length: 500 }, (_, seq) => ({ ...point, seq, pathIndex: seq })),
    };

    expect(() => insertPoint(fullRoute, buildCoordinate(500, 0))).toThrow(RouteLimitError);
  });
});

describe('removing and reordering', () => {
  it('joins the neighbours of a removed point with a straight line and a calculated time', () => {
    const route = removePoint(buildRoute(), 1);

    expect(getUntracedFlags(route)).toEqual([true]);
    expect(route.routePoints[1].isStandardMinOverwritten).toBe(false);
  });

  it('drops the path before the new start when the first point is removed', () => {
    expect(getRouteTotals(removePoint(buildRoute(), 0))).toMatchObject({
      distanceM: expect.closeTo(1000, 0),
      standardMin: 40,
    });
  });

  it('leaves one visit to the hut when the summit of an out-and-back is removed', () => {
    const route = removePoint(buildOutAndBackRoute(), 2);

    expect(getNames(route)).toEqual(['Trailhead', 'Hut', 'Trailhead']);
    expect(getLegTimes(route)).toEqual([60, 45]);
  });

  it('keeps the path and the sum of the times when two legs are merged', () => {
    const route = mergeLegsAtPoint(buildRoute(), 1);

    expect(route.path).toEqual(buildRoute().path);
    expect(getLegTimes(route)).toEqual([100]);
  });

  it('reverses the path between two points that are swapped', () => {
    const route = movePoint(buildRoute(), 2, 1);

    expect(getNames(route)).toEqual(['Trailhead', 'Summit', 'Hut']);
    expect(getUntracedFlags(route)).toEqual([true, false]);
  });
});

describe('returning the same way', () => {
  it('appends the legs in reverse, with downhill times', () => {
    const route = returnSameWay(buildRoute());

    expect(getNames(route)).toEqual(['Trailhead', 'Hut', 'Summit', 'Hut', 'Trailhead']);
    expect(getLegTimes(route)).toEqual([60, 40, 32, 47]);
    expect(canReturnSameWay(route)).toBe(false);
  });

  it('does not repeat an overnight stop', () => {
    const oneWay = removePoint(removePoint(buildTwoDayRoute(), 4), 3);

    const stops = returnSameWay(oneWay).routePoints.filter((point) => point.isOvernightStop);

    expect(stops.map(({ seq }) => seq)).toEqual([1]);
  });
});

it('drops the English name when a point is renamed, but not when its kind changes', () => {
  expect(labelPoint(buildRoute(), 1, { name: '水場' }).routePoints[1].englishName).toBeNull();
  expect(labelPoint(buildRoute(), 1, { kind: 'water' }).routePoints[1].englishName).toBe('Hut');
});

describe('tracing', () => {
  const draft = buildDraft(buildCoordinate(0, 0), buildCoordinate(0, 800));
  const bend = buildCoordinate(300, 400);

  it('traces up to the tap and leaves the rest dashed', () => {
    const { path } = addShapePoint(draft, 1, bend);

    expect(path.at(-2)).toEqual({ ...bend, elevationM: null });
    expect(path.filter((point) => point.isUntracedFromPrev)).toEqual([path.at(-1)]);
  });

  it('measures a finished leg through its shape points', () => {
    const route = closeTraceGap(addShapePoint(draft, 1, bend), 1);

    expect(findUntracedLeg(route)).toBeNull();
    expect(getRouteTotals(route).distanceM).toBeCloseTo(1000, 0);
  });

  it('traces the way back together with the way out', () => {
    const route = closeTraceGap(addShapePoint(returnSameWay(draft), 1, bend), 1);

    expect(getUntracedFlags(route)).toEqual([false, false]);
    expect(getRouteTotals(route).distanceM).toBeCloseTo(2000, 0);
  });

  it('keeps a guidebook time when its leg is traced again', () => {
    const route = closeTraceGap(addShapePoint(straightenLeg(buildRoute(), 1), 1, bend), 1);

    expect(getLegTimes(route)).toEqual([60, 40]);
  });
});

it('keeps a route consistent through any sequence of edits', () => {
  const edits = [
    (route, seq, target) => insertPoint(route, target, seq),
    (route, seq) => removePoint(route, seq),
    (route, seq) => movePoint(route, seq, 0),
    (route, seq) => revisitPoint(route, seq),
    (route) => (canReturnSameWay(route) ? returnSameWay(route) : route),
    (route, seq) => (route.routePoints[seq + 2] ? mergeLegsAtPoint(route, seq + 1) : route),
    (route, seq, target) => (seq > 0 ? addShapePoint(route, seq, target) : route),
    (route, seq) => (seq > 0 ? closeTraceGap(route, seq) : route),
  ];
  const gridOffsetM = fc.constantFrom(0, 200, 400);
  const step = fc.tuple(fc.constantFrom(...edits), fc.nat(), gridOffsetM, gridOffsetM);

  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      const { routePoints, path } = steps.reduce((route, [edit, index, eastM, northM]) => {
        const target = buildCoordinate(eastM, northM);
        const pointCount = route.routePoints.length;
        return pointCount === 0
          ? insertPoint(route, target)
          : edit(route, index % pointCount, target);
      }, buildRoute());

      expect(routePoints.at(-1)?.pathIndex ?? -1).toBe(path.length - 1);
      routePoints.forEach((point, seq) => {
        expect(point).toMatchObject({ seq, lat: path[point.pathIndex].lat });
        expect(point.pathIndex).toBeGreaterThan(routePoints[seq - 1]?.pathIndex ?? -1);
        expect(Number.isInteger(point.standardMinFromPrev)).toBe(true);
      });
    }),
    { seed: 1 },
  );
});
