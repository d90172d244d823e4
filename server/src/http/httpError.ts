interface HttpErrorOptions {
  details?: Record<string, unknown>;
  /** Logged, and never sent to the client. */
  cause?: unknown;
  headers?: Record<string, string>;
}

/** A refusal that reaches the client as `{code, message, details}`. */
export class HttpError extends Error {
  readonly details: Record<string, unknown> | undefined;
  readonly headers: Record<string, string>;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    { details, cause, headers = {} }: HttpErrorOptions = {},
  ) {
    super(message, { cause });
    this.name = 'HttpError';
    this.details = details;
    this.headers = headers;
  }
}

/** Also the answer for another user's resource, so that its existence stays private. */
export function createNotFoundError(resourceName: string): HttpError {
  return new HttpError(404, 'not_found', `${resourceName} not found`);
}

export function createValidationError(message: string): HttpError {
  return new HttpError(400, 'validation_failed', message);
}
