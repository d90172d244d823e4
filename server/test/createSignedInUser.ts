import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import type { User } from '../src/modules/account/user.entity';
import { insertUser } from '../src/modules/account/userService';
import { createSession } from '../src/modules/auth/sessionService';
import type { TestServer } from './startTestServer';

export type SignedInUser = Awaited<ReturnType<typeof createSignedInUser>>;

/** Creates a user with a session. Its `http` sends the session's token with every request. */
export async function createSignedInUser(server: TestServer, fields: Partial<User> = {}) {
  const id = fields.id ?? randomUUID();
  const defaults = { id, email: `${id}@example.com`, displayName: 'Aki' };
  await insertUser(server.context, { ...defaults, authProvider: 'email', ...fields });
  const { user, sessionToken } = await createSession(server.context, id);
  return {
    ...user,
    sessionToken,
    sharePath: new URL(user.shareUrl).pathname,
    http: supertest.agent(server.url).auth(sessionToken, { type: 'bearer' }),
  };
}
