import type { PlacePoint } from '../place/placePoint';
import { createRoute } from '../route/createRoute';
import type { Route } from '../route/route';
import { GpxError } from './gpxError';
import type { Gpx } from './parseGpx';

/** Creates the route of a parsed file. `places` are the known places around its points. */
export function createGpxRoute({ points, waypoints }: Gpx, places: PlacePoint[] = []): Route {
  const route = createRoute({ points, waypoints, places });
  if (!route) throw new GpxError('tooFewPoints');
  return route;
}
