import { tolerateApiError } from '../../api/tolerateApiError';
import { findStoredUser } from '../../db/accountRepository';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import { watchReconnect } from '../runtime/watchReconnect';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { applyUnsentEdits } from './applyUnsentEdits';
import type { Session } from './createSession';

type ProfileDependencies = Core & { session: Session; uploads: UploadQueue };

/** Keeps the stored profile and the server's in step. */
export function createProfile({ services, database, session, uploads }: ProfileDependencies) {
  async function refreshUser(): Promise<void> {
    const authorization = await session.getAuthorization();
    if (!authorization) return;
    const userBeforeRequest = session.store.getState().user;
    const serverUser = await authorization.api.request('get', '/account', {});

    await database.runTransaction(async (transaction) => {
      // The response can predate a change that was made, and acknowledged, during the request.
      if (session.store.getState().user !== userBeforeRequest) return;
      const user = await applyUnsentEdits(transaction, serverUser);
      await session.updateUser(transaction, user.id, user);
    });
  }

  function requestRefresh(): void {
    const description = 'Refreshing the profile';
    runInBackground(description, tolerateApiError(description, refreshUser()));
  }

  function saveDisplayName(userId: string, displayName: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await session.updateUser(transaction, userId, { displayName });
      await uploads.enqueue(transaction, { kind: 'profile', subjectId: userId, userId });
    });
  }

  uploads.registerHandler('profile', {
    async send({ api, userId }) {
      const user = await findStoredUser(database, userId);
      if (user) await api.request('patch', '/account', { body: { displayName: user.displayName } });
      return undefined;
    },
  });

  async function start(): Promise<void> {
    requestRefresh();
    watchReconnect(services.connectivity, requestRefresh);
    watchForeground(requestRefresh);
  }

  return { start, refreshUser, saveDisplayName };
}
