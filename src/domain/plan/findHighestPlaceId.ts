import type { Route } from '../route/route';

/** Returns the id of the highest known place on the route, whose forecast stands for the plan. */
export function findHighestPlaceId(route: Route): string | null {
  const [highestPoint] = route.routePoints
    .filter((point) => point.placeId !== null)
    .sort((left, right) => (right.elevationM ?? 0) - (left.elevationM ?? 0));
  return highestPoint?.placeId ?? null;
}
