import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { getClimbTime } from './builders/buildRecordUpload';
import type { SignedInUser } from './createSignedInUser';

const DEFAULT_PHOTO = await sharp({
  create: { width: 64, height: 48, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

interface UploadFields {
  climbId: string;
  bytes?: Buffer;
  kind?: string;
  remoteKey?: string;
  takenAt?: string;
  sizeBytes?: number;
}

export function buildMediaUpload({ bytes = DEFAULT_PHOTO, ...fields }: UploadFields) {
  const defaults = { remoteKey: randomUUID(), kind: 'photo', takenAt: getClimbTime(50) };
  return { ...defaults, lat: 36.26, lon: 137.65, sizeBytes: bytes.length, ...fields, bytes };
}

/** Sends the bytes from `offsetBytes` to `endBytes`. */
export function sendChunk(
  user: Pick<SignedInUser, 'http'>,
  { bytes, ...fields }: ReturnType<typeof buildMediaUpload>,
  offsetBytes = 0,
  endBytes = bytes.length,
) {
  return user.http
    .post('/media')
    .field({ ...fields, offsetBytes })
    .attach('chunk', bytes.subarray(offsetBytes, endBytes), 'chunk');
}

export function sendThumbnail(user: SignedInUser, videoId: string, bytes = DEFAULT_PHOTO) {
  return user.http.put(`/media/${videoId}/thumbnail`).attach('chunk', bytes, 'chunk');
}

/** Uploads a whole file, by default a small photo, and returns its id. */
export async function uploadMedia(user: SignedInUser, fields: UploadFields): Promise<string> {
  const upload = buildMediaUpload(fields);
  await sendChunk(user, upload).expect(200);
  return upload.remoteKey;
}
