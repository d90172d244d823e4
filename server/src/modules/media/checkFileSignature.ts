import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import type { MediaKind } from './mediaSchemas';
import { UnsupportedMediaError } from './unsupportedMediaError';

const SIGNATURE_LENGTH = 12;

/** Each pattern matches the first bytes of a file in hexadecimal. */
const FORMATS_BY_KIND = {
  photo: { names: 'JPEG, PNG or WebP', pattern: /^(ffd8ff|89504e47|52494646.{8}57454250)/ },
  video: { names: 'MP4 or QuickTime', pattern: /^.{8}66747970/ },
};

/** Keeps every other format, SVG included, away from the decoders. */
export async function checkFileSignature(kind: MediaKind, filePath: string): Promise<void> {
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_LENGTH - 1 }));
  const { names, pattern } = FORMATS_BY_KIND[kind];
  if (!pattern.test(signature.toString('hex'))) {
    throw new UnsupportedMediaError(`The content of a ${kind} must be ${names}`);
  }
}
