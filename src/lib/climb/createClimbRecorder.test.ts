import { AppState } from 'react-native';

import { buildWalk } from '../../../test/builders/buildFix';
import { buildRoute } from '../../../test/builders/buildRoute';
import { buildUser } from '../../../test/builders/buildUser';
import { countTrackPoints, getOpenClimb, listNotificationTitles } from '../../../test/climbQueries';
import {
  deliverFix,
  deliverFixes,
  leaveRoute,
  startClimb,
  walkRoute,
} from '../../../test/startClimb';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { findClimb } from '../../db/climbRepository';
import { listTrackPoints } from '../../db/trackPointRepository';
import { listPassages } from '../../domain/climb/listPassages';
import { MINUTE_MS } from '../../domain/time/instant';
import { createRuntime } from '../runtime/createRuntime';

let runtime;
let services;

function refuseWrites(tableName) {
  services.sqlite.getAll(
    `CREATE TRIGGER full_disk BEFORE INSERT ON ${tableName} BEGIN SELECT RAISE(ABORT, 'full'); END`,
  );
}

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = await startRuntime();
  services = runtime.services;
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('starting', () => {
  it('keeps its own copy of the route when the plan changes', async () => {
    const climb = await startClimb(runtime);

    await runtime.plans.saveRoute(climb.planId, buildRoute());

    expect((await findClimb(runtime.database, climb.id)).route).toEqual(climb.route);
  });

  it('logs a climb without a plan', async () => {
    await startClimb(runtime, { plan: null });

    await deliverFix(runtime);
    await deliverFix(runtime, { northM: 30 });

    expect(getOpenClimb(runtime).distanceM).toBeCloseTo(30, 0);
  });

  it('refuses a descent time that is not in the future', async () => {
    await expect(startClimb(runtime, { plannedDescentAt: services.clock.now() })).rejects.toThrow(
      RangeError,
    );
  });

  it('starts one climb when asked twice at once', async () => {
    await Promise.allSettled([startClimb(runtime), startClimb(runtime)]);

    expect(services.sqlite.getAll('SELECT id FROM climbs')).toHaveLength(1);
  });
});

describe('logging', () => {
  beforeEach(() => startClimb(runtime));

  const buildFixes = () =>
    buildWalk(getOpenClimb(runtime).route.path, {
      startAt: services.clock.now(),
      toM: 100,
      durationMin: 2,
    });

  it('stores a shuffled batch in time order', async () => {
    const fixes = buildFixes();

    await deliverFixes(runtime, [...fixes].reverse());

    const trackPoints = await listTrackPoints(runtime.database, getOpenClimb(runtime).id);
    expect(trackPoints.map(({ t }) => t)).toEqual(fixes.map(({ at }) => at));
  });

  it('stores a fix once when two sources deliver it at the same time', async () => {
    const fixes = buildFixes();

    await Promise.all([deliverFixes(runtime, fixes), deliverFixes(runtime, fixes)]);

    expect(countTrackPoints(runtime)).toBe(fixes.length);
  });

  it('stores no fix during a pause', async () => {
    await runtime.climb.pause();

    await deliverFix(runtime);

    expect(countTrackPoints(runtime)).toBe(0);
  });

  it('never reports a position measured during a pause as the last fix', async () => {
    await deliverFix(runtime);
    const { lastFix } = runtime.climb.store.getState();
    await runtime.climb.pause();
    await deliverFix(runtime, { eastM: 30_000 });

    runtime = await restartRuntime(runtime);

    expect(runtime.climb.store.getState().lastFix).toEqual(lastFix);
  });

  it('stops logging and cancels every reminder on finishing', async () => {
    await runtime.climb.finish();

    expect(services.location.isLogging).toBe(false);
    expect(services.notifications.scheduled.size).toBe(0);
  });

  it('keeps the passing times through turning back and a change of route', async () => {
    await walkRoute(runtime, { toM: 1400 });
    await runtime.climb.turnBack();
    await walkRoute(runtime, { fromM: 1400, toM: 900 });
    await runtime.climb.changeRoute(null);

    const climb = await findClimb(runtime.database, getOpenClimb(runtime).id);

    const names = listPassages(climb).map(({ routePoint }) => routePoint.englishName);
    expect(names).toEqual(['Trailhead', 'Hut', 'Hut']);
  });
});

describe('after the process is killed', () => {
  beforeEach(async () => {
    await startClimb(runtime);
    await walkRoute(runtime, { toM: 1200 });
  });

  it('restores the same climb', async () => {
    const climb = getOpenClimb(runtime);

    runtime = await restartRuntime(runtime);

    expect(getOpenClimb(runtime)).toEqual(climb);
  });

  it('registers logging again', async () => {
    services.location.isLogging = false;

    runtime = await restartRuntime(runtime);

    expect(services.location.isLogging).toBe(true);
  });

  it('holds a fix that arrives before the climb is restored', async () => {
    const previousCount = countTrackPoints(runtime);
    services.sqlite.killProcess();
    const headlessRuntime = createRuntime(services);

    const delivery = deliverFix(headlessRuntime, { northM: 1210 });
    await headlessRuntime.start();
    await delivery;

    expect(countTrackPoints(runtime)).toBe(previousCount + 1);
    headlessRuntime.queryClient.clear();
  });

  it('does not repeat the alert of an off-route episode', async () => {
    await leaveRoute(runtime, 1200);
    runtime = await restartRuntime(runtime);

    await leaveRoute(runtime, 1200);

    expect(listNotificationTitles(runtime)).toEqual(['Off route']);
  });

  it('does not schedule a reminder again that has fired', async () => {
    services.clock.advance(10 * MINUTE_MS);
    services.notifications.scheduled.clear();

    runtime = await restartRuntime(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect([...services.notifications.scheduled.keys()]).toEqual(['climb-overdue']);
  });
});

describe('failures', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
  });

  it('still warns off route while SQLite refuses writes', async () => {
    await startClimb(runtime);
    refuseWrites('track_points');

    await leaveRoute(runtime);

    expect(listNotificationTitles(runtime)).toEqual(["Your track can't be saved", 'Off route']);
  });

  it('stores the refused fixes once SQLite accepts writes again', async () => {
    await startClimb(runtime);
    refuseWrites('track_points');
    await deliverFix(runtime);
    services.sqlite.getAll('DROP TRIGGER full_disk');

    await deliverFix(runtime);

    expect(countTrackPoints(runtime)).toBe(2);
    expect(runtime.climb.store.getState().hasWriteFailed).toBe(false);
  });

  it('stores a fix whose notification fails', async () => {
    await startClimb(runtime);
    services.notifications.show = () => Promise.reject(new Error('No channel'));

    await leaveRoute(runtime);

    expect(countTrackPoints(runtime)).toBe(3);
  });

  it('registers logging on returning to the foreground after the device refused it', async () => {
    jest.spyOn(services.location, 'startLogging').mockRejectedValueOnce(new Error('Background'));
    await startClimb(runtime);
    expect(runtime.climb.store.getState().hasLoggingFailed).toBe(true);

    const [, handleAppState] = AppState.addEventListener.mock.calls.at(-1);
    handleAppState('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(runtime.climb.store.getState().hasLoggingFailed).toBe(false);
  });
});

describe('accounts', () => {
  const firstUser = buildUser();
  const secondUser = buildUser({ id: '22222222-2222-4222-8222-000000000002' });

  it('gives a climb started signed out to the first account, and keeps that owner', async () => {
    await startClimb(runtime);
    await runtime.session.signIn(firstUser, 'first-token');
    await runtime.session.signOut();
    await runtime.session.signIn(secondUser, 'second-token');

    await deliverFix(runtime);

    expect(getOpenClimb(runtime).userId).toBe(firstUser.id);
    expect(
      services.sqlite.getAll(`SELECT user_id FROM uploads WHERE kind = 'trackPoints'`),
    ).toEqual([{ user_id: firstUser.id }]);
  });

  it('ends the climb of a deleted account', async () => {
    await runtime.session.signIn(firstUser, 'first-token');
    await startClimb(runtime);
    await deliverFix(runtime);

    await runtime.session.deleteAccountData(firstUser.id);

    expect([getOpenClimb(runtime), services.location.isLogging, countTrackPoints(runtime)]).toEqual(
      [null, false, 0],
    );
  });

  it('keeps the climb when another account is deleted', async () => {
    await runtime.session.signIn(firstUser, 'first-token');
    await startClimb(runtime);

    await runtime.session.deleteAccountData(secondUser.id);

    expect(getOpenClimb(runtime).state).toBe('active');
  });
});
