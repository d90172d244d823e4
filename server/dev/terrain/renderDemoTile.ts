import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { contours } from 'd3-contour';
import sharp from 'sharp';

import { TILE_SIZE_PX, type TileCoordinate } from '../../src/providers/tiles/tileProvider';
import { DEMO_STREAMS, DEMO_TRAILS } from './demoArea';
import { type PlanePoint, projectToPlane, WORLD_WIDTH_M } from './projection';
import { sampleElevation } from './sampleElevation';

/** Samples beyond each edge of the tile, so that shading and contours continue across tiles. */
const MARGIN_SAMPLE_COUNT = 3;
const ROWS_PER_YIELD = 16;
const LOWLAND_COLOR = [205, 228, 190];
const FOREST_LIMIT_COLOR = [234, 236, 208];
const SUMMIT_COLOR = [248, 240, 236];
const STREAM_LINES = DEMO_STREAMS.map((line) => line.map(projectToPlane));
const TRAIL_LINES = DEMO_TRAILS.map((line) => line.map(projectToPlane));

interface ElevationGrid {
  /** Row-major; each value is sampled at the centre of its cell. */
  elevationsM: number[];
  size: number;
  cellSizePx: number;
  cellSizeM: number;
  /** The north-west corner of the tile. */
  origin: PlanePoint;
}

export async function renderDemoTile(tile: TileCoordinate): Promise<Buffer> {
  const grid = await sampleGrid(tile);
  const marginPx = MARGIN_SAMPLE_COUNT * grid.cellSizePx;
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" fill="none" stroke-linejoin="round">
    ${drawContours(grid, tile.z)}
    <path d="${drawLines(STREAM_LINES, grid)}" stroke="#62a9d8" stroke-width="${tile.z >= 13 ? 1.8 : 1}"/>
    <path d="${drawLines(tile.z >= 12 ? TRAIL_LINES : [], grid)}" stroke="#3a3a36" stroke-width="1.1" stroke-dasharray="4 3"/>
  </svg>`;
  return sharp(shadeRelief(grid), { raw: { width: grid.size, height: grid.size, channels: 3 } })
    .resize(grid.size * grid.cellSizePx)
    .extract({ left: marginPx, top: marginPx, width: TILE_SIZE_PX, height: TILE_SIZE_PX })
    .composite([{ input: Buffer.from(overlay) }])
    .png({ compressionLevel: 3 })
    .toBuffer();
}

async function sampleGrid({ z, x, y }: TileCoordinate): Promise<ElevationGrid> {
  const tileSizeM = WORLD_WIDTH_M / 2 ** z;
  const cellSizePx = z >= 15 ? 4 : 2;
  const cellSizeM = (tileSizeM / TILE_SIZE_PX) * cellSizePx;
  const size = TILE_SIZE_PX / cellSizePx + 2 * MARGIN_SAMPLE_COUNT;
  const origin = { x: x * tileSizeM, y: y * tileSizeM };
  const getOffsetM = (index: number) => (index - MARGIN_SAMPLE_COUNT + 0.5) * cellSizeM;
  const elevationsM = [];
  for (let row = 0; row < size; row++) {
    if (row % ROWS_PER_YIELD === 0) await yieldToEventLoop();
    for (let column = 0; column < size; column++) {
      elevationsM.push(
        sampleElevation(origin.x + getOffsetM(column), origin.y + getOffsetM(row), cellSizeM),
      );
    }
  }
  return { elevationsM, size, cellSizePx, cellSizeM, origin };
}

/** Returns RGB pixels, tinted by elevation and lit from the north-west. */
function shadeRelief({ elevationsM, size, cellSizeM }: ElevationGrid): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(size * size * 3);
  elevationsM.forEach((elevationM, index) => {
    const northWestM = elevationsM[index - size - 1] ?? elevationM;
    const southEastM = elevationsM[index + size + 1] ?? elevationM;
    const slope = (southEastM - northWestM) / (2 * Math.SQRT2 * cellSizeM);
    const brightness = Math.min(1.04, Math.max(0.76, 0.95 + 0.19 * slope));
    const [fromColor, toColor, ratio] =
      elevationM < 2200
        ? [LOWLAND_COLOR, FOREST_LIMIT_COLOR, Math.max(0, (elevationM - 1000) / 1200)]
        : [FOREST_LIMIT_COLOR, SUMMIT_COLOR, Math.min(1, (elevationM - 2200) / 900)];
    fromColor.forEach((from, channel) => {
      const to = toColor[channel] ?? from;
      pixels[index * 3 + channel] = (from + (to - from) * ratio) * brightness;
    });
  });
  return pixels;
}

function getContourIntervalM(zoom: number): number {
  if (zoom >= 15) return 20;
  if (zoom >= 13) return 50;
  return zoom >= 12 ? 100 : 200;
}

function drawContours({ elevationsM, size, cellSizePx }: ElevationGrid, zoom: number): string {
  const intervalM = getContourIntervalM(zoom);
  const generator = contours().size([size, size]);
  const convertToPixels = (value: number) =>
    ((value - MARGIN_SAMPLE_COUNT) * cellSizePx).toFixed(1);
  const highestM = Math.max(...elevationsM);
  const paths = [];
  for (
    let level = Math.ceil(Math.min(...elevationsM) / intervalM);
    level * intervalM < highestM;
    level++
  ) {
    const rings = generator.contour(elevationsM, level * intervalM).coordinates.flat();
    const data = rings.map(
      (ring) => `M${ring.map((point) => point.map(convertToPixels)).join(' ')}`,
    );
    const style =
      level % 5 === 0
        ? 'stroke-opacity=".85" stroke-width="1"'
        : 'stroke-opacity=".5" stroke-width=".6"';
    paths.push(`<path d="${data.join('')}" stroke="#a07d4c" ${style}/>`);
  }
  return paths.join('');
}

/** Whole lines are drawn, so that their dashes continue across tiles. */
function drawLines(
  lines: PlanePoint[][],
  { origin, cellSizeM, cellSizePx }: ElevationGrid,
): string {
  const scale = cellSizePx / cellSizeM;
  return lines
    .map((line) =>
      line.map(({ x, y }) => ({ x: (x - origin.x) * scale, y: (y - origin.y) * scale })),
    )
    .filter((line) =>
      line.some(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) < 2 * TILE_SIZE_PX),
    )
    .map((line) => `M${line.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}`)
    .join('');
}
