import { buildFix } from '../../../test/builders/buildFix';
import { buildRoute } from '../../../test/builders/buildRoute';
import { startRecordRuntime } from '../../../test/recordClimb';
import { deliverFix, deliverFixes, startClimb, walkRoute } from '../../../test/startClimb';
import { restartRuntime } from '../../../test/startRuntime';
import { findClimb } from '../../db/climbRepository';
import { getPathLengthM } from '../../domain/geo/pathDistance';
import { formatIsoInstant, MINUTE_MS } from '../../domain/time/instant';
import { buildClimbRoute } from './buildClimbRoute';
import { extendDrawnTrack, loadDrawnTrack, MAX_DRAWN_POINT_COUNT } from './drawnTrack';

const TRACK_OPERATION = 'post /climbs/{id}/track-points';

const settleUploads = () => jest.advanceTimersByTimeAsync(0);

function deliverZigzag(runtime, fixCount) {
  const startAt = runtime.services.clock.now();
  const fixes = Array.from({ length: fixCount }, (_, index) =>
    buildFix({ northM: 8 * index, eastM: 30 * (index % 2), at: startAt + 10_000 * index }),
  );
  return deliverFixes(runtime, fixes);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the climb upload', () => {
  it('is sent for a change, and not for each fix', async () => {
    const runtime = await startRecordRuntime();
    await startClimb(runtime);
    await settleUploads();

    await walkRoute(runtime, { toM: 1200 });
    await runtime.climb.pause();
    await settleUploads();

    const requests = runtime.services.api.getRequests('put /climbs/{id}');
    expect(requests.map(({ body }) => body.state)).toEqual(['active', 'paused']);
  });

  it("gives the party's size, and nothing about its members", async () => {
    const runtime = await startRecordRuntime();
    const members = [{ name: 'Private Name', age: 34, emergencyContact: 'private@example.com' }];

    await startClimb(runtime, { members });
    await settleUploads();

    const [{ body }] = runtime.services.api.getRequests('put /climbs/{id}');
    expect(body.partySize).toBe(1);
    expect(JSON.stringify(body)).not.toMatch(/private/i);
  });

  it('finishes, on the next launch, a climb that another phone has finished', async () => {
    const runtime = await startRecordRuntime();
    const { api, clock, location, notifications } = runtime.services;
    const { id } = await startClimb(runtime);
    await settleUploads();
    const endedAt = clock.now() + 90 * MINUTE_MS;
    clock.advance(300 * MINUTE_MS);
    api.respond('put /climbs/{id}', { state: 'finished', endedAt: formatIsoInstant(endedAt) });

    const { database } = await restartRuntime(runtime);
    await settleUploads();

    expect(await findClimb(database, id)).toMatchObject({ state: 'finished', endedAt });
    expect(location.isLogging).toBe(false);
    expect(notifications.shown).toMatchObject([{ title: 'Climb finished from another phone' }]);
  });
});

describe('the track upload', () => {
  it('collects 5 minutes of fixes in one request', async () => {
    const runtime = await startRecordRuntime();
    await startClimb(runtime);

    for (let fixCount = 0; fixCount < 40; fixCount++) {
      await deliverFix(runtime);
      await settleUploads();
    }

    const requests = runtime.services.api.getRequests(TRACK_OPERATION);
    expect(requests.map(({ body }) => body.points.length)).toEqual([31]);
  });

  it('follows the climb, and sends a backlog in requests of 2,000 points', async () => {
    const runtime = await startRecordRuntime({ isOnline: false });
    await startClimb(runtime, { plan: null });
    await deliverZigzag(runtime, 4100);

    runtime.services.connectivity.setOnline(true);
    await settleUploads();

    const requests = runtime.services.api
      .getRequests()
      .filter(({ operation }) => operation.includes('/climbs/'));
    expect(requests.map(({ body }) => body.points?.length ?? 'climb')).toEqual([
      'climb',
      2000,
      2000,
      100,
    ]);
  });
});

describe('buildClimbRoute', () => {
  const zigzag = buildRoute(
    Array.from({ length: 40 }, (_, index) => ({ northM: 200 * index, eastM: 900 * (index % 2) })),
  );

  it('keeps every route point and the true length in a shorter path', () => {
    const { path, points } = buildClimbRoute(zigzag, 1);

    expect(path.length).toBeLessThan(zigzag.path.length / 10);
    expect(path.map(({ distanceM }) => distanceM)).toEqual(
      expect.arrayContaining(points.map(({ distanceM }) => distanceM)),
    );
    expect(path.at(-1).distanceM).toBe(Math.round(getPathLengthM(zigzag.path)));
  });

  it('keeps an untraced segment marked when its end point is dropped', () => {
    const path = zigzag.path.map((point, index) => ({ ...point, isUntracedFromPrev: index === 1 }));

    const route = buildClimbRoute({ ...zigzag, path }, 1);

    expect(route.path.filter(({ isUntracedFromPrev }) => isUntracedFromPrev)).toHaveLength(1);
  });
});

describe('the drawn track', () => {
  it('loads the last 1,000 points in full, and earlier ones at most once a minute', async () => {
    const runtime = await startRecordRuntime({ isOnline: false });
    const { id, startedAt } = await startClimb(runtime, { plan: null });
    await deliverZigzag(runtime, 1600);

    const track = await loadDrawnTrack(runtime.database, id);

    expect(track[0].t).toBe(startedAt);
    expect(track.at(-1000).t).toBe(startedAt + 600 * 10_000);
    expect(track.length).toBeLessThanOrEqual(1000 + 100 + 6);
  });

  it('bounds the point count of a long track, and keeps both ends', async () => {
    const runtime = await startRecordRuntime({ isOnline: false });
    const { id, startedAt } = await startClimb(runtime, { plan: null });
    await deliverZigzag(runtime, 4100);

    const track = await extendDrawnTrack(runtime.database, id, []);

    expect(track.length).toBeLessThanOrEqual(MAX_DRAWN_POINT_COUNT);
    expect([track[0].t, track.at(-1).t]).toEqual([startedAt, runtime.services.clock.now()]);
  });
});
