import { finishClimb } from '../support/climb';
import { fileNewPlan, getNoticeState } from '../support/plans';
import { captureMedia, SHORT_ROUTE, startPlan } from '../support/records';
import { expect, test } from '../support/test';

test('finishing a filed climb reports the descent and drafts a record with its photos', async ({
  page,
  phone,
}) => {
  await phone.launch('/climb');
  await phone.signInAsNewUser();
  const planId = await fileNewPlan(page, { route: SHORT_ROUTE });
  await startPlan(phone, planId);
  await phone.walkToPoint(1);
  await captureMedia(phone);
  await phone.walkToPoint(2);
  await captureMedia(phone);

  await finishClimb(phone);

  await expect(page.getByLabel('Title')).toHaveValue('Summit');
  await expect(page.getByLabel(/^Caption, Photo \d of 2$/)).toHaveCount(2);
  await expect.poll(() => getNoticeState(page, planId)).toBe('descended');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByRole('button', { name: /^Summit · Draft/ })).toBeVisible();
});
