import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildPlanUpload } from '../../../test/builders/buildPlanUpload';
import { createClimber } from '../../../test/createClimber';
import { createSignedInUser, type SignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
let user: SignedInUser;
let planId: string;

beforeEach(async () => {
  user = await createSignedInUser(server);
  planId = randomUUID();
});

const putPlan = (overrides = {}) =>
  user.http.put(`/plans/${planId}`).send(buildPlanUpload(overrides));
const getPlan = () => user.http.get(`/plans/${planId}`);

describe('backup', () => {
  it('returns what was saved', async () => {
    const { itinerary, ...content } = buildPlanUpload();
    await putPlan().expect(200);

    expect((await getPlan()).body).toMatchObject({ ...content, noticeState: 'draft' });
  });

  it('lists versions without routes', async () => {
    await putPlan();

    const { body } = await user.http.get('/plans').expect(200);

    expect(body.plans).toEqual([
      expect.objectContaining({ id: planId, editedAt: '2026-07-30T12:00:00.000Z' }),
    ]);
    expect(body.plans[0].route).toBeUndefined();
  });

  it('keeps the later edit when an earlier one arrives after it', async () => {
    await putPlan({ title: 'Later', editedAt: '2026-07-30T13:00:00.000Z' });

    await putPlan({ title: 'Earlier' }).expect(200);

    expect((await getPlan()).body.title).toBe('Later');
  });

  it('ignores a notice state and reference from the client', async () => {
    const { body } = await putPlan({ noticeState: 'filed', noticeRef: 'FORGED' }).expect(200);

    expect(body).toMatchObject({ noticeState: 'draft', noticeRef: null });
  });

  it('accepts simultaneous first uploads', async () => {
    const responses = await Promise.all([putPlan(), putPlan(), putPlan()]);

    expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
  });

  it('accepts a path of 26,000 points at full precision', async () => {
    const path = Array.from({ length: 26_000 }, (_, index) => ({
      lat: 36 + index / 777_777,
      lon: 137 + index / 999_999,
      elevationM: 1000 + index / 77,
      isUntracedFromPrev: true,
    }));

    await putPlan({ route: { ...buildPlanUpload().route, path } }).expect(200);

    expect((await getPlan()).body.route.path).toEqual(path);
  });

  it.each([
    ['a title over 120 characters', { title: 'あ'.repeat(121) }],
    ['101 members', { members: Array(101).fill(buildPlanUpload().members[0]) }],
    ['a route point outside its path', { route: { ...buildPlanUpload().route, path: [] } }],
    ['too few planned times', { itinerary: { ...buildPlanUpload().itinerary, plannedTimes: [] } }],
  ])('refuses %s', async (_, overrides) => {
    const { body } = await putPlan(overrides).expect(400);

    expect(body.code).toBe('validation_failed');
  });
});

it('applies sharingOffAt before a plan can be filed and shown to watchers', async () => {
  const climber = await createClimber(server);
  const { shareIntervalMin } = (await climber.http.get('/account')).body;

  await climber.http
    .put(`/plans/${planId}`)
    .query({ sharingOffAt: server.context.clock.now().toISOString() })
    .send(buildPlanUpload())
    .expect(200);

  const { body } = await climber.http.get('/account');
  expect(body).toMatchObject({ shareEnabled: false, shareIntervalMin });
});

describe('deletion', () => {
  it('lists the plan as deleted', async () => {
    await putPlan();

    await user.http.delete(`/plans/${planId}`).expect(204);

    expect((await user.http.get('/plans')).body).toEqual({ plans: [], deletedPlanIds: [planId] });
  });

  it('refuses a later upload, even when the deletion arrived first', async () => {
    await user.http.delete(`/plans/${planId}`).expect(204);

    const { body } = await putPlan().expect(410);

    expect(body.code).toBe('plan_deleted');
  });
});

it('does not let another user read, change, file or delete the plan', async () => {
  await putPlan();
  const { http } = await createSignedInUser(server);

  await http.get(`/plans/${planId}`).expect(404);
  await http
    .put(`/plans/${planId}`)
    .send(buildPlanUpload({ title: 'Other' }))
    .expect(404);
  await http.post(`/plans/${planId}/notice`).expect(404);
  await http.post(`/plans/${planId}/descent`).expect(404);
  await http.delete(`/plans/${planId}`);

  expect((await http.get('/plans')).body.plans).toEqual([]);
  expect((await putPlan()).status).toBe(200);
  expect((await getPlan()).body.title).toBe('岳沢往復');
});
