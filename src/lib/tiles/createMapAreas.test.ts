import { buildPlace } from '../../../test/builders/buildPlace';
import { buildRoute } from '../../../test/builders/buildRoute';
import { createApiError } from '../../../test/fakes/createFakeApi';
import {
  ORIGIN_BOX,
  respondWithPlaces,
  saveMapArea,
  SMALL_ZOOM_RANGE,
} from '../../../test/saveMapArea';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { FULL_ZOOM_RANGE } from '../../domain/tiles/mapArea';
import { DAY_MS } from '../../domain/time/instant';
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

async function waitForRetries() {
  await jest.advanceTimersByTimeAsync(30_000);
  await runtime.mapAreas.waitUntilIdle();
}

async function downloadLargeBox() {
  await runtime.mapAreas.downloadBox(LARGE_BOX, FULL_ZOOM_RANGE);
  await waitForRetries();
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

  it('downloads again the tiles that were saved over 90 days ago', async () => {
    await saveMapArea(runtime);
    runtime.services.clock.advance(91 * DAY_MS);
    files.downloadPng.mockClear();

    await saveMapArea(runtime, { bbox: LARGE_BOX });

    expect(files.downloadPng).toHaveBeenCalledTimes(getStoredPaths().length);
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

  it('keeps one area for a box that is downloaded twice', async () => {
    await runtime.mapAreas.downloadBox(ORIGIN_BOX, SMALL_ZOOM_RANGE);
    await runtime.mapAreas.downloadBox(ORIGIN_BOX, SMALL_ZOOM_RANGE);
    await runtime.mapAreas.waitUntilIdle();

    expect(getAreas()).toMatchObject([{ status: 'ready' }]);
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

  it('clears the lowStorage failure once a retry has started and is cancelled', async () => {
    const restoreDownloads = interceptDownloads(() => (files.freeSpaceBytes = 499e6));
    await downloadLargeBox();
    restoreDownloads();
    files.freeSpaceBytes = 32e9;
    runtime.services.connectivity.setOnline(false);

    await runtime.mapAreas.retryDownload(getAreas()[0].id);
    await runtime.mapAreas.cancelDownload(getAreas()[0].id);

    expect(getAreas()).toMatchObject([{ status: 'failed', failure: 'incomplete' }]);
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

  it('aborts each attempt after one batch when the server is down', async () => {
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
    await waitForRetries();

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
    await waitForRetries();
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

  it('finishes after a restart a deletion that was interrupted', async () => {
    const area = await saveMapArea(runtime, { bbox: LARGE_BOX, zoomRange: FULL_ZOOM_RANGE });
    jest.spyOn(files, 'deleteFiles').mockImplementationOnce(() => new Promise(() => {}));
    await runtime.mapAreas.deleteArea(area.id);
    await jest.advanceTimersByTimeAsync(1);

    runtime = await restartRuntime(runtime);
    await runtime.mapAreas.waitUntilIdle();

    expect(getStoredPaths()).toEqual([]);
  });
});
