import type { User } from '../../domain/user/user';
import { getLanguage } from '../../i18n/language';
import type { Core } from '../runtime/core';
import { applyUnsentEdits } from './applyUnsentEdits';
import type { Session } from './createSession';

export function createSignIn({ services, database, session }: Core & { session: Session }) {
  const { api, appleSignIn } = services;

  async function openSession(grant: { user: User; sessionToken: string }): Promise<User> {
    const user = await applyUnsentEdits(database, grant.user);
    await session.signIn(user, grant.sessionToken);
    return user;
  }

  async function requestCode(email: string): Promise<void> {
    await api.request('post', '/auth/email/request', { body: { email, language: getLanguage() } });
  }

  async function signInWithCode(email: string, code: string): Promise<User> {
    return openSession(await api.request('post', '/auth/email/verify', { body: { email, code } }));
  }

  /** Returns null when the user cancels. */
  async function signInWithApple(): Promise<User | null> {
    const credential = await appleSignIn.requestCredential();
    if (!credential) return null;
    return openSession(await api.request('post', '/auth/apple', { body: credential }));
  }

  return { requestCode, signInWithCode, signInWithApple };
}
