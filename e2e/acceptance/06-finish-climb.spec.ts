import { finishClimb, startClimb } from '../support/climb';
import { fileNewPlan, getNoticeState } from '../support/plans';
import { captureMedia } from '../support/records';
import { expect, test } from '../support/test';

test('finishing a filed climb reports the descent and drafts a record with its photos', async ({
  page,
  phone,
}) => {
  await phone.launch('/records');
  await phone.signInAsNewUser();
  const planId = await fileNewPlan(page);
  await phone.launch(`/climb/ready?planId=${planId}`);
  await startClimb(phone);
  await phone.walkToPoint(1);
  await captureMedia(phone);
  await phone.walkToPoint(2);
  await captureMedia(phone);

  await finishClimb(phone);

  await expect(page.getByLabel('Title')).toHaveValue('Summit');
  await expect(page.getByLabel(/^Caption, Photo \d of 2$/)).toHaveCount(2);
  await expect.poll(() => getNoticeState(page, planId)).toBe('descended');
  await phone.launch('/records');
  await expect(page.getByRole('button', { name: /^Summit · Draft/ })).toBeVisible();
});
