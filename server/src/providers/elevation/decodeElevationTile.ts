import sharp from 'sharp';

import { TILE_SIZE_PX } from '../tiles/tileProvider';

const CHANNEL_COUNT = 3;
const NO_DATA_VALUE = -(2 ** 23);

/** Decodes a GSI `dem_png` tile, whose RGB value is a signed 24-bit height in centimetres. */
export async function decodeElevationTile(
  png: Buffer,
): Promise<(column: number, row: number) => number | null> {
  const pixels = await sharp(png, { ignoreIcc: true }).removeAlpha().raw().toBuffer();
  return (column, row) => {
    const value = pixels.readIntBE((row * TILE_SIZE_PX + column) * CHANNEL_COUNT, CHANNEL_COUNT);
    return value === NO_DATA_VALUE ? null : value / 100;
  };
}
