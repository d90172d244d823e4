import type { Route } from '../route/route';
import { getActiveRoute } from './activeRoute';
import { advanceProgress } from './advanceProgress';
import type { NavigationState } from './navigationState';
import { INITIAL_OFF_ROUTE_STATE } from './offRoute';
import { createRouteProgress, getPaceTotals } from './routeProgress';

/** Switches from `previousRoute` to `nextRoute`, keeping the clock, the totals and the pace. */
export function changeRoute(
  previousRoute: Route | null,
  nextRoute: Route | null,
  state: NavigationState,
): NavigationState {
  const pace = getPaceTotals(getActiveRoute(previousRoute, state), state.progress);
  const changedState: NavigationState = {
    ...state,
    progress: createRouteProgress(pace),
    turnBack: null,
    offRoute: INITIAL_OFF_ROUTE_STATE,
  };
  const activeRoute = getActiveRoute(nextRoute, changedState);
  if (!activeRoute || !state.lastFix) return changedState;
  return { ...changedState, progress: advanceProgress(activeRoute, changedState, state.lastFix) };
}
