import { randomUUID } from 'expo-crypto';

import {
  cancelMapArea,
  insertMapArea,
  listMapAreas,
  markMapAreaForDeletion,
  requeueMapArea,
  type NewMapArea,
} from '../../db/mapAreaRepository';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import type { BoundingBox } from '../../domain/geo/coordinate';
import type { Route } from '../../domain/route/route';
import {
  DownloadRefusedError,
  FULL_ZOOM_RANGE,
  MAX_AREA_TILE_COUNT,
  MIN_FREE_SPACE_BYTES,
  ROUTE_CORRIDOR_RADIUS_M,
  type ReadyMadeArea,
} from '../../domain/tiles/mapArea';
import {
  countTiles,
  listBoxSpans,
  listCorridorSpans,
  type TileSpan,
} from '../../domain/tiles/tileSpans';
import { mergeZoomRanges, type ZoomRange } from '../../domain/tiles/zoomRange';
import type { PlaceCatalog } from '../places/createPlaceCatalog';
import type { Core } from '../runtime/core';
import { watchForeground } from '../runtime/watchForeground';
import { createAreaWorker } from './createAreaWorker';
import { createSavedTiles } from './createSavedTiles';
import { createMapAreaStore } from './mapAreaStore';

const UNNAMED = { name: null, englishName: null };

export type MapAreas = ReturnType<typeof createMapAreas>;

/**
 * The saved maps. Each `download…` function resolves once the area is queued, and rejects with a
 * DownloadRefusedError when it exceeds a limit. The queue survives a restart and a lost signal.
 */
export function createMapAreas(dependencies: Core & { places: PlaceCatalog }) {
  const { services, database } = dependencies;
  const store = createMapAreaStore();
  const worker = createAreaWorker(dependencies, store);

  async function assertFreeSpace(): Promise<void> {
    const freeBytes = await services.files.getFreeSpaceBytes();
    if (freeBytes >= MIN_FREE_SPACE_BYTES) return;
    throw new DownloadRefusedError(
      'lowStorage',
      `freeBytes must be at least ${MIN_FREE_SPACE_BYTES}, received ${freeBytes}`,
    );
  }

  async function enqueueArea(area: Omit<NewMapArea, 'id' | 'tileCount'>, spans: TileSpan[]) {
    const tileCount = countTiles(spans);
    if (tileCount === 0) {
      throw new DownloadRefusedError('outsideJapan', `bbox ${area.bbox} has no tile in Japan`);
    }
    if (tileCount > MAX_AREA_TILE_COUNT) {
      throw new DownloadRefusedError(
        'tooManyTiles',
        `tileCount must be at most ${MAX_AREA_TILE_COUNT}, received ${tileCount}`,
      );
    }
    await assertFreeSpace();
    await database.runTransaction(async (transaction) => {
      const isQueued = (await listMapAreas(transaction)).some(
        ({ sourceId, status }) => sourceId === area.sourceId && status === 'downloading',
      );
      if (isQueued) return;
      await insertMapArea(transaction, { ...area, id: randomUUID(), tileCount }, spans);
    });
    await worker.loadAreas();
    worker.requestRun();
  }

  /** Keeps the zoom levels of an earlier download of the same area. */
  function downloadReadyMadeArea(source: ReadyMadeArea, requestedRange: ZoomRange): Promise<void> {
    const { id: sourceId, name, englishName, bbox } = source;
    const zoomRange = store
      .getState()
      .areas.filter((area) => area.sourceId === sourceId)
      .reduce(mergeZoomRanges, requestedRange);
    return enqueueArea(
      { kind: 'readyMade', sourceId, name, englishName, bbox, ...zoomRange },
      listBoxSpans(bbox, zoomRange),
    );
  }

  function downloadBox(bbox: BoundingBox, zoomRange: ZoomRange): Promise<void> {
    const sourceId = [...bbox, zoomRange.minZoom, zoomRange.maxZoom].join();
    return enqueueArea(
      { kind: 'custom', sourceId, ...UNNAMED, bbox, ...zoomRange },
      listBoxSpans(bbox, zoomRange),
    );
  }

  /** The plan's earlier download stays until this one is complete. */
  async function downloadRoute(planId: string, { path }: Route): Promise<void> {
    const bbox = expandBoundingBox(getBoundingBox(path), ROUTE_CORRIDOR_RADIUS_M);
    await enqueueArea(
      { kind: 'route', sourceId: planId, ...UNNAMED, bbox, ...FULL_ZOOM_RANGE },
      listCorridorSpans(path, ROUTE_CORRIDOR_RADIUS_M, FULL_ZOOM_RANGE),
    );
  }

  async function retryDownload(areaId: string): Promise<void> {
    await assertFreeSpace();
    await requeueMapArea(database, areaId);
    await worker.loadAreas();
    worker.requestRun();
  }

  async function cancelDownload(areaId: string): Promise<void> {
    await cancelMapArea(database, areaId);
    worker.interrupt();
    await worker.loadAreas();
  }

  async function deleteArea(areaId: string): Promise<void> {
    await markMapAreaForDeletion(database, areaId);
    worker.interrupt();
    await worker.loadAreas();
  }

  async function start(): Promise<void> {
    await worker.loadAreas();
    services.connectivity.watch(worker.interrupt);
    watchForeground(worker.requestRun);
    worker.requestRun();
  }

  return {
    ...createSavedTiles(dependencies),
    store,
    start,
    downloadReadyMadeArea,
    downloadBox,
    downloadRoute,
    retryDownload,
    cancelDownload,
    deleteArea,
    /** Resolves when no download or deletion can make further progress. */
    waitUntilIdle: worker.waitUntilIdle,
  };
}
