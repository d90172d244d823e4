import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import { buildClimbRoute } from '../../../test/builders/buildClimbUpload';
import { createClimber, startSharedClimb } from '../../../test/createClimber';
import { getJapanTime } from '../../../test/createTestClock';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { LivePosition } from '../live/livePosition.entity';
import { deleteExpiredShares } from './shareExpiry';
import { shareSnapshotSchema } from './shareSchemas';

const server = await setUpTestServer();
const MARKUP = '"><script>alert(1)</script>';

function finishClimb(climber, clockTime) {
  return climber.uploadClimb({ state: 'finished', endedAt: getJapanTime(clockTime) });
}

beforeEach(() => server.clock.setJapanTime('12:00'));

describe('GET /share/{token}', () => {
  it('answers JSON that matches its schema and names no id or address', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition();

    const { body, text } = await climber.requestShare();

    expect(shareSnapshotSchema.parse(body)).toEqual(body);
    expect(text).not.toMatch(new RegExp([climber.id, climber.climbId, climber.email].join('|')));
  });

  it('renders the status in the HTML', async () => {
    const climber = await startSharedClimb(server);
    await climber.sendPosition({ at: getJapanTime('11:58') });

    const { text } = await server.http.get(climber.sharePath).accept('html').query('lang=en');

    expect(text).toContain('>Aki is on the move</h1>');
    expect(text).toContain('Position from 11:58, 2 min ago');
  });

  it.each([
    ['ja-JP,en;q=0.8', '', 'ja'],
    ['en-GB,ja;q=0.8', '', 'en'],
    ['fr', '', 'en'],
    ['en', 'lang=ja', 'ja'],
    ['ja', 'lang=xx', 'ja'],
  ])('with Accept-Language %s and the query "%s" is in %s', async (header, query, language) => {
    const response = await server.http.get('/share/x').set('Accept-Language', header).query(query);

    expect(response.text).toContain(`<html lang="${language}">`);
  });

  it('answers idle, expired, unknown and malformed links identically', async () => {
    const idle = await createClimber(server);
    const expired = await startSharedClimb(server);
    await finishClimb(expired, '11:00');
    server.clock.setJapanTime('11:00', 1);
    const paths = [idle.sharePath, expired.sharePath, '/share/unknown', '/share/%00%E5%B1%B1'];

    const pages = await Promise.all(paths.map((path) => server.http.get(path).query('lang=en')));
    const documents = await Promise.all(paths.map((path) => server.http.get(path).accept('json')));

    expect(new Set(pages.map(({ status, text }) => status + text)).size).toBe(1);
    expect(pages[0].text).toContain('No climb is being shared right now');
    expect(new Set(documents.map(({ status, text }) => status + text)).size).toBe(1);
    expect(documents[0].status).toBe(404);
  });

  it('keeps markup in a name, a title, a place and the equipment as text', async () => {
    const climber = await createClimber(server, { displayName: MARKUP });
    const points = buildClimbRoute().points.map((point) => ({ ...point, name: MARKUP }));
    await climber.uploadClimb({ title: MARKUP, gear: MARKUP, route: buildClimbRoute({ points }) });

    const { text } = await server.http.get(climber.sharePath).query('lang=ja');

    expect(text).toContain('&lt;script>alert(1)');
    expect(text).not.toContain('<script>alert');
  });

  it.each(['html', 'json'])('keeps its %s out of caches, indexes and referrers', async (type) => {
    const climber = await startSharedClimb(server);

    const { headers } = await server.http.get(climber.sharePath).accept(type);

    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': expect.stringContaining('noindex'),
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
    expect(headers['content-security-policy']).not.toContain('unsafe');
  });

  it('has a token of at least 128 bits', async () => {
    const climber = await startSharedClimb(server);
    const token = climber.sharePath.split('/').at(-1);

    expect(Buffer.from(token, 'base64url').length).toBeGreaterThanOrEqual(16);
  });

  it('logs the route template without the token', async () => {
    const climber = await startSharedClimb(server);
    const token = climber.sharePath.split('/').at(-1);

    await climber.requestShare();

    await expect.poll(() => server.logLines.join()).toContain('/share/{token}');
    expect(server.logLines.join()).not.toContain(token);
  });

  it('is under 75 kB gzipped with its assets, for a long route and track', async () => {
    const climber = await createClimber(server);
    const path = Array.from({ length: 2000 }, (_, index) => ({
      lat: 36.25 + index / 7e4,
      lon: 137.65 + Math.sin(index) / 1e3,
      elevationM: 2000 + 900 * Math.sin(index / 300),
      distanceM: index * Math.PI,
    }));
    const startMs = Date.parse(getJapanTime('05:00'));
    const track = path.map((point, index) => ({
      ...point,
      at: new Date(startMs + index * 10_000),
    }));
    await climber.uploadClimb({ route: buildClimbRoute({ path }) });
    await climber.sendPosition({ track }).expect(200);

    const { text: html } = await server.http.get(climber.sharePath).query('lang=ja');
    const assetPaths = html.match(/\/assets\/[\w.]+/g);
    const assets = await Promise.all(
      assetPaths.map(async (assetPath) => (await fetch(server.url + assetPath)).text()),
    );

    expect(assets.join()).toContain('leaflet');
    const sizes = [html, ...assets].map((text) => gzipSync(text).length);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(75_000);
  });

  it('gives the first descent time once it has changed', async () => {
    const climber = await startSharedClimb(server);
    expect((await climber.getWatchedClimb()).originalDescentAt).toBeNull();

    await climber.uploadClimb({ plannedDescentAt: getJapanTime('18:00') });

    expect(await climber.getWatchedClimb()).toMatchObject({
      originalDescentAt: getJapanTime('16:30'),
      plannedDescentAt: getJapanTime('18:00'),
    });
  });

  it('moves to the new link on a reset', async () => {
    const climber = await startSharedClimb(server);

    const { body } = await climber.http.post('/account/sharing/reset-link');

    expect(await climber.getWatchedClimb()).toBeNull();
    await server.http.get(new URL(body.shareUrl).pathname).accept('json').expect(200);
  });
});

describe('expiry', () => {
  async function getVisibilityAround(climber, clockTime, dayOffset) {
    server.clock.setJapanTime(clockTime, dayOffset);
    const isVisibleAfter = (await climber.getWatchedClimb()) !== null;
    server.clock.advanceTime(-1);
    return [(await climber.getWatchedClimb()) !== null, isVisibleAfter];
  }

  it('comes 24 hours after the climb ends', async () => {
    const climber = await startSharedClimb(server);
    await finishClimb(climber, '11:00');

    expect(await getVisibilityAround(climber, '11:00', 1)).toEqual([true, false]);
  });

  it.each([
    ['planned descent', '12:00', '16:30'],
    ['last position', '19:00', '19:00'],
  ])('of an unfinished climb comes 30 days after a later %s', async (_, positionTime, expected) => {
    const climber = await startSharedClimb(server);
    server.clock.setJapanTime(positionTime);
    await climber.sendPosition();

    expect(await getVisibilityAround(climber, expected, 30)).toEqual([true, false]);
  });

  it('deletes the positions of expired climbs only', async () => {
    const climbers = [await startSharedClimb(server), await startSharedClimb(server)];
    for (const climber of climbers) await climber.sendPosition();
    await finishClimb(climbers[0], '12:00');
    server.clock.setJapanTime('12:00', 1);

    await deleteExpiredShares(server.context);

    const counts = climbers.map(({ climbId }) =>
      server.dataSource.manager.countBy(LivePosition, { climbId }),
    );
    expect(await Promise.all(counts)).toEqual([0, 1]);
  });
});

describe('a user with several climbs', () => {
  const SECOND_CLIMB = { title: 'Second', startedAt: getJapanTime('10:00') };

  it('shows the current climb when an abandoned one is finished later', async () => {
    const climber = await startSharedClimb(server);
    await climber.uploadClimb(SECOND_CLIMB, randomUUID());

    await climber.http.post(`/climbs/${climber.climbId}/finish`).expect(200);

    expect(await climber.getWatchedClimb()).toMatchObject({ title: 'Second', endedAt: null });
  });

  it('does not return to an abandoned climb when the later one expires', async () => {
    const climber = await startSharedClimb(server);
    const endedAt = getJapanTime('11:00');
    await climber.uploadClimb({ ...SECOND_CLIMB, state: 'finished', endedAt }, randomUUID());
    expect((await climber.getWatchedClimb()).title).toBe('Second');

    server.clock.setJapanTime('12:00', 1);
    await deleteExpiredShares(server.context);

    expect(await climber.getWatchedClimb()).toBeNull();
  });
});
