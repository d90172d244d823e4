import { MINUTE_MS } from '../../src/domain/time/instant';
import { buildRoute } from '../../test/builders/buildRoute';
import { createActivePlan, startClimb } from '../support/climb';
import { expect, test } from '../support/test';

const clockFormat = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: 'Asia/Tokyo',
});

test('a 60 min leg walked in 90 min puts the next 40 min leg 60 min ahead', async ({
  phone,
  page,
}) => {
  const route = buildRoute();
  const [trailhead, hut] = route.routePoints;
  await phone.launch('/climb');
  await createActivePlan(phone, { title: 'Two legs', route });
  await expect(page.getByText('Two legs')).toBeVisible();
  await startClimb(phone);

  const startAt = await phone.getTime();
  await phone.emitFixes(
    Array.from({ length: 19 }, (_, index) => ({
      lat: trailhead.lat + ((hut.lat - trailhead.lat) * index) / 18,
      lon: trailhead.lon,
      at: startAt + index * 5 * MINUTE_MS,
    })),
  );

  await expect(page.getByText('×1.50')).toBeVisible();
  await expect(page.getByText('in 1 h', { exact: true })).toBeVisible();
  await expect(async () => {
    const eta = clockFormat.format((await phone.getTime()) + 60 * MINUTE_MS);
    await expect(page.getByText(eta).last()).toBeVisible({ timeout: 1000 });
  }).toPass();
});
