import { isNetworkError, NETWORK_ERROR_CODE } from '../../api/apiError';
import { findOldestDueUpload, postponeDueUploads } from '../../db/uploadRepository';
import { SECOND_MS } from '../../domain/time/instant';
import type { UploadKind } from '../../domain/upload/upload';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { attemptUpload } from './attemptUpload';
import { calculateRetryTime } from './calculateRetryTime';
import type { UploadHandler } from './uploadHandler';

const HEALTH_CHECK_TIMEOUT_MS = 12 * SECOND_MS;

interface UploadWork {
  kind: UploadKind;
  handler: UploadHandler;
  /** Called after each write to the queue. */
  onQueueChange(): void;
}

/** Any answer from the server counts, an error included. */
async function isServerReachable({ api }: Core['services']): Promise<boolean> {
  return api.request('get', '/health', { timeoutMs: HEALTH_CHECK_TIMEOUT_MS }).then(
    () => true,
    (error: unknown) => !isNetworkError(error),
  );
}

/**
 * Attempts the due uploads of one kind, oldest first.
 *
 * Building a request can read hours of fixes, so a health check goes first when the connection is
 * in doubt. The system's offline state alone holds nothing back, because it can be out of date.
 */
export async function sendDueUploads(
  dependencies: Core & { session: Session },
  { kind, handler, onQueueChange }: UploadWork,
): Promise<void> {
  const { services, database, session } = dependencies;
  const { connectivity, clock } = services;
  let lastErrorCode: string | null = null;

  async function findNextAttempt() {
    const authorization = await session.getAuthorization();
    if (!authorization) return null;
    const dueFilter = { userId: authorization.userId, kind, now: clock.now() };
    const upload = await findOldestDueUpload(database, dueFilter);
    return upload && { authorization, dueFilter, upload };
  }

  for (;;) {
    let attempt = await findNextAttempt();
    if (!attempt) return;

    const wasOffline = !connectivity.isOnline();
    if (wasOffline || lastErrorCode === NETWORK_ERROR_CODE) {
      // A check that predates a reconnection must not restore the backoff that it cleared.
      const isConnected =
        (await isServerReachable(services)) || (wasOffline && connectivity.isOnline());
      if (!isConnected) {
        await postponeDueUploads(database, attempt.dueFilter, {
          errorCode: NETWORK_ERROR_CODE,
          nextAttemptAt: calculateRetryTime(handler, attempt.upload, clock.now()),
        });
        return onQueueChange();
      }
      // During the check, the upload can gain a dependency, be discarded or lose its session.
      attempt = await findNextAttempt();
      if (!attempt) return;
    }
    const { authorization, upload } = attempt;
    lastErrorCode = await attemptUpload(dependencies, authorization, handler, upload);
    onQueueChange();
  }
}
