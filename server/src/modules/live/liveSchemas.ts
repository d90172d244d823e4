import { z } from 'zod';

import {
  coordinateSchema,
  elevationSchema,
  instantSchema,
  isoInstantSchema,
  uuidSchema,
} from '../../http/fieldSchemas';
import {
  climbUploadSchema,
  distanceSchema,
  MAX_ROUTE_POINT_COUNT,
  revisionSchema,
} from '../climbs/climbSchemas';

const MAX_TRACK_POINT_COUNT = 2000;

export const progressSchema = z
  .object({
    routeRevision: revisionSchema.meta({ description: 'Of the route that this is measured on' }),
    distanceM: distanceSchema,
    nextPointIndex: z.int().min(0).max(MAX_ROUTE_POINT_COUNT),
    pointTimes: z.array(isoInstantSchema.nullable()).max(MAX_ROUTE_POINT_COUNT).meta({
      description: 'For each route point, the time passed, or from nextPointIndex on, the ETA',
    }),
    lateFinishEta: isoInstantSchema.nullish(),
  })
  .meta({ id: 'LiveProgress' });

export const positionReadingsSchema = coordinateSchema.extend({
  elevationM: elevationSchema.nullish(),
  accuracyM: z.number().min(0).nullish(),
  batteryPercent: z.number().min(0).max(100).nullish(),
  isOffRoute: z.boolean().optional(),
  progress: progressSchema.optional(),
});

export type PositionReadings = z.output<typeof positionReadingsSchema>;

const trackPointSchema = coordinateSchema.extend({
  at: instantSchema,
  isAfterGap: z
    .boolean()
    .optional()
    .meta({ description: 'True when the way from the previous shared fix is unknown' }),
});

export const liveUpdateSchema = positionReadingsSchema
  .extend({
    ...trackPointSchema.shape,
    climbId: uuidSchema,
    track: z
      .array(trackPointSchema)
      .max(MAX_TRACK_POINT_COUNT)
      .optional()
      .meta({ description: 'The fixes since the last acknowledged position, oldest first' }),
    climb: climbUploadSchema.optional(),
  })
  .meta({ id: 'LiveUpdate' });

export type LiveUpdate = z.output<typeof liveUpdateSchema>;

export const liveResultSchema = z
  .object({
    isStored: z.boolean().meta({ description: 'False when the position may not be shared' }),
    shareEnabled: z.boolean(),
  })
  .meta({ id: 'LiveResult' });

export type LiveResult = z.output<typeof liveResultSchema>;
