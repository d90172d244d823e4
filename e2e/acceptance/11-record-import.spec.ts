import { getPathLengthM } from '../../src/domain/geo/pathDistance';
import { findNearestProjection } from '../../src/domain/geo/pathProjection';
import { expect, test } from '../support/test';

const getLastPathSegment = (url: string) => url.split('/').at(-1);

test('"Download route" makes a plan from the track of a public record', async ({
  page,
  phone,
  server,
}) => {
  await phone.launch('/records');
  await page.getByRole('radio', { name: 'Public' }).click();
  await page.getByRole('searchbox').fill('Chogatake');
  await page.getByRole('button', { name: /^Dawn on Chogatake/ }).click();
  await page.waitForURL('**/record/*');
  const { track } = await server.request('GET', `/records/${getLastPathSegment(page.url())}`);

  await page.getByRole('button', { name: 'Download route' }).click();
  await expect(page.getByRole('button', { name: 'Download map' })).toBeVisible();
  await page.getByRole('button', { name: 'Open plan without the map' }).click();

  await page.waitForURL('**/plan/*');
  const plan = await page.evaluate(
    (id) => window.runtime.plans.getPlan(id),
    getLastPathSegment(page.url()),
  );
  expect(plan).toMatchObject({ source: 'record', title: 'Dawn on Chogatake' });
  const offsetsM = track.map(
    (point) => findNearestProjection(plan.route.path, point).crossTrackDistanceM,
  );
  expect(Math.max(...offsetsM)).toBeLessThan(20);
  expect(getPathLengthM(plan.route.path) / getPathLengthM(track)).toBeCloseTo(1, 1);
  await phone.launch('/plans');
  await expect(page.getByText('Dawn on Chogatake')).toBeVisible();
});
