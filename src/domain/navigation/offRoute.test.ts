import { buildLoopRoute, buildRoute } from '../../../test/builders/buildRoute';
import { simulateClimb } from '../../../test/simulateClimb';
import { pauseNavigation } from './pause';

/** Returns positions at each of `offsetsM` east of the route, 500 m along it. */
function buildOffsets(...offsetsM) {
  return offsetsM.map((eastM) => ({ eastM, northM: 500 }));
}

function startOnRoute() {
  return simulateClimb(buildRoute()).walkRoute({ toM: 500 });
}

it('raises one alert on the third fix more than 100 m from the route', () => {
  const climb = startOnRoute().visit(...buildOffsets(150, 150));
  expect(climb.alerts).toEqual([]);

  climb.visit(...buildOffsets(150, 200, 250));

  expect(climb.alerts).toEqual(['offRoute']);
  expect(climb.getGuidance().offRoute.distanceM).toBeCloseTo(250, 0);
});

it('counts only consecutive fixes', () => {
  expect(startOnRoute().visit(...buildOffsets(150, 150, 90, 150, 150)).alerts).toEqual([]);
});

it('does not count inaccurate fixes', () => {
  const positions = buildOffsets(150, 150, 150).map((position) => ({ ...position, accuracyM: 80 }));

  expect(startOnRoute().visit(...positions).alerts).toEqual([]);
});

it('raises no more while walking along the 100 m threshold', () => {
  const climb = startOnRoute().visit(...buildOffsets(105, 105, 105, 95, 105, 105, 105, 60, 105));

  expect(climb.alerts).toEqual(['offRoute']);
});

it('ends the episode within 50 m', () => {
  const climb = startOnRoute().visit(...buildOffsets(150, 150, 150, 45));

  expect(climb.alerts).toEqual(['offRoute', 'backOnRoute']);
  expect(climb.getGuidance().offRoute).toBeNull();
});

it('gives each episode its own id', () => {
  const climb = startOnRoute().visit(...buildOffsets(150, 150, 150));
  const { episodeId } = climb.getGuidance().offRoute;

  climb.visit(...buildOffsets(0, 150, 150, 150));

  expect(climb.getGuidance().offRoute.episodeId).not.toBe(episodeId);
});

it('measures to the whole route, not to the current leg', () => {
  const climb = simulateClimb(buildLoopRoute()).visit({});

  climb.visit({ eastM: 500, northM: 20 }, { eastM: 510, northM: 20 }, { eastM: 520, northM: 20 });

  expect(climb.getGuidance().distanceFromRouteM).toBeCloseTo(20, 0);
  expect(climb.alerts).toEqual([]);
});

it('raises nothing while paused', () => {
  const climb = startOnRoute().runCommand(pauseNavigation);

  expect(climb.visit(...buildOffsets(150, 150, 150)).alerts).toEqual([]);
});

it.each([
  ['no route', null],
  ['a route of one point', buildRoute([{}])],
])('raises nothing with %s', (_, route) => {
  const climb = simulateClimb(route).visit(...buildOffsets(150, 150, 150));

  expect(climb.alerts).toEqual([]);
  expect(climb.getGuidance()).toBeNull();
});
