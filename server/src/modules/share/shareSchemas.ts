import { z } from 'zod';

import { climbDetailsSchema } from '../climbs/climbSchemas';
import { positionReadingsSchema } from '../live/liveSchemas';

const timeSchema = z.iso.datetime({ offset: true });

const trackSegmentSchema = z.object({
  endedAt: timeSchema.meta({ description: 'A segment does not cross midnight in Japan' }),
  isGap: z.boolean().meta({ description: 'True when the way between the points is unknown' }),
  coordinates: z.array(z.tuple([z.number(), z.number()])).meta({ description: '[lat, lon]' }),
});

export type TrackSegment = z.output<typeof trackSegmentSchema>;

export const watchedClimbSchema = climbDetailsSchema
  .extend({
    displayName: z.string(),
    shareIntervalMin: z.number(),
    sharingOffAt: timeSchema.nullable(),
    expiresAt: timeSchema,
    startedAt: timeSchema,
    endedAt: timeSchema.nullable(),
    isPaused: z.boolean(),
    originalDescentAt: timeSchema.nullable().meta({ description: 'Set if the time has changed' }),
    noticeRef: z.string().nullable(),
    plannedPointTimes: z
      .array(timeSchema)
      .nullable()
      .meta({ description: 'Set only for a filed plan whose climb has not been heard from' }),
    position: positionReadingsSchema.extend({ at: timeSchema }).nullable(),
    trackSegments: z.array(trackSegmentSchema),
  })
  .meta({ id: 'WatchedClimb' });

/** Everything that a share link shows. */
export type WatchedClimb = z.output<typeof watchedClimbSchema>;

export const shareSnapshotSchema = z
  .object({ serverTime: timeSchema, climb: z.union([watchedClimbSchema, z.null()]) })
  .meta({ id: 'ShareSnapshot' });

export type ShareSnapshot = z.output<typeof shareSnapshotSchema>;
