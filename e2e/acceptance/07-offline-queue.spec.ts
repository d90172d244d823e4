import { createPlan } from '../support/plans';
import { captureMedia, SHORT_ROUTE, startPlan, listUploadStates } from '../support/records';
import { expect, test } from '../support/test';

test('two photos taken offline are uploaded within 2 minutes of reconnecting', async ({
  page,
  phone,
}) => {
  await phone.launch('/climb');
  await phone.signInAsNewUser();
  await startPlan(phone, await createPlan(page, { route: SHORT_ROUTE }));
  await phone.setAirplaneMode(true);
  await phone.walk(1);
  await captureMedia(phone);
  await captureMedia(phone);
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  expect(await listUploadStates(page)).toEqual(['pending', 'pending']);

  await phone.setAirplaneMode(false);

  await expect.poll(() => listUploadStates(page), { timeout: 120_000 }).toEqual(['done', 'done']);
  await expect(page.getByText('Waiting to upload')).toBeHidden();
});
