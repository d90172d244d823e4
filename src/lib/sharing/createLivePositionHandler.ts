import { findStoredUser } from '../../db/accountRepository';
import { findClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import {
  deleteLiveShare,
  deleteSharedFixesBefore,
  findLiveShare,
  listSharedFixes,
  saveLiveShare,
} from '../../db/liveShareRepository';
import { hasUpload } from '../../db/uploadRepository';
import type { LiveShare } from '../../domain/sharing/liveShare';
import type { Instant } from '../../domain/time/instant';
import type { UploadHandler } from '../uploads/uploadHandler';
import { buildLivePosition, type LivePositionSource } from './buildLivePosition';
import type { SharingSettings } from './createSharingSettings';
import { LIVE_MAX_BACKOFF_MS, LIVE_REQUEST_TIMEOUT_MS } from './liveRequestTiming';
import { invalidateLiveShare } from './liveShareQuery';
import type { SharingDependencies } from './sharingDependencies';

/** Sends the newest shared fix with the whole backlog, so that one request is enough. */
export function createLivePositionHandler(
  { services, database, queryClient, climb: recorder }: SharingDependencies,
  settings: SharingSettings,
): UploadHandler {
  /** Returns null when nothing may be sent. */
  async function readSource(
    transaction: Transaction,
    userId: string,
    climbId: string,
  ): Promise<LivePositionSource | null> {
    const user = await findStoredUser(transaction, userId);
    const share = await findLiveShare(transaction, climbId);
    const climb = await findClimb(transaction, climbId);
    const fixes = await listSharedFixes(transaction, climbId);
    const newestFix = fixes.at(-1);
    if (!user?.shareEnabled || !share || !climb || !newestFix) {
      await deleteLiveShare(transaction, climbId);
      return null;
    }
    const isClimbUnsent = await hasUpload(transaction, { kind: 'climb', subjectId: climbId });
    return { share, climb, fixes, newestFix, includesClimb: isClimbUnsent || !share.sentAt };
  }

  async function readBatteryPercent(): Promise<number | null> {
    try {
      return (await services.battery.getStatus()).levelPercent;
    } catch (error) {
      console.warn('The position is sent without the battery level', error);
      return null;
    }
  }

  async function storeAcknowledgement(
    transaction: Transaction,
    sentShare: LiveShare,
    sentFixAt: Instant,
  ): Promise<void> {
    const share = await findLiveShare(transaction, sentShare.climbId);
    if (!share) return;
    await saveLiveShare(transaction, {
      ...share,
      waitingCount: Math.max(0, share.waitingCount - sentShare.waitingCount),
      sentAt: services.clock.now(),
      sentFixAt,
    });
    // The sent fix stays, because a pause or a finish without a newer fix sends it again.
    await deleteSharedFixesBefore(transaction, share.climbId, sentFixAt);
    invalidateLiveShare(transaction, queryClient);
  }

  return {
    maxBackoffMs: LIVE_MAX_BACKOFF_MS,
    async send({ api, userId, subjectId: climbId }) {
      const batteryPercent = await readBatteryPercent();
      const source = await database.runTransaction((transaction) =>
        readSource(transaction, userId, climbId),
      );
      if (!source) return undefined;

      const { isStored, shareEnabled } = await api.request('put', '/live', {
        body: buildLivePosition(source, batteryPercent),
        timeoutMs: LIVE_REQUEST_TIMEOUT_MS,
      });
      return async (transaction) => {
        await storeAcknowledgement(transaction, source.share, source.newestFix.at);
        if (!shareEnabled) await settings.adoptServerSwitch(transaction, userId, false);
        else if (!isStored && source.climb.state !== 'finished') {
          // The response to the climb's upload says whether another phone has finished it.
          await recorder.enqueueUpload(transaction, source.climb);
        }
      };
    },
  };
}
