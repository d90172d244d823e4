import { buildGpx } from '../../test/builders/buildGpx';
import { buildRoute } from '../../test/builders/buildRoute';
import { expect, test } from '../support/test';

const buildFile = (text) => ({
  name: 'route.gpx',
  mimeType: 'application/gpx+xml',
  buffer: Buffer.from(text),
});

test('a text file renamed to .gpx is refused and creates no plan', async ({ page, phone }) => {
  await phone.launch('/plans');
  const importButton = page.getByRole('button', { name: 'Import GPX' });

  await phone.chooseFiles(importButton, buildFile('Milk, eggs, gas canister'));

  await expect(page.getByText('Not a readable GPX file')).toBeVisible();
  expect(await page.evaluate(() => window.runtime.plans.listPlans())).toEqual([]);

  await phone.chooseFiles(
    importButton,
    buildFile(buildGpx({ name: 'A real track', points: buildRoute().path })),
  );
  await expect(page.getByRole('heading', { name: 'A real track' })).toBeVisible();
});
