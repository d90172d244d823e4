import { getActiveRoute } from '../navigation/activeRoute';
import type { RouteProgress } from '../navigation/routeProgress';
import type { Route } from '../route/route';
import type { Climb, Passage } from './climb';

function listRoutePassages(route: Route | null, { passingTimes }: RouteProgress): Passage[] {
  return (route?.routePoints ?? []).flatMap((routePoint) => {
    const at = passingTimes[routePoint.seq] ?? null;
    return at === null ? [] : [{ routePoint, at }];
  });
}

/** Returns the route points reached, in order, over every route that the climb has followed. */
export function listPassages({ route, navigation, earlierPassages }: Climb): Passage[] {
  const passages = listRoutePassages(getActiveRoute(route, navigation), navigation.progress);
  if (!navigation.turnBack) return [...earlierPassages, ...passages];
  return [
    ...earlierPassages,
    ...listRoutePassages(route, navigation.turnBack.plannedProgress),
    // The way back starts at the turn, which is not a point of the plan.
    ...passages.filter(({ routePoint }) => routePoint.seq > 0),
  ];
}
