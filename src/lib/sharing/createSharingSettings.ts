import { findStoredUser } from '../../db/accountRepository';
import type { Transaction } from '../../db/database';
import { findClimb } from '../../db/climbRepository';
import {
  deleteLiveShare,
  getSwitchChange,
  listSharedClimbIds,
  saveSwitchChange,
} from '../../db/liveShareRepository';
import { hasUpload } from '../../db/uploadRepository';
import { formatIsoInstant } from '../../domain/time/instant';
import type { ShareIntervalMin, User } from '../../domain/user/user';
import { LIVE_REQUEST_TIMEOUT_MS, LIVE_MAX_BACKOFF_MS } from './liveRequestTiming';
import { invalidateLiveShare } from './liveShareQuery';
import type { SharingDependencies } from './sharingDependencies';

export type SharingSettings = ReturnType<typeof createSharingSettings>;

/** The switch and the interval take effect on the phone at once, and reach the server by the queue. */
export function createSharingSettings(dependencies: SharingDependencies) {
  const { services, database, queryClient, session, uploads, climb } = dependencies;

  async function storeSwitch(transaction: Transaction, userId: string, shareEnabled: boolean) {
    await session.updateUser(transaction, userId, { shareEnabled });
    // In both directions: no position from before this change may be sent after it.
    for (const climbId of await listSharedClimbIds(transaction, userId)) {
      await deleteLiveShare(transaction, climbId);
      await uploads.discard(transaction, { kind: 'livePosition', subjectId: climbId });
    }
    invalidateLiveShare(transaction, queryClient);
  }

  /** Takes over a switch that another phone has changed, unless this phone has a newer change. */
  async function adoptServerSwitch(transaction: Transaction, userId: string, isEnabled: boolean) {
    const user = await findStoredUser(transaction, userId);
    const isUnsent = await hasUpload(transaction, { kind: 'sharingSettings', subjectId: userId });
    if (!isUnsent && user?.shareEnabled !== isEnabled) {
      await storeSwitch(transaction, userId, isEnabled);
    }
  }

  function changeSettings(change: (transaction: Transaction, user: User) => Promise<void>) {
    return database.runTransaction(async (transaction) => {
      const { user } = session.store.getState();
      if (!user) throw new Error('Sharing settings cannot be changed while signed out');
      await change(transaction, user);
      await uploads.enqueue(transaction, {
        kind: 'sharingSettings',
        subjectId: user.id,
        userId: user.id,
      });
    });
  }

  function setEnabled(isEnabled: boolean): Promise<void> {
    return changeSettings(async (transaction, user) => {
      if (user.shareEnabled === isEnabled) return;
      await saveSwitchChange(transaction, user.id, services.clock.now());
      await storeSwitch(transaction, user.id, isEnabled);
    });
  }

  function setIntervalMin(shareIntervalMin: ShareIntervalMin): Promise<void> {
    return changeSettings((transaction, user) =>
      session.updateUser(transaction, user.id, { shareIntervalMin }),
    );
  }

  /** Needs a connection: until the server has answered, the old link still works. */
  async function resetLink(): Promise<void> {
    const { api, userId } = await session.requireAuthorization();
    const { shareUrl } = await api.request('post', '/account/sharing/reset-link', {});
    await database.runTransaction((transaction) =>
      session.updateUser(transaction, userId, { shareUrl }),
    );
  }

  /** The server shows a climb to watchers only when it arrives while the switch is on. */
  async function enqueueOpenClimb(transaction: Transaction, userId: string): Promise<void> {
    const climbId = climb.store.getState().climb?.id;
    const openClimb = climbId ? await findClimb(transaction, climbId) : null;
    if (openClimb?.userId === userId) await climb.enqueueUpload(transaction, openClimb);
  }

  uploads.registerHandler('sharingSettings', {
    maxBackoffMs: LIVE_MAX_BACKOFF_MS,
    async send({ api, userId }) {
      const { user, changedAt } = await database.runTransaction(async (transaction) => ({
        user: await findStoredUser(transaction, userId),
        ...(await getSwitchChange(transaction, userId)),
      }));
      if (!user) return undefined;

      const { shareEnabled } = await api.request('put', '/account/sharing', {
        body: {
          shareEnabled: user.shareEnabled,
          shareIntervalMin: user.shareIntervalMin,
          changedAt: formatIsoInstant(changedAt),
        },
        timeoutMs: LIVE_REQUEST_TIMEOUT_MS,
      });
      return async (transaction) => {
        await adoptServerSwitch(transaction, userId, shareEnabled);
        if (shareEnabled) await enqueueOpenClimb(transaction, userId);
      };
    },
  });

  return { setEnabled, setIntervalMin, resetLink, adoptServerSwitch };
}
