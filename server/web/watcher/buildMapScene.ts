import type { ClimbRoute } from '../../src/modules/climbs/climbSchemas';
import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import { isSameJapanDay } from '../common/format';
import type { LatLon, MapLine, MapScene } from '../common/mapScene';
import { isNamed } from './routeLocation';
import { isPositionStale } from './watcherStatus';

/** Splits the path where it changes between traced and untraced. */
function buildRouteLines(path: ClimbRoute['path']): MapLine[] {
  const lines: MapLine[] = [];
  path.forEach(({ lat, lon, isUntracedFromPrev = false }, index) => {
    const previous = path[index - 1];
    if (!previous) return;
    const line = lines.at(-1);
    if (line?.isUncertain === isUntracedFromPrev) {
      line.coordinates.push([lat, lon]);
    } else {
      const coordinates: LatLon[] = [
        [previous.lat, previous.lon],
        [lat, lon],
      ];
      lines.push({ kind: 'route', isUncertain: isUntracedFromPrev, coordinates });
    }
  });
  return lines;
}

export function buildMapScene(climb: WatchedClimb, now: number): MapScene {
  const { route, position, trackSegments } = climb;
  const trackLines = trackSegments.map(({ endedAt, isGap, coordinates }): MapLine => ({
    kind: isSameJapanDay(endedAt, now) ? 'track' : 'earlierTrack',
    isUncertain: isGap,
    coordinates,
  }));
  return {
    lines: [...buildRouteLines(route?.path ?? []), ...trackLines],
    pins: route?.points.filter(isNamed) ?? [],
    position: position && { ...position, isStale: isPositionStale(position, now) },
  };
}
