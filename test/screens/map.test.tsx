import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import MapScreen from '../../app/(tabs)/index';
import { getDistanceM } from '../../src/domain/geo/geometry';
import { MINUTE_MS } from '../../src/domain/time/instant';
import { buildFix } from '../builders/buildFix';
import { buildPlace } from '../builders/buildPlace';
import { buildCoordinate, buildRoute, ORIGIN } from '../builders/buildRoute';
import { createActivePlan } from '../createActivePlan';
import { createApiError } from '../fakes/createFakeApi';
import { advanceTimers, fireMapEvent, getLineIds, getMap } from '../mapActions';
import { renderRoutes } from '../renderRoutes';
import { respondWithPlaces, saveMapArea } from '../saveMapArea';
import { pressControl } from '../screenActions';
import { startClimb } from '../startClimb';
import { startRuntime } from '../startRuntime';

const ROUTES = {
  '(tabs)/index': MapScreen,
  'map/download': () => null,
  'weather/[placeId]': () => <Text>Forecast</Text>,
};
const summit = buildPlace({ eastM: 300, northM: 300 });

let runtime;
let services;

const getEnabledLayerIds = () =>
  getMap().props.tileLayers.flatMap(({ id, isEnabled }) => (isEnabled ? [id] : []));

async function emitFix(fields = {}) {
  await act(() => services.location.emitFixes([buildFix({ at: services.clock.now(), ...fields })]));
  await advanceTimers();
}

async function openMapAtOrigin(zoom = 14) {
  const router = await renderRoutes(runtime, ROUTES);
  await fireMapEvent('cameraChange', { center: ORIGIN, zoom });
  return router;
}

async function searchPlaces(text) {
  await pressControl('Summits, huts, trailheads');
  fireEvent.changeText(screen.getByLabelText('Summits, huts, trailheads'), text);
  await advanceTimers(300);
}

beforeEach(async () => {
  runtime = await startRuntime();
  services = runtime.services;
  respondWithPlaces(runtime, [summit]);
});

describe('position', () => {
  it('follows the dot until the map is dragged, and again after recentring', async () => {
    const getCameraOffsetM = (northM) =>
      getDistanceM(getMap().props.cameraRequest.center, buildCoordinate(0, northM));
    await renderRoutes(runtime, ROUTES);
    await emitFix({ northM: 200 });
    expect(getCameraOffsetM(200)).toBeLessThan(1);

    await fireMapEvent('pan');
    await emitFix({ northM: 600 });
    expect(getCameraOffsetM(200)).toBeLessThan(1);

    await pressControl('Follow my position', 'switch');
    expect(getCameraOffsetM(600)).toBeLessThan(1);
  });

  it("shows coordinates, accuracy and the route's elevation when the dot is tapped", async () => {
    await createActivePlan(runtime, { route: buildRoute() });
    await renderRoutes(runtime, ROUTES);
    await emitFix({ accuracyM: 12, altitudeM: 1541 });

    await pressControl('Your position');

    for (const text of ['36.25000°', '137.63700°', /^±12/, /^1,500\sm/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says that an elevation comes from the GPS when there is no other', async () => {
    services.connectivity.setOnline(false);
    await renderRoutes(runtime, ROUTES);
    await emitFix({ altitudeM: 1541 });

    await pressControl('Your position');

    expect(screen.getByText('GPS height')).toBeOnTheScreen();
  });

  it('shows the age of the dot after 5 minutes without a fix', async () => {
    await renderRoutes(runtime, ROUTES);
    await emitFix();

    services.clock.advance(5 * MINUTE_MS);
    await advanceTimers(5000);

    expect(screen.getByLabelText('Last position: 5 min ago')).toBeOnTheScreen();
  });

  it('works without the dot while location is denied, and shows it once allowed', async () => {
    services.location.permission = 'denied';
    await openMapAtOrigin();
    await emitFix();
    expect(screen.getByLabelText(/^Yarigatake/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your position')).toBeNull();

    await pressControl(/allow precise location/);
    await emitFix();

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is blocked', async () => {
    services.location.permission = 'blocked';
    await renderRoutes(runtime, ROUTES);

    await pressControl('Follow my position', 'switch');

    expect(services.systemSettings.open).toHaveBeenCalledWith('app');
  });

  it('stops the GPS while another screen covers the map', async () => {
    await renderRoutes(runtime, ROUTES);
    await pressControl('Download area');

    await emitFix();

    expect(runtime.position.store.getState().fix).toBeNull();
  });
});

describe('tiles', () => {
  it('requests no base tiles where saved ones fill the screen', async () => {
    await saveMapArea(runtime, { zoomRange: { minZoom: 10, maxZoom: 16 } });

    await openMapAtOrigin(17);

    expect(getEnabledLayerIds()).toEqual(['base-saved', 'footprints-saved', 'footprints-online']);
    expect(getLineIds()).toEqual(['outline-0']);
  });

  it('uses only saved tiles and places offline, within the zoom that they can fill', async () => {
    await saveMapArea(runtime, { places: [summit] });
    services.connectivity.setOnline(false);

    await openMapAtOrigin();

    expect(getEnabledLayerIds()).toEqual(['base-saved', 'footprints-saved']);
    expect(getMap().props).toMatchObject({ minZoom: 10, maxZoom: 17 });
    expect(screen.getByLabelText('Yarigatake, 3,180 m')).toBeOnTheScreen();
    expect(screen.getByText('地理院タイル')).toBeOnTheScreen();
  });

  it('says that a spot is not saved when offline', async () => {
    services.connectivity.setOnline(false);

    await openMapAtOrigin();

    expect(screen.getByText("This spot isn't saved on your phone")).toBeOnTheScreen();
  });

  it('switches the footprints off', async () => {
    await openMapAtOrigin();

    await pressControl('Footprints', 'switch');

    expect(getEnabledLayerIds()).toEqual(['base-saved', 'base-online']);
  });

  it('draws the active route and downloaded routes with their course times', async () => {
    const route = buildRoute([{ eastM: -1000 }, { eastM: -1000, northM: 1000, min: 25 }]);
    const downloadedPlan = await runtime.plans.createPlan({ route });
    await runtime.mapAreas.downloadRoute(downloadedPlan.id, route);
    await runtime.mapAreas.waitUntilIdle();
    await createActivePlan(runtime, { route: buildRoute() });

    await openMapAtOrigin();

    expect(getLineIds()).toEqual(['other-0-0', 'route-0']);
    expect(screen.getByText('↑1:00 ↓0:47')).toBeOnTheScreen();
    expect(screen.getByText('0:25')).toBeOnTheScreen();
  });
});

describe('places', () => {
  it("fits a route so that its start's pin is above the legend", async () => {
    await createActivePlan(runtime, { route: buildRoute() });
    await renderRoutes(runtime, ROUTES);

    fireEvent(screen.getByTestId('map-legend'), 'layout', {
      nativeEvent: { layout: { width: getMap().props.size.width, height: 200 } },
    });

    expect(await screen.findByLabelText(/^Trailhead/)).toBeOnTheScreen();
  });

  it.each(['map-chip', 'map-legend'])('draws no pin under the %s', async (testId) => {
    await openMapAtOrigin();
    await screen.findByLabelText(/Yarigatake/);

    fireEvent(screen.getByTestId(testId), 'layout', {
      nativeEvent: { layout: getMap().props.size },
    });

    expect(screen.queryByLabelText(/Yarigatake/)).toBeNull();
  });

  it("shows a pin's names and elevation, and leads to its weather", async () => {
    const router = await openMapAtOrigin();

    await pressControl('Yarigatake, 3,180 m');
    expect(screen.getByText('槍ヶ岳')).toBeOnTheScreen();
    await pressControl('Weather');

    expect(router.getPathname()).toBe('/weather/yarigatake');
  });

  it('moves the map to a search result', async () => {
    const distantSummit = buildPlace({ northM: 30_000 });
    services.api.respond('get /places/search', { places: [distantSummit] });
    await renderRoutes(runtime, ROUTES);

    await searchPlaces('yari');
    await pressControl(/Summit · 槍ヶ岳/);

    expect(getDistanceM(getMap().props.cameraRequest.center, distantSummit)).toBeLessThan(1000);
    expect(screen.getByRole('button', { name: 'Add to plan' })).toBeOnTheScreen();
  });

  it('shows saved results, and says so, when the search request fails', async () => {
    await saveMapArea(runtime, { places: [summit] });
    services.api.respond('get /places/search', createApiError(500, 'internal_error'));
    await renderRoutes(runtime, ROUTES);

    await searchPlaces('やりがたけ');

    expect(await screen.findByText('Summit · 槍ヶ岳')).toBeOnTheScreen();
    expect(await screen.findByText('Showing saved places only')).toBeOnTheScreen();
  });
});

describe('draft plan', () => {
  const listPointCounts = async () =>
    (await runtime.plans.listPlans()).map(({ overview }) => overview.routePointCount).sort();

  it('collects a long press and a pin in one new draft', async () => {
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(-900, -900));
    await pressControl('Yarigatake, 3,180 m');
    await pressControl('Add to plan');

    expect(await listPointCounts()).toEqual([2]);
    expect(getMap().props.lines).toMatchObject([{ isDashed: true }]);
  });

  it('deletes the draft when its first point is undone', async () => {
    await openMapAtOrigin();
    await fireMapEvent('longPress', ORIGIN);

    await pressControl('Undo');

    expect(await listPointCounts()).toEqual([]);
  });

  it('leaves a plan whose filing is queued as it is', async () => {
    await createActivePlan(runtime, { route: buildRoute() });
    await runtime.notices.filePlan(await runtime.plans.getActivePlanId());
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(900, 0));

    expect(await listPointCounts()).toEqual([1, 3]);
  });

  it("keeps drawing the open climb's route while a draft is made, and afterwards", async () => {
    await startClimb(runtime);
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(500, 0));
    await screen.findByText('Point added to');
    expect(getLineIds()).toEqual(['other-0-0']);

    await pressControl('Close');
    expect(getLineIds()).toEqual(['route-0']);
  });

  it('leaves an imported plan as it is', async () => {
    await createActivePlan(runtime, { route: buildRoute(), source: 'gpx' });
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(900, 0));

    expect(await listPointCounts()).toEqual([1, 3]);
  });

  it('moves a point from an existing draft to a new plan', async () => {
    await createActivePlan(runtime, { route: buildRoute() });
    await openMapAtOrigin();
    await fireMapEvent('longPress', buildCoordinate(900, 0));
    expect(await listPointCounts()).toEqual([4]);

    await pressControl('Start a new plan here instead');

    expect(await listPointCounts()).toEqual([1, 3]);
  });
});
