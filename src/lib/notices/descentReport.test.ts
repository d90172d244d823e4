import { buildPlan } from '../../../test/builders/buildPlan';
import { buildPlanNotice } from '../../../test/builders/buildPlanNotice';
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
import { restartRuntime } from '../../../test/startRuntime';
import { HOUR_MS } from '../../domain/time/instant';
import { buildPlanUpload } from '../plans/planConversions';

let runtime;
let api;

beforeEach(async () => {
  runtime = await startPlanRuntime();
  api = runtime.services.api;
});

const listOperations = (...operations) =>
  api
    .getRequests()
    .map((request) => request.operation)
    .filter((operation) => operations.includes(operation));

describe('descent report', () => {
  it('is sent when the climb of a filed plan finishes', async () => {
    const plan = await fileNewPlan(runtime);

    await climbAndFinish(runtime, plan);

    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });

  it('is not sent for a draft', async () => {
    await climbAndFinish(runtime, await runtime.plans.createPlan(buildPlan()));

    expect(api.getRequests(POST_DESCENT)).toEqual([]);
  });

  it('follows a queued filing across a restart, with the time of the finish', async () => {
    const plan = await queueFilingOffline(runtime);
    await climbAndFinish(runtime, plan);
    expect(await readNoticeStatus(runtime, plan)).toBe('descentQueued');
    runtime.services.clock.advance(3 * HOUR_MS);
    runtime = await restartRuntime(runtime);

    await setOnlineAndFlush(runtime, true);

    expect(listOperations(POST_NOTICE, POST_DESCENT)).toEqual([POST_NOTICE, POST_DESCENT]);
    expect(api.getRequests(POST_DESCENT)[0].body.descendedAt).toBe('2027-10-08T20:30:00.000Z');
    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });

  it.each([
    ['refused', REFUSED_NOTICE],
    ['incomplete', createApiError(422, 'notice_incomplete')],
  ])('is dropped when the filing before it is %s', async (_, response) => {
    const plan = await queueFilingOffline(runtime);
    await climbAndFinish(runtime, plan);
    api.respond(POST_NOTICE, response);

    await setOnlineAndFlush(runtime, true);

    expect(api.getRequests(POST_DESCENT)).toEqual([]);
    expect(await readNoticeStatus(runtime, plan)).not.toBe('descentQueued');
  });

  it('does not wait for an update that cannot be sent', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(POST_NOTICE, createApiError(503, 'notice_unavailable'));
    await runtime.notices.filePlan(plan.id);

    await climbAndFinish(runtime, plan);

    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });

  it('schedules a reminder an hour after the finish while it is unsent', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnlineAndFlush(runtime, false);

    await climbAndFinish(runtime, plan);

    expect([...runtime.services.notifications.scheduled.values()]).toMatchObject([
      { title: "Descent report hasn't gone out", at: runtime.services.clock.now() + HOUR_MS },
    ]);
  });

  it('keeps the reminder after a sign-out', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnlineAndFlush(runtime, false);
    await climbAndFinish(runtime, plan);

    await runtime.account.signOut();
    await runtime.uploads.flushAll();

    expect(runtime.services.notifications.scheduled.size).toBe(1);
  });

  it('cancels the reminder once it is sent after a restart', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnlineAndFlush(runtime, false);
    await climbAndFinish(runtime, plan);
    runtime = await restartRuntime(runtime);

    await setOnlineAndFlush(runtime, true);

    expect(runtime.services.notifications.scheduled.size).toBe(0);
  });

  it('is retried after any error', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(POST_DESCENT, createApiError(503, 'notice_not_configured'));
    await climbAndFinish(runtime, plan);
    expect(await readNoticeStatus(runtime, plan)).toBe('descentQueued');

    acceptPlanRequests(runtime);
    await runtime.uploads.flushAll();

    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });

  it('ends when the server holds no filing for it', async () => {
    const plan = await fileNewPlan(runtime);
    api.respond(POST_DESCENT, createApiError(404, 'not_found'));

    await climbAndFinish(runtime, plan);

    expect(await readNoticeStatus(runtime, plan)).not.toBe('descentQueued');
  });

  it('goes out before the deletion of its plan', async () => {
    const plan = await fileNewPlan(runtime);
    await setOnlineAndFlush(runtime, false);
    await climbAndFinish(runtime, plan);
    await runtime.plans.deletePlan(plan.id);

    await setOnlineAndFlush(runtime, true);

    expect(listOperations(POST_DESCENT, 'delete /plans/{id}')).toEqual([
      POST_DESCENT,
      'delete /plans/{id}',
    ]);
  });
});

describe("another phone's unanswered filing", () => {
  const plan = buildPlan();

  beforeEach(() => {
    const notice = buildPlanNotice({ hasUnconfirmedFiling: true, noticeRevision: 1 });
    api.respond('get /plans/{id}', { ...buildPlanUpload(plan), ...notice });
    api.respond(POST_DESCENT, buildPlanNotice({ noticeState: 'descended', noticeRevision: 2 }));
  });

  it('is shown as unconfirmed', async () => {
    await runtime.plans.restorePlan(plan.id);

    expect(await readNoticeStatus(runtime, plan)).toBe('unconfirmed');
  });

  it('gets its descent report when that climb is finished here', async () => {
    api.respond('post /climbs/{id}/finish');

    await runtime.notices.finishRemoteClimb({ id: 'remote', planId: plan.id });
    await runtime.uploads.flushAll();

    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });

  it('gets its descent report after a retry from this phone has failed', async () => {
    await runtime.plans.restorePlan(plan.id);
    api.respond(POST_NOTICE, createApiError(503, 'notice_not_configured'));
    await runtime.notices.filePlan(plan.id);
    await runtime.uploads.flushAll();

    await runtime.notices.reportDescent(plan.id);
    await runtime.uploads.flushAll();

    expect(await readNoticeStatus(runtime, plan)).toBe('descended');
  });
});

it("does not list this phone's climb as another phone's", async () => {
  const { id } = await startClimb(runtime);
  api.respond('get /climbs/open', { climbs: [{ id }, { id: 'remote' }] });

  expect(await runtime.notices.listRemoteClimbs()).toEqual([{ id: 'remote' }]);
});
