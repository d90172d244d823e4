import { getVisibleMap } from '../support/map';
import { expect, test } from '../support/test';

test('a downloaded area and the moving GPS dot show in airplane mode', async ({
  page,
  phone,
  t,
}) => {
  const dot = page.getByRole('button', { name: t('map.position.title'), exact: true });
  const savedTiles = getVisibleMap(page).locator('canvas[data-saved-path^="tiles/base/14/"]');
  await phone.launch('/');
  await phone.emitFixes([{ lat: 36.2489, lon: 137.6378 }]);
  await expect(dot).toBeVisible();

  await page.getByRole('button', { name: t('map.downloadArea') }).click();
  await page.getByRole('radio', { name: t('downloads.picker.drawBox') }).click();
  await page.getByRole('checkbox', { name: t('downloads.picker.zoomLevel', { zoom: 14 }) }).click();
  await page.getByRole('button', { name: t('downloads.picker.downloadBox') }).click();
  await expect(page.getByText(/zoom 10–14 · saved/)).toBeVisible({ timeout: 60_000 });
  await page.getByRole('button', { name: t('common.back') }).click();

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  const requestCount = phone.serverRequests.length;
  await phone.emitFixes([{ lat: 36.2489, lon: 137.6378 }]);

  await expect(savedTiles.first()).toBeVisible();
  await expect(page.getByRole('button', { name: /^Kamikochi, / })).toBeVisible();
  await expect(page.getByText('Demo terrain, not for navigation')).toBeVisible();
  await expect(page.getByText(t('map.offline.notSaved'))).toBeHidden();

  // The map follows the dot, so the dot's movement shows against a pin.
  const pin = page.getByRole('button', { name: /^Kamikochi, / });
  const getDistanceToPinPx = async () => (await pin.boundingBox()).y - (await dot.boundingBox()).y;
  await expect.poll(getDistanceToPinPx).toBeLessThan(20);
  await phone.emitFixes([{ lat: 36.2525, lon: 137.6378 }]);
  await expect.poll(getDistanceToPinPx).toBeGreaterThan(80);

  expect(phone.serverRequests.slice(requestCount)).toEqual([]);
});
