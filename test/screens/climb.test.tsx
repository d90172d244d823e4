import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import ClimbScreen from '../../app/(tabs)/climb';
import GpsTipsScreen from '../../app/settings/gps-tips';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { STATUS_REFRESH_INTERVAL_MS } from '../../src/hooks/climb/useClimbStatus';
import { buildPlan } from '../builders/buildPlan';
import { buildRoute, buildTwoDayRoute } from '../builders/buildRoute';
import { getOpenClimb, listNotificationTitles } from '../climbQueries';
import { driveAway } from '../recordClimb';
import { parseJapanTime } from '../parseJapanTime';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { pressControl } from '../screenActions';
import { deliverFix, leaveRoute, startClimb, walkRoute } from '../startClimb';
import { startSharingRuntime } from '../startSharing';

const ROUTES = {
  '(tabs)/climb': ClimbScreen,
  'settings/gps-tips': GpsTipsScreen,
  'record/edit/[id]': () => null,
};

let runtime;
let router;

async function openScreen(url = '/climb') {
  router = await renderRoutes(runtime, ROUTES, url);
  await flushUpdates();
}

function advanceTime(durationMs) {
  runtime.services.clock.advance(durationMs);
  return act(() => jest.advanceTimersByTimeAsync(STATUS_REFRESH_INTERVAL_MS));
}

async function getLastClimbUpload() {
  await act(() => runtime.uploads.flushAll());
  return runtime.services.api.getRequests('put /climbs/{id}').at(-1).body;
}

afterEach(() => jest.restoreAllMocks());

describe('during the climb', () => {
  async function openClimb({ startTime = '05:30', walk = undefined, ...options } = {}) {
    runtime = await startSharingRuntime({ shareEnabled: true });
    runtime.services.clock.set(parseJapanTime(startTime));
    await startClimb(runtime, options);
    if (walk) await walkRoute(runtime, { intervalMs: 30_000, ...walk });
    await openScreen();
  }

  const continueWalk = (walk) => act(() => walkRoute(runtime, { intervalMs: 30_000, ...walk }));

  it('waits for GPS until the first fix', async () => {
    await openClimb();
    expect(screen.getByText('Waiting for GPS')).toBeVisible();

    await act(() => deliverFix(runtime));

    expect(screen.queryByText('Waiting for GPS')).toBeNull();
  });

  it('draws the track out to a position off the route, under the warning', async () => {
    await openClimb({ walk: { toM: 500 } });

    await act(() => leaveRoute(runtime, 500));
    await flushUpdates();

    expect(screen.getByText('150 m away. Go back the way you came.')).toBeVisible();
    const trackEnd = screen.getByTestId('map-view').props.lines.at(-1).coordinates.at(-1);
    expect(trackEnd.lon).toBe(getOpenClimb(runtime).navigation.lastFix.lon);
  });

  it('stops the clock while paused', async () => {
    await openClimb({ walk: { toM: 500, durationMin: 30 } });

    await pressControl('Pause');
    await advanceTime(HOUR_MS);
    await pressControl('Resume');

    expect(screen.getByText('0:30')).toBeVisible();
  });

  it('shows the daylight to spare', async () => {
    await openClimb();

    expect(screen.getByText(/^8 h \d+ min of daylight to spare$/)).toBeVisible();
    expect(screen.getByText('Finish 08:25, or as late as 10:10 with rests')).toBeVisible();
  });

  it('claims no daylight to spare on a climb at night', async () => {
    await openClimb({ startTime: '20:40' });

    expect(screen.queryByText(/daylight to spare/)).toBeNull();
    expect(screen.getAllByText('You will finish in the dark')[0]).toBeVisible();
  });

  it('keeps the sunset warning in a chip on a small phone', async () => {
    // Jest runs no layout, so the window has the size of the area above the tab bar.
    const window = { width: 320, height: 512, scale: 2, fontScale: 1 };
    jest.spyOn(Dimensions, 'get').mockReturnValue(window);

    await openClimb({ startTime: '14:45', walk: { toM: 100, durationMin: 6 } });

    expect(screen.getByText(/^Ends after dark · Turn back by/)).toBeVisible();
  });

  it('counts down to the turn-back time, and then notifies', async () => {
    await openClimb({ startTime: '14:45', walk: { toM: 100, durationMin: 6 } });
    expect(screen.getByText(/^Turn back by 1\d:\d\d$/)).toBeVisible();
    expect(screen.getByText('You will finish after sunset')).toBeVisible();

    await continueWalk({ fromM: 100, toM: 1700, durationMin: 80 });

    expect(screen.getByText('Time to turn back')).toBeVisible();
    expect(listNotificationTitles(runtime)).toEqual([
      'You will finish after sunset',
      'Time to turn back',
    ]);
  });

  it('turns back from the banner that the turn-back time raises', async () => {
    await openClimb({ startTime: '14:45', walk: { toM: 1700, durationMin: 86 } });

    await pressControl('Turn back now');

    expect(screen.getByText('Heading back to Trailhead')).toBeVisible();
  });

  it('turns back, tells watchers, and undoes it', async () => {
    await openClimb({ walk: { toM: 1400 } });
    await pressControl(/^Show arrival times/);

    await pressControl('Turn back now');

    expect(screen.getByText('Heading back to Trailhead')).toBeVisible();
    const { hasTurnedBack, route } = await getLastClimbUpload();
    expect(hasTurnedBack).toBe(true);
    expect(route.points.map(({ englishName }) => englishName)).toEqual([null, 'Hut', 'Trailhead']);

    await pressControl('Undo');

    expect((await getLastClimbUpload()).route.points).toHaveLength(5);
  });

  it("changes to another plan's route, and keeps the log and the first plan", async () => {
    await openClimb({ walk: { toM: 500 } });
    const { planId, distanceM } = getOpenClimb(runtime);
    const route = buildRoute([{ northM: 0 }, { northM: 900, name: 'Shelter' }]);
    await act(() => runtime.plans.createPlan(buildPlan({ title: 'Escape', route })));
    await pressControl(/^Show arrival times/);

    await pressControl('Change route');
    await pressControl(/Escape$|^Escape/);

    expect(screen.getAllByText('Shelter')).not.toHaveLength(0);
    expect(await getLastClimbUpload()).toMatchObject({ planId, distanceM, hasChangedRoute: true });
  });

  it('continues without a route', async () => {
    await openClimb();
    await pressControl(/^Show arrival times/);

    await pressControl('Change route');
    await pressControl('Continue without a route');

    expect(screen.getByText('No route')).toBeVisible();
  });

  it('ends the day at an overnight stop, and resumes with the next day', async () => {
    await openClimb({
      route: buildTwoDayRoute(),
      plannedDescentAt: parseJapanTime('16:00') + 24 * HOUR_MS,
      walk: { toM: 1000, durationMin: 60 },
    });
    expect(screen.getByText('Staying at Hut')).toBeVisible();
    expect((await getLastClimbUpload()).overnightStay).toMatchObject({ englishName: 'Hut' });

    await advanceTime(23 * HOUR_MS);
    await continueWalk({ fromM: 1000, toM: 1300, durationMin: 12 });

    expect(screen.queryByText('Staying at Hut')).toBeNull();
    expect(screen.getByText(/^Finish 07:\d\d, or as late as/)).toBeVisible();
  });

  it('leads from 5 minutes without a fix to the GPS tips', async () => {
    await openClimb({ walk: { toM: 100 } });

    await advanceTime(6 * MINUTE_MS);

    expect(screen.getByText('Last position 6 min ago. Times are estimates.')).toBeVisible();
    await pressControl('GPS tips');
    expect(router.getPathname()).toBe('/settings/gps-tips');
  });

  it('offers to finish at the last point', async () => {
    await openClimb({ walk: {} });

    expect(screen.getByText('You have reached Trailhead')).toBeVisible();
    expect(listNotificationTitles(runtime)).toEqual(['You have reached Trailhead']);
    expect((await getLastClimbUpload()).arrivedAt).not.toBeNull();
  });

  it('does not offer to finish on a summit', async () => {
    await openClimb({ route: buildRoute(), walk: {} });

    expect(screen.getByText('Arrived')).toBeVisible();
    expect(listNotificationTitles(runtime)).toEqual([]);
    expect((await getLastClimbUpload()).arrivedAt).toBeNull();
  });

  it('pauses on the drive home, and logs none of it', async () => {
    await openClimb({ walk: {} });
    const { lastFix } = runtime.climb.store.getState();

    await act(() => driveAway(runtime));

    expect(screen.getByText('Paused: you seem to be in a vehicle')).toBeVisible();
    expect(runtime.climb.store.getState().lastFix).toEqual(lastFix);
  });

  it('finishes only after confirmation, and opens the draft', async () => {
    await openClimb({ walk: { toM: 500 } });
    const { id } = getOpenClimb(runtime);

    await pressControl('Finish climb');
    expect(screen.getByText('3.5 km left to the end of the route')).toBeVisible();
    expect(getOpenClimb(runtime)).not.toBeNull();
    await pressControl('Finish climb');

    expect(router.getPathname()).toBe(`/record/edit/${id}`);
  });

  it('shows that logging failed until it starts', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openClimb();
    jest.spyOn(runtime.services.location, 'startLogging').mockRejectedValueOnce(new Error('No'));
    await act(() => runtime.climb.retryLogging());
    expect(screen.getByText('Your track is not being recorded')).toBeVisible();

    await pressControl('Fix');

    expect(screen.queryByText('Your track is not being recorded')).toBeNull();
  });

  describe('when overdue', () => {
    beforeEach(async () => {
      await openClimb({ plannedDescentAt: parseJapanTime('06:00') });
      await advanceTime(31 * MINUTE_MS);
    });

    it('reports descent by finishing the climb', async () => {
      await pressControl('Report descent');
      await pressControl('Finish climb');

      expect((await getLastClimbUpload()).state).toBe('finished');
    });

    it('gives the new time to the plan, the reminder and watchers', async () => {
      await pressControl('Update the plan');
      await pressControl('+30 min');
      await pressControl('Save new time');

      const expectedAt = parseJapanTime('11:30');
      expect(screen.queryByText(/^Planned descent has passed/)).toBeNull();
      expect((await runtime.plans.getPlan(getOpenClimb(runtime).planId)).plannedDescentAt).toBe(
        expectedAt,
      );
      expect(runtime.services.notifications.scheduled.get('climb-overdue').at).toBe(expectedAt);
      expect(Date.parse((await getLastClimbUpload()).plannedDescentAt)).toBe(expectedAt);
    });
  });
});
