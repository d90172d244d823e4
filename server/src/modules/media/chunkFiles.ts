import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import type { Context } from '../../context';
import { statIfExists } from '../../files/statIfExists';
import { createValidationError, HttpError } from '../../http/httpError';

const MAX_CHUNK_BYTES = 4 * 2 ** 20;
const ORPHANED_CHUNK_AGE_MS = 3_600_000;

/**
 * Returns a parser that streams the form's `chunk` to a temporary file, and puts that file and the
 * form's fields in `request.body`. The file is deleted when the response ends.
 */
export function createChunkFormParser({ config, logger }: Context): RequestHandler {
  const parseForm = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, config.chunkDirectory),
    }),
    // The parser refuses a file that reaches its limit.
    limits: { fileSize: MAX_CHUNK_BYTES + 1, files: 1, fields: 16, fieldSize: 100 },
  }).single('chunk');

  return (request, response, next) => {
    response.once('close', () => {
      if (!request.file?.path) return;
      rm(request.file.path, { force: true }).catch((error: unknown) =>
        logger.warn({ err: error }, 'Deleting a chunk file failed'),
      );
    });
    parseForm(request, response, (error: unknown) => {
      request.body = { ...request.body, chunk: request.file };
      next(error ? convertParserError(error) : undefined);
    });
  };
}

export async function createChunkDirectory({ config }: Context): Promise<void> {
  await mkdir(config.chunkDirectory, { recursive: true });
}

/** Deletes the chunk files that a killed process left behind. */
export async function deleteOrphanedChunks({ config }: Context): Promise<void> {
  for (const fileName of await readdir(config.chunkDirectory)) {
    const filePath = path.join(config.chunkDirectory, fileName);
    const stats = await statIfExists(filePath);
    if (stats && Date.now() - stats.mtimeMs > ORPHANED_CHUNK_AGE_MS) {
      await rm(filePath, { force: true });
    }
  }
}

function convertParserError(error: unknown): unknown {
  // A 4xx for a failure of the disk would make the phone give the upload up.
  if (error instanceof Error && 'syscall' in error) return error;
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'payload_too_large', `chunk exceeds ${MAX_CHUNK_BYTES} bytes`, {
      details: { maxBytes: MAX_CHUNK_BYTES },
    });
  }
  return createValidationError(`The multipart body is malformed: ${String(error)}`);
}
