import type { Context } from '../../context';
import { hashText } from './hashText';

export interface Session {
  userId: string;
  tokenHash: string;
}

/** Returns the session that `bearerToken` belongs to, or null if it is unknown or revoked. */
export async function authenticate(context: Context, bearerToken: string): Promise<Session | null> {
  const [session] = await context.dataSource.query<Session[]>(
    'SELECT user_id AS "userId", token_hash AS "tokenHash" FROM sessions WHERE token_hash = $1',
    [hashText(bearerToken)],
  );
  return session ?? null;
}
