import type { Route } from '../route/route';
import { getActiveRoute } from './activeRoute';
import { advanceProgress } from './advanceProgress';
import { getElapsedMs } from './climbClock';
import type { NavigationState } from './navigationState';
import { INITIAL_OFF_ROUTE_STATE } from './offRoute';
import { createRouteProgress, getPaceTotals } from './routeProgress';

/** Switches from `previousRoute` to `nextRoute`, keeping the clock, the totals and the pace. */
export function changeRoute(
  previousRoute: Route | null,
  nextRoute: Route | null,
  state: NavigationState,
): NavigationState {
  const { clock, lastFix } = state;
  const pace = getPaceTotals(getActiveRoute(previousRoute, state), state.progress);
  const changedState: NavigationState = {
    ...state,
    progress: createRouteProgress(pace),
    turnBack: null,
    offRoute: INITIAL_OFF_ROUTE_STATE,
  };
  const activeRoute = getActiveRoute(nextRoute, changedState);
  if (!activeRoute || !lastFix) return changedState;
  const elapsedMs = getElapsedMs(clock, lastFix.at);
  const progress = advanceProgress(activeRoute, changedState.progress, lastFix, elapsedMs);
  return { ...changedState, progress };
}
