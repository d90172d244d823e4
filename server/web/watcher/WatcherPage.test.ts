import { h } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { describe, expect, it } from 'vitest';

import { buildClimbRoute } from '../../test/builders/buildClimbUpload';
import { buildWatchedClimb, buildWatchedPosition } from '../../test/builders/buildWatchedClimb';
import { getJapanTime } from '../../test/createTestClock';
import { createWording } from './createWording';
import { en } from './text/en';
import { ja } from './text/ja';
import { WatcherPage } from './WatcherPage';

const STAY = { since: getJapanTime('08:56'), name: '岳沢小屋', englishName: 'Dakesawa Hut' };
const TWO_DAYS = {
  overnightStay: STAY,
  isPaused: true,
  plannedDescentAt: getJapanTime('16:30', 1),
};
const ENDED = { endedAt: getJapanTime('15:40') };
const OFF = { sharingOffAt: getJapanTime('09:00') };
const ARRIVED = { arrivedAt: getJapanTime('15:30') };
const OFF_ROUTE = { position: buildWatchedPosition({ isOffRoute: true }) };
const LATE = { plannedDescentAt: getJapanTime('08:30') };

function renderPage(
  overrides,
  time,
  { language = 'en', dayOffset = 0, disconnectedAt = null } = {},
) {
  const wording = createWording({ en, ja }[language], Date.parse(getJapanTime(time, dayOffset)));
  const climb = overrides && buildWatchedClimb(overrides);
  const html = renderToString(h(WatcherPage, { climb, wording, disconnectedAt }));
  return {
    html,
    status: /data-status="(\w+)"/.exec(html)[1],
    headline: /<h1.*?>(.*?)</.exec(html)[1],
    text: html.replace(/<.*?>/g, ' ').replace(/\s+/g, ' '),
  };
}

function buildRouteWithPoint(pointIndex, changes) {
  const points = buildClimbRoute().points;
  return buildClimbRoute({
    points: points.with(pointIndex, { ...points[pointIndex], ...changes }),
  });
}

describe.each([
  [
    'nothing',
    null,
    '09:00',
    'No climb is being shared right now',
    '現在、共有中の登山はありません',
  ],
  ['descended', ENDED, '17:00', 'Aki is safely down', 'Akiさんは無事に下山しました'],
  ['sharingOff', OFF, '09:10', 'Aki turned sharing off', 'Akiさんは共有をオフにしました'],
  ['arrived', ARRIVED, '18:00', 'Reached the end of the route, not yet confirmed', '終点に到着'],
  ['overdue', {}, '19:40', 'Aki has not reported being down', '下山の連絡がありません'],
  ['runningLate', LATE, '09:00', 'Aki is running late', '予定より遅れています'],
  ['waiting', { position: null }, '09:00', 'Waiting for a first position', '位置を待っています'],
  ['overnight', TWO_DAYS, '21:00', 'Aki is staying at Dakesawa Hut', '岳沢小屋に宿泊中'],
  ['paused', { isPaused: true }, '11:00', 'Aki paused the climb above Dakesawa Hut', '一時停止中'],
  ['stale', {}, '11:06', 'Aki was last seen above Dakesawa Hut', '最後の位置は岳沢小屋の上'],
  ['offRoute', OFF_ROUTE, '09:00', 'Aki is away from the planned route', 'ルートから離れて'],
  ['live', {}, '08:58', 'Aki is heading for Mae-Hotakadake', '前穂高岳へ向かっています'],
])('the status %s', (status, overrides, time, englishHeadline, japaneseHeadline) => {
  it('reads in English', () => {
    expect(renderPage(overrides, time)).toMatchObject({ status, headline: englishHeadline });
  });

  it('reads in Japanese', () => {
    expect(renderPage(overrides, time, { language: 'ja' }).headline).toContain(japaneseHeadline);
  });

  it('renders a climb without a route, a descent time or readings', () => {
    const position = { lat: 36, lon: 137, at: getJapanTime('08:56') };
    const bareClimb = { route: null, plannedDescentAt: null, partySize: null, position };

    const { text } = renderPage(overrides && { ...bareClimb, ...overrides }, time);

    expect(text).not.toMatch(/undefined|null|NaN|Invalid/);
  });
});

describe('the order of statuses', () => {
  it.each([
    ['descended', 'sharing off', { ...ENDED, ...OFF }, '19:00'],
    ['sharingOff', 'overdue', OFF, '19:00'],
    ['overdue', 'waiting', { position: null }, '16:31'],
    ['overdue', 'paused', { isPaused: true }, '16:31'],
    ['overdue', 'an overnight stay', { overnightStay: STAY }, '16:31'],
    ['runningLate', 'off route', { ...LATE, ...OFF_ROUTE }, '09:00'],
    ['waiting', 'paused', { position: null, isPaused: true }, '09:00'],
    ['stale', 'off route', OFF_ROUTE, '09:27'],
  ])('puts %s before %s', (expectedStatus, _, overrides, time) => {
    expect(renderPage(overrides, time).status).toBe(expectedStatus);
  });

  it('turns from live to stale, and from late to overdue, after exactly 30 minutes', () => {
    const getStatuses = (overrides) =>
      ['09:26', '09:27'].map((time) => renderPage(overrides, time).status);

    expect(getStatuses({})).toEqual(['live', 'stale']);
    expect(getStatuses(LATE)).toEqual(['runningLate', 'overdue']);
  });

  it.each(['summit', 'hut'])('does not let arrival at a %s replace overdue', (kind) => {
    const route = buildRouteWithPoint(3, { kind });

    expect(renderPage({ ...ARRIVED, route }, '19:00').status).toBe('overdue');
  });

  it('lets an overnight stay explain the silence until 08:00', () => {
    const pages = ['07:59', '08:00'].map((time) => renderPage(TWO_DAYS, time, { dayOffset: 1 }));

    expect(pages.map(({ status }) => status)).toEqual(['overnight', 'stale']);
    expect(pages[1].text).toContain('probably resumed after the night');
  });
});

describe('the page', () => {
  it.each([ENDED, OFF, ARRIVED, TWO_DAYS, { isPaused: true }, {}])(
    'marks a position older than 30 minutes as stale in any status (case %#)',
    (overrides) => {
      expect(renderPage(overrides, '09:26').text).not.toContain('Stale');
      expect(renderPage(overrides, '17:00').text).toContain('08:56, 8 h 4 min ago Stale');
    },
  );

  it.each([
    ['11:06', 'should now be between Dakesawa Hut and Mae-Hotakadake. This is an estimate.'],
    ['12:00', 'should now be between Mae-Hotakadake and Karasawa Trailhead.'],
    ['16:00', 'should have reached Karasawa Trailhead at about 15:33. This is an estimate.'],
  ])('estimates at %s where a silent climber is', (time, expectedText) => {
    expect(renderPage({}, time).text).toContain(expectedText);
  });

  it('estimates nothing from a position that was off the route', () => {
    expect(renderPage(OFF_ROUTE, '11:06').text).not.toContain('This is an estimate');
  });

  it("ends the ETA and the estimate at the day's overnight stop", () => {
    const { text } = renderPage(
      { route: buildRouteWithPoint(2, { isOvernightStop: true }) },
      '13:00',
    );

    expect(text).toContain('Expected at stop 11:24');
    expect(text).toContain('should have reached Mae-Hotakadake');
  });

  it('gives an overdue watcher the details for the police and a 110 button', () => {
    const { html, text } = renderPage({}, '19:40');

    expect(html).toContain('href="tel:110"');
    expect(text).toContain('Planned descent 16:30, 3 h 10 min ago');
    expect(text).toContain('Last position 36.27735, 137.65180 When 1 Aug 08:56 · 2,365 m');
    expect(text).toContain('Where above Dakesawa Hut (岳沢小屋)');
    expect(text).toContain(
      'Party 2 people Equipment Helmet Escape route Back down from the hut Notification Filed, no. 2710-0412',
    );
  });

  it('gives the ETA of a climber who is running late', () => {
    expect(renderPage(LATE, '09:00').text).toContain('should end at about 15:33');
  });

  it('lists passed and expected times, and drops the expected ones once down', () => {
    expect(renderPage({}, '09:00').text).toMatch(/Passed 08:18 Dakesawa Hut .* Expected 11:24 Mae/);
    expect(renderPage(ENDED, '17:00').text).not.toContain('11:24');
  });

  it('merges the legs around an unnamed point', () => {
    const route = buildRouteWithPoint(2, { name: null, englishName: null });

    const { text, headline } = renderPage({ route }, '09:00');

    expect(headline).toBe('Aki is heading for Karasawa Trailhead');
    expect(text).toContain('Dakesawa Hut 2,170 m 6:20 · 3.3 km · ↓570 m Expected 15:33 Karasawa');
  });

  it("dates a time that is not today's", () => {
    expect(renderPage({}, '06:00', { dayOffset: 1 }).text).toContain('Position from 1 Aug 08:56');
  });

  it.each([
    [{ hasTurnedBack: true }, 'Aki has turned back.'],
    [{ hasChangedRoute: true }, 'Aki has changed route.'],
    [{ originalDescentAt: getJapanTime('15:00') }, 'Planned descent changed from 15:00 to 16:30.'],
    [{ position: buildWatchedPosition({ batteryPercent: 8 }) }, 'The battery was at 8%'],
  ])('notes a change that the watcher should know (case %#)', (overrides, expectedText) => {
    expect(renderPage(overrides, '09:00').text).toContain(expectedText);
  });

  it('does not claim to be live without its own connection', () => {
    const { text } = renderPage({}, '09:00', { disconnectedAt: Date.parse(getJapanTime('08:57')) });

    expect(text).toMatch(/Reconnecting .* not the climber's\. Anything since 08:57/);
    expect(text).not.toContain('Live');
  });
});
