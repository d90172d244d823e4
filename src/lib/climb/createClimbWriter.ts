import { findClimbOwnerId, saveClimb, saveClimbRoute } from '../../db/climbRepository';
import type { Database, Transaction } from '../../db/database';
import { insertTrackPoints } from '../../db/trackPointRepository';
import type { Climb } from '../../domain/climb/climb';
import type { ClimbEvent, ClimbUpdate } from '../../domain/climb/climbEvent';
import { convertFixToTrackPoint } from '../../domain/climb/trackPoint';
import { MINUTE_MS } from '../../domain/time/instant';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { ClimbObserver } from './climbObserver';
import { enqueueClimbUpload, enqueueTrackUpload } from './enqueueClimbUploads';

/** While climbing, fixes share one request, so that the radio is mostly idle. */
const TRACK_UPLOAD_DELAY_MS = 5 * MINUTE_MS;

type ObserverRunner = typeof runObserver;

async function runObserver(
  transaction: Transaction,
  observer: ClimbObserver,
  events: ClimbEvent[],
): Promise<void> {
  for (const event of events) await observer.onEvent?.(transaction, event);
}

/** Runs the observer in a savepoint: if it fails, the rest of the transaction still commits. */
const runIsolatedObserver: ObserverRunner = async (transaction, observer, events) => {
  const callbacks: (() => void)[] = [];
  const nestedTransaction: Transaction = {
    ...transaction,
    afterCommit: (callback) => callbacks.push(callback),
  };
  await transaction.run('SAVEPOINT climb_observer');
  try {
    await runObserver(nestedTransaction, observer, events);
    callbacks.forEach((callback) => transaction.afterCommit(callback));
  } catch (error) {
    console.error('A climb observer failed, and its writes were rolled back', error);
    await transaction.run('ROLLBACK TO climb_observer');
  }
  await transaction.run('RELEASE climb_observer');
};

/** Stores each update of the climb, with its uploads and its observers' writes, atomically. */
export function createClimbWriter(database: Database, uploads: Pick<UploadQueue, 'enqueue'>) {
  const observers: ClimbObserver[] = [];

  async function writeRows(transaction: Transaction, climb: Climb, events: ClimbEvent[]) {
    const eventTypes = new Set(events.map(({ type }) => type));
    const trackPoints = events.flatMap((event) =>
      event.type === 'fixAccepted' ? [convertFixToTrackPoint(event.fix)] : [],
    );
    if (eventTypes.has('started') || eventTypes.has('routeChanged')) {
      await saveClimbRoute(transaction, climb);
    }
    if (trackPoints.length < events.length) await enqueueClimbUpload(uploads, transaction, climb);
    if (trackPoints.length > 0) {
      await insertTrackPoints(transaction, climb.id, trackPoints);
      await enqueueTrackUpload(uploads, transaction, climb, TRACK_UPLOAD_DELAY_MS);
    }
    if (eventTypes.has('finished')) await enqueueTrackUpload(uploads, transaction, climb);
  }

  function writeUpdate(update: ClimbUpdate, run: ObserverRunner): Promise<ClimbUpdate> {
    return database.runTransaction(async (transaction) => {
      await saveClimb(transaction, update.climb);
      // A sign-in claims an unowned climb in SQLite, which the update in memory can predate.
      const userId = await findClimbOwnerId(transaction, update.climb.id);
      const climb = { ...update.climb, userId };
      const events = update.events.map((event) => ({
        ...event,
        climb: { ...event.climb, userId },
      }));

      await writeRows(transaction, climb, events);
      for (const observer of observers) {
        if (observer.onEvent && events.length > 0) await run(transaction, observer, events);
      }
      return { climb, lastFix: update.lastFix, events };
    });
  }

  async function announceCommit(events: ClimbEvent[]): Promise<void> {
    if (events.length === 0) return;
    const results = await Promise.allSettled(
      observers.map(async (observer) => observer.onCommit?.(events)),
    );
    for (const result of results) {
      if (result.status === 'rejected') console.error('A climb observer failed', result.reason);
    }
  }

  return {
    addObserver: (observer: ClimbObserver) => void observers.push(observer),
    writeCommand: (update: ClimbUpdate) => writeUpdate(update, runObserver),
    writeFixes: (update: ClimbUpdate) => writeUpdate(update, runIsolatedObserver),
    announceCommit,
  };
}
