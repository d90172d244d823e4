import { finishClimb } from '../support/climb';
import { captureMedia, startActivePlan, waitUntilUploaded, writeNote } from '../support/records';
import { expect, test } from './test';

const scrollTo = (locator) => locator.first().evaluate((element) => element.scrollIntoView());

test('public records', async ({ page, phone, capture, t }) => {
  const getButton = (name) => page.getByRole('button', { name }).filter({ visible: true }).last();
  await phone.launch('/records');
  await page.getByText(t('record.list.emptyTitle')).waitFor();
  await capture('records-empty');

  await phone.setAirplaneMode(true);
  await page.getByRole('radio', { name: t('record.list.public') }).click();
  await page.getByText(t('common.failure.offlineTitle')).waitFor();
  await capture('records-public-offline');
  await phone.setAirplaneMode(false);
  await getButton(/km/).waitFor();
  await capture('records-public');
  await page.getByRole('searchbox').fill('富士山');
  await page.getByText(t('record.list.noResultsMessage')).waitFor();
  await capture('records-no-results');

  await page.getByRole('searchbox').fill('前穂');
  await getButton(/^Mae-Hotakadake/).click();
  await getButton(t('record.detail.expandMap')).waitFor();
  await capture('record-public');
  await scrollTo(page.getByRole('img', { name: /km/ }));
  await capture('record-public-photos');
  await getButton(t('record.detail.expandMap')).click();
  await capture('record-map');
  await getButton(t('common.close')).click();
  await getButton(new RegExp(`^${t('record.kind.photo')} 1`)).click();
  await capture('record-viewer');
  await getButton(t('common.close')).click();
  await getButton(t('record.detail.downloadRoute')).click();
  await getButton(t('record.detail.downloadMap')).waitFor();
  await capture('record-route-downloaded');

  await phone.launch('/record/00000000-0000-4000-8000-000000000000');
  await page.getByText(t('record.detail.missingTitle')).waitFor();
  await capture('record-missing');
  await phone.launch('/no-such-page');
  await page.getByText(t('common.notFound.title')).waitFor();
  await capture('not-found');
});

test.describe(() => {
  test.use({ hasDemoPlans: true });

  test('own records', async ({ page, phone, capture, t }) => {
    const getButton = (name) => page.getByRole('button', { name }).filter({ visible: true }).last();
    await phone.launch('/climb');
    await phone.signInAsNewUser();
    await expect
      .poll(() => page.evaluate(() => window.runtime.plans.getActivePlanId()))
      .toBeTruthy();
    await startActivePlan(page);
    await page.route('**/media', (route) => route.abort());
    await phone.walkToPoint(1);
    await page.getByRole('button', { name: t('record.kind.photo'), exact: true }).click();
    await capture('climb-photo-menu');
    await getButton(t('common.close')).click();
    await captureMedia(phone, 'photo', t);
    await phone.walk(20);
    await page.getByRole('button', { name: t('record.kind.note'), exact: true }).click();
    await capture('climb-note');
    await getButton(t('common.close')).click();
    await writeNote(phone, t('record.note.placeholder'), t);
    await phone.walk(10);
    await capture('climb-attachment-pins');
    // The walk runs faster while the Climb tab is not mounted.
    await phone.launch('/settings');
    await phone.walkToPoint(5);
    await page.getByRole('tab', { name: t('common.tabs.climb') }).click();
    await captureMedia(phone, 'photo', t);
    await captureMedia(phone, 'video', t);
    await phone.walk(3);
    await phone.driveAway();
    await phone.walk(4);
    await captureMedia(phone, 'photo', t);
    await finishClimb(phone, t);

    await getButton(t('record.trim.title')).waitFor();
    await capture('record-editor');
    await getButton(t('record.trim.title')).click();
    await capture('record-editor-trim');
    await getButton(t('common.done')).click();
    // The closing sheet returns the focus to its button, which would scroll back to it.
    await page.getByText(t('record.trim.message')).waitFor({ state: 'detached' });
    await page.getByRole('radio', { name: t('record.status.public'), exact: true }).click();
    await scrollTo(page.getByText(t('record.editor.visibility')));
    await capture('record-editor-visibility');
    await scrollTo(page.getByText(t('record.editor.cutBadge')));
    await capture('record-editor-attachments');
    await getButton(t('record.editor.edit', { item: '' }).trim()).click();
    await capture('record-editor-note');
    await getButton(t('common.close')).click();
    await getButton(t('common.back')).click();
    await capture('record-editor-unsaved');
    await getButton(t('common.save')).click();

    await page.getByRole('tab', { name: t('common.tabs.records') }).click();
    await getButton(t('record.upload.retry')).waitFor();
    await capture('records-upload-waiting');
    await page.route('**/media', (route) =>
      route.fulfill({ status: 400, json: { code: 'validation_failed', message: 'Refused' } }),
    );
    await getButton(t('record.upload.retry')).click();
    await page.getByText(t('record.upload.failed')).waitFor();
    await capture('records-upload-failed');
    const heldRoutes = [];
    await page.route('**/media', (route) => heldRoutes.push(route) === 1 && route.continue());
    await getButton(t('record.upload.retry')).click();
    await expect.poll(() => heldRoutes.length).toBe(2);
    await capture('records-uploading');
    await page.unrouteAll();
    await phone.relaunch();
    await waitUntilUploaded(page);

    await getButton(t('record.status.draft')).click();
    await getButton(t('record.editor.publish')).click();
    await getButton(t('common.more')).waitFor();
    await capture('record-own');
    await scrollTo(page.getByText(t('record.detail.passingTimes')));
    await capture('record-own-passing-times');
    await getButton(new RegExp(`^${t('record.kind.video')} `)).click();
    await capture('record-viewer-video');
    await getButton(t('common.close')).click();
    await getButton(t('common.more')).click();
    await capture('record-menu');
    await getButton(t('record.detail.delete')).click();
    await capture('record-delete');
  });
});
