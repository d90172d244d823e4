import { randomBytes } from 'node:crypto';

import type { Context } from '../../context';
import { getProfile } from '../account/userService';
import type { Session } from './createAuthenticator';
import type { SignInResult } from './authSchemas';
import { hashText } from './hashText';
import { StoredSession } from './storedSession.entity';

const SESSION_TOKEN_BYTE_COUNT = 32;

export async function createSession(context: Context, userId: string): Promise<SignInResult> {
  const sessionToken = randomBytes(SESSION_TOKEN_BYTE_COUNT).toString('base64url');
  await context.dataSource.manager.insert(StoredSession, {
    tokenHash: hashText(sessionToken),
    userId,
    createdAt: context.clock.now(),
  });
  return { sessionToken, user: await getProfile(context, userId) };
}

export async function revokeSession(context: Context, { tokenHash }: Session): Promise<void> {
  await context.dataSource.manager.delete(StoredSession, { tokenHash });
}
