import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';

import { isConnectionError } from '../database/isConnectionError';
import { hasErrorCode } from '../files/hasErrorCode';
import { createNotFoundError, HttpError } from './httpError';

export const errorBodySchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });

/** The shape of the errors that Express and its body parser raise for a bad request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  // Express recognises an error handler by its four parameters.
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  return (error: unknown, _request, response, _next) => {
    const { status, code, message, details, headers } = classifyError(error);
    if (status >= 500) logger[status === 503 ? 'warn' : 'error']({ err: error }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    response
      .status(status)
      .set({ ...headers, 'Cache-Control': 'no-store' })
      .type('json')
      .json({ code, message, details });
  };
}

function classifyError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (hasErrorCode(error, 'ENOSPC', 'EDQUOT')) {
    return new HttpError(507, 'storage_full', "The server's storage is full");
  }
  if (isConnectionError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable');
  }
  const clientError = clientErrorSchema.safeParse(error);
  if (!clientError.success) return new HttpError(500, 'internal_error', 'Internal server error');
  const { status, limit } = clientError.data;
  if (status === 404) return createNotFoundError('Resource');
  if (status === 413) {
    return new HttpError(413, 'payload_too_large', `Request body exceeds ${limit} bytes`, {
      details: { maxBytes: limit },
    });
  }
  return new HttpError(status, 'validation_failed', 'The request is malformed');
}
