import { buildMember, buildPlan } from '../../../test/builders/buildPlan';
import { buildOutAndBackRoute, buildRoute, ORIGIN } from '../../../test/builders/buildRoute';
import { buildUser, OTHER_USER_ID } from '../../../test/builders/buildUser';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';
import { planQueryKeys } from './planQueryKeys';

const parseJapanTime = (text) => Date.parse(`${text}:00+09:00`);

describe('createPlan', () => {
  it('starts an empty draft at 06:00 tomorrow', async () => {
    const { plans } = await startRuntime();

    const { id } = await plans.createPlan();

    expect(await plans.getPlan(id)).toMatchObject({
      startAt: parseJapanTime('2027-10-10T06:00'),
      plannedDescentAt: parseJapanTime('2027-10-10T15:00'),
      noticeState: 'draft',
      source: 'manual',
      route: { routePoints: [], path: [] },
    });
  });

  it('sets the descent time to the late estimate, rounded up to a half hour', async () => {
    const { plans } = await startRuntime();

    const plan = await plans.createPlan({ route: buildOutAndBackRoute() });

    expect(plan.plannedDescentAt).toBe(parseJapanTime('2027-10-10T11:00'));
  });

  it('shortens a title from a file to the limit', async () => {
    const { plans } = await startRuntime();

    const plan = await plans.createPlan({ title: 'あ'.repeat(300) });

    expect(plan.title).toHaveLength(120);
  });

  it('does not cut a title inside an emoji', async () => {
    const { plans } = await startRuntime();

    const plan = await plans.createPlan({ title: `${'あ'.repeat(119)}🗻` });

    expect(plan.title).toBe('あ'.repeat(119));
  });
});

describe('missing elevations', () => {
  const buildFlatRoute = () =>
    buildRoute([
      { northM: 0, elevationM: null },
      { northM: 10_000, elevationM: null },
    ]);
  const buildSlope = ({ body }) => ({
    elevationsM: body.coordinates.map(({ lat }) => (lat - ORIGIN.lat) * 10_000),
  });

  it('are filled on reconnect, in batches, and lengthen the course time', async () => {
    const { plans, services } = await startRuntime();
    services.api.respond('post /elevations', buildSlope);
    services.connectivity.setOnline(false);
    const { id, route, editedAt } = await plans.createPlan({ route: buildFlatRoute() });

    services.connectivity.setOnline(true);
    await plans.fillElevations();

    const plan = await plans.getPlan(id);
    expect(services.api.getRequests('post /elevations')).toHaveLength(2);
    expect(route.routePoints[1].standardMinFromPrev).toBe(120);
    expect(plan.route.routePoints[1].standardMinFromPrev).toBe(255);
    expect(plan.editedAt).toBe(editedAt);
  });

  it('do not undo an edit made during the lookup', async () => {
    const { plans, services } = await startRuntime();
    const { id } = await plans.createPlan({ route: buildFlatRoute() });
    await plans.fillElevations();
    services.api.respond('post /elevations', async (request) => {
      await plans.saveRoute(id, buildRoute());
      return buildSlope(request);
    });

    await plans.fillElevations();

    expect((await plans.getPlan(id)).route).toEqual(buildRoute());
  });

  it('are not requested again where the service has no data', async () => {
    const { plans, services } = await startRuntime();
    services.api.respond('post /elevations', ({ body }) => ({
      elevationsM: body.coordinates.map(() => null),
    }));
    await plans.createPlan({ route: buildFlatRoute() });
    await plans.fillElevations();

    await plans.fillElevations();

    expect(services.api.getRequests('post /elevations')).toHaveLength(2);
  });
});

describe('editing', () => {
  it('keeps both changes when fields and the route are saved at the same time', async () => {
    const { plans } = await startRuntime();
    const { id } = await plans.createPlan(buildPlan());

    await Promise.all([
      plans.saveFields(id, { gear: 'Helmet' }),
      plans.saveRoute(id, buildRoute()),
      plans.saveFields(id, { title: 'Renamed' }),
    ]);

    expect(await plans.getPlan(id)).toMatchObject({
      gear: 'Helmet',
      title: 'Renamed',
      route: buildRoute(),
    });
  });

  it("refreshes the plan's own query, and no other plan's", async () => {
    const { plans, queryClient } = await startRuntime();
    const [editedPlan, otherPlan] = [await plans.createPlan(), await plans.createPlan()];
    const queryKeys = [editedPlan, otherPlan].map(({ id }) => planQueryKeys.plan(id));
    queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, null));

    await plans.saveFields(editedPlan.id, { title: 'Renamed' });

    expect(queryKeys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([
      true,
      false,
    ]);
  });

  it('moves a default descent time with the route', async () => {
    const { plans } = await startRuntime();
    const { id } = await plans.createPlan();

    await plans.saveRoute(id, buildOutAndBackRoute());

    expect((await plans.getPlan(id)).plannedDescentAt).toBe(parseJapanTime('2027-10-10T11:00'));
  });

  it('keeps a chosen descent time when the route changes', async () => {
    const { plans } = await startRuntime();
    const plan = await plans.createPlan(buildPlan());

    await plans.saveRoute(plan.id, buildRoute());

    expect((await plans.getPlan(plan.id)).plannedDescentAt).toBe(plan.plannedDescentAt);
  });

  it('gives an edit a later version although the clock was set back', async () => {
    const { plans, services } = await startRuntime();
    const plan = await plans.createPlan();

    services.clock.advance(-60_000);
    await plans.saveFields(plan.id, { title: 'Renamed' });

    expect((await plans.getPlan(plan.id)).editedAt).toBeGreaterThan(plan.editedAt);
  });
});

it('duplicates a plan to tomorrow, at the same times of day', async () => {
  const { plans } = await startRuntime();
  const original = await plans.createPlan(buildPlan());

  const copy = await plans.duplicatePlan(original.id);

  expect(copy.id).not.toBe(original.id);
  expect(copy).toMatchObject({
    title: 'Summit day (copy)',
    members: [buildMember()],
    route: original.route,
    startAt: parseJapanTime('2027-10-10T05:30'),
    plannedDescentAt: parseJapanTime('2027-10-10T16:30'),
  });
});

it('lists the totals of each plan without its path', async () => {
  const { plans } = await startRuntime();
  await plans.createPlan(buildPlan({ route: buildRoute() }));

  const [summary] = await plans.listPlans();

  expect(summary.route).toBeUndefined();
  expect(summary.overview).toMatchObject({ routePointCount: 3, standardMin: 100, ascentM: 500 });
  expect(summary.overview.thumbnailPath).toHaveLength(2);
});

it("hides one account's plans from another", async () => {
  const { plans, session } = await startRuntime({ user: buildUser() });
  const { id } = await plans.createPlan(buildPlan());
  await plans.activatePlan(id);

  await session.signIn(buildUser({ id: OTHER_USER_ID }), 'other-token');

  expect(await plans.listPlans()).toEqual([]);
  expect(await plans.getPlan(id)).toBeNull();
  expect(await plans.getActivePlanId()).toBeNull();
});

it('remembers the plan last opened across a restart', async () => {
  const runtime = await startRuntime();
  const first = await runtime.plans.createPlan();
  const second = await runtime.plans.createPlan();
  await runtime.plans.activatePlan(second.id);
  await runtime.plans.activatePlan(first.id);

  const { plans } = await restartRuntime(runtime);

  expect(await plans.getActivePlanId()).toBe(first.id);
});

it('finds the last other plan that has members', async () => {
  const { plans, services } = await startRuntime();
  const withMembers = await plans.createPlan(buildPlan());
  services.clock.advance(1000);
  await plans.createPlan();
  const current = await plans.createPlan(buildPlan());

  expect((await plans.getLastPlanWith('members', current.id)).id).toBe(withMembers.id);
});
