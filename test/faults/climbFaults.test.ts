import fc from 'fast-check';

import { listTrackPoints } from '../../src/db/trackPointRepository';
import { MINUTE_MS } from '../../src/domain/time/instant';
import { buildWalk } from '../builders/buildFix';
import { buildPlan } from '../builders/buildPlan';
import { buildPickedMedia } from '../builders/buildRecord';
import { buildUser } from '../builders/buildUser';
import { deliverFixes, startClimb } from '../startClimb';
import { restartRuntime, startRuntime } from '../startRuntime';
import { createFaultyServer } from './createFaultyServer';

const SEED = Number(process.env.FAULT_SEED ?? 20271009);
const FAULT_COUNT = 200;
/** The steps after the finish, whose faults hit the descent report and the draft. */
const STEP_COUNT_AFTER_FINISH = 20;
const FIXES_PER_STEP = 6;

// One test restarts the app dozens of times, which exceeds the default on a busy machine.
jest.setTimeout(5 * MINUTE_MS);

const stepArbitrary = fc.record({
  fault: fc.constantFrom('kill', 'droppedResponse', 'serverError', 'unauthorized', 'signalChange'),
  /** The promise ticks from the start of the step's actions to a kill, which spans their writes. */
  killTickCount: fc.nat(400),
  attachment: fc.constantFrom(null, null, 'note', 'photo'),
  signsInAgain: fc.boolean(),
});

const user = buildUser({ shareEnabled: true, noticeAccountLinked: true });
const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: FAULT_COUNT, unbiased: true });
const walkingSteps = steps.slice(0, -STEP_COUNT_AFTER_FINISH);

let runtime;
let server;
let climb;
let fixes;
let interruptedActionCount = 0;

const countRows = (tableName) =>
  runtime.services.sqlite.getAll(`SELECT * FROM ${tableName}`).length;

async function signInIfExpired() {
  if (runtime.session.store.getState().status === 'expired') {
    await runtime.session.signIn(user, 'renewed-token');
  }
}

/**
 * Runs `actions` at the same time, under the step's fault. After a kill, an action that had not
 * resolved runs again unless its `isStored` holds, as the system and the climber would repeat it.
 */
async function runStep({ fault, killTickCount, signsInAgain }, actions) {
  const { connectivity } = runtime.services;
  if (signsInAgain) await signInIfExpired();
  if (fault === 'signalChange') connectivity.setOnline(!connectivity.isOnline());
  else if (fault !== 'kill') server.queuedFaults.push(fault);

  const pendingActions = new Set(actions);
  const runs = actions.map((action) => action.run().then(() => pendingActions.delete(action)));
  if (fault === 'kill') {
    for (let tickCount = 0; tickCount < killTickCount; tickCount++) await Promise.resolve();
    const interruptedActions = [...pendingActions];
    runtime = await restartRuntime(runtime);
    interruptedActionCount += interruptedActions.length;
    for (const action of interruptedActions) if (!action.isStored()) await action.run();
  } else {
    await Promise.all(runs);
  }
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

function listWalkingActions({ attachment }, stepIndex) {
  const batch = fixes.slice(stepIndex * FIXES_PER_STEP, (stepIndex + 1) * FIXES_PER_STEP);
  const [noteCount, photoCount] = [countRows('notes'), countRows('media')];
  const attachmentActions = {
    note: {
      run: () => runtime.records.addNote(climb.id, `Note ${stepIndex}`),
      isStored: () => countRows('notes') > noteCount,
    },
    photo: {
      run: () => runtime.records.addMedia(climb.id, [buildPickedMedia()]),
      isStored: () => countRows('media') > photoCount,
    },
  };
  const delivery = { run: () => deliverFixes(runtime, batch), isStored: () => false };
  return attachment ? [delivery, attachmentActions[attachment]] : [delivery];
}

async function drainUploads() {
  runtime.services.connectivity.setOnline(true);
  for (let roundCount = 0; roundCount < FAULT_COUNT && countRows('uploads') > 0; roundCount++) {
    await signInIfExpired();
    await runtime.uploads.flushAll();
  }
}

afterEach(() => jest.useRealTimers());

it(`loses and duplicates nothing through ${FAULT_COUNT} faults (seed ${SEED})`, async () => {
  jest.useFakeTimers();
  runtime = await startRuntime({ user });
  const { api, clock } = runtime.services;
  server = createFaultyServer(api);
  runtime.services.connectivity.setOnline(false);
  const plan = await runtime.plans.createPlan(buildPlan());
  await runtime.notices.filePlan(plan.id);
  climb = await startClimb(runtime, { plan });
  const durationMin = walkingSteps.length;
  fixes = buildWalk(plan.route.path, { startAt: clock.now(), durationMin }).slice(1);

  for (const [stepIndex, step] of walkingSteps.entries()) {
    await runStep(step, listWalkingActions(step, stepIndex));
  }
  const [finishStep, ...laterSteps] = steps.slice(walkingSteps.length);
  await runStep({ ...finishStep, fault: 'kill' }, [
    { run: () => runtime.climb.finish(), isStored: () => !runtime.climb.store.getState().climb },
  ]);
  for (const step of laterSteps) {
    clock.advance(MINUTE_MS);
    await runStep(step, []);
  }
  await drainUploads();

  const expectedNotes = walkingSteps.flatMap(({ attachment }, stepIndex) =>
    attachment === 'note' ? [`Note ${stepIndex}`] : [],
  );
  const expectedPhotoCount = walkingSteps.filter(({ attachment }) => attachment === 'photo').length;
  const fixTimes = fixes.map(({ at }) => at);
  expect(interruptedActionCount).toBeGreaterThan(10);
  expect(server.appliedFaultCount).toBeGreaterThan(FAULT_COUNT / 2);
  expect(runtime.services.sqlite.getAll('SELECT * FROM uploads')).toEqual([]);
  expect((await listTrackPoints(runtime.database, climb.id)).map(({ t }) => t)).toEqual(fixTimes);
  expect([...server.trackPoints.keys()]).toEqual(fixTimes);
  expect([...server.notes.values()].sort()).toEqual(expectedNotes.sort());
  expect(server.photoKeys.size).toBe(expectedPhotoCount);
  expect(server.descentReports.size).toBe(1);
  expect([...server.climbStates]).toEqual([[climb.id, 'finished']]);
  expect([...server.recordIds]).toEqual([climb.id]);
  expect((await runtime.plans.getPlan(plan.id)).noticeState).toBe('descended');
});
