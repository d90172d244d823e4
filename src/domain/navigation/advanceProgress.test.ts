import { buildFix, buildWalk, MORNING } from '../../../test/builders/buildFix';
import {
  buildLoopRoute,
  buildOutAndBackRoute,
  buildRoute,
  buildStraightRoute,
} from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { MINUTE_MS } from '../time/instant';

describe('an out-and-back', () => {
  it('stays on the outward half on the way up', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 1500 });

    expect(climb.getGuidance().progressM).toBeCloseTo(1500, 0);
  });

  it('stays on the homeward half on the way down', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 2500 });

    expect(climb.getGuidance().progressM).toBeCloseTo(2500, 0);
  });

  it('passes every point and arrives once', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute().rest(5);

    expect(climb.getPointStatuses()).toEqual(Array(5).fill('passed'));
    expect(climb.alerts).toEqual(['arrived']);
  });

  it('moves to the homeward half after an early turn, skipping the summit', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 1500 });

    climb.walkThrough([{ northM: 1500 }, { northM: 1300 }]);

    expect(climb.getGuidance().progressM).toBeCloseTo(2700, -1);
    expect(climb.getPointStatuses()).toEqual(['passed', 'passed', 'skipped', 'next', 'upcoming']);
    expect(climb.alerts).toEqual([]);
  });

  it('leaves the distance that an early turn skipped out of the pace', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 1500, paceFactor: 1.5 });

    climb.walkRoute({ fromM: 2500, paceFactor: 1.5 });

    expect(climb.getStatus().paceFactor).toBeCloseTo(1.5, 1);
  });

  it('does not take a few steps back for a turn', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 1500 });

    climb.walkThrough([{ northM: 1500 }, { northM: 1400 }]);

    expect(climb.getGuidance().nextPoint.routePoint.englishName).toBe('Summit');
  });

  it('reopens the legs and clears the arrival after a return to the car', () => {
    const climb = simulateClimb(buildOutAndBackRoute());
    climb.walkThrough([{}, { northM: 500 }, {}]);
    expect(climb.getGuidance().arrival).not.toBeNull();

    climb.walkThrough([{}, { northM: 200 }]);

    expect(climb.getGuidance()).toMatchObject({
      arrival: null,
      progressM: expect.closeTo(200, -1),
    });
    expect(climb.getPointStatuses()).toEqual([
      'passed',
      'next',
      'upcoming',
      'upcoming',
      'upcoming',
    ]);
  });

  it('discards the times from before a return to the car', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkThrough([{}, { northM: 500 }, {}]);

    climb.rest(30).walkRoute({ toM: 1000, paceFactor: 1.2 });

    expect(climb.getStatus().paceFactor).toBeCloseTo(1.2, 1);
  });

  it('continues on the way back after a restart', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 2500 });
    const restartedClimb = simulateClimb(JSON.parse(JSON.stringify(climb.route)), climb.now);
    restartedClimb.state = JSON.parse(JSON.stringify(climb.state));

    climb.walkRoute({ fromM: 2500, toM: 3200 });
    restartedClimb.walkRoute({ fromM: 2500, toM: 3200 });

    expect(restartedClimb.getStatus()).toEqual(climb.getStatus());
    expect(restartedClimb.getGuidance().progressM).toBeCloseTo(3200, 0);
  });

  it('finds the homeward half after a gap in fixes that hid the summit', () => {
    const climb = simulateClimb(buildOutAndBackRoute()).walkRoute({ toM: 1500 });

    climb.skipMinutes(32).walkRoute({ fromM: 2400, toM: 3000 });

    expect(climb.getGuidance().progressM).toBeCloseTo(3000, -1);
    expect(climb.getStatus().paceFactor).toBeCloseTo(1, 1);
  });
});

describe('a loop', () => {
  it('does not finish at its start', () => {
    const climb = simulateClimb(buildLoopRoute()).visit({ eastM: 20 }).rest(10);

    expect(climb.getPointStatuses()).toEqual([
      'passed',
      'next',
      'upcoming',
      'upcoming',
      'upcoming',
    ]);
  });

  it('finishes after a full circuit', () => {
    const climb = simulateClimb(buildLoopRoute()).walkRoute();

    expect(climb.getGuidance().progressFraction).toBe(1);
    expect(climb.alerts).toEqual(['arrived']);
  });

  it('does not finish when the walk to its start follows its last stretch', () => {
    const climb = simulateClimb(buildLoopRoute());

    climb.walkThrough([{ eastM: 400 }, {}, { northM: 300 }]);

    expect(climb.getGuidance().progressM).toBeCloseTo(300, -1);
    expect(climb.alerts).toEqual([]);
  });

  it('follows a climber who walks it the other way round', () => {
    const route = buildLoopRoute();
    const climb = simulateClimb(route);

    climb.sendFixes(buildWalk(route.path, { fromM: 4000, toM: 2500 }));

    expect(climb.alerts).toEqual(['turnedBack']);
    expect(climb.getGuidance().nextPoint).toMatchObject({
      routePoint: { lat: route.routePoints[2].lat, lon: route.routePoints[2].lon },
      distanceM: expect.closeTo(500, -1),
    });
  });

  it('finishes after a full circuit the other way round', () => {
    const route = buildLoopRoute();

    const climb = simulateClimb(route).sendFixes(buildWalk(route.path, { fromM: 4000, toM: 0 }));

    expect(climb.alerts).toEqual(['turnedBack', 'arrived']);
  });

  it('skips the points that a shortcut bypasses', () => {
    const climb = simulateClimb(buildLoopRoute()).walkRoute({ toM: 500 });

    climb.walkThrough([{ northM: 500 }, { northM: 500, eastM: 1000 }]);

    expect(climb.getPointStatuses()).toEqual(['passed', 'skipped', 'skipped', 'next', 'upcoming']);
  });

  it('leaves the distance that a shortcut skipped out of the pace', () => {
    const climb = simulateClimb(buildLoopRoute()).walkRoute({ toM: 500, paceFactor: 1.5 });

    climb.walkThrough([{ northM: 500 }, { northM: 500, eastM: 1000 }], { durationMin: 45 });
    climb.walkRoute({ fromM: 2500, paceFactor: 1.5 });

    // Crediting the skipped 2 km would give 0.94. The 100 m beside each junction count as time.
    expect(climb.getStatus().paceFactor).toBeCloseTo(1.65, 1);
  });
});

describe('leg completion', () => {
  it('completes a leg within 50 m of its point', () => {
    const climb = simulateClimb(buildRoute()).walkRoute({ toM: 955 });

    expect(climb.getPointStatuses()).toEqual(['passed', 'passed', 'next']);
  });

  it('does not complete a leg 55 m from its point', () => {
    const climb = simulateClimb(buildRoute()).walkRoute({ toM: 945 });

    expect(climb.getPointStatuses()).toEqual(['passed', 'next', 'upcoming']);
  });

  it('passes a point that the climber missed by 80 m', () => {
    const climb = simulateClimb(buildRoute()).walkRoute({ toM: 800 });

    climb.walkThrough([{ northM: 800 }, { northM: 850, eastM: 80 }, { northM: 1200, eastM: 80 }]);

    expect(climb.getPointStatuses()).toEqual(['passed', 'passed', 'next']);
  });

  it('interpolates the passing times across a gap in fixes', () => {
    const climb = simulateClimb(buildStraightRoute()).sendFixes([
      buildFix(),
      buildFix({ northM: 2500, at: MORNING + 90 * MINUTE_MS }),
    ]);

    const [, first, second] = climb.getGuidance().timeline;

    expect((first.at - MORNING) / MINUTE_MS).toBeCloseTo(36, 1);
    expect((second.at - MORNING) / MINUTE_MS).toBeCloseTo(72, 1);
    expect(climb.getStatus().paceFactor).toBeCloseTo(1.2, 2);
  });

  it('skips the points before the position where the climber joins', () => {
    const climb = simulateClimb(buildStraightRoute()).walkRoute({ fromM: 1500, toM: 1800 });

    expect(climb.getPointStatuses().slice(0, 3)).toEqual(['skipped', 'skipped', 'next']);
  });

  it('does not arrive when a traverse is started from its far end', () => {
    const climb = simulateClimb(buildStraightRoute());

    climb.walkThrough([{ northM: 4000 }, { northM: 3500 }]);

    expect(climb.alerts).toEqual(['turnedBack']);
  });
});
