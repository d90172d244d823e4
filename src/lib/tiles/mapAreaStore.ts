import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapArea } from '../../domain/tiles/mapArea';

export interface DownloadProgress extends Pick<MapArea, 'savedFileCount' | 'sizeBytes'> {
  areaId: string;
  /** Null until the rate is measured. */
  remainingMs: number | null;
}

export interface MapAreaState {
  /** Oldest first, without those being deleted. */
  areas: MapArea[];
  /** The running download. Other areas in the state `downloading` wait for it, or for a signal. */
  progress: DownloadProgress | null;
  /** Increases each time a download or a deletion ends. */
  tileRevision: number;
}

export type MapAreaStore = StoreApi<MapAreaState>;

export function createMapAreaStore(): MapAreaStore {
  return createStore<MapAreaState>(() => ({ areas: [], progress: null, tileRevision: 0 }));
}
