import type { Api } from '../../api/api';
import { getErrorCode } from '../../api/apiError';
import { SECOND_MS } from '../../domain/time/instant';

const REVOCATION_TIMEOUT_MS = 8 * SECOND_MS;

/** Resolves when the server no longer accepts `sessionToken`. */
export async function revokeSessionToken(api: Api, sessionToken: string): Promise<void> {
  try {
    await api.request('post', '/auth/sign-out', { sessionToken, timeoutMs: REVOCATION_TIMEOUT_MS });
  } catch (error) {
    if (getErrorCode(error) !== 'unauthorized') throw error;
  }
}
