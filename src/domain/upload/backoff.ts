import { MINUTE_MS, SECOND_MS } from '../time/instant';

const INITIAL_BACKOFF_MS = 2 * SECOND_MS;

/** The upper bound of an upload's backoff, and of the delay before its first attempt. */
export const MAX_UPLOAD_DELAY_MS = 5 * MINUTE_MS;

/**
 * Returns the delay before the next attempt: exponential in `attemptCount`, capped at
 * `maxBackoffMs`, and reduced by up to half according to `jitterFraction` (0-1).
 */
export function calculateBackoffMs(
  attemptCount: number,
  maxBackoffMs: number,
  jitterFraction: number,
): number {
  const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** attemptCount, maxBackoffMs);
  return Math.round(backoffMs * (1 - jitterFraction / 2));
}
