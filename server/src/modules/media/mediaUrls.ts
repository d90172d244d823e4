import { createHmac, timingSafeEqual } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import type { MediaItem } from './mediaItem.entity';
import type { MediaItemView } from './mediaSchemas';

export const signatureQuerySchema = z.object({
  expiresAt: z.coerce.number().int().optional(),
  signature: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .optional(),
});

export function describePublicMedia(item: MediaItem, queryString = ''): MediaItemView {
  const { id, kind, sizeBytes, takenAt, lat, lon } = item;
  const thumbnailUrl = item.hasThumbnail ? `/media/${id}/thumbnail${queryString}` : null;
  return {
    id,
    kind,
    sizeBytes,
    takenAt,
    lat,
    lon,
    url: `/media/${id}${queryString}`,
    thumbnailUrl,
  };
}

/** Signs the URLs, because image and video views cannot always send a bearer token. */
export function describeOwnMedia(item: MediaItem, now: Date): MediaItemView {
  // The URL changes only once a day, so that a screen does not reload it at each sync.
  const expiresAt = (Math.floor(now.getTime() / millisecondsInDay) + 2) * millisecondsInDay;
  const signature = createSignature(item, expiresAt).toString('hex');
  return describePublicMedia(item, `?expiresAt=${expiresAt}&signature=${signature}`);
}

export function isSignatureValid(
  item: MediaItem,
  { expiresAt, signature }: z.output<typeof signatureQuerySchema>,
  now: Date,
): boolean {
  if (!expiresAt || !signature || expiresAt <= now.getTime()) return false;
  return timingSafeEqual(Buffer.from(signature, 'hex'), createSignature(item, expiresAt));
}

function createSignature(item: MediaItem, expiresAt: number): Buffer {
  return createHmac('sha256', item.signingKey).update(String(expiresAt)).digest();
}
