import { HOUR_MS } from '../src/domain/time/instant';
import { finishClimb } from './support/climb';
import { createPlan } from './support/plans';
import {
  captureMedia,
  SHORT_ROUTE,
  startPlan,
  waitUntilUploaded,
  writeNote,
} from './support/records';
import { expect, test } from './support/test';

test('a record is published without the drive home, restored, made private and deleted', async ({
  page,
  phone,
  addPhone,
  server,
}) => {
  await phone.launch('/climb');
  const { user } = await phone.signInAsNewUser();
  await startPlan(phone, await createPlan(page, { route: SHORT_ROUTE }));
  await phone.walkToPoint(1);
  await captureMedia(phone);
  await captureMedia(phone, 'video');
  await writeNote(phone, 'Windy on top');
  await phone.walkToPoint(2);
  await phone.driveAway();
  await phone.walk(3);
  await phone.advanceTime(HOUR_MS);
  await writeNote(phone, 'Back home');
  await finishClimb(phone);

  await page.getByLabel('Caption, Photo 1 of 2').fill('The view north');
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Copy link' })).toBeVisible();
  await waitUntilUploaded(page);
  const publicUrl = `${server.url}/records/${page.url().split('/').at(-1)}`;
  const getPublicStatus = async () => (await page.request.get(publicUrl)).status();
  expect(await (await page.request.get(publicUrl)).json()).toMatchObject({
    title: 'Summit',
    media: [
      { kind: 'photo', caption: 'The view north' },
      { kind: 'video', thumbnailUrl: expect.any(String) },
    ],
    notes: [{ text: 'Windy on top' }],
  });

  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Make private' }).click();
  await expect.poll(getPublicStatus).toBe(404);

  const newPhone = await addPhone();
  const newPage = newPhone.page;
  await newPhone.launch('/records');
  await newPhone.signIn({ email: user.email });
  await newPage.getByRole('button', { name: /^Summit · Private/ }).click();
  await expect(newPage.getByText('Windy on top')).toBeVisible();
  await newPage.getByRole('button', { name: 'Photo 1 of 2 · The view north' }).click();
  const viewer = newPage.getByRole('dialog');
  await expect(viewer.locator('img').first()).not.toHaveJSProperty('naturalWidth', 0);
  await viewer.getByRole('button', { name: 'Next' }).click();
  await expect
    .poll(() => viewer.locator('video').evaluate((video) => video.videoWidth))
    .toBeGreaterThan(0);
  await viewer.getByRole('button', { name: 'Close' }).click();

  await newPage.getByRole('button', { name: 'More' }).click();
  await newPage.getByRole('button', { name: 'Delete record' }).click();
  await newPage.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(newPage.getByText('Your climbs will be here')).toBeVisible();
  await waitUntilUploaded(newPage);
  await phone.launch('/records');
  await expect(page.getByText('Your climbs will be here')).toBeVisible();
});

test('a climb finished from another phone becomes a draft there', async ({
  page,
  phone,
  addPhone,
}) => {
  await phone.launch('/climb');
  const { user } = await phone.signInAsNewUser();
  await startPlan(phone, await createPlan(page, { route: SHORT_ROUTE }));
  await phone.walkToPoint(1);
  await writeNote(phone, 'Windy on top');
  await page.evaluate(() => window.runtime.uploads.flushAll());
  await waitUntilUploaded(page);
  await phone.setAirplaneMode(true);

  const newPhone = await addPhone();
  const newPage = newPhone.page;
  await newPhone.launch('/records');
  await newPhone.signIn({ email: user.email });
  await newPage.getByText('Your climbs will be here').waitFor();
  await newPage.getByRole('tab', { name: 'Plans' }).click();
  await newPage.getByRole('button', { name: 'Finish that climb' }).click();
  await newPage.getByRole('button', { name: 'Finish climb' }).click();

  await newPage.getByRole('tab', { name: 'Records' }).click();
  await newPage.getByRole('button', { name: /Draft · Today · 2\d\d m/ }).click();
  await expect(newPage.getByText('Windy on top')).toBeVisible();
});
