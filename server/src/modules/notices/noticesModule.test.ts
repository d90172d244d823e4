import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  FAKE_REFUSAL_REASON,
  type FakeNoticeMode,
} from '../../../dev/fakes/createFakeNoticeProvider';
import { buildPlanUpload } from '../../../test/builders/buildPlanUpload';
import { createSignedInUser, type SignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { Plan } from '../plans/plan.entity';
import { cancelOpenFilings } from './cancelOpenFilings';
import { forwardWaitingDescentReports } from './descentService';

const server = await setUpTestServer();
const provider = server.fakes.notice;
const LATER_EDIT = { title: 'Edited', editedAt: '2026-07-30T13:00:00.000Z' };
let user: SignedInUser;
let email: string;
let planId: string;

const putPlan = (overrides = {}) =>
  user.http.put(`/plans/${planId}`).send(buildPlanUpload(overrides));
const filePlan = () => user.http.post(`/plans/${planId}/notice`);
const reportDescent = (body = {}) => user.http.post(`/plans/${planId}/descent`).send(body);
const deletePlan = () => user.http.delete(`/plans/${planId}`);
const readPlan = () => server.dataSource.manager.findOneBy(Plan, { id: planId });
const setMode = (mode: FakeNoticeMode) => provider.setMode(email, mode);
const getFilingState = () => provider.filings.get(planId)?.state;

async function loseFilingResponse() {
  setMode('losingResponses');
  await filePlan().expect(503);
  setMode('accepting');
}

beforeEach(async () => {
  user = await createSignedInUser(server);
  email = `${user.id}@example.com`;
  planId = randomUUID();
  await user.http.put('/notice-account').send({ email, password: 'secret' }).expect(204);
  await putPlan().expect(200);
});

afterEach(() => {
  vi.restoreAllMocks();
  server.context.providers.notice = provider;
});

describe('filing', () => {
  it('sends the plan with its planned times and returns the reference', async () => {
    const { body } = await filePlan().expect(200);

    expect(body).toMatchObject({
      noticeState: 'filed',
      noticeRef: expect.stringMatching(/^DEMO-/),
    });
    expect(provider.filings.get(planId)?.filing).toMatchObject({
      accountId: email,
      gear: 'Red jacket',
      points: [{ name: '上高地' }, { name: '岳沢小屋', plannedAt: '2026-07-31T23:30:00.000Z' }],
    });
  });

  it('names every unmet requirement', async () => {
    await user.http.delete('/notice-account');
    await putPlan({
      members: [],
      plannedDescentAt: buildPlanUpload().startAt,
      route: { routePoints: [], path: [] },
      itinerary: { route: { revision: 0, path: [], points: [] }, plannedTimes: [] },
    });

    const { body } = await filePlan().expect(422);

    expect(body.details.unmet).toEqual([
      'routePoint',
      'startBeforeDescent',
      'member',
      'linkedAccount',
    ]);
    expect(getFilingState()).toBeUndefined();
  });

  it('does not call the system again for a version that is filed', async () => {
    await filePlan();
    const putFiling = vi.spyOn(provider, 'putFiling');

    await filePlan().expect(200);

    expect(putFiling).not.toHaveBeenCalled();
  });

  it('repeats the same filing id after a lost response', async () => {
    const putFiling = vi.spyOn(provider, 'putFiling');
    await loseFilingResponse();
    expect((await readPlan())?.noticeState).toBe('draft');

    await filePlan().expect(200);

    expect(putFiling.mock.calls.map(([filingId]) => filingId)).toEqual([planId, planId]);
  });

  it('becomes failed with the reason when it is refused', async () => {
    setMode('refusing');

    const { body } = await filePlan().expect(200);

    expect(body).toMatchObject({ noticeState: 'failed', noticeRefusalReason: FAKE_REFUSAL_REASON });
  });

  it('cancels an unanswered attempt when its retry is refused', async () => {
    await loseFilingResponse();
    setMode('refusing');

    expect((await filePlan()).body.noticeState).toBe('failed');
    expect(getFilingState()).toBe('cancelled');
  });

  it('cancels an unanswered attempt when the plan has become incomplete', async () => {
    await loseFilingResponse();
    await putPlan({ ...LATER_EDIT, members: [] });

    await filePlan().expect(422);

    expect(getFilingState()).toBe('cancelled');
  });

  it('answers 503 and stays a draft when no system is configured', async () => {
    server.context.providers.notice = null;

    expect((await filePlan().expect(503)).body.code).toBe('notice_not_configured');
    expect((await readPlan())?.noticeState).toBe('draft');
  });
});

describe('update', () => {
  beforeEach(async () => {
    await filePlan();
    await putPlan(LATER_EDIT);
  });

  it('is not sent by the backup alone', () => {
    expect(provider.filings.get(planId)?.filing.title).toBe('岳沢往復');
  });

  it('replaces the filed copy', async () => {
    const { body } = await filePlan().expect(200);

    expect(body.filedEditedAt).toBe(LATER_EDIT.editedAt);
    expect(provider.filings.get(planId)?.filing.title).toBe('Edited');
  });

  it('leaves the plan filed when it is refused', async () => {
    setMode('refusing');

    const { body } = await filePlan().expect(200);

    expect(body).toMatchObject({
      noticeState: 'filed',
      noticeRefusalReason: FAKE_REFUSAL_REASON,
      filedEditedAt: buildPlanUpload().editedAt,
    });
    expect(getFilingState()).toBe('filed');
  });
});

describe('descent', () => {
  it('is refused unless the plan is filed', async () => {
    expect((await reportDescent().expect(409)).body.code).toBe('notice_not_filed');
  });

  it('closes the filing, and can be repeated', async () => {
    await filePlan();

    await reportDescent().expect(200);

    expect((await reportDescent().expect(200)).body.noticeState).toBe('descended');
    expect(getFilingState()).toBe('descended');
  });

  it('needs no linked account', async () => {
    await filePlan();
    await user.http.delete('/notice-account');

    expect((await reportDescent()).body.noticeState).toBe('descended');
  });

  it('is final: a late update does not reopen the filing', async () => {
    await filePlan();
    await reportDescent();
    await putPlan(LATER_EDIT);

    expect((await filePlan()).body.noticeState).toBe('descended');
    expect(getFilingState()).toBe('descended');
  });

  it('is stored while the system is down, and forwarded later without the phone', async () => {
    const descendedAt = '2026-07-31T20:00:00.000Z';
    await filePlan();
    setMode('unavailable');
    await reportDescent({ descendedAt }).expect(503);
    expect(await readPlan()).toMatchObject({
      noticeState: 'filed',
      descendedAt: new Date(descendedAt),
    });

    setMode('accepting');
    await forwardWaitingDescentReports(server.context);

    expect((await readPlan())?.noticeState).toBe('descended');
    expect(getFilingState()).toBe('descended');
  });
});

describe('a filing whose response was lost', () => {
  beforeEach(loseFilingResponse);

  it("is listed as unconfirmed for the account's other phones", async () => {
    const { body } = await user.http.get('/plans');

    expect(body.plans).toMatchObject([{ hasUnconfirmedFiling: true, noticeRevision: 1 }]);
  });

  it('is closed by a descent report', async () => {
    const { body } = await reportDescent().expect(200);

    expect(body).toMatchObject({ noticeState: 'descended', hasUnconfirmedFiling: false });
    expect(getFilingState()).toBe('descended');
  });

  it('is closed later by a descent report that arrives while the system is down', async () => {
    setMode('unavailable');
    await reportDescent().expect(503);
    setMode('accepting');

    await forwardWaitingDescentReports(server.context);

    expect(getFilingState()).toBe('descended');
  });

  it('is not left open by a retry that a descent report overtakes', async () => {
    const { putFiling } = provider;
    vi.spyOn(provider, 'putFiling').mockImplementation(async (...parameters) => {
      await reportDescent();
      return putFiling(...parameters);
    });

    await filePlan().expect(200);

    expect(getFilingState()).toBe('descended');
  });

  it('is not left open when that overtaken retry also loses its response', async () => {
    const { putFiling } = provider;
    vi.spyOn(provider, 'putFiling').mockImplementationOnce(async (...parameters) => {
      await reportDescent();
      setMode('losingResponses');
      return putFiling(...parameters);
    });
    await filePlan().expect(503);
    setMode('accepting');

    await filePlan().expect(200);

    expect(getFilingState()).toBe('descended');
  });
});

describe('cancellation', () => {
  it('follows the deletion of a filed plan', async () => {
    await filePlan();

    await deletePlan().expect(204);

    expect(getFilingState()).toBe('cancelled');
  });

  it('covers a filing whose response was lost', async () => {
    await loseFilingResponse();

    await deletePlan().expect(204);

    expect(getFilingState()).toBe('cancelled');
  });

  it('covers a plan that is deleted while its filing is in flight', async () => {
    const { putFiling } = provider;
    vi.spyOn(provider, 'putFiling').mockImplementation(async (...parameters) => {
      await deletePlan();
      return putFiling(...parameters);
    });

    await filePlan().expect(404);

    expect(getFilingState()).toBe('cancelled');
  });

  it('keeps the plan while the system is down', async () => {
    await filePlan();
    setMode('unavailable');

    await deletePlan().expect(503);

    expect((await readPlan())?.noticeState).toBe('filed');
  });

  it('is replaced by a pending descent report', async () => {
    await filePlan();
    setMode('unavailable');
    await reportDescent();
    setMode('accepting');

    await deletePlan().expect(204);

    expect(getFilingState()).toBe('descended');
  });

  it("of all open filings leaves other users' filings unchanged", async () => {
    await filePlan();
    await cancelOpenFilings(server.context, (await createSignedInUser(server)).id);
    expect(getFilingState()).toBe('filed');

    await cancelOpenFilings(server.context, user.id);

    expect(getFilingState()).toBe('cancelled');
  });
});
