import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from '../support/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Sheets and screens animate in JavaScript, so the page cannot report when they have finished. */
const ANIMATION_DURATION_MS = 500;

interface CaptureOptions {
  page?: Page;
  fullPage?: boolean;
}

async function waitUntilDrawn(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

export const test = base.extend<{
  /** Saves screenshots/<project>/<name>.png. A serious axe violation fails the test at its end. */
  capture(name: string, options?: CaptureOptions): Promise<void>;
}>({
  capture: ({ page: defaultPage }, use, { project }) =>
    use(async (name, { page = defaultPage, fullPage = false } = {}) => {
      await waitUntilDrawn(page);
      const filePath = path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`);
      await page.screenshot({ path: filePath, fullPage, animations: 'disabled' });
      expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
    }),
});

export { expect };
