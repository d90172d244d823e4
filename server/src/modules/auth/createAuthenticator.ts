import DataLoader from 'dataloader';
import type { DataSource } from 'typeorm';

import { createPreparedQuery } from '../../database/createPreparedQuery';
import { hashText } from './hashText';

export interface Session {
  userId: string;
  tokenHash: string;
}

/** Returns the session that `bearerToken` belongs to, or null if it is unknown or revoked. */
export type Authenticate = (bearerToken: string) => Promise<Session | null>;

const selectSessions = createPreparedQuery<Session>(
  'select_sessions',
  'SELECT user_id AS "userId", token_hash AS "tokenHash" FROM sessions WHERE token_hash = ANY($1)',
);

/** Requests that arrive in one turn of the event loop share one query. Nothing is cached. */
export function createAuthenticator(dataSource: DataSource): Authenticate {
  const loader = new DataLoader<string, Session | null>(
    async (tokenHashes) => {
      const sessions = await selectSessions(dataSource, [tokenHashes]);
      const sessionByTokenHash = new Map(sessions.map((session) => [session.tokenHash, session]));
      return tokenHashes.map((tokenHash) => sessionByTokenHash.get(tokenHash) ?? null);
    },
    { cache: false, batchScheduleFn: (dispatch) => setImmediate(dispatch) },
  );
  return (bearerToken) => loader.load(hashText(bearerToken));
}
