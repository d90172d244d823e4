import { buildCoordinate, buildRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { respondWithPlaces, saveMapArea } from '../../../test/saveMapArea';
import { startRuntime } from '../../../test/startRuntime';

let runtime;

beforeEach(async () => {
  runtime = await startRuntime();
  respondWithPlaces(runtime, []);
});

const viewport = { center: ORIGIN, zoom: 14, width: 200, height: 200 };

it('covers a route after its download, but not once it is extended past the corridor', async () => {
  await runtime.mapAreas.downloadRoute('plan', buildRoute());
  await runtime.mapAreas.waitUntilIdle();

  expect(await runtime.mapAreas.isRouteSaved(buildRoute())).toBe(true);
  expect(await runtime.mapAreas.isRouteSaved(buildRoute([{}, { northM: 6000 }]))).toBe(false);
});

it('does not count zoom levels that show no trails as covering a route', async () => {
  await saveMapArea(runtime, { bbox: [137.6, 36.22, 137.68, 36.28] });

  expect(await runtime.mapAreas.isRouteSaved(buildRoute())).toBe(false);
});

it('reports a viewport inside an area as complete only at a saved zoom level', async () => {
  await saveMapArea(runtime);

  expect(await runtime.mapAreas.getViewportCoverage(viewport)).toEqual({
    isComplete: true,
    centerZooms: [10, 11, 12, 13, 14],
  });
  expect(await runtime.mapAreas.getViewportCoverage({ ...viewport, zoom: 16 })).toMatchObject({
    isComplete: false,
  });
});

it('lists the saved tiles near a position, and none far from an area', async () => {
  await saveMapArea(runtime);

  const [tile] = await runtime.mapAreas.listSavedTiles(ORIGIN, 100, 14);

  expect([...runtime.services.files.sizesByPath.keys()]).toContain(tile.path);
  expect(await runtime.mapAreas.listSavedTiles(buildCoordinate(9000, 0), 100, 14)).toEqual([]);
});
