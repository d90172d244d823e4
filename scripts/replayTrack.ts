import { findNearestProjection } from '../src/domain/geo/pathProjection';
import type { GpxPoint } from '../src/domain/gpx/parseGpx';
import { advanceNavigation } from '../src/domain/navigation/advanceNavigation';
import type { Fix } from '../src/domain/navigation/fix';
import { type NavigationAlert, startNavigation } from '../src/domain/navigation/navigationState';
import { getNavigationStatus } from '../src/domain/navigation/navigationStatus';
import type { Route } from '../src/domain/route/route';
import { formatIsoInstant } from '../src/domain/time/instant';

/** GPX has no accuracy in metres, so every point counts as a good fix. */
const ASSUMED_ACCURACY_M = 10;
const REPORTED_ALERTS: NavigationAlert[] = ['offRoute', 'backOnRoute', 'sunset', 'turnBack'];

export interface ReplayLine {
  at: string;
  progressFraction: number;
  distanceFromRouteM: number;
  paceFactor: number;
  finishEta: string;
  lateFinishEta: string;
  turnBackAt: string | null;
  alerts: NavigationAlert[];
}

/** Climbs `route` along the timed points of `track`, and returns a line for each accepted fix. */
export function replayTrack(route: Route, track: GpxPoint[]): ReplayLine[] {
  const fixes = track.flatMap(({ lat, lon, at, elevationM }): Fix[] =>
    at === null ? [] : [{ lat, lon, at, altitudeM: elevationM, accuracyM: ASSUMED_ACCURACY_M }],
  );
  if (!fixes[0]) throw new RangeError('track must have at least 1 point with a time, received 0');

  let state = startNavigation(fixes[0].at);
  return fixes.flatMap((fix) => {
    const result = advanceNavigation(route, state, fix);
    state = result.state;
    if (!result.isAccepted) return [];
    const { guidance, paceFactor } = getNavigationStatus(route, state, fix.at);
    if (!guidance) throw new RangeError('route must have at least 2 route points');
    const turnBackAt = guidance.daylight?.turnBackAt ?? null;
    return {
      at: formatIsoInstant(fix.at),
      progressFraction: Number(guidance.progressFraction.toFixed(4)),
      distanceFromRouteM: Number(
        findNearestProjection(route.path, fix).crossTrackDistanceM.toFixed(1),
      ),
      paceFactor: Number(paceFactor.toFixed(4)),
      finishEta: formatIsoInstant(guidance.finishEta),
      lateFinishEta: formatIsoInstant(guidance.lateFinishEta),
      turnBackAt: turnBackAt === null ? null : formatIsoInstant(turnBackAt),
      alerts: result.alerts.filter((alert) => REPORTED_ALERTS.includes(alert)),
    };
  });
}
