import { pointToTileFraction, tileToBBOX } from '@mapbox/tilebelt';

import type { BoundingBox, Coordinate } from '../geo/coordinate';

export const TILE_SIZE_PT = 256;

const EQUATOR_LENGTH_M = 40_075_017;

/** A north-up Web Mercator camera. At `zoom` z the world is `256 * 2^z` points wide. */
export interface Camera {
  center: Coordinate;
  zoom: number;
}

/** Screen dimensions in points. */
export interface Size {
  width: number;
  height: number;
}

/** A position in points, from the top left corner. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The margins of the map that other views cover, in points. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport extends Camera, Size {}

export function projectToWorld({ lat, lon }: Coordinate, zoom: number): ScreenPoint {
  const [x, y] = pointToTileFraction(lon, lat, 0);
  const worldSizePt = TILE_SIZE_PT * 2 ** zoom;
  return { x: x * worldSizePt, y: y * worldSizePt };
}

function unprojectFromWorld({ x, y }: ScreenPoint, zoom: number): Coordinate {
  const [lon, , , lat] = tileToBBOX([x / TILE_SIZE_PT, y / TILE_SIZE_PT, zoom]);
  return { lat, lon };
}

/** Returns `projectToScreen` for many coordinates in one viewport. */
export function createScreenProjection(viewport: Viewport) {
  const center = projectToWorld(viewport.center, viewport.zoom);
  return (coordinate: Coordinate): ScreenPoint => {
    const point = projectToWorld(coordinate, viewport.zoom);
    return {
      x: point.x - center.x + viewport.width / 2,
      y: point.y - center.y + viewport.height / 2,
    };
  };
}

export function projectToScreen(viewport: Viewport, coordinate: Coordinate): ScreenPoint {
  return createScreenProjection(viewport)(coordinate);
}

export function unprojectFromScreen(viewport: Viewport, point: ScreenPoint): Coordinate {
  const center = projectToWorld(viewport.center, viewport.zoom);
  return unprojectFromWorld(
    { x: center.x + point.x - viewport.width / 2, y: center.y + point.y - viewport.height / 2 },
    viewport.zoom,
  );
}

/** Returns the ground that `viewport` shows, extended by `marginPt` on every side. */
export function getViewportBounds(viewport: Viewport, marginPt = 0): BoundingBox {
  const northWest = unprojectFromScreen(viewport, { x: -marginPt, y: -marginPt });
  const southEast = unprojectFromScreen(viewport, {
    x: viewport.width + marginPt,
    y: viewport.height + marginPt,
  });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function calculateMetersPerPoint({ center, zoom }: Camera): number {
  return (EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180)) / (TILE_SIZE_PT * 2 ** zoom);
}

/** Returns the camera that shows `target.center` in the middle of the area inside `insets`. */
export function offsetCamera(target: Camera, insets: Insets): Camera {
  const { x, y } = projectToWorld(target.center, target.zoom);
  const center = unprojectFromWorld(
    { x: x + (insets.right - insets.left) / 2, y: y + (insets.bottom - insets.top) / 2 },
    target.zoom,
  );
  return { center, zoom: target.zoom };
}

/** Returns the closest camera that shows all of `bounds` in `size`. A point gives infinite zoom. */
export function fitCamera([west, south, east, north]: BoundingBox, size: Size): Camera {
  const northWest = projectToWorld({ lat: north, lon: west }, 0);
  const southEast = projectToWorld({ lat: south, lon: east }, 0);
  const scale = Math.min(
    Math.max(size.width, 1) / (southEast.x - northWest.x),
    Math.max(size.height, 1) / (southEast.y - northWest.y),
  );
  const middle = { x: (northWest.x + southEast.x) / 2, y: (northWest.y + southEast.y) / 2 };
  return { center: unprojectFromWorld(middle, 0), zoom: Math.log2(scale) };
}
