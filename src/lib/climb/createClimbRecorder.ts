import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';

import { findClimbOwnerId, findOpenClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import { findLastTrackPoint } from '../../db/trackPointRepository';
import { applyFixes } from '../../domain/climb/applyFixes';
import type { Climb } from '../../domain/climb/climb';
import {
  applyCommand,
  createClimb,
  type ClimbCommand,
  type ClimbStart,
} from '../../domain/climb/climbCommand';
import type { ClimbEvent, ClimbUpdate } from '../../domain/climb/climbEvent';
import { convertTrackPointToFix } from '../../domain/climb/trackPoint';
import type { Fix } from '../../domain/navigation/fix';
import type { Route } from '../../domain/route/route';
import type { Instant } from '../../domain/time/instant';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { createClimbStore, IDLE_RECORDER_STATE } from './climbStore';
import { createClimbNotifier } from './createClimbNotifier';
import { createClimbUploadHandler } from './createClimbUploadHandler';
import { createClimbWriter } from './createClimbWriter';
import { createLoggingControl } from './createLoggingControl';
import { createTrackUploadHandler } from './createTrackUploadHandler';
import { enqueueClimbUpload } from './enqueueClimbUploads';
import { waitForEffects } from './waitForEffects';

type ClimbRecorderDependencies = Core & { session: Session; uploads: UploadQueue };

export type ClimbRecorder = ReturnType<typeof createClimbRecorder>;

/**
 * Records the phone's one open climb, whichever account is signed in. Fixes and commands are applied
 * one at a time. That queue waits only for SQLite, never for the device or the network.
 */
export function createClimbRecorder(dependencies: ClimbRecorderDependencies) {
  const { services, database, session, uploads } = dependencies;
  const store = createClimbStore();
  const writer = createClimbWriter(database, uploads);
  const notifier = createClimbNotifier(services, store);
  const syncLogging = createLoggingControl(services.location, store);
  const runSerially = pLimit(1);
  /** The events of fixes whose write failed. The next write includes them. */
  let unsavedEvents: ClimbEvent[] = [];

  // The first task of the queue holds back the fixes that a headless launch delivers at once.
  let releaseQueue = () => {};
  const queueRelease = new Promise<void>((resolve) => (releaseQueue = resolve));
  const restoration = runSerially(() => queueRelease.then(restoreClimb));

  async function restoreClimb(): Promise<void> {
    const climb = await findOpenClimb(database);
    const trackPoint = climb && (await findLastTrackPoint(database, climb.id));
    store.setState({ climb, lastFix: trackPoint && convertTrackPointToFix(trackPoint) });
  }

  function publishUpdate({ climb, lastFix }: ClimbUpdate): void {
    unsavedEvents = [];
    if (climb.state === 'finished') store.setState(IDLE_RECORDER_STATE);
    else store.setState({ climb, lastFix, hasWriteFailed: false });
  }

  function syncDevice(): Promise<void> {
    return waitForEffects([syncLogging(), notifier.syncReminders()]);
  }

  /** Returns the effects that are still running. */
  async function recordFixes(fixes: Fix[]): Promise<Promise<void>[]> {
    const { climb, lastFix, hasWriteFailed } = store.getState();
    if (!climb) return [];
    const update = applyFixes({ climb, lastFix }, fixes);
    if (update.climb === climb) return [];

    // Alerts go out before the write, so that neither a slow nor a full disk holds them back.
    const effects = [waitForEffects([notifier.showAlerts(update.alerts, update.climb)])];
    unsavedEvents = [...unsavedEvents, ...update.events];
    try {
      const storedUpdate = await writer.writeFixes({ ...update, events: unsavedEvents });
      publishUpdate(storedUpdate);
      effects.push(writer.announceCommit(storedUpdate.events));
    } catch (error) {
      console.error(`Storing ${unsavedEvents.length} climb events failed`, error);
      store.setState({ climb: update.climb, lastFix: update.lastFix, hasWriteFailed: true });
      if (!hasWriteFailed) effects.push(notifier.showAlerts(['writeFailed'], update.climb));
    }
    uploads.requestFlush();
    return [...effects, notifier.syncReminders()];
  }

  async function commitCommand(update: ClimbUpdate): Promise<Climb> {
    const events = [...unsavedEvents, ...update.events];
    const storedUpdate = await writer.writeCommand({ ...update, events });
    publishUpdate(storedUpdate);
    runInBackground('Announcing a command', writer.announceCommit(storedUpdate.events));
    return storedUpdate.climb;
  }

  /** Rejects, and changes nothing, when no climb is open or the write fails. */
  async function runCommand(command: ClimbCommand): Promise<Climb> {
    const updatedClimb = await runSerially(async () => {
      const { climb, lastFix } = store.getState();
      if (!climb) throw new Error(`The command ${command.type} needs an open climb`);
      const update = applyCommand({ climb, lastFix }, command, services.clock.now());
      return update.events.length > 0 ? commitCommand(update) : climb;
    });
    await syncDevice();
    return updatedClimb;
  }

  async function startClimb(start: ClimbStart): Promise<Climb> {
    const startedClimb = await runSerially(() => {
      const { climb } = store.getState();
      if (climb) throw new Error(`The climb ${climb.id} is still open`);
      const identity = { id: randomUUID(), userId: session.getOwnerId() };
      return commitCommand(createClimb({ ...start, ...identity }, services.clock.now()));
    });
    await syncDevice();
    return startedClimb;
  }

  async function finishRemotely(climbId: string, endedAt: Instant): Promise<void> {
    if (store.getState().climb?.id !== climbId) return;
    const climb = await runCommand({ type: 'finish', endedAt, isRemote: true });
    await notifier.showAlerts(['finishedRemotely'], climb);
  }

  async function refreshOwner(): Promise<void> {
    const { climb } = store.getState();
    if (!climb) return;
    store.setState({ climb: { ...climb, userId: await findClimbOwnerId(database, climb.id) } });
  }

  async function discardClimbOf(userId: string): Promise<void> {
    await runSerially(async () => {
      await refreshOwner();
      if (store.getState().climb?.userId !== userId) return;
      unsavedEvents = [];
      store.setState(IDLE_RECORDER_STATE);
    });
    await syncDevice();
  }

  async function start(): Promise<void> {
    releaseQueue();
    await restoration;
    // The system can drop the logging task while the app is closed, and Android lets only a
    // foreground app register it.
    watchForeground(() => runInBackground('Registering the logging task', syncDevice()));
    runInBackground('Registering the logging task', syncDevice());
    // After a flat battery, the response says whether another phone has finished the climb.
    const { climb } = store.getState();
    if (!climb) return;
    runInBackground(
      'Enqueuing the restored climb',
      database.runTransaction((transaction) => enqueueClimbUpload(uploads, transaction, climb)),
    );
  }

  services.location.setLoggingHandler(async (fixes) =>
    waitForEffects(await runSerially(recordFixes, fixes)),
  );
  session.watchSignIn(() => runInBackground('Reading the climb owner', runSerially(refreshOwner)));
  session.addAccountCleanup(discardClimbOf);
  uploads.registerHandler('trackPoints', createTrackUploadHandler(database, uploads));
  uploads.registerHandler(
    'climb',
    createClimbUploadHandler(dependencies, (climbId, endedAt) =>
      runInBackground('Finishing the climb', finishRemotely(climbId, endedAt)),
    ),
  );

  return {
    store,
    start,
    addObserver: writer.addObserver,
    enqueueUpload: (transaction: Transaction, climb: Climb) =>
      enqueueClimbUpload(uploads, transaction, climb),
    setHasWatchApp: notifier.setHasWatchApp,
    retryLogging: syncLogging,
    startClimb,
    pause: () => runCommand({ type: 'pause' }),
    resume: () => runCommand({ type: 'resume' }),
    turnBack: () => runCommand({ type: 'turnBack' }),
    undoTurnBack: () => runCommand({ type: 'undoTurnBack' }),
    changeRoute: (route: Route | null, title?: string) =>
      runCommand({ type: 'changeRoute', route, title }),
    setPlannedDescent: (plannedDescentAt: Instant) =>
      runCommand({ type: 'setPlannedDescent', plannedDescentAt }),
    finish: () => runCommand({ type: 'finish', endedAt: services.clock.now(), isRemote: false }),
  };
}
