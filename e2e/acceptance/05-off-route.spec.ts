import { buildCoordinate, buildRoute } from '../../test/builders/buildRoute';
import { createActivePlan, startClimb } from '../support/climb';
import { expect, test } from '../support/test';
import { expectOneWatchEpisode } from '../support/watch';

test('3 fixes 150 m off the route raise one notification and one watch vibration', async ({
  phone,
  page,
}) => {
  const offRouteFix = buildCoordinate(150, 100);
  const listTitles = async () => (await phone.getNotifications()).map(({ title }) => title);
  await phone.launch('/climb');
  await createActivePlan(phone, { title: 'Straight north', route: buildRoute() });
  await expect(page.getByText('Straight north')).toBeVisible();
  await startClimb(phone);

  for (const fix of [buildCoordinate(0, 100), offRouteFix, offRouteFix])
    await phone.emitFixes([fix]);
  expect(await listTitles()).toEqual([]);

  await phone.emitFixes([offRouteFix]);
  await expect(page.getByRole('alert').filter({ hasText: '150 m away' }).first()).toBeVisible();
  expect(await listTitles()).toEqual(['Off route']);
  await expectOneWatchEpisode(page);

  await phone.emitFixes([offRouteFix, offRouteFix, offRouteFix]);
  expect(await listTitles()).toEqual(['Off route']);
});
