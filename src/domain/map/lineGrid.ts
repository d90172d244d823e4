import type { Coordinate } from '../geo/coordinate';
import { getViewportBounds, type ScreenPoint, type Viewport } from './viewport';

const CELL_SIZE_PT = 8;

/** Returns a test of whether `line` passes within about 12 points of a point on the screen. */
export function createLineGrid(
  viewport: Viewport,
  line: Coordinate[],
): (point: ScreenPoint) => boolean {
  // Over one screen, degrees map to points linearly to within a cell.
  const [west, south, east, north] = getViewportBounds(viewport);
  const columnCount = viewport.width / CELL_SIZE_PT;
  const rowCount = viewport.height / CELL_SIZE_PT;
  const columnsPerDeg = columnCount / (east - west);
  const rowsPerDeg = rowCount / (north - south);
  const crossedCells = new Set<number>();
  // The stride leaves room for the neighbours of the first and last columns.
  const stride = Math.ceil(columnCount) + 2;

  function markSegment(from: Coordinate, to: Coordinate): void {
    const isOffScreen =
      (from.lon < west && to.lon < west) ||
      (from.lon > east && to.lon > east) ||
      (from.lat < south && to.lat < south) ||
      (from.lat > north && to.lat > north);
    if (isOffScreen) return;
    const columnSpan = (to.lon - from.lon) * columnsPerDeg;
    const rowSpan = (from.lat - to.lat) * rowsPerDeg;
    const stepCount = Math.ceil(Math.abs(columnSpan) + Math.abs(rowSpan));
    for (let step = 1; step <= stepCount; step++) {
      const column = (from.lon - west) * columnsPerDeg + (columnSpan * step) / stepCount;
      const row = (north - from.lat) * rowsPerDeg + (rowSpan * step) / stepCount;
      if (column >= 0 && column < columnCount) {
        crossedCells.add(Math.floor(row) * stride + Math.floor(column));
      }
    }
  }

  line.forEach((coordinate, index) => markSegment(line[index - 1] ?? coordinate, coordinate));
  const neighborOffsets = [-stride, 0, stride].flatMap((offset) => [
    offset - 1,
    offset,
    offset + 1,
  ]);
  return ({ x, y }) => {
    const cell = Math.floor(y / CELL_SIZE_PT) * stride + Math.floor(x / CELL_SIZE_PT);
    return neighborOffsets.some((offset) => crossedCells.has(cell + offset));
  };
}
