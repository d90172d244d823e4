import { tileToBBOX } from '@mapbox/tilebelt';
import { z } from 'zod';

import { isInJapan } from '../../geo/coordinate';
import { defineJsonRoute, defineRawRoute } from '../../http/defineRoute';
import { coordinateSchema } from '../../http/fieldSchemas';
import { HttpError } from '../../http/httpError';
import { createProviderUnavailableError } from '../../providers/requireProvider';
import type { TileCoordinate } from '../../providers/tiles/tileProvider';
import type { ModuleDefinition } from '../serverModule';
import { sendTile, TILE_RESPONSES, tileParamsSchema } from './tileResponse';

const MAX_COORDINATE_COUNT = 2000;

const tileSourceSchema = z
  .object({
    credit: z.object({ text: z.string(), url: z.string().nullable() }),
    meanTileBytes: z.number(),
  })
  .meta({ id: 'TileSource' });

export const tilesModule: ModuleDefinition = {
  entities: [],
  create: ({ providers }) => ({
    routes: [
      defineJsonRoute({
        method: 'get',
        path: '/tiles/source',
        summary: 'Get the credit and mean tile size of the base map',
        auth: 'none',
        request: {},
        response: tileSourceSchema,
        handle: async () => providers.tiles,
      }),
      defineRawRoute({
        method: 'get',
        path: '/tiles/{z}/{x}/{y}.png',
        summary: 'Get a base map tile',
        auth: 'none',
        request: { params: tileParamsSchema },
        responses: TILE_RESPONSES,
        async handle({ params, response }) {
          const png = isTileInJapan(params)
            ? await providers.tiles.loadTile(params).catch((error: unknown) => {
                throw createProviderUnavailableError('tiles', error);
              })
            : null;
          sendTile(response, png, 'public, max-age=86400');
        },
      }),
      defineJsonRoute({
        method: 'post',
        path: '/elevations',
        summary: 'Look up the elevation of each coordinate; null where there is no data',
        auth: 'none',
        request: {
          body: z.object({ coordinates: z.array(coordinateSchema).max(MAX_COORDINATE_COUNT) }),
        },
        maxBodyBytes: 400_000,
        response: z.object({ elevationsM: z.array(z.number().nullable()) }),
        async handle({ body }) {
          try {
            return { elevationsM: await providers.elevation.getElevations(body.coordinates) };
          } catch (error) {
            if (error instanceof HttpError) throw error;
            throw createProviderUnavailableError('elevation', error);
          }
        },
      }),
    ],
  }),
};

function isTileInJapan({ z, x, y }: TileCoordinate): boolean {
  const [west, south, east, north] = tileToBBOX([x, y, z]);
  return isInJapan({ lat: south, lon: west }) || isInJapan({ lat: north, lon: east });
}
