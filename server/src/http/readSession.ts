import type { Request } from 'express';

import type { Context } from '../context';
import { authenticate, type Session } from '../modules/auth/authenticate';
import { HttpError } from './httpError';

export interface SessionByAuthMode {
  required: Session;
  /** Null without an Authorization header. An invalid token is still refused. */
  optional: Session | null;
  none: null;
}

export type AuthMode = keyof SessionByAuthMode;

const SESSION_READERS: {
  [Mode in AuthMode]: (context: Context, request: Request) => Promise<SessionByAuthMode[Mode]>;
} = {
  required: requireSession,
  optional: async (context, request) =>
    request.headers.authorization ? requireSession(context, request) : null,
  none: async () => null,
};

export function readSession<Mode extends AuthMode>(
  mode: Mode,
  context: Context,
  request: Request,
): Promise<SessionByAuthMode[Mode]> {
  return SESSION_READERS[mode](context, request);
}

async function requireSession(context: Context, request: Request): Promise<Session> {
  const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const session = bearerToken ? await authenticate(context, bearerToken) : null;
  if (session) return session;
  throw new HttpError(401, 'unauthorized', 'A valid bearer token is required', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}
