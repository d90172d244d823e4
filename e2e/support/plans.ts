import { expect, type Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { buildPlan } from '../../test/builders/buildPlan';

/** Stores a plan that is ready to file, starting now and 11 hours long. Returns its id. */
export async function createPlan(page: Page, fields = {}): Promise<string> {
  const now = await page.evaluate(() => window.simulator.getTime());
  const startAt = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  const plan = buildPlan({ startAt, plannedDescentAt: startAt + 11 * HOUR_MS, ...fields });
  return page.evaluate(async (values) => (await window.runtime.plans.createPlan(values)).id, plan);
}

/** Links the signed-in user, under their own e-mail address, to the fake notification system. */
export function linkNoticeAccount(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { email } = window.runtime.session.store.getState().user;
    return window.runtime.notices.linkAccount({ email, password: 'password' });
  });
}

export function getNoticeState(page: Page, planId: string): Promise<string> {
  return page.evaluate(async (id) => (await window.runtime.plans.getPlan(id))?.noticeState, planId);
}

/** Creates a plan for the signed-in user, and resolves to its id once it is filed. */
export async function fileNewPlan(page: Page, fields = {}): Promise<string> {
  await linkNoticeAccount(page);
  const planId = await createPlan(page, fields);
  await page.evaluate((id) => window.runtime.notices.filePlan(id), planId);
  await expect.poll(() => getNoticeState(page, planId)).toBe('filed');
  return planId;
}
