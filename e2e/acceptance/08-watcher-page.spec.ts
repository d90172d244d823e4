import { MINUTE_MS } from '../../src/domain/time/instant';
import { buildOutAndBackRoute } from '../../test/builders/buildRoute';
import { expect, test } from '../support/test';

/** Turns sharing on at 5 min, starts a climb, and opens the copied link beside the app. */
async function startWatchedClimb({ page, phone }) {
  await phone.launch('/settings');
  await phone.signInAsNewUser('Test Climber');
  await page.getByRole('button', { name: 'Position sharing' }).click();
  await page.getByRole('switch', { name: 'Share while I climb' }).click();
  await page.getByRole('button', { name: 'Turn on sharing' }).click();
  await page.getByRole('radio', { name: '5 min', exact: true }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();
  const shareUrl = await page.evaluate(() => navigator.clipboard.readText());

  const plan = await page.evaluate(
    (route) => window.runtime.plans.createPlan({ route }),
    buildOutAndBackRoute(),
  );
  await phone.launch(`/climb/ready?planId=${plan.id}`);
  await page.getByRole('button', { name: 'Start climb' }).click();
  await page.getByRole('button', { name: 'Start now' }).click();
  await expect(page.getByRole('button', { name: 'Finish climb' })).toBeVisible();

  const watcherPage = await page.context().newPage();
  await watcherPage.goto(shareUrl);
  return watcherPage;
}

async function fetchSnapshot(watcherPage) {
  const response = await watcherPage.request.get(watcherPage.url(), {
    headers: { Accept: 'application/json' },
  });
  return response.json();
}

async function fetchPositionAgeMs(watcherPage) {
  const { serverTime, climb } = await fetchSnapshot(watcherPage);
  return Date.parse(serverTime) - Date.parse(climb.position.at);
}

test('the watcher sees a position under 6 min old, and none after sharing is turned off', async ({
  page,
  phone,
}) => {
  const watcherPage = await startWatchedClimb({ page, phone });
  const headline = watcherPage.getByRole('heading', { level: 1 });
  await expect(headline).toHaveText('Waiting for a first position');

  await phone.walk(14);
  await expect(headline).toHaveText('Test Climber is heading for Hut');
  await expect(watcherPage.getByText(/^Position from .*(just now| [1-5] min ago)/)).toBeVisible();
  expect(await fetchPositionAgeMs(watcherPage)).toBeLessThan(6 * MINUTE_MS);

  await page.getByRole('button', { name: 'Sharing', exact: true }).click();
  await page.getByRole('button', { name: 'Stop sharing' }).click();
  await expect(headline).toHaveText('Test Climber turned sharing off');
  const { climb: climbAtSwitchOff } = await fetchSnapshot(watcherPage);

  await phone.walk(20);
  expect((await fetchSnapshot(watcherPage)).climb).toEqual(climbAtSwitchOff);
});

test('the watcher catches up after the climber has turned back without signal', async ({
  page,
  phone,
  server,
}) => {
  const watcherPage = await startWatchedClimb({ page, phone });
  await phone.walk(6);

  await phone.setAirplaneMode(true);
  await phone.walk(65);
  await page.evaluate(() => window.runtime.climb.turnBack());
  await phone.walk(2);
  await server.advanceTimeTo(await phone.getTime());
  await expect(page.getByText(/\d+ waiting/)).toBeVisible();
  await expect(watcherPage.getByText('Losing signal is normal in the mountains')).toBeVisible();

  await phone.setAirplaneMode(false);
  await expect(watcherPage.getByText('Test Climber has turned back.')).toBeVisible();
  await expect(page.getByText(/\d+ waiting/)).toBeHidden();
  expect(await fetchPositionAgeMs(watcherPage)).toBeLessThan(MINUTE_MS);

  await page.getByRole('button', { name: 'Finish climb' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Finish climb' }).click();
  await expect(watcherPage.getByText('Test Climber is safely down')).toBeVisible();
});
