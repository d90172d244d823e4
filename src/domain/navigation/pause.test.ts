import { buildFix, MORNING } from '../../../test/builders/buildFix';
import { buildRoute, buildStraightRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { setOvernightStop } from '../route/routePoint';
import { HOUR_MS, MINUTE_MS } from '../time/instant';
import { getJapanDate } from '../time/japanTime';
import { pauseNavigation, resumeNavigation } from './pause';

function pauseOnRoute() {
  return simulateClimb(buildStraightRoute()).walkRoute({ toM: 500 }).runCommand(pauseNavigation);
}

describe('pause', () => {
  it('stops the log and the clock', () => {
    const climb = pauseOnRoute();
    const loggedCount = climb.loggedFixes.length;

    climb.rest(30);

    expect(climb.loggedFixes).toHaveLength(loggedCount);
    expect(climb.getStatus()).toMatchObject({ pauseReason: 'user', elapsedMs: 15 * MINUTE_MS });
  });

  it('leaves the paused time out of the pace', () => {
    const climb = pauseOnRoute().rest(30).runCommand(resumeNavigation);

    climb.walkRoute({ fromM: 500, toM: 1000 });

    expect(climb.getStatus()).toMatchObject({
      paceFactor: expect.closeTo(1, 2),
      elapsedMs: 30 * MINUTE_MS,
    });
  });

  it('resumes after a walk of 200 m when Resume was forgotten', () => {
    const climb = pauseOnRoute().rest(30).walkRoute({ fromM: 500, toM: 690 });
    expect(climb.alerts).toEqual([]);

    climb.walkRoute({ fromM: 690, toM: 720 });

    expect(climb.alerts).toEqual(['resumed']);
    expect(climb.getStatus().pauseReason).toBeNull();
  });

  it('leaves the distance walked while paused out of the pace and the totals', () => {
    const climb = pauseOnRoute().rest(30).walkRoute({ fromM: 500, toM: 1000 });

    expect(climb.getStatus().paceFactor).toBeCloseTo(1, 1);
    expect(climb.getStatus().distanceM).toBeCloseTo(790, -1.7);
  });

  it('resumes without a route', () => {
    const climb = simulateClimb(null).visit({}).runCommand(pauseNavigation);

    expect(climb.walkThrough([{}, { eastM: 250 }]).alerts).toEqual(['resumed']);
  });

  it('stays paused during a drive and a walk far from the route', () => {
    const climb = pauseOnRoute().rest(10);

    climb.walkThrough([{ northM: 500 }, { northM: 500, eastM: 8000 }], { durationMin: 12 });
    climb.walkThrough([{ northM: 500, eastM: 8000 }, { eastM: 8000 }]);

    expect(climb.getStatus().pauseReason).toBe('user');
  });

  it('stays paused when one fix jumps 300 m', () => {
    const climb = pauseOnRoute().visit({ northM: 500 }, { northM: 800 }, { northM: 500 });

    expect(climb.getStatus().pauseReason).toBe('user');
  });

  it('logs a late fix from before the pause, and not one from within it', () => {
    const climb = simulateClimb(null).skipMinutes(10).runCommand(pauseNavigation);
    climb.skipMinutes(10).runCommand(resumeNavigation);
    const fixes = [5, 15, 25].map((minutes) => buildFix({ at: MORNING + minutes * MINUTE_MS }));

    climb.sendFixes(fixes);

    expect(climb.loggedFixes).toEqual([fixes[0], fixes[2]]);
  });
});

describe('an overnight stop', () => {
  const route = setOvernightStop(buildStraightRoute(), 2, true);
  const walkToHut = () => simulateClimb(route).walkRoute({ toM: 2000 });

  it("ends the day's ETAs at the stop, and starts the next day at 06:00", () => {
    const { destination, finishEta, timeline } = simulateClimb(route).getGuidance();

    expect(destination.seq).toBe(2);
    expect(finishEta).toBe(MORNING + HOUR_MS);
    expect(timeline[3].at).toBe(MORNING + 24.5 * HOUR_MS);
  });

  it('pauses the climb on arrival', () => {
    const climb = walkToHut();

    expect(climb.alerts).toEqual(['overnightStop']);
    expect(climb.getGuidance()).toMatchObject({
      overnightStay: { routePoint: { seq: 2 }, departureAt: MORNING + 24 * HOUR_MS },
      destination: { seq: 4 },
      daylight: null,
    });
    expect((climb.getGuidance().finishEta - MORNING) / HOUR_MS).toBeCloseTo(25, 1);
  });

  it("resumes in the morning with that day's sunset and late estimate", () => {
    const climb = walkToHut().skipMinutes(22 * 60);

    climb.walkRoute({ fromM: 2000, toM: 3000 });

    const { daylight, lateFinishEta } = climb.getGuidance();
    expect(climb.alerts).toEqual(['overnightStop', 'resumed']);
    expect(getJapanDate(daylight.sunsetAt)).toBe('2026-08-02');
    expect(climb.getMinutesUntil(lateFinishEta)).toBeCloseTo(30 * (1 + (0.6 * 30) / 60), 0);
  });

  it("bases the late estimate on the day's own pace when that is slower", () => {
    const climb = walkToHut()
      .skipMinutes(22 * 60)
      .runCommand(resumeNavigation);

    climb.walkRoute({ fromM: 2000, toM: 3000, paceFactor: 1.9 });

    const { finishEta, lateFinishEta } = climb.getGuidance();
    expect(climb.getMinutesUntil(finishEta)).toBeCloseTo(30 * 1.3, -0.5);
    expect(climb.getMinutesUntil(lateFinishEta)).toBeCloseTo(30 * (1.9 + (0.6 * 30) / 60), -0.5);
  });

  it('never counts the night as walking time', () => {
    const climb = walkToHut()
      .rest(22 * 60)
      .runCommand(resumeNavigation);

    climb.walkRoute({ fromM: 2000 });

    expect(climb.getStatus().paceFactor).toBeCloseTo(1, 1);
    expect(climb.getStatus().elapsedMs / MINUTE_MS).toBeCloseTo(119, -0.5);
  });

  it('pauses again after an evening stroll', () => {
    const climb = walkToHut().rest(30);

    climb.walkThrough([{ northM: 2000 }, { northM: 2230 }, { northM: 2000 }]);

    expect(climb.alerts).toEqual(['overnightStop', 'resumed', 'overnightStop']);
  });

  it('stays active when the climber resumes at the stop to go on', () => {
    const climb = walkToHut().rest(10).runCommand(resumeNavigation).rest(10);

    expect(climb.getStatus().pauseReason).toBeNull();
    expect(climb.getGuidance().destination.seq).toBe(4);
  });
});

describe.each([
  ['stop', (climb) => climb.rest(22 * 60)],
  ['gap in fixes', (climb) => climb.skipMinutes(22 * 60)],
  [
    'pause',
    (climb) =>
      climb
        .rest(120)
        .runCommand(pauseNavigation)
        .rest(20 * 60),
  ],
])('an unplanned %s of over 4 hours', (_, spendNight) => {
  const walkToMorning = () =>
    spendNight(simulateClimb(buildStraightRoute()).walkRoute({ toM: 1500 }));

  it('counts as paused', () => {
    const climb = walkToMorning().walkRoute({ fromM: 1500 });

    expect(climb.getStatus().paceFactor).toBeCloseTo(1, 1);
    expect(climb.getStatus().elapsedMs).toBeLessThanOrEqual(120 * MINUTE_MS);
    expect(climb.getStatus().elapsedMs).toBeGreaterThan(110 * MINUTE_MS);
  });

  it('starts a new stage', () => {
    const { daylight } = walkToMorning().getGuidance();

    expect(getJapanDate(daylight.sunsetAt)).toBe('2026-08-02');
    expect(daylight.level).toBe('ample');
  });
});

it('keeps logging a climber who has not moved for 5 hours', () => {
  const climb = simulateClimb(buildRoute()).walkRoute({ toM: 500 }).rest(300);

  expect(climb.loggedFixes.at(-1).at).toBe(climb.now);
});

describe('arrival', () => {
  it.each([
    ['trailhead', true],
    [null, true],
    ['summit', false],
    ['hut', false],
  ])('at a last point of kind %s offers to finish: %s', (kind, offersFinish) => {
    const climb = simulateClimb(buildRoute([{}, { northM: 1000, kind }])).walkRoute();

    expect(climb.getGuidance().arrival.offersFinish).toBe(offersFinish);
    expect(climb.alerts).toEqual(offersFinish ? ['arrived'] : []);
  });

  it('does not offer to finish at an unnamed top', () => {
    const climb = simulateClimb(buildRoute([{}, { northM: 1000, elevationM: 2000 }])).walkRoute();

    expect(climb.getGuidance().arrival.offersFinish).toBe(false);
  });

  it('pauses when the climber leaves at vehicle speed, and logs none of the drive', () => {
    const climb = simulateClimb(buildStraightRoute()).walkRoute().rest(10);
    const loggedCount = climb.loggedFixes.length;

    climb.walkThrough([{ northM: 4000 }, { northM: 4000, eastM: 10_000 }], { durationMin: 15 });

    expect(climb.alerts).toEqual(['arrived', 'leftByVehicle']);
    expect(climb.loggedFixes).toHaveLength(loggedCount);
    expect(climb.getGuidance().arrival).not.toBeNull();
  });

  it('neither pauses nor logs a stray fix at the last point', () => {
    const climb = simulateClimb(buildStraightRoute()).walkRoute();
    const loggedCount = climb.loggedFixes.length;

    climb.visit({ northM: 4000, eastM: 200 }, { northM: 4000 }, { northM: 4000 });

    expect(climb.alerts).toEqual(['arrived']);
    expect(climb.loggedFixes.slice(loggedCount).map(({ lon }) => lon)).toEqual([
      ORIGIN.lon,
      ORIGIN.lon,
    ]);
  });

  it('does not pause for a GPS jump on the way down from a summit', () => {
    const climb = simulateClimb(buildRoute()).walkRoute();

    climb.walkThrough([{ northM: 2000 }, { northM: 1880 }]).visit({ northM: 1880, eastM: 45 });

    expect(climb.getStatus().pauseReason).toBeNull();
  });

  it('does not pause for a ropeway before the last point', () => {
    const climb = simulateClimb(buildStraightRoute());

    climb.walkThrough([{}, { northM: 2000 }], { durationMin: 5 });

    expect(climb.getStatus().pauseReason).toBeNull();
  });
});
