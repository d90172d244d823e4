import { offsetCoordinate } from '../../src/domain/geo/geometry';
import { subdivideSegment } from '../../src/domain/route/path';
import { recomputeRoute } from '../../src/domain/route/routeLegs';
import { createRoutePoint } from '../../src/domain/route/routePoint';

/** Kamikochi. Test positions are given in metres east and north of it. */
export const ORIGIN = { lat: 36.25, lon: 137.637 };

export function buildCoordinate(eastM = 0, northM = 0) {
  return offsetCoordinate(ORIGIN, eastM, northM);
}

/** Returns straight lines through `vertices` ({ eastM, northM, elevationM }), 25 m a segment. */
export function buildPath(vertices) {
  const points = vertices.map(({ eastM, northM, elevationM = 1500 }) => ({
    ...buildCoordinate(eastM, northM),
    elevationM,
  }));
  return points.flatMap((point, index) =>
    index === 0 ? [point] : subdivideSegment(points[index - 1], point, 25),
  );
}

const DEFAULT_VERTICES = [
  { northM: 0, elevationM: 1500, name: '登山口', englishName: 'Trailhead', kind: 'trailhead' },
  { northM: 1000, elevationM: 1800, name: '山小屋', englishName: 'Hut', kind: 'hut', min: 60 },
  { northM: 2000, elevationM: 2000, name: '山頂', englishName: 'Summit', kind: 'summit', min: 40 },
];

/**
 * Returns a route with a route point at each vertex: { eastM, northM, elevationM, min } and any
 * RoutePoint field. `min` overwrites the leg's standard time. The default route runs north:
 * Trailhead, 1 km and 60 min to Hut, 1 km and 40 min to Summit.
 */
export function buildRoute(vertices = DEFAULT_VERTICES) {
  const routePoints = vertices.map(({ eastM, northM, min, ...fields }, index) =>
    createRoutePoint(buildPath(vertices.slice(0, index + 1)).length - 1, {
      standardMinFromPrev: min ?? 0,
      isStandardMinOverwritten: min !== undefined,
      ...fields,
    }),
  );
  return recomputeRoute({ path: buildPath(vertices), routePoints });
}

/** The default route and back: legs of 60, 40, 30 and 45 min. */
export function buildOutAndBackRoute() {
  const [trailhead, hut, summit] = DEFAULT_VERTICES;
  return buildRoute([trailhead, hut, summit, { ...hut, min: 30 }, { ...trailhead, min: 45 }]);
}

/** The out-and-back route with a night at the hut on the way up. */
export function buildTwoDayRoute() {
  const route = buildOutAndBackRoute();
  const routePoints = route.routePoints.map((point) => ({
    ...point,
    isOvernightStop: point.seq === 1,
  }));
  return { ...route, routePoints };
}

/** A level 4 km square, clockwise from its south-west corner: four legs of 30 min. */
export function buildLoopRoute() {
  return buildRoute([
    {},
    { northM: 1000, min: 30 },
    { northM: 1000, eastM: 1000, min: 30 },
    { eastM: 1000, min: 30 },
    { min: 30 },
  ]);
}

/** A level line northwards, with a route point each kilometre and legs of `legMin`. */
export function buildStraightRoute(legCount = 4, legMin = 30) {
  return buildRoute(
    Array.from({ length: legCount + 1 }, (_, index) => ({ northM: index * 1000, min: legMin })),
  );
}
