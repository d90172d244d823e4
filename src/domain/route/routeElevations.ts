import type { Coordinate } from '../geo/coordinate';
import type { Route } from './route';
import { recomputeRoute } from './routeLegs';

/** When true, the route's times leave out some or all of the climb. */
export function hasMissingElevations(route: Route): boolean {
  return route.path.some((point) => point.elevationM === null);
}

export function listMissingElevationCoordinates(route: Route): Coordinate[] {
  return route.path
    .filter((point) => point.elevationM === null)
    .map(({ lat, lon }) => ({ lat, lon }));
}

/**
 * Fills in the missing elevations and recomputes the leg times. `elevationsM` is in the order of
 * `listMissingElevationCoordinates(route)`, with null where the lookup has no data.
 */
export function applyElevations(route: Route, elevationsM: readonly (number | null)[]): Route {
  const missingCount = listMissingElevationCoordinates(route).length;
  if (elevationsM.length !== missingCount) {
    throw new RangeError(
      `elevationsM must have ${missingCount} elements, received ${elevationsM.length}`,
    );
  }
  let lookupIndex = 0;
  const path = route.path.map((point) =>
    point.elevationM === null
      ? { ...point, elevationM: elevationsM[lookupIndex++] ?? null }
      : point,
  );
  return recomputeRoute({ ...route, path });
}
