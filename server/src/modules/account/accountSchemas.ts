import { z } from 'zod';

import { createTextSchema, instantSchema } from '../../http/fieldSchemas';

export const MAX_DISPLAY_NAME_LENGTH = 50;

const shareIntervalSchema = z.union([z.literal(5), z.literal(10), z.literal(15)]);

export const profileSchema = z
  .object({
    id: z.uuid(),
    displayName: z.string(),
    email: z.string().nullable(),
    authProvider: z.enum(['email', 'apple']),
    noticeAccountLinked: z.boolean(),
    weatherEntitled: z.boolean(),
    adsRemoved: z.boolean(),
    shareEnabled: z.boolean(),
    shareIntervalMin: shareIntervalSchema,
    shareUrl: z.string(),
  })
  .meta({ id: 'User' });

export type Profile = z.output<typeof profileSchema>;

export const profileUpdateSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).trim().min(1),
});

export const sharingSettingsSchema = z
  .object({
    shareEnabled: z.boolean(),
    shareIntervalMin: shareIntervalSchema,
    changedAt: instantSchema.meta({
      description: 'When shareEnabled last changed on the phone. The latest change wins.',
    }),
  })
  .meta({ id: 'SharingSettings' });

export type SharingSettings = z.output<typeof sharingSettingsSchema>;
