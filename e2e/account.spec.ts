import { randomUUID } from 'node:crypto';

import { requestSignInCode } from './support/requestSignInCode';
import { expect, test } from './support/test';

test('a new user signs in by e-mail, keeps the session and deletes the account', async ({
  page,
  phone,
  server,
  t,
}) => {
  await phone.launch('/settings');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const code = await requestSignInCode(page, server, t, `${randomUUID()}@example.com`);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.getByLabel('6-digit code').fill(code);
  await page.getByRole('textbox', { name: 'Display name' }).fill('New Climber');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');

  await phone.launch('/settings');
  await expect(page.getByText('New Climber')).toBeVisible();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByText("You're not signed in")).toBeVisible();
});
