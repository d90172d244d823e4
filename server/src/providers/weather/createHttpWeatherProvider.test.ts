import { expect, it } from 'vitest';

import { setUpMockPartner } from '../../../test/setUpMockPartner';
import { createHttpWeatherProvider } from './createHttpWeatherProvider';
import { createWeatherProvider } from './createWeatherProvider';

const LOCATION = { name: '槍ヶ岳 & 肩', lat: 36.342, lon: 137.6476, elevationM: 3180 };
const DAY = { date: '2026-08-01', wind: 6, tempC: 8.5, weather: 'clear', climbIndex: 'A' };
const CREDENTIALS = { email: 'climber@example.com', password: 'secret' };
const UNAVAILABLE = { status: 503, code: 'weather_unavailable' };

const partner = await setUpMockPartner();
const settings = { baseUrl: partner.baseUrl, apiKey: 'key', timeoutMs: 5000 };
const provider = createHttpWeatherProvider(settings);

it('requests a forecast by name, position and elevation, with the API key', async () => {
  partner.respondWith(200, { source: 'Provider', days: [DAY] });

  expect(await provider.getForecast(LOCATION)).toEqual({ source: 'Provider', days: [DAY] });
  expect(partner.requests[0]).toMatchObject({
    path: '/v1/forecast',
    query: { name: LOCATION.name, lat: '36.342', lon: '137.6476', elevationM: '3180' },
    headers: { authorization: 'Bearer key' },
  });
});

it('returns null for a location without a forecast', async () => {
  partner.respondWith(404, { code: 'forecast_not_found' });

  expect(await provider.getForecast(LOCATION)).toBeNull();
});

it.each([
  ['a server error', 500, {}],
  ['a refused API key', 401, {}],
  ['the 404 of a wrong address', 404, '<html>Not found</html>'],
  ['an unknown index', 200, { source: '', days: [{ ...DAY, climbIndex: 'D' }] }],
  ['a missing temperature', 200, { source: '', days: [{ ...DAY, tempC: null }] }],
])('reports %s as unavailable', async (_, status, body) => {
  partner.respondWith(status, body);

  await expect(provider.getForecast(LOCATION)).rejects.toMatchObject(UNAVAILABLE);
});

it('times out', async () => {
  partner.handleWith(() => {});
  const shortTimeoutProvider = createHttpWeatherProvider({ ...settings, timeoutMs: 20 });

  await expect(shortTimeoutProvider.getForecast(LOCATION)).rejects.toMatchObject(UNAVAILABLE);
});

it('links an account and reads its expiry', async () => {
  partner.respondWith(200, { memberId: 'm-1', expiresAt: '2027-03-31T15:00:00Z' });

  const membership = await provider.linkAccount(CREDENTIALS);

  expect(membership).toEqual({ memberId: 'm-1', expiresAt: new Date('2027-03-31T15:00:00Z') });
  expect(partner.requests[0]?.body).toEqual(CREDENTIALS);
});

it('returns null for refused credentials', async () => {
  partner.respondWith(422, { code: 'credentials_refused' });

  expect(await provider.linkAccount(CREDENTIALS)).toBeNull();
});

it('returns no expiry for a deleted member, whose id stays one path segment', async () => {
  partner.respondWith(404, { code: 'member_not_found' });

  expect(await provider.getMembershipExpiry('a/b')).toBeNull();
  expect(partner.requests[0]?.path).toBe('/v1/members/a%2Fb');
});

it('is not configured without its variables', () => {
  expect(createWeatherProvider({})).toBeNull();
});

it('names a missing variable', () => {
  expect(() => createWeatherProvider({ WEATHER_API_URL: partner.baseUrl })).toThrow(
    'WEATHER_API_KEY',
  );
});
