import { test } from './test';

test('public record pages', async ({ page, server, capture }) => {
  async function captureListAndRecord(namePrefix: string) {
    await page.goto(`${server.url}/trips`);
    await capture(`${namePrefix}-list`);
    await page.locator('.record-card').first().click();
    await page.locator('.map-credit').waitFor();
    await capture(`${namePrefix}-detail`, { fullPage: namePrefix === 'web-records' });
  }

  await captureListAndRecord('web-records');
  await page.locator('.media a').first().click();
  await capture('web-records-photo');
  await page.goto(`${server.url}/trips?q=富士山`);
  await capture('web-records-no-match');
  await page.goto(`${server.url}/trips/unknown`);
  await capture('web-records-missing');

  await page.setViewportSize({ width: 1280, height: 800 });
  await captureListAndRecord('web-records-desktop');
});
