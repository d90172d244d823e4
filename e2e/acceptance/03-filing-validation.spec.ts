import { createPlan, getNoticeState, linkNoticeAccount } from '../support/plans';
import { expect, test } from '../support/test';

test('filing a plan without members is blocked by a message that names them', async ({
  page,
  phone,
}) => {
  await phone.launch('/plans');
  await phone.signInAsNewUser();
  await linkNoticeAccount(page);
  const planId = await createPlan(page, { title: 'Alone', members: [] });
  await page.getByRole('button', { name: /Alone/ }).click();

  await page.getByRole('button', { name: 'File notification' }).click();

  await expect(page.getByRole('dialog')).toContainText("Can't file yet");
  await expect(page.getByRole('dialog').getByText('No members')).toBeVisible();
  expect(phone.serverRequests.filter((url) => url.endsWith('/notice'))).toEqual([]);
  expect(await getNoticeState(page, planId)).toBe('draft');
});
