import { act, screen } from '@testing-library/react-native';

import PlansScreen from '../../app/(tabs)/plans';
import PlanScreen from '../../app/plan/[id]';
import NoticeAccountScreen from '../../app/settings/notice-account';
import { NoticeStatusRow } from '../../src/components/notice/NoticeStatusRow';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant';
import { buildPlanUpload } from '../../src/lib/plans/planConversions';
import { buildPlan } from '../builders/buildPlan';
import { buildPlanNotice } from '../builders/buildPlanNotice';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { acceptPlanRequests, fileNewPlan, startPlanRuntime } from '../filePlan';
import { POST_NOTICE, REFUSED_NOTICE } from '../noticeSteps';
import { flushUpdates, renderComponent, renderRoutes } from '../renderRoutes';
import { enterText, pressControl } from '../screenActions';

const ROUTES = {
  '(tabs)/plans': PlansScreen,
  'plan/[id]': PlanScreen,
  'settings/notice-account': NoticeAccountScreen,
};
const { startAt: START_AT } = buildPlan();
let runtime;

beforeEach(async () => {
  runtime = await startPlanRuntime();
});

const openList = () => renderRoutes(runtime, ROUTES, '/plans');

async function openPlan(fields = {}) {
  const { id } = await runtime.plans.createPlan(buildPlan(fields));
  await renderRoutes(runtime, ROUTES, `/plan/${id}`);
}

async function openFiledPlan() {
  const { id } = await fileNewPlan(runtime);
  await renderRoutes(runtime, ROUTES, `/plan/${id}`);
}

describe('filing', () => {
  it('names all four unmet conditions at once', async () => {
    await runtime.session.signOut();
    await openPlan({
      members: [],
      route: { routePoints: [], path: [] },
      plannedDescentAt: START_AT,
    });

    await pressControl('File notification');

    for (const title of [
      'No route points',
      'Descent is not after the start',
      'No members',
      'No notification account linked',
    ]) {
      expect(screen.getByText(title)).toBeVisible();
    }
  });

  it('moves a plan whose descent time has passed to tomorrow', async () => {
    await openPlan({ startAt: START_AT - DAY_MS, plannedDescentAt: START_AT - HOUR_MS });

    await pressControl('File notification');
    await pressControl(/The descent time has passed/);

    expect(await screen.findByRole('button', { name: 'Start, Sun 10 Oct, 05:30' })).toBeVisible();
  });

  it('shows the reason of a refusal, and the reference after Retry', async () => {
    runtime.services.api.respond(POST_NOTICE, REFUSED_NOTICE);
    await openPlan();
    await pressControl('File notification');
    expect(await screen.findByText(/refused it: Closed area/)).toBeVisible();

    acceptPlanRequests(runtime);
    await pressControl('Retry');

    expect(await screen.findByText('Reference N-1')).toBeVisible();
  });

  it.each(['notice_unavailable', 'notice_not_configured'])(
    'offers printing on %s',
    async (code) => {
      runtime.services.api.respond(POST_NOTICE, createApiError(503, code));
      await openPlan();
      await pressControl('File notification');
      await screen.findByText(/for the box at the trailhead/);

      expect(screen.getAllByRole('button', { name: 'Print notification' })).toHaveLength(2);
      await pressControl('Print notification');

      expect(runtime.services.printer.printHtml.mock.lastCall[0]).toContain('Summit day');
    },
  );

  it('offers to send an edit of a filed plan', async () => {
    await openFiledPlan();
    await enterText('Title', 'Renamed');
    await pressControl('Save');
    expect(await screen.findByText(/filed copy is out of date/)).toBeVisible();

    await pressControl('Send update');

    expect(await screen.findByText('Filed')).toBeVisible();
  });

  it('reports descent for a filed plan that was never started', async () => {
    await openFiledPlan();

    await pressControl('Report descent');
    await pressControl("Report that I'm safe");

    expect(await screen.findByText('Descended')).toBeVisible();
  });

  it('says that deleting a filed plan cancels its notification', async () => {
    await openFiledPlan();

    await pressControl('Delete plan');
    expect(screen.getByText(/notification is cancelled/)).toBeVisible();
    await pressControl('Delete');

    expect(runtime.services.api.getRequests('delete /plans/{id}')).toHaveLength(1);
  });

  it('offers Retry and the descent report for an unconfirmed filing', async () => {
    const notice = buildPlanNotice({ hasUnconfirmedFiling: true, noticeRevision: 1 });
    runtime.services.api.respond('put /plans/{id}', notice);
    await openPlan();

    await act(() => runtime.uploads.flushAll());

    expect(await screen.findByText('Not confirmed')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^(Retry|Report descent)$/ })).toHaveLength(2);
  });

  it('files from the check before the start', async () => {
    const { id } = await runtime.plans.createPlan(buildPlan());
    await renderComponent(runtime, <NoticeStatusRow planId={id} />);

    await pressControl(/^File/);

    expect(await screen.findByText('Reference N-1')).toBeVisible();
  });
});

it("finishes another phone's climb and reports its descent", async () => {
  const { api } = runtime.services;
  const plan = await fileNewPlan(runtime);
  const climbs = [{ id: 'remote', planId: plan.id, title: '', startedAt: '2027-10-08T20:30:00Z' }];
  api.respond('get /plans/{id}', { ...buildPlanUpload(plan), ...buildPlanNotice() });
  api.respond('get /climbs/open', () => ({ climbs: [...climbs] }));
  api.respond('post /climbs/{id}/finish', () => climbs.pop());
  await openList();

  await pressControl('Finish that climb');
  await pressControl('Finish climb');

  expect(await screen.findByText('Descended')).toBeVisible();
  expect(screen.queryByText('A climb is still open on another phone')).not.toBeOnTheScreen();
});

describe('descent report banner', () => {
  beforeEach(async () => {
    const { id } = await fileNewPlan(runtime);
    runtime.services.connectivity.setOnline(false);
    await runtime.notices.reportDescent(id);
    await runtime.uploads.flushAll();
  });

  it('stays until the report has gone out', async () => {
    await openList();
    expect(screen.getByText('Descent report waiting to send')).toBeVisible();

    act(() => runtime.services.connectivity.setOnline(true));
    await flushUpdates();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('stays after a sign-out, and asks for the account that can send it', async () => {
    await runtime.account.signOut();

    await openList();

    expect(screen.getByText('Sign in to the account that filed the plan.')).toBeVisible();
  });

  it('says to contact family after an hour', async () => {
    runtime.services.clock.advance(HOUR_MS);

    await openList();

    expect(screen.getByText(/Contact your family directly/)).toBeVisible();
  });
});

describe('notification account', () => {
  const isLinked = () => runtime.session.store.getState().user.noticeAccountLinked;

  it('is linked after a refused password is corrected', async () => {
    const { api } = runtime.services;
    await runtime.session.signIn(buildUser(), 'token');
    await renderRoutes(runtime, ROUTES, '/settings/notice-account');
    await enterText('E-mail address', 'climber@example.com');
    await enterText('Password', 'wrong');
    api.respond('put /notice-account', createApiError(422, 'notice_credentials_refused'));
    await pressControl('Link account');
    expect(screen.getByText(/didn't accept that e-mail address and password/)).toBeVisible();

    api.respond('put /notice-account');
    await enterText('Password', 'correct');
    await pressControl('Link account');

    expect(api.getRequests('put /notice-account').at(-1).body.password).toBe('correct');
    expect(isLinked()).toBe(true);
  });

  it('is unlinked after confirmation', async () => {
    runtime.services.api.respond('delete /notice-account');
    await renderRoutes(runtime, ROUTES, '/settings/notice-account');

    await pressControl('Unlink account');
    await pressControl('Unlink');

    expect(isLinked()).toBe(false);
  });
});
