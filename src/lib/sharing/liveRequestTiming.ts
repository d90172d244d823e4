import { SECOND_MS } from '../../domain/time/instant';

/** Under the 15 s that Android gives a background job. */
export const LIVE_REQUEST_TIMEOUT_MS = 12 * SECOND_MS;

/** The interval between fixes: signal on a ridge can last only seconds, so each fix tries again. */
export const LIVE_MAX_BACKOFF_MS = 10 * SECOND_MS;
