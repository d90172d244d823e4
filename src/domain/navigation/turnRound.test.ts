import { buildOutAndBackRoute, buildRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { MORNING } from '../../../test/builders/buildFix';
import { simulateClimb } from '../../../test/simulateClimb';
import { MINUTE_MS } from '../time/instant';
import { getSunTimes } from '../time/sun';

const route = buildOutAndBackRoute();

describe('a start midway along an out-and-back', () => {
  // From the hut, the way down takes 45 min, and the summit and back 115 min.
  const { sunsetAt } = getSunTimes(ORIGIN, MORNING);
  const startAtHut = (daylightMin) =>
    simulateClimb(route, sunsetAt - daylightMin * MINUTE_MS).visit({ northM: 1000 });

  it('follows the way down after 50 m', () => {
    const climb = startAtHut(600).walkThrough([{ northM: 1000 }, { northM: 930 }]);

    expect(climb.getGuidance().progressM).toBeCloseTo(3070, -1);
  });

  it('raises no daylight alert on the way down when there is time for it', () => {
    const climb = startAtHut(80).rest(5);

    climb.walkThrough([{ northM: 1000 }, {}]);

    expect(climb.alerts).toEqual(['arrived']);
  });

  it('raises no daylight alert just below the summit', () => {
    // The way down takes 72 min, and the summit and back 79 min.
    const climb = simulateClimb(route, sunsetAt - 75 * MINUTE_MS).visit({ northM: 1900 });

    expect(climb.alerts).toEqual([]);
  });

  it('raises the sunset alert once the climber goes up', () => {
    const climb = startAtHut(80).walkThrough([{ northM: 1000 }, { northM: 1070 }]);

    expect(climb.alerts).toContain('sunset');
  });

  it('raises the sunset alert at once when even the way down is too long', () => {
    expect(startAtHut(30).alerts).toEqual(['sunset']);
  });
});

describe('GPS error during a rest', () => {
  it('does not move progress to the other half near the summit', () => {
    const climb = simulateClimb(route).walkRoute({ toM: 1850 });

    climb.visit({ northM: 1885 }, { northM: 1815 }, { northM: 1850 });

    expect(climb.getGuidance().progressM).toBeCloseTo(1850, 0);
  });

  it.each([1320, 1680])('does not take one stray fix at %d m for a turn', (northM) => {
    const climb = simulateClimb(route).walkRoute({ toM: 1500 });

    climb.visit({ northM }, { northM: 1500 }, { northM: 1500 });

    expect(climb.getGuidance().progressM).toBeCloseTo(1500, 0);
    expect(climb.getPointStatuses()).not.toContain('skipped');
  });

  it('does not take a drift across switchbacks for a turn', () => {
    const switchbacks = [0, 1, 2, 3, 4, 5, 6, 7].map((index) => ({
      eastM: (index % 2) * 60,
      northM: 500 + index * 15,
    }));
    const wayUp = [{}, ...switchbacks, { northM: 1500 }];
    const climb = simulateClimb(buildRoute([...wayUp, ...wayUp.slice(0, -1).reverse()]));
    climb.walkRoute({ toM: 900 });

    climb.walkThrough([switchbacks[6], switchbacks[2], switchbacks[2], switchbacks[6]]);

    expect(climb.getGuidance().progressM).toBeLessThan(1000);
  });
});
