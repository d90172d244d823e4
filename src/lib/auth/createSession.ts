import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Api } from '../../api/api';
import { ApiError } from '../../api/apiError';
import { tolerateApiError } from '../../api/tolerateApiError';
import { findCurrentAccount, saveAccount, type AccountStatus } from '../../db/accountRepository';
import type { Transaction } from '../../db/database';
import { claimUnownedRows, deleteOwnedRows } from '../../db/ownedRows';
import type { User } from '../../domain/user/user';
import type { Unsubscribe } from '../../services/subscription';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import { watchReconnect } from '../runtime/watchReconnect';
import { revokeSessionToken } from './revokeSessionToken';

export interface SessionState {
  status: AccountStatus;
  /** Null exactly when `status` is `signedOut`. */
  user: User | null;
}

export interface Authorization {
  userId: string;
  sessionToken: string;
  /** Sends this user's token with every request, and marks the session expired on a 401. */
  api: Api;
}

/** Runs before an account's rows are deleted from the phone, to delete files and stop work. */
export type AccountCleanup = (userId: string) => Promise<void>;

export type Session = ReturnType<typeof createSession>;

/** Holds the current account, which owns the visible data, and its session token. */
export function createSession({ services, database, queryClient }: Core) {
  const store = createStore<SessionState>(() => ({ status: 'signedOut', user: null }));
  const accountCleanups: AccountCleanup[] = [];
  /** Keeps a revocation from reading or clearing the token that a sign-in is storing. */
  const runTokenChange = pLimit(1);
  let sessionToken: string | null = null;

  /** Returns the `user_id` of the rows that screens show and that new rows get. */
  function getOwnerId(): string | null {
    return store.getState().user?.id ?? null;
  }

  function publishState(state: SessionState): void {
    const hasOwnerChanged = (state.user?.id ?? null) !== getOwnerId();
    store.setState(state);
    if (hasOwnerChanged) runInBackground('Resetting queries', queryClient.resetQueries());
  }

  async function start(): Promise<void> {
    const account = await findCurrentAccount(database);
    if (account) store.setState(account);
    requestRevocation();
    watchReconnect(services.connectivity, requestRevocation);
  }

  /** A token that is stored while signed out is never used, and is kept only to be revoked. */
  async function revokeSignedOutToken(): Promise<void> {
    if (store.getState().status !== 'signedOut') return;
    const token = await services.tokenStore.read();
    if (token === null) return;
    await tolerateApiError(
      'Revoking the session token',
      revokeSessionToken(services.api, token).then(() => services.tokenStore.clear()),
    );
  }

  function requestRevocation(): void {
    runInBackground('Revoking the session token', runTokenChange(revokeSignedOutToken));
  }

  function signIn(user: User, newSessionToken: string): Promise<void> {
    // The last chance for the previous token, which the new one replaces.
    requestRevocation();
    return runTokenChange(storeSession, user, newSessionToken);
  }

  async function storeSession(user: User, newSessionToken: string): Promise<void> {
    // A crash between the two writes must not leave one account current with another's token.
    await setStatus('expired');
    await services.tokenStore.write(newSessionToken);
    await database.runTransaction(async (transaction) => {
      await saveAccount(transaction, { user, status: 'signedIn' });
      await claimUnownedRows(transaction, user.id);
      transaction.afterCommit(() => {
        sessionToken = newSessionToken;
        publishState({ status: 'signedIn', user });
      });
    });
  }

  function setStatus(status: 'expired' | 'signedOut'): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const account = await findCurrentAccount(transaction);
      if (account) await saveAccount(transaction, { user: account.user, status });
      transaction.afterCommit(() => {
        sessionToken = null;
        const user = status === 'signedOut' ? null : (account?.user ?? null);
        publishState({ status: user ? status : 'signedOut', user });
      });
    });
  }

  /** Works offline. The account's rows, unsent uploads included, stay for its next sign-in. */
  async function signOut(): Promise<void> {
    await setStatus('signedOut');
    requestRevocation();
  }

  async function deleteAccountData(userId: string): Promise<void> {
    await setStatus('signedOut');
    await services.tokenStore.clear();
    for (const runCleanup of accountCleanups) await runCleanup(userId);
    await database.runTransaction((transaction) => deleteOwnedRows(transaction, userId));
  }

  /** Changes the stored profile. Does nothing when `userId` is no longer the current account. */
  async function updateUser(transaction: Transaction, userId: string, changes: Partial<User>) {
    const account = await findCurrentAccount(transaction);
    if (account?.user.id !== userId) return;
    const updatedAccount = { ...account, user: { ...account.user, ...changes } };
    await saveAccount(transaction, updatedAccount);
    transaction.afterCommit(() => publishState(updatedAccount));
  }

  /** Returns null unless signed in. Rejects, and stays signed in, when the keychain is locked. */
  async function getAuthorization(): Promise<Authorization | null> {
    const { status, user } = store.getState();
    if (status !== 'signedIn' || !user) return null;

    const token = sessionToken ?? (await services.tokenStore.read());
    if (store.getState().status !== 'signedIn' || getOwnerId() !== user.id) return null;
    if (token === null) {
      await setStatus('expired');
      return null;
    }
    sessionToken = token;
    return { userId: user.id, sessionToken: token, api: createAuthorizedApi(token) };
  }

  /** Like `getAuthorization`, but rejects with the server's 401 error when not signed in. */
  async function requireAuthorization(): Promise<Authorization> {
    const authorization = await getAuthorization();
    if (authorization) return authorization;
    throw new ApiError({
      status: 401,
      code: 'unauthorized',
      message: 'No session token is stored',
    });
  }

  function createAuthorizedApi(token: string): Api {
    return {
      baseUrl: services.api.baseUrl,
      async request(method, path, options) {
        try {
          return await services.api.request(method, path, { ...options, sessionToken: token });
        } catch (error) {
          const isTokenRefused = error instanceof ApiError && error.status === 401;
          if (isTokenRefused && token === sessionToken) await setStatus('expired');
          throw error;
        }
      },
    };
  }

  /** Calls `listener` after each sign-in, and at launch when the stored account is signed in. */
  function watchSignIn(listener: (user: User) => void): Unsubscribe {
    return store.subscribe(({ status, user }, previous) => {
      if (user && status === 'signedIn' && previous.status !== 'signedIn') listener(user);
    });
  }

  return {
    store,
    start,
    signIn,
    signOut,
    deleteAccountData,
    updateUser,
    getOwnerId,
    getAuthorization,
    requireAuthorization,
    watchSignIn,
    addAccountCleanup: (cleanup: AccountCleanup) => void accountCleanups.push(cleanup),
  };
}
