import { listMapAreaSpans, nameMapAreaAfterHighestPlace } from '../../db/mapAreaRepository';
import type { MapArea } from '../../domain/tiles/mapArea';
import { TILE_LAYERS } from '../../domain/tiles/tile';
import { SECOND_MS } from '../../domain/time/instant';
import { calculateBackoffMs } from '../../domain/upload/backoff';
import { downloadAreaTiles, type DownloadOutcome, type TileTotals } from './downloadAreaTiles';
import type { DownloadDependencies } from './downloadDependencies';
import type { DownloadProgress } from './mapAreaStore';

const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 10 * SECOND_MS;
const MIN_RATE_SAMPLE_MS = 2 * SECOND_MS;

interface AreaDownload {
  area: MapArea;
  signal: AbortSignal;
  onProgress(progress: DownloadProgress): void;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    setTimeout(resolve, signal.aborted ? 0 : delayMs);
    signal.addEventListener('abort', () => resolve());
  });
}

/** Saves an area's places and tiles, and tries again for whatever is still missing. */
export async function downloadArea(
  dependencies: DownloadDependencies,
  { area, signal, onProgress }: AreaDownload,
): Promise<DownloadOutcome> {
  const { services, database, places } = dependencies;
  const spans = await listMapAreaSpans(database, area.id);
  let arePlacesSaved = false;

  async function savePlaces(): Promise<boolean> {
    try {
      await places.saveAreaPlaces(area.id, area.bbox, signal);
      await nameMapAreaAfterHighestPlace(database, area.id);
      return true;
    } catch (error) {
      if (!signal.aborted) console.warn(`Saving the places of area ${area.id} failed`, error);
      return false;
    }
  }

  function downloadTiles(): Promise<DownloadOutcome> {
    const startedAt = services.clock.now();
    function reportProgress({ savedFileCount, sizeBytes, downloadedFileCount }: TileTotals): void {
      const elapsedMs = services.clock.now() - startedAt;
      const remainingFileCount = area.tileCount * TILE_LAYERS.length - savedFileCount;
      const remainingMs = (remainingFileCount * elapsedMs) / downloadedFileCount;
      onProgress({
        areaId: area.id,
        savedFileCount,
        sizeBytes,
        remainingMs: elapsedMs < MIN_RATE_SAMPLE_MS ? null : remainingMs,
      });
    }
    return downloadAreaTiles(dependencies, {
      areaId: area.id,
      spans,
      signal,
      onProgress: reportProgress,
    });
  }

  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    if (attemptIndex > 0) {
      const delayMs = calculateBackoffMs(attemptIndex - 1, MAX_RETRY_DELAY_MS, Math.random());
      await waitUnlessAborted(delayMs, signal);
    }
    if (signal.aborted) return 'interrupted';
    arePlacesSaved ||= await savePlaces();
    const outcome = await downloadTiles();
    const isRetryable = outcome === 'incomplete' || (outcome === 'complete' && !arePlacesSaved);
    if (!isRetryable) return outcome;
  }
  return 'incomplete';
}
