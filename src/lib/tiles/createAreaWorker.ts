import { completeMapArea, failMapArea, listMapAreas } from '../../db/mapAreaRepository';
import type { MapArea } from '../../domain/tiles/mapArea';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import { deleteAreaFiles } from './deleteAreaFiles';
import { downloadArea } from './downloadArea';
import type { DownloadDependencies } from './downloadDependencies';
import type { MapAreaStore } from './mapAreaStore';

/**
 * Carries out the deletions and downloads that the database asks for, one at a time, so that a
 * tile is never deleted while another area is saving it.
 */
export function createAreaWorker(dependencies: DownloadDependencies, store: MapAreaStore) {
  const { services, database } = dependencies;
  let abortController = new AbortController();

  /** Updates the store, and returns every area including those being deleted. */
  async function loadAreas(): Promise<MapArea[]> {
    const areas = await listMapAreas(database);
    store.setState({ areas: areas.filter(({ status }) => status !== 'deleting') });
    return areas;
  }

  async function runDownload(area: MapArea, signal: AbortSignal): Promise<void> {
    const { id: areaId, savedFileCount, sizeBytes } = area;
    store.setState({ progress: { areaId, savedFileCount, sizeBytes, remainingMs: null } });
    const outcome = await downloadArea(dependencies, {
      area,
      signal,
      onProgress: (progress) => store.setState({ progress }),
    }).catch((error: unknown) => {
      console.error(`Downloading area ${areaId} failed`, error);
      return 'incomplete' as const;
    });
    if (outcome === 'complete') {
      await database.runTransaction((transaction) =>
        completeMapArea(transaction, area, services.clock.now()),
      );
    } else if (outcome !== 'interrupted') {
      await failMapArea(database, areaId, outcome);
    }
  }

  /** Returns false when there is nothing to do. */
  async function runNextJob(): Promise<boolean> {
    // Taken before the read, so that a cancellation which the read misses still aborts the job.
    const { signal } = abortController;
    const areas = await loadAreas();
    const areaToDelete = areas.find(({ status }) => status === 'deleting');
    const areaToDownload = areas.find(({ status }) => status === 'downloading');
    if (areaToDelete) await deleteAreaFiles(dependencies, areaToDelete.id);
    else if (areaToDownload && services.connectivity.isOnline()) {
      await runDownload(areaToDownload, signal);
    } else return false;
    return true;
  }

  const processAreas = createCoalescedTask(async () => {
    try {
      while (await runNextJob()) {
        await loadAreas();
        store.setState(({ tileRevision }) => ({ tileRevision: tileRevision + 1, progress: null }));
      }
    } finally {
      store.setState({ progress: null });
    }
  });

  function requestRun(): void {
    runInBackground('Processing map areas', processAreas());
  }

  /** Stops the running download, which resumes if it is still the next job. */
  function interrupt(): void {
    abortController.abort();
    abortController = new AbortController();
    requestRun();
  }

  return { loadAreas, requestRun, interrupt, waitUntilIdle: processAreas };
}
