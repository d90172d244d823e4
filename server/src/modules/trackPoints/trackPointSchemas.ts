import { z } from 'zod';

import { coordinateSchema, elevationSchema, instantSchema } from '../../http/fieldSchemas';

const MAX_UPLOAD_POINT_COUNT = 2000;

export const trackPointSchema = coordinateSchema
  .extend({
    t: instantSchema,
    altM: elevationSchema.nullable(),
    accuracyM: z.number().min(0).max(100_000),
  })
  .meta({ id: 'TrackPoint' });

export type TrackPointFields = z.output<typeof trackPointSchema>;

export const trackPointUploadSchema = z.object({
  points: z.array(trackPointSchema).max(MAX_UPLOAD_POINT_COUNT),
});
