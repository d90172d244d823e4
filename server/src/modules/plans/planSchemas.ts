import { z } from 'zod';

import {
  coordinateSchema,
  createTextSchema,
  elevationSchema,
  instantSchema,
  isoInstantSchema,
} from '../../http/fieldSchemas';
import { climbRouteSchema, MAX_ROUTE_POINT_COUNT } from '../climbs/climbSchemas';

const MAX_PATH_POINT_COUNT = 26_000;
const MAX_MEMBER_COUNT = 100;

/** Fits the longest route at full precision, with its itinerary. */
export const MAX_PLAN_BODY_BYTES = 5_000_000;

const memberSchema = z.object({
  name: createTextSchema(60).min(1),
  age: z.int().min(0).max(120),
  emergencyContact: createTextSchema(254),
});

export type Member = z.output<typeof memberSchema>;

const pathPointSchema = coordinateSchema.extend({ elevationM: elevationSchema.nullable() });

const routePointSchema = climbRouteSchema.shape.points.element.omit({ distanceM: true }).extend({
  seq: z.int().min(0),
  pathIndex: z.int().min(0),
  placeId: createTextSchema(100).nullable(),
  isStandardMinOverwritten: z.boolean(),
});

const planRouteSchema = z
  .object({
    routePoints: z.array(routePointSchema).max(MAX_ROUTE_POINT_COUNT),
    path: z
      .array(pathPointSchema.extend({ isUntracedFromPrev: z.boolean().optional() }))
      .max(MAX_PATH_POINT_COUNT),
  })
  .refine(
    ({ routePoints, path }) =>
      routePoints.every((point, index) => point.seq === index && point.pathIndex < path.length),
    'Each route point must have its index as seq, and a pathIndex within path',
  );

export type PlanRoute = z.output<typeof planRouteSchema>;

/** The route as rescuers and watchers see it. The phone computes it. */
const itinerarySchema = z.object({
  route: climbRouteSchema,
  plannedTimes: z
    .array(isoInstantSchema)
    .max(MAX_ROUTE_POINT_COUNT)
    .meta({ description: 'The arrival at each of route.points' }),
});

export type Itinerary = z.output<typeof itinerarySchema>;

const planSourceSchema = z.enum(['manual', 'gpx', 'record']);

export type PlanSource = z.output<typeof planSourceSchema>;

const planContentSchema = z.object({
  title: createTextSchema(120),
  startAt: instantSchema,
  plannedDescentAt: instantSchema,
  members: z.array(memberSchema).max(MAX_MEMBER_COUNT),
  leaderPhone: createTextSchema(30),
  leaderAddress: createTextSchema(200),
  gear: createTextSchema(1000),
  escapeNote: createTextSchema(1000),
  source: planSourceSchema,
  route: planRouteSchema,
  editedAt: instantSchema,
});

export const planUploadSchema = planContentSchema
  .extend({ itinerary: itinerarySchema })
  .refine(({ itinerary }) => itinerary.plannedTimes.length === itinerary.route.points.length, {
    path: ['itinerary', 'plannedTimes'],
    message: 'plannedTimes must have one element for each of route.points',
  })
  .meta({ id: 'PlanUpload' });

export type PlanUpload = z.output<typeof planUploadSchema>;

export const planUploadQuerySchema = z.object({
  sharingOffAt: instantSchema.optional().meta({
    description:
      'When the user turned sharing off, if PUT /account/sharing has not delivered that change. ' +
      'It is applied first, so that watchers never see this version.',
  }),
});

const noticeStateSchema = z.enum(['draft', 'filed', 'descended', 'failed']);

export type NoticeState = z.output<typeof noticeStateSchema>;

export const planNoticeSchema = z
  .object({
    noticeState: noticeStateSchema,
    noticeRef: z.string().nullable(),
    noticeRefusalReason: z.string().nullable(),
    filedEditedAt: instantSchema.nullable(),
    hasUnconfirmedFiling: z.boolean().meta({
      description: 'A first filing was sent without an answer, so the system may hold it',
    }),
    noticeRevision: z.int().meta({ description: 'Increases with each change of these fields' }),
  })
  .meta({ id: 'PlanNotice' });

export type PlanNotice = z.output<typeof planNoticeSchema>;

export const planBackupSchema = planContentSchema
  .extend(planNoticeSchema.shape)
  .meta({ id: 'PlanBackup' });

export const planIndexSchema = z
  .object({
    plans: z.array(z.object({ id: z.uuid(), editedAt: instantSchema, ...planNoticeSchema.shape })),
    deletedPlanIds: z.array(z.uuid()),
  })
  .meta({ id: 'PlanIndex' });

export type PlanIndex = z.output<typeof planIndexSchema>;
