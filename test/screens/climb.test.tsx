import { act, fireEvent, screen } from '@testing-library/react-native';

import ClimbScreen from '../../app/(tabs)/climb';
import ClimbReadyScreen from '../../app/climb/ready';
import GpsTipsScreen from '../../app/settings/gps-tips';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { STATUS_REFRESH_INTERVAL_MS } from '../../src/hooks/climb/useClimbStatus';
import { buildPlan } from '../builders/buildPlan';
import { buildOutAndBackRoute, buildRoute, buildTwoDayRoute } from '../builders/buildRoute';
import { createFakeServices } from '../fakes/createFakeServices';
import { driveAway } from '../recordClimb';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { deliverFix, leaveRoute, startClimb, walkRoute } from '../startClimb';
import { startRuntime } from '../startRuntime';
import { startSharingRuntime } from '../startSharing';

const ROUTES = {
  '(tabs)/climb': ClimbScreen,
  '(tabs)/plans': () => null,
  'climb/ready': ClimbReadyScreen,
  'settings/gps-tips': GpsTipsScreen,
  'record/edit/[id]': () => null,
  'plan/[id]': () => null,
  'plan/route/[id]': () => null,
};

let runtime;
let router;

const parseTime = (time) => Date.parse(`2027-10-09T${time}:00+09:00`);
const getClimb = () => runtime.climb.store.getState().climb;
const listShownTitles = () => runtime.services.notifications.shown.map(({ title }) => title);

async function openScreen(url = '/climb') {
  router = await renderRoutes(runtime, ROUTES, url);
  await flushUpdates();
}

/** Presses the last match, which is the one in a sheet when the screen has the same button. */
async function press(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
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

it.each(['/climb', '/climb/ready'])(
  'leads from an empty plan picker on %s to Plans',
  async (url) => {
    runtime = await startRuntime();
    await openScreen(url);
    await press(/Choose a plan/);

    await press('Go to Plans');

    expect(router.getPathname()).toBe('/plans');
  },
);

describe('Ready to climb?', () => {
  async function openReadyScreen({ arrangeServices = () => {}, ...planFields } = {}) {
    const services = await createFakeServices();
    arrangeServices(services);
    runtime = await startRuntime({ services });
    const plan = await runtime.plans.createPlan(buildPlan(planFields));
    await openScreen(`/climb/ready?planId=${plan.id}`);
    return plan;
  }

  function arrangeProblems({ battery, notifications, clock }) {
    battery.getStatus.mockResolvedValue({
      levelPercent: 20,
      isPowerSavingOn: true,
      isOptimizationOn: true,
    });
    notifications.permission = 'denied';
    clock.set(parseTime('15:30'));
  }

  it('starts the plan with the late estimate as its descent time', async () => {
    const plan = await openReadyScreen();

    await press('Start climb');
    await press('Start now');

    // 175 standard minutes from 05:30, with rests, end at 10:10.
    expect(getClimb()).toMatchObject({ planId: plan.id, plannedDescentAt: parseTime('10:30') });
    expect(router.getPathname()).toBe('/climb');
  });

  it('refuses a descent time that has passed', async () => {
    await openReadyScreen();
    await press('Start climb');
    await press(/^Descent time/);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', parseTime('05:00'));

    await press('Start now');

    expect(screen.getByText('Choose a time that is still ahead.')).toBeVisible();
    expect(getClimb()).toBeNull();
  });

  it('records without a plan', async () => {
    await openReadyScreen();

    await press('Record without a plan');
    await press('Start now');

    expect(screen.getByText('No route')).toBeVisible();
  });

  it('explains why the start is unavailable until location is allowed', async () => {
    await openReadyScreen({ arrangeServices: ({ location }) => (location.permission = 'denied') });
    expect(screen.getByRole('button', { name: 'Start climb' })).toBeDisabled();
    expect(screen.getByText(/needs your precise location/)).toBeVisible();

    await press('Allow: Location not allowed');

    expect(screen.getByRole('button', { name: 'Start climb' })).toBeEnabled();
  });

  it('starts despite every other problem', async () => {
    await openReadyScreen({ arrangeServices: arrangeProblems });

    await press('Start climb');
    await press('Start now');

    expect(getClimb().state).toBe('active');
  });

  it('fixes the notification permission and opens the power settings', async () => {
    await openReadyScreen({ arrangeServices: arrangeProblems });

    await press('Allow: Alerts not allowed');
    await press('Fix: Power saving is on');
    await press('Fix: Battery optimisation is on');

    expect(screen.getByText('Alerts allowed')).toBeVisible();
    expect(runtime.services.systemSettings.open.mock.calls.flat()).toEqual([
      'powerSaving',
      'batteryOptimization',
    ]);
  });

  it('leads from a finish after sunset to the plan', async () => {
    const plan = await openReadyScreen({ arrangeServices: arrangeProblems });

    await press('Review: Standard finish 18:25');

    expect(router.getPathname()).toBe(`/plan/${plan.id}`);
  });

  it('saves the missing map', async () => {
    await openReadyScreen();
    runtime.services.api.respond('get /places', { places: [], isTruncated: false });

    await press('Download: Map not saved');

    expect(await screen.findByText('Map saved for the whole route')).toBeVisible();
  });

  it('leads from a long untraced leg to the route editor', async () => {
    const route = buildOutAndBackRoute();
    route.path[1] = { ...route.path[1], isUntracedFromPrev: true };
    const plan = await openReadyScreen({ route: { ...route } });

    await press('Trace: 1 long leg is a straight line');

    expect(router.getPathname()).toBe(`/plan/route/${plan.id}`);
  });

  it('turns sharing on', async () => {
    runtime = await startSharingRuntime();
    await openScreen();

    await press('Turn on: Sharing is off');
    await press(/sharing/i);

    expect(screen.getByText('Sharing every 5 min')).toBeVisible();
  });
});

describe('during the climb', () => {
  async function openClimb({ startTime = '05:30', walk = undefined, ...options } = {}) {
    runtime = await startSharingRuntime({ shareEnabled: true });
    runtime.services.clock.set(parseTime(startTime));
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
    expect(trackEnd.lon).toBe(getClimb().navigation.lastFix.lon);
  });

  it('stops the clock while paused', async () => {
    await openClimb({ walk: { toM: 500, durationMin: 30 } });

    await press('Pause');
    await advanceTime(HOUR_MS);
    await press('Resume');

    expect(screen.getByText('0:30')).toBeVisible();
  });

  it('shows the daylight to spare', async () => {
    await openClimb();

    expect(screen.getByText(/^8 h \d+ min of daylight to spare$/)).toBeVisible();
    expect(screen.getByText('Finish 08:25, or as late as 10:10 with rests')).toBeVisible();
  });

  it('counts down to the turn-back time, and then notifies', async () => {
    await openClimb({ startTime: '14:45', walk: { toM: 100, durationMin: 6 } });
    expect(screen.getByText(/^Turn back by 1\d:\d\d$/)).toBeVisible();
    expect(screen.getByText('You will finish after sunset')).toBeVisible();

    await continueWalk({ fromM: 100, toM: 1700, durationMin: 80 });

    expect(screen.getByText('Time to turn back')).toBeVisible();
    expect(listShownTitles()).toEqual(['You will finish after sunset', 'Time to turn back']);
  });

  it('turns back from the banner that the turn-back time raises', async () => {
    await openClimb({ startTime: '14:45', walk: { toM: 1700, durationMin: 86 } });

    await press('Turn back now');

    expect(screen.getByText('Heading back to Trailhead')).toBeVisible();
  });

  it('turns back, tells watchers, and undoes it', async () => {
    await openClimb({ walk: { toM: 1400 } });
    await press(/^Show arrival times/);

    await press('Turn back now');

    expect(screen.getByText('Heading back to Trailhead')).toBeVisible();
    const { hasTurnedBack, route } = await getLastClimbUpload();
    expect(hasTurnedBack).toBe(true);
    expect(route.points.map(({ englishName }) => englishName)).toEqual([null, 'Hut', 'Trailhead']);

    await press('Undo');

    expect((await getLastClimbUpload()).route.points).toHaveLength(5);
  });

  it("changes to another plan's route, and keeps the log and the first plan", async () => {
    await openClimb({ walk: { toM: 500 } });
    const { planId, distanceM } = getClimb();
    const route = buildRoute([{ northM: 0 }, { northM: 900, name: 'Shelter' }]);
    await act(() => runtime.plans.createPlan(buildPlan({ title: 'Escape', route })));
    await press(/^Show arrival times/);

    await press('Change route');
    await press(/Escape$|^Escape/);

    expect(screen.getAllByText('Shelter')).not.toHaveLength(0);
    expect(await getLastClimbUpload()).toMatchObject({ planId, distanceM, hasChangedRoute: true });
  });

  it('continues without a route', async () => {
    await openClimb();
    await press(/^Show arrival times/);

    await press('Change route');
    await press('Continue without a route');

    expect(screen.getByText('No route')).toBeVisible();
  });

  it('ends the day at an overnight stop, and resumes with the next day', async () => {
    await openClimb({
      route: buildTwoDayRoute(),
      plannedDescentAt: parseTime('16:00') + 24 * HOUR_MS,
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
    await press('GPS tips');
    expect(router.getPathname()).toBe('/settings/gps-tips');
  });

  it('offers to finish at the last point', async () => {
    await openClimb({ walk: {} });

    expect(screen.getByText('You have reached Trailhead')).toBeVisible();
    expect(listShownTitles()).toEqual(['You have reached Trailhead']);
    expect((await getLastClimbUpload()).arrivedAt).not.toBeNull();
  });

  it('does not offer to finish on a summit', async () => {
    await openClimb({ route: buildRoute(), walk: {} });

    expect(screen.getByText('Arrived')).toBeVisible();
    expect(listShownTitles()).toEqual([]);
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
    const { id } = getClimb();

    await press('Finish climb');
    expect(screen.getByText('3.5 km of the route remain')).toBeVisible();
    expect(getClimb()).not.toBeNull();
    await press('Finish climb');

    expect(router.getPathname()).toBe(`/record/edit/${id}`);
  });

  it('shows that logging failed until it starts', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await openClimb();
    jest.spyOn(runtime.services.location, 'startLogging').mockRejectedValueOnce(new Error('No'));
    await act(() => runtime.climb.retryLogging());
    expect(screen.getByText('Your track is not being recorded')).toBeVisible();

    await press('Fix');

    expect(screen.queryByText('Your track is not being recorded')).toBeNull();
  });

  describe('when overdue', () => {
    beforeEach(async () => {
      await openClimb({ plannedDescentAt: parseTime('06:00') });
      await advanceTime(31 * MINUTE_MS);
    });

    it('reports descent by finishing the climb', async () => {
      await press('Report descent');
      await press('Finish climb');

      expect((await getLastClimbUpload()).state).toBe('finished');
    });

    it('gives the new time to the plan, the reminder and watchers', async () => {
      await press('Update the plan');
      await press('+30 min');
      await press('Save new time');

      const expectedAt = parseTime('11:30');
      expect(screen.queryByText(/^Planned descent has passed/)).toBeNull();
      expect((await runtime.plans.getPlan(getClimb().planId)).plannedDescentAt).toBe(expectedAt);
      expect(runtime.services.notifications.scheduled.get('climb-overdue').at).toBe(expectedAt);
      expect(Date.parse((await getLastClimbUpload()).plannedDescentAt)).toBe(expectedAt);
    });
  });
});

describe('GPS tips', () => {
  it('open the system screens that they name', async () => {
    runtime = await startRuntime();
    await openScreen('/settings/gps-tips');

    await press('Open location settings');
    await press("Open Shirube's settings");
    await press('Open power saving settings');

    expect(runtime.services.systemSettings.open.mock.calls.flat()).toEqual([
      'location',
      'app',
      'powerSaving',
    ]);
  });
});
