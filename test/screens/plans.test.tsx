import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import PlansScreen from '../../app/(tabs)/plans';
import PlanScreen from '../../app/plan/[id]';
import EquipmentScreen from '../../app/plan/equipment/[id]';
import PartyScreen from '../../app/plan/party/[id]';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant';
import { buildGpx } from '../builders/buildGpx';
import { buildMember, buildPlan } from '../builders/buildPlan';
import { buildRoute } from '../builders/buildRoute';
import { fileNewPlan, startPlanRuntime } from '../filePlan';
import { renderRoutes } from '../renderRoutes';
import { enterText, pressControl } from '../screenActions';

const ROUTES = {
  '(tabs)/plans': PlansScreen,
  'plan/[id]': PlanScreen,
  'plan/party/[id]': PartyScreen,
  'plan/equipment/[id]': EquipmentScreen,
  'climb/ready': () => <Text>Ready</Text>,
  'weather/[placeId]': () => <Text>Forecast</Text>,
};
const { startAt: START_AT } = buildPlan();
let runtime;

beforeEach(async () => {
  runtime = await startPlanRuntime();
});

const openList = () => renderRoutes(runtime, ROUTES, '/plans');

async function openPlan(fields = {}, path = '/plan') {
  const { id } = await runtime.plans.createPlan(buildPlan(fields));
  const router = await renderRoutes(runtime, ROUTES, `${path}/${id}`);
  return { ...router, readPlan: () => runtime.plans.getPlan(id) };
}

function pickFile(name, text, sizeBytes = text.length) {
  const readBytes = jest.fn(async () => new Uint8Array(Buffer.from(text)));
  runtime.services.documentPicker.pickDocument.mockResolvedValue({ name, sizeBytes, readBytes });
  return readBytes;
}

describe('Plans tab', () => {
  it('lists upcoming plans before past ones, with totals and badges', async () => {
    const dates = { startAt: START_AT - 2 * DAY_MS, plannedDescentAt: START_AT - DAY_MS };
    await runtime.plans.createPlan(buildPlan({ title: 'Last week', ...dates }));
    await fileNewPlan(runtime, { title: 'Today' });

    await openList();

    const texts = await screen.findAllByText(/^(Upcoming|Past|Today|Last week|Filed|Draft)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Upcoming',
      'Today',
      'Filed',
      'Past',
      'Last week',
      'Draft',
    ]);
    expect(screen.getAllByText('4.0 km · ↑500 m · 2:55')).toHaveLength(2);
  });

  it('keeps a filed plan in view after its descent time, until descent is reported', async () => {
    await fileNewPlan(runtime);
    runtime.services.clock.advance(DAY_MS);

    await openList();

    expect(await screen.findByText('Descent not reported')).toBeVisible();
    expect(screen.queryByText('Past')).not.toBeOnTheScreen();
  });

  it('checks the saved tiles of an inserted plan only', async () => {
    await runtime.plans.createPlan(buildPlan({ startAt: START_AT + HOUR_MS }));
    await openList();
    await screen.findByText('Summit day');
    const isRouteSaved = jest.spyOn(runtime.mapAreas, 'isRouteSaved');

    await act(() => runtime.plans.createPlan(buildPlan({ title: 'Earlier', route: buildRoute() })));
    await screen.findByText('Earlier');

    expect(isRouteSaved).toHaveBeenCalledTimes(1);
  });

  it('keeps no new plan that is left untouched', async () => {
    await openList();

    await pressControl('New plan');
    await pressControl('Back');

    expect(await screen.findByText('Plan your first climb')).toBeVisible();
  });

  it('imports a GPX file without a name under its file name', async () => {
    pickFile('Yakedake.GPX', buildGpx({ name: '', points: buildRoute().path }));
    await openList();

    await pressControl('Import GPX');

    expect(await screen.findByDisplayValue('Yakedake')).toBeVisible();
  });

  it('names the cause when a GPX file has no route', async () => {
    pickFile('empty.gpx', buildGpx({ points: [] }));
    await openList();

    await pressControl('Import GPX');

    expect(await screen.findByText('This GPX file has no route')).toBeVisible();
  });

  it('refuses a file over 30 MB without reading it', async () => {
    const readBytes = pickFile('video.gpx', '', 40e6);
    await openList();

    await pressControl('Import GPX');

    expect(await screen.findByText('This file is too large')).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('plan screen', () => {
  it('asks before leaving with an unsaved title, and saves it', async () => {
    const { readPlan } = await openPlan();
    await enterText('Title', 'Renamed');

    await pressControl('Back');
    expect(screen.getByText('Save your changes?')).toBeVisible();
    await pressControl('Save');

    expect((await readPlan()).title).toBe('Renamed');
  });

  it('saves before it opens the check before the start', async () => {
    const { readPlan, getPathname } = await openPlan();
    await enterText('Title', 'Renamed');

    await pressControl('Start climb');

    expect(getPathname()).toBe('/climb/ready');
    expect((await readPlan()).title).toBe('Renamed');
  });

  it('refuses a title over the limit and keeps the input', async () => {
    await openPlan();
    await enterText('Title', 'a'.repeat(121));

    await pressControl('Save');

    expect(screen.getByText('Use at most 120 characters')).toBeVisible();
    expect(screen.getByDisplayValue('a'.repeat(121))).toBeVisible();
  });

  it('keeps a typed title when the stored plan changes', async () => {
    const { readPlan } = await openPlan();
    await enterText('Title', 'Typed');

    await act(async () =>
      runtime.plans.saveFields((await readPlan()).id, { startAt: START_AT + HOUR_MS }),
    );

    expect(await screen.findByRole('button', { name: 'Start, Sat 9 Oct, 06:30' })).toBeVisible();
    expect(screen.getByDisplayValue('Typed')).toBeVisible();
  });

  it('moves the descent and the planned times with the start, and warns of sunset', async () => {
    await openPlan();

    await pressControl(/^Start, /);
    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', START_AT + 10 * HOUR_MS);

    expect(screen.getByRole('button', { name: 'Descent, Sun 10 Oct, 02:30' })).toBeVisible();
    expect(screen.getByText('18:25')).toBeVisible();
    expect(screen.getByText('Ends after sunset')).toBeVisible();
  });

  it('warns of a climb that starts after sunset and ends before sunrise', async () => {
    await openPlan({ startAt: START_AT + 14 * HOUR_MS, plannedDescentAt: START_AT + DAY_MS });

    expect(screen.getByText('Starts and ends in the dark')).toBeVisible();
  });

  it('says when the route ends after the descent time', async () => {
    await openPlan({ plannedDescentAt: START_AT + HOUR_MS });

    expect(
      screen.getByText('The route ends at 08:25, but you plan to be down by 06:30.'),
    ).toBeVisible();
  });

  it('notes dashed legs, minimum times and missing elevations', async () => {
    const route = buildRoute([{ elevationM: null }, { northM: 1000, elevationM: null }]);
    route.path[1].isUntracedFromPrev = true;

    await openPlan({ route: { ...route } });

    expect(screen.getByText('1 leg has a dashed straight line')).toBeVisible();
    expect(screen.getByText(/^at least 0:12/)).toBeVisible();
    expect(screen.getByText('Times leave out some of the climb')).toBeVisible();
  });

  it('continues the next morning from a point that is marked as an overnight stop', async () => {
    await openPlan();

    await pressControl(/Summit/);
    await pressControl(/Stay here overnight/);

    expect(await screen.findByText('Overnight · leave 06:00')).toBeVisible();
    expect(screen.getAllByText('Day 2')).toHaveLength(2);
  });

  it('opens the forecast of the highest known place', async () => {
    const route = buildRoute([
      { elevationM: 1500, placeId: 'low' },
      { northM: 500, elevationM: 1800, placeId: 'high' },
      { northM: 1000, elevationM: 2000 },
    ]);
    const { getPathname } = await openPlan({ route });

    await pressControl('Weather');

    expect(getPathname()).toBe('/weather/high');
  });

  it('opens a duplicate', async () => {
    await openPlan();

    await pressControl('Duplicate plan');

    expect(await screen.findByDisplayValue('Summit day (copy)')).toBeVisible();
  });
});

describe('party and equipment', () => {
  it('saves a member typed with full-width digits, and goes back', async () => {
    const { readPlan, getPathname } = await openPlan({ members: [] });
    await pressControl(/^Party/);
    await enterText('Name', 'Leader');
    await enterText('Age', '４２');
    await enterText('Emergency contact', '０９０ー００００ー０００２');

    await pressControl('Save');

    expect((await readPlan()).members).toEqual([
      { name: 'Leader', age: 42, emergencyContact: '090-0000-0002' },
    ]);
    expect(getPathname()).not.toContain('party');
  });

  it('shows each error beside its field and saves nothing', async () => {
    const { readPlan } = await openPlan({ members: [] }, '/plan/party');
    await enterText('Name', 'Leader');

    await pressControl('Save');

    expect(screen.getByText('0–120')).toBeVisible();
    expect(screen.getByText('Enter a phone number or an e-mail address')).toBeVisible();
    expect((await readPlan()).members).toEqual([]);
  });

  it('reuses the party of the last plan, and guards it as unsaved input', async () => {
    const party = {
      members: [buildMember(), buildMember({ name: 'Second' })],
      leaderPhone: '0300000001',
    };
    await runtime.plans.createPlan(buildPlan(party));
    const { readPlan } = await openPlan({ members: [] }, '/plan/party');

    await pressControl(/Use the party from your last plan/);
    await pressControl('Back');
    expect(screen.getByText('Save your changes?')).toBeVisible();
    await pressControl('Save');

    expect(await readPlan()).toMatchObject(party);
  });

  it('reuses the equipment of the last plan, but not its escape route', async () => {
    await runtime.plans.createPlan(buildPlan({ gear: 'Helmet', escapeNote: 'North ridge' }));
    const { readPlan } = await openPlan({}, '/plan/equipment');

    await pressControl(/Use the equipment from your last plan/);
    await pressControl('Save');

    expect(await readPlan()).toMatchObject({ gear: 'Helmet', escapeNote: '' });
  });
});
