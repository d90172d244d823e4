import { expect, test } from '../support/test';

test('a signed-in user without plans sees an empty state with "New plan"', async ({
  page,
  phone,
}) => {
  await phone.launch('/settings');
  await phone.signInAsNewUser();

  await page.getByRole('tab', { name: 'Plans' }).click();

  await expect(page.getByRole('heading', { name: 'Plan your first climb' })).toBeVisible();
  await page.getByRole('button', { name: 'New plan' }).click();
  await expect(page.getByRole('heading', { name: 'Untitled plan' })).toBeVisible();
});
