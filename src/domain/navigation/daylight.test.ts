import { buildStraightRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { setOvernightStop } from '../route/routePoint';
import { MINUTE_MS } from '../time/instant';
import { getSunTimes } from '../time/sun';
import { turnBack } from './turnBack';

const { sunsetAt } = getSunTimes(ORIGIN, Date.parse('2026-08-01T12:00:00+09:00'));

/** A level route of 6 legs of 60 min. Its late estimate from the start is 576 min. */
const route = buildStraightRoute(6, 60);

function startBeforeSunset(daylightMin, climbRoute = route) {
  return simulateClimb(climbRoute, sunsetAt - daylightMin * MINUTE_MS).visit({});
}

it.each([
  [600, 'ample', []],
  [500, 'tight', []],
  [350, 'afterSunset', ['sunset']],
])('with %d min of daylight for a 360 min route, is %s', (daylightMin, level, alerts) => {
  const climb = startBeforeSunset(daylightMin);

  expect(climb.getGuidance().daylight.level).toBe(level);
  expect(climb.alerts).toEqual(alerts);
});

it('gives the daylight to spare, and no turn-back time, while daylight is ample', () => {
  const { spareMs, turnBackAt } = startBeforeSunset(600).getGuidance().daylight;

  expect(spareMs / MINUTE_MS).toBeCloseTo(240, 0);
  expect(turnBackAt).toBeNull();
});

it('raises the sunset alert once, although the warning comes and goes', () => {
  const climb = startBeforeSunset(350).walkRoute({ toM: 1000, paceFactor: 0.6 });
  expect(climb.getGuidance().daylight.level).not.toBe('afterSunset');

  climb.rest(200);

  expect(climb.getGuidance().daylight.level).toBe('afterSunset');
  expect(climb.alerts.filter((alert) => alert === 'sunset')).toHaveLength(1);
});

it('raises the sunset alert again on the next day', () => {
  const climb = startBeforeSunset(100, setOvernightStop(route, 2, true)).walkRoute({ toM: 2000 });

  climb.skipMinutes(22 * 60).walkRoute({ fromM: 2000, toM: 2500 });

  expect(climb.alerts.filter((alert) => alert === 'sunset')).toHaveLength(2);
});

it('keeps the warning on after dark', () => {
  const climb = startBeforeSunset(60).walkRoute({ toM: 5500 });

  expect(climb.getGuidance().daylight.level).toBe('afterSunset');
});

it.each([
  ['before sunrise', 20, 'night'],
  ['after sunrise', 480, 'ample'],
])('raises no alert on a night start that finishes %s', (_, minAfterSunset, level) => {
  const climb = startBeforeSunset(-minAfterSunset).walkRoute({ toM: 3000 });

  expect(climb.getGuidance().daylight.level).toBe(level);
  expect(climb.alerts).toEqual([]);
});

it("judges daylight by the day's stage", () => {
  const climb = startBeforeSunset(300, setOvernightStop(route, 2, true));

  expect(climb.getGuidance().daylight.level).toBe('ample');
});

describe('the turn-back time', () => {
  // Going on for t min at pace 1 needs t * (1 + 0.6 * t / 2t) = 1.3t min to return: 2.3t in all.
  it('leaves the late estimate for the way back before sunset', () => {
    const climb = startBeforeSunset(345);

    const { turnBackAt } = climb.getGuidance().daylight;

    expect(climb.getMinutesUntil(turnBackAt)).toBeCloseTo(345 / 2.3, 0);
  });

  it('raises one alert when it arrives', () => {
    const climb = startBeforeSunset(345).walkRoute({ toM: 2450 });
    expect(climb.alerts).toEqual(['sunset']);

    climb.walkRoute({ fromM: 2450, toM: 2800 });

    expect(climb.alerts).toEqual(['sunset', 'turnBack']);
    expect(climb.getGuidance().daylight.turnBackAt).toBeLessThan(climb.now);
  });

  it('arrives during a rest', () => {
    const climb = startBeforeSunset(345).walkRoute({ toM: 2000 }).rest(75);

    expect(climb.alerts).toEqual(['sunset', 'turnBack']);
  });

  it('is not shown once going on is shorter', () => {
    const climb = startBeforeSunset(345).walkRoute({ toM: 3100 });

    expect(climb.getGuidance().daylight).toMatchObject({ level: 'afterSunset', turnBackAt: null });
  });

  it('is not shown after turning back', () => {
    const climb = startBeforeSunset(200).walkRoute({ toM: 2000 });

    climb.runCommand((state, now) => turnBack(route, state, now));

    expect(climb.getGuidance().daylight).toMatchObject({ level: 'afterSunset', turnBackAt: null });
  });

  it("leads back to last night's hut on a later day", () => {
    const climb = startBeforeSunset(
      345 + 24 * 60,
      setOvernightStop(buildStraightRoute(8, 60), 2, true),
    );
    climb.walkRoute({ toM: 2000 }).skipMinutes(22 * 60);

    climb.walkRoute({ fromM: 2000, toM: 3000 });

    const { turnBackAt } = climb.getGuidance().daylight;
    expect(climb.getMinutesUntil(turnBackAt)).toBeCloseTo(345 / 2.3 - 60, -0.8);
  });
});
