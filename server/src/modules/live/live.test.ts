import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildClimbRoute, buildClimbUpload } from '../../../test/builders/buildClimbUpload';
import { createClimber, startSharedClimb } from '../../../test/createClimber';
import { getJapanTime } from '../../../test/createTestClock';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { LivePosition } from './livePosition.entity';

const server = await setUpTestServer();

function buildFix(clockTime, lat, isAfterGap = false) {
  return { at: getJapanTime(clockTime), lat, lon: 137.65, isAfterGap };
}

function buildProgress(clockTimes, routeRevision = 1) {
  const pointTimes = clockTimes.map((time) => getJapanTime(time));
  return { routeRevision, distanceM: 2600, nextPointIndex: 2, pointTimes };
}

async function listStoredLatitudes({ climbId }) {
  const options = { where: { climbId }, order: { at: 'ASC' } } as const;
  return (await server.dataSource.manager.find(LivePosition, options)).map(({ lat }) => lat);
}

beforeEach(() => server.clock.setJapanTime('12:00'));

describe('PUT /live', () => {
  it('accepts a body of only climbId, lat, lon and at', async () => {
    const climber = await startSharedClimb(server);

    const response = await climber.sendPosition();

    expect(response.body).toEqual({ isStored: true, shareEnabled: true });
    expect((await climber.getWatchedClimb()).position).toEqual({
      lat: 36.26,
      lon: 137.65,
      at: getJapanTime('12:00'),
    });
  });

  it('brings the page up to date in one request after 10 hours offline', async () => {
    const climber = await createClimber(server, {
      shareChangedAt: new Date(getJapanTime('04:00')),
    });
    const track = Array.from({ length: 2000 }, (_, index) => ({
      at: new Date(Date.parse(getJapanTime('05:00')) + index * 18_000).toISOString(),
      lat: 36.25 + index * 1e-5,
      lon: 137.65,
    }));
    server.clock.setJapanTime('15:00');

    await climber.sendPosition({
      lat: 36.27,
      batteryPercent: 31,
      track,
      progress: buildProgress(['05:00', '08:00', '16:00', '18:00'], 2),
      climb: buildClimbUpload({
        state: 'paused',
        hasTurnedBack: true,
        route: buildClimbRoute({ revision: 2 }),
        plannedDescentAt: getJapanTime('18:30'),
      }),
    });

    expect(await climber.getWatchedClimb()).toMatchObject({
      isPaused: true,
      hasTurnedBack: true,
      plannedDescentAt: getJapanTime('18:30'),
      position: { lat: 36.27, batteryPercent: 31, progress: { routeRevision: 2 } },
      trackSegments: [{ isGap: false, endedAt: getJapanTime('15:00') }],
    });
    expect(await listStoredLatitudes(climber)).toHaveLength(2001);
  });

  it('refuses more than 2,000 track points, naming the limit', async () => {
    const climber = await startSharedClimb(server);

    const response = await climber.sendPosition({ track: Array(2001).fill(buildFix('06:00', 36)) });

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      message: expect.stringContaining('2000'),
    });
  });

  it('requires a session, and accepts the same request after sign-in', async () => {
    const climber = await startSharedClimb(server);
    const body = { climbId: climber.climbId, ...buildFix('11:00', 36.26) };

    await server.http.put('/live').auth('revoked', { type: 'bearer' }).send(body).expect(401);
    await climber.sendPosition(body);

    expect(await listStoredLatitudes(climber)).toEqual([36.26]);
  });

  it('answers 404 for an unknown climb', async () => {
    const climber = await createClimber(server);

    expect((await climber.sendPosition()).status).toBe(404);
  });

  it.each([{}, { climb: buildClimbUpload({ revision: 9, title: 'Changed' }) }])(
    "cannot write to another user's climb (case %#)",
    async (fields) => {
      const owner = await startSharedClimb(server);
      const otherUser = await createClimber(server);

      await otherUser.sendPosition({ climbId: owner.climbId, ...fields }).expect(404);

      expect(await owner.getWatchedClimb()).toMatchObject({
        title: 'Mae-Hotaka via Dakesawa',
        position: null,
      });
    },
  );

  it('draws the way to a position without a track as a gap', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition({ at: getJapanTime('11:00') });

    await climber.sendPosition({ lat: 36.27 });

    expect((await climber.getWatchedClimb()).trackSegments).toMatchObject([{ isGap: true }]);
  });

  it('drops progress that was measured on a replaced route', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition({ progress: buildProgress(['05:00', '08:00', '13:00', '16:00']) });

    await climber.uploadClimb({ route: buildClimbRoute({ revision: 2 }), hasChangedRoute: true });

    const { route, position } = await climber.getWatchedClimb();
    expect(route.revision).toBe(2);
    expect(position.progress).toBeUndefined();
  });
});

describe('the order of positions', () => {
  it('keeps the newest position when duplicate and late ones arrive', async () => {
    const climber = await startSharedClimb(server);
    const [first, second, third] = ['10:00', '10:05', '10:10'].map((time, index) =>
      buildFix(time, 36 + index),
    );

    for (const fix of [first, third, third, second, first]) await climber.sendPosition(fix);

    expect((await climber.getWatchedClimb()).position.lat).toBe(third.lat);
    expect(await listStoredLatitudes(climber)).toEqual([36, 37, 38]);
  });

  it('keeps the newest of many concurrent positions', async () => {
    const climber = await startSharedClimb(server);
    const fixes = Array.from({ length: 20 }, (_, index) =>
      buildFix(`10:${59 - index}`, 59 - index),
    );

    await Promise.all(fixes.map((fix) => climber.sendPosition(fix).expect(200)));

    expect((await climber.getWatchedClimb()).position.lat).toBe(59);
  });

  it('caps the time at the time of receipt', async () => {
    const climber = await startSharedClimb(server);

    await climber.sendPosition(buildFix('13:00', 36));

    expect((await climber.getWatchedClimb()).position.at).toBe(getJapanTime('12:00'));
  });

  it('keeps the position and its time when a phone with a fast clock resends fixes', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition(buildFix('12:55', 36));
    await climber.sendPosition(buildFix('13:00', 37));
    server.clock.setJapanTime('12:10');

    await climber.sendPosition(buildFix('12:55', 36));
    await climber.sendPosition(buildFix('13:00', 37));

    const { position } = await climber.getWatchedClimb();
    expect(position).toMatchObject({ lat: 37, at: getJapanTime('12:00') });
  });

  it('accepts a new position after one with a time far in the future', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition({ at: '2040-01-01T00:00:00Z', lat: 36 });
    server.clock.setJapanTime('12:05');

    await climber.sendPosition({ lat: 37 });

    expect((await climber.getWatchedClimb()).position.lat).toBe(37);
  });

  it('accepts, after the finish, only the fixes recorded before it', async () => {
    const climber = await startSharedClimb(server);
    await climber.uploadClimb({ state: 'finished', endedAt: getJapanTime('11:00') });

    await climber.sendPosition(buildFix('11:00', 37));
    await climber.sendPosition({ ...buildFix('11:30', 38), track: [buildFix('10:50', 36)] });

    expect(await listStoredLatitudes(climber)).toEqual([36, 37]);
    expect((await climber.getWatchedClimb()).position.lat).toBe(37);
  });
});

describe('the sharing switch', () => {
  it('stores no position while it is off', async () => {
    const climber = await startSharedClimb(server);
    await climber.setSharing(false);

    const response = await climber.sendPosition({ track: [buildFix('11:00', 36)] });

    expect(response.body).toEqual({ isStored: false, shareEnabled: false });
    expect(await listStoredLatitudes(climber)).toEqual([]);
  });

  it.each([
    ['received both changes', ['off', 'on']],
    ['received only the change to on', ['on']],
  ])('leaks no fix from between off and on when the server %s', async (_, changes) => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition(buildFix('07:00', 36));
    if (changes.includes('off')) await climber.setSharing(false, getJapanTime('08:00'));
    await climber.setSharing(true, getJapanTime('10:00'));

    await climber.sendPosition(buildFix('09:30', 40));
    await climber.sendPosition({
      ...buildFix('11:00', 38),
      track: [buildFix('09:00', 41), buildFix('10:00', 37)],
    });

    expect(await listStoredLatitudes(climber)).toEqual([36, 37, 38]);
  });

  it('hides the time at which a point was passed while it was off', async () => {
    const climber = await startSharedClimb(server);
    await climber.setSharing(true, getJapanTime('10:00'));

    await climber.sendPosition({ progress: buildProgress(['05:00', '09:00', '13:00', '16:00']) });

    expect((await climber.getWatchedClimb()).position.progress.pointTimes).toEqual([
      null,
      null,
      getJapanTime('13:00'),
      getJapanTime('16:00'),
    ]);
  });

  it('accepts the backlog of a phone that turned it on offline', async () => {
    const climber = await createClimber(server, { shareEnabled: false });
    await climber.uploadClimb({ isShared: false });
    server.clock.advanceTime(60_000);
    await climber.setSharing(true, getJapanTime('07:00'));

    await climber.sendPosition({ lat: 37, track: [buildFix('07:00', 36)] });

    expect(await listStoredLatitudes(climber)).toEqual([36, 37]);
  });

  it('shows a shared climb that arrived before the settings that allow it', async () => {
    const climber = await createClimber(server, { shareEnabled: false });
    await climber.uploadClimb();
    expect(await climber.getWatchedClimb()).toBeNull();

    await climber.setSharing(true, getJapanTime('07:00'));

    expect(await climber.getWatchedClimb()).toMatchObject({ position: null, sharingOffAt: null });
  });

  it.each([
    ['after the server received the change to off', true],
    ['before the server received the change to off', false],
  ])('reveals no change of the climb that arrives %s', async (_, hasReceivedChange) => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition({ at: getJapanTime('07:00') });
    if (hasReceivedChange) await climber.setSharing(false, getJapanTime('08:00'));
    const before = await climber.getWatchedClimb();

    await climber.uploadClimb({
      isShared: hasReceivedChange,
      state: 'paused',
      hasTurnedBack: true,
      route: buildClimbRoute({ revision: 2 }),
      arrivedAt: getJapanTime('11:00'),
      plannedDescentAt: getJapanTime('19:00'),
    });
    await climber.sendPosition({ at: getJapanTime('07:00') });

    expect(await climber.getWatchedClimb()).toEqual(before);
  });

  it('reveals only the end of a climb that finishes while it is off', async () => {
    const climber = await startSharedClimb(server);
    await climber.setSharing(false, getJapanTime('08:00'));
    const endedAt = getJapanTime('11:00');

    await climber.uploadClimb({ isShared: false, state: 'finished', endedAt, hasTurnedBack: true });

    expect(await climber.getWatchedClimb()).toMatchObject({ endedAt, hasTurnedBack: false });
  });

  it('shows nothing of a climb that ended before it was turned on', async () => {
    const climber = await createClimber(server, { shareEnabled: false });
    await climber.uploadClimb({ isShared: false });

    await climber.setSharing(true, getJapanTime('11:30'));
    const whileUnfinished = await climber.getWatchedClimb();
    await climber.uploadClimb({ state: 'finished', endedAt: getJapanTime('11:00') });

    expect([whileUnfinished, await climber.getWatchedClimb()]).toEqual([null, null]);
  });

  it('shows nothing of a climb that was never shared', async () => {
    const climber = await createClimber(server, { shareEnabled: false });
    const id = randomUUID();
    await climber.uploadClimb({ isShared: false }, id);

    await climber.http.post(`/climbs/${id}/finish`).expect(200);

    expect(await climber.getWatchedClimb()).toBeNull();
  });
});
