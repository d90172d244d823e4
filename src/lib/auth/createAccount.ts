import { SECOND_MS } from '../../domain/time/instant';
import type { ClimbRecorder } from '../climb/createClimbRecorder';
import type { Core } from '../runtime/core';
import type { LiveSharing } from '../sharing/createLiveSharing';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { createAccountDeletion } from './createAccountDeletion';
import { createProfile } from './createProfile';
import type { Session } from './createSession';
import { createSignIn } from './createSignIn';

const FLUSH_TIMEOUT_MS = 8 * SECOND_MS;

interface AccountDependencies extends Core {
  session: Session;
  uploads: UploadQueue;
  climb: ClimbRecorder;
  sharing: LiveSharing;
}

export function createAccount(dependencies: AccountDependencies) {
  const { session, uploads, climb, sharing } = dependencies;

  /** Sends what it can before a sign-out. A long upload goes on, but is not waited for. */
  async function sendWaitingUploads(): Promise<void> {
    await Promise.race([
      uploads.flushAll(),
      new Promise((resolve) => setTimeout(resolve, FLUSH_TIMEOUT_MS)),
    ]);
  }

  async function signOut(): Promise<void> {
    const openClimb = climb.store.getState().climb;
    if (openClimb && openClimb.userId === session.getOwnerId()) {
      await sharing.setEnabled(false);
      await uploads.flushInOrder(['sharingSettings']);
    }
    await session.signOut();
  }

  return {
    ...createSignIn(dependencies),
    ...createProfile(dependencies),
    sendWaitingUploads,
    signOut,
    deleteAccount: createAccountDeletion(session),
  };
}
