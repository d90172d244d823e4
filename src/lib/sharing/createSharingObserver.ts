import type { Transaction } from '../../db/database';
import {
  findLiveShare,
  getSwitchChangedAt,
  insertSharedFix,
  saveLiveShare,
} from '../../db/liveShareRepository';
import type { ClimbEvent } from '../../domain/climb/climbEvent';
import type { LiveShare } from '../../domain/sharing/liveShare';
import { MINUTE_MS } from '../../domain/time/instant';
import type { User } from '../../domain/user/user';
import type { ClimbObserver } from '../climb/climbObserver';
import { invalidateLiveShare } from './liveShareQuery';
import type { SharingDependencies } from './sharingDependencies';

type FixEvent = Extract<ClimbEvent, { type: 'fixAccepted' }>;

/** Stores the fixes that may be shared, and decides when a position is due. */
export function createSharingObserver(dependencies: SharingDependencies): ClimbObserver {
  const { queryClient, session, uploads } = dependencies;

  async function enqueuePosition(transaction: Transaction, share: LiveShare): Promise<void> {
    await saveLiveShare(transaction, { ...share, waitingCount: share.waitingCount + 1 });
    await uploads.enqueue(transaction, {
      kind: 'livePosition',
      subjectId: share.climbId,
      userId: share.userId,
      dependencies: [{ kind: 'sharingSettings', subjectId: share.userId }],
    });
    invalidateLiveShare(transaction, queryClient);
  }

  async function handleFix(transaction: Transaction, user: User, event: FixEvent): Promise<void> {
    const { climb, fix, alerts } = event;
    // Fixes are delivered late, so one can have been recorded before sharing was turned on.
    if (fix.at < (await getSwitchChangedAt(transaction, user.id))) return;

    const share = await findLiveShare(transaction, climb.id);
    if (!share || fix.at >= share.nextPositionDueAt || alerts.length > 0) {
      await enqueuePosition(transaction, {
        climbId: climb.id,
        userId: user.id,
        waitingCount: 0,
        sentAt: null,
        sentFixAt: null,
        ...share,
        nextPositionDueAt: fix.at + user.shareIntervalMin * MINUTE_MS,
      });
    }
    await insertSharedFix(transaction, climb.id, fix);
  }

  /** Sends the newest shared fix with the changed climb, and the next fix with fresh ETAs. */
  async function handleClimbChange(transaction: Transaction, event: ClimbEvent): Promise<void> {
    const share = await findLiveShare(transaction, event.climb.id);
    if (share) await enqueuePosition(transaction, { ...share, nextPositionDueAt: event.at });
  }

  return {
    async onEvent(transaction, event) {
      const { user } = session.store.getState();
      if (!user?.shareEnabled || user.id !== event.climb.userId) return;
      if (event.type === 'fixAccepted') await handleFix(transaction, user, event);
      else await handleClimbChange(transaction, event);
    },
    onCommit: () => uploads.flushInOrder(['sharingSettings', 'livePosition']),
  };
}
