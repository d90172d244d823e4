import {
  buildOutAndBackRoute,
  buildRoute,
  buildStraightRoute,
} from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { changeRoute } from './changeRoute';
import { turnBack, undoTurnBack } from './turnBack';

const route = buildStraightRoute();

function walkUp() {
  return simulateClimb(route).walkRoute({ toM: 2500, paceFactor: 1.4 });
}

function walkUpAndTurnBack() {
  return walkUp().runCommand((state, now) => turnBack(route, state, now));
}

describe('turning back', () => {
  it('makes the route walked so far, reversed, the remaining route', () => {
    const { route: returnRoute, turnedBack } = walkUpAndTurnBack().getGuidance();

    expect(returnRoute.routePoints.map((point) => point.standardMinFromPrev)).toEqual([
      0, 15, 30, 30,
    ]);
    expect(returnRoute.path.at(-1)).toEqual(route.path[0]);
    expect(turnedBack.isAutomatic).toBe(false);
  });

  it('keeps the pace factor', () => {
    const climb = walkUpAndTurnBack();

    expect(climb.getMinutesUntil(climb.getGuidance().finishEta)).toBeCloseTo(75 * 1.4, 0);
  });

  it('uses descent times for the way down', () => {
    const climb = simulateClimb(buildRoute([{}, { northM: 2000, elevationM: 2500 }])).walkRoute();

    climb.runCommand((state, now) => turnBack(climb.route, state, now));

    expect(climb.getMinutesUntil(climb.getGuidance().finishEta)).toBeCloseTo(24 + 110, 0);
  });

  it('arrives at the start', () => {
    const climb = walkUpAndTurnBack().walkThrough([{ northM: 2500 }, {}]);

    expect(climb.alerts).toEqual(['arrived']);
  });

  it('restores the previous status when it is undone', () => {
    const climb = walkUpAndTurnBack().runCommand((state) => undoTurnBack(route, state));

    expect(climb.getStatus()).toEqual(walkUp().getStatus());
  });

  it('reopens the points that the climber went back past when it is undone', () => {
    const climb = walkUpAndTurnBack().walkThrough([{ northM: 2500 }, { northM: 1700 }]);

    climb.runCommand((state) => undoTurnBack(route, state));

    expect(climb.getGuidance().nextPoint).toMatchObject({
      routePoint: { seq: 2 },
      distanceM: expect.closeTo(300, 0),
    });
  });

  it('is undone when the climber goes on beyond the turn, with no off-route alert', () => {
    const climb = walkUpAndTurnBack().walkRoute({ fromM: 2500, toM: 2800 });

    expect(climb.alerts).toEqual(['turnBackUndone']);
    expect(climb.getGuidance().progressM).toBeCloseTo(2800, 0);
  });

  it('is applied after a retreat of 300 m', () => {
    const climb = walkUp().walkThrough([{ northM: 2500 }, { northM: 2210 }]);
    expect(climb.alerts).toEqual([]);

    climb.walkThrough([{ northM: 2210 }, { northM: 2180 }]);

    expect(climb.alerts).toEqual(['turnedBack']);
    expect(climb.getGuidance().turnedBack.isAutomatic).toBe(true);
  });

  it.each([2100, 2900])('is not applied for one stray fix at %d m', (northM) => {
    const climb = walkUp().visit({ northM }, { northM: 2510 });

    expect(climb.alerts).toEqual([]);
    expect(climb.getGuidance()).toMatchObject({ route, progressM: expect.closeTo(2510, 0) });
  });

  it('is undone when the climber walks forwards again after a retreat', () => {
    const climb = walkUp().walkThrough([{ northM: 2500 }, { northM: 1200 }, { northM: 1600 }]);

    expect(climb.alerts).toEqual(['turnedBack', 'turnBackUndone']);
    expect(climb.getGuidance()).toMatchObject({ route, progressM: expect.closeTo(1600, 0) });
  });

  it('guides the descent of a route that ends at the summit', () => {
    const climb = simulateClimb(buildRoute()).walkRoute();

    climb.walkThrough([{ northM: 2000 }, { northM: 1500 }]);

    expect(climb.getGuidance()).toMatchObject({
      arrival: null,
      destination: { englishName: 'Trailhead' },
    });
  });

  it('does nothing at the start', () => {
    const { state, now } = simulateClimb(route).visit({});

    expect(turnBack(route, state, now)).toBe(state);
  });

  it.each([
    [20, false],
    [1500, true],
    [2500, false],
    [4000, false],
  ])('%d m along an out-and-back is offered: %s', (toM, isOffered) => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM });

    expect(climb.getGuidance().canTurnBack).toBe(isOffered);
  });
});

describe('changing the route', () => {
  const escapeRoute = buildRoute([
    { northM: 2000 },
    { northM: 2500 },
    { northM: 2500, eastM: 1000, min: 20 },
  ]);

  function switchRoute(climb, nextRoute) {
    climb.runCommand((state) => changeRoute(climb.route, nextRoute, state));
    climb.route = nextRoute;
    return climb;
  }

  it("predicts from the climber's position on the new route, at the same pace", () => {
    const climb = switchRoute(walkUp(), escapeRoute);

    expect(climb.getMinutesUntil(climb.getGuidance().finishEta)).toBeCloseTo(20 * 1.4, 0);
  });

  it('keeps the clock and the totals when switching to no route', () => {
    const { elapsedMs, distanceM, paceFactor } = walkUp().getStatus();

    const status = switchRoute(walkUp(), null).getStatus();

    expect(status).toMatchObject({ elapsedMs, distanceM, paceFactor, guidance: null });
  });

  it('ends a turn-back and an off-route episode', () => {
    const offRoutePosition = { northM: 2500, eastM: 300 };
    const climb = walkUpAndTurnBack().visit(offRoutePosition, offRoutePosition, offRoutePosition);

    switchRoute(climb, escapeRoute);

    expect(climb.getGuidance()).toMatchObject({ turnedBack: null, offRoute: null });
  });
});
