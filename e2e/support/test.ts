import { test as base, expect, type BrowserContext } from '@playwright/test';

import type { PhoneState } from '../../dev/preview/simulator/phoneStore';
import { i18n } from '../../src/i18n/i18n';
import { startDevServer, type DevServer } from './devServer';
import { createPhone, type Phone } from './phone';
import { getServerPort } from './ports';

/** Chromium logs every refused or blocked request, which the app handles and tests provoke. */
const FAILED_REQUEST_PATTERN = /^Failed to load resource/;

interface TestFixtures {
  /** Option: the state of the phone at its first launch. */
  phoneState: Partial<PhoneState>;
  /** Option: whether the first launch creates the demo plans. */
  hasDemoPlans: boolean;
  /** The test fails unless this is empty at its end. Remove the entries that it expects. */
  consoleErrors: string[];
  /** The worker's dev server, with its clock at 05:00, Japan time, on a new day. */
  server: DevServer;
  phone: Phone;
  /** Returns another phone, with its own storage, on the same server. */
  addPhone(state?: Partial<PhoneState>): Promise<Phone>;
  /** The app's text in the language of `locale`. */
  t: typeof i18n.t;
}

function collectConsoleErrors(context: BrowserContext, errors: string[]): void {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_PATTERN.test(message.text())) {
      errors.push(message.text());
    }
  });
}

function getInitialState(server: DevServer, state: Partial<PhoneState>): Partial<PhoneState> {
  return {
    apiUrl: server.url,
    isGpsPeriodic: false,
    shouldSeedDemoPlans: false,
    hasControlPanel: false,
    ...state,
  };
}

export const test = base.extend<TestFixtures, { workerServer: DevServer }>({
  phoneState: [{}, { option: true }],
  hasDemoPlans: [false, { option: true }],

  workerServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, use, { parallelIndex }) => {
      const server = await startDevServer(getServerPort(parallelIndex));
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  // The clock only moves forward, and a worker runs one test at a time, so each has its own day.
  server: async ({ workerServer }, use) => {
    await workerServer.advanceToNextMorning();
    await use(workerServer);
  },

  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectConsoleErrors(context, errors);
      await use(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  phone: async ({ page, server, phoneState, hasDemoPlans }, use) => {
    const state = { shouldSeedDemoPlans: hasDemoPlans, ...phoneState };
    await use(await createPhone(page, getInitialState(server, state)));
  },

  addPhone: async ({ browser, server, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (state = {}) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      return createPhone(await context.newPage(), getInitialState(server, state));
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  t: ({ locale }, use) => use(i18n.getFixedT(locale?.startsWith('ja') ? 'ja' : 'en')),
});

export { expect };
