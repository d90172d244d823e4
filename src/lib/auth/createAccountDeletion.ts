import AsyncStorage from '@react-native-async-storage/async-storage';

import { isNetworkError } from '../../api/apiError';
import { SECOND_MS } from '../../domain/time/instant';
import { runInBackground } from '../runtime/runInBackground';
import type { Session } from './createSession';

const DELETION_TIMEOUT_MS = 60 * SECOND_MS;

/** Holds the id of the account whose deletion request has received no response. */
const UNCONFIRMED_DELETION_KEY = 'unconfirmedAccountDeletion';

/** Returns a function that deletes the account on the server, and only then on the phone. */
export function createAccountDeletion(session: Session): () => Promise<void> {
  async function deleteLocalData(userId: string): Promise<void> {
    await session.deleteAccountData(userId);
    await AsyncStorage.removeItem(UNCONFIRMED_DELETION_KEY);
  }

  /** Sessions do not expire, so a refused token shows that the unanswered request succeeded. */
  async function completeUnconfirmedDeletion(userId: string): Promise<void> {
    const unconfirmedUserId = await AsyncStorage.getItem(UNCONFIRMED_DELETION_KEY);
    if (unconfirmedUserId === userId) await deleteLocalData(userId);
  }

  session.store.subscribe(({ status, user }, previous) => {
    if (!user || previous.status !== 'signedIn') return;
    // Otherwise the profile was refreshed or edited, so the account is still in use.
    const task =
      status === 'expired'
        ? completeUnconfirmedDeletion(user.id)
        : AsyncStorage.removeItem(UNCONFIRMED_DELETION_KEY);
    runInBackground('Resolving an unconfirmed account deletion', task);
  });

  return async () => {
    const { api, userId } = await session.requireAuthorization();
    try {
      await api.request('delete', '/account', { timeoutMs: DELETION_TIMEOUT_MS });
    } catch (error) {
      if (isNetworkError(error)) await AsyncStorage.setItem(UNCONFIRMED_DELETION_KEY, userId);
      throw error;
    }
    await deleteLocalData(userId);
  };
}
