import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import MapScreen from '../../app/(tabs)/index';
import DownloadAreaScreen from '../../app/map/download';
import PlanRouteScreen from '../../app/plan/route/[id]';
import DownloadsScreen from '../../app/settings/downloads';
import { getDistanceM } from '../../src/domain/geo/geometry';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { buildFix } from '../builders/buildFix';
import { buildPlace } from '../builders/buildPlace';
import { buildCoordinate, buildRoute, ORIGIN } from '../builders/buildRoute';
import { createApiError } from '../fakes/createFakeApi';
import { renderRoutes } from '../renderRoutes';
import { ORIGIN_BOX, respondWithPlaces, saveMapArea } from '../saveMapArea';
import { startRuntime } from '../startRuntime';

const ROUTES = {
  '(tabs)/index': MapScreen,
  'map/download': DownloadAreaScreen,
  'settings/downloads': DownloadsScreen,
  'plan/route/[id]': PlanRouteScreen,
  'weather/[placeId]': () => <Text>Forecast</Text>,
};
const summit = buildPlace({ eastM: 300, northM: 300 });
const readyMadeArea = {
  id: 'kamikochi',
  name: '上高地',
  englishName: 'Kamikochi',
  bbox: ORIGIN_BOX,
};

let runtime;
let services;

const advanceTimers = (durationMs = 5) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getMap = () => screen.getByTestId('map-view');
const getLineIds = () => getMap().props.lines.map(({ id }) => id);
const getEnabledLayerIds = () =>
  getMap().props.tileLayers.flatMap(({ id, isEnabled }) => (isEnabled ? [id] : []));

async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTimers();
}

async function fireMapEvent(name, value = undefined) {
  fireEvent(getMap(), name, value);
  await advanceTimers();
}

async function emitFix(fields = {}) {
  await act(() => services.location.emitFixes([buildFix({ at: services.clock.now(), ...fields })]));
  await advanceTimers();
}

async function openMapAtOrigin(zoom = 14) {
  const router = await renderRoutes(runtime, ROUTES);
  await fireMapEvent('cameraChange', { center: ORIGIN, zoom });
  return router;
}

async function search(text) {
  await press('Summits, huts, trailheads');
  fireEvent.changeText(screen.getByLabelText('Summits, huts, trailheads'), text);
  await advanceTimers(300);
}

async function createActivePlan(values) {
  const plan = await runtime.plans.createPlan({ title: 'Day trip', ...values });
  await runtime.plans.activatePlan(plan.id);
  return plan;
}

beforeEach(async () => {
  runtime = await startRuntime();
  services = runtime.services;
  respondWithPlaces(runtime, [summit]);
  services.api.respond('get /areas', { areas: [readyMadeArea] });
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

    await press('Follow my position', 'switch');
    expect(getCameraOffsetM(600)).toBeLessThan(1);
  });

  it("shows coordinates, accuracy and the route's elevation when the dot is tapped", async () => {
    await createActivePlan({ route: buildRoute() });
    await renderRoutes(runtime, ROUTES);
    await emitFix({ accuracyM: 12, altitudeM: 1541 });

    await press('Your position');

    for (const text of ['36.25000°', '137.63700°', /^±12/, /^1,500\sm/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('says that an elevation comes from the GPS when there is no other', async () => {
    services.connectivity.setOnline(false);
    await renderRoutes(runtime, ROUTES);
    await emitFix({ altitudeM: 1541 });

    await press('Your position');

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

    await press(/allow precise location/);
    await emitFix();

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  it('opens the system settings when the permission is blocked', async () => {
    services.location.permission = 'blocked';
    await renderRoutes(runtime, ROUTES);

    await press('Follow my position', 'switch');

    expect(services.systemSettings.open).toHaveBeenCalledWith('app');
  });

  it('stops the GPS while another screen covers the map', async () => {
    await renderRoutes(runtime, ROUTES);
    await press('Download area');

    await emitFix();

    expect(runtime.position.store.getState().fix).toBeNull();
  });
});

describe('tiles', () => {
  it('requests no base tiles where saved ones fill the screen', async () => {
    await saveMapArea(runtime, { zoomRange: { minZoom: 10, maxZoom: 16 } });

    await openMapAtOrigin(17);

    expect(getEnabledLayerIds()).toEqual(['base-saved', 'footprints-online']);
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

    await press('Footprints', 'switch');

    expect(getEnabledLayerIds()).toEqual(['base-saved', 'base-online']);
  });

  it('draws the active route and downloaded routes with their course times', async () => {
    const route = buildRoute([{ eastM: -1000 }, { eastM: -1000, northM: 1000, min: 25 }]);
    const downloadedPlan = await runtime.plans.createPlan({ route });
    await runtime.mapAreas.downloadRoute(downloadedPlan.id, route);
    await runtime.mapAreas.waitUntilIdle();
    await createActivePlan({ route: buildRoute() });

    await openMapAtOrigin();

    expect(getLineIds()).toEqual(['other-0-0', 'route-0']);
    expect(screen.getByText('↑1:00 ↓0:47')).toBeOnTheScreen();
    expect(screen.getByText('0:25')).toBeOnTheScreen();
  });
});

describe('places', () => {
  it("shows a pin's names and elevation, and leads to its weather", async () => {
    const router = await openMapAtOrigin();

    await press('Yarigatake, 3,180 m');
    expect(screen.getByText('槍ヶ岳')).toBeOnTheScreen();
    await press('Weather');

    expect(router.getPathname()).toBe('/weather/yarigatake');
  });

  it('moves the map to a search result', async () => {
    const distantSummit = buildPlace({ northM: 30_000 });
    services.api.respond('get /places/search', { places: [distantSummit] });
    await renderRoutes(runtime, ROUTES);

    await search('yari');
    await press(/Summit · 槍ヶ岳/);

    expect(getDistanceM(getMap().props.cameraRequest.center, distantSummit)).toBeLessThan(1000);
    expect(screen.getByRole('button', { name: 'Add to plan' })).toBeOnTheScreen();
  });

  it('shows saved results, and says so, when the search request fails', async () => {
    await saveMapArea(runtime, { places: [summit] });
    services.api.respond('get /places/search', createApiError(500, 'internal_error'));
    await renderRoutes(runtime, ROUTES);

    await search('やりがたけ');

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
    await press('Yarigatake, 3,180 m');
    await press('Add to plan');

    expect(await listPointCounts()).toEqual([2]);
    expect(getMap().props.lines).toMatchObject([{ isDashed: true }]);
  });

  it('deletes the draft when its first point is undone', async () => {
    await openMapAtOrigin();
    await fireMapEvent('longPress', ORIGIN);

    await press('Undo');

    expect(await listPointCounts()).toEqual([]);
  });

  it('leaves a plan whose filing is queued as it is', async () => {
    await createActivePlan({ route: buildRoute() });
    await runtime.notices.filePlan(await runtime.plans.getActivePlanId());
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(900, 0));

    expect(await listPointCounts()).toEqual([1, 3]);
  });

  it('leaves an imported plan as it is', async () => {
    await createActivePlan({ route: buildRoute(), source: 'gpx' });
    await openMapAtOrigin();

    await fireMapEvent('longPress', buildCoordinate(900, 0));

    expect(await listPointCounts()).toEqual([1, 3]);
  });

  it('moves a point from an existing draft to a new plan', async () => {
    await createActivePlan({ route: buildRoute() });
    await openMapAtOrigin();
    await fireMapEvent('longPress', buildCoordinate(900, 0));
    expect(await listPointCounts()).toEqual([4]);

    await press('Start a new plan here instead');

    expect(await listPointCounts()).toEqual([1, 3]);
  });
});

describe('downloads', () => {
  const getAreas = () => runtime.mapAreas.store.getState().areas;

  it('saves a ready-made area at the chosen zoom levels', async () => {
    await renderRoutes(runtime, ROUTES, '/map/download');
    expect(await screen.findByText('10–16 · shows foot trails')).toBeOnTheScreen();

    await press('Zoom level 14', 'checkbox');
    await press('Download Kamikochi');

    expect(await screen.findByText(/MB · zoom 10–14 · saved 9 Oct/)).toBeOnTheScreen();
  });

  it('cancels a download', async () => {
    await renderRoutes(runtime, ROUTES, '/map/download');
    services.files.downloadPng.mockImplementation(() => new Promise(() => {}));
    await press('Download Kamikochi');

    await press('Cancel: Kamikochi');

    expect(screen.getByRole('button', { name: 'Download Kamikochi' })).toBeOnTheScreen();
  });

  it('explains a stop for storage, and retries', async () => {
    jest
      .spyOn(services.files, 'getFreeSpaceBytes')
      .mockResolvedValueOnce(1e9)
      .mockResolvedValueOnce(1e6);
    await saveMapArea(runtime);
    await renderRoutes(runtime, ROUTES, '/settings/downloads');
    expect(screen.getByText(/Stopped: this phone has under 500 MB free/)).toBeOnTheScreen();

    await press(/^Retry/);

    expect(getAreas()[0].status).toBe('ready');
  });

  it('refuses a box of over 60,000 tiles before it starts', async () => {
    await renderRoutes(runtime, ROUTES, '/map/download');
    await press('Draw a box', 'radio');

    await fireMapEvent('cameraChange', { center: ORIGIN, zoom: 9 });

    expect(screen.getByText(/The limit is 60,000 tiles/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Download this area' })).toBeDisabled();
  });

  it('counts fewer tiles as a corner of the box is dragged inwards', async () => {
    const getTileCount = () =>
      Number(
        screen
          .getByText(/ tiles · /)
          .props.children.split(' ')[0]
          .replace(',', ''),
      );
    await renderRoutes(runtime, ROUTES, '/map/download');
    await press('Draw a box', 'radio');
    const initialCount = getTileCount();

    const corner = screen.getByTestId('box-corner-topLeft');
    fireEvent(corner, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
    fireEvent(corner, 'responderMove', { nativeEvent: { pageX: 300, pageY: 300 } });

    expect(getTileCount()).toBeLessThan(initialCount / 2);
  });

  it('shows a saved area on the Map tab', async () => {
    const bbox = [138.7, 35.35, 138.72, 35.37];
    await saveMapArea(runtime, { bbox });
    await createActivePlan({ route: buildRoute() });
    await renderRoutes(runtime, ROUTES, '/settings/downloads');

    await press(/^Custom area/);

    expect(getMap().props.cameraRequest.center.lon).toBeCloseTo(138.71);
  });

  it('deletes an area after confirmation, and updates the total', async () => {
    await saveMapArea(runtime, { places: [summit] });
    await renderRoutes(runtime, ROUTES, '/settings/downloads');

    await press('Delete Around Yarigatake');
    expect(getAreas()).toHaveLength(1);
    await press('Delete');

    expect(await screen.findByText('No maps saved yet')).toBeOnTheScreen();
    expect(await screen.findByText('0 kB')).toBeOnTheScreen();
  });
});

describe('route editor', () => {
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
    await press('Yarigatake, 3,180 m');
    await press('Return the same way');

    expect(screen.getAllByText(/^at least /)).toHaveLength(2);
    expect(await getSavedNames()).toEqual([null, 'Yarigatake', null]);
  });

  it('traces a leg by taps, and asks before accepting a long straight end', async () => {
    const { getSavedRoute } = await openEditor();
    await fireMapEvent('longPress', buildCoordinate(800, 2000));
    await press('Trace 1 leg');

    await fireMapEvent('press', buildCoordinate(400, 2300));
    await press('Finish leg');
    expect(screen.getByText('The last 500 m is a straight line')).toBeOnTheScreen();
    await press('The trail is straight');

    expect(screen.getByLabelText(/^Elevation profile: 3\.0 km/)).toBeOnTheScreen();
    expect((await getSavedRoute()).path.some((point) => point.isUntracedFromPrev)).toBe(false);
  });

  it('saves a name, a kind, an overnight stop and a full-width leg time', async () => {
    const { getSavedRoute } = await openEditor();
    await press('Hut, 1,800 m');

    fireEvent.changeText(screen.getByLabelText('Name'), ' Spring ');
    fireEvent.changeText(screen.getByLabelText('Minutes from Trailhead'), '９５');
    await press('Water', 'radio');
    await press('Overnight stop', 'switch');
    await press('Close');

    expect((await getSavedRoute()).routePoints[1]).toMatchObject({
      name: 'Spring',
      kind: 'water',
      isOvernightStop: true,
      standardMinFromPrev: 95,
    });
  });

  it('keeps the sheet open with an error for a leg time that is not minutes', async () => {
    await openEditor();
    await press('Hut, 1,800 m');

    fireEvent.changeText(screen.getByLabelText('Minutes from Trailhead'), '1:30');
    await press('Done');

    expect(screen.getByText(/Enter whole minutes/)).toBeOnTheScreen();
  });

  it('reorders and removes points, and undoes both', async () => {
    const { getSavedNames, getSavedRoute } = await openEditor();
    await press('Hut, 1,800 m');
    await press('Move later');
    await press('Trailhead, 1,500 m');
    await press('Remove from the route');
    expect(await getSavedNames()).toEqual(['Summit', 'Hut']);

    await press('Undo');
    await press('Undo');

    expect(await getSavedRoute()).toEqual(buildRoute());
  });

  it('warns when an edit takes the finish past sunset and the descent time', async () => {
    const startAt = Date.parse('2027-10-10T15:00:00+09:00');
    await openEditor({ route: buildRoute(), startAt, plannedDescentAt: startAt + 2 * HOUR_MS });
    expect(screen.queryByText(/^Ends after/)).toBeNull();

    await press('Return the same way');
    await advanceTimers(1000);

    expect(screen.getAllByText('Ends after sunset')).not.toHaveLength(0);
    expect(screen.getAllByText('Ends after your descent time')).not.toHaveLength(0);
  });

  it('saves the last edit when the screen is left at once', async () => {
    const { getSavedNames } = await openEditor();

    await press('Return the same way');
    await press('Back');

    expect(await getSavedNames()).toHaveLength(5);
  });

  it('leaves on Done when the autosave starts while that save is running', async () => {
    const { router } = await openEditor();
    const { saveRoute } = runtime.plans;
    jest.spyOn(runtime.plans, 'saveRoute').mockImplementationOnce(async (planId, route) => {
      await new Promise((resolve) => setTimeout(resolve, 800));
      await saveRoute(planId, route);
    });
    await press('Return the same way');

    await press('Done');
    await advanceTimers(1000);

    expect(router.getPathname()).toBe('/');
  });

  it('keeps the edit and offers a retry when saving fails', async () => {
    const { getSavedNames } = await openEditor();
    jest.spyOn(runtime.plans, 'saveRoute').mockRejectedValueOnce(new Error('disk full'));
    await press('Return the same way');
    await advanceTimers(1000);

    await press('Try again');

    expect(await getSavedNames()).toHaveLength(5);
  });
});
