import { saveBox } from '../support/map';
import { expect, test } from './test';

const KAMIKOCHI_BOX = [137.62, 36.235, 137.66, 36.265];

test.describe('with demo plans', () => {
  test.use({ hasDemoPlans: true });

  test('map tab', async ({ page, phone, t, capture }) => {
    await phone.launch('/');
    await phone.emitFixes([{}]);
    await expect(page.getByRole('img', { name: /↑/ }).first()).toBeVisible();
    await capture('map-plan');

    await page.getByRole('button', { name: t('map.search.placeholder') }).click();
    await capture('map-search-empty');
    await page.getByRole('searchbox').fill('matterhorn');
    await expect(page.getByText(t('map.search.noResults'))).toBeVisible();
    await capture('map-search-no-results');
    await page.getByRole('searchbox').fill('hotaka');
    const result = page.getByRole('dialog').getByRole('button', { name: /前穂高岳/ });
    await expect(result).toBeVisible();
    await capture('map-search');
    await result.click();
    await capture('map-place');

    await page.getByRole('button', { name: t('map.addToPlan') }).click();
    await expect(page.getByText(t('map.draft.added'))).toBeVisible();
    await capture('map-point-added');
  });
});

test('position', async ({ page, phone, t, capture }) => {
  await phone.launch('/');
  await phone.emitFixes([{ accuracyM: 45 }]);
  await page.getByRole('button', { name: t('map.position.title'), exact: true }).click();
  await capture('map-position');
  await page.getByRole('button', { name: t('common.close') }).click();

  await phone.advanceTime(12 * 60_000);
  await phone.setAirplaneMode(true);
  await expect(page.getByText(t('map.offline.notSaved'))).toBeVisible();
  await expect(page.getByText(t('common.time.minutes', { minutes: 12 }))).toBeVisible();
  await capture('map-offline-stale');

  await page.mouse.move(70, 240);
  await page.mouse.down();
  await expect(page.getByText(t('map.draft.added'))).toBeVisible();
  await page.mouse.up();
  await capture('map-new-draft');
});

test.describe('without location permission', () => {
  test.use({ phoneState: { locationPermission: 'denied' } });

  test('location denied', async ({ page, phone, t, capture }) => {
    await phone.launch('/');
    await expect(page.getByText(t('map.location.denied'))).toBeVisible();
    await capture('map-location-denied');
  });
});

test('downloads', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings/downloads');
  await expect(page.getByText(t('downloads.manage.free'))).toBeVisible();
  await capture('downloads-empty');
  await saveBox(page, KAMIKOCHI_BOX, { minZoom: 10, maxZoom: 14 });

  await page.getByRole('button', { name: t('downloads.picker.title') }).click();
  const downloadButton = page.getByRole('button', {
    name: new RegExp(t('downloads.picker.download', { name: '(Yari|槍).*' })),
  });
  await expect(downloadButton).toBeVisible();
  await capture('picker-list');
  await page.getByRole('radio', { name: t('downloads.picker.drawBox') }).click();
  await page.getByTestId('box-corner-topLeft').hover();
  await page.mouse.down();
  await page.mouse.move(130, 220, { steps: 3 });
  await page.mouse.up();
  await capture('picker-box');
  await page.getByRole('radio', { name: t('downloads.picker.readyMade') }).click();

  await downloadButton.click();
  await expect(page.getByText(/ left|残り約/).last()).toBeVisible({ timeout: 60_000 });
  await capture('picker-downloading');
  await phone.setPhoneState({ freeSpaceBytes: 400e6 });
  await expect(page.getByText(t('downloads.failures.lowStorage')).last()).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await page
    .getByText(/ used · |使用/)
    .last()
    .waitFor();
  await capture('picker-offline');

  await phone.launch('/settings/downloads');
  await expect(page.getByText(t('downloads.manage.free'))).toBeVisible();
  await capture('downloads-list');
  await page
    .getByRole('button', { name: /Delete|を削除/ })
    .first()
    .click();
  await capture('downloads-delete');
});
