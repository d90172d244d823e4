import type { Transaction } from '../../db/database';
import {
  deleteLiveShare,
  findLiveShare,
  getSwitchChange,
  insertSharedFix,
  saveLiveShare,
} from '../../db/liveShareRepository';
import { listTrackPoints } from '../../db/trackPointRepository';
import type { ClimbEvent } from '../../domain/climb/climbEvent';
import type { LiveShare } from '../../domain/sharing/liveShare';
import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import type { User } from '../../domain/user/user';
import type { ClimbObserver } from '../climb/climbObserver';
import { invalidateLiveShare } from './liveShareQuery';
import type { SharingDependencies } from './sharingDependencies';

type FixEvent = Extract<ClimbEvent, { type: 'fixAccepted' }>;

async function createLiveShare(
  transaction: Transaction,
  userId: string,
  { climb, fix }: FixEvent,
): Promise<LiveShare> {
  const [firstPoint] = await listTrackPoints(transaction, climb.id, { maxPointCount: 1 });
  return {
    climbId: climb.id,
    userId,
    sharedSince: firstPoint?.t === fix.at ? 0 : fix.at,
    nextPositionDueAt: fix.at,
    waitingCount: 0,
    sentAt: null,
    sentFixAt: null,
  };
}

/** Stores the fixes that may be shared, and decides when a position is due. */
export function createSharingObserver(dependencies: SharingDependencies): ClimbObserver {
  const { services, queryClient, session, uploads } = dependencies;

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

  /** Fixes are delivered late, so one can have been recorded before sharing was turned on. */
  async function isBeforeSwitchChange(transaction: Transaction, userId: string, at: Instant) {
    const { clockTime } = await getSwitchChange(transaction, userId);
    // A change in the future was stamped by a wrong clock, and must not hold back every position.
    return at < clockTime && clockTime <= services.clock.now();
  }

  async function handleFix(transaction: Transaction, user: User, event: FixEvent): Promise<void> {
    const { climb, fix, alerts } = event;
    if (await isBeforeSwitchChange(transaction, user.id, fix.at)) return;

    const share =
      (await findLiveShare(transaction, climb.id)) ??
      (await createLiveShare(transaction, user.id, event));
    if (fix.at >= share.nextPositionDueAt || alerts.length > 0) {
      const nextPositionDueAt = fix.at + user.shareIntervalMin * MINUTE_MS;
      await enqueuePosition(transaction, { ...share, nextPositionDueAt });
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
      if (!user?.shareEnabled || user.id !== event.climb.userId) {
        // Sharing also stops without this phone's switch: on another phone, or with the account.
        await deleteLiveShare(transaction, event.climb.id);
      } else if (event.type === 'fixAccepted') await handleFix(transaction, user, event);
      else await handleClimbChange(transaction, event);
    },
    onCommit: () => uploads.flushInOrder(['sharingSettings', 'livePosition']),
  };
}
