import type { TFunction } from 'i18next';

import { i18n } from '../../src/i18n/i18n';
import type { Phone } from './phone';

/** Presses "Start climb" on the open "Ready to climb?" screen, and accepts the descent time. */
export async function startClimb({ page }: Phone, t: TFunction = i18n.t): Promise<void> {
  await page
    .getByRole('button', { name: t('climb.ready.start') })
    .last()
    .click();
  await page.getByRole('button', { name: t('climb.descent.startNow'), exact: true }).click();
  await page.getByRole('button', { name: t('climb.actions.pause'), exact: true }).waitFor();
}

/** Presses "Finish climb" on the Climb tab, and confirms. */
export async function finishClimb({ page }: Phone, t: TFunction = i18n.t): Promise<void> {
  const name = t('climb.finish.label');
  await page.getByRole('button', { name }).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Stores a plan with `fields`, and makes it the one that the Climb tab offers. */
export function createActivePlan({ page }: Phone, fields: object): Promise<void> {
  return page.evaluate(async (planFields) => {
    const plan = await window.runtime.plans.createPlan(planFields);
    await window.runtime.plans.activatePlan(plan.id);
  }, fields);
}
