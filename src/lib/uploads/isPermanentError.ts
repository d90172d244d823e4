import { ApiError } from '../../api/apiError';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** Returns true when repeating the same request cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  if (error.status === 503) return error.code.endsWith('_not_configured');
  return error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status);
}
