import type { Response } from 'express';
import sharp from 'sharp';
import { z } from 'zod';

import { describeContent } from '../../http/defineRoute';
import { TILE_SIZE_PX } from '../../providers/tiles/tileProvider';

export const MIN_ZOOM = 9;
export const MAX_ZOOM = 16;

const tileIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(2 ** MAX_ZOOM - 1);

export const tileParamsSchema = z.object({
  z: z.coerce.number().int().min(MIN_ZOOM).max(MAX_ZOOM),
  x: tileIndexSchema,
  y: tileIndexSchema,
});

export const TILE_RESPONSES = {
  200: describeContent('image/png', 'A 256 px tile, transparent where there is nothing to draw'),
};

const TRANSPARENT_TILE = await sharp({
  create: { width: TILE_SIZE_PX, height: TILE_SIZE_PX, channels: 4, background: 'transparent' },
})
  .png({ palette: true })
  .toBuffer();

/** A missing tile is a success, or an area on the coast would never finish downloading. */
export function sendTile(response: Response, png: Buffer | null, cacheControl: string): void {
  response
    .type('png')
    .set('Cache-Control', cacheControl)
    .send(png ?? TRANSPARENT_TILE);
}
