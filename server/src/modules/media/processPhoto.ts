import { readFile, writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { MediaPaths } from './mediaFiles';
import { UnsupportedMediaError } from './unsupportedMediaError';

const THUMBNAIL_SIZE_PX = 960;
const MAX_PIXEL_COUNT = 120_000_000;

/** Writes the photo and its thumbnail as upright JPEG files, which sharp leaves without metadata. */
export async function processPhoto(paths: MediaPaths): Promise<void> {
  const upload = await readFile(paths.partial);
  // Some cameras write files that decode with a warning.
  const image = sharp(upload, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
    .rotate()
    .flatten({ background: 'white' });
  const [content, thumbnail] = await Promise.all([
    image.clone().jpeg({ quality: 90 }).toBuffer(),
    image
      .clone()
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 78 })
      .toBuffer(),
  ]).catch((error: unknown) => {
    throw new UnsupportedMediaError(
      `The photo is corrupt or has over ${MAX_PIXEL_COUNT} pixels`,
      error,
    );
  });
  await writeFile(paths.content, content, { flush: true });
  await writeFile(paths.thumbnail, thumbnail, { flush: true });
}
