import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { BoundingBox } from '../../domain/geo/coordinate';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { PlacePoint } from '../../domain/place/placePoint';
import { HOUR_MS } from '../../domain/time/instant';
import { mergePlaces } from '../../lib/places/createPlaceCatalog';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

/** Rounds outwards to a grid, so that a small move of the camera asks for nothing new. */
function getQueryBounds(viewport: Viewport): BoundingBox {
  const [west, south, east, north] = getViewportBounds(viewport);
  const stepDeg = 2 ** (8 - Math.round(viewport.zoom));
  const roundDown = (valueDeg: number) => Math.floor(valueDeg / stepDeg) * stepDeg;
  return [roundDown(west), roundDown(south), roundDown(east) + stepDeg, roundDown(north) + stepDeg];
}

/** Returns the highest places around `viewport`. Saved ones never wait for the network. */
export function useViewportPlaces(viewport: Viewport, isEnabled: boolean): PlacePoint[] {
  const { places, mapAreas } = useRuntime();
  const isOnline = useIsOnline();
  const tileRevision = useStore(mapAreas.store, (state) => state.tileRevision);
  const bbox = getQueryBounds(viewport);
  const { data: savedPlaces } = useQuery({
    queryKey: ['places', 'saved', tileRevision, bbox],
    queryFn: () => places.listHighestSaved(bbox),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const { data: onlinePlaces } = useQuery({
    queryKey: ['places', 'server', bbox],
    queryFn: ({ signal }) => places.fetchHighest(bbox, signal),
    enabled: isEnabled && isOnline,
    placeholderData: keepPreviousData,
    staleTime: HOUR_MS,
  });
  return useMemo(
    () => (isEnabled ? mergePlaces(onlinePlaces ?? [], savedPlaces ?? []) : []),
    [isEnabled, onlinePlaces, savedPlaces],
  );
}
