import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { Viewport } from '../../domain/map/viewport';
import {
  getTileDirectory,
  getTileUrlTemplate,
  getTileZoom,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type TileLayer,
} from '../../domain/tiles/tile';
import { MAX_TILE_UPSCALE_LEVEL_COUNT, type MapTileLayer } from '../../services/mapView';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

const MAX_CAMERA_ZOOM = 18;
/** A spot saved only below this zoom level is too coarse to walk by. */
const MIN_DETAILED_ZOOM = 14;

export type OfflineGap = 'notSaved' | 'onlyCoarse';

function getOfflineGap(savedZooms: number[], cameraZoom: number): OfflineGap | null {
  if (savedZooms.length === 0) return 'notSaved';
  const requiredZoom = Math.min(getTileZoom(cameraZoom), MIN_DETAILED_ZOOM);
  return Math.max(...savedZooms) < requiredZoom ? 'onlyCoarse' : null;
}

/** Chooses between saved and online tiles, and limits the zoom to what can be drawn. */
export function useTileLayers(viewport: Viewport, showsFootprints: boolean) {
  const { services, mapAreas } = useRuntime();
  const isOnline = useIsOnline();
  const tileRevision = useStore(mapAreas.store, (state) => state.tileRevision);
  const hasAreas = useStore(mapAreas.store, (state) => state.areas.length > 0);
  const isDownloading = useStore(mapAreas.store, (state) => state.progress !== null);
  const { data: coverage, isPending } = useQuery({
    queryKey: ['viewportCoverage', tileRevision, viewport],
    queryFn: () => mapAreas.getViewportCoverage(viewport),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function createLayer(layer: TileLayer, isSaved: boolean, isEnabled: boolean): MapTileLayer {
    return {
      id: `${layer}-${isSaved ? 'saved' : 'online'}`,
      urlTemplate: getTileUrlTemplate(services.api.baseUrl, layer),
      savedDirectory: isSaved ? getTileDirectory(layer) : null,
      maxNativeZoom: MAX_TILE_ZOOM,
      isEnabled,
    };
  }

  // The saved layer does not show a running download's tiles until `tileRevision` changes.
  const needsNetwork = isPending ? !hasAreas : !coverage?.isComplete || isDownloading;
  const offlineZooms = isOnline ? undefined : coverage?.centerZooms;
  const maxOfflineZoom = (offlineZooms?.at(-1) ?? Infinity) + MAX_TILE_UPSCALE_LEVEL_COUNT;
  return {
    tileLayers: [
      createLayer('base', true, true),
      createLayer('base', false, isOnline && needsNetwork),
      // Footprints change as records are published, so online ones are always requested. The saved
      // ones stay under them, because a weak signal can count as online and deliver nothing.
      createLayer('footprints', true, showsFootprints),
      createLayer('footprints', false, showsFootprints && isOnline),
    ],
    savedTileRevision: tileRevision,
    minZoom: offlineZooms?.[0] ?? MIN_TILE_ZOOM,
    maxZoom: Math.min(maxOfflineZoom, MAX_CAMERA_ZOOM),
    offlineGap: offlineZooms ? getOfflineGap(offlineZooms, viewport.zoom) : null,
  };
}
