import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { EntityManager } from 'typeorm';

import type { Context } from '../../context';
import { statIfExists } from '../../files/statIfExists';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { lockClimbContent } from '../records/lockClimbContent';
import { checkFileSignature } from './checkFileSignature';
import { deleteMediaFiles, getMediaPaths } from './mediaFiles';
import { MediaItem } from './mediaItem.entity';
import type { MediaChunk, MediaUploadStatus } from './mediaSchemas';
import { processPhoto } from './processPhoto';
import { processVideo } from './processVideo';
import { UnsupportedMediaError } from './unsupportedMediaError';

const MAX_BYTES_BY_KIND = { photo: 25 * 2 ** 20, video: 500 * 2 ** 20 };
const PROCESSORS_BY_KIND = { photo: processPhoto, video: processVideo };

/**
 * Appends a chunk that starts where the received bytes end, and ignores any other. The partial
 * file is the only record of progress, so an upload resumes after a crash at any moment.
 */
export async function receiveChunk(
  context: Context,
  userId: string,
  upload: MediaChunk,
): Promise<MediaUploadStatus> {
  const { kind, sizeBytes, offsetBytes, chunk } = upload;
  const maxBytes = MAX_BYTES_BY_KIND[kind];
  if (sizeBytes > maxBytes) {
    throw new HttpError(413, 'payload_too_large', `A ${kind} must be at most ${maxBytes} bytes`, {
      details: { maxBytes },
    });
  }
  if (offsetBytes === 0 && chunk.size > 0) await checkFileSignature(kind, chunk.path);

  await registerItem(context, userId, upload);
  const status = await context.dataSource.transaction((manager) =>
    appendChunk(context, manager, upload),
  );
  if (status.isComplete) {
    const paths = getMediaPaths(context.config, { id: upload.remoteKey, userId, kind });
    await rm(paths.partial, { force: true });
  }
  return status;
}

/** A transaction of its own, so that the climb is not locked while files are written. */
function registerItem({ dataSource, clock }: Context, userId: string, upload: MediaChunk) {
  const { remoteKey: id, climbId, kind, sizeBytes, takenAt, lat = null, lon = null } = upload;
  return dataSource.transaction(async (manager) => {
    await lockClimbContent(manager, { id: climbId, userId });
    const signingKey = randomBytes(32).toString('hex');
    const fields = { id, climbId, userId, kind, sizeBytes, takenAt, lat, lon, signingKey };
    await manager
      .createQueryBuilder()
      .insert()
      .into(MediaItem)
      .values({ ...fields, isComplete: false, hasThumbnail: false, createdAt: clock.now() })
      .orIgnore()
      .execute();
  });
}

async function appendChunk(
  { config }: Context,
  manager: EntityManager,
  { remoteKey: id, climbId, kind, sizeBytes, offsetBytes, chunk }: MediaChunk,
): Promise<MediaUploadStatus> {
  const item = await manager.findOne(MediaItem, {
    where: { id, climbId },
    lock: { mode: 'pessimistic_write' },
  });
  if (!item) throw createNotFoundError('Media item');
  if (item.isComplete) return { receivedBytes: sizeBytes, isComplete: true };
  if (item.kind !== kind || item.sizeBytes !== sizeBytes) {
    const message = `remoteKey belongs to a ${item.kind} of ${item.sizeBytes} bytes`;
    throw new HttpError(409, 'media_conflict', message);
  }

  const paths = getMediaPaths(config, item);
  let receivedBytes = (await statIfExists(paths.partial))?.size ?? 0;
  if (offsetBytes === receivedBytes) {
    await mkdir(path.dirname(paths.partial), { recursive: true });
    await pipeline(createReadStream(chunk.path), (bytes) =>
      writeFile(paths.partial, bytes, { flag: 'a', flush: true }),
    );
    receivedBytes += chunk.size;
  }
  if (receivedBytes < sizeBytes) return { receivedBytes, isComplete: false };

  try {
    await checkFileSignature(kind, paths.partial);
    await PROCESSORS_BY_KIND[kind](paths);
  } catch (error) {
    if (error instanceof UnsupportedMediaError) await deleteMediaFiles(config, item);
    else await rm(paths.content, { force: true });
    throw error;
  }
  await manager.update(MediaItem, id, { isComplete: true, hasThumbnail: kind === 'photo' });
  return { receivedBytes, isComplete: true };
}
