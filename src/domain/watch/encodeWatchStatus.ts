import type { ClimbSnapshot } from '../climb/climbEvent';
import type { Coordinate } from '../geo/coordinate';
import { simplifyPath } from '../geo/simplifyPath';
import { getNavigationStatus } from '../navigation/navigationStatus';
import type { RoutePoint } from '../route/route';
import type { Instant } from '../time/instant';
import { encodeCoordinate, WATCH_PROTOCOL_VERSION, type WatchStatus } from './watchMessages';

const TRACK_TOLERANCE_M = 8;

export interface WatchStatusSource extends ClimbSnapshot {
  recentTrack: Coordinate[];
  now: Instant;
  formatPointName(routePoint: RoutePoint): string;
}

export function encodeWatchStatus(source: WatchStatusSource): WatchStatus {
  const { climb, lastFix, recentTrack, now, formatPointName } = source;
  const status = getNavigationStatus(climb.route, climb.navigation, now);
  // A finished status stays on the watch, so it carries no position.
  const isOpen = climb.state !== 'finished';
  const { nextPoint = null, offRoute = null, arrival = null } = (isOpen && status.guidance) || {};
  const fix = isOpen ? lastFix : null;
  return {
    version: WATCH_PROTOCOL_VERSION,
    climbId: climb.id,
    sentAt: now,
    phase: climb.state,
    position: fix && {
      coordinate: encodeCoordinate(fix),
      accuracyM: Math.round(fix.accuracyM),
      at: fix.at,
    },
    recentTrack: isOpen ? simplifyPath(recentTrack, TRACK_TOLERANCE_M).map(encodeCoordinate) : [],
    nextPoint: nextPoint && {
      name: formatPointName(nextPoint.routePoint),
      coordinate: encodeCoordinate(nextPoint.routePoint),
      eta: nextPoint.eta,
      distanceM: Math.round(nextPoint.distanceM),
    },
    hasArrived: arrival !== null,
    offRoute: offRoute && {
      episodeId: `${climb.id}:${offRoute.episodeId}`,
      distanceM: Math.round(offRoute.distanceM),
    },
    elapsedMs: status.elapsedMs,
    distanceM: Math.round(status.distanceM),
    ascentM: Math.round(status.ascentM),
  };
}
