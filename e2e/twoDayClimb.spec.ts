import { HOUR_MS } from '../src/domain/time/instant';
import { getNextJapanTimeOfDay } from '../src/domain/time/japanTime';
import { buildTwoDayRoute } from '../test/builders/buildRoute';
import { createActivePlan, finishClimb, startClimb } from './support/climb';
import { expect, test } from './support/test';

test('a two-day plan is walked in airplane mode, with a restart on day two', async ({
  phone,
  page,
}) => {
  const findBanner = (title) => page.getByRole('alert').filter({ hasText: title }).first();
  await phone.launch('/climb');
  await phone.setAirplaneMode(true);
  await createActivePlan(phone, { title: 'Night at the hut', route: buildTwoDayRoute() });
  await expect(page.getByText(/^Overnight stop by 06:0\d$/)).toBeVisible();
  phone.serverRequests.length = 0;
  await startClimb(phone);

  await phone.setPaceFactor(1);
  await phone.walkToPoint(1);
  await expect(findBanner('Staying at Hut')).toBeVisible();

  await phone.advanceTimeTo(getNextJapanTimeOfDay(await phone.getTime(), 5 * HOUR_MS));
  await phone.walk(15);
  await phone.relaunch();

  // Day two has 115 standard minutes. The night counts towards neither the clock nor the pace.
  await expect(page.getByText(/^Finish 0(6:[45]|7:0)\d, or as late as/)).toBeVisible();
  await expect(page.getByText(/of daylight to spare$/)).toBeVisible();
  await expect(page.getByText(/^1:[01]\d$/)).toBeVisible();

  await phone.walkToPoint(4);
  await expect(findBanner('You have reached Trailhead')).toBeVisible();
  await finishClimb(phone);

  await expect(page).toHaveURL(/\/record\/edit\//);
  expect((await phone.getNotifications()).map(({ title }) => title)).toEqual([
    'Staying at Hut',
    'Climb resumed',
    'You have reached Trailhead',
  ]);
  expect(phone.serverRequests).toEqual([]);
});
