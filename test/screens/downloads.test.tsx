import { fireEvent, screen } from '@testing-library/react-native';

import MapScreen from '../../app/(tabs)/index';
import DownloadAreaScreen from '../../app/map/download';
import DownloadsScreen from '../../app/settings/downloads';
import { buildPlace } from '../builders/buildPlace';
import { buildRoute, ORIGIN } from '../builders/buildRoute';
import { createActivePlan } from '../createActivePlan';
import { fireMapEvent, getMap } from '../mapActions';
import { renderRoutes } from '../renderRoutes';
import { ORIGIN_BOX, respondWithPlaces, saveMapArea } from '../saveMapArea';
import { pressControl } from '../screenActions';
import { startRuntime } from '../startRuntime';

const ROUTES = {
  '(tabs)/index': MapScreen,
  'map/download': DownloadAreaScreen,
  'settings/downloads': DownloadsScreen,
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

beforeEach(async () => {
  runtime = await startRuntime();
  services = runtime.services;
  respondWithPlaces(runtime, [summit]);
  services.api.respond('get /areas', { areas: [readyMadeArea] });
});

const getAreas = () => runtime.mapAreas.store.getState().areas;

it('saves a ready-made area at the chosen zoom levels', async () => {
  await renderRoutes(runtime, ROUTES, '/map/download');
  expect(await screen.findByText('10–16 · shows foot trails')).toBeOnTheScreen();

  await pressControl('Zoom level 14', 'checkbox');
  await pressControl('Download Kamikochi');

  expect(await screen.findByText(/MB · zoom 10–14 · saved 9 Oct/)).toBeOnTheScreen();
});

it('cancels a download', async () => {
  await renderRoutes(runtime, ROUTES, '/map/download');
  services.files.downloadPng.mockImplementation(() => new Promise(() => {}));
  await pressControl('Download Kamikochi');

  await pressControl('Cancel: Kamikochi');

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

  await pressControl(/^Retry/);

  expect(getAreas()[0].status).toBe('ready');
});

it('refuses a box of over 60,000 tiles before it starts', async () => {
  await renderRoutes(runtime, ROUTES, '/map/download');
  await pressControl('Draw a box', 'radio');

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
  await pressControl('Draw a box', 'radio');
  const initialCount = getTileCount();

  const corner = screen.getByTestId('box-corner-topLeft');
  fireEvent(corner, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } });
  fireEvent(corner, 'responderMove', { nativeEvent: { pageX: 300, pageY: 300 } });

  expect(getTileCount()).toBeLessThan(initialCount / 2);
});

it('shows a saved area on the Map tab', async () => {
  const bbox = [138.7, 35.35, 138.72, 35.37];
  await saveMapArea(runtime, { bbox });
  await createActivePlan(runtime, { route: buildRoute() });
  await renderRoutes(runtime, ROUTES, '/settings/downloads');

  await pressControl(/^Custom area/);

  expect(getMap().props.cameraRequest.center.lon).toBeCloseTo(138.71);
});

it('deletes an area after confirmation, and updates the total', async () => {
  await saveMapArea(runtime, { places: [summit] });
  await renderRoutes(runtime, ROUTES, '/settings/downloads');

  await pressControl('Delete Around Yarigatake');
  expect(getAreas()).toHaveLength(1);
  await pressControl('Delete');

  expect(await screen.findByText('No maps saved yet')).toBeOnTheScreen();
  expect(await screen.findByText('0 kB')).toBeOnTheScreen();
});
