import type { Request } from 'express';

import type { Authenticate, Session } from '../modules/auth/createAuthenticator';
import { HttpError } from './httpError';

export interface SessionByAuthMode {
  required: Session;
  /** Null without an Authorization header. An invalid token is still refused. */
  optional: Session | null;
  none: null;
}

export type AuthMode = keyof SessionByAuthMode;

const SESSION_READERS: {
  [Mode in AuthMode]: (
    authenticate: Authenticate,
    request: Request,
  ) => Promise<SessionByAuthMode[Mode]>;
} = {
  required: requireSession,
  optional: async (authenticate, request) =>
    request.headers.authorization ? requireSession(authenticate, request) : null,
  none: async () => null,
};

export function readSession<Mode extends AuthMode>(
  mode: Mode,
  authenticate: Authenticate,
  request: Request,
): Promise<SessionByAuthMode[Mode]> {
  return SESSION_READERS[mode](authenticate, request);
}

async function requireSession(authenticate: Authenticate, request: Request): Promise<Session> {
  const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = bearerToken ? await authenticate(bearerToken) : null;
  if (session) return session;
  throw new HttpError(401, 'unauthorized', 'A valid bearer token is required', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}
