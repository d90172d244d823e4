import { z } from 'zod';

import {
  coordinateSchema,
  createTextSchema,
  elevationSchema,
  instantSchema,
  isoInstantSchema,
  uuidSchema,
} from '../../http/fieldSchemas';
import { placeKindSchema } from '../places/placeSchemas';

export const MAX_ROUTE_POINT_COUNT = 500;
const MAX_PATH_POINT_COUNT = 2000;

/** Fits a climb with the longest route together with the longest backlog of positions. */
export const MAX_CLIMB_BODY_BYTES = 1_500_000;

export const revisionSchema = z.int32().min(0);

export const distanceSchema = z.number().min(0).max(100_000_000);

const nameSchema = createTextSchema(200).nullable();

const pathPointSchema = coordinateSchema.extend({
  elevationM: elevationSchema.nullable(),
  distanceM: distanceSchema.meta({ description: 'Along the unsimplified route' }),
});

export const climbRouteSchema = z
  .object({
    revision: revisionSchema.meta({ description: 'Changes whenever the route does' }),
    path: z
      .array(pathPointSchema.extend({ isUntracedFromPrev: z.boolean().optional() }))
      .max(MAX_PATH_POINT_COUNT),
    points: z
      .array(
        pathPointSchema.extend({
          name: nameSchema,
          englishName: nameSchema,
          kind: placeKindSchema.nullable(),
          standardMinFromPrev: z.number().min(0),
          isOvernightStop: z.boolean(),
        }),
      )
      .max(MAX_ROUTE_POINT_COUNT),
  })
  .meta({ id: 'ClimbRoute' });

export type ClimbRoute = z.output<typeof climbRouteSchema>;

/** The fields that watchers see while the climb is shared. */
export const climbDetailsSchema = z.object({
  title: createTextSchema(120),
  route: z.union([climbRouteSchema, z.null()]),
  plannedDescentAt: isoInstantSchema.nullable(),
  partySize: z.int().min(0).max(100).nullable(),
  gear: createTextSchema(5000),
  escapeNote: createTextSchema(5000),
  hasTurnedBack: z.boolean(),
  hasChangedRoute: z.boolean(),
  arrivedAt: isoInstantSchema.nullable().meta({ description: "At the route's last point" }),
  overnightStay: z
    .object({ since: isoInstantSchema, name: nameSchema, englishName: nameSchema })
    .nullable(),
});

export type ClimbDetails = z.output<typeof climbDetailsSchema>;

const climbStateSchema = z.enum(['active', 'paused', 'finished']);

export type ClimbState = z.output<typeof climbStateSchema>;

export const climbUploadSchema = climbDetailsSchema
  .extend({
    revision: revisionSchema.meta({ description: 'An upload with a lower one is ignored' }),
    state: climbStateSchema,
    startedAt: instantSchema,
    endedAt: instantSchema.nullable(),
    planId: uuidSchema.nullable(),
    distanceM: distanceSchema,
    ascentM: distanceSchema,
    paceFactor: z.number().min(0),
    isShared: z.boolean().meta({ description: "The phone's sharing switch at this upload" }),
  })
  .refine((climb) => (climb.state === 'finished') === (climb.endedAt !== null), {
    path: ['endedAt'],
    message: 'endedAt must be set exactly when state is finished',
  })
  .meta({ id: 'ClimbUpload' });

export type ClimbUpload = z.output<typeof climbUploadSchema>;

export const climbStatusSchema = z
  .object({ state: climbStateSchema, endedAt: instantSchema.nullable() })
  .meta({ id: 'ClimbStatus' });

export type ClimbStatus = z.output<typeof climbStatusSchema>;

export const openClimbSchema = z
  .object({
    id: z.uuid(),
    title: z.string(),
    planId: z.uuid().nullable(),
    state: climbStateSchema,
    startedAt: instantSchema,
    plannedDescentAt: isoInstantSchema.nullable(),
  })
  .meta({ id: 'OpenClimb' });

export type OpenClimb = z.output<typeof openClimbSchema>;
