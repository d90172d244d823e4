import { waitFor } from '@testing-library/react-native';

import { buildFix } from '../../../test/builders/buildFix';
import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import {
  deliverFix,
  deliverFixes,
  leaveRoute,
  startClimb,
  walkRoute,
} from '../../../test/startClimb';
import { restartRuntime } from '../../../test/startRuntime';
import { startSharingRuntime } from '../../../test/startSharing';
import { DAY_MS, formatIsoInstant, HOUR_MS, MINUTE_MS } from '../../domain/time/instant';

async function startSharedClimb(userFields = {}) {
  const runtime = await startSharingRuntime({ shareEnabled: true, ...userFields });
  await startClimb(runtime);
  await deliverFix(runtime);
  return runtime;
}

async function getSentPositions(runtime) {
  await runtime.uploads.flushAll();
  return runtime.services.api.getRequests('put /live').map((request) => request.body);
}

async function standStill(runtime, durationMin) {
  for (let fixCount = 0; fixCount < durationMin * 6; fixCount++) await deliverFix(runtime);
}

const getIsoNow = (runtime) => formatIsoInstant(runtime.services.clock.now());

const listSentTimes = (positions) =>
  positions.flatMap((position) => [...position.track.map((point) => point.at), position.at]);

describe('when a position is sent', () => {
  it('sends nothing until sharing is turned on', async () => {
    const runtime = await startSharedClimb({ shareEnabled: false });

    expect(await getSentPositions(runtime)).toEqual([]);
  });

  it('has sent the first fix when the background task ends', async () => {
    const runtime = await startSharedClimb();

    expect(runtime.services.api.getRequests('put /live')).toMatchObject([
      { body: { at: getIsoNow(runtime), lat: 36.25, lon: 137.637, batteryPercent: 90 } },
    ]);
  });

  it.each([
    [5, 4],
    [10, 2],
    [15, 2],
  ])('at an interval of %i min sends %i positions in 15 min', async (intervalMin, count) => {
    const runtime = await startSharedClimb({ shareIntervalMin: intervalMin });

    await standStill(runtime, 15);

    expect(await getSentPositions(runtime)).toHaveLength(count);
  });

  it('sends a position at once on going off route', async () => {
    const runtime = await startSharedClimb();

    await leaveRoute(runtime);

    expect((await getSentPositions(runtime)).at(-1)).toMatchObject({ isOffRoute: true });
  });

  it.each(['pause', 'finish'])('sends the newest fix at once on %s', async (command) => {
    const runtime = await startSharedClimb();
    await deliverFix(runtime, { northM: 10 });

    await runtime.climb[command]();

    expect((await getSentPositions(runtime)).at(-1).at).toBe(getIsoNow(runtime));
  });

  it('sends nothing further while paused', async () => {
    const runtime = await startSharedClimb();
    await runtime.climb.pause();
    const positionsAtPause = await getSentPositions(runtime);

    await standStill(runtime, 11);

    expect(await getSentPositions(runtime)).toEqual(positionsAtPause);
  });

  it('sends the first fix after resuming', async () => {
    const runtime = await startSharedClimb();
    await runtime.climb.pause();
    await runtime.climb.resume();

    await deliverFix(runtime);

    expect((await getSentPositions(runtime)).at(-1).at).toBe(getIsoNow(runtime));
  });

  it('sends positions after a clock that was ahead at the switch is corrected', async () => {
    const runtime = await startSharingRuntime();
    const { clock } = runtime.services;
    clock.advance(DAY_MS);
    await runtime.sharing.setEnabled(true);
    clock.set(clock.now() - DAY_MS);
    await startClimb(runtime);

    await deliverFix(runtime);

    const [position] = await getSentPositions(runtime);
    expect(position.progress.pointTimes).not.toContain(null);
  });

  it("sends the route's passing times and ETAs", async () => {
    const runtime = await startSharedClimb();

    await walkRoute(runtime, { toM: 1200, durationMin: 70 });

    const { progress } = (await getSentPositions(runtime)).at(-1);
    expect(progress.nextPointIndex).toBe(2);
    expect(progress.pointTimes.map((time) => time > getIsoNow(runtime))).toEqual([
      false,
      false,
      true,
      true,
      true,
    ]);
  });
});

it('finishes the climb when a position is refused because another phone finished it', async () => {
  const runtime = await startSharedClimb();
  await runtime.uploads.flushAll();
  runtime.services.api.respond('put /live', { isStored: false, shareEnabled: true });
  runtime.services.api.respond('put /climbs/{id}', { endedAt: getIsoNow(runtime) });

  await standStill(runtime, 5);

  await waitFor(() => expect(runtime.climb.store.getState().climb).toBeNull());
});

describe('without signal', () => {
  it('delivers 10 hours of backlog and the changed climb in one request', async () => {
    const runtime = await startSharedClimb();
    runtime.services.connectivity.setOnline(false);
    await walkRoute(runtime, { toM: 3500, durationMin: 600 });
    await runtime.climb.setPlannedDescent(runtime.services.clock.now() + 2 * HOUR_MS);
    runtime.services.api.respond('put /climbs/{id}', () => new Promise(() => {}));

    runtime.services.connectivity.setOnline(true);
    await runtime.uploads.flushInOrder(['livePosition']);

    const [, ...requests] = runtime.services.api.getRequests('put /live');
    expect(requests).toHaveLength(1);
    expect(requests[0].body.at).toBe(getIsoNow(runtime));
    expect(Math.max(...requests[0].body.track.map((point) => point.lat))).toBeCloseTo(36.268, 3);
    expect(requests[0].body.climb.revision).toBe(runtime.climb.store.getState().climb.revision);
  });

  it('keeps the backlog across a restart', async () => {
    const runtime = await startSharedClimb();
    runtime.services.connectivity.setOnline(false);
    await walkRoute(runtime, { toM: 500, durationMin: 30 });

    const restartedRuntime = await restartRuntime(runtime);
    restartedRuntime.services.connectivity.setOnline(true);

    expect((await getSentPositions(restartedRuntime)).at(-1).at).toBe(getIsoNow(runtime));
  });

  it('loses nothing on a 401', async () => {
    const runtime = await startSharedClimb();
    const { api } = runtime.services;
    api.respond('put /live', createApiError(401, 'unauthorized'));
    await walkRoute(runtime, { toM: 2000, durationMin: 100 });
    await walkRoute(runtime, { fromM: 2000, toM: 3000, durationMin: 30 });
    api.respond('put /live', { isStored: true, shareEnabled: true });

    await runtime.session.signIn(buildUser({ shareEnabled: true }), 'new-token');

    const position = (await getSentPositions(runtime)).at(-1);
    expect(position.at).toBe(getIsoNow(runtime));
    expect(Math.max(...position.track.map((point) => point.lat))).toBeCloseTo(36.268, 3);
  });
});

describe('privacy', () => {
  it('discards unsent positions when sharing is turned off offline', async () => {
    const runtime = await startSharedClimb();
    runtime.services.connectivity.setOnline(false);
    await walkRoute(runtime, { toM: 500, durationMin: 30 });

    await runtime.sharing.setEnabled(false);
    runtime.services.connectivity.setOnline(true);

    expect(await getSentPositions(runtime)).toHaveLength(1);
  });

  it('shares no fix or passing time from between off and on', async () => {
    const runtime = await startSharedClimb();
    await runtime.sharing.setEnabled(false);
    await walkRoute(runtime, { toM: 1200, durationMin: 70 });
    await runtime.sharing.setEnabled(true);

    await deliverFix(runtime, { northM: 1210 });

    const [, ...positions] = await getSentPositions(runtime);
    expect(listSentTimes(positions)).toEqual([getIsoNow(runtime)]);
    expect(positions[0].progress.pointTimes.slice(0, 2)).toEqual([null, null]);
  });

  it('shares no passing time from while another phone had sharing off', async () => {
    const runtime = await startSharedClimb();
    const { api } = runtime.services;
    api.respond('get /account', buildUser({ shareEnabled: false }));
    await runtime.account.refreshUser();
    await walkRoute(runtime, { toM: 1200, durationMin: 70 });
    api.respond('get /account', buildUser({ shareEnabled: true }));
    await runtime.account.refreshUser();

    await deliverFix(runtime, { northM: 1210 });

    expect((await getSentPositions(runtime)).at(-1).progress.pointTimes[1]).toBeNull();
  });

  it('shares no passing time from before the sign-in', async () => {
    const runtime = await startSharingRuntime();
    await runtime.session.signOut();
    await startClimb(runtime);
    await walkRoute(runtime, { toM: 1200, durationMin: 70 });
    await runtime.session.signIn(buildUser({ shareEnabled: true }), 'token');

    await deliverFix(runtime, { northM: 1210 });

    expect((await getSentPositions(runtime)).at(-1).progress.pointTimes[1]).toBeNull();
  });

  it('does not share a climb that was finished while signed out', async () => {
    const runtime = await startSharingRuntime();
    await runtime.session.signOut();
    await startClimb(runtime);
    await deliverFix(runtime);
    await runtime.climb.finish();

    await runtime.session.signIn(buildUser({ shareEnabled: true }), 'token');
    await runtime.uploads.flushAll();

    const [{ body }] = runtime.services.api.getRequests('put /climbs/{id}');
    expect(body.isShared).toBe(false);
  });

  it('does not share a late fix that was recorded before sharing was turned on', async () => {
    const runtime = await startSharedClimb({ shareEnabled: false });
    const recordedAt = runtime.services.clock.now() + MINUTE_MS;
    runtime.services.clock.advance(2 * MINUTE_MS);
    await runtime.sharing.setEnabled(true);

    await deliverFixes(runtime, [buildFix({ at: recordedAt })]);

    expect(await getSentPositions(runtime)).toEqual([]);
  });

  it('sends the switch before the first position', async () => {
    const runtime = await startSharedClimb({ shareEnabled: false });
    runtime.services.api.respond('put /account/sharing', createApiError(500, 'internal_error'));
    await runtime.sharing.setEnabled(true);

    await deliverFix(runtime);

    expect(await getSentPositions(runtime)).toEqual([]);
  });

  it('stops when the server says that another phone has turned sharing off', async () => {
    const runtime = await startSharedClimb();
    runtime.services.api.respond('put /live', { isStored: false, shareEnabled: false });

    await standStill(runtime, 11);

    expect(await getSentPositions(runtime)).toHaveLength(2);
    expect(runtime.session.store.getState().user.shareEnabled).toBe(false);
  });

  it("does not share one account's climb through another account", async () => {
    const runtime = await startSharedClimb();
    await runtime.session.signOut();
    await runtime.session.signIn(buildUser({ id: OTHER_USER_ID, shareEnabled: true }), 'other');

    await standStill(runtime, 6);

    expect(await getSentPositions(runtime)).toHaveLength(1);
  });
});
