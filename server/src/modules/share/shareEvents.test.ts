import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { connectWatcher } from '../../../test/connectWatcher';
import { createClimber, startSharedClimb } from '../../../test/createClimber';
import { getJapanTime } from '../../../test/createTestClock';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { startTestServer } from '../../../test/startTestServer';
import { LISTENER_APPLICATION_NAME } from './listenToChannel';

const server = await setUpTestServer();

function waitUntil(assertion) {
  return vi.waitFor(assertion, { timeout: 20_000, interval: 10 });
}

async function openEventStream(sharePath, target = server) {
  const watcher = await connectWatcher(target.url + sharePath);
  await waitUntil(() => expect(watcher.snapshots).not.toEqual([]));
  return watcher;
}

async function expectStreamEndWithoutClimb(watcher) {
  await waitUntil(() => expect(watcher.hasEnded()).toBe(true));
  expect(watcher.getClimb()).toBeNull();
}

beforeEach(() => server.clock.setJapanTime('12:00'));

describe('GET /share/{token}/events', () => {
  it('starts with a snapshot, as an uncached and uncompressed stream', async () => {
    const climber = await startSharedClimb(server);

    const watcher = await openEventStream(climber.sharePath);

    expect(watcher.snapshots).toEqual([(await climber.requestShare()).body]);
    expect(watcher.headers).toMatchObject({
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
    });
  });

  it('stays open on an idle link and shows the climb when it starts', async () => {
    const climber = await createClimber(server);
    const watcher = await openEventStream(climber.sharePath);
    expect(watcher.getClimb()).toBeNull();

    await climber.uploadClimb();

    await waitUntil(() => expect(watcher.getClimb()?.displayName).toBe('Aki'));
  });

  it('delivers a position sent to one server to a watcher on another', async () => {
    const secondServer = await startTestServer(server.context.config.databaseUrl, {
      clock: server.clock,
    });
    onTestFinished(secondServer.stop);
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath, secondServer);

    await climber.sendPosition({ lat: 36.3 });

    await waitUntil(() => expect(watcher.getClimb().position?.lat).toBe(36.3));
  });

  it("sends a watcher nothing of another climber's", async () => {
    const [climber, otherClimber] = [
      await startSharedClimb(server),
      await startSharedClimb(server),
    ];
    const watcher = await openEventStream(climber.sharePath);

    await otherClimber.sendPosition({ lat: 40 });
    await climber.sendPosition({ lat: 36 });

    await waitUntil(() => expect(watcher.getClimb().position?.lat).toBe(36));
    expect(watcher.snapshots).toHaveLength(2);
  });

  it('sends no event for a change that is not shared', async () => {
    const climber = await startSharedClimb(server);
    await climber.setSharing(false);
    const watcher = await openEventStream(climber.sharePath);

    await climber.uploadClimb({ state: 'paused' });
    await climber.sendPosition();
    await climber.http.post(`/climbs/${climber.climbId}/finish`);

    await waitUntil(() => expect(watcher.getClimb().endedAt).not.toBeNull());
    expect(watcher.snapshots).toHaveLength(2);
  });

  it('keeps a line break in a name inside its event', async () => {
    const displayName = 'Aki\n\ndata: {"climb":null}';
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);

    await climber.http.patch('/account').send({ displayName }).expect(200);

    await waitUntil(() => expect(watcher.getClimb()?.displayName).toBe(displayName));
    expect(watcher.snapshots).toHaveLength(2);
  });

  it("sends heartbeats with the server's time, also on an unknown link", async () => {
    const watcher = await openEventStream('/share/unknown');

    server.clock.setJapanTime('12:01');

    await waitUntil(() => expect(watcher.heartbeatTimes).toEqual([getJapanTime('12:01')]));
  });

  it('ends when the link is reset', async () => {
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);

    await climber.http.post('/account/sharing/reset-link');

    await expectStreamEndWithoutClimb(watcher);
  });

  it('ends when the link expires', async () => {
    const climber = await startSharedClimb(server);
    await climber.http.post(`/climbs/${climber.climbId}/finish`);
    const watcher = await openEventStream(climber.sharePath);

    server.clock.setJapanTime('12:00', 1);

    await expectStreamEndWithoutClimb(watcher);
  });

  it('ends when the account is deleted', async () => {
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);

    await climber.http.delete('/account').expect(204);

    await expectStreamEndWithoutClimb(watcher);
  });

  it('delivers a position that was sent while its LISTEN connection was down', async () => {
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);

    const terminated = await server.dataSource.query(
      `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = $1`,
      [LISTENER_APPLICATION_NAME],
    );
    await climber.sendPosition({ lat: 36.3 });

    expect(terminated).toHaveLength(1);
    await waitUntil(() => expect(watcher.getClimb().position?.lat).toBe(36.3));
  });

  it('continues after every database connection has dropped', async () => {
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);

    await server.dataSource.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
    await waitUntil(() => climber.sendPosition({ lat: 36.3 }).expect(200));

    await waitUntil(() => expect(watcher.getClimb().position?.lat).toBe(36.3));
    expect(watcher.hasEnded()).toBe(false);
  });

  it('retries a snapshot that failed to load', async () => {
    const climber = await startSharedClimb(server);
    const watcher = await openEventStream(climber.sharePath);
    await server.dataSource.query('ALTER TABLE plans RENAME TO unavailable_plans');
    await climber.sendPosition({ lat: 36.3 }).expect(200);
    await waitUntil(() => expect(server.logLines.join()).toContain('snapshot failed'));

    await server.dataSource.query('ALTER TABLE unavailable_plans RENAME TO plans');

    await waitUntil(() => expect(watcher.getClimb().position?.lat).toBe(36.3));
  });
});
