import fc from 'fast-check';

import { buildFix, buildWalk, MORNING } from '../../../test/builders/buildFix';
import { buildOutAndBackRoute, buildPath, buildRoute } from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { getPathLengthM } from '../geo/pathDistance';
import { createRoute } from '../route/createRoute';
import { setOvernightStop } from '../route/routePoint';
import { SECOND_MS } from '../time/instant';
import { advanceNavigation } from './advanceNavigation';
import { changeRoute } from './changeRoute';
import { startNavigation } from './navigationState';
import { pauseNavigation, resumeNavigation } from './pause';
import { turnBack, undoTurnBack } from './turnBack';

describe('fix acceptance', () => {
  it.each([
    ['an accuracy of 50 m', { accuracyM: 50 }, true],
    ['an accuracy of 51 m', { accuracyM: 51 }, false],
    ['a negative accuracy', { accuracyM: -1 }, false],
    ['no valid position', { lat: NaN }, false],
    ['a time before the start', { at: MORNING - 1 }, false],
  ])('with %s', (_, fields, isAccepted) => {
    const result = advanceNavigation(null, startNavigation(MORNING), buildFix(fields));

    expect(result).toMatchObject({ isAccepted, isLogged: isAccepted });
  });

  it('keeps one fix in 10 s of a 1 Hz receiver', () => {
    const fixes = Array.from({ length: 31 }, (_, index) =>
      buildFix({ at: MORNING + index * SECOND_MS }),
    );

    const { loggedFixes } = simulateClimb(null).sendFixes(fixes);

    expect(loggedFixes.map(({ at }) => (at - MORNING) / SECOND_MS)).toEqual([0, 10, 20, 30]);
  });

  it('keeps every fix of a receiver that runs slightly fast', () => {
    const fixes = [0, 9950, 19_900].map((offsetMs) => buildFix({ at: MORNING + offsetMs }));

    expect(simulateClimb(null).sendFixes(fixes).loggedFixes).toEqual(fixes);
  });

  it('gives a late batch, delivered twice, the same result as timely fixes', () => {
    const route = buildRoute();
    const fixes = buildWalk(route.path, { toM: 1200, durationMin: 100 });

    const lateClimb = simulateClimb(route).skipMinutes(150).sendFixes(fixes).sendFixes(fixes);

    expect(lateClimb.state).toEqual(simulateClimb(route).sendFixes(fixes).state);
  });
});

describe('track totals', () => {
  it('measures distance, ascent and descent', () => {
    const status = simulateClimb(buildOutAndBackRoute()).walkRoute().getStatus();

    expect(status.distanceM).toBeCloseTo(4000, -2);
    expect(status.ascentM).toBeCloseTo(500, -1);
    expect(status.descentM).toBeCloseTo(500, -1.3);
  });

  it('adds nothing for the jitter of a rest', () => {
    const jitter = Array.from({ length: 60 }, (_, index) => ({
      eastM: (index % 2) * 40,
      altitudeM: 1500 + (index % 2) * 12,
      accuracyM: 25,
    }));

    expect(
      simulateClimb(null)
        .visit(...jitter)
        .getStatus(),
    ).toMatchObject({ distanceM: 0, ascentM: 0 });
  });

  it('ignores an altitude jump that no walker could make', () => {
    const altitudesM = [1500, 1510, 1700, 1710, null, 1720];
    const positions = altitudesM.map((altitudeM, index) => ({ northM: index * 25, altitudeM }));

    expect(
      simulateClimb(null)
        .visit(...positions)
        .getStatus().ascentM,
    ).toBe(30);
  });

  it("gives the route's elevation only while on the route", () => {
    const climb = simulateClimb(buildRoute()).visit({ northM: 500, altitudeM: 1690 });
    expect(climb.getStatus().routeElevationM).toBeCloseTo(1650, 0);

    climb.visit({ northM: 500, eastM: 80 });

    expect(climb.getStatus().routeElevationM).toBeNull();
  });
});

describe('on any route', () => {
  // A coarse grid makes routes that cross and retrace themselves.
  const vertex = fc.record({
    eastM: fc.integer({ min: 0, max: 3 }).map((column) => column * 400),
    northM: fc.integer({ min: 0, max: 3 }).map((row) => row * 400),
  });
  const routes = fc
    .array(vertex, { minLength: 2, maxLength: 6 })
    .map((vertices) => createRoute({ points: buildPath(vertices) }))
    .filter((route) => route !== null);

  it('reaches the end, with no off-route alert, when the route is walked', () => {
    fc.assert(
      fc.property(routes, (route) => {
        const climb = simulateClimb(route).sendFixes(buildWalk(route.path, { intervalMs: 30_000 }));

        expect(climb.getGuidance().progressFraction).toBe(1);
        expect(climb.alerts).not.toContain('offRoute');
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('keeps a serialisable state and ordered ETAs through any fixes and commands', () => {
    const actions = fc.oneof(
      {
        weight: 4,
        arbitrary: vertex.map((position) => (climb) => climb.skipMinutes(8).visit(position)),
      },
      fc.constantFrom(
        (climb) => climb.skipMinutes(300),
        (climb) => climb.runCommand(pauseNavigation),
        (climb) => climb.runCommand(resumeNavigation),
        (climb) => climb.runCommand((state, now) => turnBack(climb.route, state, now)),
        (climb) => climb.runCommand((state) => undoTurnBack(climb.route, state)),
        (climb) => climb.runCommand((state) => changeRoute(climb.route, climb.route, state)),
      ),
    );
    fc.assert(
      fc.property(routes, fc.array(actions, { maxLength: 40, size: 'max' }), (route, steps) => {
        const climb = simulateClimb(setOvernightStop(route, 1, true));
        for (const applyStep of steps) {
          applyStep(climb);

          const { guidance, elapsedMs, paceFactor } = climb.getStatus();
          const etas = guidance.timeline
            .filter(({ status }) => status === 'next' || status === 'upcoming')
            .map(({ at }) => at);
          expect(JSON.parse(JSON.stringify(climb.state))).toEqual(climb.state);
          expect(etas).toEqual([...etas].sort((left, right) => left - right));
          expect(guidance.finishEta).toBeGreaterThanOrEqual(climb.now);
          expect(guidance.lateFinishEta).toBeGreaterThanOrEqual(guidance.finishEta);
          expect(guidance.progressM).toBeLessThanOrEqual(getPathLengthM(guidance.route.path));
          expect(elapsedMs).toBeLessThanOrEqual(climb.now - MORNING);
          expect(paceFactor).toBeGreaterThanOrEqual(0.5);
        }
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
