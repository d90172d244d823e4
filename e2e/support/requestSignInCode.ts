import type { Page } from '@playwright/test';

import type { i18n } from '../../src/i18n/i18n';
import type { DevServer } from './devServer';

/** Submits `email` on the sign-in screen, and returns the code that reached the dev inbox. */
export async function requestSignInCode(
  page: Page,
  server: DevServer,
  t: typeof i18n.t,
  email: string,
): Promise<string> {
  await page.getByLabel(t('auth.email.label')).fill(email);
  await page.getByRole('button', { name: t('auth.email.submit') }).click();
  await page.getByLabel(t('auth.code.label')).waitFor();
  const [message] = await server.request('GET', `/dev/inbox/messages?to=${email}`);
  return message.text.match(/\d{6}/)[0];
}
