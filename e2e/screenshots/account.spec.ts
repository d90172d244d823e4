import { randomUUID } from 'node:crypto';

import { buildOutAndBackRoute } from '../../test/builders/buildRoute';
import { requestSignInCode } from '../support/requestSignInCode';
import { expect, test } from './test';

test('sign-in', async ({ page, phone, server, t, capture }) => {
  await phone.launch('/settings');
  await capture('settings-signed-out');
  await page.getByRole('button', { name: t('sharing.title') }).click();
  await capture('sharing-signed-out');
  await page.getByRole('button', { name: t('common.signIn') }).click();
  await capture('sign-in-email');

  const email = `${randomUUID().slice(0, 6)}@example.com`;
  const code = await requestSignInCode(page, server, t, email);
  const codeField = page.getByLabel(t('auth.code.label'));
  await codeField.fill(code.slice(0, 3));
  await capture('sign-in-code');
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText(t('auth.errors.code_invalid'))).toBeVisible();
  await capture('sign-in-code-wrong');
  await codeField.fill(code);
  await expect(page.getByText(t('auth.name.title'))).toBeVisible();
  await capture('sign-in-name');
});

test('settings', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings');
  await phone.signIn();
  await capture('settings');

  const rows = {
    'settings-name': t('settings.profile.edit'),
    'settings-uploads-empty': t('settings.uploads.title'),
    'settings-language': t('settings.language.title'),
    'settings-privacy': t('settings.privacy.title'),
    'settings-about': t('settings.about.title'),
    'settings-delete-account': t('settings.deletion.action'),
  };
  for (const [name, label] of Object.entries(rows)) {
    await page.getByRole('button', { name: label }).click();
    await capture(name);
    const exitLabel = new RegExp(`^(${t('common.back')}|${t('common.close')})$`);
    await page.getByRole('button', { name: exitLabel }).click();
  }
});

test('sharing and waiting uploads', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings');
  await phone.signInAsNewUser();
  await page.getByRole('button', { name: t('sharing.title') }).click();
  await page.getByRole('switch').click();
  await capture('sharing-consent');
  await page.getByRole('button', { name: t('sharing.consent.confirm') }).click();

  await page.evaluate(async (route) => {
    const plan = await window.runtime.plans.createPlan({ route });
    await window.runtime.climb.startClimb({ plan, plannedDescentAt: plan.plannedDescentAt });
  }, buildOutAndBackRoute());
  await phone.walk(6);
  await phone.setAirplaneMode(true);
  await phone.walk(11);
  await capture('sharing');
  await page.getByRole('button', { name: t('sharing.reset.action') }).click();
  await capture('sharing-reset');

  await phone.launch('/climb');
  await page
    .getByRole('button', { name: t('sharing.action.on'), exact: true })
    .last()
    .click();
  await capture('sharing-status');

  await phone.launch('/settings/uploads');
  await capture('settings-uploads');
  await page.getByRole('button', { name: t('settings.uploads.sendNow') }).click();
  await expect(page.getByText(t('common.errors.network'))).toBeVisible();
  await capture('settings-uploads-unreachable');
  await phone.launch('/settings');
  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await expect(page.getByText(t('settings.signOut.unsent'))).toBeVisible();
  await capture('settings-sign-out');
});

test('refused uploads and an expired session', async ({ page, phone, t, capture }) => {
  await phone.launch('/settings/uploads');
  await phone.signInAsNewUser();
  await page.evaluate(async () => {
    const { database, session, uploads } = window.runtime;
    for (const subjectId of ['invalid-1', 'invalid-2']) {
      const upload = { kind: 'noteDeletion', subjectId, userId: session.getOwnerId() };
      await database.runTransaction((transaction) => uploads.enqueue(transaction, upload));
    }
    await uploads.flushAll();
  });
  await expect(page.getByText(t('settings.uploads.failedSection'))).toBeVisible();
  await capture('settings-uploads-failed');

  await page.evaluate(async () => {
    const { api } = await window.runtime.session.requireAuthorization();
    await api.request('post', '/auth/sign-out', {});
  });
  await phone.launch('/settings');
  await expect(page.getByText(t('auth.expired.message'))).toBeVisible();
  await capture('settings-session-expired');
});
