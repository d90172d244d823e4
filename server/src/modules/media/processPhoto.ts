import { readFile, writeFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import type { MediaPaths } from './mediaFiles';
import { UnsupportedMediaError } from './unsupportedMediaError';

const THUMBNAIL_SIZE_PX = 960;
const MAX_PIXEL_COUNT = 120_000_000;

/** Writes the photo and its thumbnail as upright JPEG files, which sharp leaves without metadata. */
export async function processPhoto(paths: MediaPaths): Promise<void> {
  const upload = await readFile(paths.partial);
  const [content, thumbnail] = await Promise.all([
    encodeJpeg(openImage(upload), 90),
    createThumbnail(upload),
  ]);
  await writeFile(paths.content, content, { flush: true });
  await writeFile(paths.thumbnail, thumbnail, { flush: true });
}

export function createThumbnail(upload: Buffer): Promise<Buffer> {
  const options = { fit: 'inside', withoutEnlargement: true } as const;
  return encodeJpeg(openImage(upload).resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, options), 78);
}

function openImage(upload: Buffer): Sharp {
  // Some cameras write files that decode with a warning.
  return sharp(upload, { failOn: 'error', limitInputPixels: MAX_PIXEL_COUNT })
    .rotate()
    .flatten({ background: 'white' });
}

async function encodeJpeg(image: Sharp, quality: number): Promise<Buffer> {
  try {
    return await image.jpeg({ quality }).toBuffer();
  } catch (error) {
    const message = `The image is corrupt or has over ${MAX_PIXEL_COUNT} pixels`;
    throw new UnsupportedMediaError(message, error);
  }
}
