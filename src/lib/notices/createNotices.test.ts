import { buildPlan } from '../../../test/builders/buildPlan';
import { buildPlanNotice } from '../../../test/builders/buildPlanNotice';
import { buildRoute } from '../../../test/builders/buildRoute';
import { buildUser } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { acceptPlanRequests, fileNewPlan } from '../../../test/filePlan';
import { startClimb } from '../../../test/startClimb';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { listUploads } from '../../db/uploadRepository';
import { getNoticeStatus } from '../../domain/plan/noticeStatus';
import { HOUR_MS } from '../../domain/time/instant';
import { buildPlanUpload } from '../plans/planConversions';

const NOTICE = 'post /plans/{id}/notice';
const DESCENT = 'post /plans/{id}/descent';
const REFUSAL = buildPlanNotice({
  noticeState: 'failed',
  noticeRefusalReason: 'Closed area',
  noticeRevision: 1,
});
let runtime;
let api;

beforeEach(async () => {
  runtime = await startRuntime({ user: buildUser({ noticeAccountLinked: true }) });
  api = runtime.services.api;
  acceptPlanRequests(runtime);
});

async function getStatus({ id }) {
  const uploads = await listUploads(runtime.database, buildUser().id);
  return getNoticeStatus(await runtime.plans.getPlan(id), uploads);
}

function setOnline(isOnline) {
  runtime.services.connectivity.setOnline(isOnline);
  return runtime.uploads.flushAll();
}

async function queueFilingOffline() {
  await setOnline(false);
  const plan = await runtime.plans.createPlan(buildPlan());
  await runtime.notices.filePlan(plan.id);
  return plan;
}

async function climbAndFinish(plan) {
  await startClimb(runtime, { plan });
  await runtime.climb.finish();
  await runtime.uploads.flushAll();
}

const listOperations = (...operations) =>
  api
    .getRequests()
    .map((request) => request.operation)
    .filter((operation) => operations.includes(operation));

describe('filing', () => {
  it('waits offline, and is filed on reconnect', async () => {
    const plan = await queueFilingOffline();
    expect(await getStatus(plan)).toBe('filingQueued');

    await setOnline(true);

    expect(await getStatus(plan)).toBe('filed');
  });

  it('keeps waiting while the system is unavailable', async () => {
    const plan = await queueFilingOffline();
    api.respond(NOTICE, createApiError(503, 'notice_unavailable'));

    await setOnline(true);

    expect(await getStatus(plan)).toBe('filingQueued');
  });

  it.each([
    ['a refusal', NOTICE, REFUSAL],
    ['an unconfigured system', NOTICE, createApiError(503, 'notice_not_configured')],
    ['a refused backup', 'put /plans/{id}', createApiError(400, 'validation_failed')],
  ])('fails on %s, and no descent report follows', async (_, operation, response) => {
    const plan = await queueFilingOffline();
    api.respond(operation, response);
    await setOnline(true);
    expect(await getStatus(plan)).toBe('failed');

    await climbAndFinish(plan);

    expect(api.getRequests(DESCENT)).toEqual([]);
  });

  it.each([
    ['refused', createApiError(400, 'validation_failed')],
    ['failing', createApiError(500, 'internal_error')],
  ])('does not wait for a %s sharing change, and carries its switch-off', async (_, error) => {
    await runtime.session.signIn(buildUser({ shareEnabled: true }), 'token');
    api.respond('put /account/sharing', error);
    await runtime.sharing.setEnabled(false);

    const plan = await fileNewPlan(runtime);

    expect(await getStatus(plan)).toBe('filed');
    expect(api.getRequests('put /plans/{id}')[0].query.sharingOffAt).toBe(
      '2027-10-08T20:30:00.000Z',
    );
  });

  it("waits for the plan's own elevations, and for no other plan's", async () => {
    const buildFlatRoute = (northM) =>
      buildRoute([
        { northM, elevationM: null },
        { northM: northM + 100, elevationM: null },
      ]);
    await new Promise((resolve) => {
      api.respond('post /elevations', () => new Promise(() => resolve(null)));
      void runtime.plans.createPlan({ route: buildFlatRoute(5000) });
    });
    api.respond('post /elevations', ({ body }) => ({
      elevationsM: body.coordinates.map(() => 900),
    }));
    const plan = await runtime.plans.createPlan(buildPlan({ route: buildFlatRoute(0) }));

    await runtime.notices.filePlan(plan.id);
    await runtime.uploads.flushInOrder(['notice']);

    expect(await getStatus(plan)).toBe('filed');
    expect(api.getRequests('put /plans/{id}')[0].body.route.path[0].elevationM).toBe(900);
  });

  it('cannot be retried after the finish, when no descent report would follow', async () => {
    const plan = await queueFilingOffline();
    api.respond(NOTICE, createApiError(422, 'notice_incomplete'));
    await setOnline(true);
    await climbAndFinish(plan);
    acceptPlanRequests(runtime);

    await runtime.uploads.retry({ kind: 'notice', subjectId: plan.id });
    await runtime.uploads.flushAll();

    expect(api.getRequests(NOTICE)).toHaveLength(1);
  });
});

describe('a filed plan', () => {
  it('is out of date from an edit until the update is sent', async () => {
    const plan = await fileNewPlan(runtime);

    await runtime.plans.saveFields(plan.id, { gear: 'Helmet' });
    await runtime.uploads.flushAll();
    expect(await getStatus(plan)).toBe('outOfDate');

    await runtime.notices.filePlan(plan.id);
    await runtime.uploads.flushAll();
    expect(await getStatus(plan)).toBe('filed');
  });

  it('stays up to date after a save that changes nothing', async () => {
    const plan = await fileNewPlan(runtime);

    await runtime.plans.saveFields(plan.id, { title: plan.title, members: plan.members });

    expect(await getStatus(plan)).toBe('filed');
  });

  it("is not updated by a climb that keeps the plan's descent time", async () => {
    const plan = await fileNewPlan(runtime);

    await startClimb(runtime, { plan, plannedDescentAt: plan.plannedDescentAt });
    await runtime.uploads.flushAll();

    expect(api.getRequests(NOTICE)).toHaveLength(1);
  });

  it('sends a descent time that is changed during the climb', async () => {
    const plan = await fileNewPlan(runtime);
    await startClimb(runtime, { plan });

    await runtime.climb.setPlannedDescent(plan.plannedDescentAt + 2 * HOUR_MS);
    await runtime.uploads.flushAll();

    const { body } = api.getRequests('put /plans/{id}').at(-1);
    expect(body.plannedDescentAt).toBe('2027-10-09T09:30:00.000Z');
    expect(api.getRequests(NOTICE)).toHaveLength(2);
    expect(await getStatus(plan)).toBe('filed');
  });
});

it('does not file a draft whose descent time is changed during the climb', async () => {
  const { planId, plannedDescentAt } = await startClimb(runtime);

  await runtime.climb.setPlannedDescent(plannedDescentAt + HOUR_MS);
  await runtime.uploads.flushAll();

  expect((await runtime.plans.getPlan(planId)).plannedDescentAt).toBe(plannedDescentAt + HOUR_MS);
  expect(api.getRequests(NOTICE)).toEqual([]);
});

it('makes a started plan the active one', async () => {
  const { planId } = await startClimb(runtime);

  expect(await runtime.plans.getActivePlanId()).toBe(planId);
});

describe('descent report', () => {
  it('is sent when the climb of a filed plan finishes', async () => {
    const plan = await fileNewPlan(runtime);

    await climbAndFinish(plan);

    expect(await getStatus(plan)).toBe('descended');
  });

  it('is not sent for a draft', async () => {
    await climbAndFinish(await runtime.plans.createPlan(buildPlan()));

    expect(api.getRequests(DESCENT)).toEqual([]);
  });

  it('follows a queued filing across a restart, with the time of the finish', async () => {
    const plan = await queueFilingOffline();
    await climbAndFinish(plan);
    expect(await getStatus(plan)).toBe('descentQueued');
    runtime.services.clock.advance(3 * HOUR_MS);
    runtime = await restartRuntime(runtime);

    await setOnline(true);

    expect(listOperations(NOTICE, DESCENT)).toEqual([NOTICE, DESCENT]);
    expect(api.getRequests(DESCENT)[0].body.descendedAt).toBe('2027-10-08T20:30:00.000Z');
    expect(await getStatus(plan)).toBe('descended');
  });

  it.each([
    ['refused', REFUSAL],
    ['incomplete', createApiError(422, 'notice_incomplete')],
  ])('is dropped when the filing before it is %s', async (_, response) => {
    const plan = await queueFilingOffline();
    await climbAndFinish(plan);
    api.respond(NOTICE, response);

    await setOnline(true);

    expect(api.getRequests(DESCENT)).toEqual([]);
    expect(await getStatus(plan)).not.toBe('descentQueued');
  });

  it('does not wait for an update that cannot be sent', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(NOTICE, createApiError(503, 'notice_unavailable'));
    await runtime.notices.filePlan(plan.id);

    await climbAndFinish(plan);

    expect(await getStatus(plan)).toBe('descended');
  });

  it('schedules a reminder an hour after the finish while it is unsent', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnline(false);

    await climbAndFinish(plan);

    expect([...runtime.services.notifications.scheduled.values()]).toMatchObject([
      { title: "Descent report hasn't gone out", at: runtime.services.clock.now() + HOUR_MS },
    ]);
  });

  it('cancels the reminder once it is sent after a restart', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnline(false);
    await climbAndFinish(plan);
    runtime = await restartRuntime(runtime);

    await setOnline(true);

    expect(runtime.services.notifications.scheduled.size).toBe(0);
  });

  it('is retried after any error', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(DESCENT, createApiError(503, 'notice_not_configured'));
    await climbAndFinish(plan);
    expect(await getStatus(plan)).toBe('descentQueued');

    acceptPlanRequests(runtime);
    await runtime.uploads.flushAll();

    expect(await getStatus(plan)).toBe('descended');
  });

  it('ends when the server holds no filing for it', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(DESCENT, createApiError(404, 'not_found'));

    await climbAndFinish(plan);

    expect(await getStatus(plan)).not.toBe('descentQueued');
  });

  it('goes out before the deletion of its plan', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnline(false);
    await climbAndFinish(plan);
    await runtime.plans.deletePlan(plan.id);

    await setOnline(true);

    expect(listOperations(DESCENT, 'delete /plans/{id}')).toEqual([DESCENT, 'delete /plans/{id}']);
  });
});

describe("another phone's unanswered filing", () => {
  const plan = buildPlan();

  beforeEach(() => {
    const notice = buildPlanNotice({ hasUnconfirmedFiling: true, noticeRevision: 1 });
    api.respond('get /plans/{id}', { ...buildPlanUpload(plan), ...notice });
    api.respond(DESCENT, buildPlanNotice({ noticeState: 'descended', noticeRevision: 2 }));
  });

  it('is shown as unconfirmed', async () => {
    await runtime.plans.restorePlan(plan.id);

    expect(await getStatus(plan)).toBe('unconfirmed');
  });

  it('gets its descent report when that climb is finished here', async () => {
    api.respond('post /climbs/{id}/finish');

    await runtime.notices.finishRemoteClimb({ id: 'remote', planId: plan.id });
    await runtime.uploads.flushAll();

    expect(await getStatus(plan)).toBe('descended');
  });

  it('gets its descent report after a retry from this phone has failed', async () => {
    await runtime.plans.restorePlan(plan.id);
    api.respond(NOTICE, createApiError(503, 'notice_not_configured'));
    await runtime.notices.filePlan(plan.id);
    await runtime.uploads.flushAll();

    await runtime.notices.reportDescent(plan.id);
    await runtime.uploads.flushAll();

    expect(await getStatus(plan)).toBe('descended');
  });
});

it("does not list this phone's climb as another phone's", async () => {
  const { id } = await startClimb(runtime);
  api.respond('get /climbs/open', { climbs: [{ id }, { id: 'remote' }] });

  expect(await runtime.notices.listRemoteClimbs()).toEqual([{ id: 'remote' }]);
});
