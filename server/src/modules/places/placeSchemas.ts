import { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../http/fieldSchemas';

export const placeKindSchema = z.enum(['summit', 'pass', 'junction', 'trailhead', 'hut', 'water']);

export type PlaceKind = z.output<typeof placeKindSchema>;

export const placePointSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    reading: z.string().nullable(),
    englishName: z.string().nullable(),
    kind: placeKindSchema,
    lat: z.number(),
    lon: z.number(),
    elevationM: z.number(),
  })
  .meta({ id: 'PlacePoint' });

export type PlaceFields = Omit<z.output<typeof placePointSchema>, 'id'>;

export const boundingBoxQuerySchema = z
  .string()
  .meta({ description: 'west,south,east,north in degrees' })
  .transform((text) => text.split(',').map((part) => (part.trim() ? Number(part) : NaN)))
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(
    ([west, south, east, north]) => west <= east && south <= north,
    'bbox must be west,south,east,north with west <= east and south <= north',
  );

export const areaSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    englishName: z.string(),
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  })
  .meta({ id: 'Area' });

export type Area = z.output<typeof areaSchema>;
