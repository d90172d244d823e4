import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { startClimb } from '../support/climb';
import { expect, test } from './test';

function createPress(page) {
  return (name) => page.getByRole('button', { name }).last().click();
}

test('without a plan', async ({ phone, page, capture, t }) => {
  const press = createPress(page);
  await phone.launch('/climb');
  await capture('climb-ready-no-plan');
  await press(t('climb.ready.choosePlan'));
  await capture('climb-picker-empty');
  await press(t('common.close'));

  await startClimb(phone, t);
  await phone.standStill(3);
  await capture('climb-no-route');
  await press(t('climb.summary.showDetails'));
  await capture('climb-no-route-expanded');

  await press(t('climb.summary.hideDetails'));
  await page.evaluate(() => window.runtime.climb.store.setState({ hasWriteFailed: true }));
  await capture('climb-write-failed');

  await phone.launch('/climb/ready');
  await capture('climb-ready-already-climbing');
  await phone.setPhoneState({ locationPermission: 'denied' });
  await phone.launch('/climb');
  // A trial action waits until the sheet has stopped moving.
  await page.getByLabel(t('climb.summary.showDetails')).hover({ trial: true });
  await capture('climb-logging-failed');
  await phone.launch('/settings/gps-tips');
  await capture('climb-gps-tips');
});

test.describe('with the demo plans', () => {
  test.use({ hasDemoPlans: true });

  test('before the start', async ({ phone, page, capture, t }) => {
    const press = createPress(page);
    await phone.launch('/climb');
    await expect(page.getByText(t('climb.checks.map.missing'))).toBeVisible();
    await capture('climb-ready');
    await press(t('climb.ready.start'));
    await capture('climb-descent-time');
    await press(t('common.cancel'));
    await press(t('climb.ready.withoutPlan'));
    await capture('climb-descent-time-without-plan');
    await press(t('common.cancel'));
    await press(/km/);
    await capture('climb-picker');
    await press(t('common.close'));

    await phone.advanceTime(6 * HOUR_MS);
    await phone.setPhoneState({
      locationPermission: 'blocked',
      notificationPermission: 'denied',
      battery: { levelPercent: 24, isPowerSavingOn: true, isOptimizationOn: true },
    });
    await capture('climb-ready-problems');
    await page.getByText(t('climb.checks.battery.optimization')).scrollIntoViewIfNeeded();
    await capture('climb-ready-problems-end');
  });

  test('a day climb', async ({ phone, page, capture, t }) => {
    const press = createPress(page);
    await phone.launch('/climb');
    await expect(page.getByText(t('climb.checks.map.missing'))).toBeVisible();
    await phone.advanceTime(3 * HOUR_MS);
    await startClimb(phone, t);
    await capture('climb-waiting-for-gps');

    await phone.walk(20);
    await capture('climb-active');
    await phone.setPaceFactor(1.3);
    await phone.walk(200);
    await capture('climb-turn-back-time');
    await press(t('climb.summary.showDetails'));
    await capture('climb-expanded');
    await page.getByText(t('climb.details.escapeRoute')).scrollIntoViewIfNeeded();
    await capture('climb-expanded-end');
    await press(t('climb.details.changeRoute'));
    await capture('climb-change-route');
    await press(t('common.close'));
    await press(t('climb.summary.hideDetails'));

    await phone.leaveRoute();
    await phone.walk(3);
    await capture('climb-off-route');
    await phone.returnToRoute();
    await phone.walk(5);
    await press(t('climb.actions.pause'));
    await capture('climb-paused');
    await press(t('climb.actions.resume'));
    await phone.standStill(1);
    await phone.advanceTime(12 * MINUTE_MS);
    await expect(page.getByText(t('climb.status.gpsLost.title')).first()).toBeVisible();
    await capture('climb-gps-lost');

    await phone.walk(85);
    await capture('climb-turn-back-due');
    await press(t('climb.details.turnBack'));
    await expect(page.getByRole('button', { name: t('climb.status.undo') })).toBeVisible();
    await phone.walk(20);
    await capture('climb-turned-back');
    await press(t('climb.finish.label'));
    await capture('climb-finish');
    await press(t('climb.finish.keepClimbing'));

    await phone.walk(330);
    await capture('climb-arrived');
    await phone.driveAway();
    await phone.walk(3);
    await expect(page.getByText(t('climb.status.leftByVehicle.title'))).toBeVisible();
    await capture('climb-left-by-vehicle');
    await phone.advanceTime(6 * HOUR_MS);
    await expect(page.getByText(t('climb.overdue.report'))).toBeVisible();
    await capture('climb-overdue');
    await press(t('climb.overdue.update'));
    await capture('climb-update-descent');
  });

  test('a climb at night', async ({ phone, page, capture, t }) => {
    await phone.launch('/climb');
    await expect(page.getByText(t('climb.checks.map.missing'))).toBeVisible();
    await phone.advanceTime(13.5 * HOUR_MS);
    await startClimb(phone, t);
    await phone.walk(20);
    await capture('climb-night');
  });

  test('an overnight stop, offline', async ({ phone, page, capture, t }) => {
    await phone.launch('/climb');
    await expect(page.getByText(t('climb.checks.map.missing'))).toBeVisible();
    const stopSeq = await page.evaluate(async () => {
      const { plans } = window.runtime;
      for (const { id } of await plans.listPlans()) {
        const { route } = await plans.getPlan(id);
        const stop = route.routePoints.find(({ isOvernightStop }) => isOvernightStop);
        if (stop) return plans.activatePlan(id).then(() => stop.seq);
      }
    });
    await capture('climb-ready-two-days');
    await startClimb(phone, t);
    await phone.walk(30);
    await capture('climb-daylight-to-spare');
    await phone.walkToPoint(stopSeq);
    await capture('climb-overnight');
    await phone.setAirplaneMode(true);
    await createPress(page)(t('climb.summary.showDetails'));
    await capture('climb-overnight-expanded');
  });
});
