import { z } from 'zod';

import {
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
} from '../../http/fieldSchemas';

const mediaKindSchema = z.enum(['photo', 'video']);

export type MediaKind = z.output<typeof mediaKindSchema>;

/** The temporary file that the multipart parser wrote. */
const chunkFileSchema = z
  .object({ path: z.string(), size: z.number() })
  .meta({ type: 'string', format: 'binary' });

export const thumbnailUploadSchema = z.object({ chunk: chunkFileSchema });

/** Multipart fields are strings. */
export const mediaChunkSchema = z
  .object({
    remoteKey: uuidSchema.meta({ description: 'The id of the media item' }),
    climbId: uuidSchema,
    kind: mediaKindSchema,
    sizeBytes: z.coerce.number().int().min(1),
    offsetBytes: z.coerce.number().int().min(0),
    takenAt: instantSchema,
    lat: z.coerce.number().pipe(latitudeSchema).optional(),
    lon: z.coerce.number().pipe(longitudeSchema).optional(),
    chunk: chunkFileSchema,
  })
  .refine(({ offsetBytes, chunk, sizeBytes }) => offsetBytes + chunk.size <= sizeBytes, {
    path: ['chunk'],
    message: 'chunk must end at or before sizeBytes',
  });

export type MediaChunk = z.output<typeof mediaChunkSchema>;

export const mediaUploadStatusSchema = z
  .object({ receivedBytes: z.number(), isComplete: z.boolean() })
  .meta({ id: 'MediaUploadStatus' });

export type MediaUploadStatus = z.output<typeof mediaUploadStatusSchema>;

export const mediaItemSchema = z
  .object({
    id: z.string(),
    kind: mediaKindSchema,
    sizeBytes: z.number().meta({ description: 'The size that was uploaded' }),
    takenAt: instantSchema,
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    url: z.string().meta({ description: "A path. The owner's is signed and lasts at least 24 h" }),
    thumbnailUrl: z
      .string()
      .nullable()
      .meta({ description: 'Null for a video whose thumbnail was not uploaded' }),
  })
  .meta({ id: 'MediaItem' });

export type MediaItemView = z.output<typeof mediaItemSchema>;
