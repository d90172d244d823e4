import { buildMember } from '../../test/builders/buildPlan';
import { buildRoute } from '../../test/builders/buildRoute';
import { createPlan, fileNewPlan, linkNoticeAccount } from '../support/plans';
import { expect, test } from './test';

const HOUR_MS = 3_600_000;

const pressButton = (scope, name) => scope.getByRole('button', { name }).last().click();
const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());

test.describe('with demo plans', () => {
  test.use({ hasDemoPlans: true });

  test('list and editor', async ({ page, phone, t, capture }) => {
    await phone.launch('/plans');
    const cards = page.getByRole('button', { name: /↑/ });
    await expect(cards.first()).toBeVisible();
    await capture('plans-list');

    await cards.first().click();
    await page.getByText(t('plan.editor.editRoute')).waitFor();
    await capture('plan');
    await scrollTo(page.getByRole('button', { name: t('plan.party.title') }));
    await capture('plan-itinerary');
    await pressButton(page, /2,170 m/);
    await capture('plan-overnight-sheet');
    await pressButton(page, t('plan.itinerary.markOvernight'));
    await page
      .getByText(t('plan.itinerary.day', { number: 2 }))
      .first()
      .waitFor();
    await scrollTo(page.getByRole('button', { name: t('plan.editor.delete') }));
    await capture('plan-overnight');
  });
});

test('a new plan', async ({ page, phone, t, capture }) => {
  await phone.launch('/plans');
  await capture('plans-empty');
  await phone.chooseFiles(page.getByRole('button', { name: t('plan.list.importGpx') }), {
    name: 'shopping-list.gpx',
    mimeType: 'text/plain',
    buffer: Buffer.from('Milk'),
  });
  await capture('plans-bad-gpx');

  await createPlan(page, { gear: 'ヘルメット、ヘッドランプ、赤い雨具、食料2日分' });
  await pressButton(page, t('plan.list.newPlan'));
  await page.getByText(t('plan.editor.drawRouteMessage')).waitFor();
  await capture('plan-new');
  await pressButton(page, t('notice.file'));
  await capture('plan-requirements');

  await pressButton(page.getByRole('dialog'), t('notice.requirements.member.title'));
  await capture('plan-party-empty');
  await pressButton(page, t('plan.party.reuse'));
  await pressButton(page, t('plan.party.addMember'));
  await page.getByLabel(t('plan.party.optionalContact')).fill('home');
  await pressButton(page, t('common.save'));
  await capture('plan-party-errors');
  await pressButton(page, t('common.back'));
  await capture('plan-unsaved');
  await pressButton(page, t('common.unsaved.discard'));

  await pressButton(page, t('plan.equipment.title'));
  await capture('plan-equipment');
  await phone.launch('/plan/unknown');
  await page.getByText(t('plan.editor.missingTitle')).waitFor();
  await capture('plan-missing');
});

test('warnings and a long itinerary', async ({ page, phone, t, capture }) => {
  await phone.launch('/plans');
  await phone.setAirplaneMode(true);
  const route = buildRoute(
    Array.from({ length: 60 }, (_, index) => ({
      northM: index * 100,
      elevationM: null,
      min: index ? 15 : undefined,
    })),
  );
  route.path[1].isUntracedFromPrev = true;
  await createPlan(page, {
    title: '槍ヶ岳から大キレットを越えて北穂高岳、奥穂高岳、前穂高岳へ縦走する秋の計画',
    route,
  });
  await pressButton(page, /槍ヶ岳/);
  await scrollTo(page.getByText(t('plan.editor.start'), { exact: true }));
  await capture('plan-warnings');
  await pressButton(page, t('plan.itinerary.showAll', { count: 60 }));
  await capture('plan-full-itinerary');

  const startAt = (await phone.getTime()) + 15 * HOUR_MS;
  const nightPlanId = await createPlan(page, { startAt, plannedDescentAt: startAt + 4 * HOUR_MS });
  await phone.launch(`/plan/${nightPlanId}`);
  await scrollTo(page.getByText(t('plan.warnings.beforeSunrise.title')));
  await capture('plan-night');
});

test('notification account', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings/notice-account');
  await capture('notice-account-signed-out');
  const { user } = await phone.signInAsNewUser();
  await page.getByLabel(t('notice.account.email')).fill(user.email);
  await page.getByLabel(t('notice.account.password')).fill('wrong');
  await pressButton(page, t('notice.account.link'));
  await expect(page.getByText(t('notice.account.refused'))).toBeVisible();
  await capture('notice-account-refused');

  await fileNewPlan(page);
  await capture('notice-account-linked');
  await pressButton(page, t('notice.account.unlink'));
  await capture('notice-account-unlink');
});

test('notification states', async ({ page, phone, server, t, capture }) => {
  await phone.launch('/plans');
  const { user } = await phone.signInAsNewUser();
  const setMode = (mode) =>
    server.request('PUT', '/dev/notice/mode', { body: { email: user.email, mode } });
  const waitForBadge = (status) =>
    expect(page.getByText(t(`notice.badges.${status}`), { exact: true }).last()).toBeVisible();
  await fileNewPlan(page, { title: '焼岳' });
  const planId = await createPlan(page, { title: '岳沢', members: [buildMember(), buildMember()] });
  await pressButton(page, /岳沢/);

  await setMode('refusing');
  await pressButton(page, t('notice.file'));
  await waitForBadge('failed');
  await capture('notice-failed');

  await setMode('unavailable');
  await pressButton(page, t('notice.retry'));
  await expect(page.getByText(t('notice.failures.unavailable'))).toBeVisible();
  await capture('notice-unavailable');

  await setMode('accepting');
  await page.evaluate(() => window.runtime.uploads.flushAll());
  await waitForBadge('filed');
  await capture('notice-filed');
  await pressButton(page, t('plan.editor.delete'));
  await capture('notice-delete');
  await pressButton(page, t('common.cancel'));

  await page.evaluate((id) => window.runtime.plans.saveFields(id, { gear: 'Helmet' }), planId);
  await setMode('refusing');
  await pressButton(page, t('notice.sendUpdate'));
  await expect(page.getByText(/入山規制/)).toBeVisible();
  await page.getByText(t('notice.badges.outOfDate')).last().scrollIntoViewIfNeeded();
  await capture('notice-update-refused');

  await setMode('accepting');
  await phone.setAirplaneMode(true);
  await pressButton(page, t('notice.descent.report'));
  await capture('notice-report-descent');
  await pressButton(page, t('notice.descent.confirm'));
  await pressButton(page, t('common.back'));
  await capture('notice-descent-waiting');
  await phone.advanceTime(HOUR_MS);
  await expect(page.getByText(t('notice.descent.lateMessage')).first()).toBeVisible({
    timeout: 10_000,
  });
  await capture('notice-descent-late');

  await phone.setAirplaneMode(false);
  await waitForBadge('descended');
  await capture('notice-descended');
});

test('a descent report after a sign-out', async ({ page, phone, t, capture }) => {
  await phone.launch('/plans');
  await phone.signInAsNewUser();
  const planId = await fileNewPlan(page);
  await phone.setAirplaneMode(true);
  await page.evaluate(async (id) => {
    await window.runtime.notices.reportDescent(id);
    await window.runtime.account.signOut();
  }, planId);
  await expect(page.getByText(t('notice.descent.signedOutMessage'))).toBeVisible();
  await capture('notice-descent-signed-out');
});

test("another phone's unanswered filing", async ({ page, phone, addPhone, server, t, capture }) => {
  const otherPhone = await addPhone();
  await otherPhone.launch('/plans');
  const { user } = await otherPhone.signInAsNewUser();
  const setMode = (mode) =>
    server.request('PUT', '/dev/notice/mode', { body: { email: user.email, mode } });
  await linkNoticeAccount(otherPhone.page);
  const planId = await createPlan(otherPhone.page, { title: '岳沢' });
  await setMode('losingResponses');
  await otherPhone.page.evaluate(async (id) => {
    await window.runtime.notices.filePlan(id);
    await window.runtime.uploads.flushAll();
  }, planId);
  await otherPhone.page.close();
  await setMode('accepting');

  await phone.launch('/plans');
  await phone.signIn({ email: user.email });
  await pressButton(page, /岳沢/);
  await page.getByText(t('notice.statuses.unconfirmed')).waitFor();
  await capture('notice-unconfirmed');
  await pressButton(page, t('notice.descent.report'));
  await pressButton(page, t('notice.descent.confirm'));
  await page.getByText(t('notice.statuses.descended')).waitFor();
  await capture('notice-descended-plan');
});

test('a climb on another phone', async ({ page, phone, addPhone, t, capture }) => {
  const otherPhone = await addPhone();
  await otherPhone.launch('/plans');
  const { user } = await otherPhone.signInAsNewUser();
  const planId = await fileNewPlan(otherPhone.page, { title: '岳沢' });
  await otherPhone.page.evaluate(async (id) => {
    const plan = await window.runtime.plans.getPlan(id);
    await window.runtime.climb.startClimb({ plan, plannedDescentAt: plan.plannedDescentAt });
    await window.runtime.uploads.flushAll();
  }, planId);

  await phone.launch('/plans');
  await phone.signIn({ email: user.email });
  await expect(page.getByText(t('notice.openClimb.title'))).toBeVisible();
  await page.getByText(t('notice.badges.filed')).waitFor();
  await capture('notice-open-climb');
  await pressButton(page, t('notice.openClimb.finish'));
  await capture('notice-open-climb-confirm');
});
