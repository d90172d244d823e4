import { randomUUID } from 'node:crypto';

import { buildGpx } from '../test/builders/buildGpx';
import { finishClimb, startClimb } from './support/climb';
import { captureMedia, SHORT_ROUTE, waitUntilUploaded } from './support/records';
import { requestSignInCode } from './support/requestSignInCode';
import { expect, test } from './support/test';

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('a new user makes a whole trip, and another downloads its route', async ({
  page,
  phone,
  addPhone,
  server,
  t,
}) => {
  test.slow();
  const email = `${randomUUID()}@example.com`;
  const title = `Trip ${email.slice(0, 8)}`;

  await test.step('import a route while signed out', async () => {
    await phone.launch('/plans');
    await phone.chooseFiles(page.getByRole('button', { name: 'Import GPX' }).last(), {
      name: 'trip.gpx',
      mimeType: 'application/gpx+xml',
      buffer: Buffer.from(buildGpx({ name: title, points: SHORT_ROUTE.path })),
    });
    await pressButton(page, /^Start, /);
    await phone.chooseDateTime(await phone.getTime());
    await pressButton(page, /^Party/);
    await page.getByLabel('Name').fill('New Climber');
    await page.getByLabel('Age', { exact: true }).fill('34');
    await page.getByLabel('Emergency contact').fill('family@example.com');
    await pressButton(page, 'Save');
  });

  await test.step('sign in to file the notification', async () => {
    await pressButton(page, 'File notification');
    await pressButton(page, /No notification account linked/);
    await pressButton(page, 'Sign in');
    await page.getByLabel('6-digit code').fill(await requestSignInCode(page, server, t, email));
    await page.getByRole('textbox', { name: 'Display name' }).fill('New Climber');
    await pressButton(page, 'Continue');
    await page.getByLabel('E-mail address').fill(email);
    await page.getByLabel('Password').fill('password');
    await pressButton(page, 'Link account');
    await pressButton(page, 'File notification');
    await expect(page.getByText(/^Reference /)).toBeVisible();
  });

  const watcherPage = await page.context().newPage();
  await test.step('save the map and turn on sharing', async () => {
    await pressButton(page, 'Download route + map');
    await pressButton(page, 'Start climb');
    await expect(page.getByText('Map saved for the whole route')).toBeVisible({ timeout: 180_000 });
    await pressButton(page, /Turn on/);
    await pressButton(page, 'Turn on sharing');
    await watcherPage.goto(
      await page.evaluate(() => window.runtime.session.store.getState().user.shareUrl),
    );
    await expect(watcherPage.getByText('Waiting for a first position')).toBeVisible();
  });

  await test.step('climb, finish and publish without signal', async () => {
    await phone.setAirplaneMode(true);
    await startClimb(phone);
    await phone.walkToPoint(1);
    await captureMedia(phone);
    await phone.walkToPoint();
    await finishClimb(phone);
    await page.getByLabel('Title').last().fill(title);
    await page.getByRole('radio', { name: 'Public' }).click();
    await pressButton(page, 'Publish');
  });

  await test.step('everything goes out on reconnecting', async () => {
    await phone.setAirplaneMode(false);
    await expect(watcherPage.getByText('New Climber is safely down')).toBeVisible();
    await waitUntilUploaded(page);
    await phone.launch('/plans');
    await expect(page.getByRole('button', { name: /Trip .*Descended/ })).toBeVisible();
  });

  const reader = await addPhone();
  await test.step('a second account downloads the route', async () => {
    await reader.launch('/');
    await reader.signInAsNewUser();
    await openTab(reader.page, 'Records');
    await reader.page.getByRole('radio', { name: 'Public' }).click();
    await reader.page.getByRole('searchbox').last().fill(title);
    await pressButton(reader.page, title);
    await pressButton(reader.page, 'Download route');
    await pressButton(reader.page, 'Open plan without the map');
    await expect(reader.page.getByLabel('Title')).toHaveValue(title);
  });

  await test.step('deleting that plan empties the upload queue', async () => {
    await pressButton(reader.page, 'Delete plan');
    await pressButton(reader.page, /^Delete$/);
    await expect(reader.page.getByText('Plan deleted')).toBeVisible();
    await waitUntilUploaded(reader.page);
  });
});
