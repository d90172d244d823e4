import { fireEvent, screen } from '@testing-library/react-native';

import PlanRouteScreen from '../../app/plan/route/[id]';
import { HOUR_MS } from '../../src/domain/time/instant';
import { buildPlace } from '../builders/buildPlace';
import { buildCoordinate, buildRoute } from '../builders/buildRoute';
import { advanceTimers, fireMapEvent } from '../mapActions';
import { renderRoutes } from '../renderRoutes';
import { respondWithPlaces, saveMapArea } from '../saveMapArea';
import { pressControl } from '../screenActions';
import { startRuntime } from '../startRuntime';

const ROUTES = {
  '(tabs)/index': () => null,
  'plan/route/[id]': PlanRouteScreen,
};
const summit = buildPlace({ eastM: 300, northM: 300 });

let runtime;
let services;

beforeEach(async () => {
  runtime = await startRuntime();
  services = runtime.services;
  respondWithPlaces(runtime, [summit]);
});

async function openEditor(values = { route: buildRoute() }) {
  const plan = await runtime.plans.createPlan(values);
  const router = await renderRoutes(runtime, ROUTES, `/plan/route/${plan.id}`);
  async function getSavedRoute() {
    await advanceTimers(1000);
    return (await runtime.plans.getPlan(plan.id)).route;
  }
  const getSavedNames = async () =>
    (await getSavedRoute()).routePoints.map((point) => point.englishName ?? point.name);
  return { plan, router, getSavedRoute, getSavedNames };
}

it('builds a route offline from a long press and a saved pin, and returns the same way', async () => {
  await saveMapArea(runtime, { places: [summit] });
  services.connectivity.setOnline(false);
  const { getSavedNames } = await openEditor({});

  await fireMapEvent('longPress', buildCoordinate(-500, -500));
  await pressControl('Yarigatake, 3,180 m');
  await pressControl('Return the same way');

  expect(screen.getAllByText(/^at least /)).toHaveLength(2);
  expect(await getSavedNames()).toEqual([null, 'Yarigatake', null]);
});

it('traces a leg by taps, and asks before accepting a long straight end', async () => {
  const { getSavedRoute } = await openEditor();
  await fireMapEvent('longPress', buildCoordinate(800, 2000));
  await pressControl('Trace 1 leg');

  await fireMapEvent('press', buildCoordinate(400, 2300));
  await pressControl('Finish leg');
  expect(screen.getByText('The last 500 m is a straight line')).toBeOnTheScreen();
  await pressControl('The trail is straight');

  expect(screen.getByLabelText(/^Elevation profile: 3\.0 km/)).toBeOnTheScreen();
  expect((await getSavedRoute()).path.some((point) => point.isUntracedFromPrev)).toBe(false);
});

it('saves a name, a kind, an overnight stop and a full-width leg time', async () => {
  const { getSavedRoute } = await openEditor();
  await pressControl('Hut, 1,800 m');

  fireEvent.changeText(screen.getByLabelText('Name'), ' Spring ');
  fireEvent.changeText(screen.getByLabelText('Minutes from Trailhead'), '９５');
  await pressControl('Water', 'radio');
  await pressControl('Overnight stop', 'switch');
  await pressControl('Close');

  expect((await getSavedRoute()).routePoints[1]).toMatchObject({
    name: 'Spring',
    kind: 'water',
    isOvernightStop: true,
    standardMinFromPrev: 95,
  });
});

it('keeps the sheet open with an error for a leg time that is not minutes', async () => {
  await openEditor();
  await pressControl('Hut, 1,800 m');

  fireEvent.changeText(screen.getByLabelText('Minutes from Trailhead'), '1:30');
  await pressControl('Done');

  expect(screen.getByText(/Enter whole minutes/)).toBeOnTheScreen();
});

it('reorders and removes points, and undoes both', async () => {
  const { getSavedNames, getSavedRoute } = await openEditor();
  await pressControl('Hut, 1,800 m');
  await pressControl('Move later');
  await pressControl('Trailhead, 1,500 m');
  await pressControl('Remove from the route');
  expect(await getSavedNames()).toEqual(['Summit', 'Hut']);

  await pressControl('Undo');
  await pressControl('Undo');

  expect(await getSavedRoute()).toEqual(buildRoute());
});

it('warns when an edit takes the finish past sunset and the descent time', async () => {
  const startAt = Date.parse('2027-10-10T15:00:00+09:00');
  await openEditor({ route: buildRoute(), startAt, plannedDescentAt: startAt + 2 * HOUR_MS });
  expect(screen.queryByText(/^Ends after/)).toBeNull();

  await pressControl('Return the same way');
  await advanceTimers(1000);

  expect(screen.getAllByText('Ends after sunset')).not.toHaveLength(0);
  expect(screen.getAllByText('Ends after your descent time')).not.toHaveLength(0);
});

it('saves the last edit when the screen is left at once', async () => {
  const { getSavedNames } = await openEditor();

  await pressControl('Return the same way');
  await pressControl('Back');

  expect(await getSavedNames()).toHaveLength(5);
});

it('leaves on Done when the autosave starts while that save is running', async () => {
  const { router } = await openEditor();
  const { saveRoute } = runtime.plans;
  jest.spyOn(runtime.plans, 'saveRoute').mockImplementationOnce(async (planId, route) => {
    await new Promise((resolve) => setTimeout(resolve, 800));
    await saveRoute(planId, route);
  });
  await pressControl('Return the same way');

  await pressControl('Done');
  await advanceTimers(1000);

  expect(router.getPathname()).toBe('/');
});

it('keeps the edit and offers a retry when saving fails', async () => {
  const { getSavedNames } = await openEditor();
  jest.spyOn(runtime.plans, 'saveRoute').mockRejectedValueOnce(new Error('disk full'));
  await pressControl('Return the same way');
  await advanceTimers(1000);

  await pressControl('Try again');

  expect(await getSavedNames()).toHaveLength(5);
});
