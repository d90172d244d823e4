import type { ClimbRoute } from '../climbs/climbSchemas';
import type { WatchedClimb } from './shareSchemas';
import { roundDegrees } from './trackSegments';

function keepEveryNth<Item>(items: Item[], step: number): Item[] {
  return items.filter((_, index) => index % step === 0 || index === items.length - 1);
}

function roundPathPoint(point: ClimbRoute['path'][number]) {
  const { lat, lon, elevationM, distanceM } = point;
  return {
    ...point,
    lat: roundDegrees(lat),
    lon: roundDegrees(lon),
    elevationM: elevationM && Math.round(elevationM),
    distanceM: Math.round(distanceM),
  };
}

/** Thins the route and the track to about `maxPointCount` points each, keeping their ends. */
export function limitGeometry(climb: WatchedClimb, maxPointCount: number): WatchedClimb {
  const { route, trackSegments } = climb;
  const trackPointCount = trackSegments.reduce(
    (count, segment) => count + segment.coordinates.length,
    0,
  );
  return {
    ...climb,
    route: route && {
      ...route,
      path: keepEveryNth(route.path, Math.ceil(route.path.length / maxPointCount)).map(
        roundPathPoint,
      ),
    },
    trackSegments: trackSegments.map((segment) => ({
      ...segment,
      coordinates: keepEveryNth(segment.coordinates, Math.ceil(trackPointCount / maxPointCount)),
    })),
  };
}
