import type { Coordinate } from '../geo/coordinate';
import type { PlaceKind } from '../place/placePoint';

export const MAX_ROUTE_POINT_COUNT = 500;
/** Room for a 20,000-point file and the points that `createRoute` inserts. */
export const MAX_PATH_POINT_COUNT = 26_000;

export interface PathPoint extends Coordinate {
  /** Height above sea level; null until the elevation service has supplied it. */
  elevationM: number | null;
  /** True when the segment from the previous point follows no known path. It is drawn dashed. */
  isUntracedFromPrev?: boolean;
}

/** A point that ends one leg and starts the next. */
export interface RoutePoint extends Coordinate {
  /** The index of this point in `Route.routePoints`. */
  seq: number;
  /** The index of this point in `Route.path`. It increases with `seq`. */
  pathIndex: number;
  placeId: string | null;
  /** Null for an unnamed point, which is labelled by its elevation. */
  name: string | null;
  englishName: string | null;
  kind: PlaceKind | null;
  elevationM: number | null;
  /** The standard course time of the leg that ends here; 0 for the first point. */
  standardMinFromPrev: number;
  /** True when the user entered `standardMinFromPrev`, so it is not recomputed from the path. */
  isStandardMinOverwritten: boolean;
  isOvernightStop: boolean;
}

/**
 * Plain JSON, never mutated: derived figures are cached by object identity. `path` starts at the
 * first route point and ends at the last; a draft may be empty.
 */
export interface Route {
  routePoints: RoutePoint[];
  path: PathPoint[];
}
