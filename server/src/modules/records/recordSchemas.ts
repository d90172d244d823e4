import { z } from 'zod';

import {
  coordinateSchema,
  createTextSchema,
  elevationSchema,
  instantSchema,
  isoInstantSchema,
  uuidSchema,
} from '../../http/fieldSchemas';
import { mediaItemSchema } from '../media/mediaSchemas';
import { noteSchema } from '../notes/noteSchemas';
import { placeKindSchema } from '../places/placeSchemas';

const MAX_PASSAGE_COUNT = 2000;

const lengthSchema = z.number().min(0).max(100_000_000);

/** The time at which the climber passed a route point. */
const passageSchema = coordinateSchema
  .extend({
    name: createTextSchema(200).nullable(),
    englishName: createTextSchema(200).nullable(),
    kind: placeKindSchema.nullable(),
    elevationM: elevationSchema.nullable(),
    at: isoInstantSchema,
  })
  .meta({ id: 'Passage' });

export type Passage = z.output<typeof passageSchema>;

/** What a list shows. The times bound the part of the climb that is kept; the rest is cut. */
const summaryFields = {
  title: createTextSchema(120),
  startedAt: instantSchema,
  endedAt: instantSchema,
  distanceM: lengthSchema,
  ascentM: lengthSchema,
  highestM: elevationSchema.nullable(),
};

const recordFieldsSchema = z.object({
  ...summaryFields,
  body: createTextSchema(20_000),
  visibility: z.enum(['private', 'public']),
  state: z.enum(['draft', 'published']),
  publishedAt: instantSchema.nullable(),
  updatedAt: instantSchema.meta({ description: 'An upload with an earlier one is ignored' }),
  coverMediaId: uuidSchema.nullable(),
  captions: z.record(uuidSchema, createTextSchema(1000)).meta({ description: 'By media id' }),
  altitudeOffsetM: elevationSchema.meta({ description: "Added to the track's altM for sea level" }),
  passages: z.array(passageSchema).max(MAX_PASSAGE_COUNT),
});

export const recordUploadSchema = recordFieldsSchema
  .refine((record) => record.startedAt <= record.endedAt, {
    path: ['endedAt'],
    message: 'endedAt must not be before startedAt',
  })
  .meta({ id: 'RecordUpload' });

export type RecordUpload = z.output<typeof recordUploadSchema>;

const listedFields = { id: z.string(), coverThumbnailUrl: z.string().nullable() };

export const ownRecordSchema = recordFieldsSchema.extend(listedFields).meta({ id: 'OwnRecord' });

export type OwnRecord = z.output<typeof ownRecordSchema>;

export const ownRecordDetailSchema = z
  .object({
    ...ownRecordSchema.shape,
    trackPointCount: z.number(),
    media: z.array(mediaItemSchema),
    notes: z.array(noteSchema),
  })
  .meta({ id: 'OwnRecordDetail' });

export type OwnRecordDetail = z.output<typeof ownRecordDetailSchema>;

export const unrecordedClimbSchema = z
  .object({ id: z.string(), startedAt: instantSchema, endedAt: instantSchema })
  .meta({ id: 'UnrecordedClimb' });

export type UnrecordedClimb = z.output<typeof unrecordedClimbSchema>;

export const publicRecordSummarySchema = z
  .object({ ...listedFields, ...summaryFields, authorName: z.string() })
  .meta({ id: 'PublicRecordSummary' });

export type PublicRecordSummary = z.output<typeof publicRecordSummarySchema>;

const publicTrackPointSchema = z
  .object({
    t: z.string().meta({ format: 'date-time' }),
    lat: z.number(),
    lon: z.number(),
    altM: z.number().nullable().meta({ description: 'Above sea level' }),
  })
  .meta({ id: 'PublicTrackPoint' });

export type PublicTrackPoint = z.output<typeof publicTrackPointSchema>;

export const publicRecordSchema = z
  .object({
    ...publicRecordSummarySchema.shape,
    body: z.string(),
    coverMediaId: z.string().nullable(),
    passages: z.array(passageSchema),
    media: z.array(z.object({ ...mediaItemSchema.shape, caption: z.string() })),
    notes: z.array(noteSchema),
    track: z.array(publicTrackPointSchema),
  })
  .meta({ id: 'PublicRecord' });

export type PublicRecord = z.output<typeof publicRecordSchema>;

/** The `publishedAt` in epoch milliseconds and the id of the last record of the previous page. */
const publicCursorSchema = z
  .string()
  .regex(/^\d{1,13}_[^_]+$/)
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([z.string().transform((text) => new Date(Number(text))), uuidSchema]));

export const publicRecordQuerySchema = z.object({
  q: createTextSchema(100).default(''),
  cursor: publicCursorSchema.optional(),
});

export type PublicRecordQuery = z.output<typeof publicRecordQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
