import { DAY_MS } from '../../src/domain/time/instant';
import { findPlaceId } from '../support/findPlaceId';
import { expect, test } from '../support/test';

test('a user without an entitlement is offered a link or a plan, and keeps what the plan loaded', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch(`/weather/${await findPlaceId(server, 'Yarigatake')}`);
  await phone.signInAsNewUser();

  await expect(page.getByRole('button', { name: 'Link a provider account' })).toBeVisible();
  await page.getByRole('button', { name: 'Buy a forecast plan' }).click();
  await expect(page.getByText('Good for climbing')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  await expect(page.getByText(/Offline · Loaded/)).toBeVisible();
  await expect(page.getByText('Good for climbing')).toBeVisible();

  await phone.advanceTime(31 * DAY_MS);
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Your forecast access has ended')).toBeVisible();
  await expect(page.getByText(/31 days ago/)).toBeVisible();

  await page.getByRole('button', { name: 'Renew' }).click();
  await page.getByRole('button', { name: 'Link a provider account' }).click();
  await page.getByLabel('E-mail address').fill('member@example.com');
  await page.getByLabel('Password').fill('member');
  await page.getByRole('button', { name: 'Link account' }).click();
  await expect(page.getByText('Included in your membership')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText(/^Today, /)).toBeVisible();
});
