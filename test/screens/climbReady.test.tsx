import { fireEvent, screen } from '@testing-library/react-native';

import ClimbScreen from '../../app/(tabs)/climb';
import ClimbReadyScreen from '../../app/climb/ready';
import GpsTipsScreen from '../../app/settings/gps-tips';
import { buildPlan } from '../builders/buildPlan';
import { buildOutAndBackRoute } from '../builders/buildRoute';
import { getOpenClimb } from '../climbQueries';
import { createFakeServices } from '../fakes/createFakeServices';
import { parseJapanTime } from '../parseJapanTime';
import { flushUpdates, renderRoutes } from '../renderRoutes';
import { pressControl } from '../screenActions';
import { startRuntime } from '../startRuntime';
import { startSharingRuntime } from '../startSharing';

const ROUTES = {
  '(tabs)/climb': ClimbScreen,
  '(tabs)/plans': () => null,
  'climb/ready': ClimbReadyScreen,
  'settings/gps-tips': GpsTipsScreen,
  'plan/[id]': () => null,
  'plan/route/[id]': () => null,
};

let runtime;
let router;

async function openScreen(url = '/climb') {
  router = await renderRoutes(runtime, ROUTES, url);
  await flushUpdates();
}

afterEach(() => jest.restoreAllMocks());

it.each(['/climb', '/climb/ready'])(
  'leads from an empty plan picker on %s to Plans',
  async (url) => {
    runtime = await startRuntime();
    await openScreen(url);
    await pressControl(/Choose a plan/);

    await pressControl('Go to Plans');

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
    clock.set(parseJapanTime('15:30'));
  }

  it('starts the plan with the late estimate as its descent time', async () => {
    const plan = await openReadyScreen();

    await pressControl('Start climb');
    await pressControl('Start now');

    // 175 standard minutes from 05:30, with rests, end at 10:10.
    expect(getOpenClimb(runtime)).toMatchObject({
      planId: plan.id,
      plannedDescentAt: parseJapanTime('10:30'),
    });
    expect(router.getPathname()).toBe('/climb');
  });

  it('refuses a descent time that has passed', async () => {
    await openReadyScreen();
    await pressControl('Start climb');
    await pressControl(/^Descent time/);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', parseJapanTime('05:00'));

    await pressControl('Start now');

    expect(screen.getByText('Choose a time that is still ahead.')).toBeVisible();
    expect(getOpenClimb(runtime)).toBeNull();
  });

  it('records without a plan', async () => {
    await openReadyScreen();

    await pressControl('Record without a plan');
    expect(screen.getByText(/^Without a plan there are no arrival times/)).toBeVisible();
    await pressControl('Start now');

    expect(screen.getByText('No route')).toBeVisible();
  });

  it('explains why the start is unavailable until location is allowed', async () => {
    await openReadyScreen({ arrangeServices: ({ location }) => (location.permission = 'denied') });
    expect(screen.getByRole('button', { name: 'Start climb' })).toBeDisabled();
    expect(screen.getByText(/needs your precise location/)).toBeVisible();

    await pressControl('Allow: Location not allowed');

    expect(screen.getByRole('button', { name: 'Start climb' })).toBeEnabled();
  });

  it('starts despite every other problem', async () => {
    await openReadyScreen({ arrangeServices: arrangeProblems });

    await pressControl('Start climb');
    await pressControl('Start now');

    expect(getOpenClimb(runtime).state).toBe('active');
  });

  it('requests the notification permission', async () => {
    await openReadyScreen({ arrangeServices: arrangeProblems });

    await pressControl('Allow: Alerts not allowed');

    expect(screen.getByText('Alerts allowed')).toBeVisible();
  });

  it('opens the power settings', async () => {
    await openReadyScreen({ arrangeServices: arrangeProblems });

    await pressControl('Fix: Power saving is on');
    await pressControl('Fix: Battery optimisation is on');

    expect(runtime.services.systemSettings.open.mock.calls.flat()).toEqual([
      'powerSaving',
      'batteryOptimization',
    ]);
  });

  it('leads from a finish after sunset to the plan', async () => {
    const plan = await openReadyScreen({ arrangeServices: arrangeProblems });

    await pressControl('Review: Standard finish 18:25');

    expect(router.getPathname()).toBe(`/plan/${plan.id}`);
  });

  it('saves the missing map', async () => {
    await openReadyScreen();
    runtime.services.api.respond('get /places', { places: [], isTruncated: false });

    await pressControl('Download: Map not saved');

    expect(await screen.findByText('Map saved for the whole route')).toBeVisible();
  });

  it('leads from a long untraced leg to the route editor', async () => {
    const route = buildOutAndBackRoute();
    route.path[1] = { ...route.path[1], isUntracedFromPrev: true };
    const plan = await openReadyScreen({ route: { ...route } });

    await pressControl('Trace: 1 long leg is a straight line');

    expect(router.getPathname()).toBe(`/plan/route/${plan.id}`);
  });

  it('turns sharing on', async () => {
    runtime = await startSharingRuntime();
    await openScreen();

    await pressControl('Turn on: Sharing is off');
    await pressControl(/sharing/i);

    expect(screen.getByText('Sharing every 5 min')).toBeVisible();
  });
});

describe('GPS tips', () => {
  it('open the system screens that they name', async () => {
    runtime = await startRuntime();
    await openScreen('/settings/gps-tips');

    await pressControl('Open location settings');
    await pressControl("Open Shirube's settings");
    await pressControl('Open power saving settings');

    expect(runtime.services.systemSettings.open.mock.calls.flat()).toEqual([
      'location',
      'app',
      'powerSaving',
    ]);
  });
});
