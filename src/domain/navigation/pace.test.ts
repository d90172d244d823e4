import { buildFix, MORNING } from '../../../test/builders/buildFix';
import { buildRoute, buildStraightRoute } from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { MINUTE_MS } from '../time/instant';

it('predicts 60 min for a 40 min leg after a 60 min leg walked in 90 min', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 1000, paceFactor: 1.5 });

  expect(climb.now).toBe(MORNING + 90 * MINUTE_MS);
  expect(climb.getStatus().paceFactor).toBeCloseTo(1.5, 3);
  expect(climb.getMinutesUntil(climb.getGuidance().nextPoint.eta)).toBeCloseTo(60, 1);
});

it('predicts the same when the leg ends 40 m short of its point', () => {
  const climb = simulateClimb(buildRoute()).sendFixes([
    buildFix(),
    buildFix({ northM: 960, at: MORNING + 90 * MINUTE_MS }),
  ]);

  expect(climb.getMinutesUntil(climb.getGuidance().nextPoint.eta)).toBeCloseTo(60, 3);
});

it('is 1.0 until the first leg is done', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 900, paceFactor: 2 });

  expect(climb.getStatus().paceFactor).toBe(1);
});

it('divides the summed actual minutes by the summed standard minutes', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 1000, paceFactor: 1 });

  climb.walkRoute({ fromM: 1000, paceFactor: 2 });

  expect(climb.getStatus().paceFactor).toBeCloseTo((60 + 80) / 100, 2);
});

it.each([
  [0.3, 0.5],
  [3.5, 3],
])('clamps a pace of %d to %d', (paceFactor, expectedPaceFactor) => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 1000, paceFactor });

  expect(climb.getStatus().paceFactor).toBe(expectedPaceFactor);
});

it('counts a rest at a point towards the next leg', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 1000 }).rest(20);
  expect(climb.getStatus().paceFactor).toBeCloseTo(1, 2);

  climb.walkRoute({ fromM: 1000 });

  expect(climb.getStatus().paceFactor).toBeCloseTo(1.2, 2);
});

it('includes the unwalked part of the current leg in the ETAs', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 500 });

  const { nextPoint, finishEta } = climb.getGuidance();

  expect(climb.getMinutesUntil(nextPoint.eta)).toBeCloseTo(30, 1);
  expect(climb.getMinutesUntil(finishEta)).toBeCloseTo(70, 1);
  expect(nextPoint).toMatchObject({
    distanceM: expect.closeTo(500, 0),
    ascentM: expect.closeTo(150, 0),
  });
});

it('gives standard ETAs before the first fix', () => {
  const { timeline, hasJoinedRoute } = simulateClimb(buildRoute()).getGuidance();

  expect(timeline.map(({ at }) => (at - MORNING) / MINUTE_MS)).toEqual([0, 60, 100]);
  expect(hasJoinedRoute).toBe(false);
});

it("leaves out the walk to the route's start", () => {
  const climb = simulateClimb(buildRoute()).walkThrough([{ northM: -1500 }, {}]);

  climb.walkRoute({ toM: 1000 });

  expect(climb.getStatus().paceFactor).toBeCloseTo(1, 1);
});

it('does not take the pace from the last few metres of a leg joined late', () => {
  const climb = simulateClimb(buildStraightRoute()).visit({ northM: 900 }).rest(15);

  climb.walkRoute({ fromM: 900, toM: 1100 });

  expect(climb.getStatus().paceFactor).toBe(1);
});

it('adds an allowance for rests to the late estimate', () => {
  const climb = simulateClimb(buildStraightRoute()).walkRoute({ toM: 1000, paceFactor: 1.2 });

  const { lateFinishEta } = climb.getGuidance();

  expect(climb.getMinutesUntil(lateFinishEta)).toBeCloseTo(90 * (1.2 + (0.6 * 90) / 120), 1);
});
