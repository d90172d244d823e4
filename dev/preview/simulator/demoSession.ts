import { z } from 'zod';

import type { User } from '../../../src/domain/user/user';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { requestDevRoute } from './devServer';

export interface DemoAccount {
  /** A new address creates a user. Without one, the account is the demo user's. */
  email?: string;
  displayName?: string;
}

const sessionSchema = z.object({ user: z.custom<User>(), sessionToken: z.string() });

export async function signInWithoutCode(runtime: Runtime, account: DemoAccount) {
  const session = await requestDevRoute('POST', '/dev/sessions', sessionSchema, account);
  await runtime.session.signIn(session.user, session.sessionToken);
  return session;
}
