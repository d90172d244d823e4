/** The `code` of a request that received no response from the server. */
export const NETWORK_ERROR_CODE = 'network_unreachable';

interface ApiErrorFields {
  /** Null when no response arrived. */
  status: number | null;
  /** A stable identifier, which the app translates. */
  code: string;
  message: string;
  details?: Record<string, unknown>;
}

export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly details: Record<string, unknown>;

  constructor({ status, code, message, details = {} }: ApiErrorFields) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError({ status: null, code: NETWORK_ERROR_CODE, message });
}

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function isNetworkError(error: unknown): boolean {
  return getErrorCode(error) === NETWORK_ERROR_CODE;
}
