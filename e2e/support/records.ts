import { expect, type Page } from '@playwright/test';

import { i18n } from '../../src/i18n/i18n';
import { buildRoute } from '../../test/builders/buildRoute';
import { startClimb } from './climb';
import type { Phone } from './phone';

/** Trailhead, Summit and back, 5 minutes each way. */
export const SHORT_ROUTE = buildRoute([
  { northM: 0, name: '登山口', englishName: 'Trailhead', kind: 'trailhead' },
  { northM: 300, elevationM: 1540, name: '山頂', englishName: 'Summit', kind: 'summit', min: 5 },
  { northM: 0, name: '登山口', englishName: 'Trailhead', kind: 'trailhead', min: 5 },
]);

/** Starts the climb of a stored plan from the open Climb tab. */
export async function startPlan(phone: Phone, planId: string): Promise<void> {
  await phone.page.evaluate((id) => window.runtime.plans.activatePlan(id), planId);
  await phone.page.getByText('Summit day').first().waitFor();
  await startClimb(phone);
}

/** Starts the active plan's climb without the start check, and returns the climb's id. */
export function startActivePlan(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const { plans, climb, services } = window.runtime;
    const plan = await plans.getPlan(await plans.getActivePlanId());
    const plannedDescentAt = services.clock.now() + 14 * 3_600_000;
    return (await climb.startClimb({ plan, plannedDescentAt })).id;
  });
}

/** Uses the camera from the Climb tab. */
export async function captureMedia({ page }: Phone, kind = 'photo', t = i18n.t): Promise<void> {
  const countMedia = () =>
    page.evaluate(async () => (await window.runtime.database.getAll('SELECT 1 FROM media')).length);
  const previousCount = await countMedia();
  await page.getByRole('button', { name: t('record.kind.photo'), exact: true }).click();
  await page.getByRole('button', { name: t(`record.capture.${kind}Camera`) }).click();
  await expect.poll(countMedia).toBe(previousCount + 1);
}

export async function writeNote({ page }: Phone, text: string, t = i18n.t): Promise<void> {
  await page.getByRole('button', { name: t('record.kind.note'), exact: true }).click();
  await page.getByLabel(t('record.note.label')).fill(text);
  await page.getByRole('button', { name: t('record.note.save') }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export function listUploadStates(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const rows = await window.runtime.database.getAll('SELECT upload_state FROM media');
    return rows.map((row) => row.upload_state);
  });
}

export async function waitUntilUploaded(page: Page, timeoutMs = 60_000): Promise<void> {
  const listQueue = () =>
    page.evaluate(() => window.runtime.database.getAll('SELECT kind, error_code FROM uploads'));
  await expect.poll(listQueue, { timeout: timeoutMs }).toEqual([]);
}
