import type { Context } from '../../context';

export interface Session {
  userId: string;
}

/** Returns the session that `bearerToken` belongs to, or null if it is unknown or revoked. */
export const authenticate: (
  context: Context,
  bearerToken: string,
) => Promise<Session | null> = async () => null;
