import { pressMap } from '../support/map';
import { expect, test } from './test';

test('route editor', async ({ page, phone, t, capture }) => {
  await phone.launch('/plans');
  const planId = await page.evaluate(async () => (await window.runtime.plans.createPlan()).id);
  await phone.launch(`/plan/route/${planId}`);
  await expect(page.getByText(t('routeEditor.firstPointTitle'))).toBeVisible();
  await capture('route-editor-empty');

  for (const [text, name] of [
    ['kamikochi', /上高地/],
    ['dakesawa', /岳沢小屋/],
    ['maehotaka', /前穂高岳/],
  ]) {
    await page.getByRole('button', { name: t('map.search.placeholder') }).click();
    await page.getByRole('searchbox').fill(text);
    await page.getByRole('dialog').getByRole('button', { name }).first().click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await page.getByRole('button', { name: t('routeEditor.returnSameWay') }).click();
  await capture('route-editor-straight');

  await page.getByRole('button', { name: t('routeEditor.trace.start', { count: 4 }) }).click();
  await capture('route-editor-trace-start');
  await pressMap(page, 0.62, 0.4);
  await pressMap(page, 0.66, 0.27);
  await capture('route-editor-trace');
  await page.getByRole('button', { name: t('routeEditor.trace.finishLeg') }).click();
  await capture('route-editor-trace-gap');
  await page.getByRole('button', { name: t('routeEditor.trace.acceptGap') }).click();
  await page.getByRole('button', { name: t('routeEditor.trace.stop') }).click();

  await page.evaluate(async (id) => {
    const { startAt } = await window.runtime.plans.getPlan(id);
    await window.runtime.plans.saveFields(id, { startAt: startAt + 7 * 3_600_000 });
  }, planId);
  await page.getByRole('button', { name: t('routeEditor.pointCount', { count: 5 }) }).click();
  await expect(page.getByText(t('plan.warnings.afterSunset.title')).first()).toBeVisible();
  await capture('route-editor-list');

  await page
    .getByRole('button', { name: /^\d\d:\d\d.*(Dakesawa Hut|岳沢小屋)/ })
    .first()
    .click();
  await capture('route-editor-point');
  await page.getByRole('button', { name: t('routeEditor.point.insertAfter') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('route-editor-insert');
});
