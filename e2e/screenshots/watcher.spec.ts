import { randomUUID } from 'node:crypto';

import { getElement } from '../../src/domain/geo/getElement';
import { formatIsoInstant, HOUR_MS, MINUTE_MS } from '../../src/domain/time/instant';
import { createApiClimber } from '../support/apiClimber';
import { expect, test as base } from './test';

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

const test = base.extend<{
  language: 'en' | 'ja';
  /** Waits for `status`, then captures the whole page at the project's size and on a desktop. */
  captureStatus(status: string, name?: string): Promise<void>;
}>({
  language: ({ locale }, use) => use(locale?.startsWith('ja') ? 'ja' : 'en'),
  captureStatus: ({ page, viewport, capture }, use) =>
    use(async (status, name = status) => {
      await expect(page.locator('main')).toHaveAttribute('data-status', status);
      await capture(`watcher-${name}`, { fullPage: true });
      if (viewport?.width !== 390) return;
      await page.setViewportSize(DESKTOP_VIEWPORT);
      await capture(`watcher-${name}-desktop`);
      await page.setViewportSize(viewport);
    }),
});

test('a day trip', async ({ page, server, language, captureStatus }) => {
  const climber = await createApiClimber(server, { language });
  const { startAt, plannedDescentAt } = climber;
  await page.goto(climber.shareUrl);
  await captureStatus('nothing');

  await climber.uploadClimb();
  await captureStatus('waiting');

  await climber.walkUntil(startAt + HOUR_MS);
  await climber.walkUntil(startAt + 1.6 * HOUR_MS, { track: undefined });
  await climber.walkUntil(startAt + 3.2 * HOUR_MS);
  await server.advanceTimeTo(startAt + 3.2 * HOUR_MS + 2.5 * MINUTE_MS);
  await captureStatus('live');

  await page.context().setOffline(true);
  await captureStatus('live', 'disconnected');
  await page.context().setOffline(false);

  const offRouteAt = startAt + 3.4 * HOUR_MS;
  await climber.walkUntil(offRouteAt, {
    lat: climber.getFix(offRouteAt).lat - 0.003,
    isOffRoute: true,
  });
  await captureStatus('offRoute');

  await climber.walkUntil(startAt + 3.6 * HOUR_MS);
  await climber.uploadClimb({ state: 'paused' });
  await captureStatus('paused');

  await climber.uploadClimb();
  await server.advanceTimeTo(startAt + 5 * HOUR_MS);
  await captureStatus('stale');

  await server.advanceTimeTo(plannedDescentAt + 3 * HOUR_MS);
  await captureStatus('overdue');

  await climber.setSharing(false);
  await page.locator('main[data-status=sharingOff] summary').click();
  await captureStatus('sharingOff');
});

test('a late descent', async ({ page, server, language, captureStatus }) => {
  const climber = await createApiClimber(server, { language });
  const { finishAt } = getElement(climber.stages, 0);
  await climber.uploadClimb({ plannedDescentAt: formatIsoInstant(finishAt - 2 * HOUR_MS) });
  const changes = { plannedDescentAt: formatIsoInstant(finishAt - HOUR_MS), hasTurnedBack: true };
  await climber.uploadClimb(changes);
  await climber.walkUntil(finishAt - 40 * MINUTE_MS, { batteryPercent: 9 });
  await page.goto(climber.shareUrl);
  await captureStatus('runningLate');

  await climber.walkUntil(finishAt);
  await climber.uploadClimb({ ...changes, arrivedAt: formatIsoInstant(finishAt) });
  await server.advanceTimeTo(finishAt + HOUR_MS);
  await captureStatus('arrived');

  await climber.uploadClimb({ state: 'finished', endedAt: formatIsoInstant(finishAt) });
  await captureStatus('descended');
});

test('two days', async ({ page, server, language, captureStatus }) => {
  const climber = await createApiClimber(server, { language, planKey: 'two-day' });
  const { finishAt, lastSeq } = getElement(climber.stages, 0);
  const { name, englishName } = getElement(climber.climbRoute.points, lastSeq);
  const overnightStay = { since: formatIsoInstant(finishAt), name, englishName };
  await climber.uploadClimb({ state: 'paused', overnightStay });
  await climber.walkUntil(finishAt);
  await server.advanceTimeTo(finishAt + 7 * HOUR_MS);
  await page.goto(climber.shareUrl);
  await captureStatus('overnight');

  await climber.uploadClimb();
  const secondStartAt = getElement(climber.stages, 1).startAt;
  await climber.walkUntil(secondStartAt, { track: [] });
  await climber.walkUntil(secondStartAt + 2 * HOUR_MS);
  await captureStatus('live', 'second-day');
});

test('a filed plan with no position', async ({ page, server, language, captureStatus }) => {
  const climber = await createApiClimber(server, { language });
  const planPath = `/plans/${randomUUID()}`;
  await climber.request('PUT', planPath, {
    ...climber.details,
    startAt: formatIsoInstant(climber.startAt),
    editedAt: formatIsoInstant(climber.startAt),
    members: [{ name: 'Aki', age: 34, emergencyContact: 'family@example.com' }],
    leaderPhone: '',
    leaderAddress: '',
    source: 'manual',
    route: climber.route,
    itinerary: {
      route: climber.climbRoute,
      plannedTimes: climber.arrivalTimes.map(formatIsoInstant),
    },
  });
  await climber.request('PUT', '/notice-account', {
    email: 'aki@example.com',
    password: 'password',
  });
  await climber.request('POST', `${planPath}/notice`);
  await page.goto(climber.shareUrl);
  await captureStatus('waiting', 'plan');

  await server.advanceTimeTo(climber.plannedDescentAt + HOUR_MS);
  await captureStatus('overdue', 'plan-overdue');
});

test('a long name and no route', async ({ page, server, language, captureStatus }) => {
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff・勅使河原三郎左衛門';
  const climber = await createApiClimber(server, { language, displayName });
  await climber.uploadClimb({ route: null, title: '' });
  await climber.walkUntil(climber.startAt + HOUR_MS, { progress: undefined, elevationM: null });
  await page.goto(climber.shareUrl);
  await captureStatus('live', 'no-route');
});
