import { createStore } from 'zustand/vanilla';

import type { Transaction } from '../../db/database';
import {
  clearUploadDelays,
  deleteUpload,
  findOtherAccountReportTime,
  listNextAttempts,
  listUploads,
  resetUpload,
  upsertUpload,
} from '../../db/uploadRepository';
import type { Instant } from '../../domain/time/instant';
import type { Upload, UploadKey, UploadKind } from '../../domain/upload/upload';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import { watchReconnect } from '../runtime/watchReconnect';
import { createBackgroundScheduler } from './createBackgroundScheduler';
import { sendDueUploads } from './sendDueUploads';
import type { UploadHandler } from './uploadHandler';

/** A dispatch reads the whole queue, so the uploads that end within this time share one. */
const DISPATCH_DELAY_MS = 500;

interface UploadQueueState {
  /** The current account's queue, oldest first. */
  uploads: Upload[];
  /** When a signed-out account queued a descent report, which only its sign-in can send. */
  otherAccountReportAt: Instant | null;
}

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
  const store = createStore<UploadQueueState>(() => ({ uploads: [], otherAccountReportAt: null }));
  const workers = new Map<UploadKind, () => Promise<void>>();
  const syncBackgroundTask = createBackgroundScheduler(services.backgroundTask);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let dispatchTimer: ReturnType<typeof setTimeout> | undefined;

  /** Publishes the queue, starts the workers that have a due upload, and sets the retry timer. */
  const dispatchWorkers = createCoalescedTask(async () => {
    clearTimeout(dispatchTimer);
    dispatchTimer = undefined;
    const userId = session.getOwnerId();
    store.setState({
      uploads: await listUploads(database, userId),
      otherAccountReportAt: await findOtherAccountReportTime(database, userId),
    });

    const now = services.clock.now();
    const canSend = userId !== null && session.store.getState().status === 'signedIn';
    const nextAttempts = canSend ? await listNextAttempts(database, { userId, now }) : [];
    syncBackgroundTask(nextAttempts.length > 0);

    let shortestDelayMs = Infinity;
    for (const { kind, nextAttemptAt } of nextAttempts) {
      if (nextAttemptAt <= now) runInBackground(`Uploading ${kind}`, flushInOrder([kind]));
      else shortestDelayMs = Math.min(shortestDelayMs, nextAttemptAt - now);
    }
    clearTimeout(retryTimer);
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

  /** A request that was in flight when the app was suspended fails during the first flush. */
  async function flushInBackground(): Promise<void> {
    await flushAll();
    await flushAll();
  }

  function registerHandler(kind: UploadKind, handler: UploadHandler): void {
    const runWorker = createCoalescedTask(async () => {
      let hasChangedQueue = false;
      await sendDueUploads(dependencies, {
        kind,
        handler,
        onQueueChange() {
          hasChangedQueue = true;
          dispatchTimer ??= setTimeout(requestFlush, DISPATCH_DELAY_MS);
        },
      });
      // Timers do not run in a suspended app, so the last outcome does not wait for one.
      if (hasChangedQueue) await dispatchWorkers();
    });
    workers.set(kind, runWorker);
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
    flushInBackground,
  };
}
