import { buildPlan } from '../../../test/builders/buildPlan';
import { buildPlanNotice } from '../../../test/builders/buildPlanNotice';
import { buildUser } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { acceptPlanRequests, fileNewPlan } from '../../../test/filePlan';
import { startRuntime } from '../../../test/startRuntime';
import { buildPlanUpload } from './planConversions';

const LATER = Date.parse('2027-10-10T00:00:00Z');
let runtime;
let api;

beforeEach(async () => {
  runtime = await startRuntime({ user: buildUser() });
  api = runtime.services.api;
  acceptPlanRequests(runtime);
});

/** Makes the server hold `plan`. `onRequest` runs while its backup is being fetched. */
function serveBackup(plan, { notice = buildPlanNotice(), onRequest = async () => {} } = {}) {
  const { itinerary, ...content } = buildPlanUpload(plan);
  const entry = { id: plan.id, editedAt: content.editedAt, ...notice };
  api.respond('get /plans', { plans: [entry], deletedPlanIds: [] });
  api.respond('get /plans/{id}', async () => {
    await onRequest();
    return { ...content, ...notice };
  });
}

async function createBackedUpPlan() {
  const plan = await runtime.plans.createPlan(buildPlan());
  await runtime.uploads.flushAll();
  return plan;
}

describe('backup', () => {
  it('sends several edits as one request, with planned times and no notice state', async () => {
    const { id } = await runtime.plans.createPlan(buildPlan());
    await runtime.plans.saveFields(id, { gear: 'Helmet' });

    await runtime.uploads.flushAll();

    const [{ body }, ...others] = api.getRequests('put /plans/{id}');
    expect(others).toEqual([]);
    expect(body.gear).toBe('Helmet');
    expect(body.itinerary.plannedTimes[1]).toBe('2027-10-08T21:30:00.000Z');
    expect(body).not.toHaveProperty('noticeState');
  });

  it('sends a plan without a route', async () => {
    await runtime.plans.createPlan();

    await runtime.uploads.flushAll();

    expect(api.getRequests('put /plans/{id}')[0].body.itinerary.route.points).toEqual([]);
  });

  it('sends a plan made while signed out after the sign-in', async () => {
    await runtime.session.signOut();
    const { id } = await runtime.plans.createPlan(buildPlan());

    await runtime.session.signIn(buildUser(), 'token');
    await runtime.uploads.flushAll();

    expect(api.getRequests('put /plans/{id}')[0].path).toEqual({ id });
  });

  it('removes an edited plan that another phone has deleted', async () => {
    api.respond('put /plans/{id}', createApiError(410, 'plan_deleted'));

    const { id } = await createBackedUpPlan();

    expect(await runtime.plans.getPlan(id)).toBeNull();
    expect(runtime.uploads.store.getState().uploads).toEqual([]);
  });

  it('sends a deletion in place of an unsent edit', async () => {
    const { id } = await runtime.plans.createPlan(buildPlan());

    await runtime.plans.deletePlan(id);
    await runtime.uploads.flushAll();

    expect(api.getRequests('put /plans/{id}')).toEqual([]);
    expect(api.getRequests('delete /plans/{id}')).toHaveLength(1);
  });
});

describe('restore', () => {
  it('brings a filed plan to a new phone without uploading it again', async () => {
    const plan = buildPlan({ userId: buildUser().id });
    const notice = buildPlanNotice({ noticeState: 'filed', noticeRef: 'N-1', noticeRevision: 1 });
    serveBackup(plan, { notice });

    await runtime.plans.restorePlans();
    await runtime.uploads.flushAll();

    expect(await runtime.plans.getPlan(plan.id)).toEqual({
      ...plan,
      noticeState: 'filed',
      noticeRef: 'N-1',
    });
    expect(api.getRequests('put /plans/{id}')).toEqual([]);
  });

  it('downloads no plan that the phone already has', async () => {
    serveBackup(await createBackedUpPlan());

    await runtime.plans.restorePlans();

    expect(api.getRequests('get /plans/{id}')).toEqual([]);
  });

  it("takes another phone's later edit", async () => {
    const plan = await createBackedUpPlan();
    serveBackup({ ...plan, title: 'Remote', editedAt: LATER });

    await runtime.plans.restorePlans();

    expect((await runtime.plans.getPlan(plan.id)).title).toBe('Remote');
  });

  it('keeps an unsent edit, even one made during the download', async () => {
    const plan = await createBackedUpPlan();
    const onRequest = () => runtime.plans.saveFields(plan.id, { title: 'Local' });
    serveBackup({ ...plan, title: 'Remote', editedAt: LATER }, { onRequest });

    await runtime.plans.restorePlans();

    expect((await runtime.plans.getPlan(plan.id)).title).toBe('Local');
  });

  it('does not bring back a plan that this phone has deleted', async () => {
    const plan = await createBackedUpPlan();
    serveBackup(
      { ...plan, editedAt: LATER },
      { onRequest: () => runtime.plans.deletePlan(plan.id) },
    );

    await runtime.plans.restorePlans();

    expect(await runtime.plans.listPlans()).toEqual([]);
  });

  it('removes a plan that another phone has deleted', async () => {
    const plan = await createBackedUpPlan();
    api.respond('get /plans', { plans: [], deletedPlanIds: [plan.id] });

    await runtime.plans.restorePlans();

    expect(await runtime.plans.listPlans()).toEqual([]);
  });

  it('keeps the plans that arrived when another download fails', async () => {
    const backup = { ...buildPlanUpload(buildPlan()), ...buildPlanNotice() };
    const plans = ['failing', 'arriving'].map((id) => ({ ...backup, id }));
    api.respond('get /plans', { plans, deletedPlanIds: [] });
    api.respond('get /plans/{id}', ({ path }) => {
      if (path.id === 'failing') throw createApiError(500, 'internal_error');
      return backup;
    });

    await expect(runtime.plans.restorePlans()).rejects.toMatchObject({ status: 500 });

    expect(await runtime.plans.listPlans()).toMatchObject([{ id: 'arriving' }]);
  });

  it('ignores a notice state that is older than the stored one', async () => {
    const plan = await fileNewPlan(runtime);
    serveBackup(plan, { notice: buildPlanNotice() });

    await runtime.plans.restorePlans();

    expect((await runtime.plans.getPlan(plan.id)).noticeState).toBe('filed');
  });
});
