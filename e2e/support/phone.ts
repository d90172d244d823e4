import { randomUUID } from 'node:crypto';
import { tz } from '@date-fns/tz';
import type { FileChooser, Locator, Page } from '@playwright/test';
import { format } from 'date-fns/format';

import type { Simulator } from '../../dev/preview/simulator/createSimulator';
import type { PhoneState } from '../../dev/preview/simulator/phoneStore';
import { JAPAN_TIME_ZONE } from '../../src/domain/time/japanTime';

const SIMULATOR_OPERATIONS = [
  'advanceTime',
  'advanceTimeTo',
  'driveAway',
  'emitFixes',
  'getPhoneState',
  'getTime',
  'leaveRoute',
  'returnToRoute',
  'setAirplaneMode',
  'setPaceFactor',
  'setPhoneState',
  'signIn',
  'standStill',
  'tapNotification',
  'turnRound',
  'walk',
  'walkToPoint',
] satisfies (keyof Simulator)[];

export type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Returns a driver for the preview in `page`. `initialState` applies to the first launch only. */
export async function createPhone(page: Page, initialState: Partial<PhoneState>) {
  const serverRequests: string[] = [];
  page.on('response', (response) => {
    if (response.url().startsWith(`${initialState.apiUrl}/`)) serverRequests.push(response.url());
  });
  await page.addInitScript((state) => {
    if (window !== window.top || !location.protocol.startsWith('http')) return;
    localStorage['preview.phone'] ??= JSON.stringify({ state, version: 0 });
  }, initialState);

  const simulator = Object.fromEntries(
    SIMULATOR_OPERATIONS.map((name) => [
      name,
      (...parameters: unknown[]) =>
        page.evaluate((call) => window.simulator[call.name](...call.parameters), {
          name,
          parameters,
        }),
    ]),
  ) as Simulator;

  async function waitUntilStarted(): Promise<void> {
    await page.waitForFunction(() => 'simulator' in window, undefined, { timeout: 120_000 });
  }

  return {
    ...simulator,
    page,
    /** The URL of every request that the server has answered, in order. */
    serverRequests,

    /** Launches the app at `path`. A running app is killed first. */
    async launch(path = '/'): Promise<void> {
      await page.goto(path);
      await waitUntilStarted();
    },

    /** Kills the app and launches it again on the same screen. */
    async relaunch(): Promise<void> {
      await page.reload();
      await waitUntilStarted();
    },

    signInAsNewUser: (displayName = 'Test Climber') =>
      simulator.signIn({ email: `${randomUUID()}@example.com`, displayName }),

    /** Presses `trigger`, and answers the document or library picker with `files`. */
    async chooseFiles(trigger: Locator, files: Parameters<FileChooser['setFiles']>[0]) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
      await chooser.setFiles(files);
    },

    /** Answers the open date and time picker. */
    async chooseDateTime(instant: number): Promise<void> {
      const value = format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(JAPAN_TIME_ZONE) });
      await page.getByTestId('date-time-picker').fill(value);
      await page.getByTestId('date-time-picker-confirm').click();
    },

    /** Returns the notifications shown so far, oldest first. */
    getNotifications: async () => (await simulator.getPhoneState()).shownNotifications,
  };
}
