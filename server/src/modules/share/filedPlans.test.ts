import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildPlanUpload } from '../../../test/builders/buildPlanUpload';
import { connectWatcher } from '../../../test/connectWatcher';
import { createClimber } from '../../../test/createClimber';
import { getJapanTime } from '../../../test/createTestClock';
import { filePlan } from '../../../test/filePlan';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const POLL_OPTIONS = { timeout: 20_000 };

async function createClimberWithPlan(fields = {}) {
  const climber = await createClimber(server, fields);
  return { climber, plan: await filePlan(climber) };
}

beforeEach(() => server.clock.setJapanTime('05:00'));

describe('a filed plan without an uploaded climb', () => {
  it('appears on an open page at its start time', async () => {
    const { climber, plan } = await createClimberWithPlan();
    const watcher = await connectWatcher(server.url + climber.sharePath);
    await expect.poll(watcher.getClimb, POLL_OPTIONS).toBeNull();

    server.clock.setJapanTime('06:00');

    await expect.poll(watcher.getClimb, POLL_OPTIONS).toMatchObject({
      title: '岳沢往復',
      noticeRef: plan.noticeRef,
      plannedPointTimes: [getJapanTime('06:00'), getJapanTime('08:30')],
    });
  });

  it('becomes overdue without any position', async () => {
    const { climber } = await createClimberWithPlan();
    server.clock.setJapanTime('16:01');

    const { text } = await server.http.get(climber.sharePath).query('lang=en');

    expect(text).toContain('Aki has not reported being down');
  });

  it("gives the party's size and nothing of its members", async () => {
    const climber = await createClimber(server);
    const members = [{ name: 'Hidden Name', age: 117, emergencyContact: '090-1234-5678' }];
    await filePlan(climber, { members, leaderPhone: '080-9999-0000', leaderAddress: 'Hidden St' });
    server.clock.setJapanTime('17:00');

    const { body, text } = await climber.requestShare();

    expect(body.climb.partySize).toBe(1);
    expect(text).not.toMatch(/Hidden|"age"|090-1234|080-9999/);
  });

  it('expires 30 days after its planned descent', async () => {
    const { climber } = await createClimberWithPlan();

    server.clock.setJapanTime('15:59', 30);
    expect(await climber.getWatchedClimb()).not.toBeNull();
    server.clock.setJapanTime('16:00', 30);
    expect(await climber.getWatchedClimb()).toBeNull();
  });

  it('shows its descent report on an open page, and for 24 hours', async () => {
    const { climber, plan } = await createClimberWithPlan();
    server.clock.setJapanTime('17:00');
    const watcher = await connectWatcher(server.url + climber.sharePath);

    await climber.http.post(`/plans/${plan.id}/descent`).send({}).expect(200);

    await expect.poll(watcher.getClimb, POLL_OPTIONS).toMatchObject({
      endedAt: getJapanTime('17:00'),
      expiresAt: getJapanTime('17:00', 1),
    });
  });

  it('shows nothing while sharing has been off since before its start', async () => {
    const { climber } = await createClimberWithPlan();
    server.clock.setJapanTime('17:00');

    await climber.setSharing(false, getJapanTime('05:30'));

    expect(await climber.getWatchedClimb()).toBeNull();
  });

  it('shows nothing when it ended before sharing was turned on', async () => {
    const { climber, plan } = await createClimberWithPlan({ shareEnabled: false });
    server.clock.setJapanTime('15:00');
    await climber.http.post(`/plans/${plan.id}/descent`).send({}).expect(200);
    server.clock.setJapanTime('16:00');

    await climber.setSharing(true);

    expect(await climber.getWatchedClimb()).toBeNull();
  });

  it('shows its descent but no edit after sharing is turned off', async () => {
    const { climber, plan } = await createClimberWithPlan();
    server.clock.setJapanTime('09:00');
    await climber.setSharing(false);
    const edit = buildPlanUpload({ title: 'Private', editedAt: getJapanTime('09:00') });

    await climber.http.put(`/plans/${plan.id}`).send(edit).expect(200);
    await climber.http.post(`/plans/${plan.id}/descent`).send({}).expect(200);

    expect(await climber.getWatchedClimb()).toMatchObject({
      title: '岳沢往復',
      endedAt: getJapanTime('09:00'),
    });
  });

  it('is not shown while it is a draft', async () => {
    const climber = await createClimber(server);
    await climber.http.put(`/plans/${randomUUID()}`).send(buildPlanUpload()).expect(200);
    server.clock.setJapanTime('09:00');

    expect(await climber.getWatchedClimb()).toBeNull();
  });
});

describe('a filed plan and a climb', () => {
  it("shows the climb with the plan's reference", async () => {
    const { climber, plan } = await createClimberWithPlan();
    server.clock.setJapanTime('07:00');

    await climber.uploadClimb({ planId: plan.id });

    expect(await climber.getWatchedClimb()).toMatchObject({
      title: 'Mae-Hotaka via Dakesawa',
      noticeRef: plan.noticeRef,
    });
  });

  it("does not show the reference of another user's plan", async () => {
    const { plan } = await createClimberWithPlan();
    const otherClimber = await createClimber(server);

    await otherClimber.uploadClimb({ planId: plan.id });

    expect((await otherClimber.getWatchedClimb()).noticeRef).toBeNull();
  });

  it('is not overdue after a climb that was started without choosing it', async () => {
    const { climber } = await createClimberWithPlan();
    server.clock.setJapanTime('17:00');

    await climber.uploadClimb({ state: 'finished', endedAt: getJapanTime('15:00') });

    expect((await climber.getWatchedClimb()).endedAt).toBe(getJapanTime('15:00'));
    server.clock.setJapanTime('15:00', 1);
    expect(await climber.getWatchedClimb()).toBeNull();
  });

  it('ends the climb when only the descent report arrives', async () => {
    const { climber, plan } = await createClimberWithPlan();
    await climber.uploadClimb({ planId: plan.id });
    server.clock.setJapanTime('15:00');

    await climber.http.post(`/plans/${plan.id}/descent`).expect(200);

    expect((await climber.getWatchedClimb()).endedAt).toBe(getJapanTime('15:00'));
  });

  it('stays descended when a recharged phone uploads the climb as active', async () => {
    const { climber, plan } = await createClimberWithPlan();
    server.clock.setJapanTime('15:00');
    await climber.http.post(`/plans/${plan.id}/descent`).expect(200);
    server.clock.setJapanTime('20:00');

    const { body } = await climber.uploadClimb({ planId: plan.id });

    expect(body).toEqual({ state: 'finished', endedAt: getJapanTime('15:00') });
    expect((await climber.getWatchedClimb()).endedAt).toBe(getJapanTime('15:00'));
  });

  it('leaves open a climb of the same plan that started after the descent', async () => {
    const { climber, plan } = await createClimberWithPlan();
    const secondClimb = { planId: plan.id, startedAt: getJapanTime('05:00', 1) };
    server.clock.setJapanTime('06:00', 1);
    await climber.uploadClimb(secondClimb);

    const report = { descendedAt: getJapanTime('15:00') };
    await climber.http.post(`/plans/${plan.id}/descent`).send(report).expect(200);

    expect((await climber.uploadClimb(secondClimb)).body.state).toBe('active');
  });

  it("replaces yesterday's finished climb", async () => {
    const { climber } = await createClimberWithPlan();
    const times = { startedAt: getJapanTime('05:00', -1), endedAt: getJapanTime('15:00', -1) };
    await climber.uploadClimb({ state: 'finished', ...times });

    server.clock.setJapanTime('06:00');

    expect(await climber.getWatchedClimb()).toMatchObject({ title: '岳沢往復', endedAt: null });
  });

  it('stays open when an old climb is finished from another phone', async () => {
    const { climber } = await createClimberWithPlan();
    await climber.uploadClimb({ startedAt: getJapanTime('05:00', -7) });
    server.clock.setJapanTime('07:00');

    await climber.http.post(`/climbs/${climber.climbId}/finish`).expect(200);

    expect(await climber.getWatchedClimb()).toMatchObject({ title: '岳沢往復', endedAt: null });
  });
});
