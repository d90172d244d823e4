import sharp from 'sharp';

import { TILE_SIZE_PX } from '../../providers/tiles/tileProvider';
import { GRID_SIZE } from './footprintQueries';

const CELL_SIZE_PX = TILE_SIZE_PX / GRID_SIZE;
const DOT_COLOR = '#F28C28';
const MIN_RADIUS_PX = 1.5;
const MAX_RADIUS_PX = CELL_SIZE_PX / 2;
const MIN_OPACITY = 0.8;
/** Dots reach their full size and opacity at this number of users. */
const SATURATION_USER_COUNT = 20;

/** Draws one dot in each cell that a user entered, larger and more opaque for more users. */
export function renderFootprintTile(userCounts: Uint32Array): Promise<Buffer> {
  const dots = [...userCounts].map((count, cellIndex) => (count ? drawDot(cellIndex, count) : ''));
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}" fill="${DOT_COLOR}">${dots.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

function drawDot(cellIndex: number, userCount: number): string {
  const density = Math.min(1, Math.log(userCount) / Math.log(SATURATION_USER_COUNT));
  const radius = MIN_RADIUS_PX + (MAX_RADIUS_PX - MIN_RADIUS_PX) * density;
  const opacity = MIN_OPACITY + (1 - MIN_OPACITY) * density;
  // A fixed offset hides the grid. The dot stays in its cell, so no tile edge cuts it.
  const slackPx = MAX_RADIUS_PX - radius;
  const x = ((cellIndex % GRID_SIZE) + 0.5) * CELL_SIZE_PX + slackPx * Math.sin(cellIndex ** 2);
  const y =
    (Math.floor(cellIndex / GRID_SIZE) + 0.5) * CELL_SIZE_PX + slackPx * Math.cos(cellIndex ** 3);
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(2)}" fill-opacity="${opacity.toFixed(2)}"/>`;
}
