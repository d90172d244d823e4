import type { Context } from '../../context';
import { createPreparedQuery } from '../../database/createPreparedQuery';
import { hashText } from './hashText';

export interface Session {
  userId: string;
  tokenHash: string;
}

const selectSession = createPreparedQuery<Session>(
  'select_session',
  'SELECT user_id AS "userId", token_hash AS "tokenHash" FROM sessions WHERE token_hash = $1',
);

/** Returns the session that `bearerToken` belongs to, or null if it is unknown or revoked. */
export async function authenticate(context: Context, bearerToken: string): Promise<Session | null> {
  const [session] = await selectSession(context.dataSource, [hashText(bearerToken)]);
  return session ?? null;
}
