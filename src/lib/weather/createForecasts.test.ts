import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildForecastResponse, FORECAST_PLACE } from '../../../test/builders/buildForecast';
import { buildRoute } from '../../../test/builders/buildRoute';
import { buildUser } from '../../../test/builders/buildUser';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { restartRuntime, startRuntime } from '../../../test/startRuntime';

const GET_FORECAST = 'get /weather/{placeId}';
const USER = buildUser();
const ROUTE = buildRoute([
  { northM: 0, elevationM: 1500, placeId: 'trailhead' },
  { northM: 1000, elevationM: 1900, placeId: FORECAST_PLACE.id },
]);

async function startWithSavedForecast() {
  const runtime = await startRuntime({ user: USER });
  runtime.services.api.respond(GET_FORECAST, buildForecastResponse());
  await runtime.forecasts.refreshRouteForecast(ROUTE);
  return runtime;
}

it("saves the forecast of a route's highest place, with its fetch time", async () => {
  const { forecasts } = await restartRuntime(await startWithSavedForecast());

  const forecast = await forecasts.readSavedForecast(FORECAST_PLACE.id);

  expect(forecast.fetchedAt).toBe(Date.parse(buildForecastResponse().fetchedAt));
});

it('keeps the saved forecast when a route download is not entitled to a new one', async () => {
  const { forecasts, services } = await startWithSavedForecast();
  services.api.respond(GET_FORECAST, createApiError(403, 'weather_not_entitled'));

  await forecasts.refreshRouteForecast(ROUTE);

  expect(await forecasts.readSavedForecast(FORECAST_PLACE.id)).not.toBeNull();
});

it("does not show one account's forecast to another", async () => {
  const { forecasts, session } = await startWithSavedForecast();

  await session.signIn(buildUser({ id: 'another-user' }), 'another-token');

  expect(await forecasts.readSavedForecast(FORECAST_PLACE.id)).toBeNull();
});

it('deletes the forecasts with the account', async () => {
  const { session } = await startWithSavedForecast();

  await session.deleteAccountData(USER.id);

  expect((await AsyncStorage.getAllKeys()).join()).not.toContain(FORECAST_PLACE.id);
});
