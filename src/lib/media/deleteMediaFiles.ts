import { Image } from 'expo-image';

import type { MediaItem } from '../../domain/record/attachment';
import type { FileStore } from '../../services/files';

/** Deletion blocks the JavaScript thread, so the files go in batches of this size. */
const BATCH_SIZE = 25;

export async function deleteMediaFiles(files: FileStore, media: MediaItem[]): Promise<void> {
  const paths = media
    .flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath])
    .filter((path) => path !== null);
  for (let index = 0; index < paths.length; index += BATCH_SIZE) {
    await files.deleteFiles(paths.slice(index, index + BATCH_SIZE));
  }
  // The image cache keeps its own copy of each photo shown, and cannot drop a single one.
  await Image.clearDiskCache();
}
