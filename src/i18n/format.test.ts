import { createApiError } from '../../test/fakes/createFakeApi';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/instant';
import { formatError } from './formatError';
import { formatPlaceName, formatRoutePointName, formatSecondaryPlaceName } from './formatName';
import { formatBytes, formatDistance, formatElevation, formatTotals } from './formatQuantity';
import {
  formatAge,
  formatClockTime,
  formatDateRange,
  formatDateTime,
  formatDay,
  formatDuration,
  formatHoursMinutes,
  formatTimeFromNow,
} from './formatTime';
import { i18n } from './i18n';

/** 05:30 on Saturday 9 October in Japan. */
const NOW = Date.parse('2027-10-08T20:30:00Z');
const SUMMIT = { name: '前穂高岳', englishName: 'Mae-Hotakadake', reading: 'まえほたかだけ' };

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['05:30', () => formatClockTime(NOW)],
  ['Sat 9 Oct, 05:30', () => formatDateTime(NOW)],
  ['Yesterday', () => formatDay(NOW - 6 * HOUR_MS, NOW)],
  ['Fri 9 Oct 2026', () => formatDay(NOW - 365 * DAY_MS, NOW)],
  ['Tomorrow, 00:30', () => formatTimeFromNow(NOW + 19 * HOUR_MS, NOW)],
  ['Today, 05:30 – 16:30', () => formatDateRange(NOW, NOW + 11 * HOUR_MS, NOW)],
  ['Today – Mon 11 Oct', () => formatDateRange(NOW, NOW + 2 * DAY_MS, NOW)],
  ['2:00', () => formatHoursMinutes(119.6)],
  ['1 h 51 min', () => formatDuration(111)],
  ['just now', () => formatAge(NOW + MINUTE_MS, NOW)],
  ['3 h ago', () => formatAge(NOW - 3.9 * HOUR_MS, NOW)],
  ['1 day ago', () => formatAge(NOW - DAY_MS, NOW)],
  ['1.0 km', () => formatDistance(999.6)],
  ['0 m', () => formatElevation(-0.2)],
  ['1.0 GB', () => formatBytes(999.7e6)],
  ['11.4 km · ↑1,585 m · 9:09', () => formatTotals(11_420, 1585, 549)],
  ['Mae-Hotakadake', () => formatPlaceName(SUMMIT)],
  ['前穂高岳', () => formatSecondaryPlaceName(SUMMIT)],
  ['2,170 m point', () => formatRoutePointName({ seq: 2, name: null, elevationM: 2170 })],
])('formats "%s" in English', (expectedText, formatText) => {
  expect(formatText()).toBe(expectedText);
});

it.each([
  ['10月9日(土) 05:30', () => formatDateTime(NOW)],
  ['1時間51分', () => formatDuration(111)],
  ['2日前', () => formatAge(NOW - 2 * DAY_MS, NOW)],
  ['前穂高岳', () => formatPlaceName(SUMMIT)],
])('formats "%s" in Japanese', async (expectedText, formatText) => {
  await i18n.changeLanguage('ja');

  expect(formatText()).toBe(expectedText);
});

it("recognises any provider's outage by the suffix of its code", () => {
  expect(formatError(createApiError(503, 'weather_unavailable'))).toMatch(/isn't responding/);
});

it('never shows the technical message of an unexpected error', () => {
  expect(formatError(new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
});
