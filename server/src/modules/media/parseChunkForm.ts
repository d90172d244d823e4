import type { RequestHandler } from 'express';
import multer, { MulterError } from 'multer';

import { createValidationError, HttpError } from '../../http/httpError';

const MAX_CHUNK_BYTES = 4 * 2 ** 20;

// The parser refuses a file that reaches its limit.
const parseForm = multer({
  limits: { fileSize: MAX_CHUNK_BYTES + 1, files: 1, fields: 16, fieldSize: 100 },
}).single('chunk');

/** Puts the form's fields and the bytes of its `chunk` file in `request.body`. */
export const parseChunkForm: RequestHandler = (request, response, next) => {
  parseForm(request, response, (error: unknown) => {
    request.body = { ...request.body, chunk: request.file?.buffer };
    next(error ? convertToHttpError(error) : undefined);
  });
};

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, 'payload_too_large', `chunk exceeds ${MAX_CHUNK_BYTES} bytes`, {
      details: { maxBytes: MAX_CHUNK_BYTES },
    });
  }
  return createValidationError(`The multipart body is malformed: ${String(error)}`);
}
