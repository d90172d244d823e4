import { expect, test } from './support/test';

/** The panel's walk runs in real time, and slows down on a busy machine. */
const SLOW_WAIT = { timeout: 90_000 };

test('airplane mode blocks every kind of request, also after a relaunch', async ({
  page,
  phone,
  server,
}) => {
  const requestHealth = () =>
    page.evaluate(
      (url) =>
        fetch(url).then(
          ({ ok }) => ok,
          () => false,
        ),
      `${server.url}/health`,
    );
  await phone.launch('/settings');

  await phone.setAirplaneMode(true);
  await phone.relaunch();
  phone.serverRequests.length = 0;
  await phone.advanceTime(3_600_000);

  expect(await requestHealth()).toBe(false);
  expect(phone.serverRequests).toEqual([]);

  await phone.setAirplaneMode(false);

  expect(await requestHealth()).toBe(true);
  expect(await server.getTime()).toBeCloseTo(await phone.getTime(), -5);
});

test.describe('in a wide window', () => {
  test.use({
    viewport: { width: 1280, height: 900 },
    hasDemoPlans: true,
    phoneState: { hasControlPanel: true, isGpsPeriodic: true },
  });

  test('a newcomer walks a demo plan from the panel, and erases the phone', async ({
    phone: { page },
    t,
  }) => {
    const app = page.frameLocator('iframe[title="Shirube"]');
    const panel = page.getByRole('complementary', { name: 'Simulator' });
    const pressPanelButton = (name: string) =>
      panel.getByRole('button', { name, exact: true }).click(SLOW_WAIT);
    await page.goto('/');

    await pressPanelButton('Open start check');
    await app
      .getByRole('button', { name: t('climb.ready.start') })
      .last()
      .click();
    await app.getByRole('button', { name: t('climb.descent.startNow'), exact: true }).click();
    await expect(app.getByRole('button', { name: t('climb.actions.pause') })).toBeVisible();
    await pressPanelButton('Walk');
    await expect(panel.getByRole('progressbar')).not.toHaveAttribute('value', '0', SLOW_WAIT);
    await pressPanelButton('Leave the route');
    await expect(panel.getByRole('button', { name: /^Off route/ })).toBeVisible(SLOW_WAIT);

    await pressPanelButton('Kill and relaunch');
    await pressPanelButton('Return to the route');
    await expect(panel.getByRole('button', { name: /^Back on route/ })).toBeVisible(SLOW_WAIT);

    await pressPanelButton('Erase the phone');
    await expect(panel.getByRole('button', { name: 'Open start check' })).toBeVisible(SLOW_WAIT);
  });
});
