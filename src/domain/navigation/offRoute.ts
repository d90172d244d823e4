import type { Instant } from '../time/instant';

export const OFF_ROUTE_DISTANCE_M = 100;
export const ON_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_FIX_COUNT = 3;

export interface OffRouteState {
  /** To the nearest point of the whole route; null without a route or a fix. */
  distanceFromRouteM: number | null;
  consecutiveFixCount: number;
  /** The time of the fix that started the current episode, which also identifies it. */
  episodeStartedAt: Instant | null;
}

export const INITIAL_OFF_ROUTE_STATE: OffRouteState = {
  distanceFromRouteM: null,
  consecutiveFixCount: 0,
  episodeStartedAt: null,
};

/** An episode starts beyond 100 m and ends within 50 m, so the threshold itself raises nothing. */
export function updateOffRoute(
  state: OffRouteState,
  distanceFromRouteM: number,
  at: Instant,
): OffRouteState {
  if (distanceFromRouteM <= ON_ROUTE_DISTANCE_M) {
    return { ...INITIAL_OFF_ROUTE_STATE, distanceFromRouteM };
  }
  const consecutiveFixCount =
    distanceFromRouteM > OFF_ROUTE_DISTANCE_M ? state.consecutiveFixCount + 1 : 0;
  const episodeStartedAt =
    state.episodeStartedAt ?? (consecutiveFixCount >= OFF_ROUTE_FIX_COUNT ? at : null);
  return { distanceFromRouteM, consecutiveFixCount, episodeStartedAt };
}
