import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { MORNING } from '../../../test/builders/buildFix';
import { buildCoordinate, buildRoute } from '../../../test/builders/buildRoute';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createFakeWearable } from '../../../test/fakes/createFakeWearable';
import { deliverFix, leaveRoute, startClimb, walkRoute } from '../../../test/startClimb';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { listTrackPoints } from '../../db/trackPointRepository';
import { expandBoundingBox, getBoundingBox } from '../../domain/geo/boundingBox';
import { encodeWatchRoute } from '../../domain/watch/encodeWatchRoute';
import { WATCH_ROUTE_PATH, WATCH_STATUS_PATH } from '../../domain/watch/watchMessages';

const FIXTURE_DIRECTORY = join(__dirname, '../../../wear/fixtures');

async function startClimbWithWatch(climbOptions = {}, connection = 'connected') {
  const wearable = Object.assign(createFakeWearable(), { connection });
  const runtime = await startRuntime({ services: { ...(await createFakeServices()), wearable } });
  runtime.services.clock.set(MORNING);
  const climb = await startClimb(runtime, climbOptions);
  await runtime.watch.waitUntilSent();
  return { runtime, wearable, climb };
}

/** The Kotlin decoder's tests read the same files. UPDATE_WATCH_FIXTURES=1 rewrites them. */
function expectToEqualFixture(fileName, value, climbId) {
  const path = join(FIXTURE_DIRECTORY, fileName);
  const json = JSON.stringify(value).replaceAll(climbId, 'climb-1');
  if (process.env.UPDATE_WATCH_FIXTURES) writeFileSync(path, json);
  expect(JSON.parse(json)).toEqual(JSON.parse(readFileSync(path, 'utf8')));
}

describe('the messages', () => {
  it('describe a climb before its first fix', async () => {
    const { wearable, climb } = await startClimbWithWatch();

    expectToEqualFixture('status-started.json', wearable.messages.at(-1), climb.id);
  });

  it('describe the simplified route', async () => {
    const { path, routePoints } = buildRoute([{}, { northM: 1000 }, { northM: 1000, eastM: 800 }]);
    const untracedPath = [...path.slice(0, -1), { ...path.at(-1), isUntracedFromPrev: true }];

    const { wearable, climb } = await startClimbWithWatch({
      route: { path: untracedPath, routePoints },
    });

    expectToEqualFixture('route.json', wearable.dataItems.get(WATCH_ROUTE_PATH), climb.id);
  });

  it('give the position, the next point and its ETA', async () => {
    const { runtime, wearable, climb } = await startClimbWithWatch();

    await walkRoute(runtime, { toM: 1000, durationMin: 90 });

    expectToEqualFixture('status-navigating.json', wearable.messages.at(-1), climb.id);
  });

  it('hold one episode for three fixes 150 m off the route', async () => {
    const { runtime, wearable, climb } = await startClimbWithWatch();
    await walkRoute(runtime, { toM: 500, durationMin: 30 });

    await leaveRoute(runtime, 500);

    expectToEqualFixture('statuses-off-route.json', wearable.messages.slice(-3), climb.id);
  });

  it('describe a paused climb', async () => {
    const { runtime, wearable, climb } = await startClimbWithWatch();
    await walkRoute(runtime, { toM: 500, durationMin: 30 });

    await runtime.climb.pause();
    await runtime.watch.waitUntilSent();

    expectToEqualFixture('status-paused.json', wearable.messages.at(-1), climb.id);
  });

  it('describe a finished climb, without a position', async () => {
    const { runtime, wearable, climb } = await startClimbWithWatch();
    await walkRoute(runtime, { durationMin: 200, intervalMs: 75_000 });

    await runtime.climb.finish();
    await runtime.watch.waitUntilSent();

    expectToEqualFixture('status-finished.json', wearable.messages.at(-1), climb.id);
  });

  it('fit the longest route into one data item', () => {
    const path = Array.from({ length: 20_000 }, (_, index) => ({
      ...buildCoordinate(40 * Math.sin(index / 2), index * 20),
      isUntracedFromPrev: true,
    }));

    const message = encodeWatchRoute('climb-1', { path, routePoints: path.slice(0, 500) }, '');

    expect(JSON.stringify(message).length).toBeLessThan(100_000);
  });
});

it('keeps the episode id across a restart of the phone app', async () => {
  const { runtime, wearable } = await startClimbWithWatch();
  await leaveRoute(runtime);
  const { episodeId } = wearable.messages.at(-1).offRoute;

  await deliverFix(await restartRuntime(runtime), { eastM: 200 });

  expect(wearable.messages.at(-1).offRoute).toEqual({ episodeId, distanceM: 200 });
});

it('stores an episode for a watch that is out of reach', async () => {
  const { runtime, wearable } = await startClimbWithWatch({}, 'outOfReach');

  await leaveRoute(runtime);

  expect(wearable.dataItems.get(WATCH_STATUS_PATH).offRoute.distanceM).toBe(150);
});

it.each([
  ['connected', true],
  ['none', false],
])(
  'with the connection %s, keeps the off-route notification off the watch: %s',
  async (connection, isOngoing) => {
    const { runtime } = await startClimbWithWatch({}, connection);

    await leaveRoute(runtime);

    expect(runtime.services.notifications.shown).toMatchObject([{ title: 'Off route', isOngoing }]);
  },
);

it('sends the way back after turning back', async () => {
  const { runtime, wearable } = await startClimbWithWatch();
  await walkRoute(runtime, { toM: 500 });

  await runtime.climb.turnBack();
  await runtime.watch.waitUntilSent();

  expect(wearable.dataItems.get(WATCH_ROUTE_PATH).routePoints).toHaveLength(2);
  expect(wearable.messages.at(-1).nextPoint.name).toBe('Trailhead');
});

describe('with a saved map', () => {
  async function startClimbWithMap() {
    const context = await startClimbWithWatch();
    const { mapAreas, services } = context.runtime;
    services.api.respond('get /places', { places: [], isTruncated: false });
    const bbox = expandBoundingBox(getBoundingBox(context.climb.route.path), 2000);
    await mapAreas.downloadBox(bbox, { minZoom: 15, maxZoom: 15 });
    await mapAreas.waitUntilIdle();
    await deliverFix(context.runtime);
    return context;
  }

  it('sends the tiles around the position, each once', async () => {
    const { runtime, wearable } = await startClimbWithMap();
    const initialCount = wearable.sentFilePaths.length;

    for (const northM of [500, 1000, 1500, 2000, 1000]) await deliverFix(runtime, { northM });

    expect(wearable.dataItems.get('/shirube/map/tiles/15/28912/12839')).toBe(
      'tiles/base/15/28912/12839',
    );
    expect(wearable.sentFilePaths.length).toBeGreaterThan(initialCount);
    expect(new Set(wearable.sentFilePaths).size).toBe(wearable.sentFilePaths.length);
  });

  it('deletes the route and the tiles when the climb finishes', async () => {
    const { runtime, wearable } = await startClimbWithMap();

    await runtime.climb.finish();
    await runtime.watch.waitUntilSent();

    expect([...wearable.dataItems.keys()]).toEqual([WATCH_STATUS_PATH]);
  });

  it('sends an episode while a tile transfer hangs', async () => {
    const { runtime, wearable } = await startClimbWithMap();
    wearable.putFile = () => new Promise(() => {});
    const episodeSent = new Promise((resolve) => {
      wearable.sendMessage = async (_, json) =>
        JSON.parse(json).offRoute && resolve(JSON.parse(json));
    });

    for (let fixCount = 0; fixCount < 3; fixCount++)
      deliverFix(runtime, { northM: 2000, eastM: 150 });

    expect((await episodeSent).offRoute.distanceM).toBe(150);
  });
});

it('logs fixes while the watch does not answer', async () => {
  const { runtime, wearable, climb } = await startClimbWithWatch();
  wearable.getConnection = () => new Promise(() => {});

  for (const northM of [0, 10, 20]) deliverFix(runtime, { northM });
  await runtime.climb.pause();

  expect(await listTrackPoints(runtime.database, climb.id)).toHaveLength(3);
});

it('sends the next status after a failed send', async () => {
  const { runtime, wearable } = await startClimbWithWatch();
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(wearable, 'sendMessage').mockRejectedValueOnce(new Error('The node is not connected'));

  await leaveRoute(runtime);

  expect(logError).toHaveBeenCalledWith('Updating the watch failed', expect.any(Error));
  expect(wearable.messages.at(-1).offRoute).not.toBeNull();
});

it('sends nothing when no watch has the app', async () => {
  const { runtime, wearable } = await startClimbWithWatch({}, 'none');

  await leaveRoute(runtime);

  expect(wearable.dataItems.size).toBe(0);
});
