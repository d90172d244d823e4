import { buildPlan } from '../../../test/builders/buildPlan';
import { buildRoute } from '../../../test/builders/buildRoute';
import { buildUser } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { acceptPlanRequests, fileNewPlan, startPlanRuntime } from '../../../test/filePlan';
import {
  climbAndFinish,
  POST_DESCENT,
  POST_NOTICE,
  queueFilingOffline,
  readNoticeStatus,
  REFUSED_NOTICE,
  setOnlineAndFlush,
} from '../../../test/noticeSteps';
import { startClimb } from '../../../test/startClimb';
import { HOUR_MS } from '../../domain/time/instant';

let runtime;
let api;

beforeEach(async () => {
  runtime = await startPlanRuntime();
  api = runtime.services.api;
});

describe('filing', () => {
  it('waits offline, and is filed on reconnect', async () => {
    const plan = await queueFilingOffline(runtime);
    expect(await readNoticeStatus(runtime, plan)).toBe('filingQueued');

    await setOnlineAndFlush(runtime, true);

    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
  });

  it('keeps waiting while the system is unavailable', async () => {
    const plan = await queueFilingOffline(runtime);
    api.respond(POST_NOTICE, createApiError(503, 'notice_unavailable'));

    await setOnlineAndFlush(runtime, true);

    expect(await readNoticeStatus(runtime, plan)).toBe('filingQueued');
  });

  it.each([
    ['a refusal', POST_NOTICE, REFUSED_NOTICE],
    ['an unconfigured system', POST_NOTICE, createApiError(503, 'notice_not_configured')],
    ['a refused backup', 'put /plans/{id}', createApiError(400, 'validation_failed')],
  ])('fails on %s, and no descent report follows', async (_, operation, response) => {
    const plan = await queueFilingOffline(runtime);
    api.respond(operation, response);
    await setOnlineAndFlush(runtime, true);
    expect(await readNoticeStatus(runtime, plan)).toBe('failed');

    await climbAndFinish(runtime, plan);

    expect(api.getRequests(POST_DESCENT)).toEqual([]);
  });

  it.each([
    ['refused', createApiError(400, 'validation_failed')],
    ['failing', createApiError(500, 'internal_error')],
  ])('does not wait for a %s sharing change, and carries its switch-off', async (_, error) => {
    await runtime.session.signIn(buildUser({ shareEnabled: true }), 'token');
    api.respond('put /account/sharing', error);
    await runtime.sharing.setEnabled(false);

    const plan = await fileNewPlan(runtime);

    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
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

    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
    expect(api.getRequests('put /plans/{id}')[0].body.route.path[0].elevationM).toBe(900);
  });

  it('cannot be retried after the finish, when no descent report would follow', async () => {
    const plan = await queueFilingOffline(runtime);
    api.respond(POST_NOTICE, createApiError(422, 'notice_incomplete'));
    await setOnlineAndFlush(runtime, true);
    await climbAndFinish(runtime, plan);
    acceptPlanRequests(runtime);

    await runtime.uploads.retry({ kind: 'notice', subjectId: plan.id });
    await runtime.uploads.flushAll();

    expect(api.getRequests(POST_NOTICE)).toHaveLength(1);
  });
});

describe('a filed plan', () => {
  it('is out of date from an edit until the update is sent', async () => {
    const plan = await fileNewPlan(runtime);

    await runtime.plans.saveFields(plan.id, { gear: 'Helmet' });
    await runtime.uploads.flushAll();
    expect(await readNoticeStatus(runtime, plan)).toBe('outOfDate');

    await runtime.notices.filePlan(plan.id);
    await runtime.uploads.flushAll();
    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
  });

  it('stays up to date after a save that changes nothing', async () => {
    const plan = await fileNewPlan(runtime);

    await runtime.plans.saveFields(plan.id, { title: plan.title, members: plan.members });

    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
  });

  it("is not updated by a climb that keeps the plan's descent time", async () => {
    const plan = await fileNewPlan(runtime);

    await startClimb(runtime, { plan, plannedDescentAt: plan.plannedDescentAt });
    await runtime.uploads.flushAll();

    expect(api.getRequests(POST_NOTICE)).toHaveLength(1);
  });

  it('sends a descent time that is changed during the climb', async () => {
    const plan = await fileNewPlan(runtime);
    await startClimb(runtime, { plan });

    await runtime.climb.setPlannedDescent(plan.plannedDescentAt + 2 * HOUR_MS);
    await runtime.uploads.flushAll();

    const { body } = api.getRequests('put /plans/{id}').at(-1);
    expect(body.plannedDescentAt).toBe('2027-10-09T09:30:00.000Z');
    expect(api.getRequests(POST_NOTICE)).toHaveLength(2);
    expect(await readNoticeStatus(runtime, plan)).toBe('filed');
  });
});

it('does not file a draft whose descent time is changed during the climb', async () => {
  const { planId, plannedDescentAt } = await startClimb(runtime);

  await runtime.climb.setPlannedDescent(plannedDescentAt + HOUR_MS);
  await runtime.uploads.flushAll();

  expect((await runtime.plans.getPlan(planId)).plannedDescentAt).toBe(plannedDescentAt + HOUR_MS);
  expect(api.getRequests(POST_NOTICE)).toEqual([]);
});

it('makes a started plan the active one', async () => {
  const { planId } = await startClimb(runtime);

  expect(await runtime.plans.getActivePlanId()).toBe(planId);
});
