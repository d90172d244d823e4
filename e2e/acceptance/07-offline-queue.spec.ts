import { startClimb } from '../support/climb';
import { createPlan } from '../support/plans';
import { captureMedia, listUploadStates } from '../support/records';
import { expect, test } from '../support/test';

test('two photos taken offline are uploaded within 2 minutes of reconnecting', async ({
  page,
  phone,
}) => {
  await phone.launch('/records');
  await phone.signInAsNewUser();
  await phone.launch(`/climb/ready?planId=${await createPlan(page)}`);
  await startClimb(phone);
  await phone.setAirplaneMode(true);
  await phone.walk(5);
  await captureMedia(phone);
  await captureMedia(phone);
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  expect(await listUploadStates(page)).toEqual(['pending', 'pending']);

  await phone.setAirplaneMode(false);

  await expect.poll(() => listUploadStates(page), { timeout: 120_000 }).toEqual(['done', 'done']);
  await expect(page.getByText('Waiting to upload')).toBeHidden();
});
