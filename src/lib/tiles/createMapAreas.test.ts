import { buildPlace } from '../../../test/builders/buildPlace';
import { buildCoordinate, buildRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { createApiError } from '../../../test/fakes/createFakeApi';
import {
  ORIGIN_BOX,
  respondWithPlaces,
  saveMapArea,
  SMALL_ZOOM_RANGE,
} from '../../../test/saveMapArea';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { FULL_ZOOM_RANGE } from '../../domain/tiles/mapArea';
import { DOWNLOAD_CONCURRENCY } from './downloadAreaTiles';

const LARGE_BOX = [137.6, 36.22, 137.68, 36.28];
const READY_MADE_AREA = {
  id: 'kamikochi',
  name: '上高地',
  englishName: 'Kamikochi',
  bbox: ORIGIN_BOX,
};

let runtime;
let files;

const getAreas = () => runtime.mapAreas.store.getState().areas;
const getStoredPaths = () => [...files.sizesByPath.keys()].sort();

/** Runs `effect` in each download, with the number of downloads so far and the path. */
function interceptDownloads(effect) {
  const downloadPng = files.downloadPng.getMockImplementation();
  files.downloadPng.mockImplementation(async (url, path) => {
    await effect(files.downloadPng.mock.calls.length, path);
    return downloadPng(url, path);
  });
  return () => files.downloadPng.mockImplementation(downloadPng);
}

function failDownloadsOf(failingPathPrefix) {
  return interceptDownloads((count, path) => {
    if (path.startsWith(failingPathPrefix)) throw new Error('HTTP 503');
  });
}

async function waitThroughRetries() {
  await jest.advanceTimersByTimeAsync(30_000);
  await runtime.mapAreas.waitUntilIdle();
}

async function downloadLargeBox() {
  await runtime.mapAreas.downloadBox(LARGE_BOX, FULL_ZOOM_RANGE);
  await waitThroughRetries();
}

beforeEach(async () => {
  runtime = await startRuntime();
  files = runtime.services.files;
  respondWithPlaces(runtime, []);
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.useRealTimers());

describe('downloading', () => {
  it('saves both layers of every tile where the native map reads them', async () => {
    const area = await saveMapArea(runtime, { zoomRange: { minZoom: 10, maxZoom: 10 } });

    expect(area).toMatchObject({ status: 'ready', tileCount: 1, sizeBytes: 200_000 });
    expect(files.downloadPng.mock.calls).toEqual([
      ['https://shirube.test/tiles/10/903/401.png', 'tiles/base/10/903/401'],
      ['https://shirube.test/footprints/10/903/401.png', 'tiles/footprints/10/903/401'],
    ]);
  });

  it('keeps a bounded number of requests in flight', async () => {
    interceptDownloads(() => new Promise(() => {}));

    await runtime.mapAreas.downloadBox(LARGE_BOX, FULL_ZOOM_RANGE);
    await jest.advanceTimersByTimeAsync(1);

    expect(files.downloadPng).toHaveBeenCalledTimes(DOWNLOAD_CONCURRENCY);
  });

  it('estimates the time left from the measured rate', async () => {
    const reports = [];
    runtime.mapAreas.store.subscribe(({ progress }) => reports.push(progress));
    interceptDownloads(() => runtime.services.clock.advance(100));

    await downloadLargeBox();

    const { remainingMs, savedFileCount } = reports.find((report) => report?.savedFileCount === 96);
    expect(remainingMs).toBe((2 * getAreas()[0].tileCount - savedFileCount) * 100);
  });

  it('does not download a tile that another area has saved', async () => {
    await saveMapArea(runtime);

    await saveMapArea(runtime, { bbox: LARGE_BOX });

    expect(files.downloadPng).toHaveBeenCalledTimes(files.sizesByPath.size);
  });

  it('names a box after its highest place', async () => {
    const places = [buildPlace({ id: 'hut', name: '小屋', elevationM: 1500 }), buildPlace()];

    const area = await saveMapArea(runtime, { places });

    expect(area).toMatchObject({ name: '槍ヶ岳', englishName: 'Yarigatake' });
  });

  it('queues one download for a double tap', async () => {
    runtime.services.connectivity.setOnline(false);

    await Promise.all([
      runtime.mapAreas.downloadRoute('plan', buildRoute()),
      runtime.mapAreas.downloadRoute('plan', buildRoute()),
    ]);

    expect(getAreas()).toHaveLength(1);
  });

  it('replaces a ready-made area with one that has both zoom ranges', async () => {
    await runtime.mapAreas.downloadReadyMadeArea(READY_MADE_AREA, SMALL_ZOOM_RANGE);
    await runtime.mapAreas.waitUntilIdle();

    await runtime.mapAreas.downloadReadyMadeArea(READY_MADE_AREA, { minZoom: 15, maxZoom: 16 });
    await runtime.mapAreas.waitUntilIdle();

    expect(getAreas()).toEqual([expect.objectContaining({ ...FULL_ZOOM_RANGE, status: 'ready' })]);
    expect(files.sizesByPath.size).toBe(2 * getAreas()[0].tileCount);
  });
});

describe('limits', () => {
  it.each([
    ['tooManyTiles', [136, 35, 139, 37]],
    ['outsideJapan', [7, 45, 7.1, 45.1]],
  ])('refuses a box for the reason %s, and stores nothing', async (reason, bbox) => {
    await expect(runtime.mapAreas.downloadBox(bbox, FULL_ZOOM_RANGE)).rejects.toMatchObject({
      reason,
    });

    expect(getAreas()).toEqual([]);
  });

  it('refuses to start with under 500 MB free', async () => {
    files.freeSpaceBytes = 499e6;

    await expect(saveMapArea(runtime)).rejects.toMatchObject({ reason: 'lowStorage' });
  });

  it('stops when free space falls under 500 MB, and keeps what was saved', async () => {
    interceptDownloads((count) => count === 10 && (files.freeSpaceBytes = 499e6));

    await downloadLargeBox();

    expect(getAreas()[0]).toMatchObject({ status: 'failed', failure: 'lowStorage' });
    expect(getAreas()[0].savedFileCount).toBe(files.sizesByPath.size);
  });
});

describe('failures', () => {
  it('downloads a failed tile again', async () => {
    interceptDownloads((count, path) => {
      if (count < 20 && path === 'tiles/base/10/903/401') throw new Error('timeout');
    });

    await downloadLargeBox();

    expect(getAreas()[0].status).toBe('ready');
    expect(getStoredPaths()).toContain('tiles/base/10/903/401');
  });

  it('skips a tile that keeps failing, saves the rest, and marks the area failed', async () => {
    failDownloadsOf('tiles/base/10/');

    await downloadLargeBox();

    const [area] = getAreas();
    expect(area).toMatchObject({ status: 'failed', failure: 'incomplete' });
    expect(area.savedFileCount).toBe(2 * area.tileCount - 1);
  });

  it('gives up after one batch an attempt when the server is down', async () => {
    failDownloadsOf('tiles/');

    await downloadLargeBox();

    expect(files.downloadPng).toHaveBeenCalledTimes(3 * 96);
  });

  it('marks the area failed when its places cannot be saved', async () => {
    runtime.services.api.respond('get /places', createApiError(500, 'internal_error'));

    await downloadLargeBox();

    expect(getAreas()[0].status).toBe('failed');
  });

  it('fetches only the missing files on a retry', async () => {
    const restoreDownloads = failDownloadsOf('tiles/base/10/');
    await downloadLargeBox();
    restoreDownloads();
    files.downloadPng.mockClear();

    await runtime.mapAreas.retryDownload(getAreas()[0].id);
    await runtime.mapAreas.waitUntilIdle();

    expect(getAreas()[0]).toMatchObject({ status: 'ready', failure: null });
    expect(files.downloadPng).toHaveBeenCalledTimes(1);
  });

  it('waits without failing while offline, and resumes on reconnecting', async () => {
    const { connectivity } = runtime.services;
    interceptDownloads(
      (count) => count === 104 && connectivity.isOnline() && connectivity.setOnline(false),
    );
    await downloadLargeBox();
    expect(getAreas()[0].status).toBe('downloading');

    connectivity.setOnline(true);
    await waitThroughRetries();

    expect(getAreas()[0].status).toBe('ready');
  });

  it('resumes after a restart, without repeating the finished batches', async () => {
    const restoreDownloads = interceptDownloads((count) => count > 200 && new Promise(() => {}));
    await runtime.mapAreas.downloadBox(LARGE_BOX, FULL_ZOOM_RANGE);
    await jest.advanceTimersByTimeAsync(1);
    restoreDownloads();
    files.downloadPng.mockClear();

    runtime = await restartRuntime(runtime);
    await runtime.mapAreas.waitUntilIdle();

    expect(getAreas()[0].status).toBe('ready');
    expect(files.downloadPng).toHaveBeenCalledTimes(2 * getAreas()[0].tileCount - 192);
  });
});

describe('cancelling and deleting', () => {
  it('removes a cancelled area with its files', async () => {
    interceptDownloads(
      (count) => count === 104 && runtime.mapAreas.cancelDownload(getAreas()[0].id),
    );

    await downloadLargeBox();

    expect(getAreas()).toEqual([]);
    expect(getStoredPaths()).toEqual([]);
  });

  it('keeps the tiles of a failed route when its second download is cancelled', async () => {
    failDownloadsOf('tiles/base/10/');
    await runtime.mapAreas.downloadRoute('plan', buildRoute());
    await waitThroughRetries();
    const savedPaths = getStoredPaths();
    runtime.services.connectivity.setOnline(false);
    await runtime.mapAreas.downloadRoute('plan', buildRoute());

    await runtime.mapAreas.cancelDownload(getAreas()[0].id);
    await runtime.mapAreas.waitUntilIdle();

    expect(getAreas()).toEqual([expect.objectContaining({ status: 'failed' })]);
    expect(getStoredPaths()).toEqual(savedPaths);
  });

  it('keeps the tiles that another area needs', async () => {
    await saveMapArea(runtime);
    const sharedPaths = getStoredPaths();
    const largeArea = await saveMapArea(runtime, { bbox: LARGE_BOX });

    await runtime.mapAreas.deleteArea(largeArea.id);
    await runtime.mapAreas.waitUntilIdle();

    expect(getStoredPaths()).toEqual(sharedPaths);
    expect((await runtime.mapAreas.getStorageUsage()).usedBytes).toBe(sharedPaths.length * 100_000);
  });

  it('finishes after a restart a deletion that was cut off', async () => {
    const area = await saveMapArea(runtime, { bbox: LARGE_BOX, zoomRange: FULL_ZOOM_RANGE });
    jest.spyOn(files, 'deleteFiles').mockImplementationOnce(() => new Promise(() => {}));
    await runtime.mapAreas.deleteArea(area.id);
    await jest.advanceTimersByTimeAsync(1);

    runtime = await restartRuntime(runtime);
    await runtime.mapAreas.waitUntilIdle();

    expect(getStoredPaths()).toEqual([]);
  });
});

describe('coverage', () => {
  const viewport = { center: ORIGIN, zoom: 14, width: 200, height: 200 };

  it('covers a route after its download, but not once it is extended past the corridor', async () => {
    await runtime.mapAreas.downloadRoute('plan', buildRoute());
    await runtime.mapAreas.waitUntilIdle();

    expect(await runtime.mapAreas.isRouteSaved(buildRoute())).toBe(true);
    expect(await runtime.mapAreas.isRouteSaved(buildRoute([{}, { northM: 6000 }]))).toBe(false);
  });

  it('does not count zoom levels that show no trails as covering a route', async () => {
    await saveMapArea(runtime, { bbox: LARGE_BOX });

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

    expect(getStoredPaths()).toContain(tile.path);
    expect(await runtime.mapAreas.listSavedTiles(buildCoordinate(9000, 0), 100, 14)).toEqual([]);
  });
});

describe('places', () => {
  const kamikochi = buildPlace({
    id: 'kamikochi',
    name: '上高地',
    reading: 'かみこうち',
    englishName: null,
    elevationM: 1505,
  });

  it.each([
    ['槍ヶ岳', 'yarigatake'],
    ['槍ケ岳', 'yarigatake'],
    ['槍が岳', 'yarigatake'],
    ['やりがたけ', 'yarigatake'],
    ['ﾔﾘ', 'yarigatake'],
    ['Mt. Yari', 'yarigatake'],
    ['ｙａｒｉ', 'yarigatake'],
    ['Kamikōchi', 'kamikochi'],
    ['kamikouchi', 'kamikochi'],
  ])('finds a saved place by "%s"', async (text, expectedId) => {
    await saveMapArea(runtime, { places: [buildPlace(), kamikochi] });

    expect((await runtime.places.searchSaved(text)).map(({ id }) => id)).toEqual([expectedId]);
  });

  it.each(['%', '_', "' OR 1=1 --", ' '])('finds nothing for "%s"', async (text) => {
    await saveMapArea(runtime, { places: [buildPlace()] });

    expect(await runtime.places.searchSaved(text)).toEqual([]);
  });

  it('saves every place of an area that holds more than one response', async () => {
    const places = Array.from({ length: 700 }, (_, index) =>
      buildPlace({ id: String(index), eastM: index - 350, northM: (index % 100) * 10 - 500 }),
    );
    await saveMapArea(runtime, { places });
    runtime.services.connectivity.setOnline(false);

    const path = [buildCoordinate(-900, -900), buildCoordinate(900, 900)];
    expect(await runtime.places.findNearPath(path)).toHaveLength(700);
  });

  it('uses saved places for a path when the server fails', async () => {
    await saveMapArea(runtime, { places: [buildPlace()] });
    runtime.services.api.respond('get /places', createApiError(500, 'internal_error'));

    expect(await runtime.places.findNearPath(buildRoute().path)).toEqual([buildPlace()]);
  });

  it('keeps a place until the last area that holds it is deleted', async () => {
    const first = await saveMapArea(runtime, { places: [buildPlace()] });
    const second = await saveMapArea(runtime, { places: [buildPlace()] });
    runtime.services.connectivity.setOnline(false);

    await runtime.mapAreas.deleteArea(first.id);
    await runtime.mapAreas.waitUntilIdle();
    expect(await runtime.places.getById('yarigatake')).toEqual(buildPlace());

    await runtime.mapAreas.deleteArea(second.id);
    await runtime.mapAreas.waitUntilIdle();
    expect(await runtime.places.getById('yarigatake')).toBeNull();
  });
});
