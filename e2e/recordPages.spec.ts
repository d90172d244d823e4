import { readFile } from 'node:fs/promises';

import { expect, test } from './support/test';

test('a visitor finds a record on the web, views a photo and downloads its track', async ({
  page,
  server,
}) => {
  await page.goto(server.url);
  await page.getByRole('searchbox').fill('ちょうがたけ');
  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('link', { name: 'Dawn on Chogatake' }).click();

  await expect(page.getByRole('region', { name: 'Map of the track' })).toContainText('Chogatake');

  await page.getByRole('link', { name: 'Photo taken at' }).first().click();
  await expect(page.getByRole('dialog')).toContainText('On the way up');
  await page.getByRole('button', { name: 'Close' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Download GPX' }).click();
  const gpx = await readFile(await (await download).path(), 'utf8');
  expect(gpx).toContain('<name>蝶ヶ岳</name>');
});

test('the map of a record names the summit on which a photo was taken', async ({
  page,
  server,
}) => {
  await page.goto(`${server.url}/trips?q=前穂`);

  await page.getByRole('link', { name: /^Mae-Hotakadake/ }).click();

  await expect(page.getByRole('region', { name: 'Map of the track' })).toContainText(
    'Mae-Hotakadake',
  );
});
