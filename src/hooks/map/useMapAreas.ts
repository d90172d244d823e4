import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { MapArea } from '../../domain/tiles/mapArea';
import { TILE_LAYERS } from '../../domain/tiles/tile';
import type { StorageUsage } from '../../lib/tiles/createSavedTiles';
import { useRuntime } from '../useRuntime';
import { useTileSource } from './useTileSource';

const STORAGE_REFRESH_INTERVAL_MS = 2000;

export interface AreaProgress {
  isRunning: boolean;
  fraction: number;
  sizeBytes: number;
  remainingMs: number | null;
}

/** Returns the saved, failed and queued areas, oldest first. */
export function useMapAreas(): MapArea[] {
  return useStore(useRuntime().mapAreas.store, (state) => state.areas);
}

export function useAreaProgress(area: MapArea | undefined): AreaProgress {
  const progress = useStore(useRuntime().mapAreas.store, (state) =>
    state.progress?.areaId === area?.id ? state.progress : null,
  );
  const savedFileCount = Math.max(area?.savedFileCount ?? 0, progress?.savedFileCount ?? 0);
  return {
    isRunning: progress !== null,
    fraction: area ? savedFileCount / (area.tileCount * TILE_LAYERS.length) : 0,
    sizeBytes: Math.max(area?.sizeBytes ?? 0, progress?.sizeBytes ?? 0),
    remainingMs: progress?.remainingMs ?? null,
  };
}

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const { mapAreas } = useRuntime();
  const tileRevision = useStore(mapAreas.store, (state) => state.tileRevision);
  const isDownloading = useStore(mapAreas.store, (state) => state.progress !== null);
  return useQuery({
    queryKey: ['mapStorage', tileRevision],
    refetchInterval: isDownloading && STORAGE_REFRESH_INTERVAL_MS,
    queryFn: mapAreas.getStorageUsage,
    placeholderData: keepPreviousData,
  });
}

/** Returns the expected size of all layers of one tile. */
export function useMeanTileSizeBytes(): number {
  const { meanTileBytes } = useTileSource();
  return useStorageUsage().data?.meanTileSizeBytes ?? meanTileBytes;
}
