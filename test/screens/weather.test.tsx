import { act, fireEvent, screen } from '@testing-library/react-native';

import WeatherAccountScreen from '../../app/settings/weather-account';
import WeatherScreen from '../../app/weather/[placeId]';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/instant';
import {
  buildEntitlements,
  buildForecastResponse,
  FORECAST_PLACE,
} from '../builders/buildForecast';
import { createApiError } from '../fakes/createFakeApi';
import { TEST_START_TIME } from '../fakes/createFakeServices';
import { renderRoutes } from '../renderRoutes';
import { expectText, pressUniqueControl } from '../screenActions';
import { startStoreRuntime } from '../startStoreRuntime';

const GET_FORECAST = 'get /weather/{placeId}';
const WEATHER_PATH = `/weather/${FORECAST_PLACE.id}`;
const NOT_ENTITLED = createApiError(403, 'weather_not_entitled');
const ROUTES = {
  'weather/[placeId]': WeatherScreen,
  'settings/weather-account': WeatherAccountScreen,
};

async function startApp(options = {}) {
  const app = await startStoreRuntime(options);
  app.api.respond(GET_FORECAST, buildForecastResponse());
  app.api.respond('get /places/{id}', FORECAST_PLACE);
  return { ...app, openScreen: (path) => renderRoutes(app.runtime, ROUTES, path) };
}

async function startAppWithSavedForecast() {
  const app = await startApp();
  await app.runtime.forecasts.refreshForecast(FORECAST_PLACE.id);
  return app;
}

describe('the Weather screen', () => {
  it('shows a skeleton while loading', async () => {
    const { api, openScreen } = await startApp();
    api.respond(GET_FORECAST, () => new Promise(() => {}));

    await openScreen(WEATHER_PATH);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('shows three days with their index in words', async () => {
    await (await startApp()).openScreen(WEATHER_PATH);

    const texts = ['Today, Sat 9 Oct', 'Good for climbing', 'Take care', 'Not suitable', '−3 °C'];
    for (const text of [...texts, '21 m/s', 'Sleet', 'Mae-Hotakadake']) await expectText(text);
  });

  it("marks the days of the plan's climb, and says when it ends after them", async () => {
    const { runtime, openScreen } = await startApp();
    const plan = await runtime.plans.createPlan({
      startAt: TEST_START_TIME + DAY_MS,
      plannedDescentAt: TEST_START_TIME + 3 * DAY_MS,
    });

    await openScreen(`${WEATHER_PATH}?planId=${plan.id}`);

    expect(await screen.findAllByText('Your climb')).toHaveLength(2);
    await expectText(/doesn't reach Tue 12 Oct/);
  });

  it('offers a plan and a link without an entitlement, and loads after the purchase', async () => {
    const { api, openScreen } = await startApp();
    api.respond(GET_FORECAST, NOT_ENTITLED);
    await openScreen(WEATHER_PATH);
    await expectText('Link a provider account');

    api.respond('post /purchases', buildEntitlements({ weatherEntitled: true }));
    api.respond(GET_FORECAST, buildForecastResponse());
    await pressUniqueControl('Buy a forecast plan');

    await expectText('Good for climbing');
  });

  it('asks a signed-out user to sign in', async () => {
    const { api, openScreen } = await startApp({ user: null });

    await openScreen(WEATHER_PATH);

    await expectText('Sign in to see the forecast');
    expect(api.getRequests(GET_FORECAST)).toEqual([]);
  });

  it('shows the saved forecast and its age offline', async () => {
    const { clock, connectivity, openScreen } = await startAppWithSavedForecast();
    connectivity.setOnline(false);
    clock.advance(3 * HOUR_MS);

    await openScreen(WEATHER_PATH);

    await expectText('Offline · Loaded 3 h ago (05:12)');
    await expectText('Good for climbing');
  });

  it('shows the saved forecast and its age once the entitlement has expired', async () => {
    const { api, clock, openScreen } = await startAppWithSavedForecast();
    api.respond(GET_FORECAST, NOT_ENTITLED);
    clock.advance(DAY_MS);

    await openScreen(WEATHER_PATH);

    await expectText('Your forecast access has ended');
    await expectText('Loaded 1 day ago (Yesterday, 05:12)');
    await expectText('Today, Sun 10 Oct');
    await expectText('Past day · Clear');
  });

  it('labels no day "Today" once all have passed', async () => {
    const { clock, connectivity, openScreen } = await startAppWithSavedForecast();
    connectivity.setOnline(false);
    clock.set(Date.parse('2027-10-12T00:00:00+09:00'));

    await openScreen(WEATHER_PATH);

    await expectText(/Every day of this forecast has passed/);
    expect(screen.queryByText(/Today/)).toBeNull();
  });

  it('says that nothing is saved offline, and loads on reconnecting', async () => {
    const { connectivity, openScreen } = await startApp();
    connectivity.setOnline(false);
    await openScreen(WEATHER_PATH);
    await expectText('No forecast saved for this place');

    act(() => connectivity.setOnline(true));

    await expectText('Good for climbing');
  });

  it.each([
    [404, 'forecast_not_found', 'No forecast for this place'],
    [503, 'weather_not_configured', 'Forecasts are unavailable'],
  ])('explains %i %s', async (status, code, expectedText) => {
    const { api, openScreen } = await startApp();
    api.respond(GET_FORECAST, createApiError(status, code));

    await openScreen(WEATHER_PATH);

    await expectText(expectedText);
  });

  it('retries after the provider was unavailable', async () => {
    const { api, openScreen } = await startApp();
    api.respond(GET_FORECAST, createApiError(503, 'weather_unavailable'));
    await openScreen(WEATHER_PATH);
    await expectText("Couldn't load the forecast");

    api.respond(GET_FORECAST, buildForecastResponse());
    await pressUniqueControl('Try again');

    await expectText('Good for climbing');
  });
});

describe('the weather membership screen', () => {
  it('keeps the form and explains refused credentials', async () => {
    const { api, openScreen } = await startApp();
    api.respond('put /weather-account', createApiError(422, 'weather_credentials_refused'));
    await openScreen('/settings/weather-account');

    fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'a@example.com');
    fireEvent.changeText(screen.getByLabelText('Password'), 'wrong');
    await pressUniqueControl('Link account');

    await expectText(/didn't accept that e-mail address/);
    expect(screen.getByDisplayValue('a@example.com')).toBeOnTheScreen();
  });

  it.each([
    ['2028-03-31T00:00:00Z', /Valid until Fri 31 Mar 2028/],
    ['2027-03-31T00:00:00Z', 'No paid membership'],
    [null, 'No paid membership'],
  ])('describes a membership that expires at %s', async (expiresAt, expectedText) => {
    const { api, openScreen } = await startApp();
    const weatherAccount = { email: 'a@example.com', expiresAt };
    api.respond('get /entitlements', buildEntitlements({ weatherAccount }));

    await openScreen('/settings/weather-account');

    await expectText(expectedText);
  });
});
