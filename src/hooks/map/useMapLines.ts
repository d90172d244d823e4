import { useMemo, useState } from 'react';

import { mapColors } from '../../constants/map';
import { colors } from '../../constants/theme';
import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import { createTrackChunker, splitPathIntoRuns } from '../../domain/map/lineGeometry';
import type { PathPoint, Route } from '../../domain/route/route';
import type { MapLine } from '../../services/mapView';

const ROUTE_WIDTH_PT = 4.5;
const SECONDARY_WIDTH_PT = 3.5;
const OUTLINE_WIDTH_PT = 2;

export interface MapLineOptions {
  route?: Route | null;
  /** These first legs of `route` are drawn in a muted colour. */
  completedLegCount?: number;
  /** Drawn thinner, under `route`. */
  otherRoutes?: Route[];
  /** The recorded track. Appending to it redraws only its end. */
  track?: Coordinate[];
  outlines?: BoundingBox[];
}

function createPathLines(id: string, path: PathPoint[], color: string, widthPt: number): MapLine[] {
  return splitPathIntoRuns(path).map(({ coordinates, isUntraced }, index) => ({
    id: `${id}-${index}`,
    coordinates,
    color,
    widthPt,
    casingColor: mapColors.halo,
    isDashed: isUntraced,
  }));
}

function createRouteLines({ path, routePoints }: Route, completedLegCount: number): MapLine[] {
  const splitIndex = routePoints[completedLegCount]?.pathIndex ?? path.length;
  const walkedPath = path.slice(0, splitIndex + 1);
  return [
    ...createPathLines('walked', walkedPath, mapColors.walkedRoute, ROUTE_WIDTH_PT),
    ...createPathLines('route', path.slice(splitIndex), colors.plannedRoute, ROUTE_WIDTH_PT),
  ];
}

function createOutline([west, south, east, north]: BoundingBox, index: number): MapLine {
  const northWest = { lat: north, lon: west };
  return {
    id: `outline-${index}`,
    coordinates: [
      northWest,
      { lat: north, lon: east },
      { lat: south, lon: east },
      { lat: south, lon: west },
      northWest,
    ],
    color: mapColors.areaOutline,
    widthPt: OUTLINE_WIDTH_PT,
    casingColor: mapColors.halo,
    isDashed: false,
  };
}

/** Returns the lines to draw, bottom first. Each keeps its identity until its own input changes. */
export function useMapLines(options: MapLineOptions): MapLine[] {
  const { route, completedLegCount = 0, otherRoutes, track, outlines } = options;
  const [splitTrack] = useState(createTrackChunker);

  const backgroundLines = useMemo(
    () => [
      ...(outlines ?? []).map(createOutline),
      ...(otherRoutes ?? []).flatMap(({ path }, index) =>
        createPathLines(`other-${index}`, path, mapColors.otherRoute, SECONDARY_WIDTH_PT),
      ),
    ],
    [outlines, otherRoutes],
  );
  const routeLines = useMemo(
    () => (route ? createRouteLines(route, completedLegCount) : []),
    [route, completedLegCount],
  );

  return useMemo(() => {
    const trackLines = splitTrack(track ?? []).map((coordinates, index) => ({
      id: `track-${index}`,
      coordinates,
      color: colors.track,
      widthPt: SECONDARY_WIDTH_PT,
      casingColor: mapColors.halo,
      isDashed: false,
    }));
    return [...backgroundLines, ...routeLines, ...trackLines];
  }, [backgroundLines, routeLines, splitTrack, track]);
}
