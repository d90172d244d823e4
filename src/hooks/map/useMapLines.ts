import { useMemo, useState } from 'react';

import { mapColors } from '../../constants/map';
import { colors } from '../../constants/theme';
import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import {
  createChunkSimplifier,
  splitRouteIntoRuns,
  splitTrackIntoChunks,
  type PathRun,
} from '../../domain/map/lineGeometry';
import type { Route } from '../../domain/route/route';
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

function createLines(id: string, runs: PathRun[], color: string, widthPt: number): MapLine[] {
  return runs.map(({ coordinates, isUntraced }, index) => ({
    id: `${id}-${index}`,
    coordinates,
    color,
    widthPt,
    casingColor: mapColors.halo,
    isDashed: isUntraced,
  }));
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

/**
 * Returns the lines to draw, bottom first, and the simplified route for labels to avoid. A line
 * keeps its coordinates' identity until its own input changes.
 */
export function useMapLines(options: MapLineOptions): {
  lines: MapLine[];
  routeLine: Coordinate[];
} {
  const { route, completedLegCount = 0, otherRoutes, track, outlines } = options;
  const [simplifyWalkedLegs] = useState(createChunkSimplifier);
  const [simplifyRemainingLegs] = useState(createChunkSimplifier);
  const [simplifyTrack] = useState(createChunkSimplifier);

  const backgroundLines = useMemo(
    () => [
      ...(outlines ?? []).map(createOutline),
      ...(otherRoutes ?? []).flatMap((otherRoute, index) => {
        const runs = splitRouteIntoRuns(otherRoute, createChunkSimplifier());
        return createLines(`other-${index}`, runs, mapColors.otherRoute, SECONDARY_WIDTH_PT);
      }),
    ],
    [outlines, otherRoutes],
  );

  const routeLines = useMemo(() => {
    if (!route) return [];
    const walked = splitRouteIntoRuns(route, simplifyWalkedLegs, { toSeq: completedLegCount });
    const remaining = splitRouteIntoRuns(route, simplifyRemainingLegs, {
      fromSeq: completedLegCount,
    });
    return [
      ...createLines('walked', walked, mapColors.walkedRoute, ROUTE_WIDTH_PT),
      ...createLines('route', remaining, colors.plannedRoute, ROUTE_WIDTH_PT),
    ];
  }, [route, completedLegCount, simplifyWalkedLegs, simplifyRemainingLegs]);

  const lines = useMemo(() => {
    const chunks = simplifyTrack(splitTrackIntoChunks(track ?? []));
    const runs = chunks.map((coordinates) => ({ coordinates, isUntraced: false }));
    const trackLines = createLines('track', runs, colors.track, SECONDARY_WIDTH_PT);
    return [...backgroundLines, ...routeLines, ...trackLines];
  }, [backgroundLines, routeLines, simplifyTrack, track]);

  const routeLine = useMemo(() => routeLines.flatMap((line) => line.coordinates), [routeLines]);
  return { lines, routeLine };
}
