import { sampleEvenly } from '../../geo/sampleEvenly';
import type { ClimbRoute } from '../climbs/climbSchemas';
import type { WatchedClimb } from './shareSchemas';
import { roundDegrees } from './trackSegments';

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
      path: sampleEvenly(route.path, maxPointCount).map(roundPathPoint),
    },
    trackSegments: trackSegments.map((segment) => ({
      ...segment,
      coordinates: sampleEvenly(segment.coordinates, maxPointCount, trackPointCount),
    })),
  };
}
