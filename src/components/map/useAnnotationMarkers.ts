import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../../domain/geo/coordinate';
import type { LabelSurface } from '../../domain/map/labelLayout';
import { layOutAnnotations } from '../../domain/map/mapAnnotations';
import type { PlacePoint } from '../../domain/place/placePoint';
import type { Route, RoutePoint } from '../../domain/route/route';
import { useViewportPlaces } from '../../hooks/map/useViewportPlaces';
import type { MapMarker } from '../../services/mapView';
import { createAnnotationMarker } from './createAnnotationMarker';
import {
  createArrivalBubble,
  createCourseTimeBubbles,
  createPlacePin,
  createRoutePointPin,
} from './createAnnotations';

export interface AnnotationOptions {
  route?: Route | null;
  otherRoutes?: Route[];
  showsCourseTimes?: boolean;
  /** Bubbles beside the route points with these `seq` values, in order of priority. */
  arrivalTimes?: { seq: number; text: string }[];
  showsPlaces?: boolean;
  selectedPlace?: PlacePoint | null;
  selectedSeq?: number | null;
  onPlacePress?(place: PlacePoint): void;
  onRoutePointPress?(point: RoutePoint): void;
}

type RankedPoint = RoutePoint | PlacePoint;

function rankPoint(point: RankedPoint, routeEnds: (RankedPoint | undefined)[]): number {
  if (point.kind === 'summit') return 0;
  if (routeEnds.includes(point)) return 1;
  if (point.kind === 'hut' || point.kind === 'trailhead') return 2;
  return point.name === null ? 4 : 3;
}

/** Puts summits first, then the route's ends, and higher points before lower ones. */
function sortByPriority<Point extends RankedPoint>(
  points: Point[],
  routeEnds: (Point | undefined)[] = [],
): Point[] {
  return [...points].sort(
    (a, b) =>
      rankPoint(a, routeEnds) - rankPoint(b, routeEnds) ||
      (b.elevationM ?? 0) - (a.elevationM ?? 0),
  );
}

/** Returns the pins, labels and bubbles that fit in `surface` without overlapping. */
export function useAnnotationMarkers(
  surface: LabelSurface,
  routeLine: Coordinate[],
  options: AnnotationOptions,
): MapMarker[] {
  const { route, otherRoutes, showsCourseTimes, arrivalTimes, selectedPlace, selectedSeq } =
    options;
  const { onPlacePress, onRoutePointPress } = options;
  const { t } = useTranslation();
  const places = useViewportPlaces(surface.viewport, options.showsPlaces ?? false);

  const routeAnnotations = useMemo(() => {
    const points = route?.routePoints ?? [];
    const pins = sortByPriority(points, [points[0], points.at(-1)])
      .map((point) => ({
        isNamed: point.name !== null,
        pin: createRoutePointPin(point, point.seq === selectedSeq, onRoutePointPress),
      }))
      .sort((a, b) => Number(b.pin.isSelected) - Number(a.pin.isSelected));
    const arrivals = (arrivalTimes ?? []).flatMap(({ seq, text }) =>
      points[seq] ? [createArrivalBubble(points[seq], text, t)] : [],
    );
    const timedRoutes = showsCourseTimes ? [route, ...(otherRoutes ?? [])] : [];
    const courseTimes = timedRoutes.flatMap((timedRoute, index) =>
      timedRoute ? createCourseTimeBubbles(timedRoute, index, t) : [],
    );
    const namedPins = pins.filter(({ isNamed }) => isNamed).map(({ pin }) => pin);
    const unnamedPins = pins.filter(({ isNamed }) => !isNamed).map(({ pin }) => pin);
    return [...arrivals, ...namedPins, ...courseTimes, ...unnamedPins];
  }, [route, otherRoutes, showsCourseTimes, arrivalTimes, selectedSeq, onRoutePointPress, t]);

  return useMemo(() => {
    const routePlaceIds = new Set(route?.routePoints.map(({ placeId }) => placeId));
    const otherPlaces = places.filter(
      ({ id }) => !routePlaceIds.has(id) && id !== selectedPlace?.id,
    );
    const groups = [
      selectedPlace ? [createPlacePin(selectedPlace, true, onPlacePress)] : [],
      routeAnnotations,
      ...sortByPriority(otherPlaces).map((place) => [createPlacePin(place, false, onPlacePress)]),
    ];
    return layOutAnnotations(surface, groups, routeLine).map(createAnnotationMarker);
  }, [surface, routeLine, route, routeAnnotations, places, selectedPlace, onPlacePress]);
}
