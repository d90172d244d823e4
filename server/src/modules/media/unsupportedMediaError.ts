import { HttpError } from '../../http/httpError';

export class UnsupportedMediaError extends HttpError {
  constructor(message: string, cause?: unknown) {
    super(415, 'unsupported_media', message, { cause });
  }
}
