import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant';
import { findPlaceId } from '../support/findPlaceId';
import { expect, test } from './test';

test('weather', async ({ page, phone, server, capture, t }) => {
  const weatherPath = `/weather/${await findPlaceId(server, 'Mae-Hotakadake')}`;
  const forecastUrl = `${server.url}/weather/*`;
  async function captureWithText(name: string, text: string) {
    await expect(page.getByText(text).first()).toBeVisible();
    await capture(`weather-${name}`);
  }

  await phone.launch(weatherPath);
  await captureWithText('signed-out', t('weather.failures.signedOut.title'));

  const pendingRoute = new Promise((resolve) => void page.route(forecastUrl, resolve));
  await phone.signInAsNewUser();
  await capture('weather-loading');
  await (await pendingRoute).abort();
  await captureWithText('unavailable', t('weather.failures.unavailable.title'));
  await page.unroute(forecastUrl);

  await phone.setAirplaneMode(true);
  await captureWithText('offline-empty', t('weather.failures.offline.title'));
  await phone.setAirplaneMode(false);
  await captureWithText('offer', t('weather.offer.title'));

  await page.getByRole('button', { name: t('purchases.products.forecastPlan.buy') }).click();
  await captureWithText('forecast', t('weather.indexes.A'));

  await phone.launch(`/weather/${await findPlaceId(server, 'Kamikochi')}`);
  await captureWithText('no-forecast', t('weather.failures.noForecast.title'));

  const plan = await page.evaluate(() => window.runtime.plans.createPlan());
  await phone.setAirplaneMode(true);
  await phone.advanceTime(DAY_MS + 3 * HOUR_MS);
  await phone.launch(`${weatherPath}?planId=${plan.id}`);
  await captureWithText('offline-plan', t('weather.climbDay'));

  await phone.advanceTime(30 * DAY_MS);
  await phone.setAirplaneMode(false);
  await captureWithText('expired', t('weather.failures.notEntitled.banner'));
});

test('purchases and the weather membership', async ({ page, phone, capture, t }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await phone.launch('/settings/purchases');
  await capture('purchases-signed-out');
  await phone.signInAsNewUser();
  await capture('purchases');

  for (const purchaseOutcome of ['cancelled', 'failed', 'pending'] as const) {
    await phone.setPhoneState({ purchaseOutcome });
    await pressButton(t('purchases.products.adRemoval.buy'));
    await expect(page.getByText(t(`purchases.outcomes.${purchaseOutcome}.title`))).toBeVisible();
    await capture(`purchases-${purchaseOutcome}`);
  }

  await pressButton(t('weather.offer.link'));
  await page.locator('input[inputmode=email]').fill('member@example.com');
  await page.locator('input[type=password]').fill('member');
  await capture('weather-account-form');
  await page.keyboard.press('Enter');
  await pressButton(t('purchases.restore'));
  await expect(page.getByText(t('purchases.owned'))).toBeVisible();
  await capture('purchases-restored');

  await phone.launch('/settings/weather-account');
  await expect(page.getByText('member@example.com')).toBeVisible();
  await capture('weather-account-linked');
});

test('the ad card', async ({ page, phone, capture, t }) => {
  await phone.launch('/plans');
  await page.evaluate(() => window.runtime.plans.createPlan({ title: 'Yakedake' }));

  await page.getByText(t('purchases.ad.forecast.message')).scrollIntoViewIfNeeded();
  await capture('ad-card');
});
