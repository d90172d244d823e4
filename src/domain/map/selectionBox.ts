import type { BoundingBox } from '../geo/coordinate';
import type { Rectangle } from './labelLayout';
import {
  projectToScreen,
  unprojectFromScreen,
  type ScreenPoint,
  type Size,
  type Viewport,
} from './viewport';

const MIN_BOX_SIDE_PT = 48;
/** Keeps a corner's handle inside the map. */
const MAP_EDGE_MARGIN_PT = 14;
const DEFAULT_MARGIN_FRACTION = 0.18;

export const CORNERS = ['topLeft', 'topRight', 'bottomLeft', 'bottomRight'] as const;

export type Corner = (typeof CORNERS)[number];

export function createDefaultBox({ width, height }: Size): Rectangle {
  const [x, y] = [width * DEFAULT_MARGIN_FRACTION, height * DEFAULT_MARGIN_FRACTION];
  return { x, y, width: width - 2 * x, height: height - 2 * y };
}

export function getCornerPoint({ x, y, width, height }: Rectangle, corner: Corner): ScreenPoint {
  return {
    x: corner.endsWith('Left') ? x : x + width,
    y: corner.startsWith('top') ? y : y + height,
  };
}

/** Moves one end of an interval, and returns its new start and length. */
function dragEdge(start: number, length: number, isStart: boolean, offset: number, limit: number) {
  const end = start + length;
  if (isStart) {
    const newStart = Math.min(Math.max(start + offset, MAP_EDGE_MARGIN_PT), end - MIN_BOX_SIDE_PT);
    return [newStart, end - newStart] as const;
  }
  const newEnd = Math.min(end + offset, limit - MAP_EDGE_MARGIN_PT);
  return [start, Math.max(newEnd - start, MIN_BOX_SIDE_PT)] as const;
}

export function dragCorner(
  box: Rectangle,
  corner: Corner,
  offset: ScreenPoint,
  mapSize: Size,
): Rectangle {
  const [x, width] = dragEdge(box.x, box.width, corner.endsWith('Left'), offset.x, mapSize.width);
  const [y, height] = dragEdge(
    box.y,
    box.height,
    corner.startsWith('top'),
    offset.y,
    mapSize.height,
  );
  return { x, y, width, height };
}

export function convertToBounds(viewport: Viewport, box: Rectangle): BoundingBox {
  const northWest = unprojectFromScreen(viewport, getCornerPoint(box, 'topLeft'));
  const southEast = unprojectFromScreen(viewport, getCornerPoint(box, 'bottomRight'));
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function convertToBox(
  viewport: Viewport,
  [west, south, east, north]: BoundingBox,
): Rectangle {
  const topLeft = projectToScreen(viewport, { lat: north, lon: west });
  const bottomRight = projectToScreen(viewport, { lat: south, lon: east });
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}
