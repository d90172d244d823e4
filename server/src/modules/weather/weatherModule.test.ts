import { randomUUID } from 'node:crypto';

import { afterEach, describe, expect, it, vi } from 'vitest';

import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { createProviderUnavailableError } from '../../providers/requireProvider';
import { PlacePoint } from '../places/placePoint.entity';
import { getJapanDate } from './getJapanDate';

const HOUR_MS = 3_600_000;
const UNAVAILABLE_ERROR = createProviderUnavailableError('weather', new Error('Timeout'));

const server = await setUpTestServer();
const provider = server.fakes.weather;

async function createPlacePath(elevationM = 3090) {
  const id = randomUUID();
  const place = { name: '前穂高岳', kind: 'summit' as const, lat: 36.28, lon: 137.66 };
  await server.dataSource.manager.insert(PlacePoint, { ...place, id, elevationM, searchText: '' });
  return `/weather/${id}`;
}

async function createMember(email = `${randomUUID()}@example.com`, password = 'member') {
  const user = await createSignedInUser(server);
  await user.http.put('/weather-account').send({ email, password }).expect(200);
  return user;
}

afterEach(() => {
  vi.restoreAllMocks();
  server.context.providers.weather = provider;
  server.clock.setTime('2026-08-01T06:00:00+09:00');
});

describe('GET /weather/{placeId}', () => {
  it('answers 403 without an entitlement, even for a cached place', async () => {
    const path = await createPlacePath();
    await (await createMember()).http.get(path).expect(200);

    const response = await (await createSignedInUser(server)).http.get(path).expect(403);

    expect(response.body.code).toBe('weather_not_entitled');
  });

  it("passes on the provider's values for today and the next two days", async () => {
    const day = { wind: 30, tempC: -2.5, weather: 'rain', climbIndex: 'A' } as const;
    const dates = ['2026-08-04', '2026-08-03', '2026-08-02', '2026-08-01', '2026-07-31'];
    const days = dates.map((date) => ({ ...day, date }));
    vi.spyOn(provider, 'getForecast').mockResolvedValue({ source: 'Provider', days });

    const { body } = await (await createMember()).http.get(await createPlacePath()).expect(200);

    expect(body).toMatchObject({
      place: { name: '前穂高岳' },
      source: 'Provider',
      fetchedAt: server.clock.now().toISOString(),
      days: [days[3], days[2], days[1]],
    });
  });

  it('calls the provider once an hour, however many requests arrive', async () => {
    const getForecast = vi.spyOn(provider, 'getForecast');
    const [{ http }, path] = [await createMember(), await createPlacePath()];

    await http.get(path).expect(200);
    await Promise.all([http.get(path), http.get(path)]);
    expect(getForecast).toHaveBeenCalledTimes(1);

    server.clock.advanceTime(HOUR_MS);
    await http.get(path).expect(200);
    expect(getForecast).toHaveBeenCalledTimes(2);
  });

  it('has three days again just after midnight in Japan', async () => {
    server.clock.setTime('2026-08-01T23:50:00+09:00');
    const [{ http }, path] = [await createMember(), await createPlacePath()];
    await http.get(path).expect(200);

    server.clock.advanceTime(HOUR_MS / 4);
    const { days } = (await http.get(path)).body;

    expect(days).toHaveLength(3);
    expect(days[0].date).toBe(getJapanDate(server.clock.now()));
  });

  it('serves a reply of up to 6 hours with its own time while the provider is down', async () => {
    const [{ http }, path] = [await createMember(), await createPlacePath()];
    const { fetchedAt } = (await http.get(path)).body;
    vi.spyOn(provider, 'getForecast').mockRejectedValue(UNAVAILABLE_ERROR);

    server.clock.advanceTime(6 * HOUR_MS);
    expect((await http.get(path).expect(200)).body.fetchedAt).toBe(fetchedAt);

    server.clock.advanceTime(1);
    expect((await http.get(path).expect(503)).body.code).toBe('weather_unavailable');
  });

  it('distinguishes a place without a forecast from an unknown place', async () => {
    const { http } = await createMember();

    const lowland = await http.get(await createPlacePath(300)).expect(404);
    const unknown = await http.get(`/weather/${randomUUID()}`).expect(404);

    expect([lowland.body.code, unknown.body.code]).toEqual(['forecast_not_found', 'not_found']);
  });

  it('reports a missing provider instead of inviting a purchase', async () => {
    const { http } = await createSignedInUser(server);
    server.context.providers.weather = null;

    const response = await http.get(await createPlacePath()).expect(503);

    expect(response.body.code).toBe('weather_not_configured');
    expect((await http.get('/entitlements')).body.purchasableProductIds).toEqual(['adRemoval']);
  });

  it('serves a forecast plan until it expires', async () => {
    const [{ http }, path] = [await createSignedInUser(server), await createPlacePath()];
    const receipt = `fake-receipt:forecastPlan:${server.clock.now().getTime()}:${randomUUID()}`;
    await http.post('/purchases').send({ receipt }).expect(200);
    await http.get(path).expect(200);

    server.clock.advanceTime(30 * 24 * HOUR_MS);

    await http.get(path).expect(403);
  });
});

describe('the weather account', () => {
  it('refuses wrong credentials without ending the session', async () => {
    const { http } = await createSignedInUser(server);
    const credentials = { email: 'climber@example.com', password: 'wrong-password' };

    const response = await http.put('/weather-account').send(credentials).expect(422);

    expect(response.body.code).toBe('weather_credentials_refused');
    await http.get('/account').expect(200);
  });

  it('does not log a refused password', async () => {
    const { http } = await createSignedInUser(server);
    const credentials = { email: 'climber@example.com', password: 'wrong-password' };

    await http.put('/weather-account').send(credentials).expect(422);

    await expect.poll(() => server.logLines.join()).toContain('/weather-account');
    expect(server.logLines.join()).not.toContain('wrong-password');
  });

  it('limits attempts to guess a password', async () => {
    const { http } = await createSignedInUser(server);
    const sendWrongPassword = () =>
      http.put('/weather-account').send({ email: 'a@b.jp', password: 'guess' });
    for (let attempt = 0; attempt < 10; attempt += 1) await sendWrongPassword().expect(422);

    await sendWrongPassword().expect(429);
  });

  it('entitles a linked account once its membership is paid', async () => {
    const [{ http }, path] = [await createMember(undefined, 'free'), await createPlacePath()];
    await http.get(path).expect(403);

    vi.spyOn(provider, 'getMembershipExpiry').mockResolvedValue(new Date('2027-01-01'));
    server.clock.advanceTime(60_000);

    await http.get(path).expect(200);
  });

  it('detects a cancelled membership within a day', async () => {
    const { http } = await createMember();
    vi.spyOn(provider, 'getMembershipExpiry').mockResolvedValue(null);

    server.clock.advanceTime(24 * HOUR_MS);

    await http.get(await createPlacePath()).expect(403);
  });

  it('keeps an unexpired membership while it cannot be checked', async () => {
    const { http } = await createMember();
    vi.spyOn(provider, 'getMembershipExpiry').mockRejectedValue(UNAVAILABLE_ERROR);

    server.clock.advanceTime(24 * HOUR_MS);

    await http.get(await createPlacePath()).expect(200);
  });

  it('moves a membership to the user who linked it last', async () => {
    const users = [await createMember('one@example.com'), await createMember('one@example.com')];

    const responses = await Promise.all(users.map(({ http }) => http.get('/account')));

    expect(responses.map(({ body }) => body.weatherEntitled)).toEqual([false, true]);
  });

  it('ends the entitlement when the account is unlinked', async () => {
    const { http } = await createMember();

    const { body } = await http.delete('/weather-account').expect(200);

    expect(body).toMatchObject({ weatherAccount: null, weatherEntitled: false });
  });
});
