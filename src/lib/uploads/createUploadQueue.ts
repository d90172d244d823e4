import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../../db/database';
import {
  clearUploadDelays,
  deleteUpload,
  findOldestDueUpload,
  listNextAttempts,
  listUploads,
  resetUpload,
  upsertUpload,
} from '../../db/uploadRepository';
import type { Upload, UploadKey, UploadKind } from '../../domain/upload/upload';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import { watchReconnect } from '../runtime/watchReconnect';
import { attemptUpload } from './attemptUpload';
import type { UploadHandler } from './uploadHandler';

export interface UploadRequest extends UploadKey {
  /** The subject's owner, which differs from the current account for a climb after a sign-out. */
  userId: string | null;
  /** The upload waits while any of these is in the queue. */
  dependencies?: UploadKey[];
  /** Defers the first attempt, up to MAX_UPLOAD_DELAY_MS, so that changes share one request. */
  delayMs?: number;
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

/**
 * A durable queue of subjects whose state the server has not acknowledged. Each kind is sent
 * oldest first by its own worker, so a video never delays a position.
 */
export function createUploadQueue(dependencies: Core & { session: Session }) {
  const { services, database, session } = dependencies;
  /** The current account's queue, oldest first. */
  const store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  const workers = new Map<UploadKind, () => Promise<void>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendDueUploads(kind: UploadKind, handler: UploadHandler): Promise<void> {
    for (;;) {
      const authorization = await session.getAuthorization();
      if (!authorization) return;
      const { userId } = authorization;
      const upload = await findOldestDueUpload(database, {
        userId,
        kind,
        now: services.clock.now(),
      });
      if (!upload) return;
      await attemptUpload(dependencies, authorization, handler, upload);
      // The outcome can unblock another kind, or need a retry timer.
      await dispatchWorkers();
    }
  }

  const dispatchWorkers = createCoalescedTask(async () => {
    const userId = session.getOwnerId();
    store.setState({ uploads: await listUploads(database, userId) });

    clearTimeout(retryTimer);
    if (userId === null || session.store.getState().status !== 'signedIn') return;
    const now = services.clock.now();
    const nextAttempts = await listNextAttempts(database, { userId, now });
    let shortestDelayMs = Infinity;
    for (const { kind, nextAttemptAt } of nextAttempts) {
      if (nextAttemptAt <= now) runInBackground(`Uploading ${kind}`, flushInOrder([kind]));
      else shortestDelayMs = Math.min(shortestDelayMs, nextAttemptAt - now);
    }
    if (shortestDelayMs < Infinity) retryTimer = setTimeout(requestFlush, shortestDelayMs);
  });

  /** Starts sending every due upload, without waiting for the result. */
  function requestFlush(): void {
    runInBackground('Dispatching uploads', dispatchWorkers());
  }

  /** Attempts the due uploads of each kind in turn. Resolves whether or not they succeed. */
  async function flushInOrder(kinds: UploadKind[]): Promise<void> {
    for (const kind of kinds) await workers.get(kind)?.();
  }

  /** Clears every backoff and delay, and resolves when no upload can make further progress. */
  async function flushAll(): Promise<void> {
    await clearUploadDelays(database);
    await dispatchWorkers();
    let previousUploadCount = Infinity;
    while (store.getState().uploads.length < previousUploadCount) {
      previousUploadCount = store.getState().uploads.length;
      await Promise.all([...workers.values()].map((runWorker) => runWorker()));
    }
  }

  function registerHandler(kind: UploadKind, handler: UploadHandler): void {
    workers.set(
      kind,
      createCoalescedTask(() => sendDueUploads(kind, handler)),
    );
  }

  /** Call it in the transaction that changes the subject. */
  async function enqueue(transaction: Transaction, request: UploadRequest): Promise<void> {
    const now = services.clock.now();
    await upsertUpload(transaction, {
      ...request,
      dependencies: request.dependencies ?? [],
      createdAt: now,
      // 0 and not `now`: a device clock that is set back must not hold the upload.
      nextAttemptAt: request.delayMs ? now + request.delayMs : 0,
    });
    transaction.afterCommit(requestFlush);
  }

  async function discard(transaction: Transaction, key: UploadKey): Promise<void> {
    await deleteUpload(transaction, key);
    transaction.afterCommit(requestFlush);
  }

  async function retry(key: UploadKey): Promise<void> {
    await resetUpload(database, key);
    await dispatchWorkers();
  }

  async function start(): Promise<void> {
    const requestFlushAll = () => runInBackground('Flushing uploads', flushAll());
    watchReconnect(services.connectivity, requestFlushAll);
    session.watchSignIn(requestFlushAll);
    session.store.subscribe(requestFlush);
    watchForeground(requestFlush);
    await dispatchWorkers();
  }

  return {
    store,
    start,
    registerHandler,
    enqueue,
    discard,
    retry,
    requestFlush,
    flushInOrder,
    flushAll,
  };
}
