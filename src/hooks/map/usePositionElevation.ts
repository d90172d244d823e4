import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { findNearestProjection } from '../../domain/geo/pathProjection';
import type { Fix } from '../../domain/navigation/fix';
import { getPathPointAtDistance } from '../../domain/route/path';
import type { Route } from '../../domain/route/route';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';

const MAX_ROUTE_DISTANCE_M = 30;
/** About 10 m, the resolution of the elevation model. */
const LOOKUP_DECIMAL_COUNT = 4;

function getRouteElevationM(fix: Fix, route: Route | null): number | null {
  if (!route?.path.length) return null;
  const { crossTrackDistanceM, alongTrackDistanceM } = findNearestProjection(route.path, fix);
  if (crossTrackDistanceM > MAX_ROUTE_DISTANCE_M) return null;
  return getPathPointAtDistance(route.path, alongTrackDistanceM).elevationM;
}

/**
 * Returns the elevation from the route, else from the server, else from the GPS. GPS altitude comes
 * last because it can be measured from the ellipsoid, 30-45 m away from sea level in Japan.
 */
export function usePositionElevation(
  fix: Fix,
  route: Route | null,
): { elevationM: number; isFromGps: boolean } | null {
  const { api } = useRuntime().services;
  const routeElevationM = getRouteElevationM(fix, route);
  const shouldLookUp = useIsOnline() && routeElevationM === null;
  const coordinate = {
    lat: Number(fix.lat.toFixed(LOOKUP_DECIMAL_COUNT)),
    lon: Number(fix.lon.toFixed(LOOKUP_DECIMAL_COUNT)),
  };
  const { data } = useQuery({
    queryKey: ['elevation', coordinate],
    queryFn: () => api.request('post', '/elevations', { body: { coordinates: [coordinate] } }),
    enabled: shouldLookUp,
    placeholderData: shouldLookUp ? keepPreviousData : undefined,
    staleTime: Infinity,
  });

  const elevationM = routeElevationM ?? data?.elevationsM[0] ?? null;
  if (elevationM !== null) return { elevationM, isFromGps: false };
  return fix.altitudeM === null ? null : { elevationM: fix.altitudeM, isFromGps: true };
}
