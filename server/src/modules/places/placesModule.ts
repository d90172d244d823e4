import { z } from 'zod';

import { defineJsonRoute } from '../../http/defineRoute';
import { createTextSchema, idParamsSchema } from '../../http/fieldSchemas';
import { createNotFoundError } from '../../http/httpError';
import type { ModuleDefinition } from '../serverModule';
import { AREAS } from './areas';
import { PlacePoint } from './placePoint.entity';
import { listPlacesInBox, searchPlaces } from './placeQueries';
import { areaSchema, boundingBoxQuerySchema, placePointSchema } from './placeSchemas';

export const placesModule: ModuleDefinition = {
  entities: [PlacePoint],
  create: ({ dataSource }) => ({
    routes: [
      defineJsonRoute({
        method: 'get',
        path: '/places',
        summary: 'List the places in a box, highest first',
        auth: 'none',
        request: {
          query: z.object({
            bbox: boundingBoxQuerySchema,
            limit: z.coerce.number().int().min(1).max(2000).default(200),
          }),
        },
        response: z.object({ places: z.array(placePointSchema), isTruncated: z.boolean() }),
        handle: ({ query }) => listPlacesInBox(dataSource, query.bbox, query.limit),
      }),
      defineJsonRoute({
        method: 'get',
        path: '/places/search',
        summary: 'Search places by kanji, kana or romaji',
        auth: 'none',
        request: {
          query: z.object({
            q: createTextSchema(100),
            limit: z.coerce.number().int().min(1).max(100).default(30),
          }),
        },
        response: z.object({ places: z.array(placePointSchema) }),
        handle: async ({ query }) => ({
          places: await searchPlaces(dataSource, query.q, query.limit),
        }),
      }),
      defineJsonRoute({
        method: 'get',
        path: '/places/{id}',
        summary: 'Get a place',
        auth: 'none',
        request: { params: idParamsSchema },
        response: placePointSchema,
        async handle({ params }) {
          const place = await dataSource.getRepository(PlacePoint).findOneBy({ id: params.id });
          if (!place) throw createNotFoundError('Place');
          return place;
        },
      }),
      defineJsonRoute({
        method: 'get',
        path: '/areas',
        summary: 'List the ready-made download areas',
        auth: 'none',
        request: {},
        response: z.object({ areas: z.array(areaSchema) }),
        handle: async () => ({ areas: AREAS }),
      }),
    ],
  }),
};
