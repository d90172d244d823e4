import { rm } from 'node:fs/promises';
import path from 'node:path';

import type { Config } from '../../config';
import type { MediaItem } from './mediaItem.entity';

export type MediaPaths = ReturnType<typeof getMediaPaths>;

export function getMediaPaths(config: Config, item: Pick<MediaItem, 'id' | 'userId' | 'kind'>) {
  const basePath = path.join(config.mediaDirectory, item.userId, item.id);
  return {
    /** The bytes received so far. Its size is the offset to resume from. */
    partial: `${basePath}.part`,
    content: `${basePath}.${item.kind === 'photo' ? 'jpg' : 'mp4'}`,
    thumbnail: `${basePath}.thumbnail.jpg`,
  };
}

export async function deleteMediaFiles(config: Config, item: MediaItem): Promise<void> {
  const filePaths = Object.values(getMediaPaths(config, item));
  await Promise.all(filePaths.map((filePath) => rm(filePath, { force: true })));
}

/** Call it in the transaction that deletes the user, after the rows: that waits for uploads. */
export async function deleteUserFiles(config: Config, userId: string): Promise<void> {
  await rm(path.join(config.mediaDirectory, userId), { recursive: true, force: true });
}
