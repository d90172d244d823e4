import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../src/domain/time/instant';
import { createApiClimber } from './support/apiClimber';
import { expect, test } from './support/test';

function getHeadline(page: Page) {
  return page.getByRole('heading', { level: 1 });
}

test('a watcher follows a climb from an idle link to the descent', async ({ page, server }) => {
  const requestedOrigins = new Set<string>();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  const climber = await createApiClimber(server, { displayName: '<b>Aki</b>' });
  await page.goto(climber.shareUrl);
  await expect(getHeadline(page)).toHaveText('No climb is being shared right now');

  await climber.uploadClimb();
  await expect(getHeadline(page)).toHaveText('Waiting for a first position');

  await climber.walkUntil(climber.startAt + 3 * HOUR_MS);
  await expect(getHeadline(page)).toContainText('<b>Aki</b> is heading for');
  await expect(page.locator('.position')).toBeVisible();
  await expect(page.getByText('Demo terrain, not for navigation')).toBeVisible();

  await page.getByRole('button', { name: 'Copy coordinates' }).click();
  await expect(page.getByRole('button', { name: 'Copied' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^36\.\d+, 137\.\d+$/);

  await server.advanceTimeTo(climber.startAt + 4 * HOUR_MS);
  await expect(page.getByText('This is an estimate.')).toBeVisible();
  await expect(page.locator('.position.is-stale')).toBeVisible();

  await server.advanceTimeTo(climber.plannedDescentAt + HOUR_MS);
  await expect(page.getByRole('link', { name: 'Call 110' })).toHaveAttribute('href', 'tel:110');
  await page.getByRole('button', { name: 'Copy details' }).click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('Party: 2 people');

  const endedAt = new Date(climber.plannedDescentAt).toISOString();
  await climber.uploadClimb({ state: 'finished', endedAt });
  await expect(getHeadline(page)).toHaveText('<b>Aki</b> is safely down');
  expect([...requestedOrigins]).toEqual([server.url]);
});

test('a watcher who loses the connection is told so, and catches up', async ({ page, server }) => {
  const climber = await createApiClimber(server);
  await climber.uploadClimb();
  await climber.walkUntil(climber.startAt + HOUR_MS);
  await page.clock.install({ time: '2001-01-01T00:00:00Z' });
  await page.goto(climber.shareUrl);
  await expect(page.getByText('Position from 06:00, just now')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByRole('alert')).toContainText("your connection, not the climber's");
  await page.clock.fastForward(10.5 * MINUTE_MS);
  await expect(page.getByText('Position from 06:00, 10 min ago')).toBeVisible();
  await expect(page.getByText('Live', { exact: true })).toBeHidden();

  await climber.walkUntil(climber.startAt + 70 * MINUTE_MS);
  await page.context().setOffline(false);
  await expect(page.getByText('Position from 06:10, just now')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('the page keeps retrying while the server answers with errors', async ({ page, server }) => {
  const climber = await createApiClimber(server);
  await page.route('**/events', (route) => route.fulfill({ status: 502 }));
  await page.goto(climber.shareUrl);
  await expect(page.getByRole('alert')).toBeVisible();

  await climber.uploadClimb();
  await page.unroute('**/events');

  await expect(getHeadline(page)).toHaveText('Waiting for a first position');
});

test('resetting the link clears a page that is open on it', async ({ page, server }) => {
  const climber = await createApiClimber(server);
  await climber.uploadClimb();
  await climber.walkUntil(climber.startAt + HOUR_MS);
  await page.goto(climber.shareUrl);
  await expect(page.locator('.position')).toBeVisible();

  const { shareUrl } = await climber.request('POST', '/account/sharing/reset-link');

  await expect(getHeadline(page)).toHaveText('No climb is being shared right now');
  await expect(page.locator('.position')).toBeHidden();
  await page.goto(shareUrl);
  await expect(getHeadline(page)).toContainText('Aki is heading for');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false, locale: 'ja-JP' });

  test('the status and the details for the police read', async ({ page, server }) => {
    const climber = await createApiClimber(server, { language: 'ja' });
    await climber.uploadClimb();
    await climber.walkUntil(climber.startAt + HOUR_MS);
    await server.advanceTimeTo(climber.plannedDescentAt + HOUR_MS);

    await page.goto(climber.shareUrl);

    await expect(getHeadline(page)).toHaveText('亜希さんから下山の連絡がありません');
    await expect(page.getByRole('link', { name: '110番に電話' })).toBeVisible();
    await expect(page.getByRole('button')).toHaveCount(0);
  });
});
