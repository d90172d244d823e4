import { readFile, writeFile } from 'node:fs/promises';

import type { Context } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { checkFileSignature } from './checkFileSignature';
import { getMediaPaths } from './mediaFiles';
import { MediaItem } from './mediaItem.entity';
import { createThumbnail } from './processPhoto';

/** Stores the image at `uploadPath`, re-encoded without metadata, unless the video has one. */
export function receiveVideoThumbnail(
  { config, dataSource }: Context,
  key: Pick<MediaItem, 'id' | 'userId'>,
  uploadPath: string,
): Promise<void> {
  return dataSource.transaction(async (manager) => {
    const item = await manager.findOne(MediaItem, {
      where: { ...key, kind: 'video', isComplete: true },
      lock: { mode: 'pessimistic_write' },
    });
    if (!item) throw createNotFoundError('Video');
    if (item.hasThumbnail) return;

    await checkFileSignature('photo', uploadPath);
    const thumbnail = await createThumbnail(await readFile(uploadPath));
    await writeFile(getMediaPaths(config, item).thumbnail, thumbnail, { flush: true });
    await manager.update(MediaItem, item.id, { hasThumbnail: true });
  });
}
